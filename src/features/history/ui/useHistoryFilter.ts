import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { rangeOf, type Period } from '@/features/readings/domain/period';
import { useHandedFilter } from '@/features/readings/ui/filter/handedFilter';
import { useCurrentDay } from '@/shared/hooks/useClock';

/** What the person chose. Its dates are a period, so that "Last 7 days" moves on at midnight. */
export type Chosen = Omit<ReadingFilter, 'from' | 'to'> & { period?: Period };

export interface HistoryFilter {
  chosen: Chosen;
  choose: Dispatch<SetStateAction<Chosen>>;
  filter: ReadingFilter;
}

/** The filter is the screen's own state, so a lock or a switch of profile ends it. */
export function useHistoryFilter(): HistoryFilter {
  const [chosen, choose] = useState<Chosen>({});
  useHandedFilter('History', ({ from, to, ...rest }) =>
    choose({ ...rest, period: from ? { from, to } : undefined }),
  );
  const today = useCurrentDay();
  const { from, to } = chosen.period ? rangeOf(chosen.period, today) : {};
  return useMemo(() => {
    const { period: _, ...rest } = chosen;
    return { chosen, choose, filter: { ...rest, from, to } };
  }, [chosen, from, to]);
}
