import type { Db } from '@/shared/db/tables';
import { addDays, localDay } from '@/shared/utils/days';

import type { DoseEvent } from '../domain/dose';
import { dosesAfter } from '../domain/dosesBetween';
import { currentOf, historyFields } from '../domain/history';
import { LONGEST_INTERVAL, stateOf, type CurrentMedicine, type Medicine } from '../domain/medicine';
import {
  applyEdit,
  draftOf,
  faultsOf,
  historyWith,
  newDraft,
  type MedicineDraft,
} from '../domain/medicineDraft';
import { describeNextDoses } from '../domain/wording';
import { doseEventsBetween } from '../infrastructure/doseEventTable';
import { listMedicines } from '../infrastructure/medicineTable';
import { keptDraft, type KeptDraft } from './keptDraft';

const SHOWN_DOSES = 3;
const FURTHEST_REACH = Math.ceil(LONGEST_INTERVAL / 2);

export interface FormStart {
  /** Set when a medicine is being edited. */
  medicine?: Medicine;
  /** Its answers that could leave out a coming dose, whatever schedule is chosen. */
  answers: DoseEvent[];
  /** The form before anything is typed. */
  fresh: MedicineDraft;
  kept?: KeptDraft;
  others: CurrentMedicine[];
}

/** Null if the medicine to edit is not in the profile. */
export async function openMedicineForm(
  db: Db,
  profileId: string,
  id?: string,
): Promise<FormStart | null> {
  const today = localDay();
  const medicines = await listMedicines(db, profileId);
  const medicine = medicines.find((each) => each.id === id);
  if (id && !medicine) return null;
  const near = { from: addDays(today, -FURTHEST_REACH), to: addDays(today, FURTHEST_REACH) };
  return {
    medicine,
    answers: id ? await doseEventsBetween(db, [id], near) : [],
    fresh: medicine ? draftOf(currentOf(medicine)) : newDraft(today),
    kept: await keptDraft(id).read(db, profileId),
    others: medicines.filter((each) => each !== medicine).map(currentOf),
  };
}

/** In words, the next doses that would ring if these changes were saved now. */
export function previewOf(
  { medicine, answers, fresh }: FormStart,
  changes: Partial<MedicineDraft>,
  now: number,
): string {
  const today = localDay(now);
  const draft = { ...applyEdit(fresh, changes, today), supply: '' };
  const { days, times, endDate } = faultsOf(draft);
  if (days ?? times ?? endDate) return days ?? times ?? endDate ?? '';
  const state = stateOf(draft, today);
  if (state === 'paused') return 'You will get no reminders while this medicine is paused.';
  if (state === 'stopped')
    return medicine
      ? 'You will get no reminders, because this medicine is stopped.'
      : 'You will get no reminders, because the end date has passed.';
  if (draft.whenNeeded) return 'You will get no reminders. Record each dose when you take it.';
  const history = historyWith(medicine?.history ?? [], draft, now);
  const saved = { id: '', profileId: '', name: draft.name, ...medicine, ...historyFields(history) };
  return describeNextDoses(dosesAfter(saved, answers, now, SHOWN_DOSES), today);
}
