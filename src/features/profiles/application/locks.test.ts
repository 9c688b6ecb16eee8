import { authenticateAsync } from 'expo-local-authentication';
import fc from 'fast-check';
import { AppState } from 'react-native';

import { secureStorage } from '@/shared/secrets/secureStorage';
import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import {
  aLockedProfile,
  answerPinRequests,
  givePin,
  listed,
  PIN,
  RECOVERY_CODE,
  resetLocks,
} from '@test/locks';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { aDoseEvent, aMedicine, withMedicines } from '@test/medicines';
import { storeSubtotals } from '@/features/readings/infrastructure/storeSubtotals';
import { keychain, setItemAsync } from '@test/stand-ins/expo-secure-store';

import { listProfiles } from '../infrastructure/profileTable';
import { newRecoveryCode } from '../infrastructure/secrets';
import { onLongAbsence } from './absence';
import { admit, requestAccess, requestAccessToAll, switchToProfile } from './access';
import { addProfile, renameProfile } from './addProfile';
import { hashPin, removePin, setFingerprint, setPin } from './changeLock';
import { dataWiped, deleteAllData, deleteProfile, eraseUnusedPins } from './deleteData';
import { loadLockStatus, tryFingerprint, trySecret } from './unlock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

const asha = aLockedProfile({ name: 'Asha' });
const ravi = aProfile({ name: 'Ravi' });
const START = Date.parse('2026-06-03T10:00:00Z');
const tryPin = (pin) => trySecret(asha, 'pin', pin);
const tryWrongly = async (times) => {
  for (let tries = 0; tries < times; tries++) expect(await tryPin('0000')).toBe(false);
};

beforeEach(resetLocks);

describe('a PIN', () => {
  it('opens with its own digits only', () =>
    fc.assert(
      fc.asyncProperty(
        fc.stringMatching(/^\d{4,6}$/),
        fc.stringMatching(/^\d{0,7}$/),
        async (pin, typed) => {
          const pinHash = await hashPin({ pin, recoveryCode: RECOVERY_CODE });
          const opens = (digits) => trySecret({ ...asha, pinHash }, 'pin', digits);
          expect(await opens(typed)).toBe(typed === pin);
          expect(await opens(`${pin}0`)).toBe(false);
          expect(await opens(pin)).toBe(true);
        },
      ),
    ));

  it.each(['123', '1234567', '12a4', ''])('cannot be "%s"', (pin) =>
    expect(hashPin({ pin, recoveryCode: RECOVERY_CODE })).rejects.toThrow('4 to 6 digits'),
  );

  it('is stored as a salted hash, outside the database', async () => {
    const { db, file } = await testLogbook({ profiles: [asha, ravi] });
    await givePin(db, ravi);
    const [first, second] = [asha, ravi].map(({ id }) => keychain.get(`pins.${id}`).split(':'));
    expect(second[1]).toMatch(/^[0-9a-f]{64}$/);
    expect(second[1]).not.toBe(first[1]);
    expect(await listed(db, ravi)).toMatchObject({ locked: true });
    const stored = Buffer.from(file.sqlite.export());
    expect(second.filter((part) => stored.includes(part))).toEqual([]);
  });

  it('works for any id that a backup may hold', async () => {
    const profiles = ['a:b', 'a_cb', 'a_b'].map((id) => aLockedProfile({ id }));
    const { db } = await testLogbook({ profiles });
    await deleteProfile(db, 'a:b');
    for (const profile of await listProfiles(db)) {
      expect(await trySecret(profile, 'pin', PIN)).toBe(true);
    }
  });

  it('is removed only with itself, even from the open profile', async () => {
    const { db } = await testLogbook({ profiles: [asha] });
    admit(asha);
    const isLocked = async () => (await listed(db, asha)).locked;
    answerPinRequests('0000');
    expect([await removePin(db, asha), await isLocked()]).toEqual([false, true]);
    answerPinRequests(PIN);
    expect([await removePin(db, asha), await isLocked()]).toEqual([true, false]);
  });

  describe.each([
    ['changed', (db) => givePin(db, asha, '9999')],
    ['removed', (db) => removePin(db, asha)],
  ])('that cannot be %s', (_, change) => {
    it('stays as it was when the database rolls back', async () => {
      const { db, file } = await testLogbook({ profiles: [asha] });
      await file.execAsync(`create trigger noRoom before update on profiles
        begin select raise(abort, 'disk is full'); end`);
      answerPinRequests(PIN);
      await expect(change(db)).rejects.toThrow('disk is full');
      const profile = await listed(db, asha);
      expect(await trySecret(profile, 'pin', '9999')).toBe(false);
      await eraseUnusedPins(db);
      expect(keychain.get(`pins.${asha.id}`)).toBe(asha.pinHash);
      expect([profile.locked, await trySecret(profile, 'pin', PIN)]).toEqual([true, true]);
    });
  });

  it('stays as it was when the keychain refuses the new one', async () => {
    const { db } = await testLogbook({ profiles: [asha] });
    jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('No keychain'));
    await expect(givePin(db, asha, '9999')).rejects.toThrow('No keychain');
    expect(await trySecret(await listed(db, asha), 'pin', PIN)).toBe(true);
  });

  it('is not erased by a tidying that meets its transaction', async () => {
    const { db } = await testLogbook({ profiles: [asha] });
    let tidying;
    jest.spyOn(secureStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      await setItemAsync(key, value);
      tidying = eraseUnusedPins(db);
    });
    const profile = await givePin(db, asha, '9999');
    await tidying;
    expect(await trySecret(profile, 'pin', '9999')).toBe(true);
  });
});

