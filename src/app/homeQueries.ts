import type { QueryKey } from '@tanstack/react-query';

import { backupDueSince } from '@/features/backup/application/backupDue';
import { loadHero, loadOtherLatest, type Hero } from '@/features/home/application/latest';
import { loadDoses, type MedicinesAndDoses } from '@/features/medicines/application/loadDoses';
import type { Profile } from '@/features/profiles/domain/profile';
import { keptDraft } from '@/features/readings/application/formMemory';
import type { LoggedReading, ReadingType } from '@/features/readings/domain/reading';
import { shouldOfferTargets } from '@/features/settings/application/targetsOffer';
import { troubleFor } from '@/features/sync/application/trouble';
import type { Db } from '@/shared/db/tables';
import { addDays, type Day } from '@/shared/utils/days';

// Home is read in two halves. Each is drawn at once, so no card moves under a finger.

type ProfileQuery<Result> = [key: QueryKey, load: (db: Db, profile: Profile) => Promise<Result>];

interface UpperHalf {
  hero?: Hero;
  unfinishedType?: ReadingType;
  cabinet: MedicinesAndDoses;
}

interface LowerHalf {
  offersTargets: boolean;
  syncTrouble: Awaited<ReturnType<typeof troubleFor>>;
  unbackedSince: Day | null;
  latest: LoggedReading[];
}

export const upperHalf = (today: Day): ProfileQuery<UpperHalf> => [
  // A dose's moment depends on the time zone.
  ['upperHome', today, new Date().getTimezoneOffset()],
  async (db, profile) => {
    const [hero, kept, cabinet] = await Promise.all([
      loadHero(db, profile, today),
      keptDraft().read(db, profile.id),
      // Last night's dose can still be due.
      loadDoses(db, profile.id, { from: addDays(today, -1), to: today }),
    ]);
    return { hero, unfinishedType: kept?.draft.type, cabinet };
  },
];

export const lowerHalf = (today: Day): ProfileQuery<LowerHalf> => [
  ['lowerHome', today],
  async (db, profile) => ({
    offersTargets: await shouldOfferTargets(db, profile),
    syncTrouble: await troubleFor(db, profile.id),
    unbackedSince: await backupDueSince(db, profile.id, today),
    latest: await loadOtherLatest(db, profile.id),
  }),
];
