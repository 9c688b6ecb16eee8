import { storeNewReadings } from '@/features/readings/application/storeReadings';
import type { Reading } from '@/features/readings/domain/reading';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { markDeleted } from '@/shared/records/record';
import { BATCH_SIZE, batchesOf, type OnProgress } from '@/shared/utils/batches';

import { answersToRemember } from '../domain/questions';
import { layoutOfImport } from '../domain/sameReading';
import { answersFor, lastImport, undoneImports } from './importMemory';
import type { ChosenFile, FinishedImport } from './importMemory';
import { daysSpanned } from './planImport';
import type { Preview } from './previewImport';

/** Saves all that a preview shows, or none of it. Gives the id of the import. */
export async function importReadings(
  db: Db,
  profileId: string,
  { name: fileName, layout, remembered }: ChosenFile,
  { columns, questions, findings }: Preview,
  onProgress?: OnProgress,
): Promise<string | undefined> {
  const { toAdd = [], toReplace: replaced = [] } = findings ?? {};
  const days = daysSpanned(toAdd);
  if (!days) return undefined;
  const source = { source: 'import', sourceId: `${layout}/${newId()}` } as const;
  return commit(db, async (trx) => {
    let count = 0;
    for (const batch of batchesOf(toAdd)) {
      const readings = batch.map(({ id, entry }) => ({ ...entry, ...source, id }));
      await storeNewReadings(trx, profileId, readings);
      count += batch.length;
      onProgress?.(count, toAdd.length);
    }
    await readingTable.put(trx, replaced.map(markDeleted));
    const finished = { id: source.sourceId, fileName, count, days, replaced };
    await lastImport.write(trx, finished, profileId);
    const answers = { ...remembered, ...answersToRemember([...columns, ...questions]) };
    await answersFor(layout).write(trx, answers, profileId);
    return finished.id;
  });
}

const asNew = (reading: Reading): Reading => ({ ...reading, stamps: undefined });

/** Removes what is left of an import's readings, and gives their number. Its answers are forgotten. */
export function undoImport(
  db: Db,
  profileId: string,
  { id, count, replaced = [] }: FinishedImport,
  onProgress?: OnProgress,
): Promise<number> {
  return commit(db, async (trx) => {
    const imported = trx
      .selectFrom('readings')
      .where('profileId', '=', profileId)
      .where('sourceId', '=', id);
    const rows = await imported.select(['id', 'profileId', 'updatedAt']).execute();
    const markers = rows.map((row) => markDeleted({ ...row, deleted: false }));
    for (const [at, batch] of batchesOf(markers).entries()) {
      await readingTable.put(trx, batch);
      onProgress?.((at + 1) * BATCH_SIZE, count);
    }
    const stamps = markers.map(({ updatedAt }) => updatedAt).sort();
    const undone = (await undoneImports.read(trx, profileId)) ?? [];
    await undoneImports.write(trx, [...undone, [stamps[0] ?? '', stamps.at(-1) ?? '']], profileId);
    await storeNewReadings(trx, profileId, replaced.map(asNew));
    await answersFor(layoutOfImport(id)).clear(trx, profileId);
    await lastImport.clear(trx, profileId);
    return markers.length;
  });
}
