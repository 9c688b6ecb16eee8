import { afterWrongTry, digitsOf, secondsToWait, type WrongTries } from '../domain/lock';
import { pinIdsOf, readPin } from '../domain/pinHash';
import { checkFingerprint, fingerprintEnrolled } from '../infrastructure/fingerprint';
import { changeLockState, readLockState, readPins } from '../infrastructure/lockStore';
import { hashSecret } from '../infrastructure/secrets';
import type { ProfileIdentity } from './access';

export type SecretKind = 'pin' | 'recovery';

/** What a screen may know of a lock. */
export interface LockStatus extends WrongTries {
  fingerprint: 'on' | 'off' | 'unavailable';
  /** The PIN that this phone knew has given way to one from another. */
  replaced: boolean;
}

/** Null for a profile that has no PIN. */
export async function loadLockStatus(profile: ProfileIdentity): Promise<LockStatus | null> {
  if ((await readPins(profile)).length === 0) return null;
  const { wrongTries, blockedAt, fingerprintPin = '', lastPin } = await readLockState(profile.id);
  const pinIds = pinIdsOf(profile);
  const chosen = pinIds.includes(fingerprintPin) ? 'on' : 'off';
  return {
    wrongTries,
    blockedAt,
    fingerprint: (await fingerprintEnrolled()) ? chosen : 'unavailable',
    replaced: lastPin !== undefined && !pinIds.includes(lastPin),
  };
}

/** PINs and recovery codes share one count of wrong tries. During the wait nothing is right. */
export async function trySecret(
  profile: ProfileIdentity,
  kind: SecretKind,
  typed: string,
): Promise<boolean> {
  const state = await readLockState(profile.id);
  if (secondsToWait(state, Date.now()) > 0) return false;
  let right = false;
  for (const hashes of (await readPins(profile)).map(readPin)) {
    right ||= (await hashSecret(hashes.salt, digitsOf(typed))) === hashes[kind];
  }
  const lastPin = profile.pinIds?.[0] ?? state.lastPin;
  await changeLockState(
    profile.id,
    right ? { wrongTries: 0, blockedAt: undefined, lastPin } : afterWrongTry(state, Date.now()),
  );
  return right;
}

export async function tryFingerprint(profile: ProfileIdentity): Promise<boolean> {
  const status = await loadLockStatus(profile);
  if (status?.fingerprint !== 'on' || secondsToWait(status, Date.now()) > 0) return false;
  return checkFingerprint(`Open ${profile.name}’s logbook`);
}
