import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { create } from 'zustand';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';

export type SetFilter = Dispatch<SetStateAction<ReadingFilter>>;

// Route parameters would put the person's words in the browser's history.
const useHandOver = create<{ waiting?: { profileId: string; filter: ReadingFilter } }>(() => ({}));

/** Gives History a filter from another screen, whether or not History has been opened yet. */
export const handFilterToHistory = (profileId: string, filter: ReadingFilter): void =>
  useHandOver.setState({ waiting: { profileId, filter } });

/** The filter is the screen's own state, so a lock or a switch of profile ends it. */
export function useHistoryFilter(): [ReadingFilter, SetFilter] {
  const { id } = useOpenProfile();
  const [filter, setFilter] = useState<ReadingFilter>({});
  useEffect(() => {
    function take(): void {
      const { waiting } = useHandOver.getState();
      if (!waiting) return;
      useHandOver.setState({ waiting: undefined });
      if (waiting.profileId === id) setFilter(waiting.filter);
    }
    take();
    return useHandOver.subscribe(take);
  }, [id]);
  return [filter, setFilter];
}
