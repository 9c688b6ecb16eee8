import {
  addDays,
  clockOf,
  dayOf,
  daysBetween,
  minuteOfDay,
  MINUTE_MS,
  type ClockTime,
  type Day,
} from '@/shared/utils/days';

import { oncePerHistory, schedulesOf, type Schedule } from './history';
import type { Prescription, Slot } from './medicine';
import { DAY_MINUTES } from './slots';

// Which doses a history gives. Everything here is on the wall clock, so it is the same in any zone.

export const MISSED_AFTER_MINUTES = 120;

/** A day and time, and the same as a number of minutes. */
export interface WallTime {
  day: Day;
  time: ClockTime;
  minute: number;
}

export interface PlannedDose extends WallTime {
  slotId: string;
  /** Gives its strength and amount. */
  schedule: Schedule;
}

interface DayPlan {
  doses: PlannedDose[];
  /** Every schedule that was in force at some time of the day. */
  inForce: Schedule[];
}

export interface Timeline {
  /** Each schedule with the day on which it began. */
  periods: { day: Day; schedule: Schedule }[];
  /** The days on which one schedule hands over to the next. All others follow their schedule. */
  handovers: Map<Day, DayPlan>;
  /** The most days by which one of its doses can crowd out another. */
  reach: number;
}

const firstMinuteOf = (day: Day): number => Date.parse(day) / MINUTE_MS;

export function wallTimeOf(zoned: string): WallTime {
  const [day, time] = [dayOf(zoned), clockOf(zoned)];
  return { day, time, minute: firstMinuteOf(day) + minuteOfDay(time) };
}

function slotsOn(schedule: Schedule, day: Day): Slot[] {
  const { state, startDate, endDate = day, everyDays, days, times } = schedule;
  if (state !== 'current' || day < startDate || day > endDate) return [];
  const isDoseDay = everyDays
    ? daysBetween(startDate, day) % everyDays === 0
    : days.includes(new Date(day).getUTCDay());
  return isDoseDay ? times : [];
}

function dosesIn(slots: Slot[], schedule: Schedule, day: Day): PlannedDose[] {
  const first = firstMinuteOf(day);
  return slots.map(({ id, time }) => ({
    day,
    time,
    minute: first + minuteOfDay(time),
    slotId: id,
    schedule,
  }));
}

const regularDoses = (schedule: Schedule, day: Day): PlannedDose[] =>
  dosesIn(slotsOn(schedule, day), schedule, day);

export function planOn({ periods, handovers }: Timeline, day: Day): DayPlan {
  const handover = handovers.get(day);
  if (handover) return handover;
  const schedule = periods.findLast((period) => period.day < day)?.schedule;
  return {
    doses: schedule ? regularDoses(schedule, day) : [],
    inForce: schedule ? [schedule] : [],
  };
}

/** The most doses that a day may hold. */
export const roomOn = (timeline: Timeline, day: Day): number =>
  Math.max(0, ...planOn(timeline, day).inForce.map((schedule) => slotsOn(schedule, day).length));

/** The least step between neighbours, where the last is followed by the first a `lap` later. */
const shortestStep = (points: number[], lap: number): number =>
  Math.min(
    ...points.map((point, index) => point - (points[index - 1] ?? (points.at(-1) ?? 0) - lap)),
  );

/** Half the shortest gap between two doses, in minutes. */
function leastDistance({ times, days, everyDays }: Prescription): number {
  if (times.length === 0 || days.length === 0) return 0;
  const minutes = times.map(({ time }) => minuteOfDay(time));
  return shortestStep(minutes, (everyDays ?? shortestStep(days, 7)) * DAY_MINUTES) / 2;
}

/** Whether a dose comes too soon before or after one of the others, as no schedule had them. */
export function isCrowded(
  timeline: Timeline,
  dose: PlannedDose,
  others: readonly WallTime[],
  least = leastDistance(dose.schedule),
): boolean {
  const has = (schedule: Schedule, { day, time }: WallTime): boolean =>
    slotsOn(schedule, day).some((slot) => slot.time === time);
  const prescribedSo = (other: WallTime): boolean =>
    other.minute !== dose.minute &&
    [dose, other].some(({ day }) =>
      planOn(timeline, day).inForce.some((schedule) => has(schedule, dose) && has(schedule, other)),
    );
  return others.some(
    (other) => Math.abs(other.minute - dose.minute) < least && !prescribedSo(other),
  );
}

