import type { DayRange } from '@/features/readings/domain/period';
import type { Db } from '@/shared/db/tables';
import { addDays } from '@/shared/utils/days';

import type { Dose, DoseEvent } from '../domain/dose';
import { dosesBetween } from '../domain/dosesBetween';
import { currentOf } from '../domain/history';
import type { CurrentMedicine, Medicine } from '../domain/medicine';
import { timelineOf } from '../domain/schedule';
import { doseEventsBetween } from '../infrastructure/doseEventTable';
import { listMedicines } from '../infrastructure/medicineTable';

export interface MedicinesAndDoses {
  medicines: CurrentMedicine[];
  doses: Dose[];
}

/** The answers on these days, and those near enough to leave one of their doses out. */
export async function loadEvents(
  db: Db,
  medicines: readonly Medicine[],
  { from, to }: DayRange,
): Promise<DoseEvent[]> {
  const reachOf = ({ history }: Medicine): number => timelineOf(history).reach;
  const lists: DoseEvent[][] = [];
  for (const reach of new Set(medicines.map(reachOf))) {
    const ids = medicines.filter((medicine) => reachOf(medicine) === reach).map(({ id }) => id);
    lists.push(
      await doseEventsBetween(db, ids, { from: addDays(from, -reach), to: addDays(to, reach) }),
    );
  }
  return lists.flat();
}

export const loadDosesOf = async (
  db: Db,
  medicines: readonly Medicine[],
  range: DayRange,
): Promise<Dose[]> => dosesBetween(medicines, await loadEvents(db, medicines, range), range);

/** A profile's medicines, or those of `ids`, and their doses on these days. */
export async function loadDoses(
  db: Db,
  profileId: string,
  range: DayRange,
  ids?: readonly string[],
): Promise<MedicinesAndDoses> {
  const medicines = await listMedicines(db, profileId, ids);
  return { medicines: medicines.map(currentOf), doses: await loadDosesOf(db, medicines, range) };
}
