import { clockOf, DAY_MINUTES, minuteOfDay, type ClockTime } from '@/shared/utils/days';

import {
  timingFor,
  type Meal,
  type ReadingEntry,
  type SugarContext,
  type SugarTiming,
} from './reading';

export type PastTiming = SugarTiming & Pick<ReadingEntry, 'takenAt'>;

const NEAR_MINUTES = 60;
const LATE_MINUTES = 3 * 60;
const READINGS_IN_A_RUN = 5;
const FEWEST_FOR_A_HABIT = 2;
const LONG_PAST_MINUTES = 4 * 60;

/** Whether a reading was taken at about this time of day. */
export function isNear(
  { takenAt }: Pick<ReadingEntry, 'takenAt'>,
  clock: ClockTime,
  minutes = NEAR_MINUTES,
): boolean {
  const gap = Math.abs(minuteOfDay(clockOf(takenAt)) - minuteOfDay(clock));
  return Math.min(gap, DAY_MINUTES - gap) <= minutes;
}

export const isHabit = (times: number, outOf: number): boolean =>
  times >= FEWEST_FOR_A_HABIT && times > outOf / 2;

function usual<Value>(values: readonly Value[]): Value | undefined {
  return values.find((value) =>
    isHabit(values.filter((other) => other === value).length, values.length),
  );
}

/** Someone who logs only one context keeps it on a day when they get up or eat late. */
function unbrokenRun(past: readonly PastTiming[], clock: ClockTime): PastTiming[] {
  const run = past.slice(0, READINGS_IN_A_RUN);
  const isUnbroken =
    run.length === READINGS_IN_A_RUN && run.every(({ context }) => context === run[0]?.context);
  return isUnbroken && run.some((timing) => isNear(timing, clock, LATE_MINUTES)) ? run : [];
}

/** What the person usually logs at about this time, otherwise Random; `past` is newest first. */
export function suggestTiming(past: readonly PastTiming[], clock: ClockTime): SugarTiming {
  const withinHour = past.filter((timing) => timing.context && isNear(timing, clock));
  const near = withinHour.length >= FEWEST_FOR_A_HABIT ? withinHour : unbrokenRun(past, clock);
  const context = usual(near.map((timing) => timing.context)) ?? 'random';
  const alike = near.filter((timing) => timing.context === context);
  return timingFor('glucose', {
    context,
    meal: usual(alike.map((timing) => timing.meal)),
    hoursAfter: usual(alike.map((timing) => timing.hoursAfter)),
  });
}

const MEAL_TIMES: Record<Meal, [before: ClockTime, after: ClockTime]> = {
  breakfast: ['07:30', '09:30'],
  lunch: ['12:30', '14:30'],
  dinner: ['19:00', '21:00'],
};
const CONTEXT_TIMES: Partial<Record<SugarContext, ClockTime>> = {
  fasting: '07:00',
  afterMeal: '14:00',
  bedtime: '22:30',
};

/** For a reading whose time is not known, so that a day's readings keep their order. */
export function typicalClock({ context, meal }: SugarTiming, roughly?: ClockTime): ClockTime {
  if (context === 'afterMeal' && meal) return MEAL_TIMES[meal][1];
  if (meal && context !== 'fasting' && context !== 'bedtime') return MEAL_TIMES[meal][0];
  return roughly ?? (context && CONTEXT_TIMES[context]) ?? '12:00';
}

/** When the person last logged this timing, or else when it is typical; `past` is newest first. */
export function usualClock(past: readonly PastTiming[], timing: SugarTiming): ClockTime {
  const last = past.find(({ context, meal }) => context === timing.context && meal === timing.meal);
  return last ? clockOf(last.takenAt) : typicalClock(timing);
}

/** Whether a reading for this timing of today is surely being written down afterwards. */
export function isLongPast(
  past: readonly PastTiming[],
  timing: SugarTiming,
  now: ClockTime,
): boolean {
  const hasItsHour = timing.meal !== undefined || timing.context === 'fasting';
  const latest = Math.max(minuteOfDay(typicalClock(timing)), minuteOfDay(usualClock(past, timing)));
  return hasItsHour && minuteOfDay(now) - latest > LONG_PAST_MINUTES;
}
