import { AppState } from 'react-native';

import { deleteReading } from '@/features/readings/application/deleteReading';
import { addReading, editReading } from '@/features/readings/application/saveReading';
import { blankDraft, draftOf } from '@/features/readings/domain/draft';
import { derivedId } from '@/shared/records/derivedId';
import { setNow, travelTo } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile } from '@test/logbooks';
import { addRecord, ownRecords, resetStore, store } from '@test/stand-ins/healthStore';
import { healthKit } from '@test/stand-ins/react-native-healthkit';
import { storedReadings, storedValues } from '@test/storedReadings';

import { HEALTH_TYPES, typesOn } from '../domain/healthLink';
import { phoneHealth as healthConnect } from '../infrastructure/phoneHealth.android';
import { phoneHealth as appleHealth } from '../infrastructure/phoneHealth.ios';
import { importAndSend, keepHealthLinked } from './importAndSend';
import { readLink } from './linkState';
import { switchOff, switchOn } from './switchType';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@test/stand-ins/react-native-health-connect'),
);
jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@test/stand-ins/react-native-healthkit'),
);
jest.mock('expo-constants', () => ({
  expoConfig: jest.requireActual('../../../../app.config').default,
}));

const [asha, ravi] = [aProfile({ name: 'Asha' }), aProfile({ name: 'Ravi' })];
const YESTERDAY = '2027-01-05T08:00:00Z';
let logbook, db, bridge, stop;

async function linkUp(platform, types = HEALTH_TYPES) {
  setNow('2027-01-06T12:00:00Z');
  resetStore();
  Object.assign(healthKit, { refusesReading: false, pressureUnit: 'mmHg' });
  logbook = await testLogbook({ profiles: [asha, ravi] });
  [db, bridge] = [logbook.db, platform];
  for (const type of types) await switchOn(db, bridge, asha.id, type);
  stop = keepHealthLinked(db, bridge);
  await settle();
}
afterEach(() => stop());

/** The stand-ins and the database answer without timers, so one turn of the loop finishes the work. */
const settle = () => new Promise((resolve) => setTimeout(resolve));
const settled = async (work) => (await Promise.all([work, work.then(settle)]))[0];

const typeIn = (type, numbers, more = {}, owner = asha) =>
  settled(addReading(db, owner, { ...blankDraft(type, owner), numbers, ...more }));
const edit = (reading, changes) => {
  const opened = draftOf(reading, asha);
  return settled(editReading(db, asha, reading.id, opened, { ...opened, ...changes }));
};
const link = () => readLink(db, asha.id);
const sentValues = () => ownRecords().map(({ values }) => values);
const walk = (count, time = '2027-01-06T08:00:00Z') =>
  addRecord({ type: 'steps', time, values: { count } });
const weigh = (kg, time = YESTERDAY) => addRecord({ type: 'weight', time, values: { kg } });

