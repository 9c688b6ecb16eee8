import type { SQLiteDatabase } from 'expo-sqlite';
import { Kysely } from 'kysely';

import { expoSqliteDialect } from '@/shared/db/dialect';
import { migrate } from './migrate';
import type { Db, Tables } from '@/shared/db/tables';

const SETTINGS = `
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -65536;`;

type Open = () => Promise<SQLiteDatabase>;

const queryBuilder = (open: Open): Db => new Kysely<Tables>({ dialect: expoSqliteDialect(open) });

/** The first query opens and upgrades the file. If that fails, the next query tries again. */
export function connect(open: Open): Db {
  return queryBuilder(async () => {
    const sqlite = await open();
    await sqlite.execAsync(SETTINGS);
    await migrate(queryBuilder(async () => sqlite));
    return sqlite;
  });
}

/** Settles as the first query would, without making one. */
export const whenReady = (db: Db): Promise<void> => db.connection().execute(async () => undefined);
