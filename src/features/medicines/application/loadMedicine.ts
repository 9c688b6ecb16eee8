import type { Db } from '@/shared/db/tables';
import { dayOf, localDay, type Day, type ZonedTime } from '@/shared/utils/days';

import { datedChanges, type DatedChange } from '../domain/datedChanges';
import { currentOf } from '../domain/history';
import type { CurrentMedicine, MedicineKey } from '../domain/medicine';
import type { Supply } from '../domain/supply';
import { lastTakenAt } from '../infrastructure/doseEventTable';
import { findMedicine } from '../infrastructure/medicineTable';
import { loadSupply } from './loadSupplies';

export interface MedicineDetails {
  medicine: CurrentMedicine;
  /** Newest first. */
  changes: DatedChange[];
  /** The earliest day that its calendar offers. */
  firstDay: Day;
  supply?: Supply;
}

export async function loadMedicine(
  db: Db,
  { id, profileId }: MedicineKey,
  now: number,
): Promise<MedicineDetails | null> {
  const stored = await findMedicine(db, profileId, id);
  if (!stored) return null;
  const days = stored.history.map(({ from, dates }) => [dayOf(from), dates?.startDate ?? []]);
  return {
    medicine: currentOf(stored),
    changes: datedChanges(stored, localDay(now)).reverse(),
    firstDay: days.flat(2).sort()[0] ?? stored.startDate,
    supply: await loadSupply(db, stored, now),
  };
}

export const loadLastTaken = async (db: Db, { id }: MedicineKey): Promise<ZonedTime | null> =>
  (await lastTakenAt(db, id, Date.now())) ?? null;
