import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import fc from 'fast-check';

import { FORMAT } from '@/features/records/domain/kinds';
import { syncReplySchema } from '@/features/sync/domain/protocol';
import { markDeleted } from '@/shared/records/record';

import { asJson } from './support/asJson';
import { startBackend } from './support/backend';

const [profile, medicine] = [aProfile(), aMedicine()];
const edited = { stamps: { note: '2019-01-01T00:00:00Z' }, tags: ['walk'], note: 'note' };
const GOOD = asJson({
  version: FORMAT,
  cursor: 0,
  profiles: [profile],
  readings: [
    aReading(edited),
    aReading({ type: 'meal', values: { foodIds: ['idli'] } }),
    markDeleted(aReading()),
  ],
  medicines: [medicine],
  doseEvents: [aDoseEvent(medicine)],
});

const pathsIn = (value) =>
  Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((rest) => [key, ...rest]),
  ]);
const PATHS = pathsIn(GOOD);
const at = (body, path) => path.reduce((inner, key) => inner[key], body);

/** The good request, with this JSON text in one place. */
function withText(path, text, version = FORMAT) {
  const body = { ...asJson(GOOD), version };
  at(body, path.slice(0, -1))[path.at(-1)] = '<here>';
  return JSON.stringify(body).replace('"<here>"', () => text);
}

const EDGES = [
  '0000-01-01T00:00:00+14:00',
  '0001-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-14:00',
  '9998-12-31T23:59:59.999Z',
  '0000-01-01',
  '9999-12-31',
  '\0',
  '\ud800',
  '\u0958'.repeat(200),
  ' ',
  '__proto__',
  1e308,
  -0,
  null,
  true,
];

describe('a server with 256 MB of heap and 1 MB for each account', () => {
  let backend;
  before(async () => {
    const settings = { NODE_OPTIONS: '--max-old-space-size=256', MEGABYTES_PER_ACCOUNT: '1' };
    backend = await startBackend({ settings });
  });
  after(() => backend.stop());

  /** A refusal is short and has a cause. What is accepted gives replies that a phone can read. */
  async function expectClearAnswer({ token, sync }, text) {
    const { status, body } = await backend.call('POST', '/sync', { token, text });
    if (status === 200) syncReplySchema.parse(await sync());
    else {
      assert.ok([400, 409, 426, 501].includes(status), `${status} ${body.error}`);
      assert.match(body.error, /^.{5,300}$/s);
    }
    return status;
  }

  test('answers any one changed field clearly, and accepts nothing that blocks a phone', async () => {
    const statuses = new Set();
    let account;
    let runs = 0;
    const value = fc.oneof(fc.constantFrom(...EDGES), fc.jsonValue({ maxDepth: 2 }));
    const property = fc.asyncProperty(
      fc.constantFrom(...PATHS),
      value,
      fc.constantFrom(1, FORMAT),
      async (path, changed, version) => {
        // Several requests share an account, so that odd records are merged with each other too.
        if (runs++ % 10 === 0) account = await backend.signIn();
        statuses.add(
          await expectClearAnswer(account, withText(path, JSON.stringify(changed), version)),
        );
      },
    );
    await fc.assert(property, { seed: 20270106, numRuns: 250 });
    assert.ok(statuses.has(200) && statuses.has(400));
  });

  test('refuses megabytes of empty items, brackets or keys in place of any list', async () => {
    const account = await backend.signIn();
    const items = `[${'{},'.repeat(1_300_000)}{}]`;
    const lists = PATHS.filter((path) => Array.isArray(at(GOOD, path)));
    const keys = JSON.stringify(
      Object.fromEntries(Array.from({ length: 300_000 }, (_, key) => [`k${key}`, 0])),
    );
    const emptyChanges = { ...medicine, history: Array(1200).fill({}) };
    const bodies = [
      ...lists.map((path) => withText(path, items)),
      withText(['readings'], '['.repeat(2_000_000) + ']'.repeat(2_000_000)),
      withText(['medicines'], JSON.stringify(Array(990).fill(emptyChanges))),
      `{"cursor":0,${keys.slice(1)}`,
    ];
    for (const text of bodies) assert.equal(await expectClearAnswer(account, text), 400);
  });

  test('a full account takes no more, keeps what it has, and has room after a deletion', async () => {
    const { sync, everything } = await backend.signIn();
    const long = () => Array.from({ length: 70 }, () => aReading({ note: 'x'.repeat(9000) }));
    const readings = long();
    await sync({ profiles: [profile], readings });
    await assert.rejects(sync({ readings: long() }), /507 The account is full/);
    assert.equal((await everything()).readings.length, 70);

    await sync({ readings: readings.map(markDeleted) });
    await sync({ readings: long() });
    const other = aProfile({ name: 'Other' });
    await sync({ profiles: [markDeleted(profile), other] });
    await sync({
      readings: randomReadings({ count: 1000, profileId: other.id }).map((reading) => ({
        ...reading,
        note: 'x'.repeat(300),
      })),
    });
  });
});
