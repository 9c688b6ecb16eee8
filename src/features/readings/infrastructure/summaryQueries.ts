import { sql, type RawBuilder } from 'kysely';

import type { Db } from '@/shared/db/tables';

import type { ReadingFilter } from '../domain/filter';
import type { ReadingType } from '../domain/reading';
import { summaryOf, type Subtotal, type Summary } from '../domain/summary';
import type { Owner } from './filterSql';
import { subtotalsSql, totalsSql } from './subtotalsSql';

interface Summaries<Group> {
  overall: Summary;
  /** Only the groups that have readings. */
  groups: Map<Group, Summary>;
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
    select ${group} as grouping, category, standing, danger, offScale,
      ${totalsSql(['count', 'measured', 'sum', 'squares', 'secondSum', 'lowest', 'highest'])}
    from ${subtotalsSql(db, owner, type, filter, { judged: true, hours })}
    group by 1, 2, 3, 4, 5`.execute(db);

  const grouped = new Map<Group, Subtotal[]>();
  for (const row of rows) grouped.set(row.grouping, [...(grouped.get(row.grouping) ?? []), row]);
  const groups = new Map([...grouped].map(([name, subtotals]) => [name, summaryOf(subtotals)]));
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
