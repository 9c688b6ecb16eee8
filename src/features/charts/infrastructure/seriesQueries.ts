import { sql, type RawBuilder } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { summaryOf, type Subtotal, type Summary } from '@/features/readings/domain/summary';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import { readingsAt } from '@/features/readings/infrastructure/readingQueries';
import { categorySql, DAY_TOTAL, standingSql } from '@/features/readings/infrastructure/rulesSql';
import type { Db } from '@/shared/db/tables';

import { MAX_POINTS, type Axis, type Measure, type StretchAverage } from '../domain/series';

/**
 * One row for each day that has a matching reading, with the day's total as the amount. It stands
 * for the day's last reading, or for the last with a note or tag, so that the day is marked.
 */
function dayTotalsSql(db: Db, owner: Owner, filter: ReadingFilter): RawBuilder<unknown> {
  return sql`(
    select rowKey, max(instant + iif(searchText is null, 0, 1 << 42)), profileId, type, day, day || 'T12:00' as takenAt,
      ${DAY_TOTAL} as amount, null as secondAmount, null as offScale
    from ${matchingReadings(db, owner, filter).selectAll()} as readings group by day)`;
}

const MINUTE_OF_DAY = sql`(substr(takenAt, 12, 2) * 60 + substr(takenAt, 15, 2))`;

const minuteSql = ({ firstDay }: Axis): RawBuilder<unknown> =>
  firstDay
    ? sql`((unixepoch(substr(takenAt, 1, 16)) - unixepoch(${firstDay})) / 60)`
    : MINUTE_OF_DAY;

/** The row key rides in the low bits of the number, so that one pass finds every extreme's row. */
const rowWith = (extreme: 'min' | 'max', column: string): RawBuilder<unknown> =>
  sql`${sql.raw(extreme)}(cast(${sql.id(column)} * 1000 as integer) << 32 | rowKey) & 0xffffffff`;

const EXTREME_ROWS = sql`json_array(
  ${rowWith('min', 'amount')}, ${rowWith('max', 'amount')},
  ${rowWith('min', 'secondAmount')}, ${rowWith('max', 'secondAmount')},
  max(iif(offScale = 'HI', rowKey, null)), max(iif(offScale = 'LO', rowKey, null)))`;

interface StretchRow extends Omit<StretchAverage, 'secondAmount'> {
  count: number;
  secondAmount: number | null;
  extremeRows: string;
}

export async function readSeries(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  axis: Axis,
  measure: Measure,
): Promise<{ thinned: boolean; readings: LoggedReading[]; averages: StretchAverage[] }> {
  const source =
    measure === 'dayTotal'
      ? dayTotalsSql(db, owner, filter)
      : matchingReadings(db, owner, filter).selectAll();
  const drawable = sql`from ${source} where amount is not null or offScale is not null`;
  const minute = minuteSql(axis);
  // Stretches are counted from the end of the axis, so that the latest one is whole.
  const stretch = sql`(${sql.lit(axis.span - 1)} - ${minute}) / ${sql.lit(axis.stretch)}`;
  const layer = axis.layer ? sql`cast(amount / ${axis.layer} as integer)` : sql`null`;
  const { rows } = await sql<StretchRow>`
    select sum(count) as count, sum(measured) as measured, total(minutes) / sum(measured) as minute,
      total(amounts) / sum(measured) as amount, sum(secondAmounts) / sum(measured) as secondAmount,
      group_concat(extremeRows) as extremeRows
    from (
      select ${stretch} as stretch, ${layer} as layer, count(*) as count, count(amount) as measured,
        total(iif(amount is null, 0, ${minute})) as minutes, total(amount) as amounts,
        sum(secondAmount) as secondAmounts, ${EXTREME_ROWS} as extremeRows
      ${drawable} group by 1, 2)
    group by stretch order by stretch desc`.execute(db);

  const thinned = rows.reduce((sum, { count }) => sum + count, 0) > MAX_POINTS;
  const extremes = `[${rows.map(({ extremeRows }) => extremeRows).join()}]`;
  const rowKeys = thinned
    ? sql`select atom from json_tree(${extremes})`
    : sql`select rowKey ${drawable}`;
  return {
    thinned,
    readings: await readingsAt(db, rowKeys, true),
    averages: rows
      .filter(({ measured }) => measured > 0)
      .map(({ minute, measured, amount, secondAmount }) => ({
        minute,
        measured,
        amount,
        secondAmount: secondAmount ?? undefined,
      })),
  };
}

/** A summary that counts and averages days, by their totals, in place of readings. */
export async function summariseDays(db: Db, owner: Owner, filter: ReadingFilter): Promise<Summary> {
  const { rows } = await sql<Subtotal>`
    select ${categorySql(owner.targets, filter.types)} as category, ${standingSql(owner.targets, filter.types)} as standing,
      offScale, count(*) as count, count(*) as measured, total(amount) as sum, total(amount * amount) as squares,
      null as secondSum, min(amount) as lowest, max(amount) as highest
    from ${dayTotalsSql(db, owner, filter)} as readings group by 1, 2`.execute(db);
  return summaryOf(rows);
}
