import { testLogbook } from '@test/database';
import { openInMemory } from '@test/stand-ins/expo-sqlite';

// expo-sqlite's browser storage puts a header, which holds the file's name, before its bytes.
const HEADER_BYTES = 4096;
// One message to the browser cannot carry a large logbook.
const PIECE_BYTES = 8_000_000;

export async function databaseFile(contents) {
  const { file } = await testLogbook(contents);
  // A browser's SQLite cannot open a file that is marked as having a write-ahead log.
  await file.execAsync('pragma journal_mode = delete');
  return Buffer.from(file.sqlite.export());
}

/** Closes the app and gives a handle on its database file, once its worker has let go of it. */
async function storedFile(page) {
  await page.goto('/metadata.json');
  return page.evaluateHandle(async (headerBytes) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      let writer;
      while (!(writer = await handle.createWritable().catch(() => undefined))) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      await writer.abort();
      const header = await (await handle.getFile()).slice(0, headerBytes).text();
      if (header.includes('logbook.db\0')) return handle;
    }
    throw new Error('The app has not created its database');
  }, HEADER_BYTES);
}

/** Replaces the browser's database file. The app is left closed. */
export async function installDatabase(page, bytes: Buffer) {
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  const file = await storedFile(page);
  const writer = await file.evaluateHandle(async (handle, headerBytes) => {
    const stream = await handle.createWritable();
    await stream.write((await handle.getFile()).slice(0, headerBytes));
    return stream;
  }, HEADER_BYTES);
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await writer.evaluate(
      async (stream, base64) => stream.write(await (await fetch(`data:;base64,${base64}`)).blob()),
      bytes.toString('base64', start, start + PIECE_BYTES),
    );
  }
  await writer.evaluate((stream) => stream.close());
}

/** Gives a function that runs SQL on a copy of the browser's database. The app is left closed. */
export async function readDatabase(page) {
  const dataUrl = await (
    await storedFile(page)
  ).evaluate(async (handle, headerBytes) => {
    const reader = new FileReader();
    reader.readAsDataURL((await handle.getFile()).slice(headerBytes));
    await new Promise((resolve) => (reader.onload = resolve));
    return reader.result;
  }, HEADER_BYTES);
  return (await openInMemory(Buffer.from(dataUrl.split(',')[1], 'base64'))).getAllAsync;
}

/** Opens the app at a path on a logbook with these contents; see `testLogbook`. */
export async function openWith(page, contents = {}, path = '/') {
  await installDatabase(page, await databaseFile(contents));
  await page.goto(path);
}
