import { randomBytes, randomUUID } from 'node:crypto';

import { ApiError } from '../apiError';
import type { Database } from '../db/tables';
import { sha256 } from './sha256';

export interface Session {
  account_id: string;
  token_hash: string;
}

// A token starts with its account's id, so a request can be routed to a shard without a look-up.
const BEARER = /^Bearer (([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.[\w-]{43})$/i;

export const notSignedIn = (): ApiError => new ApiError(401, 'Sign in and send the bearer token');

/** Creates the account at its first sign-in. */
export function openSession(
  db: Database,
  subject: string,
): Promise<{ token: string; userId: string }> {
  return db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('accounts')
      .values({ id: randomUUID(), subject, counter: 0 })
      .onConflict((conflict) => conflict.column('subject').doUpdateSet({ subject }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const token = `${id}.${randomBytes(32).toString('base64url')}`;
    await trx
      .insertInto('sessions')
      .values({ account_id: id, token_hash: sha256(token) })
      .execute();
    return { token, userId: id };
  });
}

export async function findSession(db: Database, authorization: string = ''): Promise<Session> {
  const [, token, accountId] = BEARER.exec(authorization) ?? [];
  if (!token || !accountId) throw notSignedIn();
  return db
    .selectFrom('sessions')
    .selectAll()
    .where((row) => row.and({ account_id: accountId, token_hash: sha256(token) }))
    .executeTakeFirstOrThrow(notSignedIn);
}

export async function endSession(db: Database, session: Session): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((row) => row.and(session))
    .execute();
}

/** Its sessions and records go with it. */
export async function removeAccount(db: Database, accountId: string): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
}
