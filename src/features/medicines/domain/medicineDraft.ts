import type { ClockTime, Day } from '@/shared/utils/days';
import { characterCount } from '@/shared/utils/text';

import { EVERY_DAY, type Course, type Medicine } from './medicine';
import type { WantedTime } from './schedule';

/** What the form holds. */
export interface MedicineDraft extends Course {
  name: string;
  strength: string;
  times: WantedTime[];
}

export type DraftFaults = Partial<Record<keyof MedicineDraft, string>>;

export const MAX_TIMES = 24;
const MAX_TEXT_LENGTH = 100;

const USUAL_HOURS = [8, 20, 14, 22, 12, 18];
const SUGGESTED_TIMES = [...USUAL_HOURS, ...Array(24).keys()].map(
  (hour) => `${String(hour).padStart(2, '0')}:00`,
);

/** The likeliest time that is not in the list yet. */
export const suggestTime = (times: readonly WantedTime[]): ClockTime =>
  SUGGESTED_TIMES.find((free) => !times.some(({ time }) => time === free)) ?? '08:00';

export const newDraft = (today: Day): MedicineDraft => ({
  name: '',
  strength: '',
  times: [{ time: suggestTime([]) }],
  days: EVERY_DAY,
  startDate: today,
  active: true,
});

export function draftOf(medicine: Medicine): MedicineDraft {
  const { name, strength, days, startDate, endDate, active, schedules } = medicine;
  return { name, strength, times: schedules.at(-1)?.slots ?? [], days, startDate, endDate, active };
}

export function faultsOf(draft: MedicineDraft): DraftFaults {
  const faults: DraftFaults = {};
  for (const key of ['name', 'strength'] as const) {
    if (characterCount(draft[key].trim()) > MAX_TEXT_LENGTH) {
      faults[key] = `Use at most ${MAX_TEXT_LENGTH} characters`;
    }
  }
  if (draft.name.trim() === '') faults.name = 'Enter the medicine’s name';
  if (draft.times.length === 0) faults.times = 'Add at least one time';
  if (draft.times.length > MAX_TIMES) faults.times = `Use at most ${MAX_TIMES} times a day`;
  if (draft.days.length === 0) faults.days = 'Choose at least one day';
  if (draft.endDate && draft.endDate < draft.startDate) {
    faults.endDate = 'The end date cannot be before the start date';
  }
  return faults;
}
