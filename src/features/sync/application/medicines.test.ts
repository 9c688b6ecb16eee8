import { readBackupText } from '@test/backups';
import { at, clockShows, DAY, personUsing } from '@test/medicineDays';
import { aMedicine } from '@test/medicines';
import { phonesInStep, syncInTurn } from '@test/syncingPhones';

import { prepareRestore, restoreBackup } from '@/features/backup/application/restoreBackup';
import { undoReplace } from '@/features/backup/application/undoReplace';
import { undoAnswers } from '@/features/medicines/application/answerDose';
import { healMedicines } from '@/features/medicines/application/healDates';
import { loadMedicine } from '@/features/medicines/application/loadMedicine';
import { correctDose } from '@/features/medicines/application/recordDose';
import {
  countSupply,
  deleteMedicine,
  stopMedicine,
} from '@/features/medicines/application/saveMedicine';

jest.mock('expo-secure-store', () => jest.requireActual('@test/stand-ins/expo-secure-store'));

const medicine = aMedicine({ times: ['08:00', '20:00'] });
let phones, a, b;

beforeEach(async () => {
  clockShows('07:00');
  ({ phones } = await phonesInStep({ medicines: [medicine] }));
  [a, b] = phones.map(({ db }) => personUsing(db));
});

async function onBoth(look) {
  await syncInTurn(...phones, ...phones);
  expect(await look(b)).toEqual(await look(a));
  return look(a);
}
const details = ({ db }) => loadMedicine(db, medicine, Date.now());
const present = async (person) => (await details(person)).medicine;
const morning = async (person) => (await person.doses())[0];

test.each([
  [{ state: 'stopped' }, { name: 'Glucophage' }, { state: 'stopped', name: 'Glucophage' }],
  [{ state: 'stopped' }, { amount: '2 tablets' }, { state: 'stopped', amount: '2 tablets' }],
  [{ endDate: '2026-07-01' }, { strength: '1 g' }, { endDate: '2026-07-01', strength: '1 g' }],
  [
    { strength: '1 g' },
    { times: at('08:00', '21:00') },
    { strength: '1 g', times: at('08:00', '21:00') },
  ],
  [
    { times: at('08:00', '21:00') },
    { strength: '1 g' },
    { strength: '1 g', times: at('08:00', '21:00') },
  ],
  // Never a daily total that neither person entered.
  [
    { strength: '1 g', times: at('08:00') },
    { times: at('08:00', '21:00') },
    { strength: '1 g', times: at('08:00') },
  ],
  [{ strength: '1 g' }, { amount: '3 tablets' }, { strength: '500 mg', amount: '3 tablets' }],
])('%j on one phone, then %j on another, gives %j', async (first, second, both) => {
  clockShows('09:00');
  await a.edit(medicine, first);
  clockShows('10:00');
  await b.edit(medicine, second);
  expect(await onBoth(present)).toMatchObject(both);
});

test('a dose that was taken under one phone’s schedule fills the day of the other’s', async () => {
  clockShows('09:00');
  await a.edit(medicine, { times: at('08:00', '13:00', '20:00') });
  clockShows('13:00');
  await a.answer('13:00');
  await b.edit(medicine, { times: at('08:00', '14:00', '20:00') });
  expect(await onBoth((person) => person.listed())).toEqual([
    '08:00 missed',
    '13:00 taken',
    '20:00 pending',
  ]);
});

test('a dose keeps the strength that its phone showed', async () => {
  await a.edit(medicine, { strength: '1 g' });
  clockShows('08:00');
  await b.answer('08:00');
  expect(await onBoth((person) => person.dosings())).toEqual(['500 mg', '1 g']);
});

test.each([
  ['before', '08:10', '08:20'],
  ['after', '08:20', '08:10'],
])('a note written %s another phone’s answer keeps both', async (_, noted, answered) => {
  clockShows('08:00');
  await a.answer('08:00', 'skipped');
  clockShows(noted);
  await correctDose(a.db, await morning(a), { note: 'Felt sick' });
  clockShows(answered);
  await b.answer('08:00', 'taken');
  clockShows('08:30');
  expect((await onBoth(morning)).event).toMatchObject({ status: 'taken', note: 'Felt sick' });
});

test('Undo does not wipe a later answer from another phone', async () => {
  clockShows('08:00');
  const given = await a.answer('08:00');
  clockShows('08:01');
  await b.answer('08:00', 'skipped');
  clockShows('08:02');
  await undoAnswers(a.db, given);
  expect((await onBoth(morning)).event.status).toBe('skipped');
});

test('both phones count the supply alike', async () => {
  await countSupply(a.db, medicine, '30');
  clockShows('20:00');
  await a.answer('08:00');
  await b.answer('08:00');
  await b.answer('20:00');
  expect((await onBoth(details)).supply.left).toBe(28);
});

test('an edit from a phone whose clock is years ahead rings on the other', async () => {
  clockShows('07:00', 3653);
  await a.edit(medicine, { times: at('10:00', '20:00') });
  clockShows('07:05');
  await syncInTurn(...phones);
  await healMedicines(b.db);
  expect(await onBoth((person) => person.listed())).toEqual(['10:00 pending', '20:00 pending']);
});

describe('a restore', () => {
  async function restore(lists, mode) {
    const file = { version: 2, exportedAt: new Date(), ...lists };
    const { db } = phones[0];
    await restoreBackup(
      db,
      await prepareRestore(db, await readBackupText(JSON.stringify(file))),
      mode,
    );
  }
  let filed;
  beforeEach(async () => {
    filed = await phones[0].contents();
    await a.edit(medicine, { strength: '1 g', times: at('09:00') });
    clockShows('12:00');
    await stopMedicine(a.db, medicine);
    await syncInTurn(...phones);
    clockShows('12:00', 1);
  });
  const AS_FILED = { strength: '500 mg', times: at('08:00', '20:00'), state: 'current' };

  test('by Replace puts the file’s prescription in force on every phone, until Undo', async () => {
    await restore(filed, 'replace');
    expect(await onBoth(present)).toMatchObject(AS_FILED);
    expect(await a.dosings(0, 1)).toEqual(['1 g', '500 mg']);
    clockShows('13:00', 1);
    await undoReplace(a.db);
    expect(await onBoth(present)).toMatchObject({
      strength: '1 g',
      times: at('09:00'),
      state: 'stopped',
    });
  });

  test('by Replace does so too after a deletion that was never sent', async () => {
    await deleteMedicine(a.db, medicine);
    await restore(filed, 'replace');
    expect(await onBoth(present)).toMatchObject(AS_FILED);
  });

  test.each([
    [`${DAY}T06:00:00Z`, { strength: '1 g', state: 'stopped' }],
    [`${DAY}T13:00:00Z`, AS_FILED],
  ])(
    'by Merge of plain fields saved at %s gives the later prescription',
    async (updatedAt, wanted) => {
      const { history: _, ...plain } = medicine;
      await restore({ ...filed, medicines: [{ ...plain, updatedAt }] }, 'merge');
      expect(await onBoth(present)).toMatchObject(wanted);
    },
  );
});
