import { loadChanges } from '@/features/medicines/application/loadChanges';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { KINDS } from '@/features/readings/domain/kinds';
import { daysIn, type DayRange } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';
import { dayOf, type Day } from '@/shared/utils/days';

import type { Figures } from '../domain/figures';
import type { Chart, Lane } from '../domain/lane';
import { changeDays, type ChangeDay } from '../domain/medicineChanges';
import { entryLanes, loadChart } from './loadChart';
import { loadDoseLane } from './loadDoseLane';
import { loadFigures } from './loadFigures';
import { loadFindings, type Findings } from './loadFindings';

export interface ChartRequest {
  type: ReadingType;
  filter: Pick<ReadingFilter, 'tags'> & DayRange;
  withPulse?: boolean;
}

/** It repeats its request, because it stays on screen while the next one loads. */
export interface ChartView extends ChartRequest {
  figures: Figures;
  /** Unset with fewer than two points, which make no trend. */
  chart?: Chart;
  changes: ChangeDay[];
  findings: Findings;
  /** Only for an empty period: the last day before it with a matching reading. */
  earlierDay?: Day;
}

async function lastDayUpTo(
  db: Db,
  profile: Profile,
  { type, filter }: ChartRequest,
): Promise<Day | undefined> {
  const upToTheEnd = { ...filter, types: [type], from: undefined };
  const [last] = (await pageOfReadings(db, profile, upToTheEnd, { limit: 1 })).readings;
  const day = last && dayOf(last.takenAt);
  return day && day < filter.from ? day : undefined;
}

/** What else happened on one day, to go beneath its sugar or pressure. */
async function lanesBeneath(
  db: Db,
  profile: Profile,
  { type, filter }: ChartRequest,
): Promise<Lane[]> {
  if (daysIn(filter) > 1 || (type !== 'glucose' && type !== 'bp')) return [];
  const day = { from: filter.from, to: filter.to };
  const lanes = await Promise.all([
    ...(type === 'glucose' ? (['meal', 'insulin'] as const) : []).map((other) =>
      entryLanes(db, profile, other, day),
    ),
    loadDoseLane(db, profile.id, day.to),
  ]);
  return lanes.flat();
}

export async function loadChartView(
  db: Db,
  profile: Profile,
  request: ChartRequest,
): Promise<ChartView> {
  const { type, filter, withPulse } = request;
  const figures = await loadFigures(db, profile, type, filter);
  const { count } = figures.all.summary;
  if (count === 0) {
    return {
      ...request,
      figures,
      changes: [],
      findings: {},
      earlierDay: await lastDayUpTo(db, profile, request),
    };
  }
  const marked = daysIn(filter) > 1 && KINDS[type].toldAs === undefined;
  const [{ axis, lanes }, beneath, changes, findings] = await Promise.all([
    loadChart(db, profile, figures, filter, { withPulse }),
    lanesBeneath(db, profile, request),
    marked ? loadChanges(db, profile.id, filter) : [],
    loadFindings(db, profile, figures, filter),
  ]);
  // A day of water counts as one, however many glasses it has.
  const enough = count > 1 || lanes.some(({ points }) => points.length > 1);
  return {
    ...request,
    figures,
    chart: enough ? { axis, lanes: [...lanes, ...beneath] } : undefined,
    changes: changeDays(changes),
    findings,
  };
}
