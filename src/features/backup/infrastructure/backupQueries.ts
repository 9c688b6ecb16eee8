import { sql } from 'kysely';

import { listOf } from '@/shared/db/bulk';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { RECORD_KINDS } from '@/shared/records/record';
import type { Day } from '@/shared/utils/days';

/** The day on which a profile was last put in a backup file. */
export const lastBackupDay = localState<Day>('lastBackup');

/** The records and deletion markers that a backup of these profiles holds. */
export async function countRecords(db: Db, profileIds: readonly string[]): Promise<number> {
  const counts = [...RECORD_KINDS.filter((kind) => kind !== 'profiles'), 'deletions'].map(
    (table) =>
      sql`(select count(*) from ${sql.table(table)} where profileId in ${listOf(profileIds)})`,
  );
  const { rows } = await sql<{
    total: number;
  }>`select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return profileIds.length + (rows[0]?.total ?? 0);
}

export async function firstReadingDayAfter(
  db: Db,
  profileId: string,
  after: Day,
): Promise<Day | undefined> {
  const row = await db
    .selectFrom('readings')
    .select('day')
    .where('profileId', '=', profileId)
    .where('day', '>', after)
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return row?.day;
}
