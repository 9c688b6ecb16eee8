import type { Medicine } from '@/features/medicines/domain/medicine';
import { schedulesAsVersion1 } from '@/features/medicines/domain/version1Schedules';
import type { Reading } from '@/features/readings/domain/reading';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { MAIN, stampsOf } from '@/shared/records/parts';

// In format 1 only a reading's tags had a stamp of their own, and `updatedAt` was that of the rest.

export function readingFromVersion1({
  tagsUpdatedAt,
  ...reading
}: Record<string, unknown>): object {
  return { ...reading, stamps: tagsUpdatedAt ? { tags: tagsUpdatedAt } : undefined };
}

export function readingAsVersion1(reading: Reading): object {
  const { [MAIN]: updatedAt, tags: tagsUpdatedAt } = stampsOf(READING_PARTS, reading);
  return { ...reading, updatedAt, tagsUpdatedAt };
}

/** The way back is the medicine's schema, which reads `schedules` where there is no history. */
export const medicineAsVersion1 = ({ history, stamps, ...medicine }: Medicine): object => ({
  ...medicine,
  schedules: schedulesAsVersion1(history),
});

/** Format 1 said only whether a profile was locked, and ignored any hash. */
export const profileFromVersion1 = ({
  pinHash,
  lockFamily,
  ...profile
}: Record<string, unknown>): object => profile;
