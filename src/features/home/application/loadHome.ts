import { backupDueSince } from '@/features/backup/application/backupDue';
import { loadDoses, type MedicinesAndDoses } from '@/features/medicines/application/loadDoses';
import { loadLowSupplies } from '@/features/medicines/application/loadSupplies';
import type { Supply } from '@/features/medicines/domain/supply';
import type { Profile } from '@/features/profiles/domain/profile';
import type { KeptDraft } from '@/features/readings/domain/keptDraft';
import { periodEnding } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import { listNewDrafts } from '@/features/readings/infrastructure/draftStore';
import { futureReading, latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import { shouldOfferTargets } from '@/features/settings/application/targetsOffer';
import { syncNewsFor, type SyncNews } from '@/features/sync/application/notices';
import type { Db } from '@/shared/db/tables';
import { addDays, type Day } from '@/shared/utils/days';

interface Hero {
  reading: LoggedReading;
  /** The week's readings of the same type and context. */
  week: Summary;
}

export interface HomeContents {
  /** The latest sugar, or for someone who logs none the latest of the next type that they do log. */
  hero?: Hero;
  /** The latest reading of each other type. */
  others: LoggedReading[];
  unfinished?: KeptDraft;
  inFuture?: LoggedReading;
  medicinesAndDoses: MedicinesAndDoses;
  lowSupplies: Supply[];
  offersTargets: boolean;
  syncNews: SyncNews | null;
  unbackedSince: Day | null;
}

async function withWeek(
  db: Db,
  profile: Profile,
  reading: LoggedReading,
  today: Day,
): Promise<Hero> {
  const contexts = reading.type === 'glucose' ? [reading.context ?? 'random'] : [];
  const filter = { ...periodEnding('week', today), contexts };
  return { reading, week: await summarise(db, profile, reading.type, filter) };
}

async function readHome(db: Db, profile: Profile, today: Day): Promise<HomeContents> {
  const [first, ...others] = await latestReadings(db, profile.id);
  return {
    hero: first && (await withWeek(db, profile, first, today)),
    others,
    unfinished: (await listNewDrafts(db, profile.id))[0],
    inFuture: await futureReading(db, profile.id),
    // Last night's dose can still be due.
    medicinesAndDoses: await loadDoses(db, profile.id, { from: addDays(today, -1), to: today }),
    lowSupplies: await loadLowSupplies(db, profile.id, Date.now()),
    offersTargets: await shouldOfferTargets(db, profile),
    syncNews: await syncNewsFor(db, profile),
    unbackedSince: await backupDueSince(db, profile.id, today),
  };
}

/**
 * All of Home is drawn at once, so no card moves under a finger. It is read in one turn on the
 * connection, so neither a write nor the background work of start-up comes in between.
 */
export const loadHome = (db: Db, profile: Profile, today: Day): Promise<HomeContents> =>
  db.connection().execute((held) => readHome(held, profile, today));
