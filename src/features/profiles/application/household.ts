import type { Db } from '@/shared/db/tables';

import type { Profile } from '../domain/profile';
import { listProfiles } from '../infrastructure/profileTable';
import { hasPin } from './access';

export interface Member {
  profile: Profile;
  hasPin: boolean;
}

const memberOf = async (profile: Profile): Promise<Member> => ({
  profile,
  hasPin: await hasPin(profile.id),
});

/** Also true for a profile that was locked on another phone and has no PIN on this one yet. */
export const isLocked = (member: Member): boolean => member.hasPin || member.profile.locked;

export const listMembers = async (db: Db): Promise<Member[]> =>
  Promise.all((await listProfiles(db)).map(memberOf));

/** The profile with this id, or the oldest one when it is gone. */
export async function findActiveMember(db: Db, id: string | undefined): Promise<Member | null> {
  const profiles = await listProfiles(db);
  const profile = profiles.find((candidate) => candidate.id === id) ?? profiles[0];
  return profile ? memberOf(profile) : null;
}
