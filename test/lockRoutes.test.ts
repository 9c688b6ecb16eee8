import fc from 'fast-check';

import { undoReplace } from '@/features/backup/application/undoReplace';
import {
  admit,
  isOpen,
  lockAgain,
  requestAccess,
  requestAccessToAll,
} from '@/features/profiles/application/access';
import { removePin, setFingerprint, setPin } from '@/features/profiles/application/changeLock';
import { deleteProfile, eraseUnusedPins } from '@/features/profiles/application/deleteData';
import { changeProfile } from '@/features/profiles/application/saveProfile';
import { loadLockStatus, trySecret } from '@/features/profiles/application/unlock';
import { adoptLocks } from '@/features/records/infrastructure/migrations/adoptLocks';
import { chooseProfile } from '@/features/sync/application/chooseProfile';
import { deleteAccount } from '@/features/sync/application/deleteAccount';
import { signOut } from '@/features/sync/application/signOut';
import { accountState, signedInAccount } from '@/features/sync/infrastructure/accountState';
import { commit } from '@/shared/db/commit';

import { backUp, prepare, restore } from './backups';
import { setNow } from './clock';
import { hashesOf } from './lockedProfiles';
import { answerPinRequests, givePin, listed, PIN, RECOVERY_CODE, resetLocks } from './locks';
import { aProfile, aReading } from './logbooks';
import { keychain } from './stand-ins/expo-secure-store';
import { newCloud, newPhone, syncInTurn } from './syncingPhones';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
}));

const [OTHER, THIRD] = ['1357', '9090'];
const asha = aProfile({ name: 'Asha' });
const [old, secret] = ['old', 'a secret'].map((note) => aReading({ profileId: asha.id, note }));
const aMinuteLater = () => setNow(Date.now() + 60_000);
let cloud, inHand;

/** A phone with a keychain of its own. Picking it up with `use()` is a cold start. */
async function aPhone(contents = { profiles: [] }) {
  const phone = await newPhone(contents);
  const takeTokens = phone.use;
  phone.use = () => {
    if (inHand !== phone) {
      if (inHand) inHand.keychain = [...keychain];
      keychain.clear();
      for (const [key, value] of phone.keychain ?? []) keychain.set(key, value);
      inHand = phone;
      lockAgain();
    }
    aMinuteLater();
    return takeTokens();
  };
  return phone;
}

/** Which PINs open Asha's profile on this phone: "all" without a lock, "new" if it asks for one. */
async function opensWith(phone) {
  await eraseUnusedPins(phone.use());
  const profile = await listed(phone.db, asha);
  if (!profile.locked) return 'all';
  if (!(await loadLockStatus(profile))) return 'new';
  const right = [];
  for (const pin of [PIN, OTHER, THIRD]) {
    aMinuteLater();
    if (await trySecret(profile, 'pin', pin)) right.push(pin);
  }
  return right;
}

const version1File = (locked) =>
  JSON.stringify({
    version: 1,
    exportedAt: '2026-01-01T00:00:00Z',
    profiles: [{ ...asha, locked }],
    readings: [old],
    medicines: [],
    doseEvents: [],
  });

/** The upgrade of a phone on which version 1 kept this PIN. */
async function upgrade(phone, pin) {
  const db = phone.use();
  keychain.set('locks', JSON.stringify([asha.id]));
  keychain.set(`lock.${asha.id}`, JSON.stringify({ ...hashesOf(pin), wrongTries: 0 }));
  await commit(db, async (trx) => {
    await adoptLocks(trx);
    await accountState.write(trx, { ...(await accountState.read(trx)), state: undefined });
  });
}

async function signedIn(contents = undefined) {
  const phone = await aPhone(contents);
  await phone.signIn();
  return phone;
}

async function ownersPhone() {
  const phone = await signedIn({ profiles: [asha], readings: [old, secret] });
  await givePin(phone.use(), asha);
  await phone.sync();
  return phone;
}

beforeEach(() => {
  resetLocks();
  setNow('2026-06-03T12:00:00Z');
  [cloud, inHand] = [newCloud(), undefined];
});