describe.each([healthConnect, appleHealth])('$name', (platform) => {
  beforeEach(() => linkUp(platform));

  test('imports each type once, leaving out the impossible', async () => {
    const { id } = addRecord({
      type: 'glucose',
      time: YESTERDAY,
      values: { mgdl: 140.0000001 },
      context: 'afterMeal',
    });
    addRecord({ type: 'bp', time: YESTERDAY, values: { sys: 134.6, dia: 85 } });
    weigh(71.5);
    weigh(900);
    addRecord({ type: 'heartRate', time: YESTERDAY, values: { bpm: 64 } });
    expect(await importAndSend(db, bridge)).toBe(4);
    expect(await importAndSend(db, bridge)).toBe(0);
    expect(await storedValues(logbook)).toEqual([
      { mgdl: 140 },
      { sys: 135, dia: 85 },
      { kg: 71.5 },
      { bpm: 64 },
    ]);
    expect((await storedReadings(logbook))[0]).toMatchObject({
      id: derivedId(asha.id, 'health', id),
      source: 'health',
      context: 'afterMeal',
    });
    expect(ownRecords()).toEqual([]);
  });

  test('reads the last 30 days by pages, then only what is new, back-dated or not', async () => {
    await switchOff(db, asha.id, 'weight');
    const weighMany = (count) => Array.from({ length: count }, () => weigh(70));
    weighMany(2100);
    weigh(80, '2026-11-01T08:00:00Z');
    await switchOn(db, bridge, asha.id, 'weight');
    expect(await importAndSend(db, bridge)).toBe(2100);
    weighMany(1100);
    expect(await importAndSend(db, bridge)).toBe(1100);
    weigh(72, '2026-12-10T08:00:00Z');
    const reading = jest.spyOn(bridge, 'read');
    expect(await importAndSend(db, bridge)).toBe(1);
    const pages = await Promise.all(reading.mock.results.map(({ value }) => value));
    expect(pages.flatMap(({ samples }) => samples)).toHaveLength(1);
    reading.mockRestore();
  });

  test('a deleted import stays deleted, and stays on the platform', async () => {
    weigh(70);
    await importAndSend(db, bridge);
    await settled(deleteReading(db, asha.id, (await storedReadings(logbook))[0].id));
    await switchOff(db, asha.id, 'weight');
    await switchOn(db, bridge, asha.id, 'weight');
    expect(await importAndSend(db, bridge)).toBe(0);
    expect(store.records).toHaveLength(1);
  });

  test('a watch gives one pulse an hour', async () => {
    for (let minute = 0; minute < 120; minute++)
      addRecord({
        type: 'heartRate',
        time: Date.parse(YESTERDAY) + minute * 60_000,
        values: { bpm: 60 + minute },
      });
    await importAndSend(db, bridge);
    expect(await storedValues(logbook)).toEqual([{ bpm: 60 }, { bpm: 120 }]);
  });

  test.each([
    ['glucose', { mgdl: 110 }, { mgdl: 115 }],
    ['bp', { sys: 135, dia: 85 }, { sys: 125, dia: 85 }],
    ['weight', { kg: 70.5 }, { kg: 71 }],
    ['heartRate', { bpm: 64 }, { bpm: 66 }],
    ['steps', { count: 4000 }, { count: 4500 }],
  ])(
    'typed %s is written and never comes back; edits and deletions follow',
    async (type, first, second) => {
      const typed = (values) =>
        Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)]));
      const reading = await typeIn(type, typed(first));
      expect(sentValues()).toEqual([first]);
      await edit(reading, { numbers: typed(second) });
      expect(sentValues()).toEqual([second]);
      expect(await importAndSend(db, bridge)).toBe(0);

      const undo = await settled(deleteReading(db, asha.id, reading.id));
      expect(sentValues()).toEqual([]);
      await settled(undo());
      expect(sentValues()).toEqual([second]);
      expect(await storedValues(logbook)).toEqual([second]);
    },
  );

  test('sugar goes with its time and context, and is withdrawn when corrected to HI', async () => {
    const reading = await typeIn(
      'glucose',
      { mgdl: '300' },
      { context: 'afterMeal', takenAt: '2027-01-05T13:30:00.000+05:30' },
    );
    expect(ownRecords()).toMatchObject([{ context: 'afterMeal', time: new Date(YESTERDAY) }]);
    await edit(reading, { offScale: 'HI' });
    expect(ownRecords()).toEqual([]);
    expect(await link()).toMatchObject({ unsent: [], unsuitable: [{ readingId: reading.id }] });
  });

  test('a failed write loses nothing, and is tried again when the app is next opened', async () => {
    store.failing = true;
    await typeIn('weight', { kg: '70' });
    await settled(deleteReading(db, asha.id, (await typeIn('weight', { kg: '7' })).id));
    expect(await storedValues(logbook)).toEqual([{ kg: 70 }]);
    expect(await importAndSend(db, bridge)).toBeUndefined();
    expect((await link()).problem).toContain('could not be read');

    store.failing = false;
    AppState.addEventListener.mock.lastCall[1]('active');
    await settle();
    expect((await link()).problem).toBeUndefined();
    expect(sentValues()).toEqual([{ kg: 70 }]);
    expect((await link()).unsent).toEqual([]);
  });

  test('the link is one profile’s, and only for the chosen types', async () => {
    await switchOff(db, asha.id, 'glucose');
    await typeIn('glucose', { mgdl: '100' });
    await typeIn('water', { ml: '200' });
    await typeIn('weight', { kg: '90' }, {}, ravi);
    expect(ownRecords()).toEqual([]);
    await expect(switchOn(db, bridge, ravi.id, 'weight')).rejects.toThrow('linked to Asha’s');
  });

  test('a permission that is refused or taken away switches its type off', async () => {
    store.granted.delete('bp');
    store.allows = false;
    await importAndSend(db, bridge);
    await switchOn(db, bridge, asha.id, 'bp');
    expect(typesOn(await link())).toEqual(['glucose', 'weight', 'heartRate', 'steps']);
    expect((await link()).refused).toEqual(['bp']);
  });

  test('steps of 3,000 and then 5,000 for one day are one row of 5,000', async () => {
    travelTo('Asia/Kolkata');
    walk(3000, '2027-01-05T19:00:00Z');
    await importAndSend(db, bridge);
    walk(2000);
    await importAndSend(db, bridge);
    expect(await storedReadings(logbook)).toMatchObject([
      { values: { count: 5000 }, takenAt: '2027-01-06T00:00:00.000+05:30' },
    ]);
  });

  test('the app’s own steps are never inside a total', async () => {
    await bridge.write('steps', {
      id: 'earlier',
      type: 'steps',
      values: { count: 9000 },
      takenAt: '2027-01-06T00:00:00.000+00:00',
      updatedAt: YESTERDAY,
    });
    expect(await importAndSend(db, bridge)).toBe(0);
    walk(3000);
    await importAndSend(db, bridge);
    expect(await storedValues(logbook)).toEqual([{ count: 3000 }]);
  });

  test('a step total that was typed, corrected or deleted is left alone', async () => {
    const days = ['04', '05', '06'].map((day) => `2027-01-${day}T08:00:00Z`);
    await typeIn('steps', { count: '111' }, { takenAt: days[0].replace('Z', '.000+00:00') });
    days.forEach((day) => walk(3000, day));
    await importAndSend(db, bridge);
    const [, corrected, unwanted] = await storedReadings(logbook);
    await edit(corrected, { numbers: { count: '222' } });
    await deleteReading(db, asha.id, unwanted.id);
    days.forEach((day) => walk(500, day));
    await switchOff(db, asha.id, 'steps');
    await switchOn(db, bridge, asha.id, 'steps');
    await importAndSend(db, bridge);
    expect(await storedValues(logbook)).toEqual([{ count: 111 }, { count: 222 }]);
  });
});

