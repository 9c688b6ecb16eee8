import { PermissionsAndroid, Platform } from 'react-native';

import { deleteReading } from '@/features/readings/application/deleteReading';
import { derivedId } from '@/shared/records/derivedId';
import { travelTo } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile } from '@test/logbooks';
import { NAN, PLUS_INFINITY, pressureFrame, sugarResults } from '@test/meterFrames';
import { Cuff, resetAir, SugarMeter } from '@test/stand-ins/react-native-ble-plx';
import { storedReadings, storedValues } from '@test/storedReadings';

import { timeQuestions, userQuestions } from '../domain/meter';
import { bleRadio } from '../infrastructure/bleRadio';
import { answerUser, discardHeld, saveHeld } from './answers';
import { importFromMeter } from './importFromMeter';
import { forgetMeter, listMeters } from './knownMeters';

jest.mock('react-native-ble-plx', () => jest.requireActual('@test/stand-ins/react-native-ble-plx'));

const [asha, ravi] = [aProfile({ name: 'Asha' }), aProfile({ name: 'Ravi' })];
let logbook;

beforeEach(async () => {
  logbook = await testLogbook({ profiles: [asha, ravi] });
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00:00Z') });
});
afterEach(() => jest.restoreAllMocks());

async function importFrom(meter, { profile = asha, onProgress = () => {} } = {}) {
  resetAir(meter);
  const controller = new AbortController();
  let progress;
  const importing = importFromMeter(logbook.db, bleRadio, {
    profileId: profile.id,
    meter,
    signal: controller.signal,
    onProgress: (next) => onProgress((progress = next), controller),
  });
  const [end] = await Promise.all([importing, jest.advanceTimersByTimeAsync(60_000)]);
  expect(meter.connected).toBe(false);
  return { end, ...progress };
}

const remembered = async (profile = asha) => (await listMeters(logbook.db, profile.id))[0];
const rowCount = async () => (await storedReadings(logbook)).length;

describe('a sugar meter', () => {
  test('gives 1,000 records with progress, and later only what is new', async () => {
    const meter = new SugarMeter(sugarResults(1000));
    const steps = new Set();
    const first = await importFrom(meter, { onProgress: ({ received }) => steps.add(received) });
    expect(first).toMatchObject({ end: 'finished', received: 1000, total: 1000, skipped: [] });
    expect(steps.size).toBeGreaterThan(10);

    meter.results.push(...sugarResults(2, 1001));
    meter.recordsSent = 0;
    expect(await importFrom(meter)).toMatchObject({ received: 2, total: 2, skipped: [] });
    expect(meter.recordsSent).toBe(3);
    expect(await storedValues(logbook)).toEqual(meter.results.map(({ mgdl }) => ({ mgdl })));
    expect(meter.written).toEqual(['2a52 0401', '2a52 0101', '2a52 040301e803', '2a52 010301e803']);
  });

  test.each([
    ['oldest', (results) => results],
    ['newest', (results) => results.reverse()],
  ])('a drop after 3 of 10, %s first, then a retry gives 10 rows', async (_, order) => {
    const meter = new SugarMeter(order(sugarResults(10)), { dropAfter: 3 });
    expect((await importFrom(meter)).end).toBe('dropped');
    expect(await rowCount()).toBe(3);
    expect((await importFrom(meter)).end).toBe('finished');
    expect(await rowCount()).toBe(10);
  });

  test('a result cut off from its context waits for the retry', async () => {
    const results = sugarResults(4);
    Object.assign(results[2], { meal: 6, dropsBeforeContext: true });
    const meter = new SugarMeter(results);
    await importFrom(meter);
    expect(await rowCount()).toBe(2);
    results[2].dropsBeforeContext = false;
    expect((await importFrom(meter)).skipped).toEqual(['ketone']);
    expect(await rowCount()).toBe(3);
  });

  test('lists what it skips and why, and keeps HI and the meal', async () => {
    const oddities = [
      { meal: 3 },
      { raw: PLUS_INFINITY },
      { origin: 0x4a },
      { status: 4 },
      { meal: 6 },
      { mgdl: 2000 },
      { contextFollows: true },
    ];
    const meter = new SugarMeter(
      sugarResults(7).map((result, at) => ({ ...result, ...oddities[at] })),
    );
    expect((await importFrom(meter)).skipped).toEqual([
      'control',
      'failed',
      'ketone',
      'impossible',
    ]);
    expect(await storedReadings(logbook)).toMatchObject([
      { values: { mgdl: 81 }, context: 'fasting' },
      { values: { offScale: 'HI' } },
      { values: { mgdl: 87 }, context: undefined },
    ]);
  });

  test.each([2, 8])('whose numbering restarted and reached %i is fetched whole', async (count) => {
    const meter = new SugarMeter(sugarResults(5));
    await importFrom(meter);
    meter.results = sugarResults(count, 100).map((result, at) => ({ ...result, sequence: at + 1 }));
    await importFrom(meter);
    expect(await rowCount()).toBe(5 + count);
  });

  test('that cannot filter, count or give context still works', async () => {
    const meter = new SugarMeter(sugarResults(3), {
      filters: false,
      counts: false,
      offers: ['2a18', '2a52'],
    });
    await importFrom(meter);
    meter.results.push(...sugarResults(1, 4));
    expect(await importFrom(meter)).toMatchObject({
      end: 'finished',
      skipped: ['known', 'known', 'known'],
    });
    expect(await rowCount()).toBe(4);
  });

  test('is asked again while it pairs, but not for ever', async () => {
    expect((await importFrom(new SugarMeter(sugarResults(2), { refusals: Infinity }))).end).toBe(
      'declined',
    );
    expect((await remembered()).lastSync).toBeUndefined();
    expect(
      (await importFrom(new SugarMeter(sugarResults(2), { refusals: 20 }))).saved,
    ).toHaveLength(2);
  });

  test('stopping keeps what has arrived, and the rest comes later', async () => {
    const meter = new SugarMeter(sugarResults(100));
    await importFrom(meter, {
      onProgress: ({ received }, controller) => received && controller.abort(),
    });
    expect(await rowCount()).toBe(25);
    expect((await importFrom(meter)).saved).toHaveLength(75);
  });

  test('ids derive from profile and record, and a deleted import stays deleted', async () => {
    const meter = new SugarMeter(sugarResults(2));
    const { saved } = await importFrom(meter);
    expect(saved[0]).toMatchObject({
      source: 'ble',
      id: derivedId(asha.id, 'ble', saved[0].sourceId),
    });
    await deleteReading(logbook.db, asha.id, saved[0].id);
    await forgetMeter(logbook.db, asha.id, meter.id);
    meter.id = 'another address';
    expect(await importFrom(meter)).toMatchObject({ saved: [], skipped: ['known', 'known'] });
    expect(await rowCount()).toBe(1);
    expect((await importFrom(meter, { profile: ravi })).saved).toHaveLength(2);
  });
});

