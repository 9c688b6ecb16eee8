import type { ColumnType, Kysely } from 'kysely';

/** pg reads a bigint as text. */
type Counter = ColumnType<string | number, number, number>;

interface Tables {
  accounts: { id: string; subject: string; counter: Counter };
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
