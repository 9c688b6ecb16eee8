import { deleteAllData } from '@/features/profiles/application/deleteData';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { Refusal } from '@/shared/utils/errors';

import { accountState, signedInAccount } from '../infrastructure/accountState';
import { tokenStore } from '../infrastructure/tokenStore';
import { SessionEnded, syncClient } from './ports';
import { withSession } from './session';
import { forgetSyncProblem } from './syncNow';

/**
 * Nothing on the phone changes until the server has confirmed.
 * With `alsoOnPhone`, call `requestAccessToAll` first.
 */
export async function deleteAccount(
  db: Db,
  { alsoOnPhone }: { alsoOnPhone: boolean },
): Promise<void> {
  try {
    if (!(await signedInAccount(db))) throw new SessionEnded();
    await withSession(db, ({ token }) => syncClient.get().deleteAccount(token));
  } catch (error) {
    if (!(error instanceof SessionEnded)) throw error;
    throw new Refusal(
      'This phone was already signed out, so nothing was deleted now. Sign in to delete the account.',
    );
  }
  await tokenStore.clear();
  if (alsoOnPhone) await deleteAllData(db);
  else await commit(db, (trx) => accountState.clear(trx));
  forgetSyncProblem();
}
