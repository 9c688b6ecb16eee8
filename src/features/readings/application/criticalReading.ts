import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import { DAY_MS } from '@/shared/utils/days';

import { dangerOf } from '../domain/assess';
import type { Reading } from '../domain/reading';
import { findReading } from '../infrastructure/readingQueries';

const unseen = localState<{ id: string; savedAt: number }>('criticalReading');

export async function noteIfCritical(trx: Trx, reading: Reading): Promise<void> {
  if (dangerOf(reading))
    await unseen.write(trx, { id: reading.id, savedAt: Date.now() }, reading.profileId);
}

/** The critical reading saved in the last day, until it is dismissed, corrected or deleted. */
export async function criticalReading(db: Db, profileId: string): Promise<Reading | null> {
  const noted = await unseen.read(db, profileId);
  if (!noted || Date.now() - noted.savedAt > DAY_MS) return null;
  const reading = await findReading(db, profileId, noted.id);
  return reading && dangerOf(reading) ? reading : null;
}

export const dismissCriticalReading = (db: Db, profileId: string): Promise<void> =>
  commit(db, (trx) => unseen.clear(trx, profileId));
