import { useEffect } from 'react';
import { create } from 'zustand';

import { queryClient } from '@/shared/hooks/queryClient';

type WiringModule = typeof import('./wiring');

const QUIET_MS = 100;

const useLoaded = create<{ module?: WiringModule; error?: unknown }>(() => ({}));

function load(): void {
  // Setting the state again would redraw every open screen each time another one opens.
  if (useLoaded.getState().module) return;
  import('./wiring').then(
    (module) => useLoaded.setState({ module }),
    (error: unknown) => useLoaded.setState({ error }),
  );
}

/** Loads once the first screen has stopped asking the database for things. */
function loadWhenQuiet(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = queryClient.getQueryCache().subscribe(wait);
  function wait(): void {
    clearTimeout(timer);
    if (queryClient.isFetching() > 0) return;
    timer = setTimeout(() => {
      stopWatching();
      load();
    }, QUIET_MS);
  }
  wait();
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}

/** Everything but Home and the Lock screen is loaded apart, so that the app opens quickly. */
export function useWiring(when: 'now' | 'afterFirstScreen' = 'now'): WiringModule | undefined {
  const { module, error } = useLoaded();
  useEffect(() => (when === 'now' ? load() : loadWhenQuiet()), [when]);
  if (error) throw error;
  return module;
}
