import {
  isDue,
  isExtra,
  isSettled,
  statusOf,
  todaysDoses,
  type Dose,
} from '@/features/medicines/domain/dose';
import { DUE_FOR_MS } from '@/features/readings/domain/testTimer';
import type { Measurement } from '@/features/routine/domain/measurement';
import { localDay, type ClockTime, type Day } from '@/shared/utils/days';
import { groupBy } from '@/shared/utils/groupBy';

/** Where a time of day has several of these, the first one stands for it. */
const STATES = ['due', 'later', 'missed', 'done'] as const;
export type State = (typeof STATES)[number];

export interface Tasks {
  doses: Dose[];
  measurements: Measurement[];
}

/** Everything that is planned for one time of day. */
export interface Appointment extends Tasks {
  day: Day;
  time: ClockTime;
  state: State;
}

export interface Agenda {
  /** Set aside in one line, so that what is due stays in view late in the day. */
  earlier: Appointment[];
  rest: Appointment[];
}

const MOST_PAST_LINES = 2;

export function stateOfDose(dose: Dose, now: number): State {
  if (isSettled(dose)) return 'done';
  if (isDue(dose, now)) return 'due';
  return statusOf(dose, now) === 'missed' ? 'missed' : 'later';
}

export function stateOfMeasurement({ at, reading }: Measurement, now: number): State {
  if (reading) return 'done';
  if (now < at) return 'later';
  return now < at + DUE_FOR_MS ? 'due' : 'missed';
}

export const statesOf = ({ doses, measurements }: Tasks, now: number): State[] => [
  ...measurements.map((each) => stateOfMeasurement(each, now)),
  ...doses.map((each) => stateOfDose(each, now)),
];

/** A timer shows while it runs, even across midnight. Last night's test shows while it is due. */
function isOnAgenda(measurement: Measurement, now: number): boolean {
  const state = stateOfMeasurement(measurement, now);
  if (measurement.timer) return state !== 'missed';
  return measurement.day === localDay(now) || state === 'due';
}

const timeOf = ({ day, time }: Dose | Measurement): string => `${day}T${time}`;

/** Today's doses and measurements, grouped by time and in its order. */
export function agendaOf(tasks: Tasks, now: number): Agenda {
  const scheduled = todaysDoses(tasks.doses, now).filter((dose) => !isExtra(dose));
  const asked = tasks.measurements.filter((each) => isOnAgenda(each, now));
  const [dosesAt, measurementsAt] = [groupBy(scheduled, timeOf), groupBy(asked, timeOf)];
  const appointments = [...groupBy([...scheduled, ...asked], timeOf)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, [{ day, time }]]): Appointment => {
      const own = { doses: dosesAt.get(key) ?? [], measurements: measurementsAt.get(key) ?? [] };
      const states = statesOf(own, now);
      return { ...own, day, time, state: STATES.find((each) => states.includes(each)) ?? 'done' };
    });
  const firstOpen = appointments.findIndex(({ state }) => state === 'due' || state === 'later');
  const past = firstOpen < 0 ? appointments.length : firstOpen;
  const setAside = past > MOST_PAST_LINES ? past : 0;
  return { earlier: appointments.slice(0, setAside), rest: appointments.slice(setAside) };
}

export const tasksOf = (appointments: readonly Appointment[]): Tasks => ({
  doses: appointments.flatMap(({ doses }) => doses),
  measurements: appointments.flatMap(({ measurements }) => measurements),
});
