import { sql } from 'kysely';

import { Refusal } from '@/shared/utils/errors';

import { version1 } from './migrations/version1';
import { version2 } from './migrations/version2';
import type { Migration } from './migrations/migration';
import type { Db, Trx } from '@/shared/db/tables';

/** Entry n takes the database from version n to n + 1. A released entry never changes. */
const MIGRATIONS: Migration[] = [{ statements: version1 }, version2];

async function changeTables(trx: Trx, from: number, to: number): Promise<void> {
  for (const statement of MIGRATIONS.slice(from, to).flatMap(({ statements }) => statements)) {
    await sql.raw(statement).execute(trx);
  }
  await sql`pragma user_version = ${sql.lit(to)}`.execute(trx);
}

/** Gives an empty file the tables of a version. False, and nothing done, if there is no such version. */
export async function createTables(db: Db, version: number): Promise<boolean> {
  if (!MIGRATIONS[version - 1]) return false;
  await db.transaction().execute((trx) => changeTables(trx, 0, version));
  return true;
}

/** One transaction holds the steps and the version, so an interrupted upgrade changes nothing. */
export async function migrate(db: Db): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'This logbook was saved by a newer version of the app. Update the app to open it.',
    );
  }
  await db.transaction().execute(async (trx) => {
    await changeTables(trx, version, MIGRATIONS.length);
    const rewrites = MIGRATIONS.slice(version).flatMap((migration) => migration.rewrites ?? []);
    for (const rewrite of rewrites) await rewrite(trx);
  });
}
