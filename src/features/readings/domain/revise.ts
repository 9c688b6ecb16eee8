import { nextStamp } from '@/shared/records/record';
import { changedFields } from '@/shared/utils/canonicalJson';

import type { Reading, ReadingEntry } from './reading';

/** Applies changes, and stamps only what they alter: the tags, the rest, both or neither. */
export function reviseReading(reading: Reading, changes: Partial<ReadingEntry>): Reading {
  const revised = { ...reading, ...changes };
  const { tags, ...rest } = changedFields(reading, revised);
  if (tags) revised.tagsUpdatedAt = nextStamp(reading.tagsUpdatedAt);
  if (Object.keys(rest).length > 0) revised.updatedAt = nextStamp(reading.updatedAt);
  return revised;
}
