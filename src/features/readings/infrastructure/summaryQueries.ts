import { sql, type RawBuilder } from 'kysely';

import type { Db } from '@/shared/db/tables';

import type { ReadingFilter } from '../domain/filter';
import type { ReadingType, SugarContext } from '../domain/reading';
import { PAIR_BASE, summaryOf, type Subtotal, type Summary } from '../domain/summary';
import { matchingReadings, type Owner } from './filterSql';
import { categorySql, CONTEXT, standingSql } from './rulesSql';

export interface Summaries<Group> {
  overall: Summary;
  /** Only the groups that have readings. */
  groups: Map<Group, Summary>;
}

const PACKED = sql`coalesce(amount * ${sql.lit(PAIR_BASE)} + secondAmount, amount)`;

/** One type's figures, overall and for each value of an SQL expression, in one pass. */
async function summariseBy<Group>(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
  group: RawBuilder<Group>,
): Promise<Summaries<Group>> {
  const types = [type];
  const { rows } = await sql<Subtotal & { grouping: Group }>`
    select ${group} as grouping, ${categorySql(owner.targets, types)} as category,
      ${standingSql(owner.targets, types)} as standing, offScale,
      count(*) as count, count(amount) as measured, total(amount) as sum, total(amount * amount) as squares,
      sum(secondAmount) as secondSum, min(${PACKED}) as lowest, max(${PACKED}) as highest
    from ${matchingReadings(db, owner, { ...filter, types }).selectAll()} as readings
    group by 1, 2, 3, 4`.execute(db);

  const groups = new Map<Group, Summary>();
  for (const name of new Set(rows.map((row) => row.grouping))) {
    groups.set(name, summaryOf(rows.filter((row) => row.grouping === name)));
  }
  return { overall: summaryOf(rows), groups };
}

export async function summarise(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<Summary> {
  return (await summariseBy(db, owner, type, filter, sql`null`)).overall;
}

export function summariseSugarByContext(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<Summaries<SugarContext>> {
  return summariseBy(db, owner, 'glucose', filter, CONTEXT.$castTo<SugarContext>());
}
