import type { DayRange } from '@/features/readings/domain/period';
import {
  addDays,
  clockOf,
  daysBetween,
  localDay,
  localInstant,
  offsetOf,
  toZonedTime,
  type Day,
} from '@/shared/utils/days';
import { groupBy } from '@/shared/utils/groupBy';

import { isExtra, willRing, type Dose, type DoseEvent } from './dose';
import { oncePerHistory, presentSchedule, schedulesOf, type Schedule } from './history';
import { amountAt, type Change, type Medicine } from './medicine';
import {
  isCrowded,
  planOn,
  roomOn,
  timelineOf,
  wallTimeOf,
  type PlannedDose,
  type Timeline,
} from './schedule';

/** All that it takes to work out a medicine's doses. */
type Source = Pick<Medicine, 'history' | keyof Dose['medicine']>;
type Dosing = Pick<Dose, 'strength' | 'amount' | 'food' | 'dosingId'>;

export const schedulesById = oncePerHistory(
  (history) => new Map(schedulesOf(history).map((schedule) => [schedule.change.id, schedule])),
);

export function dosingOf(schedule: Schedule, slotId: string): Dosing {
  const { strength, food, dosingId, times } = schedule;
  const slot = times.find(({ id }) => id === slotId);
  return { strength, amount: amountAt(schedule, slot), food, dosingId };
}

/** The schedule in force at a moment. The first one also stands for the time before it. */
export function scheduleAt(history: readonly Change[], instant: number): Schedule {
  const schedules = schedulesOf(history);
  const begun = schedules.findLast(({ change }) => Date.parse(change.from) <= instant);
  return begun ?? schedules[0] ?? presentSchedule(history);
}

function plannedDose(medicine: Dose['medicine'], planned: PlannedDose): Dose {
  const { day, time, slotId, schedule } = planned;
  const scheduledAt = localInstant(day, time);
  const key = { medicineId: medicine.id, day, slotId };
  return { ...key, medicine, time, scheduledAt, dueAt: scheduledAt, ...dosingOf(schedule, slotId) };
}

function answeredDose(
  medicine: Dose['medicine'],
  history: readonly Change[],
  event: DoseEvent,
  planned?: PlannedDose,
): Dose {
  const { medicineId, day, slotId } = event;
  const snoozeUntil = event.snoozeUntil ? Date.parse(event.snoozeUntil) : 0;
  // A snoozed dose follows the schedule; one that is settled stays as it was answered.
  if (planned && event.status === 'snoozed') {
    const dose = plannedDose(medicine, planned);
    return { ...dose, dueAt: Math.max(dose.dueAt, snoozeUntil), event };
  }
  const scheduledAt = Date.parse(event.scheduledAt);
  const schedule =
    schedulesById(history).get(event.dosingId ?? '') ??
    planned?.schedule ??
    scheduleAt(history, scheduledAt);
  const dosing = dosingOf(schedule, slotId);
  return {
    ...{ medicineId, day, slotId, medicine, time: clockOf(event.scheduledAt), scheduledAt },
    ...{ ...dosing, amount: event.amount ?? dosing.amount },
    dueAt: Math.max(scheduledAt, snoozeUntil),
    event,
  };
}

const answers = (event: DoseEvent, { slotId, time }: PlannedDose): boolean =>
  event.slotId === slotId && (event.status === 'snoozed' || clockOf(event.scheduledAt) === time);

/**
 * An answer can be out of step with the plan: it was given early and then the schedule changed, or
 * it was given on a phone that had another schedule. It still fills its day and keeps others away.
 */
function makeRoom(
  timeline: Timeline,
  open: PlannedDose[],
  answeredThatDay: number,
  outOfStep: readonly DoseEvent[],
): PlannedDose[] {
  if (!open[0] || outOfStep.length === 0) return open;
  const answeredBefore = (dose: PlannedDose): DoseEvent[] =>
    outOfStep.filter(({ scheduledAt, actedAt = scheduledAt }) => {
      const first = Math.min(Date.parse(scheduledAt), Date.parse(actedAt));
      return wallTimeOf(toZonedTime(first, offsetOf(scheduledAt))).minute <= dose.minute;
    });
  const isClear = (dose: PlannedDose): boolean =>
    !isCrowded(
      timeline,
      dose,
      answeredBefore(dose).map(({ scheduledAt }) => wallTimeOf(scheduledAt)),
    );
  const kept = open
    .filter(isClear)
    .slice(0, Math.max(0, roomOn(timeline, open[0].day) - answeredThatDay));
  // The days of format 1 stay as its rules had them.
  return open.filter((dose) => dose.schedule.change.firstDay || kept.includes(dose));
}

function dosesOf(stored: Source, events: readonly DoseEvent[], days: readonly Day[]): Dose[] {
  const { id, profileId, name, active, history } = stored;
  const medicine = { id, profileId, name, active };
  const timeline = timelineOf(history);
  const eventsOn = groupBy(events, ({ day }) => day);
  const plans = new Map(
    [...new Set([...days, ...eventsOn.keys()])].map((day) => [day, planOn(timeline, day).doses]),
  );
  const outOfStep = events.filter(
    (event) => !isExtra(event) && !plans.get(event.day)?.some((dose) => answers(event, dose)),
  );
  return days.flatMap((day) => {
    const [planned = [], answered = []] = [plans.get(day), eventsOn.get(day)];
    const open = planned.filter((dose) => !answered.some(({ slotId }) => slotId === dose.slotId));
    const near = outOfStep.filter(
      (event) => Math.abs(daysBetween(day, event.day)) <= timeline.reach,
    );
    const scheduled = answered.filter((event) => !isExtra(event)).length;
    return [
      ...makeRoom(timeline, open, scheduled, near).map((dose) => plannedDose(medicine, dose)),
      ...answered.map((event) =>
        answeredDose(
          medicine,
          history,
          event,
          planned.find(({ slotId }) => slotId === event.slotId),
        ),
      ),
    ];
  });
}

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/**
 * The scheduled doses and every recorded one, in the order of the wall clock. `events` should
 * reach past the range on both sides by each medicine's `Timeline.reach`.
 */
export function dosesBetween(
  medicines: readonly Source[],
  events: readonly DoseEvent[],
  { from, to }: DayRange,
): Dose[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  const days = Array.from({ length }, (_, offset) => addDays(from, offset));
  const eventsOf = groupBy(events, ({ medicineId }) => medicineId);
  return medicines
    .flatMap((medicine) => dosesOf(medicine, eventsOf.get(medicine.id) ?? [], days))
    .sort(
      (a, b) =>
        compareText(a.day, b.day) ||
        compareText(a.time, b.time) ||
        compareText(a.medicine.name, b.medicine.name),
    );
}

const LAST_DAY = '9999-12-31';

/** The next doses that will ring after a moment, however far off. */
export function dosesAfter(
  medicine: Source,
  events: readonly DoseEvent[],
  moment: number,
  count: number,
): Dose[] {
  const { startDate, everyDays = 7 } = presentSchedule(medicine.history);
  const from = startDate > localDay(moment) ? startDate : localDay(moment);
  // A change of schedule can leave out the first dose.
  const span = Math.min((count + 2) * everyDays, daysBetween(from, LAST_DAY));
  return dosesBetween([medicine], events, { from, to: addDays(from, span) })
    .filter((dose) => willRing(dose) && dose.scheduledAt >= moment)
    .slice(0, count);
}
