import type { Profile } from '@/features/profiles/domain/profile';
import { lockOf, vouchesFor, withLock } from '@/features/profiles/domain/travellingLock';
import {
  medicineOf,
  mergeRecords,
  STORED_KINDS,
  type RecordOf,
} from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import type { Db } from '@/shared/db/tables';
import { asFreshEdit } from '@/shared/records/parts';
import {
  isLive,
  markDeleted,
  ownerOf,
  RECORD_KINDS,
  type RecordKind,
} from '@/shared/records/record';
import type { OnProgress } from '@/shared/utils/batches';
import { sameData } from '@/shared/utils/canonicalJson';

import { InvalidBackup, liveSizeOf, type Backup } from '../domain/backup';
import {
  countChange,
  noChanges,
  type Change,
  type ChangeCounts,
  type RestoreMode,
} from '../domain/changes';
import { eachBatchOfIds } from '../infrastructure/backupQueries';

interface Planning {
  mode: RestoreMode;
  /** Gets the changes a batch at a time, in an order that is safe to write. */
  take?: <Kind extends RecordKind>(kind: Kind, changes: Change<Kind>[]) => Promise<void>;
  /** The batches that this phone holds just as the file does. They are passed over, and added to. */
  identical: Set<string>;
  onProgress?: OnProgress;
}

const CHILD_KINDS = RECORD_KINDS.filter((kind) => kind !== 'profiles');

/** Works out what restoring the backup's `logbooks` does. The preview and the restore both use it. */
export async function planRestore(
  db: Db,
  backup: Backup,
  { mode, identical, ...planning }: Planning,
): Promise<ChangeCounts> {
  const counts = noChanges();
  const profileIds = backup.logbooks.map(({ profile }) => profile.id);
  const known = await RECORD_TABLES.profiles.find(db, profileIds);
  const restored = new Set<string>();
  const deletedMedicines = new Set<string | undefined>();
  const returningMedicines = new Set<string | undefined>();

  async function take<Kind extends RecordKind>(kind: Kind, all: Change<Kind>[]): Promise<void> {
    const changes = all.filter(({ before, after }) => !sameData(before, after));
    for (const change of changes) countChange(counts, change);
    if (changes.length > 0) await planning.take?.(kind, changes);
  }

  function settle<Kind extends RecordKind>(
    kind: Kind,
    local: RecordOf<Kind> | undefined,
    filed: RecordOf<Kind>,
  ): RecordOf<Kind> {
    // Newer answers outlive a Replace, or this morning's dose would be asked for again.
    const answered = kind === 'doseEvents' && local && !returningMedicines.has(medicineOf(filed));
    if (mode === 'replace' && known.has(ownerOf(filed)) && !answered)
      return asFreshEdit(STORED_KINDS[kind].parts, local, filed);
    return local ? mergeRecords(kind, local, filed) : filed;
  }

  function settleProfile(filed: Profile): Change<'profiles'> {
    const before = known.get(filed.id);
    const after = settle('profiles', before, filed);
    // A lock never counts as a fresh edit, or an old PIN would displace the account's.
    const keepsOwn =
      isLive(before) && (before.pinHash || vouchesFor(lockOf(before), lockOf(filed)));
    return {
      before,
      after: isLive(after) ? withLock(after, lockOf(keepsOwn ? before : filed)) : after,
    };
  }

  /** A dose answer goes only with its medicine. */
  async function removeUnfiled(kind: RecordKind, profileId: string): Promise<void> {
    const byMedicine = STORED_KINDS[kind].parents.some((link) => link.kind === 'medicines');
    const stays = (key: string): boolean =>
      byMedicine ? backup.holdsLiveMedicine(key) : backup.holds(kind, key);
    await eachBatchOfIds(db, kind, profileId, byMedicine ? 'medicineId' : 'id', async (rows) => {
      const ids = rows.flatMap(([id, key]) => (stays(key) ? [] : id));
      if (ids.length === 0) return;
      const unfiled: RecordOf[] = [...(await RECORD_TABLES[kind].find(db, ids)).values()];
      await take(
        kind,
        unfiled.filter(isLive).map((before) => ({ before, after: markDeleted(before) })),
      );
    });
  }

  /** Gives the number of records that this phone holds just as the file does. */
  async function settleBatch<Kind extends RecordKind>(
    kind: Kind,
    batch: RecordOf<Kind>[],
  ): Promise<number> {
    const locals = await RECORD_TABLES[kind].find(
      db,
      batch.map((record) => record.id),
    );
    const changes: Change<Kind>[] = [];
    let same = 0;
    for (const filed of batch) {
      const before = locals.get(filed.id);
      if (before && ownerOf(before) !== ownerOf(filed)) {
        throw new InvalidBackup('It holds a record of another profile on this phone.');
      }
      if (sameData(before, filed)) {
        same += 1;
        continue;
      }
      if (deletedMedicines.has(medicineOf(filed))) {
        counts.leftDeleted += 1;
        continue;
      }
      const after = settle(kind, before, filed);
      if (kind === 'medicines' && after.deleted) deletedMedicines.add(filed.id);
      if (kind === 'medicines' && !isLive(before)) returningMedicines.add(filed.id);
      if (after.deleted && !filed.deleted) counts.leftDeleted += 1;
      changes.push({ before, after });
    }
    await take(kind, changes);
    return same;
  }

  for (const logbook of backup.logbooks) {
    const change = settleProfile(logbook.profile);
    if (change.after.deleted) {
      counts.leftDeleted += liveSizeOf(logbook);
      continue;
    }
    restored.add(change.after.id);
    await take('profiles', [change]);
    if (mode !== 'replace' || !isLive(change.before)) continue;
    // Children first, or they would go with their parent and be missing from the copy for Undo.
    for (const kind of [...CHILD_KINDS].reverse()) await removeUnfiled(kind, change.after.id);
  }
  let done = profileIds.length;
  for (const kind of restored.size > 0 ? CHILD_KINDS : []) {
    await backup.eachBatch(kind, async (batch: RecordOf[]) => {
      const name = `${kind} ${batch[0]?.id}`;
      const wanted = batch.filter((record) => restored.has(ownerOf(record)));
      if (!identical.has(name) && (await settleBatch(kind, wanted)) === batch.length) {
        identical.add(name);
      }
      planning.onProgress?.((done += batch.length), backup.size);
    });
  }
  return counts;
}
