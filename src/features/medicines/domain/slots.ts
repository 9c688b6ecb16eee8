import { minuteOfDay, type ClockTime } from '@/shared/utils/days';

import type { Slot } from './medicine';

export const DAY_MINUTES = 24 * 60;

/** The shorter way round the clock: 22:00 is two hours from 00:00. */
function minutesApart(a: ClockTime, b: ClockTime): number {
  const apart = Math.abs(minuteOfDay(a) - minuteOfDay(b));
  return Math.min(apart, DAY_MINUTES - apart);
}

/** As many of `times` as there are `others`, those nearest to them, in the order of the clock. */
function nearestTo(others: readonly ClockTime[], times: readonly ClockTime[]): ClockTime[] {
  const distance = (time: ClockTime): number =>
    Math.min(...others.map((other) => minutesApart(time, other)));
  const nearestFirst = [...times].sort((a, b) => distance(a) - distance(b));
  return nearestFirst.slice(0, others.length).sort();
}

/** For each new time, the old one that it replaces. They keep their order and move least. */
function movesBetween(gone: ClockTime[], added: ClockTime[]): Map<ClockTime, ClockTime> {
  const [from, to] = [nearestTo(added, gone), nearestTo(gone, added)];
  const pairings = from.map((_, turn) =>
    to.map((time, index) => [time, from[(index + turn) % from.length] ?? time] as const),
  );
  const cost = (pairs: (typeof pairings)[number]): number =>
    pairs.reduce((sum, [a, b]) => sum + minutesApart(a, b), 0);
  return new Map(pairings.sort((a, b) => cost(a) - cost(b))[0]);
}

/**
 * Gives each time a slot, by the times alone. A time that stays keeps its slot, a new one takes
 * over from one that is gone, and one that comes back gets the slot that it had.
 * `former` is every slot that the medicine has had, oldest first.
 */
export function assignSlots(
  times: readonly ClockTime[],
  current: readonly Slot[],
  former: readonly Slot[],
): Slot[] {
  const idAt = new Map(current.map(({ id, time }) => [time, id]));
  const moves = movesBetween(
    [...idAt.keys()].filter((time) => !times.includes(time)),
    times.filter((time) => !idAt.has(time)),
  );
  const lastTimes = new Map(former.map(({ id, time }) => [id, time]));
  function unusedId(time: ClockTime): string {
    const returning = [...lastTimes].find(
      ([id, last]) => last === time && !current.some((slot) => slot.id === id),
    );
    return returning?.[0] ?? (lastTimes.has(time) ? `${time}.${former.length}` : time);
  }
  return times.map((time) => ({ id: idAt.get(moves.get(time) ?? time) ?? unusedId(time), time }));
}
