import type { ReadingFilter } from '@/features/readings/domain/filter';
import { KINDS } from '@/features/readings/domain/kinds';
import type { DayRange } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import type { Db } from '@/shared/db/tables';

import { periodAxis, pointsOf, type Axis, type Measure, type Series } from '../domain/series';
import { readSeries } from '../infrastructure/seriesQueries';

/** A goal for the day can only be compared with totals. */
export function measureOf(type: ReadingType, { from, to }: DayRange): Measure {
  if (KINDS[type].perDay !== 'summed') return 'reading';
  return from === to ? 'runningTotal' : 'dayTotal';
}

/** One type's points over a range. Their number is bounded, and the extremes are always among them. */
export async function loadSeries(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter & DayRange,
  axis: Axis = periodAxis(filter),
): Promise<Series> {
  const wanted = measureOf(type, filter);
  const { thinned, readings, averages } = await readSeries(
    db,
    owner,
    { ...filter, types: [type] },
    axis,
    wanted,
  );
  // A running total needs every entry.
  const measure = thinned && wanted === 'runningTotal' ? 'reading' : wanted;
  return {
    span: axis.span,
    stretch: axis.stretch,
    thinned,
    points: pointsOf(readings, axis, measure),
    averages,
  };
}
