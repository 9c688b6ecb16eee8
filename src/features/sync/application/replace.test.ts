import { readBackupText } from '@test/backups';
import { setNow } from '@test/clock';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import { aRoutineTest } from '@test/routines';
import { phonesInStep, syncInTurn } from '@test/syncingPhones';

import { prepareRestore, restoreBackup } from '@/features/backup/application/restoreBackup';
import { deleteProfile } from '@/features/profiles/application/deleteData';

jest.mock('expo-secure-store', () => jest.requireActual('@test/stand-ins/expo-secure-store'));

const [profile, reading, other, medicine] = [aProfile(), aReading(), aReading(), aMedicine()];
const dose = aDoseEvent(medicine, { day: '2026-03-05' });
let a, b, backup;

beforeEach(async () => {
  const logbook = {
    readings: [reading, other],
    medicines: [medicine],
    doseEvents: [dose],
    routine: [aRoutineTest()],
  };
  [a, b] = (await phonesInStep(logbook)).phones;
  const file = { version: 1, exportedAt: new Date(), ...(await a.contents()) };
  backup = await readBackupText(JSON.stringify(file));
});

async function replace() {
  setNow(Date.now() + 60_000);
  await restoreBackup(a.db, await prepareRestore(a.db, backup), 'replace');
}

async function expectBothToHold(counts) {
  const contents = await a.contents();
  expect(Object.values(contents).map(({ length }) => length)).toEqual(counts);
  expect(await b.contents()).toEqual(contents);
}

test.each([
  ['readings', reading],
  ['medicines', medicine],
  ['profiles', profile],
])(
  'back up, delete one of the %s, sync, Replace, sync: all is on both phones',
  async (kind, record) => {
    await a.remove(kind, record);
    await syncInTurn(a, b);
    expect((await b.find(kind, record)).deleted).toBe(true);
    await replace();
    await syncInTurn(a, b);
    await expectBothToHold([1, 2, 1, 1, 1]);
  },
);

test('a record that Replace did not change loses to an edit made elsewhere', async () => {
  await b.edit('readings', other, { note: 'offline' });
  await a.remove('readings', reading);
  await replace();
  await syncInTurn(a, b, a);
  expect((await a.find('readings', other)).note).toBe('offline');
});

test.each([true, false])(
  'a phone that never saw the profile go loses nothing (deletion sent: %s)',
  async (sent) => {
    await b.put('readings', aReading());
    await syncInTurn(b, a);
    await deleteProfile(a.db, profile.id);
    if (sent) await a.sync();
    await replace();
    await syncInTurn(a, b, a);
    await expectBothToHold([1, 3, 1, 1, 1]);
  },
);

test('a medicine deleted and restored between syncs gets its newer answers back', async () => {
  await a.put('doseEvents', aDoseEvent(medicine));
  await syncInTurn(a, b);
  await a.remove('medicines', medicine);
  await replace();
  await syncInTurn(a, b);
  await expectBothToHold([1, 2, 1, 2, 1]);
});
