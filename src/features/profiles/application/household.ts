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

/** Null on a phone with no profile. `gone` when there are others, none of which may stand in. */
export type ActiveMember = Member | 'gone' | null;

/** The profile with this id, or the oldest one while nobody has been chosen. */
export async function findActiveMember(db: Db, id: string | undefined): Promise<ActiveMember> {
  const profiles = await listProfiles(db);
  if (profiles.length === 0) return null;
  const profile = profiles.find((candidate) => candidate.id === (id ?? candidate.id));
  return profile ? memberOf(profile) : 'gone';
}
