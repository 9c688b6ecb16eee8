import { requestAccess } from '@/features/profiles/application/access';
import type { Profile } from '@/features/profiles/domain/profile';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';

import type { Account } from '../domain/account';
import {
  accountState,
  followsCursor,
  keptAfterDeletion,
  newlyChosen,
  signedInAccount,
} from '../infrastructure/accountState';
import { markUnsent } from '../infrastructure/unsentFlags';

/** What was marked as sent may have gone to another account, so turning on sends all of it. */
export async function storeChoice(
  trx: Trx,
  account: Account,
  profileId: string,
  on: boolean,
): Promise<void> {
  if (on && !account.choices[profileId]) {
    await markUnsent(trx, [profileId]);
    await followsCursor.clear(trx, profileId);
    await keptAfterDeletion.clear(trx, profileId);
    await newlyChosen.write(trx, true, profileId);
  }
  await accountState.write(trx, { ...account, choices: { ...account.choices, [profileId]: on } });
}

/** Turns one profile's sync on or off, after its PIN. */
export async function chooseProfile(db: Db, profile: Profile, on: boolean): Promise<void> {
  if (!(await requestAccess(profile))) return;
  await commit(db, async (trx) => {
    const account = await signedInAccount(trx);
    if (account) await storeChoice(trx, account, profile.id, on);
  });
}
