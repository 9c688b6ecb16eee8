import { requestAccessToEach } from '@/features/profiles/application/access';
import type { Profile } from '@/features/profiles/domain/profile';
import { lockOf, withLock } from '@/features/profiles/domain/travellingLock';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { listMedicines } from '@/features/medicines/infrastructure/medicineTable';
import { STORED_KINDS, type RecordOf } from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { asFreshEdit } from '@/shared/records/parts';
import { RECORD_KINDS, type RecordKind, type Stamp } from '@/shared/records/record';

import { copyMadeAt, discardCopy, eachPieceOfCopy } from '../infrastructure/replaceCopy';

interface LastReplace {
  at: Stamp;
  profiles: Profile[];
}

/** The Replace that can still be undone: the open profile's if it has one, or else the latest. */
export async function findLastReplace(db: Db, openId?: string): Promise<LastReplace | null> {
  const copies: { at: Stamp; profile: Profile }[] = [];
  for (const profile of await listProfiles(db)) {
    const at = await copyMadeAt(db, profile.id);
    if (at) copies.push({ at, profile });
  }
  const own = copies.find(({ profile }) => profile.id === openId);
  const at =
    own?.at ??
    copies
      .map((copy) => copy.at)
      .sort()
      .at(-1);
  const profiles = copies.filter((copy) => copy.at === at).map(({ profile }) => profile);
  return at ? { at, profiles } : null;
}

const isProfile = (record: RecordOf | undefined): record is Profile =>
  record !== undefined && 'locked' in record;

/** Undo leaves a profile's lock as it is now. */
const withLockOf = <Version extends RecordOf>(
  local: Version | undefined,
  wanted: Version,
): Version =>
  isProfile(local) && isProfile(wanted) ? (withLock(wanted, lockOf(local)) as Version) : wanted;

async function putBack<Kind extends RecordKind>(
  trx: Trx,
  profile: Profile,
  kind: Kind,
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const medicines = new Set((await listMedicines(trx, profile.id)).map(({ id }) => id));
  await eachPieceOfCopy(trx, profile.id, kind, async (copies) => {
    const locals = await table.find(
      trx,
      copies.map(({ before }) => before.id),
    );
    const edits = copies.flatMap(({ before, replacedAt }): RecordOf<Kind>[] => {
      const local = locals.get(before.id);
      const editedSince = local && local.updatedAt > replacedAt;
      const orphan = 'medicineId' in before && !medicines.has(before.medicineId);
      if (editedSince || orphan) return [];
      const edit = asFreshEdit(STORED_KINDS[kind].parts, local, withLockOf(local, before));
      return edit === local ? [] : [edit];
    });
    await table.put(trx, edits);
  });
}

/** Puts back what the last Replace changed. Whatever was added or edited since then stays. */
export async function undoReplace(db: Db, openId?: string): Promise<boolean> {
  const last = await findLastReplace(db, openId);
  if (!last || !(await requestAccessToEach(last.profiles))) return false;
  await commit(db, async (trx) => {
    for (const profile of last.profiles) {
      for (const kind of RECORD_KINDS) await putBack(trx, profile, kind);
      await discardCopy(trx, profile.id);
    }
  });
  return true;
}
