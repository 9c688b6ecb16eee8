import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { oneRunAtATime } from '@/shared/utils/oneRunAtATime';

import { storeSubtotals } from '../infrastructure/storeSubtotals';

/** Follows each change of readings or targets. Returns the function that stops it. */
export function keepSubtotals(db: Db): () => void {
  const store = oneRunAtATime(storeSubtotals);
  // A failure, such as a full disk, loses nothing and changes no figure.
  const catchUp = (): void => void store(db).catch(console.warn);
  catchUp();
  return committed.listen((kinds) => {
    if (kinds.has('readings') || kinds.has('profiles')) catchUp();
  });
}
