import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDay, MINUTE_MS, type Day } from '@/shared/utils/days';

function onClockChange(notify: () => void): () => void {
  const timer = setInterval(notify, 1000);
  const returning = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

/** The start of the current minute. */
export function useMinute(): number {
  return useSyncExternalStore(onClockChange, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** Changes at midnight, also in an app that was left open. */
export function useCurrentDay(): Day {
  return useSyncExternalStore(onClockChange, () => localDay());
}
