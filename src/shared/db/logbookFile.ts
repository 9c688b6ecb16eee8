import type { SQLiteDatabase } from 'expo-sqlite';

import { openFile } from './openFile';

let opening: Promise<SQLiteDatabase> | undefined;

/** Needs none of the query builder, so the file can be opening while the rest of the app loads. */
export function logbookFile(): Promise<SQLiteDatabase> {
  opening ??= openFile('logbook.db').catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
