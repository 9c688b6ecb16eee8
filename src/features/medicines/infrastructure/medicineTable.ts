import type { Selectable } from 'kysely';

import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';

import type { Medicine, Schedule } from '../domain/medicine';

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
  schedules: JSON.parse(row.schedules) as Schedule[],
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
    schedules: JSON.stringify(medicine.schedules),
  }),
});

/** By name, paused and stopped ones included. */
export async function listMedicines(db: Db, profileId: string): Promise<Medicine[]> {
  const rows = await db
    .selectFrom('medicines')
    .selectAll()
    .where('profileId', '=', profileId)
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
  return (await listMedicines(db, profileId)).find((medicine) => medicine.id === id);
}
