import { sql } from 'kysely';

import type { Db } from '@/shared/db/tables';
import { addDays, localDay, MINUTE_MS } from '@/shared/utils/days';

import { latestPossible } from '../domain/entryChecks';
import type { LoggedReading, ReadingType } from '../domain/reading';
import { readingsAt } from './readingQueries';

const SAMPLE_MS = 15 * MINUTE_MS;

/**
 * Enough of yesterday's and today's readings to tell what was measured when: the last of each
 * timing in each quarter of an hour, since a sensor logs hundreds a day. Newest first.
 */
export function recentSamples(
  db: Db,
  profileId: string,
  types: readonly ReadingType[],
  now: number,
): Promise<LoggedReading[]> {
  const today = localDay(now);
  return readingsAt(
    db,
    sql`select rowKey from (
      select rowKey, max(instant) from readings indexed by readingsByType
      where profileId = ${profileId} and type in (${sql.join(types)})
        and day between ${addDays(today, -1)} and ${addDays(today, 1)}
        and instant <= ${latestPossible(now)}
      group by type, context, meal, hoursAfter, instant / ${sql.lit(SAMPLE_MS)})`,
  );
}
