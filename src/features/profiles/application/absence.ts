import { onAppState } from '@/shared/utils/appState';

import { BACKGROUND_LIMIT_MS } from '../domain/lock';

/** Calls `lock` after a minute in the background. Returns the function that stops watching. */
export function onLongAbsence(lock: () => void): () => void {
  let leftAt: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const stopWatching = onAppState((state) => {
    if (state === 'background' && leftAt === undefined) {
      leftAt = Date.now();
      timer = setTimeout(lock, BACKGROUND_LIMIT_MS);
    } else if (state === 'active' && leftAt !== undefined) {
      // A phone may have frozen the timer, and someone may have put the clock back.
      const away = Date.now() - leftAt;
      if (away >= BACKGROUND_LIMIT_MS || away < 0) lock();
      leftAt = undefined;
      clearTimeout(timer);
    }
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}