describe.each([
  ['by sync', () => signedIn()],
  ...['merge', 'replace'].map((mode) => [
    `by ${mode} on a new phone`,
    async (owner) => {
      answerPinRequests(PIN);
      const text = await backUp(owner.use());
      const phone = await aPhone();
      await restore(phone.use(), text, mode);
      await phone.signIn();
      answerPinRequests(PIN);
      await chooseProfile(phone.db, await listed(phone.db, asha), true);
      return phone;
    },
  ]),
  [
    'again after it was deleted while signed out',
    async (owner) => {
      answerPinRequests(PIN);
      await signOut(owner.use());
      await deleteProfile(owner.db, asha.id);
      await owner.signIn('asha', null);
      return owner;
    },
  ],
])('a locked profile that arrives %s', (_, arrive) => {
  let phone, profile;
  beforeEach(async () => {
    phone = await arrive(await ownersPhone());
    profile = await listed(phone.use(), asha);
  });

  it('opens with its own PIN or recovery code, and nothing else', async () => {
    expect(await opensWith(phone)).toEqual([PIN]);
    expect(await trySecret(profile, 'recovery', '0000 0000 0000')).toBe(false);
    expect(await trySecret(profile, 'recovery', RECOVERY_CODE)).toBe(true);
    expect(await phone.find('readings', secret)).toEqual(secret);
  });

  it('gives nothing to someone without them', async () => {
    const { db } = phone;
    answerPinRequests(OTHER);
    const held = cloud.held('profiles');
    // The gate and Export ask the first two, and Delete all data the third.
    expect([isOpen(profile), await requestAccess(profile)]).toEqual([false, false]);
    expect(await requestAccessToAll(db)).toBe(false);
    expect(await backUp(db)).toBe('');
    await expect(prepare(db, version1File(false))).rejects.toThrow('only with its PIN');
    expect(await removePin(db, profile)).toBe(false);
    await expect(setPin(db, asha, { pin: OTHER, recoveryCode: '1' })).rejects.toThrow('Use that');
    await chooseProfile(db, profile, false);
    await signOut(db);
    expect(await deleteAccount(db, { alsoOnPhone: true })).toBe(false);
    expect((await signedInAccount(db)).choices).toEqual({ [asha.id]: true });
    await phone.sync();
    expect(cloud.held('profiles')).toEqual(held);
  });

  it('has no hash in the database', () =>
    expect(Buffer.from(phone.file.sqlite.export()).toString('latin1')).not.toMatch(/[0-9a-f]{64}/));
});

describe('between phones that sync', () => {
  let a, b;
  beforeEach(async () => ([a, b] = [await ownersPhone(), await signedIn()]));

  it('a changed PIN travels, and shuts the profile where the old one had opened it', async () => {
    await givePin(a.use(), asha, OTHER);
    await a.sync();
    admit(await listed(b.use(), asha));
    await b.sync();
    expect(isOpen(await listed(b.db, asha))).toBe(false);
    expect(await opensWith(b)).toEqual([OTHER]);
    expect(keychain.get(`pins.${asha.id}`)).not.toContain(' ');
  });

  it('a removed PIN travels, and leaves nothing in the keychain', async () => {
    answerPinRequests(PIN);
    await removePin(a.use(), await listed(a.db, asha));
    await syncInTurn(a, b);
    expect([await opensWith(b), keychain.size]).toEqual(['all', 0]);
  });

  it('the later of two changes wins, and a rename changes no lock', async () => {
    await givePin(a.use(), asha, OTHER);
    await givePin(b.use(), asha, THIRD);
    await changeProfile(a.use(), asha.id, { name: 'Asha R' });
    await syncInTurn(a, b, a);
    expect([await opensWith(a), await opensWith(b)]).toEqual([[THIRD], [THIRD]]);
    expect((await listed(b.db, asha)).name).toBe('Asha R');
  });

  it('wrong tries and the fingerprint stay on their phone', async () => {
    const statusOn = async (phone) => loadLockStatus(await listed(phone.use(), asha));
    answerPinRequests(PIN);
    await setFingerprint(await listed(a.use(), asha), true);
    await trySecret(await givePin(a.db, asha, OTHER), 'pin', THIRD);
    await syncInTurn(a, b);
    expect(await statusOn(a)).toMatchObject({ wrongTries: 1, fingerprint: 'on', replaced: false });
    expect(await statusOn(b)).toMatchObject({ wrongTries: 0, fingerprint: 'off' });
    await givePin(b.use(), asha, THIRD);
    await syncInTurn(b, a);
    expect(await statusOn(a)).toMatchObject({ fingerprint: 'off', replaced: true });
  });

  it('a phone whose keychain was lost gets the real PIN back', async () => {
    b.use();
    keychain.clear();
    await givePin(b.db, asha, OTHER);
    await syncInTurn(b, a);
    expect([await opensWith(a), await opensWith(b)]).toEqual([[PIN], [PIN]]);
  });

  it('a server that is put back does not bring back an old PIN', async () => {
    const putBack = cloud.backUp();
    await givePin(a.use(), asha, OTHER);
    await a.sync();
    putBack();
    await syncInTurn(b, a, b);
    expect([await opensWith(a), await opensWith(b)]).toEqual([[OTHER], [OTHER]]);
  });
});

