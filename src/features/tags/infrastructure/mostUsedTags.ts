import { sql } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import { firstSpellingSql } from '@/features/readings/infrastructure/tagQueries';
import type { Db } from '@/shared/db/tables';

/** The tags that the matching readings carry most, each in its first spelling. */
export async function mostUsedTags(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  limit: number,
): Promise<{ name: string; uses: number }[]> {
  const query = sql<{ name: string; uses: number }>`
    select uses, ${firstSpellingSql(owner.id, sql`used.key`)} as name
    from (
      select tag.value as key, count(*) as uses
      from ${matchingReadings(db, owner, filter).selectAll()} as readings, json_each(readings.tagKeys) as tag
      group by 1 order by 2 desc, 1 limit ${limit}) as used
    order by uses desc, key`;
  return (await query.execute(db)).rows;
}
