import type { Profile } from '@/features/profiles/domain/profile';
import { forEachKind, FORMAT, type RecordOf } from '@/features/records/domain/kinds';
import { countStored } from '@/features/records/infrastructure/logbookSize';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { shareWritten } from '@/shared/files/shareFile';
import { RECORD_KINDS } from '@/shared/records/record';
import type { OnProgress } from '@/shared/utils/batches';
import { localDay } from '@/shared/utils/days';
import { explainError, Refusal } from '@/shared/utils/errors';

import { sizeFault, totalOf } from '../domain/limits';
import { lastBackupDay, markBackedUp, newestReadingRow } from '../infrastructure/backupQueries';
import { permittedOf } from './permitted';

/** Writes one record a line. */
async function writeBackup(
  trx: Trx,
  profileIds: readonly string[],
  append: (piece: string) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const total = await countStored(trx, profileIds);
  const advice = profileIds.length > 1 ? ' Back up one profile at a time.' : '';
  const sizes = forEachKind(() => ({ count: 0, bytes: 0 }));
  append(`{"version":${FORMAT},"exportedAt":"${new Date().toISOString()}"`);
  for (const kind of RECORD_KINDS) {
    append(`,\n"${kind}":[`);
    const size = sizes[kind];
    for (const id of profileIds) {
      await RECORD_TABLES[kind].eachBatch(trx, id, (records: RecordOf[]) => {
        const lines = records.map((record) => JSON.stringify(record));
        const piece = `${size.count > 0 ? ',' : ''}\n${lines.join(',\n')}`;
        size.count += records.length;
        size.bytes += new TextEncoder().encode(piece).length;
        // A backup that could not be restored would be worse than none.
        const fault = sizeFault(sizes);
        if (fault) throw new Refusal(fault + advice);
        append(piece);
        onProgress?.(totalOf(Object.values(sizes)).count, total);
      });
    }
    append(']');
  }
  append('}\n');
}

export interface CreatedBackup {
  /** The profiles that the file holds. A locked one whose PIN is not given is left out. */
  profiles: Profile[];
  /** Why the backup could not be noted as the last one. The file is whole all the same. */
  unnoted?: string;
}

export async function createBackup(
  db: Db,
  wanted: readonly Profile[],
  onProgress?: OnProgress,
): Promise<CreatedBackup> {
  const profiles = await permittedOf(wanted);
  if (profiles.length === 0) return { profiles };
  const ids = profiles.map(({ id }) => id);
  const today = localDay();
  let newestRow = 0;
  await shareWritten(`logbook-backup-${today}`, 'json', (append) =>
    // One transaction makes the file a true snapshot.
    db.transaction().execute(async (trx) => {
      newestRow = await newestReadingRow(trx);
      await writeBackup(trx, ids, append, onProgress);
    }),
  );
  const unnoted = await commit(db, async (trx) => {
    for (const id of ids) {
      await lastBackupDay.write(trx, today, id);
      await markBackedUp(trx, id, newestRow);
    }
  }).then(() => undefined, explainError);
  return { profiles, unnoted };
}
