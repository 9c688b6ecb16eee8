import type { Generated, Kysely, Transaction } from 'kysely';

import type { RecordKind } from '@/shared/records/record';

/** JSON text. */
type Json = string;

export interface RecordColumns {
  id: string;
  updatedAt: string;
  stamps: Json | null;
  /** 1 until the sync server has this version. */
  unsent: Generated<0 | 1>;
}

interface Profiles extends RecordColumns {
  name: string;
  unitGlucose: string;
  unitWeight: string;
  locked: 0 | 1;
  lockFamily: string | null;
  /** Names, with spaces between, the PINs whose hashes are in secure storage. */
  pinIds: string | null;
  targets: Json;
  createdAt: string;
}

interface Readings extends RecordColumns {
  rowKey: Generated<number>;
  profileId: string;
  type: string;
  takenAt: string;
  valuesJson: Json;
  context: string | null;
  meal: string | null;
  hoursAfter: number | null;
  note: string | null;
  tags: Json;
  foodsOffered: 1 | null;
  source: string;
  sourceId: string | null;
  // The rest derive from the columns above, so that SQLite can filter, sort and aggregate.
  day: string;
  instant: number;
  /** The main number in its stored unit; systolic for pressure; null for HI and LO. */
  amount: number | null;
  /** Diastolic. */
  secondAmount: number | null;
  offScale: string | null;
  tagKeys: Json;
  searchText: string | null;
}

/** Kept by triggers: one row for each tag of each reading, in time order. */
interface ReadingTags {
  profileId: string;
  tagKey: string;
  day: string;
  instant: number;
  rowKey: number;
  name: string;
}

/** Kept by triggers. */
interface TagCounts {
  profileId: string;
  tagKey: string;
  uses: number;
}

interface Medicines extends RecordColumns {
  profileId: string;
  name: string;
  strength: string;
  times: Json;
  days: Json;
  startDate: string;
  endDate: string | null;
  active: 0 | 1;
  history: Json;
}

interface DoseEvents extends RecordColumns {
  profileId: string;
  medicineId: string;
  day: string;
  slotId: string;
  scheduledAt: string;
  status: string;
  actedAt: string | null;
  snoozeUntil: string | null;
  takenAt: string | null;
  dosingId: string | null;
  amount: string | null;
  note: string | null;
  notedAt: string | null;
}

interface RoutineTests extends RecordColumns {
  profileId: string;
  type: string;
  context: string | null;
  meal: string | null;
  hoursAfter: number | null;
  times: Json;
  days: Json;
  endDate: string | null;
  setAt: string;
}

interface Deletions extends Omit<RecordColumns, 'stamps'> {
  kind: RecordKind;
  profileId: string;
}

/** What stays on this phone and never enters a backup or sync. */
interface LocalState {
  key: string;
  profileId: string | null;
  value: Json;
}

/** How far a profile's last backup reached, whatever the clock said. A trigger keeps it up. */
interface BackupMarks {
  profileId: string;
  /** The readings up to this `rowKey` are in the backup. */
  newestRow: number;
  /** No reading that was added since is from an earlier day. Null while none was added. */
  unbackedSince: string | null;
}

export interface Tables {
  profiles: Profiles;
  readings: Readings;
  readingTags: ReadingTags;
  tagCounts: TagCounts;
  medicines: Medicines;
  doseEvents: DoseEvents;
  routineTests: RoutineTests;
  deletions: Deletions;
  localState: LocalState;
  backupMarks: BackupMarks;
}

export type Db = Kysely<Tables>;
/** Inside a transaction use only this handle: the plain one waits for the transaction to end. */
export type Trx = Transaction<Tables>;
