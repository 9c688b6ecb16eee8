import { AppState } from 'react-native';

import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import { signedInAccount } from '../infrastructure/accountState';
import { hasUnsent } from './nextRequest';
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
  const returning = AppState.addEventListener('change', (state) => {
    if (state === 'active') void syncIfSignedIn();
  });
  void syncIfSignedIn();
  return () => {
    clearTimeout(timer);
    stopListening();
    returning.remove();
  };
}
