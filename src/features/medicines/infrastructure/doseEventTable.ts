import { sql, type Selectable } from 'kysely';

import type { DayRange } from '@/features/readings/domain/period';
import { listOf } from '@/shared/db/bulk';
import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';
import { addDays, DAY_MS, dayOf, localDay, type Day, type ZonedTime } from '@/shared/utils/days';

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
  takenAt: row.takenAt ?? undefined,
  dosingId: row.dosingId ?? undefined,
  amount: row.amount ?? undefined,
  note: row.note ?? undefined,
  notedAt: row.notedAt ?? undefined,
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
    takenAt: event.takenAt ?? null,
    dosingId: event.dosingId ?? null,
    amount: event.amount ?? null,
    note: event.note ?? null,
    notedAt: event.notedAt ?? null,
  }),
});

export async function doseEventsBetween(
  db: Db,
  medicineIds: readonly string[],
  { from, to }: DayRange,
): Promise<DoseEvent[]> {
  const rows = await db
    .selectFrom('doseEvents')
    .selectAll()
    .where('medicineId', 'in', listOf(medicineIds))
    .where('day', '>=', from)
    .where('day', '<=', to)
    .execute();
  return rows.map(fromRow);
}

export async function lastAnsweredDay(db: Db, profileId: string): Promise<Day | undefined> {
  const row = await db
    .selectFrom('doseEvents')
    .select('day')
    .where('profileId', '=', profileId)
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.day;
}

const takenAt = sql<ZonedTime>`coalesce(takenAt, scheduledAt)`;
const takenInstant = sql<number>`round((julianday(${takenAt}) - 2440587.5) * ${sql.lit(DAY_MS)})`;
// A dose can be taken on a day near its own.
const NEAR_DAYS = 7;

/** Leaves out what was marked under a clock that ran far ahead. */
const takenDoses = (db: Db, medicineId: string, now: number) =>
  db
    .selectFrom('doseEvents')
    .where('medicineId', '=', medicineId)
    .where('status', '=', 'taken')
    .where('day', '<=', addDays(localDay(now), 1));

export async function lastTakenAt(
  db: Db,
  medicineId: string,
  now: number,
): Promise<ZonedTime | undefined> {
  const row = await takenDoses(db, medicineId, now)
    .select(takenAt.as('at'))
    .orderBy('day', 'desc')
    .orderBy(takenInstant, 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.at;
}

export interface TakenCount {
  dosingId: string | null;
  slotId: string;
  amount: string | null;
  count: number;
}

/** The doses taken after a moment, counted by what decides their amount. */
export const countTakenSince = (
  db: Db,
  medicineId: string,
  since: ZonedTime,
  now: number,
): Promise<TakenCount[]> =>
  takenDoses(db, medicineId, now)
    .select(['dosingId', 'slotId', 'amount', sql<number>`count(*)`.as('count')])
    .where('day', '>=', addDays(dayOf(since), -NEAR_DAYS))
    .where(takenInstant, '>=', Date.parse(since))
    .groupBy(['dosingId', 'slotId', 'amount'])
    .execute();
