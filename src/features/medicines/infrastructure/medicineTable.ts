import type { Selectable } from 'kysely';

import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';

import type { Change, Medicine } from '../domain/medicine';

const lastRead = new Map<string, { json: string; history: Change[] }>();

/** Gives the same array while the text is the same, so what was worked out from it is used again. */
function readHistory(id: string, json: string): Change[] {
  const known = lastRead.get(id);
  if (known?.json === json) return known.history;
  const history = JSON.parse(json) as Change[];
  lastRead.set(id, { json, history });
  return history;
}

const fromRow = (row: Selectable<Tables['medicines']>): Medicine => ({
  ...recordFromRow(row),
  profileId: row.profileId,
  name: row.name,
  strength: row.strength,
  times: JSON.parse(row.times) as string[],
  days: JSON.parse(row.days) as number[],
  startDate: row.startDate,
  endDate: row.endDate ?? undefined,
  active: row.active === 1,
  history: readHistory(row.id, row.history),
});

export const medicineTable = recordTable<Medicine, 'medicines'>('medicines', {
  fromRow,
  toRow: (medicine) => ({
    profileId: medicine.profileId,
    name: medicine.name,
    strength: medicine.strength,
    times: JSON.stringify(medicine.times),
    days: JSON.stringify(medicine.days),
    startDate: medicine.startDate,
    endDate: medicine.endDate ?? null,
    active: medicine.active ? 1 : 0,
    history: JSON.stringify(medicine.history),
  }),
});

/** By name, paused and stopped ones included. With `ids`, only those. */
export async function listMedicines(
  db: Db,
  profileId: string,
  ids?: readonly string[],
): Promise<Medicine[]> {
  const rows = await db
    .selectFrom('medicines')
    .selectAll()
    .where('profileId', '=', profileId)
    .$if(ids !== undefined, (query) => query.where('id', 'in', ids ?? []))
    .orderBy('name', (order) => order.collate('nocase'))
    .orderBy('id')
    .execute();
  return rows.map(fromRow);
}

export async function findMedicine(
  db: Db,
  profileId: string,
  id: string,
): Promise<Medicine | undefined> {
  return (await listMedicines(db, profileId, [id]))[0];
}
