import { sql } from 'kysely';

import type { Db } from '@/shared/db/tables';
import { foldCase } from '@/shared/utils/text';

import { closeBelow } from '../domain/slips';
import { matchingReadings, type Owner, type ReadingsQuery } from './filterSql';
import { INSULIN_KIND, newest } from './habitQueries';

// Months of doses, so that a kind which is no longer taken drops out of the list.
const RECENT_DOSES = 500;

const doses = (db: Db, owner: Owner): ReadingsQuery =>
  matchingReadings(db, owner, { types: ['insulin'] });

/** The kinds that the person has logged lately, the latest first, each in one spelling. */
export async function insulinKinds(db: Db, owner: Owner): Promise<string[]> {
  const recent = newest(doses(db, owner), RECENT_DOSES).select(INSULIN_KIND.as('kind'));
  const rows = await db.selectFrom(recent.as('recent')).select('kind').distinct().execute();
  const kinds = rows.map(({ kind }) => kind).filter(Boolean);
  return kinds.filter((kind) => spellKind(kinds, kind) === kind);
}

/** "novorapid" is the NovoRapid that the person logged before. */
export const spellKind = (known: readonly string[], kind: string): string =>
  known.find((other) => foldCase(other) === foldCase(kind)) ?? kind;

async function closeOrHighest(earlier: ReadingsQuery, units: number): Promise<number | undefined> {
  // On an ordinary day the latest doses settle it, however long the logbook is.
  const close = await newest(earlier.where('amount', '>', closeBelow(units)), 1)
    .select('amount')
    .executeTakeFirst();
  const found =
    close ?? (await earlier.select(({ fn }) => fn.max('amount').as('amount')).executeTakeFirst());
  return found?.amount ?? undefined;
}

/**
 * An earlier amount of this kind that is close to `units`, or else the highest of all. A kind that
 * is new, unnamed or misspelt is compared with every other.
 */
export async function amountToCompare(
  db: Db,
  owner: Owner,
  kind: string,
  units: number,
): Promise<number | undefined> {
  const ofKind = doses(db, owner).where(sql<boolean>`${INSULIN_KIND} = ${kind} collate nocase`);
  return (await closeOrHighest(ofKind, units)) ?? closeOrHighest(doses(db, owner), units);
}