describe.each([true, false])('a PIN chosen for an old file (locked: %s)', (locked) => {
  let owner;
  beforeEach(async () => (owner = await ownersPhone()));

  async function takeOver(phone) {
    await restore(phone.use(), version1File(locked), 'replace');
    expect(await opensWith(phone)).toEqual(locked ? 'new' : 'all');
    admit(await givePin(phone.use(), asha, OTHER));
  }

  async function expectOwnersLock(phone) {
    expect(isOpen(await listed(phone.db, asha))).toBe(false);
    await syncInTurn(phone, owner);
    expect([await opensWith(phone), await opensWith(owner)]).toEqual([[PIN], [PIN]]);
  }

  it.each(['kept', 'changed', 'removed'])(
    'gives way to the account’s when it is %s',
    async (fate) => {
      const phone = await aPhone();
      await takeOver(phone);
      answerPinRequests(OTHER);
      if (fate === 'changed') admit(await givePin(phone.use(), asha, THIRD));
      if (fate === 'removed') await removePin(phone.use(), await listed(phone.db, asha));
      await phone.signIn('asha', asha.id);
      await expectOwnersLock(phone);
    },
  );

  it('gives way on the phone where the profile was deleted', async () => {
    await deleteProfile(owner.use(), asha.id);
    await takeOver(owner);
    await owner.sync();
    expect(await owner.find('readings', secret)).toEqual(secret);
    await expectOwnersLock(owner);
  });

  it('gives way with the first reply, also to a profile that is edited meanwhile', async () => {
    const phone = await aPhone();
    await takeOver(phone);
    cloud.beforeReply = async () => {
      await changeProfile(phone.db, asha.id, { unitWeight: 'lb' });
      cloud.offline = true;
    };
    await expect(phone.signIn('asha', asha.id)).rejects.toThrow();
    expect(await phone.find('readings', secret)).toEqual(secret);
    cloud.offline = false;
    await expectOwnersLock(phone);
  });

  it('sends no change of a reading until the real PIN is given', async () => {
    const phone = await aPhone();
    await takeOver(phone);
    await phone.remove('readings', old);
    await phone.signIn('asha', asha.id);
    await syncInTurn(phone, owner);
    expect(await owner.find('readings', old)).toEqual(old);
    admit(await listed(phone.use(), asha));
    await syncInTurn(phone, owner);
    expect((await owner.find('readings', old)).deleted).toBe(true);
  });

  it('does not open a newer file', async () => {
    answerPinRequests(PIN);
    const newer = await backUp(owner.use());
    const phone = await aPhone();
    await takeOver(phone);
    answerPinRequests(OTHER);
    await expect(prepare(phone.db, newer)).rejects.toThrow('only with its PIN');
    answerPinRequests(PIN);
    await restore(phone.db, newer, 'merge');
    expect(await phone.find('readings', secret)).toEqual(secret);
    expect(await opensWith(phone)).toEqual([OTHER]);
  });
});

