import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { oneRunAtATime } from '@/shared/utils/oneRunAtATime';

import { storeSubtotals } from '../infrastructure/storeSubtotals';
import { storeYearWords } from '../infrastructure/yearWords';

/**
 * Keeps what speeds up figures and searches in step with the readings and targets. Returns the
 * function that stops it.
 */
export function keepDigests(db: Db): () => void {
  const store = oneRunAtATime<void>(async () => {
    await storeSubtotals(db);
    await storeYearWords(db);
  });
  // A failure, such as a full disk, loses nothing and changes no figure.
  const catchUp = (): void => void store().catch(console.warn);
  catchUp();
  return committed.listen((kinds) => {
    if (kinds.has('readings') || kinds.has('profiles')) catchUp();
  });
}
