import { sql, type RawBuilder } from 'kysely';

import type { Targets } from '@/features/profiles/domain/targets';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { ALL, type Breakdown } from '@/features/readings/domain/summary';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { readingsAt } from '@/features/readings/infrastructure/readingQueries';
import {
  daySpans,
  readingsWithin,
  subtotalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import { summariseBy } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';

import {
  hasTwoHourGroup,
  nameGroup,
  SUGAR_GROUPS,
  timingOf,
  type SugarGroup,
} from '../domain/sugarGroups';

export const SUGAR_CONTEXT = sql<SugarGroup>`coalesce(context, 'random')`;

/** The group of a reading or a subtotal. */
export const sugarGroupSql = (targets: Targets): RawBuilder<SugarGroup> =>
  hasTwoHourGroup(targets) ? sql`iif(hoursAfter = 2, 'twoHours', ${SUGAR_CONTEXT})` : SUGAR_CONTEXT;

export async function summariseSugar(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<Breakdown> {
  const group = sugarGroupSql(owner.targets);
  const { overall, groups } = await summariseBy(db, owner, 'glucose', filter, group);
  return {
    all: { ...ALL, summary: overall },
    parts: SUGAR_GROUPS.flatMap((key) => {
      const summary = groups.get(key);
      return summary ? [{ key, label: nameGroup(key), timing: timingOf(key), summary }] : [];
    }),
  };
}

/** The newest lows, LO included. A summary's `categories.low` says how many there are in all. */
export function latestLows(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  limit: number,
): Promise<LoggedReading[]> {
  const subtotals = subtotalsSql(db, owner, 'glucose', filter, { judged: true });
  const days = sql`${daySpans(subtotals, sql`category = 'low'`)} order by day desc limit ${limit}`;
  const lows = readingsWithin(owner, 'glucose', { ...filter, categories: ['low'] }, days);
  return readingsAt(
    db,
    sql`select rowKey from ${lows} order by day desc, instant desc, rowKey desc limit ${limit}`,
  );
}
