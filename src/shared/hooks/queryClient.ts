import { QueryClient } from '@tanstack/react-query';

import { committed } from '@/shared/db/commit';

/** Results stay fresh until the next commit. The data is local, so being offline changes nothing. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 60_000 },
  },
});

committed.listen(() => {
  // A first load that began before the commit would otherwise be kept as fresh.
  void queryClient
    .cancelQueries({ predicate: (query) => query.state.data === undefined })
    .then(() => queryClient.invalidateQueries());
});
