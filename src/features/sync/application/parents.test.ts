import { setNow } from '@test/clock';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import { aRoutineTest } from '@test/routines';
import { newPhone, phonesInStep, syncInTurn } from '@test/syncingPhones';

import { doseReminders } from '@/features/medicines/application/doseReminders';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import { reminderSources } from '@/features/reminders/application/replanReminders';
import { waitFor } from '@testing-library/react-native';

import { chooseProfile } from './chooseProfile';

jest.mock('expo-secure-store', () => jest.requireActual('@test/stand-ins/expo-secure-store'));

const [profile, reading, medicine] = [aProfile(), aReading(), aMedicine()];
const dose = aDoseEvent(medicine, { day: '2026-03-05' });
const logbook = {
  readings: [reading],
  medicines: [medicine],
  doseEvents: [dose],
  routine: [aRoutineTest()],
};
const NOTHING = { profiles: [], readings: [], medicines: [], doseEvents: [], routineTests: [] };
let cloud, a, b;

beforeEach(
  async () =>
    ({
      cloud,
      phones: [a, b],
    } = await phonesInStep(logbook)),
);

const later = () => setNow(Date.now() + 60_000);
const counts = async (phone) => Object.values(await phone.contents()).map(({ length }) => length);
async function expectBothToHold(wanted) {
  expect(await counts(a)).toEqual(wanted);
  expect(await b.contents()).toEqual(await a.contents());
}

describe.each([
  ['the deletion', () => [a, b, a]],
  ['the other phone', () => [b, a, b]],
])('when %s reaches the server first', (_, order) => {
  test('a deleted profile leaves no profile, orphan or reminder', async () => {
    let plan = [];
    reminderSources.provide([doseReminders]);
    reminderScheduler.provide({
      capacity: { slots: 60, days: 7, doseDays: 7 },
      access: async () => 'allowed',
      replanAll: async (wanted) => void (plan = wanted),
    });
    const stop = keepPlanning(b.db);
    await waitFor(() => expect(plan).not.toEqual([]));

    await deleteProfile(a.db, profile.id);
    await syncInTurn(...order());
    expect([await a.contents(), await b.contents()]).toEqual([NOTHING, NOTHING]);
    expect(cloud.accounts.get('asha').rows.size).toBe(1);
    await waitFor(() => expect(plan).toEqual([]));
    stop();
  });

  test('a deleted medicine leaves no dose', async () => {
    await a.remove('medicines', medicine);
    await b.put('doseEvents', aDoseEvent(medicine));
    await syncInTurn(...order());
    await expectBothToHold([1, 1, 0, 0, 1]);
    expect(cloud.held('doseEvents')).toEqual([]);
  });

  test.each([
    ['profiles', profile],
    ['medicines', medicine],
  ])('one of the %s, edited after its deletion, comes back whole', async (kind, parent) => {
    await a.remove(kind, parent);
    later();
    await b.edit(kind, parent, { name: 'Renamed' });
    await syncInTurn(...order());
    await expectBothToHold([1, 1, 1, 1, 1]);
    expect(await a.find(kind, parent)).toMatchObject({ name: 'Renamed' });
  });
});

test('children that stand pages before their parents are not lost', async () => {
  await a.put('readings', ...randomReadings({ count: 1100 }));
  await a.sync();
  await a.edit('medicines', medicine, { strength: '850 mg' });
  await a.edit('profiles', profile, { name: 'Renamed' });
  await a.sync();
  b = await newPhone({ profiles: [] });
  await b.signIn();
  await expectBothToHold([1, 1101, 1, 1, 1]);
});

test('children that arrive just after their parent was deleted here are dropped', async () => {
  await b.put('readings', aReading());
  await b.put('doseEvents', aDoseEvent(medicine));
  await b.sync();
  cloud.beforeReply = () => deleteProfile(a.db, profile.id);
  await syncInTurn(a, b);
  await expectBothToHold([0, 0, 0, 0, 0]);
});

test('a profile kept with sync off outlives its deletion elsewhere, also once turned on', async () => {
  await chooseProfile(b.db, profile, false);
  await deleteProfile(a.db, profile.id);
  await syncInTurn(a, b);
  expect(await counts(b)).toEqual([1, 1, 1, 1, 1]);
  await chooseProfile(b.db, profile, true);
  await syncInTurn(b, a);
  await expectBothToHold([1, 1, 1, 1, 1]);
});
