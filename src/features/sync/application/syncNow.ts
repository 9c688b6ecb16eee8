import { create } from 'zustand';

import type { Db } from '@/shared/db/tables';
import { explainError } from '@/shared/utils/errors';

import { exchangeAll } from './exchangeAll';
import { noteFailure } from './trouble';

type SyncActivity = { status: 'idle' | 'syncing' } | { status: 'error'; problem: string };

export const useSyncActivity = create<SyncActivity>(() => ({ status: 'idle' }));

const show = (activity: SyncActivity): void => useSyncActivity.setState(activity, true);

export const forgetSyncProblem = (): void => show({ status: 'idle' });

let running: Promise<void> = Promise.resolve();
let waiting: Promise<void> | undefined;

async function run(db: Db): Promise<void> {
  waiting = undefined;
  show({ status: 'syncing' });
  try {
    await exchangeAll(db);
    show({ status: 'idle' });
  } catch (error) {
    show({ status: 'error', problem: explainError(error) });
    // A full disk may be the very failure, and the Sync screen already shows it.
    await noteFailure(db, error).catch(() => undefined);
  }
}

/** One sync runs at a time, with at most one more behind it. A failure goes to `useSyncActivity`. */
export function syncNow(db: Db): Promise<void> {
  waiting ??= running = running.then(() => run(db));
  return waiting;
}
