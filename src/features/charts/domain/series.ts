import { factsOf } from '@/features/readings/domain/assess';
import { daysIn, type DayRange } from '@/features/readings/domain/period';
import type { LoggedReading, OffScale } from '@/features/readings/domain/reading';
import type { Amounts } from '@/features/readings/domain/summary';
import {
  clockOf,
  DAY_MINUTES,
  dayOf,
  daysBetween,
  minuteOfDay,
  type Day,
} from '@/shared/utils/days';

const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Up to this many readings are all drawn. More are thinned to the extremes of each stretch. */
export const MAX_POINTS = 120;
const MAX_STRETCHES = 53;

/** Amounts are in the stored unit. HI and LO have none. */
export interface ChartPoint extends Partial<Amounts> {
  /** Wall-clock minutes from the start of the axis. */
  minute: number;
  offScale?: OffScale;
  reading: LoggedReading;
}

export interface LinePoint extends Amounts {
  minute: number;
}

/** The average of the readings with a number in one stretch of the axis, at their mean time. */
export interface StretchAverage extends LinePoint {
  measured: number;
}

export interface Series {
  /** The axis runs from 0 to this many minutes. */
  span: number;
  /** The length of a stretch in minutes. */
  stretch: number;
  /** Whether `points` holds only each stretch's lowest and highest readings, HI and LO. */
  thinned: boolean;
  /** In the order of the axis. */
  points: ChartPoint[];
  averages: StretchAverage[];
}

/** What a point's height stands for. */
export type Measure = 'reading' | 'dayTotal' | 'runningTotal';

export interface Axis {
  /** Unset, all days are laid over the same 24 hours. */
  firstDay?: Day;
  span: number;
  stretch: number;
  /** Thinning also keeps the extremes of each step of this height, so that a cloud keeps its shape. */
  layer?: number;
}

/** For sugar: its layers are in mg/dL. */
export const TIME_OF_DAY_AXIS: Axis = { span: DAY_MINUTES, stretch: 60, layer: 40 };

/** Stretches of an hour for a day, 6 hours for a week, a day for a month and a week for a year. */
export function periodAxis(range: DayRange): Axis {
  const span = daysIn(range) * DAY_MINUTES;
  const stretch =
    [60, 6 * 60, DAY_MINUTES].find((length) => span / length <= MAX_STRETCHES) ??
    Math.ceil(span / MAX_STRETCHES / WEEK_MINUTES) * WEEK_MINUTES;
  return { firstDay: range.from, span, stretch };
}

export function pointsOf(
  readings: readonly LoggedReading[],
  { firstDay }: Axis,
  measure: Measure,
): ChartPoint[] {
  let runningTotal = 0;
  const points = readings.map((reading) => {
    const { amount, secondAmount, offScale, dayTotal } = factsOf(reading);
    const days = firstDay ? daysBetween(firstDay, dayOf(reading.takenAt)) : 0;
    const time = measure === 'dayTotal' ? DAY_MINUTES / 2 : minuteOfDay(clockOf(reading.takenAt));
    runningTotal += amount ?? 0;
    return {
      minute: days * DAY_MINUTES + time,
      amount: { reading: amount, dayTotal, runningTotal }[measure],
      secondAmount,
      offScale,
      reading,
    };
  });
  return points.sort((a, b) => a.minute - b.minute);
}

/** The line joins the readings, or once they are thinned the averages. It never touches HI or LO. */
export function lineOf({ thinned, points, averages }: Series): LinePoint[] {
  if (thinned) return averages;
  return points.flatMap(({ minute, amount, secondAmount }) =>
    amount === undefined ? [] : [{ minute, amount, secondAmount }],
  );
}

/** "hour", "6 hours", "day", "week" or "3 weeks", as in "the highest of each…". */
export function nameStretch(minutes: number): string {
  const [length, name] =
    minutes >= WEEK_MINUTES
      ? [WEEK_MINUTES, 'week']
      : minutes >= DAY_MINUTES
        ? [DAY_MINUTES, 'day']
        : [60, 'hour'];
  return minutes === length ? name : `${minutes / length} ${name}s`;
}
