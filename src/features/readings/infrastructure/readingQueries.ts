import { sql, type RawBuilder } from 'kysely';

import { listOf } from '@/shared/db/bulk';
import type { Db } from '@/shared/db/tables';
import { BATCH_SIZE } from '@/shared/utils/batches';
import { addDays, localDay } from '@/shared/utils/days';

import { latestPossible } from '../domain/entryChecks';
import type { ReadingFilter } from '../domain/filter';
import { KINDS } from '../domain/kinds';
import { READING_TYPES, type LoggedReading, type ReadingType } from '../domain/reading';
import { filterSql, leadingTagKeys, matchingReadings, taggedSql, type Owner } from './filterSql';
import { readingFromRow, type ReadingRow } from './readingTable';
import { DAY_TOTAL } from './rulesSql';
import { searchedYears } from './yearWords';

/** Where a page ended. */
export type Cursor = Pick<ReadingRow, 'day' | 'instant' | 'rowKey'>;

interface ReadingPage {
  readings: LoggedReading[];
  /** Unset on the last page. */
  next?: Cursor;
}

interface PageRequest {
  limit: number;
  after?: Cursor;
  oldestFirst?: boolean;
}

type LoggedRow = ReadingRow & { dayTotal: number | null };

const SUMMED_TYPES = READING_TYPES.filter((type) => KINDS[type].perDay === 'summed');
const LOGGED_COLUMNS = sql`readings.*, iif(readings.type in (${sql.join(SUMMED_TYPES)}), ${DAY_TOTAL}, null) as dayTotal`;

const loggedFromRow = (row: LoggedRow): LoggedReading =>
  row.dayTotal === null ? readingFromRow(row) : { ...readingFromRow(row), dayTotal: row.dayTotal };

/** The readings whose row keys a subquery gives, newest first unless told otherwise. */
export async function readingsAt(
  db: Db,
  rowKeys: RawBuilder<unknown>,
  oldestFirst?: boolean,
): Promise<LoggedReading[]> {
  return (await rowsAt(db, rowKeys, orderOf('readings', oldestFirst))).map(loggedFromRow);
}

async function rowsAt(
  db: Db,
  rowKeys: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
): Promise<LoggedRow[]> {
  const query = sql<LoggedRow>`select ${LOGGED_COLUMNS} from readings where rowKey in (${rowKeys}) ${order}`;
  return (await query.execute(db)).rows;
}

function orderOf(table: string, oldestFirst?: boolean): RawBuilder<unknown> {
  const direction = sql.raw(oldestFirst ? 'asc' : 'desc');
  const columns = ['day', 'instant', 'rowKey'].map(
    (column) => sql`${sql.id(table, column)} ${direction}`,
  );
  return sql`order by ${sql.join(columns)}`;
}

/** A search is split into the runs of years that can match, and anything else by type. */
async function partsInTimeOrder(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<ReadingFilter[]> {
  if (filter.text) return searchedYears(db, owner.id, filter);
  return filter.types?.length
    ? filter.types.map((type) => ({ ...filter, types: [type] }))
    : [filter];
}

/** One page in time order. Its cost depends on the page, not on the size of the logbook. */
export async function pageOfReadings(
  db: Db,
  owner: Owner,
  wanted: ReadingFilter,
  request: PageRequest,
): Promise<ReadingPage> {
  const { limit, after, oldestFirst } = request;
  // Moving the range's end to the cursor lets the index start there.
  const filter = after ? { ...wanted, [oldestFirst ? 'from' : 'to']: after.day } : wanted;
  const pastCursor = after
    ? sql`(readings.day, readings.instant, readings.rowKey) ${sql.raw(oldestFirst ? '>' : '<')} (${after.day}, ${after.instant}, ${after.rowKey})`
    : sql`true`;
  const firstOf = (table: string): RawBuilder<unknown> =>
    sql`${orderOf(table, oldestFirst)} limit ${limit + 1}`;

  // Each tag, or else each part, has an index in time order: take a page from each, then merge.
  const byTag = leadingTagKeys(filter).map(
    (key) => sql`
      select readings.rowKey from readingTags as tagged cross join readings on readings.rowKey = tagged.rowKey
      where ${taggedSql(owner, [key], filter)} and ${filterSql(owner, filter)} and ${pastCursor} ${firstOf('tagged')}`,
  );
  const legs =
    byTag.length > 0
      ? byTag
      : (await partsInTimeOrder(db, owner, filter)).map(
          (part) =>
            sql`select rowKey from ${matchingReadings(db, owner, part).selectAll()} as readings where ${pastCursor} ${firstOf('readings')}`,
        );

  const rowKeys = sql.join(
    legs.map((leg) => sql`select * from (${leg})`),
    sql` union all `,
  );
  const rows = await rowsAt(db, rowKeys, firstOf('readings'));
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    readings: rows.slice(0, limit).map(loggedFromRow),
    next: last && { day: last.day, instant: last.instant, rowKey: last.rowKey },
  };
}

