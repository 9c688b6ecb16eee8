import { testLogbook } from '@test/database';

// expo-sqlite's browser storage puts a header, which holds the file's name, before its bytes.
const HEADER_BYTES = 4096;

export async function databaseFile(contents) {
  const { file } = await testLogbook(contents);
  // A browser's SQLite cannot open a file that is marked as having a write-ahead log.
  await file.execAsync('pragma journal_mode = delete');
  return Buffer.from(file.sqlite.export());
}

/** Replaces the browser's database file. The app is left closed. */
export async function installDatabase(page, bytes: Buffer) {
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
  await page.goto('/metadata.json');
  await page.route('**/seed.db', (route) => route.fulfill({ body: bytes }));
  await page.evaluate(async (headerBytes) => {
    const data = await (await fetch('/seed.db')).arrayBuffer();
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
      if (!new TextDecoder().decode(header).includes('logbook.db\0')) continue;
      // The app's worker may need a moment to let go of the file.
      let writer;
      while (!(writer = await handle.createWritable().catch(() => undefined))) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      await writer.write(new Blob([header, data]));
      return writer.close();
    }
    throw new Error('The app has not created its database');
  }, HEADER_BYTES);
  await page.unroute('**/seed.db');
}

/** Opens the app at a path on a logbook with these contents; see `testLogbook`. */
export async function openWith(page, contents = {}, path = '/') {
  await installDatabase(page, await databaseFile(contents));
  await page.goto(path);
}
