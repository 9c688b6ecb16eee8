import type { DayRange } from '@/features/readings/domain/period';
import type { Selectable } from 'kysely';

import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';

import type { Answer, DoseEvent } from '../domain/dose';

const fromRow = (row: Selectable<Tables['doseEvents']>): DoseEvent => ({
  ...recordFromRow(row),
  profileId: row.profileId,
  medicineId: row.medicineId,
  day: row.day,
  slotId: row.slotId,
  scheduledAt: row.scheduledAt,
  status: row.status as Answer,
  actedAt: row.actedAt ?? undefined,
  snoozeUntil: row.snoozeUntil ?? undefined,
});

export const doseEventTable = recordTable<DoseEvent, 'doseEvents'>('doseEvents', {
  fromRow,
  toRow: (event) => ({
    profileId: event.profileId,
    medicineId: event.medicineId,
    day: event.day,
    slotId: event.slotId,
    scheduledAt: event.scheduledAt,
    status: event.status,
    actedAt: event.actedAt ?? null,
    snoozeUntil: event.snoozeUntil ?? null,
  }),
});

export async function doseEventsBetween(
  db: Db,
  profileId: string,
  { from, to }: DayRange,
): Promise<DoseEvent[]> {
  const rows = await db
    .selectFrom('doseEvents')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .execute();
  return rows.map(fromRow);
}
