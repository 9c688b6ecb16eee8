import { addDays, daysBetween, type Day } from '@/shared/utils/days';

export const PERIODS = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' };
export type Period = keyof typeof PERIODS;

const LENGTHS: Record<Period, number> = { day: 1, week: 7, month: 30, year: 365 };

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const periodEnding = (period: Period, to: Day): DayRange => ({
  from: addDays(to, 1 - LENGTHS[period]),
  to,
});

export const daysIn = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

/** Moves a range by whole lengths of itself: -1 gives the period before. */
export function stepRange(range: DayRange, steps: number): DayRange {
  const shift = steps * daysIn(range);
  return { from: addDays(range.from, shift), to: addDays(range.to, shift) };
}
