import { HOUR_MS, localDay, localInstant, MINUTE_MS, type ClockTime } from '@/shared/utils/days';

import { timingsAgree, type ReadingEntry, type SugarTiming } from './reading';

/** A reminder to test sugar again, some time after a reading. */
export interface TestTimer {
  at: number;
  /** What the next reading will be. */
  timing: SugarTiming;
  /** When the reading that it follows was taken. */
  after: number;
  /** That reading. The timer ends with it. */
  readingId?: string;
}

type Occasion = Omit<ReadingEntry, 'values' | 'tags'>;

/** How long a test stays due, which is as long as a dose does. */
export const DUE_FOR_MS = 2 * HOUR_MS;

const AFTER_A_LOW_MS = 15 * MINUTE_MS;
const HOURS_AFTER = [1, 2] as const;
// A test that is this near to a whole hour after the meal is still called by that hour.
const NEAR_THE_HOUR_MS = 20 * MINUTE_MS;
const LONGEST_WAIT_MS = 6 * HOUR_MS;

export const followsMeal = ({ timing }: TestTimer): boolean => timing.context === 'afterMeal';

/** The timers that can still follow a low, a meal, or a sugar reading before one. */
export function timersAfter(
  { type, context, meal, takenAt }: Occasion,
  isLow: boolean,
  now: number,
): TestTimer[] {
  const after = Date.parse(takenAt);
  // It rings on the minute that the form names.
  const timer = (wait: number, timing: SugarTiming): TestTimer => ({
    at: after - (after % MINUTE_MS) + wait,
    timing,
    after,
  });
  const isSugar = type === 'glucose';
  const isFasting = isSugar && context === 'fasting';
  const beforeMeal = type === 'meal' || isFasting || (isSugar && context === 'beforeMeal');
  const afterMeal = { context: 'afterMeal', meal: isFasting ? 'breakfast' : meal } as const;
  return [
    ...(isSugar && isLow ? [timer(AFTER_A_LOW_MS, { context: 'random' })] : []),
    ...(beforeMeal ? HOURS_AFTER : []).map((hoursAfter) =>
      timer(hoursAfter * HOUR_MS, { ...afterMeal, hoursAfter }),
    ),
  ].filter(({ at }) => at > now);
}

/** The timer at the next time that the clock shows this. Undefined if that time has just passed. */
export function movedTo(timer: TestTimer, time: ClockTime, now: number): TestTimer | undefined {
  const at = [now, now + LONGEST_WAIT_MS]
    .map((instant) => localInstant(localDay(instant), time))
    .find((instant) => instant > now && instant <= now + LONGEST_WAIT_MS);
  if (at === undefined) return undefined;
  const hoursAfter = HOURS_AFTER.find(
    (hours) => Math.abs(at - timer.after - hours * HOUR_MS) <= NEAR_THE_HOUR_MS,
  );
  return {
    ...timer,
    at,
    timing: followsMeal(timer) ? { ...timer.timing, hoursAfter } : timer.timing,
  };
}

/** A later sugar reading ends it if it is the one asked for, or comes in the last third of the wait. */
export function endsTimer(reading: Occasion, timer: TestTimer): boolean {
  const instant = Date.parse(reading.takenAt);
  if (reading.type !== 'glucose' || instant <= timer.after) return false;
  const isAskedFor = followsMeal(timer) && timingsAgree(reading, timer.timing);
  return isAskedFor || instant >= timer.at - (timer.at - timer.after) / 3;
}

/** A new timer takes the place of one for the same reading or the same purpose. */
export const replaces = (timer: TestTimer, earlier: TestTimer): boolean =>
  timer.readingId === earlier.readingId || followsMeal(timer) === followsMeal(earlier);
