import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import { accountState, followsCursor } from '../infrastructure/accountState';
import { syncNow } from './syncNow';

/** For a phone that has lost records which the account had already sent it. */
export async function fetchAgain(db: Db): Promise<void> {
  const signedIn = await commit(db, async (trx) => {
    const account = await accountState.read(trx);
    if (!account) return false;
    await accountState.write(trx, { ...account, cursor: 0 });
    // A reply that is on its way would move the cursor on again, but not past this.
    for (const id of Object.keys(account.choices)) await followsCursor.clear(trx, id);
    return account.signInId !== undefined;
  });
  if (signedIn) await syncNow(db);
}
