import { formatDay } from '@/shared/utils/dateWords';
import { dayOf, daysBetween, localDay } from '@/shared/utils/days';

import type { ReadingEntry } from './reading';

/** What can be right, but is more often a slip of the finger. The person is asked before Save. */
export interface Slip {
  title: string;
  message: string;
}

const DAYS_IN_A_YEAR = 365;

export function dateSlip({ takenAt }: ReadingEntry, now: number): Slip | undefined {
  const day = dayOf(takenAt);
  if (daysBetween(day, localDay(now)) < DAYS_IN_A_YEAR) return undefined;
  return {
    title: `Was this in ${formatDay(day, 'YYYY')}?`,
    message: `The date is ${formatDay(day, 'D MMMM YYYY')}, which is a year ago or more.`,
  };
}

const SMALLEST_JUMP = 5;
// With nothing to compare it with, a third digit is the likeliest slip.
const LARGE_FIRST_AMOUNT = 100;

/** An earlier amount above this shows that `units` is nothing unusual for the person. */
export const closeBelow = (units: number): number => Math.min(units / 2, units - SMALLEST_JUMP);

/** It compares the amount with the person's own record, and says nothing of what a dose should be. */
export function insulinSlip(units: number, kind: string, highest?: number): Slip | undefined {
  if (highest === undefined ? units < LARGE_FIRST_AMOUNT : highest > closeBelow(units))
    return undefined;
  return {
    title: `Did you mean ${units} units of ${kind || 'insulin'}?`,
    message:
      highest === undefined
        ? 'You have not logged insulin before. Check the number before you save it.'
        : `The most that you have logged before is ${highest}. Check the number before you save it.`,
  };
}
