import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';

import { bannerFor } from '../domain/assess';
import type { Reading } from '../domain/reading';
import { findReadings } from '../infrastructure/readingQueries';

// Release 1.0.0 stored one reading, outside a list.
const unseen = localState<{ id: string }[] | { id: string }>('criticalReading');

/** The critical readings of the last day, newest first, until dismissed, corrected or deleted. */
export async function criticalReadings(db: Db, profileId: string): Promise<Reading[]> {
  const ids = [(await unseen.read(db, profileId)) ?? []].flat().map(({ id }) => id);
  if (ids.length === 0) return [];
  const readings = await findReadings(db, profileId, ids);
  return readings.filter((reading) => bannerFor(reading, Date.now()));
}

const remember = (trx: Trx, profileId: string, readings: readonly Reading[]): Promise<void> =>
  unseen.write(
    trx,
    readings.map(({ id }) => ({ id })),
    profileId,
  );

export async function noteIfCritical(trx: Trx, reading: Reading): Promise<void> {
  const { profileId } = reading;
  if (bannerFor(reading, Date.now()))
    await remember(trx, profileId, [reading, ...(await criticalReadings(trx, profileId))]);
}

export function dismissCriticalReadings(
  db: Db,
  profileId: string,
  seen: readonly Reading[],
): Promise<void> {
  return commit(db, async (trx) => {
    const all = await criticalReadings(trx, profileId);
    await remember(
      trx,
      profileId,
      all.filter(({ id }) => !seen.some((other) => other.id === id)),
    );
  });
}
