import { testLogbook } from '@test/database';
import { at, clockShows, DAY, day, personUsing } from '@test/medicineDays';

import { localDay, localInstant, toZonedTime } from '@/shared/utils/days';

import { isEarly, isSnoozing } from '../domain/dose';
import { currentOf } from '../domain/history';
import { findDouble, newDraft } from '../domain/medicineDraft';
import { quantityOf } from '../domain/supply';
import { adherenceBetween } from './adherenceBetween';
import { answerDoses, undoAnswers, withdrawAnswer } from './answerDose';
import { doseReminders } from './doseReminders';
import { loadLastTaken, loadMedicine } from './loadMedicine';
import { loadLowSupplies } from './loadSupplies';
import { correctDose, recordExtraDose } from './recordDose';
import { countSupply, forgetSupply, stopMedicine } from './saveMedicine';

let db, profile, person;
const moment = (time, offset = 0) => toZonedTime(localInstant(day(offset), time));
const firstDose = async (offset) => (await person.doses(offset))[0];

beforeEach(async () => {
  ({ db, profile } = await testLogbook());
  person = personUsing(db);
  clockShows('07:00');
});

test('one Undo takes back several answers, but not one that was changed since', async () => {
  for (const name of ['A', 'B', 'C']) await person.add({ name });
  clockShows('08:00');
  const shown = await person.doses();
  await answerDoses(db, [shown[2]], 'skipped');
  const given = await answerDoses(db, shown, 'taken');
  expect(await answerDoses(db, shown, 'taken')).toEqual([]);
  expect(await person.listed()).toEqual(['08:00 taken', '08:00 taken', '08:00 skipped']);
  await answerDoses(db, [await firstDose()], 'skipped');
  await undoAnswers(db, given);
  expect(await person.listed()).toEqual(['08:00 skipped', '08:00 pending', '08:00 skipped']);
  await expect(undoAnswers(db, given)).rejects.toThrow('changed since');
});

test('a snooze is told of only while it runs and will ring', async () => {
  const medicine = await person.add();
  clockShows('08:00');
  await person.answer('08:00', 'snoozed');
  const snoozingAt = async (time) => isSnoozing(await firstDose(), localInstant(DAY, time));
  expect([await snoozingAt('08:09'), await snoozingAt('10:00')]).toEqual([true, false]);
  await stopMedicine(db, medicine);
  expect(await snoozingAt('08:09')).toBe(false);
});

test('a dose is early only more than two hours before its time', async () => {
  await person.add({ times: at('22:00') });
  const dose = await firstDose();
  expect(['19:59', '20:00'].map((time) => isEarly(dose, localInstant(DAY, time)))).toEqual([
    true,
    false,
  ]);
});

test('the time taken and the note can be corrected, and the note outlives a new answer', async () => {
  await person.add();
  clockShows('09:00');
  await person.answer('08:00');
  expect((await firstDose()).event.takenAt).toBe(moment('09:00'));
  await correctDose(db, await firstDose(), { takenAt: moment('08:15'), note: ' Felt sick ' });
  expect((await firstDose()).event).toMatchObject({ takenAt: moment('08:15'), note: 'Felt sick' });
  await expect(correctDose(db, await firstDose(), { takenAt: moment('09:06') })).rejects.toThrow(
    'future',
  );
  await expect(correctDose(db, await firstDose(), { note: 'x'.repeat(501) })).rejects.toThrow(
    '500',
  );
  await person.answer('08:00', 'skipped');
  expect((await firstDose()).event).toMatchObject({ takenAt: undefined, note: 'Felt sick' });
});

test('a dose that is marked on a later day gets no guessed time', async () => {
  await person.add();
  clockShows('12:00', 2);
  await person.answer('08:00');
  expect((await firstDose()).event.takenAt).toBeUndefined();
});

