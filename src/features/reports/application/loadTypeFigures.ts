import { summariseDays } from '@/features/charts/infrastructure/seriesQueries';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import { unitsOf } from '@/features/readings/domain/wording';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';

import type { TypeFigures } from '../domain/figures';
import { countRemarks, typesWithReadings } from '../infrastructure/reportQueries';

export function summariseType(
  db: Db,
  profile: Profile,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<Summary> {
  return KINDS[type].perDay
    ? summariseDays(db, profile, { ...filter, types: [type] })
    : summarise(db, profile, type, filter);
}

/** The figures of each type that has a matching reading. */
export async function loadTypeFigures(
  db: Db,
  profile: Profile,
  filter: ReadingFilter,
): Promise<TypeFigures[]> {
  const figures: TypeFigures[] = [];
  for (const type of await typesWithReadings(db, profile, filter)) {
    const page = await pageOfReadings(db, profile, { ...filter, types: [type] }, { limit: 1 });
    const summary = await summariseType(db, profile, type, filter);
    const remarks = await countRemarks(db, profile, type, filter);
    const [latest] = page.readings;
    if (latest) figures.push({ type, summary, latest, remarks, units: unitsOf(latest, profile) });
  }
  return figures;
}
