import { setNow } from '@test/clock';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import { aRoutineTest } from '@test/routines';
import { phonesInStep, syncInTurn } from '@test/syncingPhones';

import { renameTag } from '@/features/tags/application/changeTags';
import { undoTagChange } from '@/features/tags/application/undoTagChange';
import { DAY_MS } from '@/shared/utils/days';

import { hasUnsent } from './nextRequest';
import { signOut } from './signOut';

const reading = aReading({ note: 'private', tags: ['walk'] });
const at = (clock) => setNow(`2027-01-06T${clock}Z`);
let cloud, a, b;

async function start(contents = { readings: [reading] }) {
  at('08:00');
  ({
    cloud,
    phones: [a, b],
  } = await phonesInStep(contents));
}
const onBoth = () => Promise.all([a, b].map((phone) => phone.find('readings', reading)));
const expectOnBoth = async (fields) => expect(await onBoth()).toMatchObject([fields, fields]);

function withClockIn2030(work) {
  const now = Date.now();
  cloud.phoneLead = 3 * 365 * DAY_MS;
  setNow(now + cloud.phoneLead);
  return work().finally(() => {
    cloud.phoneLead = 0;
    setNow(now);
  });
}

test('a second phone receives every kind of record, over several pages, and sends none back', async () => {
  const medicine = aMedicine();
  const readings = randomReadings({ count: 1200 });
  await start({
    readings,
    medicines: [medicine],
    doseEvents: [aDoseEvent(medicine)],
    routine: [aRoutineTest()],
  });
  const contents = await b.contents();
  expect(contents).toEqual(await a.contents());
  expect(Object.values(contents).map((list) => list.length)).toEqual([1, 1200, 1, 1, 1]);
  expect(cloud.requests.map(({ readings }) => readings.length)).toEqual([0, 1000, 200, 0, 0]);
});

test('long notes are split over requests that the server accepts', async () => {
  const note = 'ख'.repeat(10_000);
  await start({ readings: Array.from({ length: 150 }, () => aReading({ note })) });
  expect((await b.contents()).readings).toHaveLength(150);
});

test('a deletion travels as a marker with no values or note', async () => {
  await start();
  await a.remove('readings', reading);
  await syncInTurn(a, b);
  const { id, profileId } = reading;
  const marker = { id, profileId, deleted: true, updatedAt: '2027-01-06T08:00:00.000Z' };
  expect([...(await onBoth()), ...cloud.held('readings')]).toEqual([marker, marker, marker]);
});

test('an edit made offline at 09:00 reaches a phone that synced at 10:00', async () => {
  await start();
  at('09:00');
  await a.edit('readings', reading, { note: 'offline' });
  at('10:00');
  await b.sync();
  at('11:00');
  await syncInTurn(a, b);
  await expectOnBoth({ note: 'offline', updatedAt: '2027-01-06T09:00:00.000Z' });
});

test.each([
  ['value', { values: { mgdl: 150 } }],
  ['tags', { tags: ['run'] }],
])('a change of %s made during a sync goes with the next request', async (_, changes) => {
  await start();
  await a.edit('readings', reading, { note: 'first' });
  cloud.beforeReply = () => a.edit('readings', reading, changes);
  await syncInTurn(a, b);
  await expectOnBoth({ note: 'first', ...changes });
  expect(await hasUnsent(a.db)).toBe(false);
});

test('an edit made during a sync is not overwritten by an older one that arrives', async () => {
  await start();
  await b.edit('readings', reading, { note: 'older' });
  await b.sync();
  at('08:01');
  cloud.beforeReply = () => a.edit('readings', reading, { note: 'newer' });
  await syncInTurn(a, b);
  await expectOnBoth({ note: 'newer' });
});

test('an edit on a phone whose clock is behind still beats the version that it changed', async () => {
  await start();
  await a.edit('readings', reading, { note: 'first' });
  await syncInTurn(a, b);
  setNow('2001-01-01');
  await b.edit('readings', reading, { note: 'second' });
  at('08:01');
  await syncInTurn(b, a);
  await expectOnBoth({ note: 'second', updatedAt: '2027-01-06T08:00:00.001Z' });
});

test.each([false, true])(
  'an edit a minute after one from 2030 wins (reply lost: %s)',
  async (lost) => {
    await start();
    await withClockIn2030(async () => {
      await a.edit('readings', reading, { note: '2030', tags: ['2030'] });
      if (lost) cloud.loseNextReply();
      await a.sync().catch(() => undefined);
    });
    expect(await hasUnsent(a.db)).toBe(lost);
    at('08:01');
    await b.edit('readings', reading, { note: 'later', tags: ['later'] });
    await b.sync();
    at('08:02');
    await withClockIn2030(a.sync);
    await b.sync();
    await expectOnBoth({ note: 'later', tags: ['later'] });
  },
);

