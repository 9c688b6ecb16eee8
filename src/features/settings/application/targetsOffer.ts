import type { Profile } from '@/features/profiles/domain/profile';
import { DEFAULT_TARGETS, SUGAR_MAXIMA } from '@/features/profiles/domain/targets';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';

const answered = localState<true>('targetsOffered');

/** True from the first sugar reading until the person answers the offer or sets a sugar target. */
export async function shouldOfferTargets(db: Db, profile: Profile): Promise<boolean> {
  const hasOwn = SUGAR_MAXIMA.some((key) => profile.targets[key] !== DEFAULT_TARGETS[key]);
  if (hasOwn || (await answered.read(db, profile.id))) return false;
  return (
    (await pageOfReadings(db, profile, { types: ['glucose'] }, { limit: 1 })).readings.length > 0
  );
}

export const closeTargetsOffer = (db: Db, profileId: string): Promise<void> =>
  commit(db, (trx) => answered.write(trx, true, profileId));
