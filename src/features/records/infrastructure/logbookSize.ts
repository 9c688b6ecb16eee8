import { sql } from 'kysely';

import { listOf } from '@/shared/db/bulk';
import type { Db } from '@/shared/db/tables';
import { RECORD_KINDS } from '@/shared/records/record';

/** The records and deletion markers that a backup of these profiles holds. */
export async function countStored(db: Db, profileIds: readonly string[]): Promise<number> {
  const counts = [...RECORD_KINDS.filter((kind) => kind !== 'profiles'), 'deletions'].map(
    (table) =>
      sql`(select count(*) from ${sql.table(table)} where profileId in ${listOf(profileIds)})`,
  );
  const { rows } = await sql<{
    total: number;
  }>`select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return profileIds.length + (rows[0]?.total ?? 0);
}

/** The bytes that a profile's notes and tags take in a backup. */
export async function storedTextBytes(db: Db, profileId: string): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select total(length(cast(json_quote(note) || tags as blob))) as bytes
    from readings indexed by readingsByText
    where profileId = ${profileId} and searchText is not null`.execute(db);
  return rows[0]?.bytes ?? 0;
}
