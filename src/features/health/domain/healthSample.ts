import type {
  Reading,
  ReadingEntry,
  ReadingValues,
  SugarContext,
} from '@/features/readings/domain/reading';
import { dayOf, HOUR_MS, MINUTE_MS, toZonedTime } from '@/shared/utils/days';
import { roundTo } from '@/shared/utils/numbers';

import type { SampleType } from './healthLink';

/** A measurement that another app put on the platform, in the logbook's stored units. */
export interface HealthSample {
  id: string;
  instant: number;
  /** Minutes east of UTC, where the platform knows. */
  offset?: number;
  values: Partial<Record<'mgdl' | 'sys' | 'dia' | 'kg' | 'bpm', number>>;
  context?: SugarContext;
}

const DECIMALS: Record<SampleType, number> = { glucose: 2, bp: 0, weight: 4, heartRate: 0 };

export function entryOf(
  type: SampleType,
  sample: HealthSample,
): ReadingEntry & { sourceId: string } {
  const { id, instant, offset, context } = sample;
  const values: ReadingValues = Object.fromEntries(
    Object.entries(sample.values).map(([key, value]) => [key, roundTo(value, DECIMALS[type])]),
  );
  // A watch measures every few seconds. Naming a pulse by its hour keeps one an hour.
  const sourceId = type === 'heartRate' ? `heartRate/${Math.floor(instant / HOUR_MS)}` : id;
  return { type, sourceId, takenAt: toZonedTime(instant, offset), values, context, tags: [] };
}

/** The time that a reading covers: a moment, or for a step total its day so far. */
export function spanOf({ type, takenAt }: Reading): { start: Date; end: Date } {
  const taken = Date.parse(takenAt);
  if (type !== 'steps') return { start: new Date(taken), end: new Date(taken) };
  const midnight = Date.parse(`${dayOf(takenAt)}T00:00:00${takenAt.slice(-6)}`);
  return { start: new Date(midnight), end: new Date(Math.max(taken, midnight + MINUTE_MS)) };
}

/** Both platforms replace a record that comes again with a higher version. */
export const versionOf = (reading: Reading): number => Date.parse(reading.updatedAt);

/** Looks a context up by the number that a platform gives it. */
export const contextNumbered = (
  numbers: Partial<Record<SugarContext, number>>,
  wanted: unknown,
): SugarContext | undefined =>
  (Object.keys(numbers) as SugarContext[]).find((context) => numbers[context] === wanted);
