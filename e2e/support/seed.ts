import { testLogbook } from '@test/database';
import { openInMemory } from '@test/stand-ins/expo-sqlite';

import { atRest } from './activity';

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

/** Runs in the page: the files in which expo-sqlite keeps the database and room for its journal. */
async function storageFiles() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  return Array.fromAsync(folder.values(), (handle) => handle.getFile());
}

const headersOf = (files) =>
  files.evaluate(
    (all, size) =>
      Promise.all(all.map(async (file) => (await file.slice(0, size).bytes()).toBase64())),
    HEADER_BYTES,
  );
const namesDatabase = (header: string) => atob(header).includes('logbook.db\0');

/** The headers as the app writes them. One start of the app teaches them to a whole process. */
let headers: string[];

async function learnHeaders(browser, site: string) {
  const page = await browser.newPage();
  // The benchmarks run under tsx, which wraps the functions sent to a page in this helper.
  await page.addInitScript('window.__name = (value) => value');
  await page.goto(site);
  await page.getByRole('button').first().waitFor();
  await atRest(page);
  headers = await headersOf(await page.evaluateHandle(storageFiles));
  await page.close();
}

/** Gives the browser this database file in place of any other. The app is left closed. */
export async function installDatabase(page, bytes: Buffer) {
  await page.goto('/metadata.json');
  if (!headers) await learnHeaders(page.context().browser(), new URL(page.url()).origin);
  const writer = await page.evaluateHandle(
    async ([all, ofDatabase]) => {
      const root = await navigator.storage.getDirectory();
      // The app's worker, if there was one, takes a moment to let go of its files.
      const empty = () => root.removeEntry('expo-sqlite', { recursive: true }).catch((e) => e.name);
      while ((await empty()) === 'NoModificationAllowedError') {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
      let database;
      for (const [index, header] of all.entries()) {
        const stream = await (await folder.getFileHandle(index, { create: true })).createWritable();
        await stream.write(Uint8Array.fromBase64(header));
        if (header === ofDatabase) database = stream;
        else await stream.close();
      }
      return database;
    },
    [headers, headers.find(namesDatabase)],
  );
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    await writer.evaluate(
      (stream, base64) => stream.write(Uint8Array.fromBase64(base64)),
      bytes.toString('base64', start, start + PIECE_BYTES),
    );
  }
  await writer.evaluate((stream) => stream.close());
}

/** Gives a function that runs SQL on a copy of the browser's database, taken with the app at rest. */
export async function readDatabase(page) {
  await atRest(page);
  const files = await page.evaluateHandle(storageFiles);
  const base64 = await files.evaluate(
    async (all, [index, start]) => (await all[index].slice(start).bytes()).toBase64(),
    [(await headersOf(files)).findIndex(namesDatabase), HEADER_BYTES],
  );
  return (await openInMemory(Buffer.from(base64, 'base64'))).getAllAsync;
}

/** Opens the app at a path on a logbook with these contents; see `testLogbook`. */
export async function openWith(page, contents = {}, path = '/') {
  await installDatabase(page, await databaseFile(contents));
  await page.goto(path);
}
