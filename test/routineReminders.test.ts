import {
  app,
  clockShows,
  DAY,
  firstRings,
  openApp,
  PLATFORMS,
  ringAt,
  settle,
  startWith,
  tap,
  timesOn,
} from '@test/remindingPhone';

import { backUp, restore } from '@test/backups';
import { testLogbook } from '@test/database';
import { givePin } from '@test/locks';
import { aProfile, aReading } from '@test/logbooks';
import { aRoutineTest } from '@test/routines';
import { system } from '@test/stand-ins/expo-notifications';
import { phonesInStep, syncInTurn } from '@test/syncingPhones';
import { Platform } from 'react-native';

import { navigateFor } from '@/app/navigateFor';
import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { deleteReading } from '@/features/readings/application/deleteReading';
import { openNewReading } from '@/features/readings/application/openForm';
import { storeNewReadings } from '@/features/readings/application/storeReadings';
import { changeTimers, runningTimers } from '@/features/readings/application/testTimers';
import { timersAfter } from '@/features/readings/domain/testTimer';
import { copyLogbook } from '@/features/records/application/copyLogbook';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { addMissingTests, editTest, removeTest } from '@/features/routine/application/saveRoutine';
import { startingPoints } from '@/features/routine/domain/routineTest';
import { listRoutine } from '@/features/routine/infrastructure/routineTable';
import { commit } from '@/shared/db/commit';
import { addDays, localInstant, toZonedTime } from '@/shared/utils/days';

const EARLY = localInstant(DAY, '06:30');
const [fasting, pressure] = [
  aRoutineTest(),
  aRoutineTest({ type: 'bp', times: ['07:00', '19:00'] }),
];
const startRoutine = (routine, others = {}) =>
  startWith({ medicines: [], routine, at: EARLY, ...others });

async function log(fields = {}) {
  const entry = { ...aReading(fields), id: undefined };
  const [stored] = await commit(app.db, (trx) => storeNewReadings(trx, app.profile.id, [entry]));
  await settle();
  return stored;
}

describe.each(PLATFORMS)('the routine on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('rings once for what is due together, and opens the form on its slot', async () => {
    await startRoutine([pressure, fasting]);
    const due = ringAt('07:00');
    expect(due.map(({ content }) => content)).toMatchObject([
      {
        title: 'Test: time to check your blood sugar and blood pressure',
        body: 'Fasting sugar, Blood pressure: due at 07:00 on Wed 10 Jun.',
      },
    ]);
    expect(due[0].content.categoryIdentifier).toBeUndefined();
    await tap(due[0]);
    const form = { type: 'glucose', context: 'fasting' };
    expect(navigateFor.mock.calls).toEqual([[app.profile.id, 'AddReading', form]]);
    const { fresh } = await openNewReading(app.db, app.profile, {});
    expect(fresh).toMatchObject({ ...form, others: [{ type: 'bp' }] });
    const { overall } = await adherenceBetween(
      app.db,
      app.profile.id,
      { from: DAY, to: DAY },
      Date.now(),
    );
    expect(overall.total).toBe(0);
  });

  test('a reading takes away the reminder that is showing', async () => {
    await startRoutine([fasting]);
    ringAt('07:00');
    await log({ context: 'fasting' });
    expect(system.shown.size).toBe(0);
  });
});

test.each(['manual', 'import', 'ble', 'health'])(
  'a reading from the source %s cancels the ring, and deleting it brings the ring back',
  async (source) => {
    await startRoutine([fasting]);
    const reading = await log({ source });
    expect([timesOn(DAY), timesOn(addDays(DAY, 1))]).toEqual([[], ['07:00']]);
    await deleteReading(app.db, app.profile.id, reading.id);
    await settle();
    expect(timesOn(DAY)).toEqual(['07:00']);
  },
);

test('a restored reading cancels the ring', async () => {
  await startRoutine([fasting]);
  const elsewhere = await testLogbook({ readings: [aReading({ context: 'fasting' })] });
  await restore(app.db, await backUp(elsewhere.db), 'merge');
  await settle();
  expect([timesOn(DAY), timesOn(addDays(DAY, 1))]).toEqual([[], ['07:00']]);
});

test('the routine, its changes and the reading that ticks it off all reach a second phone', async () => {
  clockShows('06:30');
  const {
    phones: [a, b],
  } = await phonesInStep();
  const stop = keepPlanning(b.db);
  const ringsOnB = async () => {
    await syncInTurn(a, b);
    await settle();
    return timesOn(DAY);
  };
  await a.put('routineTests', fasting, pressure);
  expect(await ringsOnB()).toEqual(['07:00', '19:00']);
  await editTest(a.db, pressure.id, { times: ['20:00'] });
  await a.put('readings', aReading({ context: 'fasting' }));
  expect(await ringsOnB()).toEqual(['20:00']);
  await removeTest(a.db, pressure.id);
  expect(await ringsOnB()).toEqual([]);
  stop();
});

