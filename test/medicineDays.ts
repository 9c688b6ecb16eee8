import { answerDoses } from '@/features/medicines/application/answerDose';
import { loadDoses } from '@/features/medicines/application/loadDoses';
import { addMedicine, editMedicine } from '@/features/medicines/application/saveMedicine';
import { statusOf } from '@/features/medicines/domain/dose';
import { newDraft } from '@/features/medicines/domain/medicineDraft';
import { addDays, localDay, localInstant } from '@/shared/utils/days';

import { setNow } from './clock';
import { aProfile } from './logbooks';

/** A Wednesday. Days in these helpers are counted from it. */
export const DAY = '2026-06-10';
export const day = (offset) => addDays(DAY, offset);
export const clockShows = (time, offset = 0) => setNow(localInstant(day(offset), time));
export const at = (...times) => times.map((time) => ({ time }));

/** What a person does with the medicines of `aProfile()` in this database. */
export function personUsing(db) {
  const profileId = aProfile().id;
  const doses = async (from = 0, to = from) =>
    (await loadDoses(db, profileId, { from: day(from), to: day(to) })).doses;
  return {
    db,
    doses,
    add: (fields = {}) =>
      addMedicine(db, profileId, { ...newDraft(localDay()), name: 'Metformin', ...fields }),
    edit: (medicine, changes) => editMedicine(db, medicine, changes),
    /** Answers the dose of that time. */
    answer: async (time, status = 'taken', offset = 0) =>
      answerDoses(db, [(await doses(offset)).find((dose) => dose.time === time)], status),
    listed: async (from, to) =>
      (await doses(from, to)).map((dose) => `${dose.time} ${statusOf(dose, Date.now())}`),
    days: async (from, to) => (await doses(from, to)).map((dose) => dose.day),
    dosings: async (from, to) =>
      (await doses(from, to)).map(({ strength, amount }) => `${strength} ${amount}`.trim()),
  };
}
