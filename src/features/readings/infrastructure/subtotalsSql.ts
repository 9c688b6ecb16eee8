import { sql, type RawBuilder } from 'kysely';

import type { Targets } from '@/features/profiles/domain/targets';
import type { Db } from '@/shared/db/tables';
import { derivedId } from '@/shared/records/derivedId';

import { rulebookFor } from '../domain/assess';
import type { ReadingFilter } from '../domain/filter';
import { KINDS } from '../domain/kinds';
import type { NumberKey, ReadingType } from '../domain/reading';
import { PAIR_BASE } from '../domain/summary';
import { filterSql, matchingReadings, type Owner } from './filterSql';
import { allOf, categorySql, dangerSql, standingSql } from './rulesSql';

// Every figure is added up from subtotals. A reading is a subtotal of one, and a crowded day, such
// as a sensor's, has its subtotals stored. `readingDays.rules` names the rules that they were judged
// by, and any change to the day clears it, so subtotals that are out of date are never read.

type Sql = RawBuilder<unknown>;

/** A day with more readings of one type than this is crowded. The index `crowdedDays` repeats it. */
export const CROWDED = 48;

/** Follows `from`, and takes further conditions after `and`. */
export const CROWDED_DAYS = sql`readingDays indexed by crowdedDays where count > ${sql.lit(CROWDED)}`;

/** A crowded day is stored twice: whole with its categories, and in parts of this many hours without. */
export const STORED_HOURS = 2;

export const HOUR = sql<number>`cast(substr(readings.takenAt, 12, 2) as integer)`;
export const MINUTE_OF_DAY = sql<number>`(${HOUR} * 60 + substr(readings.takenAt, 15, 2))`;

/** One of a reading's numbers, by default its main one. */
export function numberSql(type: ReadingType, key?: NumberKey): Sql {
  const { fields, pairedWith } = KINDS[type];
  if (!key || key === fields[0].key) return sql`readings.amount`;
  return key === pairedWith
    ? sql`readings.secondAmount`
    : sql`(readings.valuesJson ->> ${sql.lit(key)})`;
}

const fingerprints = new WeakMap<object, string>();

export function rulesFingerprint(type: ReadingType, targets: Targets): string {
  const { category, standing } = rulebookFor(type, targets);
  const known =
    fingerprints.get(category) ??
    derivedId(JSON.stringify([category, standing, KINDS[type].dangerRules]));
  fingerprints.set(category, known);
  return known;
}

/** How each number of a subtotal is added up. */
export const TOTALS = {
  count: 'sum',
  measured: 'sum',
  sum: 'total',
  squares: 'total',
  secondSum: 'sum',
  lowest: 'min',
  highest: 'max',
  minutes: 'total',
  firstInstant: 'min',
  lastInstant: 'max',
};
type Total = keyof typeof TOTALS;

export const totalsSql = (names: readonly Total[]): Sql =>
  sql.raw(names.map((name) => `${TOTALS[name]}(${name}) as ${name}`).join());

interface Wanted {
  /** The most hours that a row may span, from its `hour`. Unset, it may span its day. */
  hours?: number;
  /** Adds `category`, `standing` and `danger`, which make the query much longer. */
  judged?: boolean;
  /** Adds up this number alone, in place of the main one and its pair. */
  of?: NumberKey;
}

/** The columns of one reading as a subtotal. */
export function subtotalColumns(
  { targets }: Owner,
  type: ReadingType,
  { judged, of }: Wanted,
): Record<string, Sql> {
  const amount = numberSql(type, of);
  const packed = of
    ? amount
    : sql.raw(`coalesce(amount * ${PAIR_BASE} + readings.secondAmount, amount)`);
  const numbers: Record<Total, Sql> = {
    count: sql`1`,
    measured: sql`${amount} is not null`,
    sum: amount,
    squares: sql`${amount} * ${amount}`,
    secondSum: of ? sql`null` : sql`secondAmount`,
    lowest: packed,
    highest: packed,
    minutes: sql`iif(${amount} is null, 0, ${MINUTE_OF_DAY})`,
    firstInstant: sql`instant`,
    lastInstant: sql`instant`,
  };
  const plain = ['day', 'context', 'meal', 'hoursAfter', 'offScale'];
  return {
    ...Object.fromEntries(plain.map((name) => [name, sql.raw(`readings.${name}`)])),
    hour: HOUR,
    ...(judged && {
      category: categorySql(targets, [type]),
      standing: standingSql(targets, [type]),
      danger: dangerSql([type]),
    }),
    ...numbers,
  };
}

export const selectList = (columns: Record<string, Sql>): Sql =>
  sql.join(Object.entries(columns).map(([name, value]) => sql`${value} as ${sql.raw(name)}`));

const SAME_DAY = sql`readings.profileId = days.profileId and readings.type = days.type and readings.day = days.day`;

/** A table of the matching readings' subtotals. No row spans two days or two sugar timings. */
export function subtotalsSql(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
  wanted: Wanted = {},
): Sql {
  const columns = subtotalColumns(owner, type, wanted);
  const { types: _, contexts, from, to, ...finer } = filter;
  const { hours, judged, of } = wanted;
  const isStored = !of && (hours === undefined || (hours === STORED_HOURS && !judged));
  if (!isStored || Object.values(finer).some((part) => part !== undefined)) {
    const matching = matchingReadings(db, owner, { ...filter, types: [type] });
    return sql`(select ${selectList(columns)} from ${matching.selectAll()} as readings)`;
  }
  const matches = allOf([
    sql`days.profileId = ${owner.id} and days.type = ${type} and ${SAME_DAY}`,
    ...(from ? [sql`days.day >= ${from}`] : []),
    ...(to ? [sql`days.day <= ${to}`] : []),
    filterSql(owner, { contexts }),
  ]);
  const rules = rulesFingerprint(type, owner.targets);
  const stored = Object.keys(columns).map((name) => `readings.${name} as ${name}`);
  return sql`(
    select ${sql.raw(stored.join())} from readingDays as days cross join daySubtotals as readings
    where ${matches} and days.rules = ${rules} and hour ${sql.raw(hours ? '>= 0' : 'is null')}
    union all
    select ${selectList(columns)} from readingDays as days cross join readings indexed by readingsByType
    where ${matches} and days.rules is not ${rules})`;
}

/**
 * The matching readings in the hours that some subtotals span. It finds a few readings among a
 * sensor's without reading the rest. `spans` has `day`, `firstInstant` and `lastInstant`.
 */
export function readingsWithin(
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
  spans: Sql,
  also: Sql = sql`true`,
): Sql {
  return sql`(select * from readings where rowKey in (
    select rowKey from (${spans}) as spans cross join readings indexed by readingsByType
    where ${filterSql(owner, { ...filter, types: [type], from: undefined, to: undefined })}
      and readings.day = spans.day and instant between firstInstant and lastInstant and ${also}))`;
}

/** For `readingsWithin`: on each day, the span of the subtotals that meet a condition. */
export const daySpans = (subtotals: Sql, condition: Sql = sql`true`): Sql =>
  sql`select day, ${totalsSql(['firstInstant', 'lastInstant'])} from ${subtotals} where ${condition} group by day`;
