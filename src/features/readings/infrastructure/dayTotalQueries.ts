import { sql } from 'kysely';

import type { Db } from '@/shared/db/tables';

import type { DayTotal } from '../domain/dayTotals';
import type { ReadingFilter } from '../domain/filter';
import type { ReadingType } from '../domain/reading';
import { matchingReadings, type Owner } from './filterSql';

/** The whole total of each day that has a matching reading, oldest first. */
export async function dayTotals(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<DayTotal[]> {
  const days = matchingReadings(db, owner, { ...filter, types: [type] }).select('day');
  const query = sql<DayTotal>`
    select day, coalesce(valuesJson ->> 'kind', '') as kind, total(amount) as total
    from readings indexed by readingsByType
    where profileId = ${owner.id} and type = ${type} and day in ${days} and amount is not null
    group by 1, 2 order by day, min(instant)`;
  return (await query.execute(db)).rows;
}
