import { countRecords } from '@/features/records/domain/kinds';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';

import { NO_TROUBLE, syncedProfileIds, type Account } from '../domain/account';
import { accountState, signedInAccount } from '../infrastructure/accountState';
import { markUnsent } from '../infrastructure/unsentFlags';
import { nextRequest } from './nextRequest';
import { OutOfStep, syncClient } from './ports';
import { withSession, type Session } from './session';
import { storeReply } from './storeReply';

/** A step of the sync, which is left out once the person has signed out. */
function step<Result>(
  db: Db,
  { signInId }: Session,
  work: (trx: Trx, account: Account) => Promise<Result>,
): Promise<Result | null> {
  return commit(db, async (trx) => {
    const account = await signedInAccount(trx, signInId);
    return account && work(trx, account);
  });
}

async function exchangePages(db: Db, session: Session): Promise<void> {
  let request = await step(db, session, nextRequest);
  while (request) {
    const sent = request;
    const reply = await syncClient.get().sync(session.token, sent);
    // A page and its cursor are stored together, so a sync can stop at any moment.
    request = await step(db, session, async (trx, before) => {
      const account = await storeReply(trx, before, sent, reply);
      const next = await nextRequest(trx, account);
      if (reply.more || next.cursor < reply.cursor || countRecords(next) > 0) return next;
      await accountState.write(trx, {
        ...account,
        ...NO_TROUBLE,
        deletionUnconfirmed: undefined,
        lastSyncAt: Date.now(),
      });
      return null;
    });
  }
}

async function startAfresh(trx: Trx, account: Account): Promise<void> {
  await markUnsent(trx, syncedProfileIds(account));
  await accountState.write(trx, { ...account, cursor: 0, state: undefined });
}

/** Without the server's word on what it holds, as after an upgrade from version 1, all is sent. */
const startAfreshIfUnsure = async (trx: Trx, account: Account): Promise<void> => {
  if (!account.state) await startAfresh(trx, account);
};

/** Sends and receives until neither side has anything left. */
export function exchangeAll(db: Db): Promise<void> {
  return withSession(db, async (session) => {
    await step(db, session, startAfreshIfUnsure);
    try {
      await exchangePages(db, session);
    } catch (error) {
      // After a sign-out, the fate of a request that was still under way is no news.
      if (!(await signedInAccount(db, session.signInId))) return;
      if (!(error instanceof OutOfStep)) throw error;
      await step(db, session, startAfresh);
      await exchangePages(db, session);
    }
  });
}
