import { STORED_KINDS } from '@/features/records/domain/kinds';
import { stampsOf, withStamps } from '@/shared/records/parts';
import { isLive, type RecordKind, type Stamp } from '@/shared/records/record';
import { MINUTE_MS } from '@/shared/utils/days';

import type { RecordEntry } from './ledger';

const ALLOWED_LEAD_MS = 5 * MINUTE_MS;

/**
 * Gives a stamp from a clock that runs ahead the server's time, and remembers that time,
 * so that sending the same edit again cannot beat a later one.
 */
export function pullStampsBack<Kind extends RecordKind>(
  { kind, record }: RecordEntry<Kind>,
  stored: RecordEntry<Kind> | undefined,
  now: number,
): RecordEntry<Kind> {
  const previous = stored ? Date.parse(stored.record.updatedAt) : 0;
  let pulled = stored?.pulled;
  function settle(claimed: Stamp): Stamp {
    if (!pulled?.[claimed] && Date.parse(claimed) > Math.max(now + ALLOWED_LEAD_MS, previous)) {
      pulled = { ...pulled, [claimed]: new Date(Math.max(now, previous + 1)).toISOString() };
    }
    return pulled?.[claimed] ?? claimed;
  }

  const updatedAt = settle(record.updatedAt);
  if (!pulled) return { kind, record };
  if (!isLive(record)) return { kind, record: { ...record, updatedAt }, pulled };
  const claims = Object.entries(stampsOf(STORED_KINDS[kind].parts, record));
  const stamps = Object.fromEntries(claims.map(([part, claimed]) => [part, settle(claimed)]));
  return { kind, record: withStamps(record, stamps), pulled };
}
