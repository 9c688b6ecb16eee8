import type { DatedChange } from '@/features/medicines/domain/datedChanges';
import type { DayRange } from '@/features/readings/domain/period';
import { formatDay } from '@/shared/utils/dateWords';
import { addDays, type Day } from '@/shared/utils/days';

import type { Mark, TimeAxis } from './lane';
import { noonOf } from './timeAxis';

const DAYS_COMPARED = 30;

/** What was started, stopped or changed in strength or amount on one day. */
export interface ChangeDay {
  day: Day;
  changes: Pick<DatedChange, 'name' | 'label' | 'text'>[];
}

/** Oldest first. A new time of day is no change of medicine, so it gets no mark. */
export function changeDays(changes: readonly DatedChange[]): ChangeDay[] {
  const days = new Map<Day, ChangeDay>();
  for (const { day, kind, name, label, text } of changes) {
    if (kind === 'schedule') continue;
    const known = days.get(day) ?? { day, changes: [] };
    known.changes.push({ name, label, text });
    days.set(day, known);
  }
  return [...days.values()];
}

const shortDate = (day: Day): string => formatDay(day, 'D MMM');

export const marksOf = (days: readonly ChangeDay[], { firstDay }: TimeAxis): Mark[] =>
  firstDay ? days.map(({ day }) => ({ minute: noonOf(firstDay, day), label: shortDate(day) })) : [];

/** "18 Apr: Metformin 1000 mg". */
export function nameChangeDay({ day, changes }: ChangeDay): string {
  const labels = changes.map(({ label }) => label);
  const named =
    labels.length > 2
      ? [labels[0], `and ${labels.length - 1} more changes`].join(' ')
      : labels.join(', ');
  return `${shortDate(day)}: ${named}`;
}

/** The day itself is in neither, since its readings lie on both sides of the change. */
export function rangesAround(day: Day, today: Day): { before: DayRange; after?: DayRange } {
  const last = addDays(day, DAYS_COMPARED);
  return {
    before: { from: addDays(day, -DAYS_COMPARED), to: addDays(day, -1) },
    after: day < today ? { from: addDays(day, 1), to: last < today ? last : today } : undefined,
  };
}
