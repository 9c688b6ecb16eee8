import type { Db } from '@/shared/db/tables';
import { addDays, localDay } from '@/shared/utils/days';

import { statusOf } from '../domain/dose';
import { dosingOf, schedulesById } from '../domain/dosesBetween';
import { currentOf, presentSchedule } from '../domain/history';
import { stateOf, type Medicine } from '../domain/medicine';
import { LOW_SUPPLY_DAYS, quantityOf, supplyOf, type Supply } from '../domain/supply';
import { countTakenSince } from '../infrastructure/doseEventTable';
import { listMedicines } from '../infrastructure/medicineTable';
import { loadDosesOf } from './loadDoses';

/** Undefined unless the person follows this medicine's supply. */
export async function loadSupply(
  db: Db,
  medicine: Medicine,
  now: number,
): Promise<Supply | undefined> {
  const { history } = medicine;
  const counted = history.findLast(({ supply }) => supply);
  if (counted?.supply?.count === undefined) return undefined;

  let inHand = counted.supply.count;
  for (const taken of await countTakenSince(db, medicine.id, counted.from, now)) {
    const schedule = schedulesById(history).get(taken.dosingId ?? '') ?? presentSchedule(history);
    inHand -= taken.count * quantityOf(taken.amount ?? dosingOf(schedule, taken.slotId).amount);
  }
  const today = localDay(now);
  const doses = await loadDosesOf(db, [medicine], {
    from: today,
    to: addDays(today, LOW_SUPPLY_DAYS),
  });
  return supplyOf(
    currentOf(medicine),
    inHand,
    doses.filter((dose) => statusOf(dose, now) !== 'missed'),
  );
}

/** The medicines being taken that have about a week left, or less. */
export async function loadLowSupplies(db: Db, profileId: string, now: number): Promise<Supply[]> {
  const low: Supply[] = [];
  for (const medicine of await listMedicines(db, profileId)) {
    const supply = await loadSupply(db, medicine, now);
    if (supply?.low && stateOf(supply.medicine, localDay(now)) === 'current') low.push(supply);
  }
  return low;
}
