import type { ParentKind, RecordOf } from '@/features/records/domain/kinds';
import type { RecordKind, Stamp } from '@/shared/records/record';

export interface RecordEntry<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordOf<Kind>;
  /** Each future stamp that was pulled back, with what it became. */
  pulled?: Record<Stamp, Stamp>;
}

/** Says that a parent came back after its children had been removed. */
export interface RevivalEntry {
  kind: 'revivals';
  record: { id: string; profileId: string };
}

export type Entry = RecordEntry | RevivalEntry;

/** One account's entries, numbered in the order of their last change. */
export interface Ledger {
  /** The highest position given out so far. */
  counter(): number;
  /** The newest format in which an app has written to the account. */
  format: number;
  find<Kind extends RecordKind>(kind: Kind, ids: string[]): Promise<Map<string, RecordEntry<Kind>>>;
  /** Stores each at a new position, in place of any entry of the same kind and id. */
  append(entries: Entry[]): Promise<void>;
  removeChildren(kind: ParentKind, id: string): Promise<void>;
  dosesOf(medicineId: string): Promise<Entry[]>;
  /** The next page, which may hold fewer than `limit`. Its cursor is absent if nothing is left. */
  after(cursor: number, limit: number): Promise<{ entries: Entry[]; cursor?: number }>;
  /** Whether the account was ever in the state of this name. An older copy of it was not. */
  hasBeenIn(state: string): Promise<boolean>;
  /** Ends a request in this format, and names the state that it leaves the account in. */
  finish(format: number): Promise<string>;
}
