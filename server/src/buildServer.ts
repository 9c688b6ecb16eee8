import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyError, type FastifyInstance } from 'fastify';

import { MINUTE_MS } from '@/shared/utils/days';

import { ApiError } from './apiError';
import type { Config } from './config';
import type { Database } from './db/tables';
import { addAccountRoutes, addOpenRoutes } from './routes';

const SMALL_BODY_BYTES = 16 * 1024;

/** A database error's message can quote a row, so only its code and its frames are logged. */
const withoutMessage = ({ name, code, stack = '' }: FastifyError): object => ({
  name,
  code,
  frames: stack.split('\n').filter((line) => line.startsWith('    at ')),
});

export async function buildServer(db: Database, config: Config): Promise<FastifyInstance> {
  const app = fastify({
    logger: true,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
  });

  // Any origin may call: there are no cookies, so a page can use only a token that it holds.
  await app.register(cors, { methods: ['POST', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, { global: false, max: config.REQUESTS_PER_ADDRESS });
  app.addHook('onRequest', app.rateLimit());

  app.addHook('onSend', async (_, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }),
  );
  app.setNotFoundHandler(() => Promise.reject(new ApiError(404, 'No such route')));
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode = 500, message } = error;
    const foreseen = statusCode < 500 || error instanceof ApiError;
    if (!foreseen) request.log.error({ fault: withoutMessage(error) });
    return reply.code(statusCode).send({ error: foreseen ? message : 'The server has a fault' });
  });

  addOpenRoutes(app, db, config);
  await app.register(async (scope) => addAccountRoutes(scope, db, config));
  return app;
}
