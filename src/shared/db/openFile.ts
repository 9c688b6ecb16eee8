import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { LOGBOOK_FILE } from './logbookFile';

let file: SQLiteDatabase | undefined;

export const openLogbookFile = async (): Promise<SQLiteDatabase> =>
  (file ??= await openDatabaseAsync(LOGBOOK_FILE));

export async function closeLogbookFile(): Promise<void> {
  await file?.closeAsync();
  file = undefined;
}

/** On a phone the next query simply tries again. */
export function forgetFailedOpening(): void {}
