import { canonicalJson } from '@/shared/utils/canonicalJson';

import type { Stamp } from './record';

/** The later of two versions. A tie goes to a deletion, then by content, whatever their order. */
export function lastWrite<Version extends { updatedAt: Stamp; deleted?: boolean }>(
  a: Version,
  b: Version,
): Version {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  if (a.deleted !== b.deleted) return a.deleted ? a : b;
  return (canonicalJson(a) ?? '') >= (canonicalJson(b) ?? '') ? a : b;
}
