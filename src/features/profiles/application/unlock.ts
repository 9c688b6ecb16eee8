import { afterWrongTry, digitsOf, secondsToWait, type WrongTries } from '../domain/lock';
import { checkFingerprint, fingerprintEnrolled } from '../infrastructure/fingerprint';
import { readLock, writeLock } from '../infrastructure/lockStore';
import { hashSecret } from '../infrastructure/secrets';
import type { ProfileIdentity } from './access';

export type SecretKind = 'pin' | 'recovery';

/** What a screen may know of a lock. */
export interface LockStatus extends WrongTries {
  fingerprint: 'on' | 'off' | 'unavailable';
}

export async function loadLockStatus(profileId: string): Promise<LockStatus | null> {
  const lock = await readLock(profileId);
  if (!lock) return null;
  const chosen = lock.fingerprint ? 'on' : 'off';
  const fingerprint = (await fingerprintEnrolled()) ? chosen : 'unavailable';
  return { wrongTries: lock.wrongTries, blockedAt: lock.blockedAt, fingerprint };
}

/** PINs and recovery codes share one count of wrong tries. During the wait nothing is right. */
export async function trySecret(
  profileId: string,
  kind: SecretKind,
  typed: string,
): Promise<boolean> {
  const lock = await readLock(profileId);
  if (!lock || secondsToWait(lock, Date.now()) > 0) return false;
  const right = (await hashSecret(lock.salt, digitsOf(typed))) === lock[`${kind}Hash`];
  const tries = right ? { wrongTries: 0, blockedAt: undefined } : afterWrongTry(lock, Date.now());
  await writeLock(profileId, { ...lock, ...tries });
  return right;
}

export async function tryFingerprint({ id, name }: ProfileIdentity): Promise<boolean> {
  const lock = await readLock(id);
  if (!lock?.fingerprint || secondsToWait(lock, Date.now()) > 0) return false;
  return checkFingerprint(`Open ${name}’s logbook`);
}
