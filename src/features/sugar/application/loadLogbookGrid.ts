import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';

import { logbookGrid, type LogbookGrid } from '../domain/logbookGrid';
import { cellTotals, listedReadings } from '../infrastructure/gridQueries';

/** Carbs and insulin are included as far as the filter lets them through. */
export async function loadLogbookGrid(
  db: Db,
  owner: Owner,
  filter: ReadingFilter & DayRange,
): Promise<LogbookGrid> {
  const types = (['meal', 'insulin'] as const).filter(
    (type) => filter.types?.includes(type) ?? true,
  );
  const extras: LoggedReading[] = [];
  if (types.length > 0) {
    await eachReadingBatch(db, owner, { ...filter, types }, (batch) => void extras.push(...batch));
  }
  return logbookGrid({
    totals: await cellTotals(db, owner, filter),
    readings: await listedReadings(db, owner, filter),
    extras,
  });
}