describe('a restore', () => {
  let owner, text;
  beforeEach(async () => {
    owner = await ownersPhone();
    answerPinRequests(PIN);
    text = await backUp(owner.use());
  });

  it('and its Undo leave a changed or removed PIN as it is, and copy no hash', async () => {
    await changeProfile(owner.use(), asha.id, { name: 'Asha R' });
    await givePin(owner.use(), asha, OTHER);
    answerPinRequests(OTHER);
    await restore(owner.use(), text, 'replace');
    expect(await opensWith(owner)).toEqual([OTHER]);
    const copies = await owner.db.selectFrom('localState').select('value').execute();
    expect(JSON.stringify(copies)).toContain('Asha R');
    expect(JSON.stringify(copies)).not.toMatch(/[0-9a-f]{64}/);
    await undoReplace(owner.db);
    expect([(await listed(owner.db, asha)).name, await opensWith(owner)]).toEqual([
      'Asha R',
      [OTHER],
    ]);
    await removePin(owner.use(), await listed(owner.db, asha));
    await restore(owner.db, text, 'merge');
    expect(await opensWith(owner)).toBe('all');
  });

  it('of a deleted profile does not bring an old PIN back to the account', async () => {
    await givePin(owner.use(), asha, OTHER);
    await owner.sync();
    await deleteProfile(owner.use(), asha.id);
    await restore(owner.use(), text, 'replace');
    await owner.sync();
    expect(await opensWith(owner)).toEqual([OTHER]);
  });

  it.each([true, false])('gives its PIN to a profile with none (locked: %s)', async (locked) => {
    const phone = await aPhone();
    await restore(phone.use(), version1File(locked), 'merge');
    await restore(phone.db, text, 'merge');
    expect(await opensWith(phone)).toEqual([PIN]);
  });
});

describe('in an account of version 1', () => {
  let a, b;
  beforeEach(async () => {
    a = await signedIn({ profiles: [{ ...asha, locked: true }], readings: [old] });
    b = await signedIn();
  });

  it('the owner’s PIN travels after the upgrade, and beats one chosen meanwhile', async () => {
    expect(await opensWith(b)).toBe('new');
    await givePin(b.use(), asha, OTHER);
    await b.sync();
    await upgrade(a, PIN);
    await syncInTurn(a, b);
    expect([await opensWith(a), await opensWith(b)]).toEqual([[PIN], [PIN]]);
  });

  it('two phones’ own PINs both open it, until one is changed', async () => {
    const late = await signedIn();
    await upgrade(a, PIN);
    await upgrade(b, OTHER);
    await syncInTurn(a, b, a);
    for (const phone of [a, b]) expect(await opensWith(phone)).toEqual([PIN, OTHER]);
    await givePin(a.use(), asha, THIRD);
    await upgrade(late, PIN);
    await syncInTurn(a, late, b);
    for (const phone of [a, b, late]) expect(await opensWith(phone)).toEqual([THIRD]);
  });

  it('sending the PIN does not bring back a deleted profile', async () => {
    await deleteProfile(b.use(), asha.id);
    await b.sync();
    await upgrade(a, PIN);
    await syncInTurn(a, b);
    expect(cloud.held('profiles')).toMatchObject([{ deleted: true }]);
  });
});

it('three phones settle on one lock, whatever each did, and the next change reaches all', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(2), fc.constantFrom('sync', 'rename', 'remove', PIN, OTHER)), {
        maxLength: 10,
      }),
      async (steps) => {
        cloud = newCloud();
        const phones = [await signedIn({ profiles: [asha] }), await signedIn(), await signedIn()];
        const settle = () => syncInTurn(...phones, ...phones);
        for (const [index, step] of steps) {
          const db = phones[index].use();
          const profile = await listed(db, asha);
          answerPinRequests(PIN, OTHER);
          if (step === 'sync') await phones[index].sync();
          else if (step === 'rename') await changeProfile(db, asha.id, { name: `${Date.now()}` });
          else if (step === 'remove') await (profile.locked && removePin(db, profile));
          else await givePin(db, asha, step);
        }
        await settle();
        const agreed = await opensWith(phones[0]);
        expect(['all', [PIN], [OTHER]]).toContainEqual(agreed);
        for (const phone of phones) expect(await opensWith(phone)).toEqual(agreed);
        await givePin(phones[2].use(), asha, THIRD);
        await settle();
        for (const phone of phones) expect(await opensWith(phone)).toEqual([THIRD]);
      },
    ),
    { numRuns: 15 },
  ));
