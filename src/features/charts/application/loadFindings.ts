import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { daysIn, type DayRange } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { mainScale } from '@/features/readings/domain/wording';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import type { MealRise } from '@/features/sugar/domain/mealRise';
import { mealRises } from '@/features/sugar/infrastructure/pairQueries';
import { latestLows } from '@/features/sugar/infrastructure/sugarQueries';
import type { Db } from '@/shared/db/tables';

import { dayParts, type DayPart } from '../domain/dayParts';
import type { Figures } from '../domain/figures';
import type { Chart } from '../domain/lane';
import { TIME_OF_DAY_AXIS } from '../domain/timeAxis';
import { loadPoints } from './loadPoints';
import { loadTagFinding, type TagFinding } from './loadTagFinding';

const FIRST_LOWS = 3;

type Filter = ReadingFilter & DayRange;

export interface TimeOfDay {
  chart: Chart;
  parts: DayPart[];
}

/** What the cards under a chart's figures say. */
export interface Findings {
  tagFinding?: TagFinding;
  sugar?: {
    lows: LoggedReading[];
    timeOfDay?: TimeOfDay;
    rises: MealRise[];
    /** The last one up to the end of the period, however old. */
    hba1c?: LoggedReading;
  };
}

async function loadTimeOfDay(
  db: Db,
  profile: Profile,
  filter: Filter,
): Promise<TimeOfDay | undefined> {
  if (daysIn(filter) === 1) return undefined;
  const source = { type: 'glucose', filter, axis: TIME_OF_DAY_AXIS } as const;
  const own = (await loadPoints(db, profile, source, { scale: mainScale('glucose', profile) })).get(
    '',
  );
  const parts = dayParts(own?.stretches ?? []);
  if (!own || parts.length < 2) return undefined;
  const selection = { filter: { ...filter, types: [source.type] } };
  const lane = { ...own.drawn, key: 'timeOfDay', title: 'Time of day', bands: [], selection };
  return { chart: { axis: TIME_OF_DAY_AXIS, lanes: [lane] }, parts };
}

export async function loadFindings(
  db: Db,
  profile: Profile,
  { type, all }: Figures,
  filter: Filter,
): Promise<Findings> {
  const tagFinding = await loadTagFinding(db, profile, type, filter);
  if (type !== 'glucose') return { tagFinding };
  const [lows, timeOfDay, rises, hba1c] = await Promise.all([
    all.summary.categories.low ? latestLows(db, profile, filter, FIRST_LOWS) : [],
    loadTimeOfDay(db, profile, filter),
    mealRises(db, profile, filter),
    pageOfReadings(db, profile, { types: ['hba1c'], to: filter.to }, { limit: 1 }),
  ]);
  return { tagFinding, sugar: { lows, timeOfDay, rises, hba1c: hba1c.readings[0] } };
}
