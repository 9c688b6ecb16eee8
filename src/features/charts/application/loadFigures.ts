import { summarisePressure } from '@/features/pressure/infrastructure/pressureQueries';
import type { Profile } from '@/features/profiles/domain/profile';
import { summariseDays, totalsByKind } from '@/features/readings/domain/dayTotals';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { KINDS } from '@/features/readings/domain/kinds';
import { stepRange, type DayRange } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import { ALL, type Breakdown, type Part } from '@/features/readings/domain/summary';
import { targetOf } from '@/features/readings/domain/target';
import { unitsOf } from '@/features/readings/domain/wording';
import { dayTotals } from '@/features/readings/infrastructure/dayTotalQueries';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { summarise } from '@/features/readings/infrastructure/summaryQueries';
import { summariseSugar } from '@/features/sugar/infrastructure/sugarQueries';
import type { Db } from '@/shared/db/tables';
import { dayOf } from '@/shared/utils/days';

import type { FigureRow, Figures } from '../domain/figures';

const MOST_RESULTS = 12;

export async function loadBreakdown(
  db: Db,
  profile: Profile,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<Breakdown> {
  if (type === 'glucose') return summariseSugar(db, profile, filter);
  if (type === 'bp') return summarisePressure(db, profile, filter);
  if (KINDS[type].toldAs !== 'dayTotals') {
    return { all: { ...ALL, summary: await summarise(db, profile, type, filter) }, parts: [] };
  }
  const totals = await dayTotals(db, profile, type, filter);
  return {
    all: { ...ALL, summary: summariseDays(type, profile, totals) },
    parts: (type === 'insulin' ? totalsByKind(totals) : []).map(({ key, label, days }) => ({
      key,
      label,
      summary: summariseDays(type, profile, days),
    })),
  };
}

async function loadResults(
  db: Db,
  profile: Profile,
  filter: ReadingFilter & DayRange,
): Promise<Pick<Figures, 'results' | 'earlierResult'>> {
  const upToTheEnd = { ...filter, from: undefined };
  const { readings } = await pageOfReadings(db, profile, upToTheEnd, { limit: MOST_RESULTS + 1 });
  const results = readings
    .filter(({ takenAt }) => dayOf(takenAt) >= filter.from)
    .slice(0, MOST_RESULTS);
  return { earlierResult: readings[results.length], results: results.reverse() };
}

/** The one source of a period's figures. */
export async function loadFigures(
  db: Db,
  profile: Profile,
  type: ReadingType,
  filter: ReadingFilter & DayRange,
): Promise<Figures> {
  const range = { from: filter.from, to: filter.to };
  const isResult = KINDS[type].toldAs === 'results';
  const [now, before, { results, earlierResult }] = await Promise.all([
    loadBreakdown(db, profile, type, filter),
    isResult ? undefined : loadBreakdown(db, profile, type, { ...filter, ...stepRange(range, -1) }),
    isResult
      ? loadResults(db, profile, { ...filter, types: [type] })
      : { results: [], earlierResult: undefined },
  ]);
  const units = unitsOf(results.at(-1) ?? { values: {} }, profile);
  const rowOf = (part: Part, earlier: Part | undefined): FigureRow => ({
    ...part,
    before: earlier?.summary.count ? earlier : undefined,
    // All sugar together has as many targets as it has contexts.
    target:
      type === 'glucose' && !part.timing
        ? undefined
        : targetOf(type, profile.targets, units, part.timing),
  });
  return {
    type,
    range,
    units,
    all: rowOf(now.all, before?.all),
    rows: now.parts.map((part) =>
      rowOf(
        part,
        before?.parts.find(({ key }) => key === part.key),
      ),
    ),
    results,
    earlierResult,
  };
}
