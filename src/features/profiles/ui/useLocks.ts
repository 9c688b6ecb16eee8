import type { UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/shared/hooks/queryClient';
import { useDbQuery } from '@/shared/hooks/useDbQuery';

import { lockChanged } from '../application/access';
import {
  findActiveMember,
  listMembers,
  type ActiveMember,
  type Member,
} from '../application/household';
import { loadLockStatus, type LockStatus } from '../application/unlock';

// Locks live outside the database, so no commit announces their changes.
lockChanged.listen(() => void queryClient.invalidateQueries({ queryKey: ['locks'] }));

export const useLockStatus = (profileId: string): UseQueryResult<LockStatus | null> =>
  useDbQuery(['locks', 'status', profileId], () => loadLockStatus(profileId));

export const useMembers = (): UseQueryResult<Member[]> =>
  useDbQuery(['locks', 'members'], listMembers);

export const useActiveMember = (id: string | undefined): UseQueryResult<ActiveMember> =>
  useDbQuery(['locks', 'active', id], (db) => findActiveMember(db, id));
