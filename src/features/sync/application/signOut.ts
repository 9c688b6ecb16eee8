import { requestAccessToEach } from '@/features/profiles/application/access';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import type { Db } from '@/shared/db/tables';

import { signedInAccount } from '../infrastructure/accountState';
import { leaveSession } from './session';
import { forgetSyncProblem } from './syncNow';

/** It ends the sync of every profile, so each locked one that syncs is asked for its PIN. */
export async function signOut(db: Db): Promise<void> {
  const account = await signedInAccount(db);
  if (account) {
    const syncing = (await listProfiles(db)).filter(({ id }) => account.choices[id]);
    if (!(await requestAccessToEach(syncing))) return;
    await leaveSession(db, account.signInId);
  }
  forgetSyncProblem();
}
