import { travelTo, ZONES } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile } from '@test/logbooks';
import { at, clockShows, DAY, day, personUsing } from '@test/medicineDays';
import { aDoseEvent, aMedicine, withMedicines } from '@test/medicines';

import { localInstant, toZonedTime } from '@/shared/utils/days';

import { doseId, todaysDoses } from '../domain/dose';
import { currentOf } from '../domain/history';
import { stateOf } from '../domain/medicine';
import { doseEventTable } from '../infrastructure/doseEventTable';
import { listMedicines } from '../infrastructure/medicineTable';
import { adherenceBetween } from './adherenceBetween';
import { answerDoses, undoAnswers, withdrawAnswer } from './answerDose';
import { loadDoses } from './loadDoses';
import {
  deleteMedicine,
  editMedicine,
  pauseMedicine,
  resumeMedicine,
  stopMedicine,
} from './saveMedicine';

let db, profile, person;

const add = (fields = {}, times = ['08:00']) => person.add({ times: at(...times), ...fields });
const doses = (from, to) => personUsing(db).doses(from, to);
const listed = (from, to) => person.listed(from, to);
const days = (from, to) => person.days(from, to);
const adherence = async () =>
  (await adherenceBetween(db, profile.id, { from: day(-30), to: day(30) }, Date.now())).overall;

const answer = (dose, status) => answerDoses(db, [dose], status);

beforeEach(async () => {
  ({ db, profile } = await testLogbook());
  person = personUsing(db);
  clockShows('07:00');
});

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => {
    travelTo(zone);
    clockShows('07:00');
  });

  test('an 08:00 medicine added at 15:00 has missed nothing, whatever its start date', async () => {
    clockShows('15:00');
    await add({ startDate: day(-5) });
    expect(await listed(-5, 1)).toEqual(['08:00 pending']);
    expect(await adherence()).toMatchObject({ total: 0, percent: undefined });
  });

  test('a dose is missed two hours after its time, and only then counted', async () => {
    await add();
    clockShows('09:59');
    expect(await listed()).toEqual(['08:00 pending']);
    expect((await adherence()).percent).toBeUndefined();
    clockShows('10:00');
    expect(await listed()).toEqual(['08:00 missed']);
    expect((await adherence()).percent).toBe(0);
  });

  test('one taken and nine abandoned snoozes give 10%', async () => {
    await add();
    for (let offset = 0; offset < 10; offset++) {
      clockShows('08:00', offset);
      await answer((await doses(offset))[0], offset === 0 ? 'taken' : 'snoozed');
    }
    clockShows('10:09', 9);
    expect(await listed(9)).toEqual(['08:00 snoozed']);
    clockShows('10:10', 9);
    expect(await adherence()).toMatchObject({ taken: 1, missed: 9, percent: 10 });
  });

  test('ten days unopened are ten missed doses, none stored, each correctable', async () => {
    await add();
    clockShows('07:00', 10);
    expect(await adherence()).toMatchObject({ missed: 10, percent: 0 });
    expect(await doseEventTable.unsent(db, profile.id, 100)).toEqual([]);
    const [first, second] = await doses(0, 1);
    await answer(first, 'skipped');
    await answer((await doses())[0], 'taken');
    await answer(second, 'taken');
    await withdrawAnswer(db, second);
    expect(await adherence()).toMatchObject({ taken: 1, skipped: 0, missed: 9, percent: 10 });
  });

  test('an edit leaves earlier doses as they were', async () => {
    const medicine = await add();
    clockShows('15:00', 1);
    await editMedicine(db, medicine, { times: [{ time: '07:00' }, { time: '21:00' }] });
    expect(await listed(0, 2)).toEqual([
      '08:00 missed',
      '08:00 missed',
      '21:00 pending',
      '07:00 pending',
      '21:00 pending',
    ]);
  });

  test('a dose moved to a time that has passed is not lost for the day', async () => {
    const medicine = await add({}, ['20:00']);
    clockShows('15:00');
    await editMedicine(db, medicine, { times: [{ time: '08:00' }] });
    expect(await listed(0, 1)).toEqual(['20:00 pending', '08:00 pending']);
  });

  test.each([
    [['20:00'], ['08:00', '20:00'], ['20:00 pending']],
    [
      ['08:00', '20:00'],
      ['08:00', '14:00', '20:00'],
      ['08:00 missed', '20:00 pending'],
    ],
  ])('typing over %j to get %j asks for 20:00 only once', async (before, after, today) => {
    const medicine = await add({}, before);
    clockShows('15:00');
    const times = after.map((time) => ({ time }));
    await editMedicine(db, medicine, { times });
    expect(await listed()).toEqual(today);
    expect(await doses(1)).toHaveLength(after.length);
  });

  test('a time that is moved away and then added again is asked for once', async () => {
    const medicine = await add({}, ['20:00']);
    clockShows('15:00');
    const moved = { time: '08:00' };
    await editMedicine(db, medicine, { times: [moved] });
    await editMedicine(db, medicine, { times: [moved, { time: '20:00' }] });
    expect(await listed(0, 1)).toEqual(['20:00 pending', '08:00 pending', '20:00 pending']);
  });

  test('a taken dose keeps its time when its row is reused, and the new time is asked for', async () => {
    const medicine = await add();
    clockShows('08:05');
    await answer((await doses())[0], 'taken');
    await editMedicine(db, medicine, {
      times: [{ time: '20:00' }, { time: '08:00' }],
    });
    expect(await listed()).toEqual(['08:00 taken', '20:00 pending']);
  });

  test('a snoozed dose that is moved past its snooze simply waits for its new time', async () => {
    const medicine = await add();
    clockShows('08:00');
    await answer((await doses())[0], 'snoozed');
    await editMedicine(db, medicine, { times: [{ time: '09:00' }] });
    expect(await listed()).toEqual(['09:00 pending']);
  });

  test('a pause, a resumption and a stop change the future only', async () => {
    const medicine = await add({}, ['08:00', '20:00']);
    clockShows('12:00');
    expect(stateOf(currentOf(await pauseMedicine(db, medicine)), DAY)).toBe('paused');
    clockShows('12:00', 3);
    await resumeMedicine(db, medicine);
    clockShows('12:00', 4);
    expect(stateOf(currentOf(await stopMedicine(db, medicine)), day(4))).toBe('stopped');
    expect(await days(0, 9)).toEqual([day(0), day(3), day(4)]);
    expect(await listed(0, 9)).toEqual(['08:00 missed', '20:00 missed', '08:00 missed']);
    expect(await resumeMedicine(db, medicine)).toMatchObject({ active: true, endDate: undefined });
  });

  test('the end date is inclusive, day 0 is Sunday and equal times collapse', async () => {
    const medicine = await add({ days: [0], endDate: '2026-06-21' }, ['08:00', '08:00']);
    expect(medicine.times).toEqual(['08:00']);
    expect(await days(0, 30)).toEqual(['2026-06-14', '2026-06-21']);
  });

  test('last night’s dose stays in today’s list until it is missed', async () => {
    await add({}, ['23:30']);
    const shownAt = async (time) =>
      todaysDoses(await doses(0, 1), localInstant(day(1), time)).map((dose) => dose.day);
    expect(await shownAt('01:29')).toEqual([DAY, day(1)]);
    expect(await shownAt('01:30')).toEqual([day(1)]);
  });
});

