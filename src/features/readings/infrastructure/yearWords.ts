import { sql } from 'kysely';

import type { Db } from '@/shared/db/tables';
import { localDay } from '@/shared/utils/days';
import { searchWords } from '@/shared/utils/text';

import type { ReadingFilter } from '../domain/filter';
import { allOf } from './rulesSql';

// People repeat themselves, so a year's words, each once, are far shorter than its notes. A search
// reads those first and passes over every year that lacks one of its own. Any change to a year's
// text removes its row, and a year without a row is searched in full.

const WITH_TEXT = sql`readings indexed by readingsByText where searchText is not null`;

const fourDigits = (year: number): string => String(year).padStart(4, '0');

/** The filter, once for each run of years in which its search can find something. */
export async function searchedYears(
  db: Db,
  profileId: string,
  filter: ReadingFilter,
): Promise<ReadingFilter[]> {
  const found = searchWords(filter.text ?? '').map((word) => sql`instr(words, ${word}) > 0`);
  const { rows } = await sql<{ year: string }>`
    select year from yearWords where profileId = ${profileId} and not ${allOf(found)}
    order by year`.execute(db);

  const parts: ReadingFilter[] = [];
  let { from = '' } = filter;
  for (const { year } of rows) {
    if (filter.to && filter.to < year) break;
    if (from < year) parts.push({ ...filter, from, to: `${fourDigits(Number(year) - 1)}-12-31` });
    const next = `${fourDigits(Number(year) + 1)}-01-01`;
    if (from < next) from = next;
  }
  return [...parts, { ...filter, from }];
}

async function storeYear(db: Db, profileId: string, year: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { rows } = await sql<{ text: string | null }>`
      select group_concat(searchText, ' ') as text from ${WITH_TEXT}
        and profileId = ${profileId} and day between ${`${year}-01-01`} and ${`${year}-12-31`}`.execute(
      trx,
    );
    const text = rows[0]?.text;
    if (!text) return;
    const words = [...new Set(text.split(/\s+/))].join(' ');
    await sql`replace into yearWords values (${profileId}, ${year}, ${words})`.execute(trx);
  });
}

/** Lists the words of each past year that has no row. Searches are right without it, only slower. */
export async function storeYearWords(db: Db): Promise<void> {
  // Each step jumps along the index to the next year that has any text.
  const { rows } = await sql<{ profileId: string; year: string }>`
    with recursive years (profileId, year) as (
      select id, '' from profiles
      union all
      select profileId, (
        select substr(day, 1, 4) from ${WITH_TEXT}
          and profileId = years.profileId and day > years.year || '-13' order by day limit 1)
      from years where year is not null)
    select * from years where year > '' and year < ${localDay().slice(0, 4)}
    except select profileId, year from yearWords`.execute(db);
  for (const { profileId, year } of rows) await storeYear(db, profileId, year);
}