describe('wrong tries', () => {
  beforeEach(() => setNow(START));

  it('shut everything out for 30 seconds after the fifth', async () => {
    answerPinRequests(PIN);
    await setFingerprint(asha, true);
    await tryWrongly(5);
    setNow(START + 29_999);
    expect(await tryPin(PIN)).toBe(false);
    expect(await trySecret(asha, 'recovery', RECOVERY_CODE)).toBe(false);
    expect(await tryFingerprint(asha)).toBe(false);
    setNow(START + 30_000);
    expect(await tryPin(PIN)).toBe(true);
  });

  it('are forgotten after the right PIN', async () => {
    await tryWrongly(4);
    expect(await tryPin(PIN)).toBe(true);
    await tryWrongly(4);
    expect(await tryPin(PIN)).toBe(true);
  });

  it('count recovery codes too', async () => {
    await tryWrongly(4);
    await trySecret(asha, 'recovery', '0000 0000 0000');
    expect(await tryPin(PIN)).toBe(false);
  });

  it('do not shut the owner out for a year when the clock is corrected', async () => {
    await tryWrongly(5);
    setNow('2025-06-03T10:00:00Z');
    expect(await tryPin(PIN)).toBe(true);
  });
});

it('takes a recovery code however it is spaced, until a new PIN replaces it', async () => {
  const { db } = await testLogbook({ profiles: [asha] });
  expect(await trySecret(asha, 'recovery', '१111-2222-3333 ')).toBe(true);
  const recoveryCode = newRecoveryCode();
  expect(recoveryCode).toMatch(/^\d{4} \d{4} \d{4}$/);
  await setPin(db, asha, { pin: '9999', recoveryCode });
  const changed = await listed(db, asha);
  expect(await trySecret(changed, 'recovery', RECOVERY_CODE)).toBe(false);
  expect(await trySecret(changed, 'recovery', recoveryCode)).toBe(true);
});

it('takes a fingerprint only once the PIN has turned that on, and never the passcode', async () => {
  answerPinRequests('0000');
  await setFingerprint(asha, true);
  expect(await loadLockStatus(asha)).toMatchObject({ fingerprint: 'off' });
  expect(await tryFingerprint(asha)).toBe(false);

  answerPinRequests(PIN);
  await setFingerprint(asha, true);
  expect(await tryFingerprint(asha)).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
  );
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect(await tryFingerprint(asha)).toBe(false);
});

it('asks for a PIN unless the profile is open or has none, and again after a switch', async () => {
  const { db } = await testLogbook({ profiles: [asha, ravi] });
  const asked = answerPinRequests('0000');
  admit(asha);
  expect([await requestAccess(asha), await requestAccess(ravi), asked]).toEqual([true, true, []]);
  switchToProfile(ravi.id);
  switchToProfile(asha.id);
  expect([await requestAccessToAll(db), asked]).toEqual([false, ['Asha']]);
});

