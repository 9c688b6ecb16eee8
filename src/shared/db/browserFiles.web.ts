// expo-sqlite keeps a pool of files with random names in the site's private file system. Each
// starts with a header that holds the name by which SQLite knows it.

const POOL_FOLDER = 'expo-sqlite';
const POOL_SIZE = 6;
const HEADER_BYTES = 4096;

const poolFolder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, { create: true });

export async function filesIn(folder: FileSystemDirectoryHandle): Promise<FileSystemFileHandle[]> {
  const files: FileSystemFileHandle[] = [];
  for await (const entry of folder.values()) if (entry.kind === 'file') files.push(entry);
  return files;
}

/**
 * expo-sqlite makes the pool once. A reload in the middle of that would leave it too small for a
 * journal, and the logbook could never be opened.
 */
export async function completePool(): Promise<void> {
  const folder = await poolFolder();
  for (let count = (await filesIn(folder)).length; count > 0 && count < POOL_SIZE; count++) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

/** The bytes of one of SQLite's files, whatever state they are in. */
export async function pooledFile(name: string): Promise<Blob> {
  for (const handle of await filesIn(await poolFolder())) {
    const file = await handle.getFile();
    const header = await file.slice(0, HEADER_BYTES).text();
    if (header.includes(`/${name}\0`)) return file.slice(HEADER_BYTES);
  }
  throw new Error(`The browser holds no ${name}`);
}
