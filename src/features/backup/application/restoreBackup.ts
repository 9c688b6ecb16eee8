import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { mergeRecords, type RecordOf } from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { isLive, ownerOf } from '@/shared/records/record';
import type { OnProgress } from '@/shared/utils/batches';
import { localDay } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { liveSizeOf, type Backup, type Logbook } from '../domain/backup';
import type { ChangeCounts, RestoreMode } from '../domain/changes';
import {
  firstUnbackedDay,
  lastBackupDay,
  markBackedUp,
  newestReadingRow,
  rowsWritten,
} from '../infrastructure/backupQueries';
import { copyMadeAt, startCopy } from '../infrastructure/replaceCopy';
import { mayRestoreOver } from './permitted';
import { planRestore } from './planRestore';

/** The part of a backup that may be restored here. */
export interface PreparedRestore extends Backup {
  /** The names of the locked profiles whose PIN was not given. */
  leftOut: string[];
  /** The file's profiles that are not on this phone. */
  absentIds: string[];
  /** Those of them that were deleted after the file last changed them, which Merge leaves deleted. */
  deletedIds: string[];
  /** What Replace would do, if any of the profiles is already here. */
  replacing?: ChangeCounts;
  /** Whether one of those profiles can still undo an earlier Replace. */
  hasUndo: boolean;
  /** What the preview found to be the same. It holds for as long as nothing is written. */
  compared: { rowsWritten: number; identical: Set<string> };
}

const idOf = ({ profile }: Logbook): string => profile.id;

/** Asks for the PIN of each locked profile that the file would touch. It changes nothing. */
export async function prepareRestore(
  db: Db,
  backup: Backup,
  onProgress?: OnProgress,
): Promise<PreparedRestore> {
  const known = await RECORD_TABLES.profiles.find(db, backup.logbooks.map(idOf));
  const replaced: Logbook[] = [];
  const absent: Logbook[] = [];
  const leftOut: string[] = [];
  for (const logbook of backup.logbooks) {
    const here = known.get(idOf(logbook));
    if (!isLive(here)) absent.push(logbook);
    else if (await mayRestoreOver(here, logbook.profile)) replaced.push(logbook);
    else leftOut.push(here.name);
  }
  const logbooks = backup.logbooks.filter(
    (each) => replaced.includes(each) || absent.includes(each),
  );
  if (logbooks.length === 0) throw new Refusal('A locked profile is restored only with its PIN.');

  const compared = { rowsWritten: await rowsWritten(db), identical: new Set<string>() };
  const counts = await planRestore(
    db,
    { ...backup, logbooks: replaced },
    { mode: 'replace', identical: compared.identical, onProgress },
  );
  for (const logbook of absent) counts.added += liveSizeOf(logbook);
  const copies = await Promise.all(replaced.map((logbook) => copyMadeAt(db, idOf(logbook))));
  return {
    ...backup,
    logbooks,
    leftOut,
    absentIds: absent.map(idOf),
    deletedIds: absent.filter((logbook) => staysDeleted(logbook, known)).map(idOf),
    replacing: replaced.length > 0 ? counts : undefined,
    hasUndo: copies.some(Boolean),
    compared,
  };
}

function staysDeleted({ profile }: Logbook, markers: Map<string, RecordOf<'profiles'>>): boolean {
  const marker = markers.get(profile.id);
  return marker !== undefined && mergeRecords('profiles', marker, profile).deleted;
}

/** All of it happens, the copy for Undo included, or none of it. */
export function restoreBackup(
  db: Db,
  { compared, ...backup }: PreparedRestore,
  mode: RestoreMode,
  onProgress?: OnProgress,
): Promise<ChangeCounts> {
  return commit(db, async (trx) => {
    const untouched = (await rowsWritten(trx)) === compared.rowsWritten;
    const existing = new Set((await listProfiles(trx)).map(({ id }) => id));
    // After a Merge, readings that only this phone had are still in no file.
    const uncovered = new Set<string>();
    for (const id of mode === 'merge' ? existing : []) {
      if (await firstUnbackedDay(trx, id)) uncovered.add(id);
    }

    const addToCopy = startCopy(trx);
    const counts = await planRestore(trx, backup, {
      mode,
      identical: new Set(untouched ? compared.identical : []),
      onProgress,
      async take(kind, changes) {
        await RECORD_TABLES[kind].put(
          trx,
          changes.map(({ after }) => after),
        );
        if (mode === 'merge') return;
        await addToCopy(
          kind,
          changes.filter(
            ({ before, after }) => existing.has(ownerOf(after)) && [before, after].some(isLive),
          ),
        );
      },
    });

    const filed = backup.logbooks.map(idOf);
    for (const { id } of (await listProfiles(trx)).filter((each) => filed.includes(each.id))) {
      if (!uncovered.has(id)) await markBackedUp(trx, id, await newestReadingRow(trx));
      if (existing.has(id)) continue;
      await lastBackupDay.write(trx, localDay(Date.parse(backup.exportedAt)), id);
    }
    return counts;
  });
}
