import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';

import type { ReadingFilter } from '../../domain/filter';

type Receiver = 'History' | 'Export' | 'Tags';

// Route parameters would put the person's words in the browser's history.
const useWaiting = create<Partial<Record<Receiver, { profileId: string; filter: ReadingFilter }>>>(
  () => ({}),
);

/** Gives a screen a filter, whether or not that screen has been opened yet. */
export const handFilterTo = (screen: Receiver, profileId: string, filter: ReadingFilter): void =>
  useWaiting.setState({ [screen]: { profileId, filter } });

/** Each filter is received once, and only in the profile that it came from. */
export function useHandedFilter(screen: Receiver, receive: (filter: ReadingFilter) => void): void {
  const { id } = useOpenProfile();
  const take = useEffectEvent(() => {
    const waiting = useWaiting.getState()[screen];
    if (!waiting) return;
    useWaiting.setState({ [screen]: undefined });
    if (waiting.profileId === id) receive(waiting.filter);
  });
  useEffect(() => {
    take();
    return useWaiting.subscribe(() => take());
  }, []);
}
