import { useEffect } from 'react';
import { create } from 'zustand';

type WiringModule = typeof import('./wiring');

const useLoaded = create<{ module?: WiringModule; error?: unknown }>(() => ({}));

/** Everything but Home is loaded after the first screen has been drawn, so that the app opens quickly. */
export function useWiring(): WiringModule | undefined {
  const { module, error } = useLoaded();
  useEffect(() => {
    import('./wiring').then(
      (loaded) => useLoaded.setState({ module: loaded }),
      (failure: unknown) => useLoaded.setState({ error: failure }),
    );
  }, []);
  if (error) throw error;
  return module;
}
