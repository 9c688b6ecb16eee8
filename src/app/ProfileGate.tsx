import { useEffect, type ReactNode } from 'react';

import { isOpen, lockAgain, useUnlockedId } from '@/features/profiles/application/access';
import { onLongAbsence } from '@/features/profiles/application/absence';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { LockedProfile } from '@/features/profiles/ui/screens/LockedProfile';
import { ProfilePicker } from '@/features/profiles/ui/screens/ProfilePicker';
import { useActiveProfile } from '@/features/profiles/ui/useLocks';
import { OpenProfileContext } from '@/features/profiles/ui/useOpenProfile';
import { AfterDeletionNotice } from '@/features/sync/ui/screens/AfterDeletionNotice';
import { PrivatePage } from '@/shared/ui/privatePage';

import { FailurePage } from './FailurePage';
import { FirstLaunch } from './FirstLaunch';
import { useHandover } from './useHandover';

function Gate({ activeId, children }: { activeId?: string; children: ReactNode }): ReactNode {
  const query = useActiveProfile(activeId);
  // While a switch loads, the query still holds the profile before.
  const held = query.data === 'gone' ? null : query.data;
  const outdated = query.isPlaceholderData && held?.id !== activeId;
  const profile = outdated ? undefined : held;
  const id = profile?.id;
  const unlocked = useUnlockedId();
  const open = profile ? isOpen(profile, unlocked) : false;
  const settled = useHandover(id, open);

  // The first profile to arrive on an empty phone becomes the active one, and stays when an older one follows.
  const changed = id !== activeId && query.data !== 'gone' && query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (changed) useActiveProfileId.setState({ id });
  }, [id, changed]);
  useEffect(() => onLongAbsence(lockAgain), []);

  if (profile === undefined && query.error) {
    return (
      <FailurePage
        title="The profiles could not be read"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  if (!settled || profile === undefined) return null;
  if (profile === null) {
    return (
      <AfterDeletionNotice>
        {query.data === 'gone' ? <ProfilePicker /> : <FirstLaunch />}
      </AfterDeletionNotice>
    );
  }
  // A recovery code that was accepted counts only for the lock that it belongs to.
  if (!open) return <LockedProfile key={`${id} ${profile.pinIds}`} profile={profile} />;
  return (
    <OpenProfileContext value={profile}>
      {children}
      {profile.locked && <PrivatePage />}
    </OpenProfileContext>
  );
}

/** Shows its children only for a profile that is past its lock, and starts them afresh for each. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const { id, loaded } = useActiveProfileId();
  return loaded && <Gate activeId={id}>{children}</Gate>;
}
