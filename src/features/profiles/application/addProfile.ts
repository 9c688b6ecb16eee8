import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { Refusal } from '@/shared/utils/errors';

import type { LockSecrets } from '../domain/lock';
import { pinIdOf } from '../domain/pinHash';
import { nameFault, tidyName } from '../domain/profile';
import { changeLockState } from '../infrastructure/lockStore';
import { listProfiles } from '../infrastructure/profileTable';
import { admit } from './access';
import { hashPin } from './changeLock';
import { changeProfile, createProfile, type ProfileDetails } from './saveProfile';

/** The name as it will be stored. `id` is the profile that takes it, if that exists already. */
export async function checkedName(db: Db, typed: string, id?: string): Promise<string> {
  const name = tidyName(typed);
  const others = (await listProfiles(db)).filter((profile) => profile.id !== id);
  const fault = nameFault(name, others);
  if (fault) throw new Refusal(fault);
  return name;
}

/** Creates a profile and opens it. */
export async function addProfile(
  db: Db,
  details: ProfileDetails,
  secrets?: LockSecrets,
): Promise<void> {
  const name = await checkedName(db, details.name);
  const lock = secrets && { locked: true, pinHash: await hashPin(secrets), lockFamily: newId() };
  const profile = await createProfile(db, { ...details, name, ...lock });
  admit(profile);
  if (lock) await changeLockState(profile.id, { lastPin: pinIdOf(lock.pinHash) });
}

export async function renameProfile(db: Db, id: string, typed: string): Promise<void> {
  await changeProfile(db, id, { name: await checkedName(db, typed, id) });
}
