import {
  addDays,
  DAY_MS,
  dayOf,
  daysBetween,
  localDay,
  MINUTE_MS,
  toZonedTime,
  type Day,
} from '@/shared/utils/days';

import { reviseChange } from './editHistory';
import { tidyHistory } from './history';
import type { Change, Dating } from './medicine';

/** Two phones' clocks may differ by this much without either being wrong. */
export const ALLOWED_LEAD_MS = 5 * MINUTE_MS;
export const MOST_DATINGS = 5;
/** A phone that has lost its time goes back to a year such as 1970 or 2000. */
const EARLIEST_TRUE_TIME = Date.parse('2020-01-01');

/** Dates the change now. The dates that were picked on the same wrong calendar move with it. */
function datedNow({ from, dates }: Change, now: number, lastAnswered?: Day): Partial<Change> {
  const shift = daysBetween(dayOf(from), localDay(now));
  // A course that has been taken to its end must not ring again.
  const isOver = shift < 0 && dates?.endDate && lastAnswered && dates.endDate <= lastAnswered;
  const move = (day: Day): Day =>
    !isOver && Math.abs(daysBetween(dayOf(from), day)) < Math.abs(shift) / 2
      ? addDays(day, shift)
      : day;
  return {
    from: toZonedTime(now),
    dates: dates && {
      startDate: move(dates.startDate),
      endDate: dates.endDate && move(dates.endDate),
    },
    firstDay: undefined,
  };
}

/** A medicine of format 1, or of plain fields, may be dated from a start date long ago. */
function wasAddedUnderResetClock([first]: readonly Change[], now: number): boolean {
  if (!first || first.firstDay || now < EARLIEST_TRUE_TIME) return false;
  return Date.parse(first.from) < EARLIEST_TRUE_TIME;
}

/** Whether `healDates` may have anything to do. */
export const mayBeMisdated = (history: readonly Change[], now: number): boolean =>
  Date.parse(history.at(-1)?.from ?? '') > now + ALLOWED_LEAD_MS ||
  history.some(({ misdated }) => misdated) ||
  wasAddedUnderResetClock(history, now);

/**
 * A change that lies in the future was made under a clock that ran ahead, or else the clock is
 * behind now. It is dated now, so that it rings as the person set it, and remembers its first
 * date. If the clock then jumps past that date, it was behind, and the date is put back. If it
 * runs on for half the way there, it is right, and the first date is forgotten.
 */
export function healDates(history: Change[], now: number, lastAnswered?: Day): Change[] {
  // Whatever is dated before this was made while the clock was behind.
  const isReset = wasAddedUnderResetClock(history, now) && !history[0]?.misdated;
  let putBackTo = isReset ? EARLIEST_TRUE_TIME : -Infinity;
  function heal(change: Change): Change {
    const { from, dates, firstDay, misdated = [] } = change;
    const stillAhead = misdated.filter((dating) => Date.parse(dating.from) > now);
    const passed = misdated[stillAhead.length];
    const remembering = (datings: Dating[]): Partial<Change> => ({
      misdated: datings.length > 0 ? datings.slice(0, MOST_DATINGS) : undefined,
    });
    if (passed) {
      putBackTo = Math.max(putBackTo, Date.parse(passed.from));
      return reviseChange(change, { ...passed, ...remembering(stillAhead) });
    }
    const lead = Date.parse(from) - now;
    const madeWhileBehind = Date.parse(from) < putBackTo;
    if (lead > ALLOWED_LEAD_MS || madeWhileBehind) {
      const datings = lead > DAY_MS ? [...misdated, { from, dates, firstDay }] : misdated;
      return reviseChange(change, {
        ...datedNow(change, now, lastAnswered),
        ...remembering(datings),
      });
    }
    const inDoubt = misdated.filter((dating) => Date.parse(dating.from) - now > -lead);
    return inDoubt.length < misdated.length ? reviseChange(change, remembering(inDoubt)) : change;
  }
  const healed = history.map(heal);
  return healed.some((change, index) => change !== history[index]) ? tidyHistory(healed) : history;
}
