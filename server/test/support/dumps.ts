import { readFileSync } from 'node:fs';

import { sql } from 'kysely';

import { openDatabase } from '../../src/db/openDatabase';
import { freshStorage, startBackend } from './backend';

export const readFixture = (name: string) => readFileSync(`server/test/fixtures/${name}`, 'utf8');

/** Today's server, started on a database that a release left. */
export async function startFromDump(name: string) {
  const storage = await freshStorage();
  const db = await openDatabase(storage.settings);
  for (const statement of readFixture(name).split(';\n')) await sql.raw(statement).execute(db);
  await db.destroy();
  return startBackend({ storage });
}
