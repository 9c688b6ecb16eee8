import type { Reading } from '@/features/readings/domain/reading';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import type { Trx } from '@/shared/db/tables';
import { isLive } from '@/shared/records/record';
import { batchesOf, type OnProgress } from '@/shared/utils/batches';
import { sameData } from '@/shared/utils/canonicalJson';

import type { TagChange } from '../domain/tagChange';
import { overfills } from '../domain/tagEdits';

// Small enough that the screen gets its turns on a slow phone.
const READINGS_AT_ONCE = 500;

interface Retagging {
  profileId: string;
  ids: readonly string[];
  tagsFor(reading: Reading): string[];
  /** Called for each reading whose tags do change. */
  revised(reading: Reading, tags: string[]): Reading;
  /** How many tags a reading may have again, where that is more than it has. */
  held?(reading: Reading): number;
  onProgress?: OnProgress;
}

/** Gives readings other tags, a batch at a time. Deleted readings stay deleted. */
export async function retag(
  trx: Trx,
  { profileId, ids, tagsFor, revised, held, onProgress }: Retagging,
): Promise<Omit<TagChange, 'edit'>> {
  let [changed, full] = [0, 0];
  for (const [index, batch] of batchesOf(ids, READINGS_AT_ONCE).entries()) {
    onProgress?.(index * READINGS_AT_ONCE, ids.length);
    const readings: Reading[] = [];
    for (const reading of (await readingTable.find(trx, batch)).values()) {
      if (!isLive(reading) || reading.profileId !== profileId) continue;
      const tags = tagsFor(reading);
      if (overfills(Math.max(held?.(reading) ?? 0, reading.tags.length), tags)) full++;
      else if (!sameData(tags, reading.tags)) readings.push(revised(reading, tags));
    }
    await readingTable.put(trx, readings);
    changed += readings.length;
  }
  return { changed, full, untouched: ids.length - changed - full };
}
