import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Profile } from '@/features/profiles/domain/profile';
import type { Db, Tables } from '@/shared/db/tables';
import { searchWords } from '@/shared/utils/text';

import type { ReadingFilter } from '../domain/filter';
import { tagKey } from '../domain/tags';
import type { ReadingRow } from './readingTable';
import { allOf, anyOf, categorySql, CONTEXT, dangerSql } from './rulesSql';

/** Whose readings, and the targets that decide their categories. */
export type Owner = Pick<Profile, 'id' | 'targets'>;

export type ReadingsQuery = SelectQueryBuilder<
  Omit<Tables, 'readings'> & { readings: ReadingRow },
  'readings',
  object
>;

const isIn = (subject: RawBuilder<unknown>, values: readonly string[]): RawBuilder<SqlBool> =>
  sql`${subject} in (${sql.join(values)})`;

const carriesTag = (name: string): RawBuilder<SqlBool> =>
  sql`exists (select 1 from json_each(readings.tagKeys) where value = ${tagKey(name)})`;

/** The one place where a filter becomes SQL. */
export function filterSql(owner: Owner, filter: ReadingFilter): RawBuilder<SqlBool> {
  const { types, contexts, categories, tags, text = '', hasNote, critical, from, to } = filter;
  const words = searchWords(text);
  const parts: RawBuilder<unknown>[] = [sql`readings.profileId = ${owner.id}`];

  if (types?.length) parts.push(isIn(sql`readings.type`, types));
  if (from) parts.push(sql`readings.day >= ${from}`);
  if (to) parts.push(sql`readings.day <= ${to}`);
  if (words.length > 0 || hasNote) parts.push(sql`readings.searchText is not null`);
  parts.push(...words.map((word) => sql`instr(readings.searchText, ${word}) > 0`));
  if (hasNote) parts.push(sql`readings.note is not null`);
  if (contexts?.length) parts.push(isIn(CONTEXT, contexts));
  if (tags?.names.length) {
    const carried = tags.names.map(carriesTag);
    parts.push(
      { any: anyOf(carried), all: allOf(carried), without: sql`not ${anyOf(carried)}` }[tags.match],
    );
  }
  parts.push(...(tags?.also ?? []).map(carriesTag));
  if (categories?.length) parts.push(isIn(categorySql(owner.targets, types), categories));
  if (critical) parts.push(sql`${dangerSql(types)} is not null`);
  return allOf(parts);
}

/** The keys of tags of which every matching reading has at least one. */
export function leadingTagKeys({ tags }: ReadingFilter): string[] {
  if (tags?.also?.[0]) return [tagKey(tags.also[0])];
  if (!tags || tags.match === 'without') return [];
  return (tags.match === 'all' ? tags.names.slice(0, 1) : tags.names).map(tagKey);
}

export function taggedSql(
  owner: Owner,
  keys: readonly string[],
  { from, to }: ReadingFilter,
): RawBuilder<SqlBool> {
  return allOf([
    sql`tagged.profileId = ${owner.id}`,
    isIn(sql`tagged.tagKey`, keys),
    ...(from ? [sql`tagged.day >= ${from}`] : []),
    ...(to ? [sql`tagged.day <= ${to}`] : []),
  ]);
}

function bestIndex({ text = '', hasNote, types }: ReadingFilter): string {
  if (searchWords(text).length > 0 || hasNote) return 'readingsByText';
  return types?.length === 1 ? 'readingsByType' : 'readingsByTime';
}

/**
 * The readings that pass a filter, ready for `select`, `groupBy` and so on. The index is named
 * because SQLite has no statistics to choose by, and a wrong choice scans the whole logbook.
 */
export function matchingReadings(db: Db, owner: Owner, filter: ReadingFilter): ReadingsQuery {
  const keys = leadingTagKeys(filter);
  const access = keys.length > 0 ? sql`not indexed` : sql`indexed by ${sql.id(bestIndex(filter))}`;
  const narrowing =
    keys.length > 0
      ? sql`rowKey in (select rowKey from readingTags as tagged where ${taggedSql(owner, keys, filter)})`
      : sql`true`;
  // SQLite flattens this subquery, which is the only place where Kysely lets an index be named.
  return db.selectFrom(
    sql<ReadingRow>`(select * from readings ${access} where ${narrowing} and ${filterSql(owner, filter)})`.as(
      'readings',
    ),
  ) as unknown as ReadingsQuery;
}
