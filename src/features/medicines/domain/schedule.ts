import { sameData } from '@/shared/utils/canonicalJson';
import { clockOf, dayOf, toZonedTime, type ClockTime, type Day } from '@/shared/utils/days';

import type { Course, Medicine, Schedule, Slot, WallTime } from './medicine';

/** A time as it comes from the form, with the slot that it was opened as, if any. */
export type WantedTime = Pick<Slot, 'time'> & Partial<Slot>;

export const wallTime = (instant: number): WallTime => toZonedTime(instant).slice(0, 16);

function slotsDue({ active, days, startDate, endDate, slots }: Schedule, day: Day): Slot[] {
  const inCourse = active && day >= startDate && day <= (endDate ?? day);
  return inCourse && days.includes(new Date(day).getUTCDay()) ? slots : [];
}

/**
 * The day's doses, each schedule changing only what still lay ahead when it was set.
 * A dose moved to a time that has already passed keeps its old time for that day, and a new slot
 * at that same time starts the day after.
 */
export function slotsOn(schedules: readonly Schedule[], day: Day): Slot[] {
  const opening = schedules.findLastIndex(({ from }) => dayOf(from) < day);
  let slots = schedules[opening] ? slotsDue(schedules[opening], day) : [];
  for (const schedule of schedules.slice(opening + 1)) {
    if (dayOf(schedule.from) !== day) continue;
    const ahead = ({ time }: Slot): boolean => time >= clockOf(schedule.from);
    const wanted = slotsDue(schedule, day);
    const unchanged = slots.filter((slot) => {
      const successor = wanted.find(({ id }) => id === slot.id);
      return !ahead(successor ?? slot);
    });
    const repeats = (slot: Slot): boolean =>
      !slots.some(({ id }) => id === slot.id) && unchanged.some(({ time }) => time === slot.time);
    slots = [...unchanged, ...wanted.filter((slot) => ahead(slot) && !repeats(slot))];
  }
  return slots;
}

/**
 * Collapses equal times and gives each a slot. A time that stays keeps its slot, in whichever row
 * it was typed. A new time takes over the slot of a removed one, so that removing 08:00 and adding
 * 09:00 is a move, and asks for no second dose.
 */
function assignSlots(history: readonly Schedule[], wanted: readonly WantedTime[]): Slot[] {
  const current = history.at(-1)?.slots ?? [];
  const staying = current.filter((slot) => wanted.some(({ time }) => time === slot.time));
  const idByTime = new Map<ClockTime, string | undefined>(
    staying.map(({ id, time }) => [time, id]),
  );
  for (const { id, time } of wanted) {
    const free = !staying.some((slot) => slot.id === id);
    if (!idByTime.get(time)) idByTime.set(time, free ? id : undefined);
  }
  const times = [...idByTime.keys()].sort();
  const used = new Set(idByTime.values());
  const fill = (candidates: (time: ClockTime) => string[]): void => {
    for (const time of times.filter((open) => !idByTime.get(open))) {
      const id = candidates(time).find((candidate) => !used.has(candidate));
      idByTime.set(time, id);
      used.add(id);
    }
  };
  const newestFirst = history.flatMap(({ slots }) => slots).reverse();
  fill((time) => newestFirst.filter((slot) => slot.time === time).map(({ id }) => id));
  fill((time) => [...current.map(({ id }) => id), time]);
  return times.map((time) => ({ id: idByTime.get(time) ?? `${time}.${history.length}`, time }));
}

type Timetable = Course & Pick<Medicine, 'times' | 'schedules'>;

/** Adds a schedule to the history, unless it is the one already in force. */
export function reschedule(
  history: Schedule[],
  { days, startDate, endDate, active }: Course,
  wanted: readonly WantedTime[],
  from: WallTime,
): Timetable {
  const course = { days: [...new Set(days)].sort(), startDate, endDate, active };
  const slots = assignSlots(history, wanted);
  const next = { from, slots, ...course };
  const inForce = sameData({ ...history.at(-1), from }, next);
  return {
    ...course,
    times: slots.map(({ time }) => time),
    schedules: inForce ? history : [...history, next],
  };
}
