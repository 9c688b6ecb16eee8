import { QueryClient, type Query } from '@tanstack/react-query';

import { clockChanged } from '@/shared/clock/clock';
import { committed } from '@/shared/db/commit';

/** Results stay fresh until the next commit. The data is local, so being offline changes nothing. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 60_000 },
  },
});

// Invalidating does not restart a first load, which would keep what it read before the commit.
const isFirstLoad = (query: Query): boolean => query.state.data === undefined && !query.isStatic();

function reloadAll(): void {
  void queryClient
    .cancelQueries({ predicate: isFirstLoad })
    .then(() => queryClient.invalidateQueries());
}

committed.listen(reloadAll);
clockChanged.listen(reloadAll);