describe('only Health Connect', () => {
  beforeEach(() => linkUp(healthConnect));

  test('refuses a systolic above 200, so the earlier value is withdrawn', async () => {
    await edit(await typeIn('bp', { sys: '190', dia: '100' }), {
      numbers: { sys: '210', dia: '100' },
    });
    expect(ownRecords()).toEqual([]);
    expect(await link()).toMatchObject({ unsent: [], unsuitable: [{ type: 'bp' }] });
    expect(await storedValues(logbook)).toEqual([{ sys: 210, dia: 100 }]);
  });

  test('takes a reading dated just ahead once its time has come', async () => {
    await typeIn('weight', { kg: '70' }, { takenAt: '2027-01-06T12:03:00.000+00:00' });
    setNow('2027-01-06T12:10:00Z');
    await importAndSend(db, bridge);
    expect(sentValues()).toEqual([{ kg: 70 }]);
  });

  test('knows a record’s offset, and starts again when its token expires', async () => {
    store.tokensExpired = true;
    addRecord({ type: 'weight', time: YESTERDAY, offset: 330, values: { kg: 70 } });
    await importAndSend(db, bridge);
    expect(await storedReadings(logbook)).toMatchObject([
      { takenAt: '2027-01-05T13:30:00.000+05:30' },
    ]);
  });
});

describe('only Apple Health', () => {
  beforeEach(() => linkUp(appleHealth));

  test('may give pressure in kPa', async () => {
    healthKit.pressureUnit = 'kPa';
    addRecord({ type: 'bp', time: YESTERDAY, values: { sys: 135, dia: 85 } });
    await importAndSend(db, bridge);
    expect(await storedValues(logbook)).toEqual([{ sys: 135, dia: 85 }]);
  });

  test('hides a refusal to be read, and nothing is missed once that is lifted', async () => {
    healthKit.refusesReading = true;
    weigh(70);
    expect(await importAndSend(db, bridge)).toBe(0);
    healthKit.refusesReading = false;
    expect(await importAndSend(db, bridge)).toBe(1);
  });
});
