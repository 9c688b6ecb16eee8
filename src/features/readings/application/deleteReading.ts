import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { revive } from '@/shared/records/parts';
import { markDeleted } from '@/shared/records/record';

import type { Reading } from '../domain/reading';
import { READING_PARTS } from '../domain/readingParts';
import { clearDraft } from '../infrastructure/draftStore';
import { findReading } from '../infrastructure/readingQueries';
import { readingTable } from '../infrastructure/readingTable';
import { readingChanged } from './readingChanged';

async function bringBack(db: Db, reading: Reading): Promise<void> {
  const after = await commit(db, async (trx) => {
    const stored = (await readingTable.find(trx, [reading.id])).get(reading.id);
    if (!stored?.deleted) return undefined;
    const revived = revive(READING_PARTS, reading, stored);
    await readingTable.put(trx, [revived]);
    return revived;
  });
  if (after) readingChanged.emit({ after });
}

/** Returns the function that undoes the deletion. */
export async function deleteReading(
  db: Db,
  profileId: string,
  id: string,
): Promise<() => Promise<void>> {
  const before = await commit(db, async (trx) => {
    const reading = await findReading(trx, profileId, id);
    if (reading) await readingTable.put(trx, [markDeleted(reading)]);
    await clearDraft(trx, profileId, id);
    return reading;
  });
  if (before) readingChanged.emit({ before });
  return async () => before && bringBack(db, before);
}
