import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { isLive, nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';
import { Refusal } from '@/shared/utils/errors';

import type { Profile } from '../domain/profile';
import { profileSchema } from '../domain/profileSchema';
import type { Targets } from '../domain/targets';
import { profileTable } from '../infrastructure/profileTable';

export type ProfileDetails = Pick<Profile, 'name' | 'unitGlucose' | 'unitWeight'>;
type ProfileChanges = Partial<ProfileDetails & { locked: boolean; targets: Partial<Targets> }>;

export async function createProfile(
  db: Db,
  details: ProfileDetails & Partial<Pick<Profile, 'id' | 'locked'>>,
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

/** Writes only the given fields, and only the given targets. */
export function changeProfile(db: Db, id: string, changes: ProfileChanges): Promise<Profile> {
  return commit(db, async (trx) => {
    const current = (await profileTable.find(trx, [id])).get(id);
    if (!isLive(current)) throw new Refusal('This profile has been deleted.');
    const profile = checked(profileSchema, {
      ...current,
      ...changes,
      targets: { ...current.targets, ...changes.targets },
      updatedAt: nextStamp(current.updatedAt),
    });
    await profileTable.put(trx, [profile]);
    return profile;
  });
}
