import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { tidyTags } from '@/features/readings/domain/tags';
import { nameDay, weekdayAndDate } from '@/shared/utils/dateWords';
import { dayOf, type Day } from '@/shared/utils/days';

/** A reading and its place in its day's card. */
export interface Entry {
  reading: LoggedReading;
  first: boolean;
  last: boolean;
}

export function entriesOf(readings: readonly LoggedReading[]): Entry[] {
  const days = readings.map(({ takenAt }) => dayOf(takenAt));
  return readings.map((reading, index) => ({
    reading,
    first: days[index] !== days[index - 1],
    last: days[index] !== days[index + 1],
  }));
}

/** "Today · Wed 6 Jan", or the date alone. */
export const dayHeading = (day: Day, today: Day): string =>
  [...new Set([nameDay(day, today), weekdayAndDate(day, today)])].join(' · ');

/** The filter after a tap on a row's tag. Further taps narrow it to readings with all of them. */
export function narrowedToTag(filter: ReadingFilter, tag: string): ReadingFilter {
  const { match, names = [] } = filter.tags ?? {};
  const required = match === 'all' || (match === 'any' && names.length === 1) ? names : [];
  const next = tidyTags([...required, tag]);
  return { ...filter, tags: { match: next.length > 1 ? 'all' : 'any', names: next } };
}
