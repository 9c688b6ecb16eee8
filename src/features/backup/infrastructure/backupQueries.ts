import { sql } from 'kysely';

import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import type { RecordKind } from '@/shared/records/record';
import { BATCH_SIZE } from '@/shared/utils/batches';
import type { Day } from '@/shared/utils/days';

/** The day on which a profile was last put in a backup file. */
export const lastBackupDay = localState<Day>('lastBackup');

/** The id and one more column of each of a profile's live records, far quicker than whole records. */
export async function eachBatchOfIds(
  db: Db,
  kind: RecordKind,
  profileId: string,
  column: string,
  visit: (rows: [id: string, value: string][]) => Promise<void>,
): Promise<void> {
  for (let after = 0; ;) {
    const { rows } = await sql<{ last: number | null; list: string }>`
      select max(position) as last, json_group_array(json_array(id, value)) as list from (
        select rowid as position, id, ${sql.id(column)} as value from ${sql.table(kind)}
        where +profileId = ${profileId} and rowid > ${after} order by rowid limit ${BATCH_SIZE})
      `.execute(db);
    if (!rows[0]?.last) return;
    await visit(JSON.parse(rows[0].list) as [string, string][]);
    after = rows[0].last;
  }
}

/** Grows with every row that the app writes. */
export async function rowsWritten(db: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`select total_changes() as count`.execute(db);
  return rows[0]?.count ?? 0;
}

export async function newestReadingRow(db: Db): Promise<number> {
  const query = db.selectFrom('readings').select(({ fn }) => fn.max('rowKey').as('rowKey'));
  return (await query.executeTakeFirst())?.rowKey ?? 0;
}

/** Notes that a file holds the profile's readings up to this row. */
export async function markBackedUp(trx: Trx, profileId: string, newestRow: number): Promise<void> {
  await sql`
    insert or replace into backupMarks
    select ${profileId}, ${newestRow}, min(day) from readings
    where rowKey > ${newestRow} and +profileId = ${profileId}`.execute(trx);
}

/** The day of the oldest reading that came after the last backup, however old that day is. */
export async function firstUnbackedDay(db: Db, profileId: string): Promise<Day | undefined> {
  const { newestRow, unbackedSince } = (await db
    .selectFrom('backupMarks')
    .selectAll()
    .where('profileId', '=', profileId)
    .executeTakeFirst()) ?? { newestRow: 0, unbackedSince: '' };
  if (unbackedSince === null) return undefined;
  const { rows } = await sql<{ day: Day }>`
    select day from readings indexed by readingsByTime
    where profileId = ${profileId} and day >= ${unbackedSince} and rowKey > ${newestRow}
    order by day limit 1`.execute(db);
  return rows[0]?.day;
}
