import { clockOf, dayOf, type Day } from '@/shared/utils/days';

import { schedulesOf } from './history';
import type { Change, Dates, Medicine, Slot } from './medicine';

// Format 1 kept a list of whole schedules and one strength, and had other rules for an edit's day.

export interface Version1Schedule extends Dates {
  /** On the wall clock: `2026-03-05T15:00`. */
  from: string;
  slots: Slot[];
  days: number[];
  active: boolean;
}

// The zone is unknown. The most easterly one gives the earliest moment that it can have been.
const EARLIEST_ZONE = ':00.000+14:00';
const WALL_TIME_LENGTH = 16;
/** Its rules could pile up the doses of several schedules on one day. */
export const MOST_DOSES_A_DAY = 200;

function slotsDue(schedule: Version1Schedule | undefined, day: Day): Slot[] {
  if (!schedule?.active || day < schedule.startDate || day > (schedule.endDate ?? day)) return [];
  return schedule.days.includes(new Date(day).getUTCDay()) ? schedule.slots : [];
}

/** What format 1 made of a day's doses when a schedule was set on that day. */
function afterEdit(slots: Slot[], schedule: Version1Schedule): Slot[] {
  const ahead = ({ time }: Slot): boolean => time >= clockOf(schedule.from);
  const wanted = slotsDue(schedule, dayOf(schedule.from));
  const successors = new Map(wanted.map((slot) => [slot.id, slot]));
  const unchanged = slots.filter((slot) => !ahead(successors.get(slot.id) ?? slot));
  const [ids, times] = [
    new Set(slots.map(({ id }) => id)),
    new Set(unchanged.map(({ time }) => time)),
  ];
  const repeats = ({ id, time }: Slot): boolean => !ids.has(id) && times.has(time);
  return [...unchanged, ...wanted.filter((slot) => ahead(slot) && !repeats(slot))].slice(
    0,
    MOST_DOSES_A_DAY,
  );
}

/** Each schedule's start, brought forward where a later one overruled it from an earlier day. */
function effectiveStarts(schedules: readonly Version1Schedule[]): string[] {
  let earliest = '9999';
  const backwards = [...schedules]
    .reverse()
    .map(({ from }) => (earliest = from < earliest ? from : earliest));
  return backwards.reverse();
}

/** It is pure, so every phone and the server make the same history of the same list. */
export function historyFromVersion1(
  schedules: readonly Version1Schedule[],
  { strength, updatedAt }: Pick<Medicine, 'strength' | 'updatedAt'>,
): Change[] {
  const starts = effectiveStarts(schedules);
  const seen = new Map<string, number>();
  let [day, firstDay]: [Day, Slot[]] = ['', []];
  return schedules.map((schedule, serial) => {
    const { from, slots, days, startDate, endDate, active } = schedule;
    const previous = schedules[serial - 1];
    let start = starts[serial] ?? from;
    // A file without schedules was dated from its start date, which may be still to come.
    const saved = updatedAt.slice(0, WALL_TIME_LENGTH);
    if (!previous && from === `${startDate}T00:00` && saved < start) start = saved;
    if (dayOf(start) !== day) [day, firstDay] = [dayOf(start), slotsDue(previous, dayOf(start))];
    if (dayOf(from) === day) firstDay = afterEdit(firstDay, schedule);
    seen.set(from, (seen.get(from) ?? 0) + 1);
    return {
      id: `${from}.${seen.get(from)}`,
      from: `${start}${EARLIEST_ZONE}`,
      serial,
      // In the first change alone, so that the later record's strength holds for all of a join.
      ...(!previous && { strength, amounts: { usual: '', bySlot: [] } }),
      dosing: { days: [...new Set(days)].sort(), slotIds: slots.map(({ id }) => id).sort() },
      times: slots,
      dates: { startDate, endDate },
      state: active ? 'current' : endDate && endDate <= dayOf(from) ? 'stopped' : 'paused',
      firstDay: dayOf(starts[serial + 1] ?? '') === day ? [] : firstDay,
    };
  });
}

export const schedulesAsVersion1 = (history: readonly Change[]): Version1Schedule[] =>
  schedulesOf(history).map(({ change, times, days, startDate, endDate, state }) => ({
    // The id holds the time that format 1 gave, which `from` may have been brought forward from.
    from: (change.firstDay ? change.id : change.from).slice(0, WALL_TIME_LENGTH),
    slots: times.map(({ id, time }) => ({ id, time })),
    days,
    startDate,
    endDate,
    active: state === 'current',
  }));
