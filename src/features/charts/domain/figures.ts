import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading, ReadingType } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import type { Part } from '@/features/readings/domain/summary';
import type { Target } from '@/features/readings/domain/target';

export interface FigureRow extends Part {
  /** The same part of the period before, if that has a reading. */
  before?: Part;
  target?: Target;
}

/** What Charts, Reports and the PDF all say about one type over one period. */
export interface Figures {
  type: ReadingType;
  range: DayRange;
  /** The person's, with a laboratory result as it was last typed. */
  units: Units;
  /** A type that is told as day totals counts days here, not readings. */
  all: FigureRow;
  /** Sugar's contexts, pressure's times of day, or the kinds of insulin. */
  rows: FigureRow[];
  /** A laboratory type's latest results in the period, oldest first. */
  results: LoggedReading[];
  /** The result before those, however old. */
  earlierResult?: LoggedReading;
}

/** The lines of a table. One part alone is the whole, so All would repeat it. */
export const tableRows = ({ all, rows }: Figures): FigureRow[] =>
  rows.length === 1 ? rows : [...rows, all];

/**
 * The rows whose change means something. Sugar's overall average moves with when the person
 * happened to test, so it is compared only by context.
 */
export const comparedRows = ({ type, all, rows }: Figures): FigureRow[] =>
  type === 'glucose' ? rows : [all];

/** How many of a laboratory type's results in the period are too old for its list. */
export const unlistedResults = ({ all, results }: Figures): number =>
  all.summary.count - results.length;

/** The last result before the period. It heads the list only if no result is missing in between. */
export const resultBeforePeriod = (figures: Figures): LoggedReading | undefined =>
  unlistedResults(figures) === 0 ? figures.earlierResult : undefined;
