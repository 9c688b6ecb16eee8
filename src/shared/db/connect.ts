import type { SQLiteDatabase } from 'expo-sqlite';
import { Kysely } from 'kysely';

import { expoSqliteDialect } from './dialect';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

const SETTINGS = `
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -65536;`;

/** Makes an open SQLite file ready for use. */
export async function connect(sqlite: SQLiteDatabase): Promise<Db> {
  await sqlite.execAsync(SETTINGS);
  const db = new Kysely<Tables>({ dialect: expoSqliteDialect(sqlite) });
  await migrate(db);
  return db;
}
