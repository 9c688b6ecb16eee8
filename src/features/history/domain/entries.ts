import type { LoggedReading } from '@/features/readings/domain/reading';
import { sameData } from '@/shared/utils/canonicalJson';
import { nameDay, weekdayAndDate } from '@/shared/utils/dateWords';
import { dayOf, type Day } from '@/shared/utils/days';

/** A reading and its place in its day's card. */
export interface Entry {
  reading: LoggedReading;
  first: boolean;
  last: boolean;
  /** Readings that were saved together are drawn as one block. */
  joinsAbove: boolean;
  joinsBelow: boolean;
  /** False where the next row of the block shows the same ones. */
  showsTags: boolean;
}

// The readings of a sitting are a millisecond apart.
const ONE_MOMENT_MS = 10;

const together = (a?: LoggedReading, b?: LoggedReading): boolean =>
  a !== undefined &&
  b !== undefined &&
  dayOf(a.takenAt) === dayOf(b.takenAt) &&
  Math.abs(Date.parse(a.takenAt) - Date.parse(b.takenAt)) < ONE_MOMENT_MS;

export function entriesOf(readings: readonly LoggedReading[]): Entry[] {
  const days = readings.map(({ takenAt }) => dayOf(takenAt));
  const joinsBelow = readings.map((reading, index) => together(reading, readings[index + 1]));
  return readings.map((reading, index) => ({
    reading,
    first: days[index] !== days[index - 1],
    last: days[index] !== days[index + 1],
    joinsAbove: joinsBelow[index - 1] ?? false,
    joinsBelow: joinsBelow[index] ?? false,
    showsTags: !joinsBelow[index] || !sameData(reading.tags, readings[index + 1]?.tags),
  }));
}

/** "Today · Wed 6 Jan", or the date alone. */
export const dayHeading = (day: Day, today: Day): string =>
  [...new Set([nameDay(day, today), weekdayAndDate(day, today)])].join(' · ');
