/** An ISO 8601 time in UTC with milliseconds, so stamps sort as text. */
export type Stamp = string;

/** The lists that a backup holds and sync carries, parents first. */
export const RECORD_KINDS = [
  'profiles',
  'readings',
  'medicines',
  'doseEvents',
  'routineTests',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface LiveRecord {
  id: string;
  /** When any part of it last changed. */
  updatedAt: Stamp;
  /** When each part that is older than `updatedAt` last changed; see `parts.ts`. */
  stamps?: Partial<Record<string, Stamp>>;
  deleted: false;
}

/** All that is kept of a deleted record. A profile's marker has its own id as `profileId`. */
export interface DeletionMarker {
  id: string;
  profileId: string;
  updatedAt: Stamp;
  deleted: true;
}

export type Stored<Live extends LiveRecord> = Live | DeletionMarker;

export const isLive = <Live extends LiveRecord>(record: Stored<Live> | undefined): record is Live =>
  record?.deleted === false;

/** Now, or just after the previous stamp when the clock is behind it. */
export function nextStamp(previous?: Stamp): Stamp {
  return new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

/** The profile that a record belongs to; a profile belongs to itself. */
export const ownerOf = (record: { id: string; profileId?: string }): string =>
  record.profileId ?? record.id;

export function markDeleted(record: LiveRecord & { profileId?: string }): DeletionMarker {
  const updatedAt = nextStamp(record.updatedAt);
  return { id: record.id, profileId: ownerOf(record), updatedAt, deleted: true };
}
