import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { Refusal } from '@/shared/utils/errors';

import { syncedProfileIds, type Account } from '../domain/account';
import type { SignInReply } from '../domain/protocol';
import { mayBeSamePerson } from '../domain/samePerson';
import { accountState } from '../infrastructure/accountState';
import { googleSignIn } from '../infrastructure/googleSignIn';
import { SYNC_SETTINGS } from '../infrastructure/settings';
import { tokenStore } from '../infrastructure/tokenStore';
import { liveIds } from '../infrastructure/unsentFlags';
import { storeChoice } from './chooseProfile';
import { syncClient } from './ports';
import { signOut } from './signOut';
import { forgetSyncProblem, syncNow, useSyncActivity } from './syncNow';

/** Such a profile is not sent: the person is asked first whether the account's is theirs. */
const mayBeSecondLogbook = (
  open: { id: string; name: string },
  inAccount: SignInReply['profiles'],
): boolean =>
  !inAccount.some(({ id }) => id === open.id) &&
  inAccount.some((other) => mayBeSamePerson(other, open));

/**
 * Turns sync on for the open profile, and for those that synced with this same account before.
 * A profile deleted while signed out is fetched again, not deleted from the account.
 * Gives false when the person cancels.
 */
export async function signIn(db: Db, openProfileId?: string): Promise<boolean> {
  const proof = await googleSignIn(SYNC_SETTINGS);
  if (!proof) return false;
  const { token, userId, email, profiles } = await syncClient.get().signIn(proof);
  await tokenStore.write(token);
  await commit(db, async (trx) => {
    const before = await accountState.read(trx);
    const here = await liveIds(trx, 'profiles');
    const same = before?.userId === userId ? before : undefined;
    const resumed = same ? syncedProfileIds(same) : [];
    const choices = Object.fromEntries(
      resumed.filter((id) => here.has(id)).map((id) => [id, true]),
    );
    const account: Account = {
      userId,
      email,
      signInId: newId(),
      cursor: 0,
      state: same?.state,
      choices,
    };
    const open = (await listProfiles(trx)).find(({ id }) => id === openProfileId);
    if (open && !mayBeSecondLogbook(open, profiles)) await storeChoice(trx, account, open.id, true);
    else await accountState.write(trx, account);
  });
  forgetSyncProblem();
  return true;
}

/** Brings an account's logbooks to a phone that has none. If none arrives, it stays signed out. */
export async function signInOnNewPhone(db: Db): Promise<void> {
  if (!(await signIn(db))) return;
  await syncNow(db);
  if ((await liveIds(db, 'profiles')).size > 0) return;
  const activity = useSyncActivity.getState();
  await signOut(db);
  throw new Refusal(
    activity.status === 'error'
      ? activity.problem
      : 'This account has no logbook yet. Create a profile first, then sign in from Settings.',
  );
}
