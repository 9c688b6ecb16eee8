import { setNow, travelTo } from '@test/clock';
import { testLogbook } from '@test/database';
import { at, clockShows, DAY, day, personUsing } from '@test/medicineDays';

import { addDays, localDay } from '@/shared/utils/days';

import { currentOf } from '../domain/history';
import { stateOf } from '../domain/medicine';
import { restartOf } from '../domain/medicineDraft';
import { listMedicines } from '../infrastructure/medicineTable';
import { adherenceBetween } from './adherenceBetween';
import { doseReminders } from './doseReminders';
import { healMedicines } from './healDates';
import { loadChanges } from './loadChanges';
import { openMedicineForm, previewOf } from './openMedicineForm';
import { pauseMedicine, resumeMedicine, stopMedicine } from './saveMedicine';

let db, profile, person;

beforeEach(async () => {
  ({ db, profile } = await testLogbook());
  person = personUsing(db);
  travelTo('Europe/Berlin');
  clockShows('00:00', -1);
});

const stateNow = (medicine) => stateOf(currentOf(medicine), localDay());
const changes = async () =>
  (await loadChanges(db, profile.id, { from: day(-99), to: day(99) })).map(
    (change) => `${change.day.slice(5)} ${change.label}: ${change.text}`,
  );

describe('an edit at 15:00', () => {
  test.each([
    // Times before, those taken, times after, then today and tomorrow.
    ['08:00 20:00', '', '08:00 14:00 20:30', '08:00 missed, 20:30 pending', '08:00 14:00 20:30'],
    ['08:00 20:00', '', '20:30 08:00 14:00', '08:00 missed, 20:30 pending', '08:00 14:00 20:30'],
    ['08:00', '08:00', '20:00', '08:00 taken', '20:00'],
    ['08:00', '', '20:00', '08:00 missed', '20:00'],
    ['16:00', '', '17:30', '17:30 pending', '17:30'],
    ['20:00', '', '08:00', '20:00 pending', '08:00'],
    ['22:00', '', '00:00', '', '00:00'],
    ['22:00', '22:00', '00:00', '22:00 taken', ''],
    ['14:00', '', '16:00', '16:00 pending', '16:00'],
    ['14:00', '14:00', '16:00', '14:00 taken', '16:00'],
    ['09:00 20:00', '09:00', '20:00', '09:00 taken, 20:00 pending', '20:00'],
    ['09:00 20:00', '09:00', '20:30', '09:00 taken, 20:00 pending', '20:30'],
    ['08:00 20:00', '08:00', '08:00', '08:00 taken', '08:00'],
    ['08:00', '08:00', '08:00 20:00', '08:00 taken, 20:00 pending', '08:00 20:00'],
    ['08:00 22:00', '08:00', '00:00 09:00', '08:00 taken', '00:00 09:00'],
  ])('%s (taken: %s) to %s', async (before, taken, after, today, tomorrow) => {
    const medicine = await person.add({ times: at(...before.split(' ')) });
    clockShows('15:00');
    if (taken) await person.answer(taken);
    await person.edit(medicine, { times: at(...after.split(' ')) });
    expect((await person.listed()).join(', ')).toBe(today);
    expect((await person.doses(1)).map(({ time }) => time).join(' ')).toBe(tomorrow);
    expect(await person.doses(2)).toHaveLength(after.split(' ').length);
  });

  test('moving a missed 08:00 to 20:00 and back keeps it missed, and rings no more that day', async () => {
    const medicine = await person.add();
    clockShows('15:00');
    await person.edit(medicine, { times: at('20:00') });
    await person.edit(medicine, { times: at('08:00') });
    expect(await person.listed(0, 1)).toEqual(['08:00 missed', '08:00 pending']);
  });

  test('a weekly dose is not asked for again two days after it was taken', async () => {
    const medicine = await person.add({ days: [3] });
    clockShows('15:00');
    await person.answer('08:00');
    await person.edit(medicine, { days: [5] });
    expect(await person.days(0, 16)).toEqual([DAY, day(9), day(16)]);
  });
});

