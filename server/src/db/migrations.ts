import { Migrator, sql, type Migration } from 'kysely';

import type { Database } from './tables';

const OWNER = 'account_id uuid not null references accounts (id) on delete cascade';

const steps = (...statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

const replaceInBodies = (pattern: string, replacement: string): string =>
  `update entries set body = regexp_replace(body, '${pattern}', '${replacement}', 'g')
    where body ~ '${pattern}'`;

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
  '0002': steps(
    `alter table accounts add format integer not null default 1, add bytes bigint not null default 0,
      add writes bigint not null default 0, add state text`,
    `create table states (${OWNER}, serial integer not null, name text not null,
      primary key (account_id, serial))`,
    `create index states_by_name on states (account_id, name)`,
    // The stamps that were pulled back are now kept by their time alone.
    replaceInBodies('"(?:updatedAt|tagsUpdatedAt) ([^"]+Z)":', '"\\1":'),
    // Version 1 took stamps that lie outside the four-digit years, which no app can read.
    replaceInBodies(
      '"(\\w+At|snoozeUntil)":"(?:[+-]\\d{6}|0000|9999)-[^"]+Z"',
      '"\\1":"1970-01-01T00:00:00.000Z"',
    ),
    `update accounts set bytes =
      (select coalesce(sum(octet_length(body)), 0) from entries where account_id = accounts.id)`,
  ),
};

/** Processes that start together take turns. A database from a newer version is refused. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
