import { hasPin } from '@/features/profiles/application/access';
import type { Profile } from '@/features/profiles/domain/profile';
import { FORMAT, type RecordOf } from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { refuseIfTooLarge } from '@/shared/files/fileLimit';
import { shareText } from '@/shared/files/shareFile';
import { RECORD_KINDS } from '@/shared/records/record';
import type { OnProgress } from '@/shared/utils/batches';
import { localDay } from '@/shared/utils/days';

import { countRecords, lastBackupDay } from '../infrastructure/backupQueries';
import { permittedOf } from './permitted';

/** The file's text in pieces, one record a line. One transaction makes it a true snapshot. */
function writeBackup(
  db: Db,
  profileIds: readonly string[],
  onProgress?: OnProgress,
): Promise<string[]> {
  return db.transaction().execute(async (trx) => {
    const total = await countRecords(trx, profileIds);
    const pieces = [`{"version":${FORMAT},"exportedAt":"${new Date().toISOString()}"`];
    let done = 0;
    let bytes = 0;
    for (const kind of RECORD_KINDS) {
      pieces.push(`,\n"${kind}":[`);
      let separator = '\n';
      for (const id of profileIds) {
        // Sync can clear the flag while this phone keeps its PIN.
        const lock = kind === 'profiles' && (await hasPin(id)) ? { locked: true } : {};
        await RECORD_TABLES[kind].eachBatch(trx, id, (records: RecordOf[]) => {
          const piece =
            separator + records.map((record) => JSON.stringify({ ...record, ...lock })).join(',\n');
          // A backup that could not be restored would be worse than none.
          refuseIfTooLarge((bytes += new TextEncoder().encode(piece).length));
          pieces.push(piece);
          separator = ',\n';
          onProgress?.((done += records.length), total);
        });
      }
      pieces.push(']');
    }
    return [...pieces, '}\n'];
  });
}

/** Gives the profiles that the file holds. A locked one whose PIN is not given is left out. */
export async function createBackup(
  db: Db,
  wanted: readonly Profile[],
  onProgress?: OnProgress,
): Promise<Profile[]> {
  const profiles = await permittedOf(wanted);
  if (profiles.length === 0) return [];
  const ids = profiles.map(({ id }) => id);
  const today = localDay();
  await shareText(`logbook-backup-${today}`, 'json', await writeBackup(db, ids, onProgress));
  await commit(db, async (trx) => {
    for (const id of ids) await lastBackupDay.write(trx, today, id);
  });
  return profiles;
}