describe('a cuff', () => {
  const frames = (count, fields) =>
    sugarResults(count).map(({ time }, at) => pressureFrame({ time, sys: 120 + at, ...fields }));

  test.each([true, false])(
    '(erasing: %s) that drops after 3 of 10 gives 10 rows',
    async (erases) => {
      const cuff = new Cuff(frames(10), { dropAfter: 3, erases });
      expect((await importFrom(cuff)).end).toBe('closed');
      expect(await rowCount()).toBe(3);
      expect((await importFrom(cuff)).end).toBe('finished');
      expect(await rowCount()).toBe(10);
    },
  );

  test('has its clock set, and its bad frames listed', async () => {
    travelTo('Asia/Kolkata');
    const bad = [
      ...frames(1, { sys: NAN }),
      ...frames(1, { sys: 70, dia: 90 }),
      Uint8Array.of(2, 1),
    ];
    const cuff = new Cuff(bad, { offers: ['2a35', '2a08'] });
    expect(await importFrom(cuff)).toMatchObject({
      saved: [],
      skipped: ['failed', 'impossible', 'unreadable'],
    });
    expect(cuff.written).toEqual(['2a08 eb070106111e00']);
  });

  test('for two saves nothing until asked, and keeps the other user’s for their profile', async () => {
    const cuff = new Cuff([...frames(2, { user: 1 }), ...frames(3, { user: 2, dia: 95 })], {
      erases: true,
    });
    await importFrom(cuff);
    expect(await rowCount()).toBe(0);
    expect(userQuestions(await remembered())).toMatchObject([
      { user: 1, count: 2, latest: { values: { sys: 121 } } },
      { user: 2, count: 3 },
    ]);
    await answerUser(logbook.db, asha.id, cuff.id, { user: 1, own: true });
    await answerUser(logbook.db, asha.id, cuff.id, { user: 2, own: false });

    cuff.frames = [1, 2].map((user) => pressureFrame({ time: '2027-01-06T08:00:00', user }));
    expect((await importFrom(cuff)).skipped).toEqual(['otherUser']);
    expect(await rowCount()).toBe(3);
    expect(userQuestions(await remembered())).toEqual([]);

    await importFrom(cuff, { profile: ravi });
    const { saved } = await answerUser(logbook.db, ravi.id, cuff.id, { user: 2, own: true });
    expect(saved.map(({ profileId }) => profileId)).toEqual(Array(4).fill(ravi.id));
    expect((await remembered()).held).toEqual([]);
  });

  test('doubtful times are put to the person, once', async () => {
    const times = [
      '0-00-00T00:00:00',
      '0-00-00T00:00:00',
      '2031-01-01T00:00:00',
      '2015-01-01T00:00:00',
    ];
    const cuff = new Cuff(times.map((time) => pressureFrame({ time })));
    await importFrom(cuff);
    await importFrom(cuff);
    const [first, ...rest] = timeQuestions(await remembered());
    expect([first, ...rest].map(({ doubt }) => doubt)).toEqual([
      'noClock',
      'noClock',
      'future',
      'longAgo',
    ]);
    expect(await rowCount()).toBe(0);

    const saveAt = (takenAt) => saveHeld(logbook.db, asha.id, cuff.id, [{ ...first, takenAt }]);
    await expect(saveAt('2027-02-01T08:00:00.000+00:00')).rejects.toThrow('future');
    await saveAt('2027-01-04T08:00:00.000+00:00');
    await discardHeld(logbook.db, asha.id, cuff.id, rest);
    await importFrom(cuff);
    expect((await remembered()).held).toEqual([]);
    expect(await storedReadings(logbook)).toMatchObject([
      { takenAt: '2027-01-04T08:00:00.000+00:00' },
    ]);
  });

  test('without a clock may measure the same numbers twice', async () => {
    const cuff = new Cuff([pressureFrame({})]);
    await importFrom(cuff);
    await importFrom(cuff);
    expect(timeQuestions(await remembered())).toHaveLength(2);
  });
});

test.each([
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  [30, ['ACCESS_FINE_LOCATION']],
])('Android API %i is asked for %j', async (version, names) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const asking = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ any: 'denied' });
  await expect(importFrom(new Cuff([]))).rejects.toMatchObject({ fault: 'refused' });
  expect(asking).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
});
