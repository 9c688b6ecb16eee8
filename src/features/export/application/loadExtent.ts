import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { countReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarisePlainly } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';

/** What a file would hold. */
export interface Extent {
  count: number;
  /** In mg/dL. Only where a context is chosen: an average across contexts says little. */
  averageSugar?: number;
}

export async function loadExtent(db: Db, profile: Profile, filter: ReadingFilter): Promise<Extent> {
  const count = await countReadings(db, profile, filter);
  if (count === 0 || !filter.contexts?.length) return { count };
  const { overall } = await summarisePlainly(db, profile, 'glucose', filter);
  return { count, averageSugar: overall.numbers?.average.amount };
}