/** Whatever was planned for later days is dropped. */
function beginPeriod(timeline: Timeline, schedule: Schedule, day: Day, doses: PlannedDose[]): void {
  const inForce = [...planOn(timeline, day).inForce, schedule];
  for (let ahead = 1; ahead <= timeline.reach; ahead++)
    timeline.handovers.delete(addDays(day, ahead));
  timeline.handovers.set(day, { doses, inForce });
  timeline.periods.push({ day, schedule });
}

/**
 * Puts a schedule in force. Doses whose time has come stay. Of the rest, the new schedule's come
 * first; then today's old ones whose new time is of no use, so that moving a dose does not lose
 * it. Each is left out if its slot is used that day, the day is full, or another dose is too near.
 */
function handOver(timeline: Timeline, schedule: Schedule, now: WallTime): void {
  const least = leastDistance(schedule);
  const reach = Math.ceil(least / DAY_MINUTES);
  const days = Array.from({ length: 2 * reach + 1 }, (_, index) => addDays(now.day, index - reach));
  const daysAhead = days.slice(reach);
  const before = days.flatMap((day) => planOn(timeline, day).doses);
  beginPeriod(timeline, schedule, now.day, []);
  for (const day of daysAhead.slice(1))
    timeline.handovers.set(day, { doses: [], inForce: [schedule] });
  timeline.reach = Math.max(timeline.reach, reach);

  const wanted = daysAhead.flatMap((day) => regularDoses(schedule, day));
  const successor = ({ day, slotId }: PlannedDose): PlannedDose | undefined =>
    wanted.find((dose) => dose.day === day && dose.slotId === slotId);
  const isAhead = (dose?: PlannedDose): boolean => dose !== undefined && dose.minute >= now.minute;
  // A dose that is due, but not yet missed, can still be put off until later in its day.
  const stays = (dose: PlannedDose): boolean =>
    !isAhead(dose) &&
    (dose.minute + MISSED_AFTER_MINUTES <= now.minute || !isAhead(successor(dose)));
  const atOldTime = before
    .filter((dose) => dose.day === now.day && !stays(dose) && successor(dose))
    .map((dose) => (isAhead(dose) ? { ...dose, schedule } : dose));

  const doses = before.filter(stays);
  const room = new Map(daysAhead.map((day) => [day, roomOn(timeline, day)]));
  for (const dose of [...wanted.filter(isAhead), ...atOldTime]) {
    const sameDay = doses.filter(({ day }) => day === dose.day);
    const isFree =
      !sameDay.some(({ slotId }) => slotId === dose.slotId) &&
      sameDay.length < (room.get(dose.day) ?? 0);
    if (isFree && !isCrowded(timeline, dose, doses, least)) doses.push(dose);
  }
  for (const dose of doses.sort((a, b) => a.minute - b.minute)) {
    if (dose.day >= now.day) timeline.handovers.get(dose.day)?.doses.push(dose);
  }
}

export const timelineOf = oncePerHistory((history): Timeline => {
  const timeline: Timeline = { periods: [], handovers: new Map(), reach: 0 };
  let now: WallTime | undefined;
  let inForce: string | undefined;
  for (const schedule of schedulesOf(history)) {
    const { from, firstDay } = schedule.change;
    const content = JSON.stringify({ ...schedule, change: undefined, dosingId: undefined });
    if (content === inForce && !firstDay) continue;
    inForce = content;
    // After a flight west, the wall clock shows a time that the history has already passed.
    const made = wallTimeOf(from);
    if (!now || made.minute > now.minute) now = made;
    if (firstDay) beginPeriod(timeline, schedule, now.day, dosesIn(firstDay, schedule, now.day));
    else handOver(timeline, schedule, now);
  }
  return timeline;
});
