import type { Profile } from '@/features/profiles/domain/profile';
import type { Category } from '@/features/readings/domain/category';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { stepRange, type DayRange } from '@/features/readings/domain/period';
import { countReadings } from '@/features/readings/infrastructure/readingQueries';
import { loadContextFigures } from '@/features/sugar/application/loadContextFigures';
import { loadLows } from '@/features/sugar/application/loadLows';
import { onlySugar } from '@/features/sugar/infrastructure/sugarQueries';
import { mostUsedTags } from '@/features/tags/infrastructure/mostUsedTags';
import type { Db } from '@/shared/db/tables';

import type { SugarDetail, TagCount, TypeReport } from '../domain/report';
import { loadTypeFigures, summariseType } from './loadTypeFigures';

const TAGS_NAMED = 3;

export interface Report {
  types: TypeReport[];
  tags: TagCount[];
}

type ReportFilter = Pick<ReadingFilter, 'tags'> & DayRange;

async function loadSugarDetail(
  db: Db,
  profile: Profile,
  filter: ReportFilter,
): Promise<SugarDetail> {
  const countCritical = (end: Category): Promise<number> =>
    countReadings(db, profile, onlySugar({ ...filter, critical: true, categories: [end] }));
  return {
    contexts: (await loadContextFigures(db, profile, filter)).contexts,
    latestLow: (await loadLows(db, profile, filter, 1))[0],
    critical: { low: await countCritical('low'), high: await countCritical('high') },
  };
}

export async function loadReport(db: Db, profile: Profile, filter: ReportFilter): Promise<Report> {
  const before = { ...filter, ...stepRange(filter, -1) };
  const types: TypeReport[] = [];
  for (const figures of await loadTypeFigures(db, profile, filter)) {
    if (figures.type === 'glucose') {
      types.push({ ...figures, sugar: await loadSugarDetail(db, profile, filter) });
    } else {
      const { numbers } = await summariseType(db, profile, figures.type, before);
      types.push({ ...figures, previousAverage: numbers?.average });
    }
  }
  return { types, tags: await mostUsedTags(db, profile, filter, TAGS_NAMED) };
}
