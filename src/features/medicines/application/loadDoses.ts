import type { DayRange } from '@/features/readings/domain/period';
import type { Db } from '@/shared/db/tables';

import { dosesBetween, type Dose } from '../domain/dose';
import type { Medicine } from '../domain/medicine';
import { doseEventsBetween } from '../infrastructure/doseEventTable';
import { listMedicines } from '../infrastructure/medicineTable';

export interface MedicinesAndDoses {
  medicines: Medicine[];
  doses: Dose[];
}

/** All of a profile's medicines, and their doses on these days. */
export async function loadDoses(
  db: Db,
  profileId: string,
  range: DayRange,
): Promise<MedicinesAndDoses> {
  const [medicines, events] = await Promise.all([
    listMedicines(db, profileId),
    doseEventsBetween(db, profileId, range),
  ]);
  return { medicines, doses: dosesBetween(medicines, events, range) };
}
