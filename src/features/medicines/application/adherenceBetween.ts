import type { DayRange } from '@/features/readings/domain/period';
import type { Db } from '@/shared/db/tables';

import { adherenceOf, type Adherence, type DosingPeriod } from '../domain/adherence';
import { isExtra, type Dose } from '../domain/dose';
import { schedulesById } from '../domain/dosesBetween';
import { currentOf } from '../domain/history';
import type { Medicine } from '../domain/medicine';
import { describeAmounts } from '../domain/wording';
import { listMedicines } from '../infrastructure/medicineTable';
import { loadDosesOf } from './loadDoses';

interface AdherenceReport {
  overall: Adherence;
  /** By name and then by date. A medicine whose strength or amount changed is listed for each. */
  byMedicine: DosingPeriod[];
}

function periodsOf(stored: Medicine, doses: readonly Dose[], now: number): DosingPeriod[] {
  const runs: (DayRange & { strength: string; amounts: string; doses: Dose[] })[] = [];
  for (const dose of doses) {
    const { strength, day, dosingId } = dose;
    const schedule = schedulesById(stored.history).get(dosingId);
    const amounts = schedule ? describeAmounts(schedule) : '';
    const run = runs.at(-1);
    if (run?.strength === strength && run.amounts === amounts) {
      run.to = day;
      run.doses.push(dose);
    } else {
      runs.push({ strength, amounts, from: day, to: day, doses: [dose] });
    }
  }
  return runs.map(({ doses: own, ...run }) => ({
    ...run,
    medicine: currentOf(stored),
    adherence: adherenceOf(own, now),
    extraDoses: own.filter(isExtra).length,
    isOneOfSeveral: runs.length > 1,
  }));
}

export async function adherenceBetween(
  db: Db,
  profileId: string,
  range: DayRange,
  now: number,
): Promise<AdherenceReport> {
  const medicines = await listMedicines(db, profileId);
  const doses = await loadDosesOf(db, medicines, range);
  const byMedicine = medicines.flatMap((medicine) =>
    periodsOf(
      medicine,
      doses.filter(({ medicineId }) => medicineId === medicine.id),
      now,
    ),
  );
  return { overall: adherenceOf(doses, now), byMedicine };
}
