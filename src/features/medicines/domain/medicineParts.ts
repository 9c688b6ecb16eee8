import type { Parts } from '@/shared/records/parts';
import { sameData } from '@/shared/utils/canonicalJson';

import type { Medicine } from './medicine';
import { reschedule, wallTime } from './schedule';

function joinSchedules(earlier: Medicine, later: Medicine): Partial<Medicine> {
  const lackedBy = (medicine: Medicine, { schedules }: Medicine): Medicine['schedules'] =>
    schedules.filter((own) => !medicine.schedules.some((other) => sameData(own, other)));
  if (lackedBy(later, earlier).length === 0) return {};
  const schedules = [...earlier.schedules, ...lackedBy(earlier, later)];
  const last = schedules.at(-1);
  return last ? reschedule(schedules, last, last.slots, last.from) : {};
}

/** The main part is the name. */
export const MEDICINE_PARTS: Parts<Medicine> = {
  strength: { fields: ['strength'], revives: true },
  schedules: {
    fields: ['schedules', 'times', 'days', 'startDate', 'endDate', 'active'],
    revives: true,
    join: joinSchedules,
    revert: (current, wanted) =>
      reschedule(
        current.schedules,
        wanted,
        wanted.schedules.at(-1)?.slots ?? [],
        wallTime(Date.now()),
      ),
  },
};
