import type { Profile } from '@/features/profiles/domain/profile';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import { afterFailure, NO_TROUBLE, type Account } from '../domain/account';
import {
  accountState,
  deletedNames,
  keptAfterDeletion,
  signedInAccount,
} from '../infrastructure/accountState';
import { accountsOwnLogbook } from './joinLogbook';
import { Unavailable } from './ports';

/** What a person should hear of sync without opening its screen. */
export type SyncNews =
  | { about: NonNullable<Account['trouble']> | 'unfinished' | 'kept' }
  | { about: 'deleted'; names: string[] }
  | { about: 'secondLogbook'; inAccount: Profile };

export const noteFailure = (db: Db, error: unknown): Promise<void> =>
  commit(db, async (trx) => {
    const account = await signedInAccount(trx);
    if (!account) return;
    await accountState.write(trx, afterFailure(account, error instanceof Unavailable, Date.now()));
  });

/** The most pressing news. Only a profile that syncs is told of trouble. */
export async function syncNewsFor(db: Db, profile: Profile): Promise<SyncNews | null> {
  const account = await accountState.read(db);
  if (!account) return null;
  if (await keptAfterDeletion.read(db, profile.id)) return { about: 'kept' };
  if (account.choices[profile.id]) {
    if (account.unfinished && account.signInId) return { about: 'unfinished' };
    if (account.trouble) return { about: account.trouble };
  }
  const names = await deletedNames.read(db);
  if (names) return { about: 'deleted', names };
  const settled = account.signInId && !account.unfinished;
  const inAccount = settled && (await accountsOwnLogbook(db, account, profile));
  return inAccount ? { about: 'secondLogbook', inAccount } : null;
}

export const dismissTrouble = (db: Db): Promise<void> =>
  commit(db, async (trx) => {
    const account = await accountState.read(trx);
    if (account) await accountState.write(trx, { ...account, ...NO_TROUBLE });
  });
