import type { SQLiteDatabase } from 'expo-sqlite';
import { Kysely } from 'kysely';

import { expoSqliteDialect, turnTakingDriver, type TurnTakingDriver } from '@/shared/db/dialect';
import type { Db, Tables } from '@/shared/db/tables';

import { migrate } from './migrate';

export const SETTINGS = `
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma foreign_keys = on;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -65536;`;

type Open = () => Promise<SQLiteDatabase>;

const drivers = new WeakMap<Db, TurnTakingDriver>();

/** Takes the file as it is, with no settings and no upgrade. */
export function queryBuilder(open: Open): Db {
  const driver = turnTakingDriver(open);
  const db = new Kysely<Tables>({ dialect: expoSqliteDialect(driver) });
  drivers.set(db, driver);
  return db;
}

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

/** Queries wait while `before` closes or moves the file, and then go to whatever opens. */
export const reopen = async (db: Db, before: () => Promise<void>): Promise<void> =>
  drivers.get(db)?.reopen(before);
