import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { aProfile, aReading } from '@test/logbooks';
import { sql } from 'kysely';

import { sha256 } from '../src/auth/sha256';
import { readConfig } from '../src/config';
import { openDatabase } from '../src/db/openDatabase';
import { startBackend, startProcess } from './support/backend';
import { startProvider } from './support/provider';

describe('accounts', () => {
  let backend;
  before(async () => (backend = await startBackend({ settings: { REQUESTS_PER_ACCOUNT: '20' } })));
  after(() => backend.stop());

  const post = (body) => backend.call('POST', '/auth/google', { body });
  const tryClaims = async (claims, secret) =>
    post({ idToken: await backend.provider.idToken(claims), secret });
  const trySync = (token) => backend.call('POST', '/sync', { token, body: { cursor: 0 } });

  test('the server listens on loopback and is healthy', async () => {
    assert.match(backend.url(), /^http:\/\/127\.0\.0\.1:/);
    assert.deepEqual((await backend.call('GET', '/health')).body, { status: 'ok' });
  });

  test('an account is keyed on the subject, not the address', async () => {
    const first = (await tryClaims({ sub: 'one', email: 'a@example.org' })).body;
    const renamed = (await tryClaims({ sub: 'one', email: 'b@example.org' })).body;
    const other = (await tryClaims({ sub: 'two', email: 'a@example.org' })).body;
    assert.equal(renamed.userId, first.userId);
    assert.notEqual(renamed.token, first.token);
    assert.notEqual(other.userId, first.userId);
  });

  test('first sign-ins at the same moment share one account', async () => {
    const phones = await Promise.all([1, 2, 3, 4].map(() => backend.signIn('twins')));
    assert.equal(new Set(phones.map(({ userId }) => userId)).size, 1);
  });

  for (const [fault, claims] of Object.entries({
    'another audience': { aud: 'somebody-else' },
    'another issuer': { iss: 'elsewhere' },
    'a past expiry': { exp: 1_000_000 },
    'no expiry': { exp: undefined },
    'no subject': { sub: undefined },
  })) {
    test(`an ID token with ${fault} is refused`, async () => {
      assert.equal((await tryClaims(claims)).status, 401);
    });
  }

  test('an ID token without the provider’s signature is refused', async (t) => {
    const stranger = await startProvider();
    t.after(stranger.close);
    const [header, , signature] = (await backend.provider.idToken()).split('.');
    const [, payload] = (await backend.provider.idToken({ sub: 'changed' })).split('.');
    for (const idToken of [
      await stranger.idToken({ iss: backend.provider.url }),
      `${header}.${payload}.${signature}`,
      `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`,
      'nonsense',
    ]) {
      assert.equal((await post({ idToken })).status, 401);
    }
    assert.equal((await post({})).status, 400);
  });

  test('an ID token with a nonce works only with its secret', async () => {
    const nonce = sha256('held by the app');
    assert.equal((await tryClaims({ nonce })).status, 401);
    assert.equal((await tryClaims({ nonce }, 'a guess')).status, 401);
    assert.equal((await tryClaims({}, 'held by the app')).status, 401);
    assert.equal((await tryClaims({ nonce }, 'held by the app')).status, 200);
  });

  test('every account route needs a token that was given out', async () => {
    const [{ token }, other] = [await backend.signIn(), await backend.signIn()];
    const spliced = `${other.userId}.${token.split('.')[1]}`;
    for (const wrong of [undefined, 'nonsense', spliced, sha256(token)]) {
      assert.equal((await trySync(wrong)).status, 401);
      assert.equal((await backend.call('DELETE', '/account', { token: wrong })).status, 401);
      assert.equal((await backend.call('DELETE', '/session', { token: wrong })).status, 401);
    }
  });

  test('signing out ends one token only', async () => {
    const [a, b] = [await backend.signIn('leaver'), await backend.signIn('leaver')];
    assert.equal((await backend.call('DELETE', '/session', a)).status, 204);
    assert.equal((await trySync(a.token)).status, 401);
    assert.equal((await trySync(b.token)).status, 200);
  });

  test('deleting an account ends all its tokens and spares the others', async () => {
    const [a, b] = [await backend.signIn('gone'), await backend.signIn('gone')];
    const neighbour = await backend.signIn();
    const logbook = { profiles: [aProfile()], readings: [aReading()] };
    await a.sync(logbook);
    await neighbour.sync(logbook);

    assert.equal((await backend.call('DELETE', '/account', a)).status, 204);
    assert.equal((await trySync(a.token)).status, 401);
    assert.equal((await trySync(b.token)).status, 401);
    const again = await backend.signIn('gone');
    assert.notEqual(again.userId, a.userId);
    assert.deepEqual((await again.everything()).profiles, []);
    assert.equal((await neighbour.everything()).readings.length, 1);
  });

  test('an account over its request rate is told to wait, and others are not', async () => {
    const { token } = await backend.signIn();
    const answers = [];
    for (let count = 0; count < 42; count++) answers.push(await trySync(token));
    assert.equal(answers[19].status, 200);
    assert.equal(answers.at(-1).status, 429);
    assert.ok(Number(answers.at(-1).headers.get('retry-after')) > 0);
    assert.equal((await trySync((await backend.signIn()).token)).status, 200);
  });

  test('logs and tables hold no token, and nothing of a deleted account', async () => {
    const [kept, gone] = [await backend.signIn(), await backend.signIn('private-subject')];
    const note = 'private-note';
    await gone.sync({ profiles: [aProfile()], readings: [aReading({ note })] });
    await backend.call('POST', `/sync?${note}`, { token: gone.token, text: `{"${note}` });
    await backend.call('GET', `/${note}`);
    await backend.call('DELETE', '/account', gone);
    const secret = kept.token.split('.')[1];

    const log = backend.log();
    assert.match(log, /"route":"\/sync"/);
    assert.doesNotMatch(log, new RegExp(`private|eyJ|example.org|${secret}|${gone.userId}`));
    let tables;
    await backend.restart('SIGTERM', async () => {
      const db = await openDatabase(backend.settings);
      const dump = sql`select a::text from accounts a union all select s::text from sessions s
        union all select e::text from entries e`;
      tables = JSON.stringify((await dump.execute(db)).rows);
      await db.destroy();
    });
    assert.match(tables, new RegExp(sha256(kept.token)));
    assert.doesNotMatch(tables, new RegExp(`private|example.org|${secret}|${gone.userId}`));
  });

  test('a PGlite folder serves one process', { skip: Boolean(process.env.TEST_DATABASE_URL) }, () =>
    assert.rejects(startProcess(backend.settings), /Process \d+ is using/),
  );
});

test('keys that cannot be fetched give 503, and an address over its rate 429', async (t) => {
  const backend = await startBackend({ settings: { REQUESTS_PER_ADDRESS: '3' } });
  t.after(backend.stop);
  const body = { idToken: await backend.provider.idToken() };
  backend.provider.down = true;
  const statuses = [];
  for (let count = 0; count < 8; count++) {
    statuses.push((await backend.call('POST', '/auth/google', { body })).status);
  }
  assert.deepEqual([statuses[0], statuses.at(-1)], [503, 429]);
});

test('settings default to loopback and Google, and a wrong one is named', () => {
  const config = readConfig({ HOST: '' });
  assert.equal(config.HOST, '127.0.0.1');
  assert.deepEqual(config.GOOGLE_CLIENT_IDS, []);
  assert.deepEqual(config.GOOGLE_ISSUERS, ['https://accounts.google.com', 'accounts.google.com']);
  assert.throws(() => readConfig({ PORT: 'eighty' }), /PORT/);
});
