import { lastWrite } from '@/shared/records/lastWrite';
import { stampsOf, withStamps } from '@/shared/records/parts';
import type { Stamp } from '@/shared/records/record';

import { joinPins, MOST_PINS, shareAPin, splitPins } from './pinHash';
import type { Profile } from './profile';
import { PROFILE_PARTS } from './profileParts';

/** The family of a PIN that was chosen in version 1, where each phone had its own. */
export const VERSION_1 = 'version1';
/** The family of what was made of such a PIN, by changing or removing it. */
const AFTER_VERSION_1 = 'afterVersion1';

/** The family that a lock passes on when it is changed or removed with its PIN. */
export const nextFamily = ({ lockFamily }: Pick<Profile, 'lockFamily'>): string | undefined =>
  lockFamily === VERSION_1 ? AFTER_VERSION_1 : lockFamily;

/** A profile's `lock` part, and when it last changed. */
export interface Lock extends Pick<Profile, 'locked' | 'pinHash' | 'lockFamily'> {
  updatedAt: Stamp;
}

export function lockOf({ locked, pinHash, lockFamily, stamps, updatedAt }: Profile): Lock {
  return { locked, pinHash, lockFamily, updatedAt: stamps?.lock ?? updatedAt };
}

export function withLock(profile: Profile, { updatedAt, ...lock }: Lock): Profile {
  const stamps = { ...stampsOf(PROFILE_PARTS, profile), lock: updatedAt };
  return withStamps({ ...profile, ...lock }, stamps);
}

const supersedesVersion1 = (lock: Lock, other: Lock): boolean =>
  lock.lockFamily === AFTER_VERSION_1 && other.lockFamily === VERSION_1;

/** Whether whoever opens `lock` has also shown a right to what `other` guards. */
export function vouchesFor(lock: Lock, other: Lock): boolean {
  if (!other.pinHash || shareAPin(lock, other) || supersedesVersion1(lock, other)) return true;
  const related = lock.lockFamily === other.lockFamily && lock.lockFamily !== VERSION_1;
  return related && lock.updatedAt >= other.updatedAt;
}

/** A PIN of version 1 was there before any that could be chosen for a file or account of it. */
function rankOf({ pinHash, lockFamily }: Lock): number {
  if (!pinHash) return lockFamily ? 1 : 0;
  return lockFamily === VERSION_1 || lockFamily === AFTER_VERSION_1 ? 3 : 2;
}

/**
 * Settles the lock that an account holds with one that a phone sends. Within a family the last
 * write wins. Anyone with an old backup can start a new family, so that displaces no PIN.
 */
function prevailing(held: Lock, sent: Lock): Lock {
  if (held.lockFamily === sent.lockFamily) {
    if (held.lockFamily !== VERSION_1) return lastWrite(held, sent);
    // Nothing tells whose each PIN is, so all of them open it until one is changed.
    const pins = new Set([...splitPins(held.pinHash), ...splitPins(sent.pinHash)]);
    return { ...held, pinHash: joinPins([...pins].slice(0, MOST_PINS)) };
  }
  if (supersedesVersion1(held, sent)) return held;
  return supersedesVersion1(sent, held) || rankOf(sent) > rankOf(held) ? sent : held;
}

/** Gives `profile` the lock that prevails between these two versions of it. */
export const settleLock = (profile: Profile, held: Profile, sent: Profile): Profile =>
  withLock(profile, prevailing(lockOf(held), lockOf(sent)));
