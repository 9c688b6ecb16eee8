import { create } from 'zustand';

import type { Db } from '@/shared/db/tables';
import { explainError } from '@/shared/utils/errors';
import { oneRunAtATime } from '@/shared/utils/oneRunAtATime';

import { exchangeAll } from './exchangeAll';
import { noteFailure } from './notices';
import { Unavailable } from './ports';

type SyncActivity =
  { status: 'idle' | 'syncing' } | { status: 'error'; problem: string; mayPass: boolean };

export const useSyncActivity = create<SyncActivity>(() => ({ status: 'idle' }));

const show = (activity: SyncActivity): void => useSyncActivity.setState(activity, true);

export const forgetSyncProblem = (): void => show({ status: 'idle' });

async function run(db: Db): Promise<void> {
  show({ status: 'syncing' });
  try {
    await exchangeAll(db);
    show({ status: 'idle' });
  } catch (error) {
    show({ status: 'error', problem: explainError(error), mayPass: error instanceof Unavailable });
    // A full disk may be the very failure, and the Sync screen already shows it.
    await noteFailure(db, error).catch(() => undefined);
  }
}

/** A failure goes to `useSyncActivity`. */
export const syncNow = oneRunAtATime(run);
