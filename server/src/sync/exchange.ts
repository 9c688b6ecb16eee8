import {
  countRecords,
  medicineOf,
  noRecords,
  RECORDS_PER_REQUEST,
  type SyncReply,
  type SyncRequest,
} from '@/features/sync/domain/protocol';
import { RECORD_KINDS, type RecordLists } from '@/features/sync/domain/recordRules';
import { ownerOf, type RecordKind } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

import { ApiError } from '../apiError';
import { acceptRecords } from './acceptRecords';
import type { Ledger, RecordEntry } from './ledger';

const keyOf = ({ kind, record }: RecordEntry): string => `${kind} ${record.id}`;

/** A parent edited after its children stands behind them, so each page brings its own parents. */
async function parentsOf(ledger: Ledger, entries: RecordEntry[]): Promise<RecordEntry[]> {
  const records = entries.filter(({ kind }) => kind !== 'profiles').map(({ record }) => record);
  const profiles = await ledger.find('profiles', records.map(ownerOf));
  const medicines = await ledger.find(
    'medicines',
    records.flatMap((record) => medicineOf(record) ?? []),
  );
  return [...profiles.values(), ...medicines.values()];
}

function toLists(entries: RecordEntry[]): RecordLists {
  const lists = noRecords();
  const add = <Kind extends RecordKind>({ kind, record }: RecordEntry<Kind>): number =>
    lists[kind].push(record);
  new Map(entries.map((entry) => [keyOf(entry), entry])).forEach(add);
  return lists;
}

/** One `POST /sync`. The caller holds the account's lock, and undoes everything if this throws. */
export async function exchange(
  ledger: Ledger,
  request: SyncRequest,
  now: number,
): Promise<SyncReply> {
  if (request.cursor > ledger.counter()) {
    throw new ApiError(
      409,
      'The cursor is ahead of this account; start from 0 and send everything',
    );
  }

  const takenAsSent = new Set<string>();
  const corrected: RecordEntry[] = [];
  for (const kind of RECORD_KINDS) {
    const sent = new Map(request[kind].map((record) => [record.id, record] as const));
    for (const entry of await acceptRecords(ledger, kind, request[kind], now)) {
      if (sameData(entry.record, sent.get(entry.record.id))) takenAsSent.add(keyOf(entry));
      else corrected.push(entry);
    }
  }

  // The request's own records take up positions too, but are not sent back.
  const page = await ledger.after(request.cursor, RECORDS_PER_REQUEST + countRecords(request));
  const cursor = page.at(-1)?.position ?? ledger.counter();
  const news = [...corrected];
  const revived: string[] = [];
  for (const { entry } of page) {
    if (entry.kind === 'revivals') revived.push(entry.record.id);
    else if (!takenAsSent.has(keyOf(entry))) news.push(entry);
  }
  const lists = toLists([...(await parentsOf(ledger, news)), ...news]);
  return { cursor, more: cursor < ledger.counter(), revived, ...lists };
}
