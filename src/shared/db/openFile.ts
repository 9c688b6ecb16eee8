import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export const openFile = (name: string): Promise<SQLiteDatabase> => openDatabaseAsync(name);
