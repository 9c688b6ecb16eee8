import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';

import type { StackRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

const useWanted = create<{ wanted?: { profileId: string; action: CommonActions.Action } }>(
  () => ({}),
);

// Someone who turns to another profile instead has given the visit up.
useActiveProfileId.subscribe(({ id }) => {
  if (useWanted.getState().wanted?.profileId !== id) useWanted.setState({ wanted: undefined });
});

/** Goes to a screen as soon as this profile is open, which may be after its PIN. */
export function navigateFor<Name extends keyof StackRoutes>(
  profileId: string,
  name: Name,
  params: StackRoutes[Name],
): void {
  useWanted.setState({ wanted: { profileId, action: CommonActions.navigate(name, params) } });
}

/** Belongs in a navigator that is ready. */
export function WantedNavigation(): null {
  const { wanted } = useWanted();
  const { id } = useOpenProfile();
  useEffect(() => {
    if (wanted?.profileId !== id) return;
    useWanted.setState({ wanted: undefined });
    navigationRef.dispatch(wanted.action);
  }, [wanted, id]);
  return null;
}
