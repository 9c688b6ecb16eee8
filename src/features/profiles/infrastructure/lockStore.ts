import { Mutex } from 'async-mutex';

import { secureStorage } from '@/shared/secrets/secureStorage';

import type { LockState } from '../domain/lock';
import { joinPins, pinIdOf, splitPins, writePin, type HasPins } from '../domain/pinHash';

// Secure storage is outside the database's transaction. So a PIN is stored here before a row names
// it, and erased only once no row does: whichever way a transaction ends, its PINs are here.

// Secure storage cannot list its keys, so one entry lists the profiles that have any.
const INDEX_KEY = 'locks';
const indexInUse = new Mutex();

const keyOf = (entry: 'lock' | 'pins', profileId: string): string =>
  `${entry}.${profileId.replace(/_/g, '__').replace(/:/g, '_c')}`;

async function readJson<Value>(key: string): Promise<Value | undefined> {
  const text = await secureStorage.getItem(key);
  return text ? (JSON.parse(text) as Value) : undefined;
}

export const listLockedIds = async (): Promise<string[]> =>
  (await readJson<string[]>(INDEX_KEY)) ?? [];

const setListed = (profileId: string, listed: boolean): Promise<void> =>
  indexInUse.runExclusive(async () => {
    const ids = await listLockedIds();
    if (ids.includes(profileId) === listed) return;
    const next = listed ? [...ids, profileId] : ids.filter((id) => id !== profileId);
    if (next.length > 0) await secureStorage.setItem(INDEX_KEY, JSON.stringify(next));
    else await secureStorage.removeItem(INDEX_KEY);
  });

async function write(entry: 'lock' | 'pins', profileId: string, text: string): Promise<void> {
  await setListed(profileId, true);
  await secureStorage.setItem(keyOf(entry, profileId), text);
}

/** Version 1 kept the hashes in the same entry as the wrong tries. */
interface StoredState extends LockState {
  salt?: string;
  pinHash?: string;
  recoveryHash?: string;
  fingerprint?: boolean;
}

const readStoredState = async (profileId: string): Promise<StoredState> =>
  (await readJson<StoredState>(keyOf('lock', profileId))) ?? { wrongTries: 0 };

const version1PinIn = ({ salt, pinHash, recoveryHash }: StoredState): string | undefined =>
  salt && pinHash && recoveryHash && writePin({ salt, pin: pinHash, recovery: recoveryHash });

export const readVersion1Pin = async (profileId: string): Promise<string | undefined> =>
  version1PinIn(await readStoredState(profileId));

export async function readLockState(profileId: string): Promise<LockState> {
  const stored = await readStoredState(profileId);
  const pin = version1PinIn(stored);
  if (!pin) return stored;
  const { wrongTries, blockedAt, fingerprint } = stored;
  const lastPin = pinIdOf(pin);
  return { wrongTries, blockedAt, lastPin, fingerprintPin: fingerprint ? lastPin : undefined };
}

export async function changeLockState(
  profileId: string,
  changes: Partial<LockState>,
): Promise<void> {
  const state = { ...(await readLockState(profileId)), ...changes };
  await write('lock', profileId, JSON.stringify(state));
}

/** Every PIN that is stored for the profile, whether or not its row names it. */
export const readStoredPins = async (profileId: string): Promise<string[]> =>
  splitPins((await secureStorage.getItem(keyOf('pins', profileId))) || undefined);

/** The PINs that open the profile. A locked one has none if it came from version 1 without. */
export async function readPins({
  id,
  pinHash,
  pinIds,
}: HasPins & { id: string }): Promise<string[]> {
  if (pinHash || !pinIds) return splitPins(pinHash);
  return (await readStoredPins(id)).filter((pin) => pinIds.includes(pinIdOf(pin)));
}

/** Call it while holding the database's connection, before the row that names these is written. */
export async function storePins(profileId: string, pins: readonly string[]): Promise<void> {
  if (pins.length === 0) return;
  const stored = await readStoredPins(profileId);
  if (pins.every((pin) => stored.includes(pin))) return;
  await write('pins', profileId, joinPins([...stored, ...pins]) ?? '');
}

/** Call it while holding the database's connection, with the ids that the committed row names. */
export async function erasePinsExcept(profileId: string, pinIds: readonly string[]): Promise<void> {
  if (pinIds.length === 0) {
    await secureStorage.removeItem(keyOf('pins', profileId));
    await secureStorage.removeItem(keyOf('lock', profileId));
    return setListed(profileId, false);
  }
  const stored = await readStoredPins(profileId);
  const kept = stored.filter((pin) => pinIds.includes(pinIdOf(pin)));
  if (kept.length < stored.length) await write('pins', profileId, joinPins(kept) ?? '');
  // Writing the state again leaves version 1's hashes out of it.
  if (await readVersion1Pin(profileId)) await changeLockState(profileId, {});
}