it('keeps a profile that came without its PIN shut until it has one', async () => {
  const meera = aProfile({ name: 'Meera', locked: true });
  const { db } = await testLogbook({ profiles: [meera, ravi] });
  const asked = answerPinRequests(PIN);
  expect([await requestAccess(meera), await requestAccessToAll(db)]).toEqual([false, false]);
  expect(asked).toEqual(['Meera', 'Meera']);
  expect(await requestAccess(await givePin(db, meera))).toBe(true);
});

it.each([
  [59_999, 0],
  [60_000, 1],
  [-3_600_000, 1],
])('after %d ms in the background locks %d times', (away, times) => {
  const lock = jest.fn();
  const stop = onLongAbsence(lock);
  const [, become] = AppState.addEventListener.mock.calls.at(-1);
  setNow(START);
  become('background');
  setNow(START + away);
  become('active');
  stop();
  expect(lock).toHaveBeenCalledTimes(times);
});

it('tidies names, and refuses an empty, overlong or taken one', async () => {
  const { db } = await testLogbook({ profiles: [ravi] });
  const add = (name) => addProfile(db, { name, unitGlucose: 'mmol', unitWeight: 'lb' });
  await expect(add(' ')).rejects.toThrow('Enter a name');
  await expect(add('x'.repeat(61))).rejects.toThrow('at most 60');
  await expect(add(' RAVI ')).rejects.toThrow('Another profile has this name');
  await add('  आशा   राव ');
  await renameProfile(db, ravi.id, 'RAVI');
  expect((await listProfiles(db)).map(({ name }) => name)).toEqual(['RAVI', 'आशा राव']);
});

describe('deleting', () => {
  const medicine = aMedicine({ profileId: asha.id });
  const household = () =>
    testLogbook({
      profiles: [asha, ravi],
      readings: [
        aReading({ profileId: asha.id, note: 'a secret', tags: ['private'] }),
        // Enough in one day for its subtotals to be stored.
        ...Array.from({ length: 49 }, () => aReading({ profileId: asha.id, takenAt: daysAgo(1) })),
        aReading({ profileId: ravi.id }),
      ],
      also: withMedicines({ medicines: [medicine], doseEvents: [aDoseEvent(medicine)] }),
    });
  async function rowCounts(file) {
    const counts = {};
    for (const { name } of await file.getAllAsync(
      `select name from sqlite_schema where type = 'table'`,
    )) {
      const [{ count }] = await file.getAllAsync(`select count(*) as count from ${name}`);
      if (count > 0) counts[name] = count;
    }
    return counts;
  }

  it('a profile leaves only its marker', async () => {
    const { db, file } = await household();
    await storeSubtotals(db);
    expect(await rowCounts(file)).toHaveProperty('daySubtotals');
    await deleteProfile(db, asha.id);
    expect(await rowCounts(file)).toEqual({
      profiles: 1,
      readings: 1,
      readingDays: 1,
      deletions: 1,
    });
    expect(await file.getAllAsync('select profileId from readingDays')).toEqual([
      { profileId: ravi.id },
    ]);
    expect(keychain.size).toBe(0);
    expect(Buffer.from(file.sqlite.export()).toString('latin1')).not.toMatch(
      /a secret|private|Metformin/,
    );
  });

  it('all data leaves nothing, not even markers', async () => {
    const { db, file } = await household();
    const wiped = jest.fn();
    dataWiped.listen(wiped);
    await deleteProfile(db, ravi.id);
    await db.insertInto('localState').values({ key: 'any', value: '1' }).execute();
    await deleteAllData(db);
    expect([await rowCounts(file), keychain.size]).toEqual([{}, 0]);
    expect(wiped).toHaveBeenCalledTimes(1);
  });

  it('the app leaves locks in an iPhone’s keychain, which the next start erases', async () => {
    await testLogbook({ profiles: [asha] });
    const { db } = await testLogbook({ profiles: [aLockedProfile({ name: 'Ravi' })] });
    await eraseUnusedPins(db);
    expect([...keychain.keys()]).toEqual(['locks', `pins.${ravi.id}`]);
  });
});
