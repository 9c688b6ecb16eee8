import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';

import type { Account, SignedInAccount } from '../domain/account';

export const accountState = localState<Account>('syncAccount');

/**
 * Set for a profile that has been given everything up to the cursor. It goes when the profile is
 * deleted, so one that comes back, or is newly turned on, is fetched from the start.
 */
export const followsCursor = localState<true>('syncFollowsCursor');

/** Set from when a profile is turned on until the server has answered for it. */
export const newlyChosen = localState<true>('syncNewlyChosen');

/** Set for a profile that another phone deleted while this one had unsent records of it. */
export const keptAfterDeletion = localState<true>('syncKeptAfterDeletion');

/** The profiles that sync has removed from this phone, until someone has been told. */
export const deletedNames = localState<string[]>('syncDeletedNames');

/** With a `signInId`, only while that very sign-in lasts. */
export async function signedInAccount(db: Db, signInId?: string): Promise<SignedInAccount | null> {
  const account = await accountState.read(db);
  const current = account?.signInId;
  if (!current || (signInId && signInId !== current)) return null;
  return { ...account, signInId: current };
}
