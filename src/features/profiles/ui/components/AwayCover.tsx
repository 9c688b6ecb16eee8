import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { MintGradient } from '@/shared/ui/MintGradient';
import { onAppState } from '@/shared/utils/appState';

const isAway = (): boolean =>
  AppState.currentState === 'background' || AppState.currentState === 'inactive';

/** Hides the page from the app switcher, and on return until the lock has had its say. */
export function AwayCover(): ReactElement | null {
  if (!useSyncExternalStore(onAppState, isAway)) return null;
  return (
    <MintGradient className="absolute inset-0 items-center justify-center">
      <Icon name="lock" size={48} colour="header-ink" />
    </MintGradient>
  );
}
