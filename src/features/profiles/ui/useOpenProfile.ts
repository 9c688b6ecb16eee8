import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { Db } from '@/shared/db/tables';
import { useDbQuery } from '@/shared/hooks/useDbQuery';

import type { Profile } from '../domain/profile';

export const OpenProfileContext = createContext<Profile | undefined>(undefined);

/** The profile whose logbook is on screen. It is past its lock. */
export function useOpenProfile(): Profile {
  const profile = useContext(OpenProfileContext);
  if (!profile) throw new Error('No profile is open');
  return profile;
}

/** `useDbQuery` for the open profile's data. It loads again when the units or targets change. */
export function useProfileQuery<Result>(
  key: QueryKey,
  load: (db: Db, profile: Profile) => Promise<Result>,
): UseQueryResult<Result> {
  const profile = useOpenProfile();
  return useDbQuery([profile.id, profile.updatedAt, ...key], (db) => load(db, profile));
}
