import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { Refusal } from '@/shared/utils/errors';

import { digitsOf, pinFault, type LockSecrets } from '../domain/lock';
import type { Profile } from '../domain/profile';
import { eraseLock, readLock, writeLock } from '../infrastructure/lockStore';
import { hashSecret } from '../infrastructure/secrets';
import { admit, confirmPin, lockChanged } from './access';
import { changeProfile } from './saveProfile';

export async function storeLock(
  profileId: string,
  { pin, recoveryCode }: LockSecrets,
): Promise<void> {
  const fault = pinFault(pin);
  if (fault) throw new Refusal(fault);
  const salt = newId();
  await writeLock(profileId, {
    salt,
    pinHash: await hashSecret(salt, pin),
    recoveryHash: await hashSecret(salt, digitsOf(recoveryCode)),
    fingerprint: (await readLock(profileId))?.fingerprint ?? false,
    wrongTries: 0,
  });
}

/** Sets or replaces the PIN and opens the profile. The old PIN or recovery code comes first. */
export async function setPin(db: Db, profile: Profile, secrets: LockSecrets): Promise<void> {
  await storeLock(profile.id, secrets);
  admit(profile.id);
  lockChanged.emit(profile.id);
  if (!profile.locked) await changeProfile(db, profile.id, { locked: true });
}

export async function removePin(db: Db, profile: Profile): Promise<boolean> {
  if (!(await confirmPin(profile))) return false;
  await changeProfile(db, profile.id, { locked: false });
  await eraseLock(profile.id);
  lockChanged.emit(profile.id);
  return true;
}

export async function setFingerprint(profile: Profile, on: boolean): Promise<void> {
  if (on && !(await confirmPin(profile))) return;
  const lock = await readLock(profile.id);
  if (!lock) throw new Refusal('Set a PIN first.');
  await writeLock(profile.id, { ...lock, fingerprint: on });
  lockChanged.emit(profile.id);
}
