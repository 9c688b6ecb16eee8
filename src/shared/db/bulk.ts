import { sql, type RawBuilder } from 'kysely';

import type { Db, Tables } from './tables';

// A list travels as one JSON parameter: that is far quicker than binding each value, and has no limit.

/** For `in`, with a list of any length. */
export const listOf = <Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> => sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;

/** Inserts the rows, overwriting those that exist. Every row has the same columns in order. */
export async function upsertRows(
  db: Db,
  table: keyof Tables,
  rows: readonly object[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const cells = names.map((_, index) => sql`value ->> ${sql.lit(index)}`);
  const updates = names
    .filter((name) => name !== 'id')
    .map((name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`);
  await sql`
    insert into ${sql.table(table)} (${sql.join(names.map((name) => sql.id(name)))})
    select ${sql.join(cells)} from json_each(${JSON.stringify(rows.map(Object.values))}) where true
    on conflict do update set ${sql.join(updates)}`.execute(db);
}
