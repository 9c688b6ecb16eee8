import { lastWrite } from '@/shared/records/lastWrite';
import type { Stored } from '@/shared/records/record';

import type { Reading } from './reading';

/**
 * Last write wins, for the tags and for the rest apart. So renaming a tag neither undoes a
 * value corrected on another phone nor revives a reading deleted there.
 */
export function mergeReadings(a: Stored<Reading>, b: Stored<Reading>): Stored<Reading> {
  if (a.deleted || b.deleted) return lastWrite(a, b);
  const untagged = (reading: Reading): Reading => ({ ...reading, tags: [], tagsUpdatedAt: '' });
  const { tags, updatedAt } = lastWrite(
    { tags: a.tags, updatedAt: a.tagsUpdatedAt },
    { tags: b.tags, updatedAt: b.tagsUpdatedAt },
  );
  return { ...lastWrite(untagged(a), untagged(b)), tags, tagsUpdatedAt: updatedAt };
}
