import { requestAccessToEach } from '@/features/profiles/application/access';
import { deleteAllData } from '@/features/profiles/application/deleteData';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { Refusal } from '@/shared/utils/errors';

import { accountState, signedInAccount } from '../infrastructure/accountState';
import { tokenStore } from '../infrastructure/tokenStore';
import { SessionEnded, syncClient, Unavailable } from './ports';
import { withSession } from './session';
import { forgetSyncProblem } from './syncNow';

const SIGNED_OUT =
  'This phone was already signed out. The account may have been deleted on another phone. Your logbook is still here.';
const UNCONFIRMED =
  'The server could not be reached, so it is not certain that the account was deleted. The logbook on this phone is still here. Try again.';

const noteUnconfirmed = (db: Db): Promise<void> =>
  commit(db, async (trx) => {
    const account = await signedInAccount(trx);
    if (account) await accountState.write(trx, { ...account, deletionUnconfirmed: true });
  });

/**
 * Asks for the PIN of each locked profile that would lose a copy, and gives false without one.
 * Nothing on the phone is deleted until the server has confirmed.
 */
export async function deleteAccount(
  db: Db,
  { alsoOnPhone }: { alsoOnPhone: boolean },
): Promise<boolean> {
  const account = await signedInAccount(db);
  if (!account) throw new Refusal(SIGNED_OUT);
  // A profile whose sync was turned off still has its copy in the account.
  const touched = (await listProfiles(db)).filter(
    ({ id }) => alsoOnPhone || account.choices[id] !== undefined,
  );
  if (!(await requestAccessToEach(touched))) return false;

  try {
    await withSession(db, ({ token }) => syncClient.get().deleteAccount(token));
  } catch (error) {
    if (error instanceof Unavailable) {
      await noteUnconfirmed(db);
      throw new Refusal(UNCONFIRMED);
    }
    if (!(error instanceof SessionEnded)) throw error;
    // After a request whose reply was lost, the token's end is the server's confirmation.
    if (!account.deletionUnconfirmed) throw new Refusal(SIGNED_OUT);
  }
  await tokenStore.clear();
  if (alsoOnPhone) await deleteAllData(db);
  else await commit(db, (trx) => accountState.clear(trx));
  forgetSyncProblem();
  return true;
}
