import { clockOf, minuteOfDay, type ClockTime } from '@/shared/utils/days';

import { slotFor, type ReadingEntry, type SugarSlot } from './reading';

export type PastSlot = SugarSlot & Pick<ReadingEntry, 'takenAt'>;

const NEAR_MINUTES = 60;
const FEWEST_FOR_A_HABIT = 2;
const MINUTES_IN_DAY = 24 * 60;

function minutesApart(a: ClockTime, b: ClockTime): number {
  const gap = Math.abs(minuteOfDay(a) - minuteOfDay(b));
  return Math.min(gap, MINUTES_IN_DAY - gap);
}

function usual<Value>(values: readonly Value[]): Value | undefined {
  return values.find((value) => {
    const times = values.filter((other) => other === value).length;
    return times >= FEWEST_FOR_A_HABIT && times > values.length / 2;
  });
}

/** What the person usually logs within an hour of this time, otherwise Random. */
export function suggestSlot(past: readonly PastSlot[], clock: ClockTime): SugarSlot {
  const near = past.filter(
    ({ takenAt, context }) => context && minutesApart(clockOf(takenAt), clock) <= NEAR_MINUTES,
  );
  const context = usual(near.map((slot) => slot.context)) ?? 'random';
  const alike = near.filter((slot) => slot.context === context);
  return slotFor('glucose', {
    context,
    meal: usual(alike.map((slot) => slot.meal)),
    hoursAfter: usual(alike.map((slot) => slot.hoursAfter)),
  });
}

/** The time of day at which the person last logged this slot; `past` is newest first. */
export function usualClock(
  past: readonly PastSlot[],
  { context, meal }: SugarSlot,
): ClockTime | undefined {
  const last = past.find((slot) => slot.context === context && slot.meal === meal);
  return last && clockOf(last.takenAt);
}