test('a stamp that is pulled back still beats the version that it changed', async () => {
  await start();
  at('08:04');
  await b.edit('readings', reading, { note: 'a little ahead' });
  at('08:00');
  await syncInTurn(b, a);
  await withClockIn2030(() => a.edit('readings', reading, { note: '2030' }));
  await syncInTurn(a, b);
  await expectOnBoth({ note: '2030', updatedAt: '2027-01-06T08:04:00.001Z' });
});

test('a tie has the same winner whichever phone syncs first', async () => {
  const notes = [];
  for (const order of [() => [a, b, a], () => [b, a, b]]) {
    await start();
    await a.edit('readings', reading, { note: 'from a' });
    await b.edit('readings', reading, { note: 'from b' });
    await syncInTurn(...order());
    notes.push(...(await onBoth()).map(({ note }) => note));
  }
  expect(new Set(notes).size).toBe(1);
});

test('renaming a tag neither undoes a correction nor revives a deleted reading', async () => {
  const doomed = aReading({ tags: ['walk'] });
  await start({ readings: [reading, doomed] });
  await b.edit('readings', reading, { values: { mgdl: 110 } });
  await b.remove('readings', doomed);
  at('09:00');
  await renameTag(a.db, aProfile(), 'walk', 'exercise');
  await syncInTurn(a, b, a);
  await expectOnBoth({ values: { mgdl: 110 }, tags: ['exercise'] });
  for (const phone of [a, b]) expect((await phone.contents()).readings).toHaveLength(1);
});

test('a server that has lost records is sent everything again', async () => {
  await start();
  Object.assign(cloud.accounts.get('asha'), { counter: 0, rows: new Map() });
  await a.sync();
  expect(cloud.held('readings')).toEqual([reading]);
});

test.each([
  ['the phone that knew more', () => [a, b, a]],
  ['the other phone', () => [b, a, b]],
])('a server put back to an older copy loses nothing when %s syncs first', async (_, order) => {
  await start();
  const putBack = cloud.backUp();
  await a.put('readings', aReading({ values: { mgdl: 111 } }), aReading({ values: { mgdl: 112 } }));
  await a.sync();
  putBack();
  await b.put('readings', aReading(), aReading(), aReading());
  await syncInTurn(...order());
  expect((await a.contents()).readings).toHaveLength(6);
  expect(await b.contents()).toEqual(await a.contents());
});

test('a phone that was signed out while the server was put back sends what it lacks', async () => {
  await start();
  const putBack = cloud.backUp();
  await a.put('readings', aReading());
  await a.sync();
  await signOut(a.use());
  putBack();
  await a.signIn();
  await b.sync();
  expect((await b.contents()).readings).toHaveLength(2);
});

test('a corrected value and a later note both stand', async () => {
  await start();
  await a.edit('readings', reading, { values: { mgdl: 120 } });
  at('09:00');
  await b.edit('readings', reading, { note: 'after a walk' });
  await syncInTurn(a, b, a);
  await expectOnBoth({ values: { mgdl: 120 }, note: 'after a walk' });
});

test.each([
  ['readings', reading, { note: 'later' }],
  ['profiles', aProfile(), { unitWeight: 'lb' }],
  ['profiles', aProfile(), { targets: { ...aProfile().targets, sysMax: 135 } }],
])(
  'deleted %s stay deleted after a lesser change elsewhere (%#)',
  async (kind, record, changes) => {
    await start();
    await a.remove(kind, record);
    at('09:00');
    await b.edit(kind, record, changes);
    await syncInTurn(b, a, b);
    for (const phone of [a, b]) expect((await phone.contents())[kind]).toEqual([]);
  },
);

test.each([
  ['has arrived', true, ['walk', 'rain']],
  ['arrives after it', false, ['stroll', 'rain']],
])('the Undo of a rename keeps another phone’s edit that %s', async (_, arrived, tags) => {
  const unedited = aReading({ tags: ['walk'] });
  await start({ readings: [reading, unedited] });
  at('09:00');
  await renameTag(a.db, aProfile(), 'walk', 'stroll');
  await syncInTurn(a, b);
  at('10:00');
  await b.edit('readings', reading, { tags: ['stroll', 'rain'] });
  await b.edit('readings', unedited, { note: 'later' });
  if (arrived) await syncInTurn(b, a);
  at('11:00');
  await undoTagChange(a.db, aProfile().id);
  await syncInTurn(a, b, a);
  await expectOnBoth({ tags });
  expect(await b.find('readings', unedited)).toMatchObject({ tags: ['walk'], note: 'later' });
});