/** Every matching reading, oldest first, a batch at a time. */
export async function eachReadingBatch(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  visit: (readings: LoggedReading[]) => Promise<void> | void,
): Promise<void> {
  let after: Cursor | undefined;
  do {
    const page = await pageOfReadings(db, owner, filter, {
      limit: BATCH_SIZE,
      after,
      oldestFirst: true,
    });
    if (page.readings.length > 0) await visit(page.readings);
    after = page.next;
  } while (after);
}

export async function countReadings(db: Db, owner: Owner, filter: ReadingFilter): Promise<number> {
  const row = await matchingReadings(db, owner, filter)
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirst();
  return row?.count ?? 0;
}

export async function idsOfReadings(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<string[]> {
  // One JSON value crosses from SQLite far quicker than a row for each id.
  const { ids } = await matchingReadings(db, owner, filter)
    .select(sql<string>`json_group_array(id)`.as('ids'))
    .executeTakeFirstOrThrow();
  return JSON.parse(ids) as string[];
}

/** Newest first. */
export function findReadings(
  db: Db,
  profileId: string,
  ids: readonly string[],
): Promise<LoggedReading[]> {
  return readingsAt(
    db,
    sql`select rowKey from readings where id in ${listOf(ids)} and +profileId = ${profileId}`,
  );
}

export const findReading = async (
  db: Db,
  profileId: string,
  id: string,
): Promise<LoggedReading | undefined> => (await findReadings(db, profileId, [id]))[0];

// Calendars in two time zones are at most this many days apart.
const DAYS_BETWEEN_ZONES = 2;

/** The latest reading of each type that has one, in the order of the types. The future is left out. */
export async function latestReadings(
  db: Db,
  profileId: string,
  types: readonly ReadingType[] = READING_TYPES,
): Promise<LoggedReading[]> {
  const sameType = sql`from readings indexed by readingsByType
    where profileId = ${profileId} and type = types.column1
      and day <= ${addDays(localDay(), DAYS_BETWEEN_ZONES)} and instant <= ${latestPossible(Date.now())}`;
  // After a flight west the latest reading can lie on an earlier calendar day than the one before it.
  const latest = await readingsAt(
    db,
    sql`select (
          select rowKey ${sameType}
            and day >= date((select day ${sameType} order by day desc limit 1), ${`-${DAYS_BETWEEN_ZONES} days`})
          order by instant desc, rowKey desc limit 1)
        from (values ${sql.join(types.map((type) => sql`(${type})`))}) as types`,
  );
  return types.flatMap((type) => latest.filter((reading) => reading.type === type));
}

/** The reading that is dated furthest in the future, as a wrong clock leaves them. */
export async function futureReading(db: Db, profileId: string): Promise<LoggedReading | undefined> {
  const rowKey = sql`select rowKey from readings indexed by readingsByTime
    where profileId = ${profileId} and day >= ${addDays(localDay(), -DAYS_BETWEEN_ZONES)}
      and instant > ${latestPossible(Date.now())}
    order by day desc, instant desc limit 1`;
  return (await readingsAt(db, rowKey))[0];
}
