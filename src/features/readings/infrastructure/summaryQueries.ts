import { sql, type RawBuilder } from 'kysely';

import type { Db } from '@/shared/db/tables';
import { groupBy } from '@/shared/utils/groupBy';

import type { ReadingFilter } from '../domain/filter';
import type { ReadingType } from '../domain/reading';
import {
  plainSummaryOf,
  summaryOf,
  type PlainSubtotal,
  type PlainSummary,
  type Subtotal,
  type Summary,
} from '../domain/summary';
import type { Owner } from './filterSql';
import { subtotalsSql, totalsSql } from './subtotalsSql';

interface Summaries<Group, Each = Summary> {
  overall: Each;
  /** Only the groups that have readings. */
  groups: Map<Group, Each>;
}

const SUMS = totalsSql(['count', 'measured', 'sum', 'squares', 'secondSum', 'lowest', 'highest']);

function inGroups<Group, Row, Each>(
  rows: (Row & { grouping: Group })[],
  addUp: (subtotals: readonly Row[]) => Each,
): Summaries<Group, Each> {
  const grouped = groupBy(rows, ({ grouping }) => grouping);
  const groups = new Map([...grouped].map(([name, subtotals]) => [name, addUp(subtotals)]));
  return { overall: addUp(rows), groups };
}

/** One type's figures, overall and for each value of an expression over its subtotals, in one pass. */
export async function summariseBy<Group>(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
  group: RawBuilder<Group>,
  { hours }: { hours?: number } = {},
): Promise<Summaries<Group>> {
  const { rows } = await sql<Subtotal & { grouping: Group }>`
    select ${group} as grouping, category, standing, danger, offScale, ${SUMS}
    from ${subtotalsSql(db, owner, type, filter, { judged: true, hours })}
    group by 1, 2, 3, 4, 5`.execute(db);
  return inGroups(rows, summaryOf);
}

/** The same without the categories, which is far quicker to build and prepare. */
export async function summarisePlainly<Group = null>(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
  group: RawBuilder<Group> = sql`null`,
): Promise<Summaries<Group, PlainSummary>> {
  const { rows } = await sql<PlainSubtotal & { grouping: Group }>`
    select ${group} as grouping, offScale, ${SUMS}
    from ${subtotalsSql(db, owner, type, filter)} group by 1, 2`.execute(db);
  return inGroups(rows, plainSummaryOf);
}

export async function summarise(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<Summary> {
  return (await summariseBy(db, owner, type, filter, sql`null`)).overall;
}
