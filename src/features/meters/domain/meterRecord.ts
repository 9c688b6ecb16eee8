import { MMHG_PER_KPA, PULSE_SCALE } from '@/features/readings/domain/kinds/pressure';
import type { ReadingEntry, ReadingValues, SugarContext } from '@/features/readings/domain/reading';
import { SUGAR_SCALES } from '@/features/readings/domain/scale';
import { timeProblem } from '@/features/readings/domain/entryChecks';
import { clockOf, DAY_MS, dayOf, localDay, localInstant, toZonedTime } from '@/shared/utils/days';

import { hasBit, type WallTime } from './frameReader';
import type { PressureFrame } from './pressureFrame';
import type { ContextFrame, SugarFrame } from './sugarFrame';

/** Why a record of the meter's is not saved. */
export type Skip =
  'known' | 'failed' | 'control' | 'ketone' | 'impossible' | 'unreadable' | 'otherUser';

/** Why only the person can say when a reading was taken. */
export type Doubt = 'noClock' | 'future' | 'longAgo';

/** A measurement that a meter sent. While there is a doubt, `takenAt` is only a suggestion. */
export interface MeterRecord extends ReadingEntry {
  /** Made of the measurement and not of the meter's address, which differs from phone to phone. */
  sourceId: string;
  /** The memory that it came from, on a cuff for two. */
  user?: number;
  doubt?: Doubt;
}

const LONG_AGO_MS = 2 * 365 * DAY_MS;

function timeOf(time: WallTime | undefined, now: number): Pick<MeterRecord, 'takenAt' | 'doubt'> {
  if (!time) return { takenAt: toZonedTime(now), doubt: 'noClock' };
  const instant = localInstant(dayOf(time), clockOf(time)) + Number(time.slice(17)) * 1000;
  const takenAt = toZonedTime(instant);
  if (timeProblem(takenAt, now)) return { takenAt: toZonedTime(now), doubt: 'future' };
  return { takenAt, doubt: instant < now - LONG_AGO_MS ? 'longAgo' : undefined };
}

const CUFF_REMARKS: [bit: number, remark: string][] = [
  [0, 'movement'],
  [1, 'a loose cuff'],
  [2, 'an irregular pulse'],
  [5, 'a wrong position'],
];

export function pressureRecord(frame: PressureFrame, now: number): MeterRecord | Skip {
  const { unit, time, user, status = 0 } = frame;
  if (![frame.sys, frame.dia].every((value) => Number.isFinite(value) && value > 0))
    return 'failed';
  const inMmHg = (value: number): number => Math.round(value * (unit === 'kPa' ? MMHG_PER_KPA : 1));
  const beats = Math.round(frame.pulse ?? NaN);
  const pulse = beats >= PULSE_SCALE.min && beats <= PULSE_SCALE.max ? beats : undefined;
  const values = { sys: inMmHg(frame.sys), dia: inMmHg(frame.dia), pulse };
  const remarks = CUFF_REMARKS.filter(([bit]) => hasBit(status, bit)).map(([, remark]) => remark);
  // Without a time, equal numbers may be a new measurement: always from a cuff with no memory,
  // and on another day from one whose clock is not set.
  const when = time ?? (frame.hasClock ? localDay(now) : now);
  return {
    type: 'bp',
    sourceId: ['bp', user, when, values.sys, values.dia, pulse].join('/'),
    values,
    note: remarks.length > 0 ? `The cuff reported ${remarks.join(', ')}.` : undefined,
    tags: [],
    user,
    ...timeOf(time, now),
  };
}

const CONTROL_TYPE = 10;
const CONTROL_LOCATION = 4;
const KETONE_MEAL = 6;
/** Malfunction, small sample, two strip errors, too hot, too cold, strip pulled, general fault. */
const FAILURE_BITS = [1, 2, 3, 4, 7, 8, 9, 10];
const HI_BIT = 5;
const LO_BIT = 6;
const CLOCK_FAULT_BIT = 11;
const MEAL_CONTEXTS: Record<number, SugarContext> = {
  1: 'beforeMeal',
  2: 'afterMeal',
  3: 'fasting',
  4: 'random',
  5: 'bedtime',
};

function sugarValues({ sample, status = 0 }: SugarFrame): ReadingValues | undefined {
  if (FAILURE_BITS.some((bit) => hasBit(status, bit))) return undefined;
  const high = hasBit(status, HI_BIT) || sample?.value === Infinity;
  const low = hasBit(status, LO_BIT) || sample?.value === -Infinity;
  if (high || low) return high && low ? undefined : { offScale: high ? 'HI' : 'LO' };
  if (!sample || Number.isNaN(sample.value)) return undefined;
  return { mgdl: SUGAR_SCALES[sample.unit].toStored(sample.value) };
}

export const sugarSourceId = ({ sequence, time, sample }: SugarFrame): string =>
  ['glucose', sequence, time, sample?.value].join('/');

export function sugarRecord(
  frame: SugarFrame,
  context: ContextFrame | undefined,
  now: number,
): MeterRecord | Skip {
  const { sample, status = 0 } = frame;
  if (sample?.type === CONTROL_TYPE || sample?.location === CONTROL_LOCATION) return 'control';
  if (context?.meal === KETONE_MEAL) return 'ketone';
  const values = sugarValues(frame);
  if (!values) return 'failed';
  return {
    type: 'glucose',
    sourceId: sugarSourceId(frame),
    values,
    context: MEAL_CONTEXTS[context?.meal ?? 0],
    tags: [],
    ...timeOf(hasBit(status, CLOCK_FAULT_BIT) ? undefined : frame.time, now),
  };
}