test.each([
  ['2026-03-29', ['2026-03-29T03:30:00.000+02:00', '2026-03-29T08:00:00.000+02:00']],
  ['2026-10-25', ['2026-10-25T02:30:00.000+02:00', '2026-10-25T08:00:00.000+01:00']],
])('in Berlin on %s, when the clocks change, each dose is due once', async (date, moments) => {
  travelTo('Europe/Berlin');
  const medicines = [aMedicine({ times: ['02:30', '08:00'] })];
  ({ db } = await testLogbook({ also: withMedicines({ medicines }) }));
  const loaded = await loadDoses(db, profile.id, { from: date, to: date });
  expect(loaded.doses.map(({ dueAt }) => toZonedTime(dueAt))).toEqual(moments);
});

test('two phones in different zones give an answer the same id', async () => {
  const ids = [];
  for (const zone of ['Asia/Kolkata', 'America/Los_Angeles']) {
    travelTo(zone);
    ({ db } = await testLogbook({ also: withMedicines({ medicines: [aMedicine()] }) }));
    await answer((await doses())[0], 'taken');
    ids.push((await doses())[0].event.id);
  }
  const id = doseId({ medicineId: aMedicine().id, day: DAY, slotId: '08:00' });
  expect(ids).toEqual([id, id]);
});

test('Undo brings back the snooze that Mark taken replaced', async () => {
  clockShows('08:00');
  await add();
  await answer((await doses())[0], 'snoozed');
  const [snoozed] = await doses();
  await undoAnswers(db, await answer(snoozed, 'taken'));
  expect((await doses())[0].dueAt).toBe(localInstant(DAY, '08:10'));
});

test('a dose taken early counts once its time has come, even after a stop', async () => {
  clockShows('07:00');
  const medicine = await add();
  await answer((await doses())[0], 'taken');
  await stopMedicine(db, medicine);
  expect((await adherence()).total).toBe(0);
  clockShows('08:00');
  expect((await adherence()).percent).toBe(100);
});

test('an edit writes only its own fields', async () => {
  clockShows('07:00');
  const medicine = await add();
  const paused = await pauseMedicine(db, medicine);
  const renamed = await editMedicine(db, medicine, { name: ' Glucophage ' });
  expect(renamed).toMatchObject({ name: 'Glucophage', active: false });
  expect(renamed.history).toEqual(paused.history);
  expect(renamed.updatedAt > paused.updatedAt).toBe(true);
});

test.each([
  [{ name: '  ' }, 'Enter the medicine’s name'],
  [{ strength: 'x'.repeat(101) }, 'Use at most 100 characters'],
  [{ times: [] }, 'Add at least one time'],
  [{ times: [{ time: '24:00' }] }, 'A time must be written as HH:mm'],
  [{ days: [] }, 'Choose at least one day'],
  [{ endDate: day(-1) }, 'The end date cannot be before the start date'],
])('%j is refused', async (fields, message) => {
  await expect(add(fields)).rejects.toThrow(message);
  expect(await listMedicines(db, profile.id)).toEqual([]);
});

test('deleting a medicine takes its doses, and only its own profile can do it', async () => {
  const medicine = aMedicine();
  const doseEvents = [aDoseEvent(medicine, { day: DAY })];
  ({ db } = await testLogbook({ also: withMedicines({ medicines: [medicine], doseEvents }) }));
  await deleteMedicine(db, { id: medicine.id, profileId: aProfile({ name: 'Asha' }).id });
  const [dose] = await doses();
  await deleteMedicine(db, medicine);
  expect(await doseEventTable.unsent(db, profile.id, 100)).toEqual([]);
  await expect(answer(dose, 'taken')).rejects.toThrow('no longer in the schedule');
  await expect(pauseMedicine(db, medicine)).rejects.toThrow('has been deleted');
});
