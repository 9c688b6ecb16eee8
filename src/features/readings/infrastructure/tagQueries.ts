import { sql, type RawBuilder } from 'kysely';

import { listOf } from '@/shared/db/bulk';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

import { tagKey } from '../domain/tags';

export interface TagUse {
  key: string;
  /** As spelled on the earliest reading that has it. */
  name: string;
  uses: number;
  lastDay: Day;
  lastInstant: number;
}

const LAST = sql`from readingTags where profileId = tagCounts.profileId and tagKey = tagCounts.tagKey
  order by day desc, instant desc limit 1`;

/** How the tag with this key is shown. */
export const firstSpellingSql = (profileId: string, key: RawBuilder<unknown>): RawBuilder<string> =>
  sql`(select name from readingTags where profileId = ${profileId} and tagKey = ${key}
    order by day, instant limit 1)`;

/** A profile's tags, the most used first. */
export async function listTags(db: Db, profileId: string): Promise<TagUse[]> {
  const query = sql<TagUse>`
    select tagKey as key, uses, ${firstSpellingSql(profileId, sql`tagCounts.tagKey`)} as name,
      (select day ${LAST}) as lastDay, (select instant ${LAST}) as lastInstant
    from tagCounts where profileId = ${profileId} order by uses desc, tagKey`;
  return (await query.execute(db)).rows;
}

/** The tags on any of these readings, the most common first. */
export async function tagsOnReadings(
  db: Db,
  profileId: string,
  ids: readonly string[],
): Promise<string[]> {
  const query = sql<{ name: string }>`
    select min(readings.tags ->> tag.key) as name from readings, json_each(readings.tagKeys) as tag
    where readings.id in ${listOf(ids)} and +readings.profileId = ${profileId}
    group by tag.value order by count(*) desc, tag.value`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

export interface TagCarrier {
  tag: string;
  readingId: string;
  /** All of that reading's tags. */
  tags: string[];
}

/** For each of these tags that is in use, its latest reading. */
export async function carriersOf(
  db: Db,
  profileId: string,
  tags: readonly string[],
): Promise<TagCarrier[]> {
  if (tags.length === 0) return [];
  const query = sql<Record<keyof TagCarrier, string>>`
    select (select name ${LAST}) as tag, readings.id as readingId, readings.tags
    from tagCounts cross join readings on readings.rowKey = (select rowKey ${LAST})
    where tagCounts.profileId = ${profileId} and tagCounts.tagKey in ${listOf(tags.map(tagKey))}`;
  return (await query.execute(db)).rows.map((row) => ({
    ...row,
    tags: JSON.parse(row.tags) as string[],
  }));
}
