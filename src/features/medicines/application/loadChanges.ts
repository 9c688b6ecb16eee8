import type { DayRange } from '@/features/readings/domain/period';
import type { Db } from '@/shared/db/tables';
import { localDay } from '@/shared/utils/days';

import { datedChanges, type DatedChange } from '../domain/datedChanges';
import { listMedicines } from '../infrastructure/medicineTable';

/** What was changed about a profile's medicines on these days, oldest first. Counts of the supply are left out. */
export async function loadChanges(
  db: Db,
  profileId: string,
  { from, to }: DayRange,
): Promise<DatedChange[]> {
  return (await listMedicines(db, profileId))
    .flatMap((medicine) => datedChanges(medicine, localDay()))
    .filter(({ kind, day }) => kind !== 'supply' && from <= day && day <= to)
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day));
}
