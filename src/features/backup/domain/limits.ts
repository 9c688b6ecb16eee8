import { BACKUP_CAPACITY, type Size } from '@/features/records/domain/capacity';
import { isParentKind } from '@/features/records/domain/kinds';
import { RECORD_KINDS, type RecordKind } from '@/shared/records/record';

export const MB = 1024 * 1024;

/** They keep the memory that a restore needs within a phone's. Writing a backup obeys them too. */
export const LIMITS = {
  bytes: BACKUP_CAPACITY.bytes,
  records: BACKUP_CAPACITY.count,
  profiles: 200,
  /** Profiles and medicines are kept in memory whole. */
  parentBytes: 16 * MB,
  /** So are the dose events of other programs, until each has found its dose. */
  plainDoses: 200_000,
  recordBytes: 4 * MB,
  depth: 20,
};

export const totalOf = (sizes: readonly Size[]): Size => ({
  count: sizes.reduce((sum, { count }) => sum + count, 0),
  bytes: sizes.reduce((sum, { bytes }) => sum + bytes, 0),
});

export const FILE_TOO_LARGE = 'A backup can be at most 1 GB.';

/** Names the limit that lists of these sizes are past. */
export function sizeFault(sizes: Record<RecordKind, Size>): string | undefined {
  const all = totalOf(Object.values(sizes));
  const parents = totalOf(RECORD_KINDS.filter(isParentKind).map((kind) => sizes[kind]));
  if (all.bytes > LIMITS.bytes) return FILE_TOO_LARGE;
  if (all.count > LIMITS.records) return 'A backup can hold at most 2 million records.';
  if (sizes.profiles.count > LIMITS.profiles) {
    return `A backup can hold at most ${LIMITS.profiles} profiles.`;
  }
  if (parents.bytes > LIMITS.parentBytes) {
    return `The profiles and medicines of a backup can take at most ${LIMITS.parentBytes / MB} MB.`;
  }
  return undefined;
}
