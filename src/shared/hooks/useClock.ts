import { useSyncExternalStore } from 'react';

import { clockChanged, currentClock, type Clock } from '@/shared/clock/clock';
import { readPhoneClock } from '@/shared/clock/phoneClock';
import { onForeground } from '@/shared/utils/appState';
import { localDay, MINUTE_MS, type Day } from '@/shared/utils/days';
import { stopAll } from '@/shared/utils/stopAll';

const watchers = new Set<() => void>();
let stopTicking: (() => void) | undefined;

const tellWatchers = (): void => watchers.forEach((notify) => notify());
clockChanged.listen(tellWatchers);

// Android sends no event for a new zone or hour style, so the phone is asked on each tick.
function startTicking(): () => void {
  const tick = (): void => {
    readPhoneClock();
    tellWatchers();
  };
  const timer = setInterval(tick, 1000);
  tick();
  return stopAll(onForeground(tick), () => clearInterval(timer));
}

function watchClock(notify: () => void): () => void {
  watchers.add(notify);
  if (watchers.size === 1) stopTicking = startTicking();
  return () => {
    watchers.delete(notify);
    if (watchers.size === 0) stopTicking?.();
  };
}

/**
 * Draws again when the zone or the hour style changes. `useDbQuery` and the hooks below call it, so
 * a component needs it only when it shows a time from behind `memo`.
 */
export const useClock = (): Clock => useSyncExternalStore(watchClock, currentClock);

/** The start of the current minute. */
export function useMinute(): number {
  useClock();
  return useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** Changes at midnight, also in an app that was left open. */
export function useCurrentDay(): Day {
  useClock();
  return useSyncExternalStore(watchClock, () => localDay());
}
