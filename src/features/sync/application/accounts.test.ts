import { givePin } from '@test/locks';
import { aProfile, aReading } from '@test/logbooks';
import { googleAnswers, newCloud, newPhone, phonesInStep, syncInTurn } from '@test/syncingPhones';

import { usePinRequest } from '@/features/profiles/application/access';
import { deleteAllData, deleteProfile } from '@/features/profiles/application/deleteData';
import { letScreenDraw } from '@/shared/utils/batches';

import { signedInAccount } from '../infrastructure/accountState';
import { chooseProfile } from './chooseProfile';
import { deleteAccount } from './deleteAccount';
import { SessionEnded } from './ports';
import { signIn, signInOnNewPhone } from './signIn';
import { signOut } from './signOut';

jest.mock('expo-secure-store', () => jest.requireActual('@test/stand-ins/expo-secure-store'));

const [asha, ravi] = [aProfile(), aProfile({ name: 'Ravi' })];
const [hers, his] = [aReading(), aReading({ profileId: ravi.id })];
const household = { profiles: [asha, ravi], readings: [hers, his] };
let cloud, a, b;

beforeEach(
  async () =>
    ({
      cloud,
      phones: [a, b],
    } = await phonesInStep(household)),
);

describe('choosing profiles', () => {
  test('signing in uploads nothing of another profile', () => {
    expect(cloud.held('readings')).toEqual([hers]);
    expect(JSON.stringify(cloud.requests)).not.toContain(ravi.id);
  });

  test('a locked profile is turned on only with its PIN, and then syncs while locked', async () => {
    const locked = await givePin(a.db, ravi);
    for (const granted of [false, true]) {
      const choosing = chooseProfile(a.db, locked, true);
      await letScreenDraw();
      usePinRequest.getState().request.answer(granted);
      await choosing;
      await syncInTurn(a, b);
      expect(await b.find('readings', his)).toEqual(granted ? his : undefined);
    }
  });

  test('a profile that is off neither sends nor receives, and catches up when turned on', async () => {
    await chooseProfile(b.db, asha, false);
    await a.put('readings', aReading());
    await b.put('readings', aReading());
    await syncInTurn(a, b);
    expect(cloud.held('readings')).toHaveLength(2);
    expect((await b.contents()).readings).toHaveLength(2);
    await chooseProfile(b.db, asha, true);
    await b.sync();
    expect(cloud.held('readings')).toHaveLength(3);
    expect((await b.contents()).readings).toHaveLength(3);
  });

  test('the same account resumes; a different one asks again and is sent everything', async () => {
    await chooseProfile(a.db, ravi, true);
    await a.sync();
    await signOut(a.db);
    await a.signIn('asha');
    expect((await signedInAccount(a.db)).choices).toEqual({ [asha.id]: true, [ravi.id]: true });
    await signOut(a.db);
    await a.signIn('other');
    expect(cloud.held('profiles', 'other')).toEqual([asha]);
    expect(cloud.held('readings', 'other')).toEqual([hers]);
  });
});

describe('signing in and out', () => {
  test('cancelling at Google leaves the phone without an account or a request', async () => {
    cloud = newCloud();
    const phone = await newPhone(household);
    googleAnswers(undefined);
    expect(await signIn(phone.use(), asha.id)).toBe(false);
    await phone.sync();
    expect([cloud.calls, cloud.accounts.size]).toEqual([0, 0]);
  });

  test('a new phone is told when the account is empty, and stays signed out', async () => {
    const phone = await newPhone({ profiles: [] });
    googleAnswers({ idToken: 'nobody yet' });
    await expect(signInOnNewPhone(phone.use())).rejects.toThrow('no logbook yet');
    expect([await signedInAccount(phone.db), phone.token]).toEqual([null, null]);
  });

  test('a profile deleted while signed out is fetched again, not deleted from the account', async () => {
    await signOut(b.use());
    await deleteProfile(b.db, asha.id);
    await b.signIn();
    expect((await b.contents()).readings).toEqual([hers]);
  });

  test('signing out works offline', async () => {
    cloud.offline = true;
    await signOut(a.use());
    expect([await signedInAccount(a.db), a.token]).toEqual([null, null]);
  });

  test.each([signOut, deleteAllData])('a reply that arrives after %p is ignored', async (leave) => {
    await a.put('readings', aReading());
    await a.sync();
    let left;
    cloud.beforeReply = async () => {
      await leave(b.db);
      left = await b.contents();
    };
    await b.sync();
    expect(await b.contents()).toEqual(left);
    expect(await signedInAccount(b.db)).toBeNull();
  });
});

describe('deleting the account', () => {
  test('keeps the data here, and another phone is signed out with its own', async () => {
    const before = [await a.contents(), await b.contents()];
    await deleteAccount(a.use(), { alsoOnPhone: false });
    expect([cloud.accounts.size, a.token]).toEqual([0, null]);
    await expect(b.sync()).rejects.toThrow(SessionEnded);
    expect([await a.contents(), await b.contents()]).toEqual(before);
    expect([await signedInAccount(a.db), await signedInAccount(b.db)]).toEqual([null, null]);
  });

  test('wipes the phone only once the server has confirmed', async () => {
    const before = await a.contents();
    cloud.offline = true;
    await expect(deleteAccount(a.use(), { alsoOnPhone: true })).rejects.toThrow('not be reached');
    expect(await a.contents()).toEqual(before);
    cloud.offline = false;
    await deleteAccount(a.db, { alsoOnPhone: true });
    expect(Object.values(await a.contents()).flat()).toEqual([]);
  });

  test('wipes nothing when the token is refused', async () => {
    await deleteAccount(a.use(), { alsoOnPhone: false });
    await expect(deleteAccount(b.use(), { alsoOnPhone: true })).rejects.toThrow('signed out');
    expect((await b.contents()).readings).toEqual([hers]);
  });
});
