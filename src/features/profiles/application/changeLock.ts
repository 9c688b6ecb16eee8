import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { Refusal } from '@/shared/utils/errors';

import { digitsOf, pinFault, type LockSecrets } from '../domain/lock';
import { pinIdOf, pinIdsOf, shareAPin, writePin } from '../domain/pinHash';
import type { Profile } from '../domain/profile';
import { nextFamily } from '../domain/travellingLock';
import { changeLockState, readLockState } from '../infrastructure/lockStore';
import { hashSecret } from '../infrastructure/secrets';
import { admit, confirmPin, lockStateChanged } from './access';
import { reviseProfile } from './saveProfile';

export async function hashPin({ pin, recoveryCode }: LockSecrets): Promise<string> {
  const fault = pinFault(pin);
  if (fault) throw new Refusal(fault);
  const salt = newId();
  return writePin({
    salt,
    pin: await hashSecret(salt, pin),
    recovery: await hashSecret(salt, digitsOf(recoveryCode)),
  });
}

/** `opened` is the profile as it was when its PIN was given. Sync may have brought another since. */
async function replaceLock(db: Db, opened: Profile, pinHash: string | undefined): Promise<void> {
  await reviseProfile(db, opened.id, (current) => {
    if (current.pinHash && !shareAPin(current, opened)) {
      throw new Refusal('This profile’s PIN has just been set on another phone. Use that one.');
    }
    return { locked: pinHash !== undefined, pinHash, lockFamily: nextFamily(current) ?? newId() };
  });
}

/** Sets or replaces the PIN and opens the profile. The old PIN or recovery code comes first. */
export async function setPin(db: Db, profile: Profile, secrets: LockSecrets): Promise<void> {
  const pinHash = await hashPin(secrets);
  const [newPin, oldPins] = [pinIdOf(pinHash), pinIdsOf(profile)];
  const { fingerprintPin = '' } = await readLockState(profile.id);
  await replaceLock(db, profile, pinHash);
  // The screens still hold the old lock for a moment, and must not close.
  admit({ id: profile.id, pinIds: [...oldPins, newPin] });
  await changeLockState(profile.id, {
    lastPin: newPin,
    fingerprintPin: oldPins.includes(fingerprintPin) ? newPin : undefined,
  });
  lockStateChanged.emit();
}

export async function removePin(db: Db, profile: Profile): Promise<boolean> {
  if (!(await confirmPin(profile))) return false;
  await replaceLock(db, profile, undefined);
  return true;
}

export async function setFingerprint(profile: Profile, on: boolean): Promise<void> {
  if (on && !(await confirmPin(profile))) return;
  const [pinId] = pinIdsOf(profile);
  if (!pinId) throw new Refusal('Set a PIN first.');
  await changeLockState(profile.id, { fingerprintPin: on ? pinId : undefined });
  lockStateChanged.emit();
}
