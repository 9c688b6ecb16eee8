import type { RecordKind, Stamp } from '@/shared/records/record';
import { MINUTE_MS } from '@/shared/utils/days';

import type { RecordEntry } from './ledger';

const ALLOWED_LEAD_MS = 5 * MINUTE_MS;
const STAMP_FIELDS = ['updatedAt', 'tagsUpdatedAt'] as const;

type Stamps = Partial<Record<(typeof STAMP_FIELDS)[number], Stamp>>;

/**
 * Gives a stamp from a clock that runs ahead the server's time, and remembers that time,
 * so that sending the same edit again cannot beat a later one.
 */
export function pullStampsBack<Kind extends RecordKind>(
  sent: RecordEntry<Kind>,
  stored: RecordEntry<Kind> | undefined,
  now: number,
): RecordEntry<Kind> {
  const claims: Stamps = sent.record;
  const held: Stamps = stored?.record ?? {};
  const stamps: Stamps = {};
  let pulled = stored?.pulled;
  for (const field of STAMP_FIELDS) {
    const claimed = claims[field];
    if (!claimed) continue;
    const key = `${field} ${claimed}`;
    const previous = Date.parse(held[field] ?? '') || 0;
    if (!pulled?.[key] && Date.parse(claimed) > Math.max(now + ALLOWED_LEAD_MS, previous)) {
      pulled = { ...pulled, [key]: new Date(Math.max(now, previous + 1)).toISOString() };
    }
    stamps[field] = pulled?.[key] ?? claimed;
  }
  return { kind: sent.kind, record: { ...sent.record, ...stamps }, pulled };
}
