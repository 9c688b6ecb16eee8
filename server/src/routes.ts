import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import {
  BYTES_PER_REQUEST,
  RELAY_PATH,
  signInRequestSchema,
  type SignInReply,
} from '@/features/sync/domain/protocol';

import { ApiError, parseBody } from './apiError';
import { googleVerifier } from './auth/googleVerifier';
import { RELAY_PAGE } from './auth/relayPage';
import { endSession, findSession, openSession, removeAccount, type Session } from './auth/sessions';
import type { Config } from './config';
import type { Database } from './db/tables';
import { answerSync } from './sync/answerSync';
import { profileNames } from './sync/profileNames';
import { readSyncRequest } from './sync/readSyncRequest';
import { withLedger } from './sync/sqlLedger';

const sessionOf = (request: FastifyRequest): Session => request.getDecorator<Session>('session');

export function addOpenRoutes(app: FastifyInstance, db: Database, config: Config): void {
  const verify = googleVerifier(config);

  app.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });

  app.get(RELAY_PATH, (_, reply) => reply.headers(RELAY_PAGE.headers).send(RELAY_PAGE.html));

  app.post('/auth/google', async ({ body }): Promise<SignInReply> => {
    const { subject, email } = await verify(parseBody(signInRequestSchema, body));
    const session = await openSession(db, subject);
    return { ...session, email, profiles: await profileNames(db, session.userId) };
  });
}

/** Call it in a scope of its own. The token is checked before any body is read. */
export function addAccountRoutes(app: FastifyInstance, db: Database, config: Config): void {
  const countRequest = app.createRateLimit({
    max: config.REQUESTS_PER_ACCOUNT,
    keyGenerator: (request) => sessionOf(request).account_id,
  });
  app.decorateRequest('session');
  app.addHook('onRequest', async (request, reply) => {
    request.setDecorator('session', await findSession(db, request.headers.authorization));
    const count = await countRequest(request);
    if (count.isAllowed || !count.isExceeded) return;
    reply.header('retry-after', count.ttlInSeconds);
    throw new ApiError(429, 'This account has sent too many requests; wait a minute');
  });

  app.post('/sync', { bodyLimit: BYTES_PER_REQUEST }, async (request) => {
    const changes = readSyncRequest(request.body);
    const account = {
      accountId: sessionOf(request).account_id,
      mostBytes: config.MEGABYTES_PER_ACCOUNT * 1024 * 1024,
    };
    return withLedger(db, account, (ledger) => answerSync(ledger, changes, Date.now()));
  });

  app.delete('/session', async (request, reply) => {
    await endSession(db, sessionOf(request));
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await removeAccount(db, sessionOf(request).account_id);
    return reply.code(204).send();
  });
}
