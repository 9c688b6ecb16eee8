import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { LOGBOOK_FILE } from './logbookFile';

export const openLogbookFile = (): Promise<SQLiteDatabase> => openDatabaseAsync(LOGBOOK_FILE);

/** On a phone the next query simply tries again. */
export function forgetFailedOpening(): void {}
