import { loadFigures } from '@/features/charts/application/loadFigures';
import type { Figures } from '@/features/charts/domain/figures';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import { latestLows } from '@/features/sugar/infrastructure/sugarQueries';
import { rankTags } from '@/features/tags/application/rankTags';
import type { Ranking } from '@/features/tags/domain/ranking';
import { mostUsedTags } from '@/features/tags/infrastructure/mostUsedTags';
import type { Db } from '@/shared/db/tables';

import type { TagCount, TypeReport } from '../domain/report';
import { typesWithReadings } from '../infrastructure/reportQueries';

const TAGS_NAMED = 3;

export interface Report {
  types: TypeReport[];
  tags: TagCount[];
  afterMeal: Ranking;
}

/** The figures of each type that has a matching reading. */
export async function loadAllFigures(
  db: Db,
  profile: Profile,
  filter: ReadingFilter & DayRange,
): Promise<Figures[]> {
  const types = await typesWithReadings(db, profile, filter);
  return Promise.all(types.map((type) => loadFigures(db, profile, type, filter)));
}

export async function loadReport(
  db: Db,
  profile: Profile,
  filter: Pick<ReadingFilter, 'tags'> & DayRange,
): Promise<Report> {
  const types: TypeReport[] = [];
  for (const figures of await loadAllFigures(db, profile, filter)) {
    const hasLows = figures.type === 'glucose' && figures.all.summary.categories.low;
    const [latestLow] = hasLows ? await latestLows(db, profile, filter, 1) : [];
    types.push({ ...figures, latestLow });
  }
  return {
    types,
    tags: await mostUsedTags(db, profile, filter, TAGS_NAMED),
    afterMeal: await rankTags(db, profile, { measure: 'afterMeal', filter }),
  };
}
