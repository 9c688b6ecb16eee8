import type { DayRange } from '@/features/readings/domain/period';
import type { Db } from '@/shared/db/tables';

import { adherenceOf, type Adherence } from '../domain/adherence';
import type { Medicine } from '../domain/medicine';
import { loadDoses } from './loadDoses';

interface AdherenceReport {
  overall: Adherence;
  /** The medicines that had a dose on these days, by name. */
  byMedicine: { medicine: Medicine; adherence: Adherence }[];
}

export async function adherenceBetween(
  db: Db,
  profileId: string,
  range: DayRange,
  now: number,
): Promise<AdherenceReport> {
  const { medicines, doses } = await loadDoses(db, profileId, range);
  const byMedicine = medicines.flatMap((medicine) => {
    const own = doses.filter(({ medicineId }) => medicineId === medicine.id);
    return own.length > 0 ? [{ medicine, adherence: adherenceOf(own, now) }] : [];
  });
  return { overall: adherenceOf(doses, now), byMedicine };
}
