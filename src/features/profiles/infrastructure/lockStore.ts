import { secureStorage } from '@/shared/secrets/secureStorage';

import type { Lock } from '../domain/lock';

// Secure storage cannot list its keys, so one entry lists the profiles that have a lock.
const INDEX_KEY = 'locks';

const keyOf = (profileId: string): string =>
  `lock.${profileId.replace(/_/g, '__').replace(/:/g, '_c')}`;

async function readJson<Value>(key: string): Promise<Value | undefined> {
  const text = await secureStorage.getItem(key);
  return text ? (JSON.parse(text) as Value) : undefined;
}

export const readLock = (profileId: string): Promise<Lock | undefined> =>
  readJson<Lock>(keyOf(profileId));

export const listLockedIds = async (): Promise<string[]> =>
  (await readJson<string[]>(INDEX_KEY)) ?? [];

export async function writeLock(profileId: string, lock: Lock): Promise<void> {
  const ids = await listLockedIds();
  if (!ids.includes(profileId)) {
    await secureStorage.setItem(INDEX_KEY, JSON.stringify([...ids, profileId]));
  }
  await secureStorage.setItem(keyOf(profileId), JSON.stringify(lock));
}

export async function eraseLock(profileId: string): Promise<void> {
  await secureStorage.removeItem(keyOf(profileId));
  const rest = (await listLockedIds()).filter((id) => id !== profileId);
  if (rest.length > 0) await secureStorage.setItem(INDEX_KEY, JSON.stringify(rest));
  else await secureStorage.removeItem(INDEX_KEY);
}
