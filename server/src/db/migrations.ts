import { Migrator, sql, type Migration } from 'kysely';

import type { Database } from './tables';

const OWNER = 'account_id uuid not null references accounts (id) on delete cascade';

const steps = (...statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/** They run in the order of their names. A released one never changes. */
const MIGRATIONS = {
  '0001': steps(
    `create table accounts (id uuid primary key, subject text not null unique,
      counter bigint not null)`,
    `create table sessions (${OWNER}, token_hash text not null,
      primary key (account_id, token_hash))`,
    `create table entries (${OWNER}, kind text collate "C" not null, id text collate "C" not null,
      position bigint not null, profile_id text not null, medicine_id text, body text not null,
      primary key (account_id, kind, id))`,
    `create index entries_in_order on entries (account_id, position)`,
    `create index entries_by_medicine on entries (account_id, medicine_id)
      where medicine_id is not null`,
  ),
};

/** Processes that start together take turns. A database from a newer version is refused. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