describe('a new strength or amount', () => {
  let medicine;
  beforeEach(async () => {
    medicine = await person.add({
      strength: '500 mg',
      amount: '1 tablet',
      times: at('08:00', '20:00', '22:00'),
    });
    clockShows('15:00');
  });

  test('holds from now on, and not for a dose that was missed or taken early', async () => {
    await person.answer('20:00');
    await person.edit(medicine, { strength: '1000 mg', amount: '½ tablet' });
    expect(await person.dosings()).toEqual([
      '500 mg 1 tablet',
      '500 mg 1 tablet',
      '1000 mg ½ tablet',
    ]);
    const { byMedicine } = await adherenceBetween(
      db,
      profile.id,
      { from: day(-1), to: day(1) },
      Date.now(),
    );
    expect(byMedicine).toMatchObject([
      { strength: '500 mg', amounts: '1 tablet', from: day(-1), to: DAY },
      { strength: '1000 mg', amounts: '½ tablet', from: DAY, to: day(1) },
    ]);
    expect((await changes()).slice(1)).toEqual([
      '06-10 Metformin 1000 mg: Strength changed from 500 mg to 1000 mg',
      '06-10 Metformin ½ tablet: Amount changed from 1 tablet to ½ tablet',
    ]);
  });

  test('that corrects a typing mistake goes back as far as the mistake', async () => {
    await person.edit(medicine, { strength: '100 mg' });
    await person.answer('20:00');
    clockShows('21:00');
    await person.edit(medicine, { amount: '2 tablets' });
    await person.edit(medicine, { strength: '1000 mg', correctsTyping: true });
    expect(await person.dosings()).toEqual([
      '500 mg 1 tablet',
      '1000 mg 1 tablet',
      '1000 mg 2 tablets',
    ]);
    expect((await changes()).join()).not.toContain('100 mg');
  });

  test('can differ by time of day, and shows in the reminder', async () => {
    const times = [
      { time: '21:00', amount: '8 units' },
      { time: '08:00', amount: '14 units' },
    ];
    await person.edit(medicine, { strength: '', food: 'before', times });
    const span = { now: Date.now(), lastDay: addDays(DAY, 7) };
    const reminders = await doseReminders(db, { ...profile, locked: false }, span);
    const ahead = reminders.filter(({ purpose, at }) => purpose === 'dose' && at > span.now);
    expect(ahead.slice(0, 2).map(({ body }) => body)).toEqual([
      expect.stringMatching(/^Test: due at 21:00 on .* · 8 units, before food$/),
      expect.stringMatching(/^Test: due at 08:00 on .* · 14 units, before food$/),
    ]);
    const doubled = [...times, { time: '08:00', amount: '2 units' }];
    await expect(person.edit(medicine, { times: doubled })).rejects.toThrow('listed twice');
  });
});

describe('a course', () => {
  test('that is paused on its last day and resumed keeps its end', async () => {
    const medicine = await person.add({ times: at('08:00', '20:00'), endDate: DAY });
    clockShows('15:00');
    expect(stateNow(await pauseMedicine(db, medicine))).toBe('paused');
    expect(await resumeMedicine(db, medicine)).toMatchObject({ endDate: DAY });
    expect(await person.listed(0, 9)).toEqual(['08:00 missed', '20:00 pending']);
  });

  test('that is stopped before it begins keeps its dates', async () => {
    const dates = { startDate: day(3), endDate: day(4) };
    const medicine = await person.add(dates);
    expect(await stopMedicine(db, medicine)).toMatchObject(dates);
    expect(await person.days(0, 9)).toEqual([]);
    await resumeMedicine(db, medicine);
    expect(await person.days(0, 9)).toEqual([day(3), day(4)]);
  });

  test.each([stopMedicine, pauseMedicine])(
    'that has ended goes on when its end is put off',
    async (halt) => {
      const medicine = await person.add({ endDate: day(-1) });
      await halt(db, medicine);
      clockShows('15:00');
      expect(stateNow(await person.edit(medicine, { name: 'Renamed' }))).toBe('stopped');
      expect(stateNow(await person.edit(medicine, { endDate: day(2) }))).toBe('current');
      expect(await person.days(0, 9)).toEqual([day(1), day(2)]);
    },
  );

  test('that has ended starts again only with new dates', async () => {
    const medicine = await person.add({ endDate: DAY });
    clockShows('07:00', 5);
    await expect(resumeMedicine(db, medicine)).rejects.toThrow('Give it new dates');
    await person.edit(medicine, restartOf(medicine, day(5)));
    expect(await person.days(-1, 20)).toEqual([day(-1), DAY, day(5), day(6)]);
    await pauseMedicine(db, medicine);
    await resumeMedicine(db, medicine);
    await stopMedicine(db, medicine);
    expect(await changes()).toEqual([
      '06-09 Metformin started: Started: Every day at 08:00',
      '06-10 Metformin ended: The course ended',
      '06-15 Metformin started again: Started again: Every day at 08:00',
      '06-15 Metformin paused: Paused',
      '06-15 Metformin resumed: Resumed: Every day at 08:00',
      '06-15 Metformin stopped: Stopped',
    ]);
  });
});

