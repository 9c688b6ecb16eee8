import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { isLive, markDeleted } from '@/shared/records/record';
import { createSignal } from '@/shared/utils/signal';

import { eraseLock, listLockedIds } from '../infrastructure/lockStore';
import { listProfiles, profileTable } from '../infrastructure/profileTable';
import { emptyEveryTable, emptyWriteAheadLog } from '../infrastructure/wipe';

/** Fires after `deleteAllData`, for whatever keeps something outside the database. */
export const dataWiped = createSignal();

/** Also runs at each start: an iPhone's keychain outlives the app, and sync deletes profiles. */
export async function eraseLocksWithoutProfile(db: Db): Promise<void> {
  const lockedIds = await listLockedIds();
  const living = new Set((await listProfiles(db)).map(({ id }) => id));
  for (const id of lockedIds) if (!living.has(id)) await eraseLock(id);
}

/** Its readings, medicines and doses go with it, and reminders follow the commit. */
export async function deleteProfile(db: Db, id: string): Promise<void> {
  await commit(db, async (trx) => {
    const profile = (await profileTable.find(trx, [id])).get(id);
    if (isLive(profile)) await profileTable.put(trx, [markDeleted(profile)]);
  });
  await eraseLock(id);
  await emptyWriteAheadLog(db);
}

/**
 * Leaves no deletion markers, so nothing is deleted from an account or another phone.
 * Call `requestAccessToAll` first.
 */
export async function deleteAllData(db: Db): Promise<void> {
  await commit(db, emptyEveryTable);
  dataWiped.emit();
  await eraseLocksWithoutProfile(db);
  await emptyWriteAheadLog(db);
}
