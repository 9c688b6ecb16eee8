import type { ReadingEntry } from '@/features/readings/domain/reading';
import { tagKey } from '@/features/readings/domain/tags';

import type { NotSugar } from './cells/contextCell';
import type { Outcome, RowReader } from './outcome';
import type { Row } from './rows';
import { repeatSpotter } from './sameReading';

/** What became of a file's rows, before it is compared with the logbook. */
export interface Tally {
  entries: ReadingEntry[];
  repeats: number;
  notSugar: Partial<Record<NotSugar, number>>;
  unreadable: { line: number; cause: string }[];
  /** As first spelled, by `tagKey`. */
  strangeWords: Map<string, string>;
  timesAssumed: number;
  halvesOfDay: { moved: number; unsure: number };
  datesFromAbove: number;
}

interface Options {
  /** How many columns have headings. */
  width: number;
  /** The app's own export has no repeats: two equal rows there were two readings. */
  dropsRepeats: boolean;
}

/** Gives an empty tally, and the function that adds a row to it. */
export function startTally(
  readRow: RowReader,
  { width, dropsRepeats }: Options,
): [Tally, (row: Row) => void] {
  const tally: Tally = {
    entries: [],
    repeats: 0,
    notSugar: {},
    unreadable: [],
    strangeWords: new Map(),
    timesAssumed: 0,
    halvesOfDay: { moved: 0, unsure: 0 },
    datesFromAbove: 0,
  };
  const isRepeat = repeatSpotter();

  function outcomesOf(row: Row): Outcome[] {
    if (row.damage) return [{ problem: row.damage }];
    const outcomes = readRow(row);
    const spills = row.cells.slice(width).some((cell) => cell.trim() !== '');
    return spills && outcomes.some((outcome) => 'entry' in outcome)
      ? [{ problem: 'It has more cells than there are headings. Put text with commas in quotes' }]
      : outcomes;
  }

  function add(row: Row): void {
    const causes = new Set<string>();
    for (const outcome of outcomesOf(row)) {
      if ('problem' in outcome) causes.add(outcome.problem);
      else if ('notSugar' in outcome) {
        tally.notSugar[outcome.notSugar] = (tally.notSugar[outcome.notSugar] ?? 0) + 1;
      } else if (dropsRepeats && !outcome.timeAssumed && isRepeat(outcome.entry)) tally.repeats++;
      else {
        tally.entries.push(outcome.entry);
        if (outcome.timeAssumed) tally.timesAssumed++;
        if (outcome.halfOfDay) tally.halvesOfDay[outcome.halfOfDay]++;
        if (outcome.dateFromAbove) tally.datesFromAbove++;
        for (const word of outcome.strangeWords ?? []) {
          if (!tally.strangeWords.has(tagKey(word))) tally.strangeWords.set(tagKey(word), word);
        }
      }
    }
    if (causes.size > 0) tally.unreadable.push({ line: row.line, cause: [...causes].join('. ') });
  }

  return [tally, add];
}
