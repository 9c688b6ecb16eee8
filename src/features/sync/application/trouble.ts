import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import { afterFailure, NO_TROUBLE, type Account } from '../domain/account';
import { accountState, signedInAccount } from '../infrastructure/accountState';
import { Unavailable } from './ports';

export const noteFailure = (db: Db, error: unknown): Promise<void> =>
  commit(db, async (trx) => {
    const account = await signedInAccount(trx);
    if (!account) return;
    await accountState.write(trx, afterFailure(account, error instanceof Unavailable, Date.now()));
  });

/** Only a profile that syncs is told. */
export async function troubleFor(
  db: Db,
  profileId: string,
): Promise<NonNullable<Account['trouble']> | null> {
  const account = await accountState.read(db);
  return (account?.choices[profileId] && account.trouble) || null;
}

export const dismissTrouble = (db: Db): Promise<void> =>
  commit(db, async (trx) => {
    const account = await accountState.read(trx);
    if (account) await accountState.write(trx, { ...account, ...NO_TROUBLE });
  });
