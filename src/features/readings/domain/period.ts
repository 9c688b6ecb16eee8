import { addDays, daysBetween, type Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

export const PERIOD_DAYS = { day: 1, week: 7, month: 30, year: 365 };
export type PeriodName = keyof typeof PERIOD_DAYS;

/** No period reaches further back. */
export const EARLIEST_DAY = '1900-01-01';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A run of days as a person chose it. Without `to` it ends today, and moves on at midnight. */
export type Period = { days: number; to?: Day } | { from: Day; to?: Day };

const daysEnding = (days: number, to: Day): DayRange => ({ from: addDays(to, 1 - days), to });

export const periodEnding = (name: PeriodName, to: Day): DayRange =>
  daysEnding(PERIOD_DAYS[name], to);

/** The days that a period covers. They never reach past today. */
export function rangeOf(period: Period, today: Day): DayRange {
  const to = period.to !== undefined && period.to < today ? period.to : today;
  if ('days' in period) return daysEnding(period.days, to);
  return { from: period.from < to ? period.from : to, to };
}

export const daysIn = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

export const eachDayOf = (range: DayRange): Day[] =>
  Array.from({ length: daysIn(range) }, (_, index) => addDays(range.from, index));

/** Moves a range by whole lengths of itself: -1 gives the period before. */
export function stepRange(range: DayRange, steps: number): DayRange {
  const shift = steps * daysIn(range);
  return { from: addDays(range.from, shift), to: addDays(range.to, shift) };
}

/** So many days up to a day. From today on, that is the period that follows the calendar. */
export const periodUpTo = (days: number, to: Day, today: Day): Period =>
  to < today ? { days, to } : { days };

export function periodNameOf(range: DayRange): PeriodName | undefined {
  const days = daysIn(range);
  return (Object.keys(PERIOD_DAYS) as PeriodName[]).find((name) => PERIOD_DAYS[name] === days);
}

/** "week" or "90 days", as in "the week before". */
export const nameLength = (range: DayRange): string =>
  periodNameOf(range) ?? countOf(daysIn(range), 'day');
