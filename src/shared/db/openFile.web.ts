import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { Refusal } from '@/shared/utils/errors';

// Long enough for the page before a reload to let go.
const WAIT_FOR_OTHER_TAB_MS = 2000;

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

export async function openFile(name: string): Promise<SQLiteDatabase> {
  if (!window.isSecureContext) {
    throw new Refusal('A browser stores the logbook only on localhost or an https address.');
  }
  await claimForThisTab(name);
  // Asks the browser not to evict the logbook when the disk runs low.
  void navigator.storage.persist();
  return openDatabaseAsync(name);
}
