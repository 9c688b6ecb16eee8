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
import { batchesOf } from '@/shared/utils/batches';
import { sameData } from '@/shared/utils/canonicalJson';

import { InvalidBackup, liveSizeOf, sizeOf, type Logbook } from '../domain/backup';
import { countChange, type Change, type RestoreMode, type ChangeCounts } from '../domain/changes';

interface Planning {
  mode: RestoreMode;
  counts: ChangeCounts;
  /** Gets the changes a batch at a time, in an order that is safe to write. */
  take?: <Kind extends RecordKind>(kind: Kind, changes: Change<Kind>[]) => Promise<void>;
  /** Gets the number of the file's records that have just been dealt with. */
  advance: (count: number) => void;
}

/** Works out what a restore does to one profile. The preview and the restore itself both use it. */
export async function planRestore(db: Db, logbook: Logbook, planning: Planning): Promise<void> {
  const { mode, counts } = planning;
  const { id } = logbook.profile;
  const here = (await RECORD_TABLES.profiles.find(db, [id])).get(id);
  // The lock of a profile that is already here belongs to this phone.
  const profile = isLive(here) ? { ...logbook.profile, locked: here.locked } : logbook.profile;
  const records = { ...logbook.records, profiles: [profile] };
  const deletedMedicines = new Set<string | undefined>();
  const returningMedicines = new Set<string | undefined>();

  async function take<Kind extends RecordKind>(kind: Kind, changes: Change<Kind>[]): Promise<void> {
    for (const change of changes) countChange(counts, change);
    if (changes.length > 0) await planning.take?.(kind, changes);
  }

  function removeUnless(kind: RecordKind, stays: (record: RecordOf) => boolean): Promise<void> {
    return RECORD_TABLES[kind].eachBatch(db, id, (batch: RecordOf[]) =>
      take(
        kind,
        batch.flatMap((before) =>
          before.deleted || stays(before) ? [] : { before, after: markDeleted(before) },
        ),
      ),
    );
  }

  function settle<Kind extends RecordKind>(
    kind: Kind,
    local: RecordOf<Kind> | undefined,
    filed: RecordOf<Kind>,
  ): RecordOf<Kind> {
    // Newer answers outlive a Replace, or this morning's dose would be asked for again.
    const answered = kind === 'doseEvents' && local && !returningMedicines.has(medicineOf(filed));
    if (mode === 'replace' && here && !answered)
      return asFreshEdit(STORED_KINDS[kind].parts, local, filed);
    return local ? mergeRecords(kind, local, filed) : filed;
  }

  async function settleBatch<Kind extends RecordKind>(
    kind: Kind,
    batch: RecordOf<Kind>[],
  ): Promise<void> {
    const locals = await RECORD_TABLES[kind].find(
      db,
      batch.map((record) => record.id),
    );
    const changes: Change<Kind>[] = [];
    for (const filed of batch) {
      const before = locals.get(filed.id);
      if (before && ownerOf(before) !== id) {
        throw new InvalidBackup('It holds a record of another profile on this phone.');
      }
      if (deletedMedicines.has(medicineOf(filed))) {
        counts.leftDeleted += 1;
        continue;
      }
      const after = before && sameData(before, filed) ? before : settle(kind, before, filed);
      if (kind === 'medicines' && after.deleted) deletedMedicines.add(filed.id);
      if (kind === 'medicines' && before?.deleted !== false) returningMedicines.add(filed.id);
      if (after.deleted && !filed.deleted) counts.leftDeleted += 1;
      if (after !== before && !(before && sameData(before, after))) changes.push({ before, after });
    }
    await take(kind, changes);
    planning.advance(batch.length);
  }

  if (settle('profiles', here, profile).deleted) {
    counts.leftDeleted += liveSizeOf(logbook);
    planning.advance(sizeOf(logbook));
    return;
  }
  if (mode === 'replace' && isLive(here)) {
    const idsOf = (list: RecordOf[]): Set<string | undefined> =>
      new Set(list.map((record) => record.id));
    const keptMedicines = idsOf(records.medicines.filter(isLive));
    await removeUnless('doseEvents', (dose) => keptMedicines.has(medicineOf(dose)));
    for (const kind of RECORD_KINDS.filter((each) => STORED_KINDS[each].parents.length === 1)) {
      const filed = idsOf(records[kind]);
      await removeUnless(kind, (record) => filed.has(record.id));
    }
  }
  for (const kind of RECORD_KINDS) {
    for (const batch of batchesOf<RecordOf>(records[kind])) await settleBatch(kind, batch);
  }
}
