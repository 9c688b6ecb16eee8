import { useEffect, type ReactNode } from 'react';

import { lockAgain, switchToProfile, useUnlockedId } from '@/features/profiles/application/access';
import { onLongAbsence } from '@/features/profiles/application/absence';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { AwayCover } from '@/features/profiles/ui/components/AwayCover';
import { LockedProfile } from '@/features/profiles/ui/screens/LockedProfile';
import { useActiveMember } from '@/features/profiles/ui/useLocks';
import { OpenProfileContext } from '@/features/profiles/ui/useOpenProfile';

import { FailurePage } from './FailurePage';
import { FirstLaunch } from './FirstLaunch';
import { useHandover } from './useHandover';

function Gate({ activeId, children }: { activeId?: string; children: ReactNode }): ReactNode {
  const query = useActiveMember(activeId);
  // While a switch loads, the query still holds the profile before.
  const outdated = query.isPlaceholderData && query.data?.profile.id !== activeId;
  const member = outdated ? undefined : query.data;
  const id = member?.profile.id;
  const unlocked = useUnlockedId().id === id;
  const open = member ? (member.hasPin ? unlocked : !member.profile.locked) : false;
  const settled = useHandover(id, open);

  // The oldest profile stands in for one that is gone, and stays when an older one arrives.
  const standsIn = id !== activeId && !query.isFetching;
  useEffect(() => {
    if (id && standsIn) switchToProfile(id);
  }, [id, standsIn]);
  useEffect(() => onLongAbsence(lockAgain), []);

  if (member === undefined && query.error) {
    return (
      <FailurePage
        title="The profiles could not be read"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  if (!settled || member === undefined) return null;
  if (member === null) return <FirstLaunch />;
  if (!open) return <LockedProfile key={id} {...member} />;
  return (
    <OpenProfileContext value={member.profile}>
      {children}
      {member.hasPin && <AwayCover />}
    </OpenProfileContext>
  );
}

/** Shows its children only for a profile that is past its lock, and starts them afresh for each. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const { id, loaded } = useActiveProfileId();
  return loaded && <Gate activeId={id}>{children}</Gate>;
}
