import { AppState, type AppStateStatus } from 'react-native';

// Each of these returns the function that stops listening.

export function onAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Each time the person comes back to the app. */
export const onForeground = (listener: () => void): (() => void) =>
  onAppState((state) => state === 'active' && listener());

/** Each time the person leaves the app. A system sheet over it on iOS does not count. */
export const onBackground = (listener: () => void): (() => void) =>
  onAppState((state) => state === 'background' && listener());
