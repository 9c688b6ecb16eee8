import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { Refusal } from '@/shared/utils/errors';

import { completePool } from './browserFiles.web';
import { LOGBOOK_FILE } from './logbookFile';

// Long enough for the page before a reload to let go.
const WAIT_FOR_OTHER_TAB_MS = 2000;
// How long a browser lets the last page's worker run on, if it was busy when that page closed.
const WAIT_FOR_LAST_WORKER_MS = 2200;
const HAS_WAITED = 'waitedForLastWorker';

/** Only one tab can hold the file, so this one claims it for as long as it lives. */
function claimForThisTab(name: string): Promise<void> {
  return new Promise((claimed, refuse) => {
    const holdForever = (): Promise<never> => new Promise(() => claimed());
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS) }, holdForever)
      .catch(() =>
        refuse(new Refusal('The logbook is open in another tab. Close that tab, then try again.')),
      );
  });
}

/** Loads the page again, once, when the last page's worker has let go of the file. */
function outwaitLastWorker(error: unknown): Promise<never> {
  const stillHeld = String(error).includes('NoModificationAllowedError');
  if (!stillHeld || sessionStorage.getItem(HAS_WAITED)) throw error;
  sessionStorage.setItem(HAS_WAITED, 'yes');
  return new Promise(() => setTimeout(() => location.reload(), WAIT_FOR_LAST_WORKER_MS));
}

async function prepareStorage(): Promise<void> {
  if (!window.isSecureContext) {
    throw new Refusal('A browser stores the logbook only on localhost or an https address.');
  }
  await claimForThisTab(LOGBOOK_FILE);
  // Asks the browser not to evict the logbook when the disk runs low.
  void navigator.storage.persist();
  await completePool();
}

let prepared: Promise<void> | undefined;

async function open(): Promise<SQLiteDatabase> {
  await (prepared ??= prepareStorage());
  const file = await openDatabaseAsync(LOGBOOK_FILE).catch(outwaitLastWorker);
  sessionStorage.removeItem(HAS_WAITED);
  return file;
}

let attempt: Promise<SQLiteDatabase> | undefined;

/** A page has one attempt, since expo-sqlite's worker cannot open the file after failing to. */
export const openLogbookFile = (): Promise<SQLiteDatabase> => (attempt ??= open());

export async function closeLogbookFile(): Promise<void> {
  await (await attempt)?.closeAsync();
  attempt = undefined;
}

/** Comes before another attempt. */
export const forgetFailedOpening = (): void => location.reload();
