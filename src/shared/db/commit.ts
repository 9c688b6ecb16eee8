import type { RecordKind } from '@/shared/records/record';
import { createSignal } from '@/shared/utils/signal';

import type { Db, Trx } from './tables';

/** Fires after each `commit`, with the kinds of record that it wrote. */
export const committed = createSignal<ReadonlySet<RecordKind>>();

const kindsWritten = new WeakMap<Trx, Set<RecordKind>>();

export function noteWrite(trx: Trx, kind: RecordKind): void {
  kindsWritten.get(trx)?.add(kind);
}

/** Does all of the work or none of it, then lets screens, reminders and sync catch up. */
export async function commit<Result>(db: Db, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const kinds = new Set<RecordKind>();
  const result = await db.transaction().execute((trx) => {
    kindsWritten.set(trx, kinds);
    return work(trx);
  });
  committed.emit(kinds);
  return result;
}
