import { sql } from 'kysely';

import { isDaily } from '@/features/charts/domain/figureWords';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import {
  READING_TYPES,
  type LoggedReading,
  type ReadingType,
} from '@/features/readings/domain/reading';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import { readingsAt } from '@/features/readings/infrastructure/readingQueries';
import {
  CROWDED,
  CROWDED_DAYS,
  subtotalsSql,
  totalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import { listOf } from '@/shared/db/bulk';
import type { Db } from '@/shared/db/tables';

import type { CrowdedDay } from '../domain/doctorPage/contents';

/** The types that have a matching reading, in the order that screens list them. */
export async function typesWithReadings(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<ReadingType[]> {
  const wanted = READING_TYPES.filter((type) => filter.types?.includes(type) ?? true);
  const found = wanted.map(
    (type) =>
      sql`select ${type} as type where exists ${matchingReadings(db, owner, { ...filter, types: [type] }).select('rowKey')}`,
  );
  const { rows } = await sql<{ type: ReadingType }>`${sql.join(found, sql` union all `)}`.execute(
    db,
  );
  return rows.map(({ type }) => type);
}

/** The days on which a type has too many matching readings to list. Daily totals need every entry. */
export async function crowdedDays(
  db: Db,
  owner: Owner,
  filter: ReadingFilter & DayRange,
): Promise<CrowdedDay[]> {
  const candidates = await sql<{ type: ReadingType }>`
    select distinct type from ${CROWDED_DAYS} and profileId = ${owner.id} and day between ${filter.from} and ${filter.to}`.execute(
    db,
  );
  const days: CrowdedDay[] = [];
  for (const { type } of candidates.rows) {
    if (isDaily(type) || filter.types?.includes(type) === false) continue;
    const { rows } = await sql<CrowdedDay>`
      select ${type} as type, day, ${totalsSql(['count'])}, total(sum) / sum(measured) as amount,
        sum(secondSum) * 1.0 / sum(measured) as secondAmount
      from ${subtotalsSql(db, owner, type, filter)} group by day having sum(count) > ${CROWDED}`.execute(
      db,
    );
    days.push(...rows);
  }
  return days;
}

// The row key rides in the low bits of the number, so that one pass finds both extremes' rows.
const RANKED = sql`cast(coalesce(amount, iif(offScale = 'HI', 1e5, 0)) * 1000 as integer) << 32 | rowKey`;

/**
 * The readings that a document lists, oldest first, or undefined if there are more than `most`.
 * Of a crowded day those are its lowest, its highest, and some that have a note, a tag or a context.
 */
export async function listedReadings(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  crowded: readonly CrowdedDay[],
  most: number,
): Promise<LoggedReading[] | undefined> {
  const matching = matchingReadings(db, owner, filter).selectAll();
  const isCrowded = sql`type || day in ${listOf(crowded.map(({ type, day }) => type + day))}`;
  const remarkable = sql`(searchText is not null or context != 'random')`;
  const ofCrowdedDays = sql`
    union select rowKey from (
      select rowKey, row_number() over (partition by type, day order by note is null, amount) as place
      from ${matching} as readings where ${remarkable} and ${isCrowded}) where place <= ${CROWDED}
    union select value from (
      select json_array(min(${RANKED}) & 0xffffffff, max(${RANKED}) & 0xffffffff) as extremes
      from ${matching} as readings where ${isCrowded} group by day, type), json_each(extremes)`;
  const { rows } = await sql<{ keys: string }>`
    select json_group_array(rowKey) as keys from (
      select rowKey from ${matching} as readings where not ${isCrowded}
      ${crowded.length > 0 ? ofCrowdedDays : sql``} limit ${most + 1})`.execute(db);
  const keys = JSON.parse(rows[0]?.keys ?? '[]') as number[];
  return keys.length > most ? undefined : readingsAt(db, sql`select * from ${listOf(keys)}`, true);
}
