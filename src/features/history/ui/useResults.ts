import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { describeFilter } from '@/features/readings/domain/filterWords';
import {
  countReadings,
  pageOfReadings,
  type Cursor,
} from '@/features/readings/infrastructure/readingQueries';
import { useDb } from '@/shared/hooks/useDb';
import { useScreenShown } from '@/shared/hooks/useScreenShown';

import { entriesOf, type Entry } from '../domain/entries';

const PAGE_SIZE = 40;

export interface Results {
  /** Unset until the first page arrives. */
  data: Entry[] | undefined;
  /** The filter that the entries answer. It trails the wanted one while that loads. */
  filter: ReadingFilter;
  /** Unset while counting, and for a long logbook that is not filtered. */
  count: number | undefined;
  hasMore: boolean;
  loadMore: () => void;
  error: Error | null;
  refetch: () => unknown;
}

export function useResults(wanted: ReadingFilter): Results {
  const db = useDb();
  const profile = useOpenProfile();
  const subscribed = useScreenShown();
  const [asked, setAsked] = useState(wanted);
  const key = [profile.id, profile.updatedAt, 'history', asked];

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: async ({ pageParam: after }) => ({
      ...(await pageOfReadings(db, profile, asked, { limit: PAGE_SIZE, after })),
      filter: asked,
    }),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    subscribed,
  });
  // One search runs at a time and the next takes the newest text, so fast typing builds no queue.
  if (asked !== wanted && (!isFetching || !subscribed)) setAsked(wanted);

  const entries = useMemo(
    () => data && entriesOf(data.pages.flatMap(({ readings }) => readings)),
    [data],
  );
  const hasMore = data?.pages.at(-1)?.next !== undefined;
  // Counting waits for the first page, and a short result needs no second pass at all.
  const total = useQuery({
    queryKey: [...key, 'count'],
    queryFn: () => countReadings(db, profile, asked),
    enabled: hasNextPage && !isFetching && describeFilter(asked).length > 0,
    subscribed,
  });

  return {
    data: entries,
    filter: data?.pages[0]?.filter ?? asked,
    count: hasMore ? total.data : entries?.length,
    hasMore,
    // Asking during a reload would cancel it and keep the stale pages.
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    error: error ?? total.error,
    refetch: () => (error ? refetch() : total.refetch()),
  };
}
