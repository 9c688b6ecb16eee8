import { formatDay } from '@/shared/utils/dateWords';
import { dayOf, type Day } from '@/shared/utils/days';

import { schedulesOf, type Schedule } from './history';
import { amountAt, type Medicine } from './medicine';
import { describeAmounts, describeDoses, describeSchedule, FOOD_LABELS, fullName } from './wording';

/** A `start` includes resuming, and a `stop` includes a pause and the end of a course. */
export type ChangeKind = 'start' | 'stop' | 'strength' | 'amount' | 'schedule' | 'supply';

export interface DatedChange {
  medicineId: string;
  name: string;
  day: Day;
  kind: ChangeKind;
  /** For a list under the medicine's name: "Strength changed from 500 mg to 1000 mg". */
  text: string;
  /** Short and with the name, for a mark on a chart: "Metformin 1000 mg". */
  label: string;
}

type Told = Pick<DatedChange, 'day' | 'kind' | 'text'> & { mark: string };

const isTakenOn = ({ state, startDate, endDate }: Schedule, day: Day): boolean =>
  state === 'current' && startDate <= day && day <= (endDate ?? day);

function started(schedule: Schedule, day: Day, verb: string): Told {
  const details = [schedule.strength, describeDoses(schedule), describeSchedule(schedule)];
  const mark = `${schedule.strength} ${verb.toLowerCase()}`.trim();
  return { day, kind: 'start', text: `${verb}: ${details.filter(Boolean).join(' · ')}`, mark };
}

const stopped = (day: Day, text: string, mark: string): Told => ({ day, kind: 'stop', text, mark });

function replaced(what: string, was: string, is: string): string {
  if (!is) return `${what} removed`;
  return was ? `${what} changed from ${was} to ${is}` : `${what} set to ${is}`;
}

/** Leaves out the times of day, so that moving a dose is no change of amount. */
const amountsIn = (schedule: Schedule): string =>
  schedule.amount ||
  schedule.times
    .map((at) => amountAt(schedule, at))
    .filter(Boolean)
    .sort()
    .join();

function differences(was: Schedule, is: Schedule, day: Day): Told[] {
  const told: Told[] = [];
  const tell = (kind: ChangeKind, text: string, mark: string): number =>
    told.push({ day, kind, text, mark });
  if (was.strength !== is.strength) {
    tell('strength', replaced('Strength', was.strength, is.strength), is.strength);
  }
  if (amountsIn(was) !== amountsIn(is)) {
    tell(
      'amount',
      replaced('Amount', describeAmounts(was), describeAmounts(is)),
      describeAmounts(is),
    );
  }
  if (describeSchedule(was) !== describeSchedule(is)) {
    tell('schedule', `New schedule: ${describeSchedule(is)}`, 'new schedule');
  }
  if (was.food !== is.food) {
    const rule = is.food ? FOOD_LABELS[is.food].toLowerCase() : 'with or without food';
    tell('schedule', `Now taken ${rule}`, rule);
  }
  if (was.endDate !== is.endDate && is.state !== 'stopped') {
    const text = is.endDate ? `End date set to ${formatDay(is.endDate)}` : 'End date removed';
    tell('schedule', text, 'new end date');
  }
  return told;
}

/** What happened to a medicine up to today, oldest first. */
export function datedChanges({ id, name, history }: Medicine, today: Day): DatedChange[] {
  const told: Told[] = [];
  let taking = false;
  let begun = false;
  function start(schedule: Schedule, day: Day, resumed: boolean): void {
    told.push(
      started(schedule, day, resumed && begun ? 'Resumed' : begun ? 'Started again' : 'Started'),
    );
    taking = begun = true;
  }
  const schedules = schedulesOf(history);
  for (const [index, schedule] of schedules.entries()) {
    const { change, state, startDate, endDate } = schedule;
    const [was, next] = [schedules[index - 1], schedules[index + 1]];
    const day = dayOf(change.from);
    const until = next ? dayOf(next.change.from) : today;
    // A medicine can be entered after its first day, or even after its last.
    if (!was && startDate < day && state === 'current') start(schedule, startDate, false);
    else if (isTakenOn(schedule, day) && !taking) start(schedule, day, was?.state === 'paused');
    else if (was && begun) told.push(...differences(was, schedule, day));
    if (taking && was && !isTakenOn(schedule, day)) {
      told.push(
        state === 'paused' ? stopped(day, 'Paused', 'paused') : stopped(day, 'Stopped', 'stopped'),
      );
      taking = false;
    }
    const count = change.supply?.count;
    if (count !== undefined)
      told.push({ day, kind: 'supply', text: `You counted ${count} left`, mark: '' });
    if (state === 'current' && day < startDate && startDate <= until)
      start(schedule, startDate, false);
    if (taking && endDate && endDate < until) {
      told.push(stopped(endDate, 'The course ended', 'ended'));
      taking = false;
    }
  }
  return told
    .filter(({ day }) => day <= today)
    .map(({ mark, ...rest }) => ({
      ...rest,
      medicineId: id,
      name,
      label: fullName({ name, strength: mark }),
    }));
}
