import { useUnlockedId } from '@/features/profiles/application/access';
import { dataWiped } from '@/features/profiles/application/deleteData';
import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { onForeground } from '@/shared/utils/appState';
import { MINUTE_MS } from '@/shared/utils/days';
import { stopAll } from '@/shared/utils/stopAll';

import { signedInAccount } from '../infrastructure/accountState';
import { hasUnsent } from './nextRequest';
import { forgetToken } from './session';
import { syncNow, useSyncActivity } from './syncNow';

// Lets a few edits in a row, or an Undo, travel together.
const PAUSE_AFTER_EDIT_MS = 2000;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

/** Tries again, ever less often, while the server is out of reach. Returns the function that stops. */
function retryWhileUnavailable(sync: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_RETRY_MS;
  const stopWatching = useSyncActivity.subscribe((activity) => {
    clearTimeout(timer);
    if (activity.status === 'idle') wait = FIRST_RETRY_MS;
    if (activity.status !== 'error' || !activity.mayPass) return;
    timer = setTimeout(sync, wait);
    wait = Math.min(2 * wait, LONGEST_RETRY_MS);
  });
  return stopAll(stopWatching, () => clearTimeout(timer));
}

/** Syncs on opening, on returning to the app and after edits. Returns the function that stops. */
export function syncAutomatically(db: Db): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const syncIfSignedIn = async (): Promise<void> => {
    if (await signedInAccount(db)) await syncNow(db);
  };
  const sendSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(async () => (await hasUnsent(db)) && syncNow(db), PAUSE_AFTER_EDIT_MS);
  };
  void syncIfSignedIn();
  return stopAll(
    committed.listen((kinds) => kinds.size > 0 && sendSoon()),
    // Records may have been waiting for this PIN.
    useUnlockedId.subscribe(({ id }) => id && sendSoon()),
    retryWhileUnavailable(() => void syncIfSignedIn()),
    onForeground(() => void syncIfSignedIn()),
    dataWiped.listen(() => void forgetToken()),
    () => clearTimeout(timer),
  );
}
