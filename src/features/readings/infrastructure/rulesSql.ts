import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Targets } from '@/features/profiles/domain/targets';

import { rulebookFor } from '../domain/assess';
import type { Category, Danger, Standing } from '../domain/category';
import { KINDS } from '../domain/kinds';
import { READING_TYPES, type ReadingType } from '../domain/reading';
import type { Condition, Rule } from '../domain/rules';

// These fragments speak of a table called `readings`.

export const DAY_TOTAL = sql<number>`(
  select sum(sameDay.amount) from readings as sameDay
  where sameDay.profileId = readings.profileId and sameDay.type = readings.type and sameDay.day = readings.day)`;

/** Sugar without a context counts as Random. */
export const CONTEXT = sql<
  string | null
>`iif(readings.type = 'glucose', coalesce(readings.context, 'random'), null)`;

export const allOf = (parts: RawBuilder<unknown>[]): RawBuilder<SqlBool> =>
  parts.length === 0 ? sql`true` : sql`(${sql.join(parts, sql` and `)})`;

export const anyOf = (parts: RawBuilder<unknown>[]): RawBuilder<SqlBool> =>
  parts.length === 0 ? sql`false` : sql`(${sql.join(parts, sql` or `)})`;

export function conditionSql(condition: Condition): RawBuilder<unknown> {
  if ('all' in condition) return allOf(condition.all.map(conditionSql));
  if ('any' in condition) return anyOf(condition.any.map(conditionSql));
  const [fact, is, value] = condition;
  return sql`${fact === 'dayTotal' ? DAY_TOTAL : sql.id('readings', fact)} ${sql.raw(is)} ${value}`;
}

function decideSql<Outcome extends string>(
  types: readonly ReadingType[] | undefined,
  rulesOf: (type: ReadingType) => readonly Rule<Outcome>[],
): RawBuilder<Outcome | null> {
  const branches = (types?.length ? types : READING_TYPES).flatMap((type) => {
    const cases = rulesOf(type).map(
      ({ when, then }) => sql`when ${conditionSql(when)} then ${sql.lit(then)}`,
    );
    return cases.length === 0
      ? []
      : [sql`when ${sql.lit(type)} then case ${sql.join(cases, sql` `)} end`];
  });
  return branches.length === 0
    ? sql`null`
    : sql`(case readings.type ${sql.join(branches, sql` `)} end)`;
}

/** Naming the types that the query can meet keeps the SQL short. */
export function categorySql(
  targets: Targets,
  types?: readonly ReadingType[],
): RawBuilder<Category> {
  return sql`coalesce(${decideSql(types, (type) => rulebookFor(type, targets).category)}, 'logged')`;
}

export function standingSql(
  targets: Targets,
  types?: readonly ReadingType[],
): RawBuilder<Standing | null> {
  return decideSql(types, (type) => rulebookFor(type, targets).standing);
}

export function dangerSql(types?: readonly ReadingType[]): RawBuilder<Danger | null> {
  return decideSql(types, (type) => KINDS[type].dangerRules ?? []);
}
