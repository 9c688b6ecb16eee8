import { answerPinRequests, givePin, PIN, resetLocks } from '@test/locks';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import { newPhone, phonesInStep, syncInTurn } from '@test/syncingPhones';

import { loadDoses } from '@/features/medicines/application/loadDoses';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import { addDays, localDay } from '@/shared/utils/days';

import { mayBeSamePerson } from '../domain/samePerson';
import { signedInAccount } from '../infrastructure/accountState';
import { chooseProfile } from './chooseProfile';
import { deleteAccount } from './deleteAccount';
import { keepOnThisPhone } from './deletedElsewhere';
import { joinLogbook } from './joinLogbook';
import { countUnsent } from './nextRequest';
import { syncNewsFor } from './notices';
import { signOut } from './signOut';
import { syncAutomatically } from './syncAutomatically';

const [asha, ravi] = [aProfile(), aProfile({ name: 'Ravi' })];
let cloud, a, b;

beforeEach(async () => {
  resetLocks();
  const household = { profiles: [asha, ravi], readings: [aReading()], medicines: [aMedicine()] };
  ({
    cloud,
    phones: [a, b],
  } = await phonesInStep(household));
});

describe('a profile that is deleted on another phone', () => {
  test('goes from this one, with a notice', async () => {
    await deleteProfile(b.db, asha.id);
    await syncInTurn(b, a);
    expect((await a.contents()).profiles).toEqual([ravi]);
    expect(await syncNewsFor(a.db, ravi)).toEqual({ about: 'deleted', names: [asha.name] });
    expect(await syncNewsFor(b.db, ravi)).toBeNull();
  });

  test.each(['before', 'during'])(
    'stays, unsynced, with a reading added %s the sync',
    async (when) => {
      await deleteProfile(a.db, asha.id);
      await a.sync();
      const add = () => b.put('readings', aReading());
      if (when === 'before') await add();
      else cloud.beforeReply = add;
      await syncInTurn(b, b, a);
      expect((await b.contents()).readings).toHaveLength(2);
      expect([cloud.held('readings'), await syncNewsFor(b.db, asha)]).toEqual([
        [],
        { about: 'kept' },
      ]);

      await keepOnThisPhone(b.db, asha.id);
      expect(await syncNewsFor(b.db, asha)).toBeNull();
      await chooseProfile(b.db, asha, true);
      await syncInTurn(b, a);
      expect((await a.contents()).readings).toHaveLength(2);
    },
  );

  test('stays also when its deletion lies pages ahead', async () => {
    await chooseProfile(a.db, ravi, true);
    await a.put('readings', ...randomReadings({ count: 1100, profileId: ravi.id }));
    await a.sync();
    await deleteProfile(a.db, asha.id);
    await a.sync();
    await b.put('readings', aReading({ id: 'unsent' }));
    await b.sync();
    expect(await b.find('readings', { id: 'unsent' })).toMatchObject({ deleted: false });
  });
});

