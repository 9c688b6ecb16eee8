import { sql } from 'kysely';

import { noteWrite } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { RECORD_KINDS } from '@/shared/records/record';

export async function emptyEveryTable(trx: Trx): Promise<void> {
  // Each profile takes its own records with it.
  for (const table of ['profiles', 'deletions', 'localState'] as const) {
    await trx.deleteFrom(table).execute();
  }
  for (const kind of RECORD_KINDS) noteWrite(trx, kind);
}

/** Deleted rows are zeroed in the database, but their old pages linger in its write-ahead log. */
export async function emptyWriteAheadLog(db: Db): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
