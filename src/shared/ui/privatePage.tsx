import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { hideFromAppSwitcher } from '@/shared/secrets/appSwitcher';
import { onAppState } from '@/shared/utils/appState';

import { Icon } from './Icon';
import { MintGradient } from './MintGradient';

/** How many private pages are on screen. */
const usePrivatePages = create<number>(() => 0);

usePrivatePages.subscribe((count, before) => {
  if (count === 0 || before === 0) hideFromAppSwitcher(count > 0).catch(console.error);
});

/** Keeps the app out of the app switcher for as long as it is rendered. */
export function PrivatePage(): null {
  useEffect(() => {
    usePrivatePages.setState((count) => count + 1);
    return () => usePrivatePages.setState((count) => count - 1);
  }, []);
  return null;
}

const isAway = (): boolean =>
  AppState.currentState === 'background' || AppState.currentState === 'inactive';

/**
 * Covers a private page while the app is away, and on return until the lock has had its say.
 * A sheet lies above the app's own cover, so each has one too.
 */
export function AwayCover(): ReactElement | null {
  const isPrivate = usePrivatePages() > 0;
  if (!useSyncExternalStore(onAppState, isAway) || !isPrivate) return null;
  return (
    <MintGradient className="absolute inset-0 z-50 items-center justify-center">
      <Icon name="lock" size={48} colour="header-ink" />
    </MintGradient>
  );
}
