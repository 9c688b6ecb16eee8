import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { markDeleted } from '@/shared/records/record';
import type { OnProgress } from '@/shared/utils/batches';
import { localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { liveSizeOf, sizeOf, type Backup, type Logbook } from '../domain/backup';
import { noChanges, type RestoreMode, type ChangeCounts } from '../domain/changes';
import { lastBackupDay } from '../infrastructure/backupQueries';
import { addToCopy, discardCopy } from '../infrastructure/replaceCopy';
import { permittedOf } from './permitted';
import { planRestore } from './planRestore';

/** The part of a backup that may be restored here. */
export interface PreparedRestore extends Backup {
  /** The names of the locked profiles whose PIN was not given. */
  leftOut: string[];
  /** The file's profiles that are not on this phone. */
  absentIds: string[];
  /** What Replace would do, if any of the profiles is already here. */
  replacing?: ChangeCounts;
}

function progressOver(
  logbooks: readonly Logbook[],
  onProgress?: OnProgress,
): (count: number) => void {
  const total = logbooks.reduce((sum, logbook) => sum + sizeOf(logbook), 0);
  let done = 0;
  return (count) => onProgress?.((done += count), total);
}

/** Asks for the PIN of each locked profile that the file would touch. It changes nothing. */
export async function prepareRestore(
  db: Db,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<PreparedRestore> {
  const filed = new Set(backup.logbooks.map(({ profile }) => profile.id));
  const here = (await listProfiles(db)).filter(({ id }) => filed.has(id));
  const permitted = await permittedOf(here);
  const refused = here.filter((profile) => !permitted.includes(profile));
  const isAmong = (profiles: { id: string }[], logbook: Logbook): boolean =>
    profiles.some(({ id }) => id === logbook.profile.id);

  const logbooks = backup.logbooks.filter((logbook) => !isAmong(refused, logbook));
  if (logbooks.length === 0) throw new Refusal('A locked profile is restored only with its PIN.');

  const replaced = logbooks.filter((logbook) => isAmong(permitted, logbook));
  const counts = noChanges();
  const advance = progressOver(replaced, onProgress);
  for (const logbook of replaced)
    await planRestore(db, logbook, { mode: 'replace', counts, advance });
  const absent = logbooks.filter((logbook) => !replaced.includes(logbook));
  for (const logbook of absent) counts.added += liveSizeOf(logbook);
  return {
    ...backup,
    logbooks,
    leftOut: refused.map(({ name }) => name),
    absentIds: absent.map(({ profile }) => profile.id),
    replacing: replaced.length > 0 ? counts : undefined,
  };
}

/** All of it happens, the copy for Undo included, or none of it. */
export function restoreBackup(
  db: Db,
  { logbooks, exportedAt }: PreparedRestore,
  mode: RestoreMode,
  onProgress?: OnProgress,
): Promise<ChangeCounts> {
  return commit(db, async (trx) => {
    const existing = new Set((await listProfiles(trx)).map(({ id }) => id));
    if (mode === 'replace') for (const id of existing) await discardCopy(trx, id);

    const counts = noChanges();
    const advance = progressOver(logbooks, onProgress);
    for (const logbook of logbooks) {
      const { id } = logbook.profile;
      await planRestore(trx, logbook, {
        mode,
        counts,
        advance,
        async take(kind, changes) {
          await RECORD_TABLES[kind].put(
            trx,
            changes.map(({ after }) => after),
          );
          if (!existing.has(id)) {
            if (kind === 'profiles')
              await lastBackupDay.write(trx, localDay(Date.parse(exportedAt)), id);
          } else if (mode === 'replace') {
            const copies = changes.map(({ before, after }) => ({
              before: before ?? (after.deleted ? after : markDeleted(after)),
              replacedAt: after.updatedAt,
            }));
            await addToCopy(trx, id, kind, copies);
          }
        },
      });
    }
    return counts;
  });
}
