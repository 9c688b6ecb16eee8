import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DAMAGED_FILE, LOGBOOK_FILE } from './logbookFile';

// The damaged file has this name until all that can be read of it is in the new one.
const AWAITING_RESCUE = 'logbook-awaiting-rescue.db';

/** The database itself comes first, then the files that SQLite keeps beside it. */
const SUFFIXES = ['', '-wal', '-shm', '-journal'];

const stored = (name: string): File => new File(Paths.document, 'SQLite', name);

function erase(name: string): void {
  for (const suffix of SUFFIXES) if (stored(name + suffix).exists) stored(name + suffix).delete();
}

function rename(from: string, to: string): void {
  erase(to);
  for (const suffix of SUFFIXES) {
    if (stored(from + suffix).exists) stored(from + suffix).rename(to + suffix);
  }
}

/** The logbook's file must be closed. */
export const setLogbookAside = async (): Promise<void> => rename(LOGBOOK_FILE, AWAITING_RESCUE);

export const awaitsRescue = async (): Promise<boolean> => stored(AWAITING_RESCUE).exists;

export const openDamagedFile = (): Promise<SQLiteDatabase> => openDatabaseAsync(AWAITING_RESCUE);

/** The logbook's file must be closed. */
export const eraseLogbookFile = async (): Promise<void> => erase(LOGBOOK_FILE);

export const noteRescued = async (): Promise<void> => rename(AWAITING_RESCUE, DAMAGED_FILE);

export const eraseDamagedFile = async (): Promise<void> => erase(DAMAGED_FILE);
