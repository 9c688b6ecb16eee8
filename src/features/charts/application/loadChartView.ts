import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange, PeriodName } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import type { Summary } from '@/features/readings/domain/summary';
import { unitsOf } from '@/features/readings/domain/wording';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import { loadSugarDetails, type SugarDetails } from '@/features/sugar/application/loadSugarDetails';
import type { Db } from '@/shared/db/tables';
import { dayOf, type Day } from '@/shared/utils/days';

import { TIME_OF_DAY_AXIS, type Measure, type Series } from '../domain/series';
import { targetsInUse, type ChartTargets } from '../domain/targetsInUse';
import { summariseDays } from '../infrastructure/seriesQueries';
import { loadSeries, measureOf } from './loadSeries';
import { loadTagFinding, type TagFinding } from './loadTagFinding';

interface ChartRequest {
  type: ReadingType;
  period: PeriodName;
  filter: Pick<ReadingFilter, 'contexts' | 'tags'> & DayRange;
}

/** It repeats its request, because it stays on screen while the next one loads. */
export interface ChartView extends ChartRequest {
  measure: Measure;
  units: Units;
  /** Of days where the measure is a day's total, otherwise of readings. */
  summary: Summary;
  series: Series;
  targets: ChartTargets;
  /** Only for an empty period: the last day before it with a matching reading. */
  earlierDay?: Day;
  sugar?: SugarDetails;
  timeOfDay?: Series;
  tagFinding?: TagFinding;
}

async function loadFigures(
  db: Db,
  profile: Profile,
  { type, filter }: ChartRequest,
): Promise<Pick<ChartView, 'summary' | 'sugar'>> {
  if (type === 'glucose') {
    const sugar = await loadSugarDetails(db, profile, filter);
    return { summary: sugar.summary, sugar };
  }
  return {
    summary: await (measureOf(type, filter) === 'dayTotal'
      ? summariseDays(db, profile, { ...filter, types: [type] })
      : summarise(db, profile, type, filter)),
  };
}

async function lastDayUpTo(
  db: Db,
  profile: Profile,
  { type, filter }: ChartRequest,
): Promise<Day | undefined> {
  const { readings } = await pageOfReadings(
    db,
    profile,
    { ...filter, types: [type], from: undefined },
    { limit: 1 },
  );
  return readings[0] && dayOf(readings[0].takenAt);
}

export async function loadChartView(
  db: Db,
  profile: Profile,
  request: ChartRequest,
): Promise<ChartView> {
  const { type, period, filter } = request;
  const [{ summary, sugar }, series, timeOfDay, tagFinding] = await Promise.all([
    loadFigures(db, profile, request),
    loadSeries(db, profile, type, filter),
    type === 'glucose' && period !== 'day'
      ? loadSeries(db, profile, type, filter, TIME_OF_DAY_AXIS)
      : undefined,
    loadTagFinding(db, profile, type, filter),
  ]);
  const units = unitsOf(series.points.at(-1)?.reading ?? { values: {} }, profile);
  return {
    ...request,
    measure: measureOf(type, filter),
    units,
    summary,
    series,
    targets: targetsInUse(type, profile.targets, units, sugar?.timings ?? []),
    earlierDay: summary.count === 0 ? await lastDayUpTo(db, profile, request) : undefined,
    sugar,
    timeOfDay,
    tagFinding,
  };
}
