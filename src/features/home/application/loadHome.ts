import { backupDueSince } from '@/features/backup/application/backupDue';
import { loadDoses } from '@/features/medicines/application/loadDoses';
import { loadLowSupplies } from '@/features/medicines/application/loadSupplies';
import { daysStillDue } from '@/features/medicines/domain/dose';
import { stateOf } from '@/features/medicines/domain/medicine';
import type { Supply } from '@/features/medicines/domain/supply';
import type { Profile } from '@/features/profiles/domain/profile';
import type { KeptDraft } from '@/features/readings/domain/keptDraft';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { listNewDrafts } from '@/features/readings/infrastructure/draftStore';
import { futureReading, latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { loadMeasurements } from '@/features/routine/application/loadMeasurements';
import { shouldOfferTargets } from '@/features/settings/application/targetsOffer';
import { syncNewsFor, type SyncNews } from '@/features/sync/application/notices';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

import type { Tasks } from '../domain/agenda';
import { loadTiles, type Tile } from './loadTiles';

export interface HomeContents {
  tiles: Tile[];
  /** The latest reading of each other type. */
  others: LoggedReading[];
  unfinished?: KeptDraft;
  inFuture?: LoggedReading;
  tasks: Tasks;
  /** Whether anything of this profile is meant to ring. */
  hasReminders: boolean;
  lowSupplies: Supply[];
  offersTargets: boolean;
  syncNews: SyncNews | null;
  unbackedSince: Day | null;
}

async function readHome(db: Db, profile: Profile, today: Day): Promise<HomeContents> {
  const latest = await latestReadings(db, profile.id);
  const tiles = await loadTiles(db, profile, latest, today);
  const { medicines, doses } = await loadDoses(db, profile.id, daysStillDue(today));
  const measurements = await loadMeasurements(db, profile.id, Date.now());
  return {
    tiles,
    others: latest.filter((reading) => !tiles.some((tile) => tile.reading === reading)),
    unfinished: (await listNewDrafts(db, profile.id))[0],
    inFuture: await futureReading(db, profile.id),
    tasks: { doses, measurements },
    hasReminders:
      measurements.length > 0 ||
      medicines.some((each) => !each.whenNeeded && stateOf(each, today) === 'current'),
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
