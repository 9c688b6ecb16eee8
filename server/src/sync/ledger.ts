import type { RecordOf } from '@/features/sync/domain/recordRules';
import type { RecordKind, Stamp } from '@/shared/records/record';

export type ParentKind = 'profiles' | 'medicines';

export interface RecordEntry<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordOf<Kind>;
  /** Each future stamp that was pulled back, by field and claimed time, with what it became. */
  pulled?: Record<string, Stamp>;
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
  find<Kind extends RecordKind>(kind: Kind, ids: string[]): Promise<Map<string, RecordEntry<Kind>>>;
  /** Stores each at a new position, in place of any entry of the same kind and id. */
  append(entries: Entry[]): Promise<void>;
  removeChildren(kind: ParentKind, id: string): Promise<void>;
  dosesOf(medicineId: string): Promise<Entry[]>;
  after(cursor: number, limit: number): Promise<{ position: number; entry: Entry }[]>;
}
