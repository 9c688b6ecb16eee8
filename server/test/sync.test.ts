import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, describe, test } from 'node:test';

import { aLockedProfile } from '@test/lockedProfiles';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';

import { markDeleted, nextStamp } from '@/shared/records/record';

import { asJson } from './support/asJson';
import { startBackend } from './support/backend';

const [profile, medicine] = [aProfile(), aMedicine()];
const dose = aDoseEvent(medicine, { day: '2026-03-05' });
const edited = (record, changes = {}, since = record) => ({
  ...record,
  ...changes,
  updatedAt: nextStamp(since.updatedAt),
});

describe('POST /sync', () => {
  let backend;
  before(async () => (backend = await startBackend()));
  after(() => backend.stop());

  async function accountWith(readings = [aReading()]) {
    const account = await backend.signIn();
    const logbook = { profiles: [profile], readings, medicines: [medicine], doseEvents: [dose] };
    const reply = await account.sync(logbook);
    return {
      ...account,
      logbook: asJson(logbook),
      reading: readings[0],
      reply,
      cursor: reply.cursor,
    };
  }

  test('records come back as they were sent, but not to their sender', async () => {
    const note = `'); drop table entries; -- \\u0000 "खाली पेट" 🍰`;
    const account = await accountWith([aReading({ note }), ...randomReadings({ count: 200 })]);
    assert.deepEqual(await account.everything(), account.logbook);
    assert.deepEqual([account.reply.readings, account.reply.more], [[], false]);
  });

  test('repeating a request changes nothing', async () => {
    const { sync, logbook, reading, cursor } = await accountWith();
    const again = await sync({ cursor, profiles: logbook.profiles, readings: [reading] });
    assert.deepEqual([again.cursor, again.readings], [cursor, []]);
  });

  test('the later edit wins in either order, and the loser is told', async () => {
    const reading = aReading();
    const early = { ...reading, note: 'early', updatedAt: '2026-01-01T09:00:00.000Z' };
    const late = { ...reading, note: 'late', updatedAt: '2026-01-01T10:00:00.000Z' };
    const first = await accountWith([late]);
    const told = await first.sync({ cursor: first.cursor, readings: [early] });
    assert.deepEqual(told.readings, [asJson(late)]);
    const second = await accountWith([early]);
    await second.sync({ readings: [late] });
    assert.deepEqual((await second.everything()).readings, [asJson(late)]);
  });

  test('pages go by the counter, and each brings the parents that it needs', async () => {
    const readings = randomReadings({ count: 1500 });
    const { sync } = await accountWith(readings.slice(0, 900));
    await sync({ readings: readings.slice(900) });
    await sync({ profiles: [edited(profile, { name: 'Renamed' })] });
    const first = await sync();
    assert.deepEqual([first.more, first.profiles[0].name], [true, 'Renamed']);
    const second = await sync({ cursor: first.cursor });
    assert.equal(second.more, false);
    assert.equal(new Set([...first.readings, ...second.readings].map(({ id }) => id)).size, 1500);
  });

  test('accounts with the same ids stay apart', async () => {
    const mine = await accountWith();
    const theirs = await accountWith([edited(mine.reading, { note: 'theirs' })]);
    assert.deepEqual(theirs.reply.readings, []);
    await theirs.sync({ medicines: [markDeleted(medicine)] });
    await theirs.sync({ profiles: [markDeleted(profile)] });
    assert.deepEqual(await mine.everything(), mine.logbook);
  });

  test('a stamp from the future is pulled back once', async () => {
    const { sync, reading, everything } = await accountWith();
    const ahead = { ...reading, note: 'wrong clock', updatedAt: '2099-01-01T00:00:00.000Z' };
    const [pulled] = (await sync({ readings: [ahead] })).readings;
    assert.ok(Date.parse(pulled.updatedAt) <= Date.now());
    await sync({ readings: [edited(pulled, { note: 'later' })] });
    await sync({ readings: [ahead] });
    assert.equal((await everything()).readings[0].note, 'later');
  });

  test('a marker keeps nothing of its record, and a deleted parent no children', async () => {
    const { sync, reading, everything } = await accountWith();
    const marker = markDeleted(reading);
    await sync({ readings: [{ ...reading, ...marker }], medicines: [markDeleted(medicine)] });
    await sync({ doseEvents: [edited(dose)] });
    const { readings, doseEvents } = await everything();
    assert.deepEqual([readings, doseEvents], [[marker], []]);

    const gone = markDeleted(profile);
    await sync({ profiles: [gone] });
    const { cursor } = await sync({ readings: [aReading()] });
    assert.deepEqual(await everything(), {
      profiles: [gone],
      readings: [],
      medicines: [],
      doseEvents: [],
    });
    const back = await sync({ cursor, profiles: [edited(profile, {}, gone)] });
    assert.deepEqual(back.revived, [profile.id]);
  });

  test('a medicine’s deletion that loses brings its doses back', async () => {
    const { sync, cursor } = await accountWith();
    const stale = { ...markDeleted(medicine), updatedAt: '2019-01-01T00:00:00.000Z' };
    const reply = await sync({ cursor, medicines: [stale] });
    assert.deepEqual([reply.medicines, reply.doseEvents], asJson([[medicine], [dose]]));
  });

  test('an app of version 1 is served in its own format until a newer one writes', async () => {
    const { token, sync, everything } = await backend.signIn();
    const oldApp = (lists) =>
      backend.call('POST', '/sync', { token, body: { cursor: 0, ...lists } });
    const reading = { ...aReading({ tags: ['walk'] }), tagsUpdatedAt: '2026-01-01T00:00:00.000Z' };
    await oldApp({ profiles: [profile], readings: [reading] });
    await sync();
    const [served] = (await oldApp()).body.readings;
    assert.deepEqual(
      [served.updatedAt, served.tagsUpdatedAt],
      [reading.updatedAt, reading.tagsUpdatedAt],
    );

    await sync({ readings: [aReading()] });
    const before = await everything();
    const refused = await oldApp({ readings: [markDeleted(reading)] });
    assert.deepEqual(
      [refused.status, refused.body],
      [426, { error: 'Update the app to keep syncing' }],
    );
    assert.deepEqual(await everything(), before);
  });

  test('an app of version 1 can neither plant a lock, nor get one to strip', async () => {
    const { token, sync, everything } = await backend.signIn();
    const oldApp = (profiles) =>
      backend.call('POST', '/sync', { token, body: { cursor: 0, profiles } });
    await oldApp([aLockedProfile()]);
    assert.equal((await everything()).profiles[0].pinHash, undefined);

    // An upgraded phone sends its lock under the stamp that the server already has.
    const locked = aLockedProfile({ lockFamily: 'version1' });
    await sync({ profiles: [locked] });
    assert.equal((await oldApp([])).status, 426);
    assert.equal((await oldApp([edited(profile)])).status, 426);
    await sync({ profiles: [edited(aLockedProfile({ lockFamily: 'another' }))] });
    assert.equal((await everything()).profiles[0].pinHash, locked.pinHash);
  });

  test('every state that the account has been in is known again', async () => {
    const { sync, reply, cursor } = await accountWith();
    const later = await sync({ readings: [aReading()] });
    assert.notEqual(later.state, reply.state);
    assert.equal((await sync({ cursor, state: reply.state })).state, later.state);
  });

  test('a page of long records is cut by its size', async () => {
    const { sync, everything } = await accountWith([]);
    const long = () => Array.from({ length: 100 }, () => aReading({ note: 'ख'.repeat(10_000) }));
    for (const readings of [long(), long()]) await sync({ readings });
    const first = await sync();
    assert.deepEqual([first.more, first.readings.length < 150], [true, true]);
    assert.equal((await everything()).readings.length, 200);
  });

  const good = aReading();
  const withGood = (bad) => ({ body: { cursor: 0, readings: [good, bad] } });
  for (const [fault, sent, status, message] of [
    ['broken JSON', { text: '{"cursor":' }, 400, /JSON/],
    ['no cursor', { body: {} }, 400, /^cursor/],
    ['an unknown list', { body: { cursor: 0, reading: [good] } }, 400, /"reading"/],
    [
      'a bad value',
      withGood({ ...aReading(), values: { mgdl: 'abc' } }),
      400,
      /^readings.1.values.mgdl/,
    ],
    [
      'a stamp before the year 1',
      withGood({ ...aReading(), updatedAt: '0000-01-01T00:00:00+14:00' }),
      400,
      /year/,
    ],
    [
      'a tag that outgrows its limit when normalised',
      withGood({ ...aReading(), tags: ['\u0958'.repeat(200)] }),
      400,
      /too long/,
    ],
    [
      'a million schedules',
      { body: { cursor: 0, medicines: [{ ...medicine, schedules: Array(1_300_000).fill({}) }] } },
      400,
      /at most/,
    ],
    ['a version from the future', { body: { version: 3, cursor: 0 } }, 501, /versions up to 2/],
    [
      'a state never given',
      { body: { cursor: 0, state: 'unknown', readings: [good] } },
      409,
      /start from 0/,
    ],
    ['an id twice', withGood(good), 400, /same id/],
    ['1,001 records', { body: { cursor: 0, readings: Array(1001).fill(0) } }, 400, /at most 1000/],
    ['a cursor never given', { body: { cursor: 999, readings: [good] } }, 409, /cursor/],
    [
      'a child without its parent',
      { body: { cursor: 0, readings: [good], doseEvents: [{ ...dose, medicineId: 'unknown' }] } },
      409,
      /needs unknown in medicines/,
    ],
  ]) {
    test(`${fault} gets ${status} and changes nothing`, async () => {
      const { token, logbook, everything } = await accountWith();
      const body = sent.body && { version: 2, ...sent.body };
      const answer = await backend.call('POST', '/sync', { token, ...sent, body });
      assert.equal(answer.status, status);
      assert.match(answer.body.error, message);
      assert.deepEqual(await everything(), logbook);
    });
  }

  test('a body over 4 MB is refused before it is read', async () => {
    const { token } = await backend.signIn();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': 4 * 1024 * 1024 + 1,
    };
    const sending = request(`${backend.url()}/sync`, { method: 'POST', headers });
    sending.flushHeaders();
    const [answer] = await once(sending, 'response');
    sending.destroy();
    assert.equal(answer.statusCode, 413);
  });

  test('phones that write at once each receive every record', async () => {
    const { sync } = await accountWith([]);
    const phones = Array.from({ length: 6 }, () => ({ cursor: 0, ids: new Set() }));
    async function send(phone, readings) {
      const reply = await sync({ cursor: phone.cursor, readings });
      phone.cursor = reply.cursor;
      for (const { id } of [...readings, ...reply.readings]) phone.ids.add(id);
    }
    await Promise.all(
      phones.map(async (phone) => {
        for (let count = 0; count < 10; count++) await send(phone, [aReading()]);
      }),
    );
    for (const phone of phones) await send(phone, []);
    assert.deepEqual(
      phones.map(({ ids }) => ids.size),
      Array(6).fill(60),
    );
  });

  test('what was acknowledged outlives a killed server', async () => {
    const { everything, logbook } = await accountWith();
    await backend.restart('SIGKILL');
    assert.deepEqual(await everything(), logbook);
  });
});
