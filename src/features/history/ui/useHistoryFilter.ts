import { useState, type Dispatch, type SetStateAction } from 'react';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { useHandedFilter } from '@/features/readings/ui/filter/handedFilter';

export type SetFilter = Dispatch<SetStateAction<ReadingFilter>>;

/** The filter is the screen's own state, so a lock or a switch of profile ends it. */
export function useHistoryFilter(): [ReadingFilter, SetFilter] {
  const [filter, setFilter] = useState<ReadingFilter>({});
  useHandedFilter('History', setFilter);
  return [filter, setFilter];
}
