import { periodEnding } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

export interface Overview {
  /** The latest sugar, or pressure for someone who logs none, with the week's like readings. */
  hero?: { reading: LoggedReading; week: Summary };
  /** The latest reading of each other type. */
  others: LoggedReading[];
}

export async function loadOverview(db: Db, owner: Owner, today: Day): Promise<Overview> {
  const [reading, ...others] = await latestReadings(db, owner.id);
  if (!reading) return { others };
  const contexts = reading.type === 'glucose' ? [reading.context ?? 'random'] : [];
  const week = await summarise(db, owner, reading.type, {
    ...periodEnding('week', today),
    contexts,
  });
  return { hero: { reading, week }, others };
}
