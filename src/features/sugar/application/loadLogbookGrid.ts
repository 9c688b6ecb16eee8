import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';

import { logbookGrid, type LogbookGrid } from '../domain/logbookGrid';
import { onlySugar } from '../infrastructure/sugarQueries';

export async function loadLogbookGrid(
  db: Db,
  owner: Owner,
  filter: ReadingFilter & DayRange,
): Promise<LogbookGrid<LoggedReading>> {
  const readings: LoggedReading[] = [];
  await eachReadingBatch(db, owner, onlySugar(filter), (batch) => void readings.push(...batch));
  return logbookGrid(readings, filter);
}