test('every 2 days counts calendar days from the start date, over a change of the clocks', async () => {
  setNow('2026-03-27T12:00Z');
  await person.add({ everyDays: 2, startDate: '2026-03-28' });
  expect(await person.days(-80, -68)).toEqual([
    '2026-03-28',
    '2026-03-30',
    '2026-04-01',
    '2026-04-03',
  ]);
});

test.each([
  [{}, 'Next: today 20:00, tomorrow 08:00 and 20:00'],
  [{ times: at('08:00', '14:00', '20:30') }, 'Next: today 20:30, tomorrow 08:00 and 14:00'],
  [
    { times: at('20:00'), everyDays: 14, startDate: DAY },
    'Next: today 20:00, Wed 24 Jun, Wed 8 Jul',
  ],
  [
    { startDate: '2030-01-01', times: at('08:00') },
    expect.stringContaining('Next: Tue 1 Jan 2030 08:00'),
  ],
  [{ endDate: DAY }, 'Next: today 20:00'],
  [{ days: [1], endDate: day(1) }, 'No more doses fall within these dates.'],
  [{ days: [] }, 'Choose at least one day'],
  [{ whenNeeded: true }, 'You will get no reminders. Record each dose when you take it.'],
])('the form says what %j would do', async (edit, words) => {
  const { id } = await person.add({ times: at('08:00', '20:00') });
  clockShows('15:00');
  expect(previewOf(await openMedicineForm(db, profile.id, id), edit, Date.now())).toEqual(words);
});

describe('a wrong clock', () => {
  const YEARS = 3653;
  async function correctTo(time, offset = 0) {
    clockShows(time, offset);
    await healMedicines(db);
  }

  test.each([YEARS, 365, 3])('%i days ahead heals for good once it is corrected', async (lead) => {
    const medicine = await person.add({ strength: '500 mg' });
    clockShows('15:00', lead);
    await person.edit(medicine, { times: at('10:00'), strength: '850 mg' });
    await correctTo('07:00');
    expect(await person.listed(-1, 1)).toEqual(['08:00 missed', '10:00 pending', '10:00 pending']);
    await correctTo('07:00', lead - 1);
    await correctTo('07:00', lead + 5);
    expect(await person.dosings(-1, 1)).toEqual(['500 mg', '850 mg', '850 mg']);
  });

  test.each([YEARS, -YEARS])(
    'a course that was added %i days off starts today, and keeps its length',
    async (error) => {
      clockShows('07:00', error);
      await person.add({ endDate: addDays(localDay(), 2) });
      await correctTo('15:00');
      expect(await person.days(-5, 9)).toEqual([day(1), day(2)]);
    },
  );

  test('an edit after the correction wins over the misdated one', async () => {
    const medicine = await person.add();
    clockShows('15:00', YEARS);
    await person.edit(medicine, { times: at('10:00') });
    clockShows('07:00');
    await person.edit(medicine, { times: at('11:00') });
    await correctTo('07:01');
    expect(await person.listed(0, 1)).toEqual(['11:00 pending', '11:00 pending']);
  });

  test.each([-YEARS, -365, -9])(
    '%i days behind harms no history, and its edit counts',
    async (lag) => {
      const medicine = await person.add({ strength: '500 mg' });
      clockShows('15:00');
      await person.edit(medicine, { strength: '850 mg' });
      await correctTo('07:00', lag);
      expect(await person.dosings(lag)).toEqual(['850 mg']);
      await person.edit(medicine, { times: at('10:00') });
      await correctTo('07:00', 2);
      expect(await person.listed(-5, 2)).toEqual([
        '08:00 missed',
        '08:00 missed',
        '08:00 missed',
        '10:00 pending',
      ]);
      expect(await person.dosings(0, 1)).toEqual(['500 mg', '850 mg']);
      expect((await listMedicines(db, profile.id))[0].startDate).toBe(day(-1));
    },
  );

  test('that is behind does not start a finished course again', async () => {
    await person.add({ endDate: DAY });
    clockShows('08:00');
    await person.answer('08:00');
    await correctTo('07:00', -365);
    expect(await person.days(-365, -300)).toEqual([]);
  });
});
