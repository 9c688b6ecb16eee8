import { daysIn, type DayRange } from '@/features/readings/domain/period';
import {
  MEALS,
  timingFor,
  type Meal,
  type ReadingEntry,
  type SugarTiming,
} from '@/features/readings/domain/reading';
import { describeTiming } from '@/features/readings/domain/wording';
import { addDays, dayOf, type Day } from '@/shared/utils/days';

export interface GridColumn {
  key: string;
  /** "Fasting", "After lunch", "Other". */
  label: string;
  /** What a reading added in this column starts with. */
  timing: SugarTiming;
  /** In mg/dL, without HI and LO. Unset when the column has no number. */
  average?: number;
}

export interface GridRow<Entry> {
  day: Day;
  /** One cell for each column; a cell's readings are in time order. */
  cells: Entry[][];
}

export interface LogbookGrid<Entry> {
  /** Only the columns in use. */
  columns: GridColumn[];
  /** Every day of the range, oldest first, also those without readings. */
  rows: GridRow<Entry>[];
}

export const STANDING_ARROWS = { below: '↓', within: '', above: '↑' };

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

function columnKey(timing: SugarTiming): string {
  const { context = 'random', meal = '' } = timingFor('glucose', timing);
  return `${context}/${meal}`;
}

const columnLabel = (timing: SugarTiming): string =>
  (timing.context !== 'random' && describeTiming(timing)) || 'Other';

function averageOf(readings: readonly ReadingEntry[]): number | undefined {
  const numbers = readings.flatMap(({ values }) => values.mgdl ?? []);
  return numbers.length > 0
    ? numbers.reduce((sum, mgdl) => sum + mgdl, 0) / numbers.length
    : undefined;
}

/** Lays out the sugar readings of a range, which come oldest first, as days by columns. */
export function logbookGrid<Entry extends ReadingEntry>(
  readings: readonly Entry[],
  range: DayRange,
): LogbookGrid<Entry> {
  const filed = new Map<string, Map<Day, Entry[]>>();
  for (const reading of readings) {
    const key = columnKey(reading);
    const day = dayOf(reading.takenAt);
    const column = filed.get(key) ?? new Map<Day, Entry[]>();
    const cell = column.get(day) ?? [];
    cell.push(reading);
    filed.set(key, column.set(day, cell));
  }

  const columns = TIMINGS.flatMap((timing) => {
    const key = columnKey(timing);
    const column = filed.get(key);
    if (!column) return [];
    return {
      key,
      label: columnLabel(timing),
      timing,
      average: averageOf([...column.values()].flat()),
    };
  });
  const rows = Array.from({ length: daysIn(range) }, (_, index) => {
    const day = addDays(range.from, index);
    return { day, cells: columns.map(({ key }) => filed.get(key)?.get(day) ?? []) };
  });
  return { columns, rows };
}
