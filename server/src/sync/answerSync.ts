import {
  countRecords,
  forEachKind,
  parentId,
  STORED_KINDS,
  writtenIn,
  type ParentKind,
} from '@/features/records/domain/kinds';
import {
  RECORDS_PER_REQUEST,
  type SyncReply,
  type SyncRequest,
} from '@/features/sync/domain/protocol';
import { RECORD_KINDS, type RecordKind } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

import { ApiError } from '../apiError';
import { acceptRecords } from './acceptRecords';
import type { Ledger, RecordEntry } from './ledger';

type Lists = Record<RecordKind, object[]>;

const keyOf = (kind: RecordKind, { id }: { id: string }): string => `${kind} ${id}`;

/** A parent edited after its children stands behind them, so each page brings its own parents. */
async function parentsOf(ledger: Ledger, entries: RecordEntry[]): Promise<RecordEntry[]> {
  const ids = new Map<ParentKind, Set<string>>();
  for (const { kind, record } of entries) {
    for (const link of STORED_KINDS[kind].parents) {
      const id = parentId(record, link);
      if (id) ids.set(link.kind, (ids.get(link.kind) ?? new Set<string>()).add(id));
    }
  }
  const parents: RecordEntry[] = [];
  for (const [kind, wanted] of ids)
    parents.push(...(await ledger.find(kind, [...wanted])).values());
  return parents;
}

function toLists(entries: RecordEntry[], format: number): Lists {
  const lists = forEachKind((): object[] => []);
  const distinct = new Map(entries.map((entry) => [keyOf(entry.kind, entry.record), entry]));
  for (const { kind, record } of distinct.values())
    lists[kind].push(writtenIn(format, kind, record));
  return lists;
}

async function refuseIfOutOfStep(
  ledger: Ledger,
  { version, cursor, state }: SyncRequest,
): Promise<void> {
  // An older app would strip what it does not know, and send that back as an edit.
  if (version < ledger.format) throw new ApiError(426, 'Update the app to keep syncing');
  if (cursor > ledger.counter() || (state && !(await ledger.hasBeenIn(state)))) {
    throw new ApiError(
      409,
      'This account never gave that cursor; start from 0 and send everything',
    );
  }
}

/** One `POST /sync`. The caller holds the account's lock, and undoes everything if this throws. */
export async function answerSync(
  ledger: Ledger,
  request: SyncRequest,
  now: number,
): Promise<Omit<SyncReply, RecordKind> & Lists> {
  await refuseIfOutOfStep(ledger, request);

  const sent = new Map(
    RECORD_KINDS.flatMap((kind) =>
      request[kind].map((record) => [keyOf(kind, record), record] as const),
    ),
  );
  const takenAsSent = new Set<string>();
  const news: RecordEntry[] = [];
  for (const kind of RECORD_KINDS) {
    for (const entry of await acceptRecords(ledger, kind, request[kind], now)) {
      const key = keyOf(entry.kind, entry.record);
      if (sameData(entry.record, sent.get(key))) takenAsSent.add(key);
      else news.push(entry);
    }
  }
  const { version } = request;
  const state = await ledger.finish(version);

  // The request's own records take up positions too, but are not sent back.
  const page = await ledger.after(request.cursor, RECORDS_PER_REQUEST + countRecords(request));
  const cursor = page.cursor ?? ledger.counter();
  const revived: string[] = [];
  for (const entry of page.entries) {
    if (entry.kind === 'revivals') revived.push(entry.record.id);
    else if (!takenAsSent.has(keyOf(entry.kind, entry.record))) news.push(entry);
  }
  const lists = toLists([...(await parentsOf(ledger, news)), ...news], version);
  return { version, cursor, state, more: cursor < ledger.counter(), revived, ...lists };
}
