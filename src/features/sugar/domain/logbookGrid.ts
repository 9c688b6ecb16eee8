import type { ReadingFilter } from '@/features/readings/domain/filter';
import {
  MEALS,
  type LoggedReading,
  type Meal,
  type SugarContext,
  type SugarTiming,
} from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import type { Selection } from '@/features/readings/domain/selection';
import { describeTiming, describeValue } from '@/features/readings/domain/wording';
import { dayOf, type Day } from '@/shared/utils/days';

import { placeBeside, type Anchor } from './mealPlaces';

/** A cell with more readings, such as a sensor's, gives their count and average. */
export const MOST_IN_A_CELL = 6;

export const STANDING_ARROWS = { below: '↓', within: '', above: '↑' };

export interface GridColumn {
  key: string;
  /** "Fasting", "After lunch", "Random or other". */
  label: string;
  /** What a reading added in this column starts with. */
  timing: SugarTiming;
  /** In mg/dL, without HI and LO. Unset when the column has no number. */
  average?: number;
}

export interface GridCell {
  count: number;
  average?: number;
  /** In time order. Empty when there are too many. */
  readings: LoggedReading[];
  /** The carbs and insulin that belong here, in time order. */
  extras: LoggedReading[];
}

export interface LogbookGrid {
  /** Only the columns in use. */
  columns: GridColumn[];
  /** By day and then by column, where there is anything. */
  cells: Record<Day, Record<string, GridCell>>;
  hasOffScale: boolean;
  hasExtras: boolean;
}

/** What SQLite adds up for one cell. */
export interface CellTotal {
  day: Day;
  cellContext: SugarContext;
  cellMeal: Meal | null;
  count: number;
  measured: number;
  offScale: number;
  sum: number;
}

// Naming the meal is optional. Those readings get columns of their own, since a guess could be
// wrong and an average over before and after would hide both.
const TIMINGS: SugarTiming[] = [
  { context: 'fasting' },
  ...[...(Object.keys(MEALS) as Meal[]), undefined].flatMap((meal): SugarTiming[] => [
    { context: 'beforeMeal', meal },
    { context: 'afterMeal', meal },
  ]),
  { context: 'bedtime' },
  { context: 'random' },
];

const columnKey = ({ context = 'random', meal }: SugarTiming): string => `${context}/${meal ?? ''}`;

const keyOfTotal = ({ cellContext, cellMeal }: CellTotal): string =>
  columnKey({ context: cellContext, meal: cellMeal ?? undefined });

function averageOf(totals: readonly CellTotal[]): number | undefined {
  const measured = totals.reduce((count, total) => count + total.measured, 0);
  return measured > 0 ? totals.reduce((sum, total) => sum + total.sum, 0) / measured : undefined;
}

interface GridContents {
  totals: readonly CellTotal[];
  readings: readonly LoggedReading[];
  extras: readonly LoggedReading[];
}

/** Lays out sugar readings as days by columns, with carbs and insulin beside them. */
export function logbookGrid({ totals, readings, extras }: GridContents): LogbookGrid {
  const cells: LogbookGrid['cells'] = {};
  const cellAt = (day: Day, key: string): GridCell =>
    ((cells[day] ??= {})[key] ??= { count: 0, readings: [], extras: [] });
  const anchors: Record<Day, Anchor[]> = {};
  const anchor = ({ takenAt }: LoggedReading, timing: SugarTiming): void =>
    void (anchors[dayOf(takenAt)] ??= []).push({ timing, instant: Date.parse(takenAt) });

  for (const total of totals) {
    Object.assign(cellAt(total.day, keyOfTotal(total)), {
      count: total.count,
      average: averageOf([total]),
    });
  }
  for (const reading of readings) {
    cellAt(dayOf(reading.takenAt), columnKey(reading)).readings.push(reading);
    anchor(reading, { context: reading.context, meal: reading.meal });
  }
  // Meals come first, so that insulin follows its meal also where no sugar was measured.
  for (const extra of ['meal', 'insulin'].flatMap((type) =>
    extras.filter((one) => one.type === type),
  )) {
    const day = dayOf(extra.takenAt);
    const beside = placeBeside(extra, anchors[day] ?? []);
    const timing = beside ?? (extra.meal ? { context: 'beforeMeal', meal: extra.meal } : {});
    cellAt(day, columnKey(timing)).extras.push(extra);
    if (extra.type === 'meal') anchor(extra, timing);
  }

  const inUse = new Set(Object.values(cells).flatMap(Object.keys));
  const columns = TIMINGS.filter((timing) => inUse.has(columnKey(timing))).map((timing) => ({
    key: columnKey(timing),
    label: (timing.context !== 'random' && describeTiming(timing)) || 'Random or other',
    timing,
    average: averageOf(totals.filter((total) => keyOfTotal(total) === columnKey(timing))),
  }));
  const hasOffScale = totals.some(({ offScale }) => offScale > 0);
  return { columns, cells, hasOffScale, hasExtras: extras.length > 0 };
}

export const selectCell = (
  day: Day,
  { context = 'random', meal }: SugarTiming,
  { tags }: ReadingFilter,
): Selection => ({
  filter: { types: ['glucose'], contexts: [context], from: day, to: day, tags },
  only: { meal: [meal ?? null] },
});

/** "55 g", "6 units". A meal without carbs is "Meal". */
export const describeExtras = ({ extras }: GridCell, units: Units): string[] =>
  extras.map((extra) => describeValue(extra, units));
