import { FOODS } from '@/features/foods/infrastructure/foods';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';
import { dayOf, localDay, type Day } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import type { Printing } from '../domain/doctorPage/contents';

/** Without dates, a document runs from the first reading to today. */
export async function loadPrinting(
  db: Db,
  profile: Profile,
  filter: ReadingFilter,
  includeNotes: boolean,
): Promise<Printing> {
  async function dayAtEnd(oldestFirst: boolean): Promise<Day> {
    const [reading] = (await pageOfReadings(db, profile, filter, { limit: 1, oldestFirst }))
      .readings;
    if (!reading) throw new Refusal('There are no readings for these choices.');
    return dayOf(reading.takenAt);
  }
  const today = localDay();
  const last = await dayAtEnd(false);
  const from = filter.from ?? (await dayAtEnd(true));
  const to = filter.to ?? (last > today ? last : today);
  return { profile, filter: { ...filter, from, to }, includeNotes, today, foods: FOODS };
}
