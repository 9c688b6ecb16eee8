import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import { accountState, signedInAccount } from '../infrastructure/accountState';
import { tokenStore } from '../infrastructure/tokenStore';
import { SessionEnded, syncClient } from './ports';

export interface Session {
  signInId: string;
  token: string;
}

/** Works offline too: the token is forgotten here whether or not the server hears of it. */
export async function forgetToken(): Promise<void> {
  const token = await tokenStore.read();
  if (!token) return;
  await tokenStore.clear();
  syncClient
    .get()
    .signOut(token)
    .catch(() => undefined);
}

/** Signs out of sync on this phone. The logbook is not touched. */
export async function leaveSession(db: Db, signInId: string, trouble?: 'signedOut'): Promise<void> {
  const left = await commit(db, async (trx) => {
    const account = await signedInAccount(trx, signInId);
    if (account) await accountState.write(trx, { ...account, signInId: undefined, trouble });
    return account !== null;
  });
  if (left) await forgetToken();
}

/** Does nothing without an account. A token that is refused, or has gone missing, signs out. */
export async function withSession(
  db: Db,
  work: (session: Session) => Promise<void>,
): Promise<void> {
  const account = await signedInAccount(db);
  if (!account) return;
  try {
    const token = await tokenStore.read();
    if (!token) throw new SessionEnded();
    await work({ signInId: account.signInId, token });
  } catch (error) {
    if (!(error instanceof SessionEnded)) throw error;
    await leaveSession(db, account.signInId, 'signedOut');
    if (!account.deletionUnconfirmed) throw error;
    throw new SessionEnded(
      'Your account has been deleted. The logbook on this phone is still here.',
    );
  }
}
