import { doseId, type DoseEvent } from '@/features/medicines/domain/dose';
import { dosesBetween } from '@/features/medicines/domain/dosesBetween';
import { append, prescribe } from '@/features/medicines/domain/editHistory';
import {
  historyFields,
  prescriptionOf,
  presentSchedule,
} from '@/features/medicines/domain/history';
import { EVERY_DAY, type Medicine } from '@/features/medicines/domain/medicine';
import { medicineSchema } from '@/features/medicines/domain/medicineSchema';
import { doseEventTable } from '@/features/medicines/infrastructure/doseEventTable';
import { medicineTable } from '@/features/medicines/infrastructure/medicineTable';
import { derivedId } from '@/shared/records/derivedId';
import { addDays, localDay, localInstant, toZonedTime } from '@/shared/utils/days';

import { aProfile, seededRandom } from './logbooks';

/** By default Metformin 500 mg for `aProfile()`, at 08:00 every day since 2020. */
export function aMedicine(fields: Partial<Medicine> = {}): Medicine {
  const { name = 'Metformin', profileId = aProfile().id } = fields;
  return medicineSchema.parse({
    id: derivedId('medicine', profileId, name),
    profileId,
    name,
    strength: '500 mg',
    times: ['08:00'],
    days: EVERY_DAY,
    startDate: '2020-01-01',
    active: true,
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  });
}

/** The medicine after an edit of its prescription at a moment, by default on its start date. */
export function prescribed(
  medicine: Medicine,
  changes,
  at = localInstant(medicine.startDate, '00:00'),
): Medicine {
  const wanted = { ...prescriptionOf(presentSchedule(medicine.history)), ...changes };
  return { ...medicine, ...historyFields(prescribe(medicine.history, wanted, toZonedTime(at))) };
}

/** The medicine with this much in hand on its start date. */
export function counted(medicine: Medicine, count: number): Medicine {
  const at = toZonedTime(localInstant(medicine.startDate, '00:00'));
  return { ...medicine, history: append(medicine.history, { supply: { count } }, at) };
}

/** By default today's first dose of the medicine, taken on time. */
export function aDoseEvent(medicine = aMedicine(), fields: Partial<DoseEvent> = {}): DoseEvent {
  const slots = presentSchedule(medicine.history).times;
  const { day = localDay(), slotId = slots[0].id } = fields;
  const key = { medicineId: medicine.id, day, slotId };
  const instant = localInstant(day, slots.find(({ id }) => id === slotId).time);
  const stamp = new Date(instant).toISOString();
  return {
    ...key,
    id: doseId(key),
    profileId: medicine.profileId,
    scheduledAt: toZonedTime(instant),
    status: 'taken',
    actedAt: stamp,
    updatedAt: stamp,
    deleted: false,
    ...fields,
  };
}

/** Three medicines, four doses a day, with most of `days` days answered up to yesterday. */
export function randomMedicines({
  days,
  seed = 1,
  profileId = aProfile().id,
  lastDay = addDays(localDay(), -1),
}) {
  const random = seededRandom(seed);
  const startDate = addDays(lastDay, 1 - days);
  const medicines = [
    { name: 'Metformin', times: ['08:00', '20:00'] },
    { name: 'Amlodipine', strength: '5 mg', times: ['09:00'] },
    { name: 'Atorvastatin', strength: '10 mg', times: ['22:00'] },
  ].map((fields) => aMedicine({ ...fields, profileId, startDate }));
  const doseEvents = dosesBetween(medicines, [], { from: startDate, to: lastDay })
    .filter(() => random() < 0.93)
    .map(({ medicineId, day, slotId }) =>
      aDoseEvent(
        medicines.find(({ id }) => id === medicineId),
        { day, slotId, status: random() < 0.94 ? 'taken' : 'skipped' },
      ),
    );
  return { medicines, doseEvents };
}

/** For `testLogbook({ also: withMedicines({ medicines, doseEvents }) })`. */
export const withMedicines =
  ({ medicines, doseEvents = [] }) =>
  async (trx) => {
    await medicineTable.put(trx, medicines);
    await doseEventTable.put(trx, doseEvents);
  };
