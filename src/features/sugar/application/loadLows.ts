import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';

import { onlySugar } from '../infrastructure/sugarQueries';

/** The newest lows, LO included. A summary's `categories.low` says how many there are in all. */
export async function loadLows(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  limit: number,
): Promise<LoggedReading[]> {
  const lows = onlySugar({ ...filter, categories: ['low'] });
  return (await pageOfReadings(db, owner, lows, { limit })).readings;
}
