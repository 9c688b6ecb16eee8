import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading, SugarContext, SugarTiming } from '@/features/readings/domain/reading';
import { summaryOf, type Summary } from '@/features/readings/domain/summary';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';

import type { ContextFigures } from '../domain/contextFigures';
import type { MealRise } from '../domain/mealRise';
import { mealRises } from '../infrastructure/pairQueries';
import { timingsInUse } from '../infrastructure/sugarQueries';
import { loadContextFigures } from './loadContextFigures';
import { loadLows } from './loadLows';

const FIRST_LOWS = 3;
const AROUND_MEALS: SugarContext[] = ['fasting', 'beforeMeal', 'afterMeal'];

export interface SugarDetails {
  /** Of the chosen context, or of all together. */
  summary: Summary;
  /** The chosen context, or each that has readings. */
  contexts: ContextFigures[];
  /** Those that have readings, whichever is chosen. */
  contextsInUse: SugarContext[];
  timings: SugarTiming[];
  rises: MealRise[];
  latestLows: LoggedReading[];
  /** The last one up to the end of the period, however old. */
  hba1c?: LoggedReading;
}

/** Everything that the sugar view says about a period, apart from its charts. */
export async function loadSugarDetails(
  db: Db,
  owner: Owner,
  filter: ReadingFilter & DayRange,
): Promise<SugarDetails> {
  const chosen = filter.contexts?.[0];
  const [figures, timings, rises, latestLows, hba1c] = await Promise.all([
    loadContextFigures(db, owner, { ...filter, contexts: undefined }),
    timingsInUse(db, owner, filter),
    !chosen || AROUND_MEALS.includes(chosen) ? mealRises(db, owner, filter) : [],
    loadLows(db, owner, filter, FIRST_LOWS),
    pageOfReadings(db, owner, { types: ['hba1c'], to: filter.to }, { limit: 1 }),
  ]);
  const contexts = figures.contexts.filter(({ context }) => !chosen || context === chosen);
  return {
    summary: chosen ? (contexts[0]?.summary ?? summaryOf([])) : figures.overall,
    contexts,
    contextsInUse: figures.contexts.map(({ context }) => context),
    timings,
    rises,
    latestLows,
    hba1c: hba1c.readings[0],
  };
}
