import type { Profile } from '@/features/profiles/domain/profile';
import type { DayRange } from '@/features/readings/domain/period';
import type { ReadingEntry } from '@/features/readings/domain/reading';
import { eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';
import { addDays, dayOf } from '@/shared/utils/days';

import { sameReadingKeys } from '../domain/sameReading';

export function daysSpanned(entries: readonly ReadingEntry[]): DayRange | undefined {
  let range: DayRange | undefined;
  for (const { takenAt } of entries) {
    const day = dayOf(takenAt);
    range ??= { from: day, to: day };
    if (day < range.from) range.from = day;
    if (day > range.to) range.to = day;
  }
  return range;
}

/** The entries that the logbook does not hold. Only the file's days and types are looked at. */
export async function newEntries(
  db: Db,
  profile: Profile,
  entries: ReadingEntry[],
): Promise<ReadingEntry[]> {
  const days = daysSpanned(entries);
  if (!days) return entries;
  const [type, otherType] = new Set(entries.map((entry) => entry.type));
  // In another time zone the same moment can fall on the day before or after.
  const filter = {
    types: type && !otherType ? [type] : undefined,
    from: addDays(days.from, -1),
    to: addDays(days.to, 1),
  };
  const known = new Set<string>();
  await eachReadingBatch(db, profile, filter, (readings) => {
    for (const key of readings.flatMap(sameReadingKeys)) known.add(key);
  });
  if (known.size === 0) return entries;
  return entries.filter((entry) => !sameReadingKeys(entry).some((key) => known.has(key)));
}
