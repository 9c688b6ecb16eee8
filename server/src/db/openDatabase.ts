import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import type { Config } from '../config';
import { embeddedPool } from './embeddedPool';
import type { Database } from './tables';

function sharedPool(connectionString: string): Pool {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // A broken connection fails its query and is replaced; unheard, it would end the process.
  const ignore = (): void => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> {
  const pool = DATABASE_URL ? sharedPool(DATABASE_URL) : await embeddedPool(DATA_DIR);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
