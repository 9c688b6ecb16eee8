import type { Profile } from '@/features/profiles/domain/profile';
import { storeNewReadings } from '@/features/readings/application/storeReadings';
import type { DayRange } from '@/features/readings/domain/period';
import type { ReadingEntry } from '@/features/readings/domain/reading';
import { eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { markDeleted } from '@/shared/records/record';
import { batchesOf, type OnProgress } from '@/shared/utils/batches';

import { daysSpanned, newEntries } from './newEntries';

export interface FinishedImport {
  /** Each of its readings carries this as `sourceId`. */
  id: string;
  fileName: string;
  count: number;
  days: DayRange;
}

/** Kept so that a wrong import can still be undone after a look at History. */
export const lastImport = localState<FinishedImport>('lastImport');

/** Saves all of the entries or none. Gives undefined when the logbook has gained them all since the preview. */
export function importReadings(
  db: Db,
  profile: Profile,
  fileName: string,
  entries: ReadingEntry[],
  onProgress?: OnProgress,
): Promise<FinishedImport | undefined> {
  return commit(db, async (trx) => {
    const fresh = await newEntries(trx, profile, entries);
    const days = daysSpanned(fresh);
    if (!days) return undefined;
    const finished = { id: newId(), fileName, count: fresh.length, days };
    let done = 0;
    for (const batch of batchesOf(fresh)) {
      const source = { source: 'import', sourceId: finished.id } as const;
      await storeNewReadings(
        trx,
        profile.id,
        batch.map((entry) => ({ ...entry, ...source })),
      );
      done += batch.length;
      onProgress?.(done, fresh.length);
    }
    await lastImport.write(trx, finished, profile.id);
    return finished;
  });
}

/** Removes what is left of an import's readings, and gives their number. */
export function undoImport(
  db: Db,
  profile: Profile,
  { id, days, count }: FinishedImport,
  onProgress?: OnProgress,
): Promise<number> {
  return commit(db, async (trx) => {
    let removed = 0;
    await eachReadingBatch(trx, profile, days, async (readings) => {
      const imported = readings.filter(({ sourceId }) => sourceId === id);
      await readingTable.put(trx, imported.map(markDeleted));
      removed += imported.length;
      onProgress?.(removed, count);
    });
    await lastImport.clear(trx, profile.id);
    return removed;
  });
}
