import type { Db } from '@/shared/db/tables';

import type { Profile } from '../domain/profile';
import { listProfiles } from '../infrastructure/profileTable';

/** Null on a phone with no profile. `gone` when there are others, none of which may stand in. */
export type ActiveProfile = Profile | 'gone' | null;

/** The profile with this id, or the oldest one while nobody has been chosen. */
export async function findActiveProfile(db: Db, id: string | undefined): Promise<ActiveProfile> {
  const profiles = await listProfiles(db);
  if (profiles.length === 0) return null;
  return profiles.find((candidate) => candidate.id === (id ?? candidate.id)) ?? 'gone';
}
