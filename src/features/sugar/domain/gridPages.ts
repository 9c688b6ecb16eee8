import { daysIn, type DayRange } from '@/features/readings/domain/period';
import { addDays } from '@/shared/utils/days';

const MAX_GRID_DAYS = 31;

/** A range that is too long for one grid is cut into calendar months, the latest first. */
export function gridPages(range: DayRange): [DayRange, ...DayRange[]] {
  return daysIn(range) <= MAX_GRID_DAYS ? [range] : monthsOf(range);
}

function monthsOf({ from, to }: DayRange): [DayRange, ...DayRange[]] {
  const first = `${to.slice(0, 8)}01`;
  return first <= from
    ? [{ from, to }]
    : [{ from: first, to }, ...monthsOf({ from, to: addDays(first, -1) })];
}
