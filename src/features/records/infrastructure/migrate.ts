import { sql } from 'kysely';

import { Refusal } from '@/shared/utils/errors';

import { version1 } from './migrations/version1';
import { version2 } from './migrations/version2';
import type { Migration } from './migrations/migration';
import type { Db } from '@/shared/db/tables';

/** Entry n takes the database from version n to n + 1. A released entry never changes. */
const MIGRATIONS: Migration[] = [{ statements: version1 }, version2];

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
    const due = MIGRATIONS.slice(version);
    for (const statement of due.flatMap(({ statements }) => statements)) {
      await sql.raw(statement).execute(trx);
    }
    for (const rewrite of due.flatMap(({ rewrites = [] }) => rewrites)) await rewrite(trx);
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(trx);
  });
}
