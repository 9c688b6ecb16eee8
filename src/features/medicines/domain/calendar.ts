import type { DayRange } from '@/features/readings/domain/period';
import { addDays, daysBetween, type Day } from '@/shared/utils/days';

import { statusOf, type Dose } from './dose';

export function monthOf(day: Day): DayRange {
  const first = (of: Day): Day => `${of.slice(0, 7)}-01`;
  return { from: first(day), to: addDays(first(addDays(first(day), 31)), -1) };
}

/** Rows of seven from Monday, with gaps before the first day and after the last. */
export function weeksOf({ from, to }: DayRange): (Day | undefined)[][] {
  const gap = (new Date(from).getUTCDay() + 6) % 7;
  const length = daysBetween(from, to) + 1;
  return Array.from({ length: Math.ceil((gap + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, weekday) => {
      const offset = week * 7 + weekday - gap;
      return offset >= 0 && offset < length ? addDays(from, offset) : undefined;
    }),
  );
}

/** In the order in which they decide a day's mark. */
const MARKS = ['missed', 'skipped', 'pending', 'taken'] as const;
export type DayMark = (typeof MARKS)[number];

const MARK_WORDS = { taken: 'taken', skipped: 'skipped', missed: 'missed', pending: 'to take' };

/** One mark for a day's doses, and their counts in words: "1 taken, 1 missed". */
export function summariseDay(
  doses: readonly Dose[],
  now: number,
): { mark?: DayMark; words: string } {
  const counts = { taken: 0, skipped: 0, missed: 0, pending: 0 };
  for (const dose of doses) {
    const status = statusOf(dose, now);
    counts[status === 'snoozed' ? 'pending' : status]++;
  }
  const named = (Object.keys(counts) as DayMark[]).filter((mark) => counts[mark] > 0);
  return {
    mark: MARKS.find((mark) => counts[mark] > 0),
    words: named.map((mark) => `${counts[mark]} ${MARK_WORDS[mark]}`).join(', ') || 'no doses',
  };
}
