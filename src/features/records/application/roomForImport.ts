import type { ReadingEntry } from '@/features/readings/domain/reading';
import type { Db } from '@/shared/db/tables';
import { Refusal } from '@/shared/utils/errors';

import { MOST_AFTER_IMPORT } from '../domain/capacity';
import { countStored, storedTextBytes } from '../infrastructure/logbookSize';

const TOO_LARGE =
  'With this file, the logbook would become too large for a backup. Choose a file that covers a shorter time, or leave out some columns.';

export function refuseIfTooMany(records: number): void {
  if (records > MOST_AFTER_IMPORT.count) throw new Refusal(TOO_LARGE);
}

/**
 * Refuses readings that could leave a logbook too large to back up. `revived` of them take the
 * place of their own deletion markers.
 */
export async function refuseIfNoRoom(
  db: Db,
  profileId: string,
  added: readonly { entry: ReadingEntry }[],
  revived: number,
): Promise<void> {
  if (added.length === 0) return;
  refuseIfTooMany((await countStored(db, [profileId])) + added.length - revived);
  const encoder = new TextEncoder();
  let bytes = await storedTextBytes(db, profileId);
  for (const { entry } of added) {
    if (!entry.note && entry.tags.length === 0) continue;
    bytes += encoder.encode(JSON.stringify([entry.note, entry.tags])).length;
    if (bytes > MOST_AFTER_IMPORT.bytes) throw new Refusal(TOO_LARGE);
  }
}
