import { addDays } from '@/shared/utils/days';

import { daysIn, type DayRange } from './period';

const DAYS_ON_A_PAGE = 31;

/** A range that is too long for one table of days is cut into calendar months, the latest first. */
export function periodPages(range: DayRange): [DayRange, ...DayRange[]] {
  if (daysIn(range) <= DAYS_ON_A_PAGE) return [range];
  const monthUpTo = (to: string): DayRange => {
    const first = `${to.slice(0, 8)}01`;
    return { from: first > range.from ? first : range.from, to };
  };
  let page = monthUpTo(range.to);
  const pages: [DayRange, ...DayRange[]] = [page];
  while (page.from > range.from) pages.push((page = monthUpTo(addDays(page.from, -1))));
  return pages;
}