describe('a second logbook for the same person', () => {
  test.each([
    ['Asha', ' asha ', true],
    ['Asha', 'Asha Rao', true],
    ['José Ruiz', 'jose', true],
    ['Mr Rao', 'Mr Singh', false],
    ['Asha', 'Ashani', false],
  ])('%s and %s may be one person: %s', (one, other, same) =>
    expect(mayBeSamePerson({ name: one }, { name: other })).toBe(same),
  );

  const typed = aProfile({ id: 'typed', name: 'test' });
  async function newPhoneWithTypedName() {
    const medicines = ['Metformin', 'Aspirin'].map((name) =>
      aMedicine({ name, profileId: typed.id }),
    );
    const phone = await newPhone({
      profiles: [typed],
      readings: [aReading({ profileId: typed.id, values: { mgdl: 155 } })],
      medicines,
      doseEvents: [aDoseEvent(medicines[1])],
    });
    await phone.signIn();
    return phone;
  }

  test('is not sent, and can be moved into the account’s without ringing twice', async () => {
    const phone = await newPhoneWithTypedName();
    expect(cloud.held('profiles')).toEqual([asha]);
    expect(await syncNewsFor(phone.db, typed)).toEqual({ about: 'secondLogbook', inAccount: asha });

    await joinLogbook(phone.db, typed, asha);
    await syncInTurn(phone, b);
    const contents = await b.contents();
    expect(await phone.contents()).toEqual(contents);
    expect([contents.profiles, useActiveProfileId.getState().id]).toEqual([[asha], asha.id]);
    expect(contents.readings.map(({ values }) => values.mgdl).sort()).toEqual([100, 155]);
    const dosesOn = async (day) => (await loadDoses(b.db, asha.id, { from: day, to: day })).doses;
    expect(await dosesOn(addDays(localDay(), 1))).toHaveLength(2);
    expect((await dosesOn(localDay())).filter(({ event }) => event)).toHaveLength(1);
  });

  test('can be kept apart', async () => {
    const phone = await newPhoneWithTypedName();
    await chooseProfile(phone.db, typed, false);
    expect(await syncNewsFor(phone.db, typed)).toBeNull();
  });
});

test('a first sync that is cut short says so, and goes on by itself', async () => {
  await a.put('readings', ...randomReadings({ count: 1100 }));
  await a.sync();
  cloud.beforeReply = () => (cloud.offline = true);
  const phone = await newPhone({ profiles: [] });
  await expect(phone.signIn()).rejects.toThrow('not be reached');
  expect(await syncNewsFor(phone.db, asha)).toEqual({ about: 'unfinished' });

  jest.useFakeTimers();
  const stop = syncAutomatically(phone.db);
  await jest.advanceTimersByTimeAsync(60_000);
  cloud.offline = false;
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  stop();
  expect((await phone.contents()).readings).toHaveLength(1101);
  expect(await syncNewsFor(phone.db, asha)).toBeNull();
});

test('what the account lacks is counted, deleted profiles apart', async () => {
  await chooseProfile(a.db, ravi, true);
  await a.sync();
  expect(await countUnsent(a.db)).toEqual({ changes: 0, deletedProfiles: 0 });
  await a.put('readings', aReading());
  await a.remove('medicines', aMedicine());
  await deleteProfile(a.db, ravi.id);
  expect(await countUnsent(a.db)).toEqual({ changes: 2, deletedProfiles: 1 });
});

describe.each([
  ['signing out', signOut, true],
  ['deleting the account', (db) => deleteAccount(db, { alsoOnPhone: false }), true],
  [
    'deleting the account after its sync was turned off',
    (db) => deleteAccount(db, { alsoOnPhone: false }),
    false,
  ],
])('%s', (_, leave, syncs) => {
  test('needs the PIN of a locked profile that is in the account', async () => {
    await chooseProfile(a.db, ravi, true);
    await a.sync();
    await chooseProfile(a.db, ravi, syncs);
    await givePin(a.db, ravi);
    answerPinRequests('0000');
    await leave(a.db);
    expect([cloud.accounts.size, (await signedInAccount(a.db)) !== null]).toEqual([1, true]);
    answerPinRequests(PIN);
    await leave(a.db);
    expect(await signedInAccount(a.db)).toBeNull();
  });
});

describe('when the reply to Delete account is lost', () => {
  beforeEach(async () => {
    cloud.loseNextReply();
    await expect(deleteAccount(a.use(), { alsoOnPhone: true })).rejects.toThrow('not certain');
    expect((await a.contents()).readings).toHaveLength(1);
  });

  test('a second try finishes the job', async () => {
    expect(await deleteAccount(a.db, { alsoOnPhone: true })).toBe(true);
    expect((await a.contents()).profiles).toEqual([]);
  });

  test('the next sync says that the account is gone', () =>
    expect(a.sync()).rejects.toThrow('has been deleted'));
});
