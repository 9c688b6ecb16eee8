import type { UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/shared/hooks/queryClient';
import { useDbQuery } from '@/shared/hooks/useDbQuery';

import { lockStateChanged, type ProfileIdentity } from '../application/access';
import { findActiveProfile, type ActiveProfile } from '../application/household';
import { loadLockStatus, type LockStatus } from '../application/unlock';
import { pinIdsOf } from '../domain/pinHash';
import type { Profile } from '../domain/profile';
import { listProfiles } from '../infrastructure/profileTable';

lockStateChanged.listen(() => void queryClient.invalidateQueries({ queryKey: ['lockStatus'] }));

export const useLockStatus = (profile: ProfileIdentity): UseQueryResult<LockStatus | null> =>
  useDbQuery(['lockStatus', profile.id, pinIdsOf(profile)], () => loadLockStatus(profile));

export const useProfiles = (): UseQueryResult<Profile[]> => useDbQuery(['profiles'], listProfiles);

export const useActiveProfile = (id: string | undefined): UseQueryResult<ActiveProfile> =>
  useDbQuery(['activeProfile', id], (db) => findActiveProfile(db, id));
