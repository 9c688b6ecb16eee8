import { periodEnding } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

export interface Hero {
  reading: LoggedReading;
  /** The week's readings of the same type and context. */
  week: Summary;
}

/** The latest sugar, or for someone who logs none the latest of the next type that they do log. */
export async function loadHero(db: Db, owner: Owner, today: Day): Promise<Hero | undefined> {
  const [sugar] = await latestReadings(db, owner.id, ['glucose']);
  const reading = sugar ?? (await latestReadings(db, owner.id))[0];
  if (!reading) return undefined;
  const contexts = sugar ? [sugar.context ?? 'random'] : [];
  const week = await summarise(db, owner, reading.type, {
    ...periodEnding('week', today),
    contexts,
  });
  return { reading, week };
}

/** The latest reading of each type but the hero's. */
export const loadOtherLatest = async (db: Db, profileId: string): Promise<LoggedReading[]> =>
  (await latestReadings(db, profileId)).slice(1);
