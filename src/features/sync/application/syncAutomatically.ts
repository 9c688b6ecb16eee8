import { dataWiped } from '@/features/profiles/application/deleteData';
import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { onForeground } from '@/shared/utils/appState';
import { stopAll } from '@/shared/utils/stopAll';

import { signedInAccount } from '../infrastructure/accountState';
import { hasUnsent } from './nextRequest';
import { forgetToken } from './session';
import { syncNow } from './syncNow';

// Lets a few edits in a row, or an Undo, travel together.
const PAUSE_AFTER_EDIT_MS = 2000;

/** Syncs on opening, on returning to the app and after edits. Returns the function that stops. */
export function syncAutomatically(db: Db): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const syncIfSignedIn = async (): Promise<void> => {
    if (await signedInAccount(db)) await syncNow(db);
  };
  const stopListening = committed.listen((kinds) => {
    if (kinds.size === 0) return;
    clearTimeout(timer);
    timer = setTimeout(async () => (await hasUnsent(db)) && syncNow(db), PAUSE_AFTER_EDIT_MS);
  });
  void syncIfSignedIn();
  return stopAll(
    stopListening,
    onForeground(() => void syncIfSignedIn()),
    dataWiped.listen(() => void forgetToken()),
    () => clearTimeout(timer),
  );
}