test('Replace brings the routine back as it was, and a new phone gets it from the file', async () => {
  await startRoutine([fasting, pressure]);
  const backup = await backUp(app.db);
  await removeTest(app.db, fasting.id);
  await editTest(app.db, pressure.id, { times: ['20:00'] });
  await addMissingTests(app.db, app.profile.id, [aRoutineTest({ type: 'weight' })]);
  const { db: empty } = await testLogbook({ profiles: [] });
  for (const db of [app.db, empty]) {
    await restore(db, backup, 'replace');
    const restored = await listRoutine(db, app.profile.id);
    const asFiled = restored.map((each) => ({ ...each, updatedAt: fasting.updatedAt }));
    expect(asFiled.sort((x, y) => x.type.localeCompare(y.type))).toEqual([pressure, fasting]);
  }
});

test('a logbook that is joined to another brings its routine only if that has none', async () => {
  const [bare, planned] = ['Bare', 'Planned'].map((name) => aProfile({ name }));
  const own = aRoutineTest({ profileId: planned.id, type: 'weight' });
  await startRoutine([fasting, own], { profiles: [aProfile(), bare, planned] });
  for (const { id } of [bare, planned, bare]) {
    await commit(app.db, (trx) => copyLogbook(trx, app.profile.id, id));
  }
  expect(await listRoutine(app.db, bare.id)).toMatchObject([{ context: 'fasting' }]);
  expect(await listRoutine(app.db, planned.id)).toEqual([own]);
});

test('starting points add each test once, and a week of pressure ends by itself', async () => {
  await startRoutine([]);
  const points = startingPoints(toZonedTime(Date.now()));
  for (const { tests } of [...points, ...points])
    await addMissingTests(app.db, app.profile.id, tests);
  await settle();
  expect(await listRoutine(app.db, app.profile.id)).toHaveLength(5);
  expect(timesOn(addDays(DAY, 6))).toEqual(['07:00', '09:30', '14:30', '19:00', '21:00']);
  expect(timesOn(addDays(DAY, 7))).toEqual(['07:00', '09:30', '14:30', '21:00']);
});

test('once a PIN is set, no reminder says what is tested', async () => {
  await startRoutine([fasting, pressure]);
  ringAt('07:00');
  await givePin(app.db, app.profile);
  await settle();
  const words = [...system.armed(), ...system.shown.values()].map(
    ({ content }) => content.title + content.body,
  );
  expect(words.join()).not.toMatch(/sugar|pressure|fasting/i);
  expect(firstRings()[0].content.title).toBe('Test: time for a reading');
});

describe('a timer', () => {
  const LUNCH = { context: 'afterMeal', meal: 'lunch' };
  let reading, offers;
  async function choose(offer, after = reading) {
    await changeTimers(app.db, app.profile.id, { set: { ...offer, readingId: after.id } });
    await settle();
  }
  async function startBeforeLunch(routine = []) {
    await startRoutine(routine, { at: localInstant(DAY, '13:00') });
    reading = await log({ context: 'beforeMeal', meal: 'lunch' });
    offers = timersAfter(reading, true, Date.now());
    await choose(offers[2]);
  }

  test('survives a restart, and opens the form with its timing', async () => {
    await startBeforeLunch();
    await openApp();
    expect(timesOn(DAY)).toEqual(['15:00']);
    await tap(ringAt('15:00')[0]);
    const form = { ...LUNCH, hoursAfter: 2, type: 'glucose' };
    expect(navigateFor).toHaveBeenCalledWith(app.profile.id, 'AddReading', form);
  });

  test('is replaced by a second choice, but not by the check after a low', async () => {
    await startBeforeLunch();
    await choose(offers[1], await log({ type: 'meal', values: { carbsG: 50 } }));
    expect(timesOn(DAY)).toEqual(['14:00']);
    await choose(offers[0]);
    expect(timesOn(DAY)).toEqual(['13:15', '14:00']);
  });

  test.each([
    ['the test is logged', () => log(LUNCH)],
    ['its reading is deleted', () => deleteReading(app.db, app.profile.id, reading.id)],
    [
      'it is cancelled',
      async () => {
        const [cancel] = await runningTimers(app.db, app.profile.id, Date.now());
        await changeTimers(app.db, app.profile.id, { cancel });
      },
    ],
  ])('does not ring once %s', async (_, end) => {
    await startBeforeLunch();
    clockShows('14:50');
    await end();
    await settle();
    expect(system.armed()).toEqual([]);
  });

  test('takes the place of the routine’s test after the same meal', async () => {
    await startBeforeLunch([
      aRoutineTest({ ...LUNCH, times: ['14:30'] }),
      aRoutineTest({ ...LUNCH, meal: 'dinner', times: ['21:00'] }),
    ]);
    expect([timesOn(DAY), timesOn(addDays(DAY, 1))]).toEqual([
      ['15:00', '21:00'],
      ['14:30', '21:00'],
    ]);
  });
});
