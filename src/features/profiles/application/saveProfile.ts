import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { revise } from '@/shared/records/parts';
import { isLive, nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';
import { Refusal } from '@/shared/utils/errors';

import type { Profile } from '../domain/profile';
import { PROFILE_PARTS } from '../domain/profileParts';
import { profileSchema } from '../domain/profileSchema';
import type { Targets } from '../domain/targets';
import { profileTable } from '../infrastructure/profileTable';

export type ProfileDetails = Pick<Profile, 'name' | 'unitGlucose' | 'unitWeight'>;
type ProfileChanges = Partial<ProfileDetails & { targets: Partial<Targets> }>;

export async function createProfile(
  db: Db,
  details: ProfileDetails & Partial<Pick<Profile, 'locked' | 'pinHash' | 'lockFamily'>>,
): Promise<Profile> {
  const now = nextStamp();
  const profile = checked(profileSchema, {
    id: newId(),
    ...details,
    createdAt: now,
    updatedAt: now,
  });
  await commit(db, (trx) => profileTable.put(trx, [profile]));
  return profile;
}

/** Works out the changes from the stored record, in the transaction that writes them. */
export function reviseProfile(
  db: Db,
  id: string,
  changesTo: (current: Profile) => Partial<Profile>,
): Promise<Profile> {
  return commit(db, async (trx) => {
    const current = (await profileTable.find(trx, [id])).get(id);
    if (!isLive(current)) throw new Refusal('This profile has been deleted.');
    const profile = checked(profileSchema, revise(PROFILE_PARTS, current, changesTo(current)));
    await profileTable.put(trx, [profile]);
    return profile;
  });
}

/** Writes only the given fields, and only the given targets. */
export const changeProfile = (db: Db, id: string, changes: ProfileChanges): Promise<Profile> =>
  reviseProfile(db, id, ({ targets }) => ({
    ...changes,
    targets: { ...targets, ...changes.targets },
  }));
