import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { StackRoutes } from './routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

const useWanted = create<{ wanted?: { profileId: string; action: CommonActions.Action } }>(
  () => ({}),
);

/** Goes to a screen as soon as this profile is open, which may be after its PIN. */
export function navigateFor<Name extends keyof StackRoutes>(
  profileId: string,
  name: Name,
  params: StackRoutes[Name],
): void {
  useWanted.setState({ wanted: { profileId, action: CommonActions.navigate(name, params) } });
}

export function useWantedNavigation(openProfileId: string, ready: boolean): void {
  const { wanted } = useWanted();
  useEffect(() => {
    if (!ready || wanted?.profileId !== openProfileId) return;
    useWanted.setState({ wanted: undefined });
    navigationRef.dispatch(wanted.action);
  }, [wanted, openProfileId, ready]);
}
