import type { ColumnType, Generated, Kysely } from 'kysely';

/** pg reads a bigint as text. */
type Counter = ColumnType<string | number, number, number>;

export interface Tables {
  accounts: {
    id: string;
    subject: string;
    counter: Counter;
    format: Generated<number>;
    /** The size of its entries' bodies. */
    bytes: Generated<string | number>;
    /** How many states it has been in, and the random name of the present one. */
    writes: Generated<string | number>;
    state: string | null;
  };
  /** The names of an account's latest states. `serial` goes round, so the oldest is overwritten. */
  states: { account_id: string; serial: number; name: string };
  sessions: { account_id: string; token_hash: string };
  entries: {
    account_id: string;
    kind: string;
    id: string;
    position: Counter;
    profile_id: string;
    medicine_id: string | null;
    /** The whole entry, as JSON text. */
    body: string;
  };
}

export type Database = Kysely<Tables>;
