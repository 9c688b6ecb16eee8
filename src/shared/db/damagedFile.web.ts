import { deleteDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { filesIn, pooledFile } from './browserFiles.web';
import { DAMAGED_FILE, LOGBOOK_FILE } from './logbookFile';

// A browser cannot rename expo-sqlite's files, so the damaged one is copied to the top folder.
// This empty file lies beside it until all that can be read of it is in the new one.
const AWAITING_RESCUE = 'awaiting-rescue';

const top = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();

const exists = async (name: string): Promise<boolean> =>
  (await filesIn(await top())).some((file) => file.name === name);

export async function setLogbookAside(): Promise<void> {
  const folder = await top();
  const copy = await (await folder.getFileHandle(DAMAGED_FILE, { create: true })).createWritable();
  await copy.write(await pooledFile(LOGBOOK_FILE));
  await copy.close();
  await folder.getFileHandle(AWAITING_RESCUE, { create: true });
}

export const awaitsRescue = (): Promise<boolean> => exists(AWAITING_RESCUE);

export async function openDamagedFile(): Promise<SQLiteDatabase> {
  const file = await (await (await top()).getFileHandle(DAMAGED_FILE)).getFile();
  return deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
}

export async function eraseLogbookFile(): Promise<void> {
  await deleteDatabaseAsync(`${LOGBOOK_FILE}-journal`);
  await deleteDatabaseAsync(LOGBOOK_FILE);
}

export const noteRescued = async (): Promise<void> => (await top()).removeEntry(AWAITING_RESCUE);

export async function eraseDamagedFile(): Promise<void> {
  if (await exists(DAMAGED_FILE)) await (await top()).removeEntry(DAMAGED_FILE);
}
