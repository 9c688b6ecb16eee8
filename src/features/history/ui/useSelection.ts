import { useCallback, useMemo, useState } from 'react';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';

const NONE: ReadonlySet<string> = new Set();

export interface Selection {
  /** Unset while not selecting. */
  ids: ReadonlySet<string> | undefined;
  select: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  stop: () => void;
}

/** A change of filter unticks everything, so no action reaches a reading that is out of the list. */
export function useSelection(filter: ReadingFilter): Selection {
  const [made, setMade] = useState<{ ids: ReadonlySet<string>; filter: ReadingFilter }>();
  const ids = made && (made.filter === filter ? made.ids : NONE);
  const stop = useCallback(() => setMade(undefined), []);
  useAndroidBack(ids && stop);

  return useMemo(
    () => ({
      ids,
      stop,
      select: (next) => setMade({ ids: new Set(next), filter }),
      toggle: (id) =>
        setMade((current) => {
          const next = new Set(current?.filter === filter ? current.ids : NONE);
          if (!next.delete(id)) next.add(id);
          return { ids: next, filter };
        }),
    }),
    [ids, filter, stop],
  );
}
