import { sql } from 'kysely';

import { listOf } from '@/shared/db/bulk';
import type { Db } from '@/shared/db/tables';

import type { LoggedReading } from '../domain/reading';
import type { Selection } from '../domain/selection';
import { matchingReadings, type Owner } from './filterSql';
import { readingsAt } from './readingQueries';
import { allOf } from './rulesSql';
import { HOUR } from './subtotalsSql';

/** Up to `limit` readings after `skip`. Those with a note or a tag are chosen first. */
export function selectedReadings(
  db: Db,
  owner: Owner,
  { filter, only = {} }: Selection,
  { skip, limit }: { skip: number; limit: number },
): Promise<LoggedReading[]> {
  const conditions = Object.entries(only).map(([name, values]) => {
    const column = name === 'hour' ? HOUR : sql.id('readings', name);
    return sql`coalesce(${column}, '') in ${listOf(values.map((value) => value ?? ''))}`;
  });
  const rowKeys = sql`
    select rowKey from ${matchingReadings(db, owner, filter).selectAll()} as readings
    where ${allOf(conditions)}
    order by searchText is null, day, instant, rowKey limit ${limit} offset ${skip}`;
  return readingsAt(db, rowKeys, true);
}
