import { sql, type RawBuilder } from 'kysely';

import type { Standing } from '@/features/readings/domain/category';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type {
  NumberKey,
  OffScale,
  ReadingType,
  SugarContext,
} from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { standingSql } from '@/features/readings/infrastructure/rulesSql';
import {
  MINUTE_OF_DAY,
  numberSql,
  readingsWithin,
  subtotalsSql,
  totalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import { listOf } from '@/shared/db/bulk';
import type { Db } from '@/shared/db/tables';
import { DAY_MINUTES } from '@/shared/utils/days';

import type { TimeAxis } from '../domain/lane';

/** Which numbers to chart, and how to split them into lanes. */
export interface Source {
  type: ReadingType;
  filter: ReadingFilter;
  axis: TimeAxis;
  of?: NumberKey;
  /** Gives a lane's key. Without it there is one lane, whose key is empty. */
  lane?: RawBuilder<string>;
}

/** One lane's readings in one stretch. Amounts are in the stored unit, and null without a number. */
export interface Stretch {
  lane: string;
  index: number;
  count: number;
  measured: number;
  sum: number;
  lowest: number | null;
  highest: number | null;
  /** The mean time of the readings that have a number. */
  minute: number | null;
  HI: 0 | 1;
  LO: 0 | 1;
}

export type Dot = [
  lane: string,
  rowKey: number,
  minute: number,
  amount: number | null,
  offScale: OffScale | null,
  standing: Standing | null,
  noted: 0 | 1,
  context: SugarContext | null,
  hoursAfter: 1 | 2 | null,
];

const ONE_LANE = sql<string>`''`;

const dayStartSql = ({ firstDay }: TimeAxis): RawBuilder<number> =>
  firstDay ? sql`((unixepoch(day) - unixepoch(${firstDay})) / 60)` : sql`0`;

/** In time order. */
export async function readStretches(db: Db, owner: Owner, source: Source): Promise<Stretch[]> {
  const { type, filter, axis, of, lane = ONE_LANE } = source;
  const hours = axis.stretch < DAY_MINUTES ? axis.stretch / 60 : undefined;
  const start = sql`(${dayStartSql(axis)}${sql.raw(hours ? ' + hour * 60' : '')})`;
  const query = sql<Stretch>`
    select ${lane} as lane, (${sql.lit(axis.span - 1)} - ${start}) / ${sql.lit(axis.stretch)} as "index",
      ${totalsSql(['count', 'measured', 'sum', 'lowest', 'highest'])},
      total(${dayStartSql(axis)} * measured + minutes) / sum(measured) as minute,
      max(offScale is 'HI') as HI, max(offScale is 'LO') as LO
    from ${subtotalsSql(db, owner, type, filter, { hours, of })}
    where measured or offScale is not null group by 2, 1 order by 2 desc`;
  return (await query.execute(db)).rows;
}

/** Every reading of these lanes, in time order. One JSON value crosses far quicker than rows. */
export async function readDots(
  db: Db,
  owner: Owner,
  source: Source,
  lanes: string[],
): Promise<Dot[]> {
  if (lanes.length === 0) return [];
  const { type, filter, axis, of, lane = ONE_LANE } = source;
  const wanted = sql`${lane} in ${listOf(lanes)}`;
  const spans = sql`select day, firstInstant, lastInstant from ${subtotalsSql(db, owner, type, filter)} where ${wanted}`;
  const amount = numberSql(type, of);
  const { rows } = await sql<{ dots: string }>`
    select json_group_array(json_array(
      ${lane}, rowKey, ${dayStartSql(axis)} + ${MINUTE_OF_DAY}, ${amount}, offScale,
      ${of ? null : standingSql(owner.targets, [type])}, searchText is not null, context, hoursAfter)) as dots
    from ${readingsWithin(owner, type, filter, spans, wanted)} as readings
    where ${amount} is not null or offScale is not null`.execute(db);
  return (JSON.parse(rows[0]?.dots ?? '[]') as Dot[]).sort((a, b) => a[2] - b[2]);
}
