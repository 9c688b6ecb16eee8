import { sql } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { SugarContext } from '@/features/readings/domain/reading';
import { tagKey } from '@/features/readings/domain/tags';
import {
  matchingReadings,
  taggedSql,
  type Owner,
} from '@/features/readings/infrastructure/filterSql';
import { CONTEXT } from '@/features/readings/infrastructure/rulesSql';
import type { Db } from '@/shared/db/tables';

export interface SideRow {
  context: SugarContext | null;
  tagged: 0 | 1;
  count: number;
  offScale: number;
  amount: number | null;
  secondAmount: number | null;
}

/** The averages of the matching readings, for each context, with and without a tag. */
export async function averagesByTag(
  db: Db,
  owner: Owner,
  tag: string,
  filter: ReadingFilter,
): Promise<SideRow[]> {
  const query = sql<SideRow>`
    select ${CONTEXT} as context,
      rowKey in (select rowKey from readingTags as tagged where ${taggedSql(owner, [tagKey(tag)], filter)}) as tagged,
      count(amount) as count, count(offScale) as offScale,
      avg(amount) as amount, avg(secondAmount) as secondAmount
    from ${matchingReadings(db, owner, filter).selectAll()} as readings group by 1, 2`;
  return (await query.execute(db)).rows;
}
