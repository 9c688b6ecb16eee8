import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Db } from '@/shared/db/tables';

import { useClock } from './useClock';
import { useDb } from './useDb';
import { useScreenShown } from './useScreenShown';

/**
 * Loads from the database, and again after each commit or change of zone or hour style; a hidden
 * screen waits until it is shown. The key must hold everything else that `load` depends on.
 * Return null, not undefined, for "nothing".
 * While a new key loads, the previous result stays on screen.
 */
export function useDbQuery<Result>(
  key: QueryKey,
  load: (db: Db) => Promise<Result>,
): UseQueryResult<Result> {
  const db = useDb();
  useClock();
  return useQuery({
    queryKey: key,
    queryFn: () => load(db),
    placeholderData: keepPreviousData,
    subscribed: useScreenShown(),
  });
}
