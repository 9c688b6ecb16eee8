import { commit } from '@/shared/db/commit';
import { eraseDamagedFile } from '@/shared/db/damagedFile';
import type { Db } from '@/shared/db/tables';
import { isLive, markDeleted } from '@/shared/records/record';
import { createSignal } from '@/shared/utils/signal';

import { erasePinsExcept, listLockedIds } from '../infrastructure/lockStore';
import { listProfiles, profileTable } from '../infrastructure/profileTable';
import { emptyEveryTable, emptyWriteAheadLog } from '../infrastructure/wipe';

/** Fires after `deleteAllData`, for whatever keeps something outside the database. */
export const dataWiped = createSignal();

/** Holds the connection, so that no transaction is between storing a PIN and naming it. */
export const eraseUnusedPins = (db: Db): Promise<void> =>
  db.connection().execute(async (held) => {
    const profiles = await listProfiles(held);
    for (const id of await listLockedIds()) {
      await erasePinsExcept(id, profiles.find((profile) => profile.id === id)?.pinIds ?? []);
    }
  });

/** Deleted data lingers in these three places. */
async function eraseTraces(db: Db): Promise<void> {
  await eraseUnusedPins(db);
  await emptyWriteAheadLog(db);
  await eraseDamagedFile();
}

/** Its readings, medicines and doses go with it, and reminders follow the commit. */
export async function deleteProfile(db: Db, id: string): Promise<void> {
  await commit(db, async (trx) => {
    const profile = (await profileTable.find(trx, [id])).get(id);
    if (isLive(profile)) await profileTable.put(trx, [markDeleted(profile)]);
  });
  await eraseTraces(db);
}

/**
 * Leaves no deletion markers, so nothing is deleted from an account or another phone.
 * Call `requestAccessToAll` first.
 */
export async function deleteAllData(db: Db): Promise<void> {
  await commit(db, emptyEveryTable);
  dataWiped.emit();
  await eraseTraces(db);
}
