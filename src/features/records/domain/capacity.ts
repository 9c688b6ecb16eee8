export interface Size {
  count: number;
  bytes: number;
}

/** The most that one backup holds. A restore keeps every record's id in memory. */
export const BACKUP_CAPACITY: Size = { count: 2_000_000, bytes: 1024 ** 3 };

/** An import stops short of that, to leave room for a lifetime of typed readings and doses. */
export const MOST_AFTER_IMPORT: Size = {
  count: BACKUP_CAPACITY.count * 0.75,
  // Of notes and tags alone. The rest of a reading takes under 500 bytes.
  bytes: BACKUP_CAPACITY.bytes * 0.2,
};