test('a medicine taken when needed never rings, is never missed and is outside adherence', async () => {
  const medicine = await person.add({ whenNeeded: true, amount: '2 puffs' });
  expect(await loadLastTaken(db, medicine)).toBeNull();
  clockShows('10:00', 1);
  await recordExtraDose(db, medicine);
  await recordExtraDose(db, medicine, { takenAt: moment('23:00'), amount: '1 puff' });
  expect(await loadLastTaken(db, medicine)).toBe(moment('10:00', 1));
  expect(await person.dosings(0, 9)).toEqual(['1 puff', '2 puffs']);
  const span = { now: Date.now(), lastDay: localDay() };
  expect(await doseReminders(db, { ...profile, locked: false }, span)).toEqual([]);
  expect(
    await adherenceBetween(db, profile.id, { from: DAY, to: day(9) }, Date.now()),
  ).toMatchObject({
    overall: { total: 0 },
    byMedicine: [{ extraDoses: 2 }],
  });
  await withdrawAnswer(db, await firstDose(1));
  expect(await loadLastTaken(db, medicine)).toBe(moment('23:00'));
});

test('an extra dose leaves the scheduled one as it is', async () => {
  const medicine = await person.add();
  await person.edit(medicine, { times: at('07:30') });
  await recordExtraDose(db, medicine);
  expect(await person.listed()).toEqual(['07:00 taken', '07:30 pending']);
});

describe('the supply', () => {
  const left = async (medicine) => (await loadMedicine(db, medicine, Date.now())).supply?.left;
  const low = () => loadLowSupplies(db, profile.id, Date.now());

  test('is the last count less what was taken since, each dose at its own amount', async () => {
    const medicine = await person.add({
      amount: '½ tablet',
      times: at('08:00', '20:00'),
      supply: '30',
    });
    clockShows('08:00');
    await person.answer('08:00');
    clockShows('15:00');
    await person.edit(medicine, { amount: '2 tablets' });
    await recordExtraDose(db, medicine, { amount: '1½ tablets' });
    clockShows('20:00');
    await person.answer('20:00');
    clockShows('08:00', 1);
    await person.answer('08:00', 'skipped', 1);
    expect(await left(medicine)).toBe(26);
    await countSupply(db, medicine, '40');
    clockShows('09:00', 2);
    await recordExtraDose(db, medicine, { takenAt: moment('07:00', 1) });
    expect(await left(medicine)).toBe(40);
    await expect(countSupply(db, medicine, 'lots')).rejects.toThrow('digits');
    await forgetSupply(db, medicine);
    expect(await left(medicine)).toBeUndefined();
  });

  test.each([
    [{ supply: '8' }, []],
    [{ supply: '7' }, [{ left: 7, runsOutOn: day(7) }]],
    [{ supply: '3', endDate: day(2) }, []],
    [{ supply: '2', everyDays: 7 }, []],
    [{ supply: '1', everyDays: 7 }, [{ left: 1 }]],
    [{ supply: '5', whenNeeded: true, amount: '2 puffs' }, [{ left: 5 }]],
    [{ supply: '0', whenNeeded: true, state: 'paused' }, []],
  ])('of %j is mentioned as %j', async (fields, mentioned) => {
    await person.add(fields);
    expect(await low()).toMatchObject(mentioned);
  });

  test.each([
    ['', 1],
    ['one tablet', 1],
    ['½ tablet', 0.5],
    ['Half a tablet', 0.5],
    ['1½', 1.5],
    ['1 1/2 tablets', 1.5],
    ['3/4', 0.75],
    ['2,5 ml', 2.5],
    ['14units', 14],
    ['२ गोली', 2],
  ])('counts a dose of "%s" as %d', (amount, quantity) => {
    expect(quantityOf(amount)).toBe(quantity);
  });
});

test('the same name at the same time is a double, unless the first is stopped', async () => {
  const medicine = await person.add();
  const draft = { ...newDraft(DAY), name: ' metFORMIN', times: at('20:00', '08:00') };
  expect(findDouble(draft, [currentOf(medicine)], DAY)).toMatchObject({ id: medicine.id });
  expect(findDouble({ ...draft, times: at('20:00') }, [currentOf(medicine)], DAY)).toBeUndefined();
  expect(findDouble(draft, [currentOf(await stopMedicine(db, medicine))], DAY)).toBeUndefined();
});
