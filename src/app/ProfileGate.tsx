import type { ReactNode } from 'react';

import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { FirstLaunchScreen } from '@/features/profiles/ui/screens/FirstLaunchScreen';
import { OpenProfileContext } from '@/features/profiles/ui/useOpenProfile';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { Loaded } from '@/shared/ui/Loaded';

/** Shows its children only for an open profile, and starts them afresh for each one. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const { id } = useActiveProfileId();
  const query = useDbQuery(['profiles'], listProfiles);
  return (
    <Loaded query={query}>
      {(profiles) => {
        const profile = profiles.find((candidate) => candidate.id === id) ?? profiles[0];
        if (!profile) return <FirstLaunchScreen />;
        return (
          <OpenProfileContext key={profile.id} value={profile}>
            {children}
          </OpenProfileContext>
        );
      }}
    </Loaded>
  );
}
