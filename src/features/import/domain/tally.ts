import { KINDS } from '@/features/readings/domain/kinds';
import { dayOf } from '@/shared/utils/days';

import type { Found, Outcome, RowReader } from './outcome';
import type { Row } from './rows';
import type { Identified } from './sameReading';

/** What became of a file's rows, before it is compared with the logbook. */
export interface Tally {
  found: Identified[];
  /** How many values were passed over, by cause. */
  skipped: Map<string, number>;
  unreadable: { line: number; cause: string }[];
}

/** What a reading says, first without its context, note and tags and then with them. */
function statementsOf({ entry }: Found): [bare: string, full: string] {
  const { type, takenAt, values, context, meal, hoursAfter, note, tags } = entry;
  const bare = `${takenAt} ${type} ${Object.values(values).join()}`;
  const hasMore = context ?? (note || tags[0]);
  return [bare, hasMore ? `${bare} ${context} ${meal} ${hoursAfter} ${note} ${tags.join()}` : bare];
}

/** Returns a test for a reading that says nothing which an earlier row has not said. */
function repeatSpotter(): (found: Found) => boolean {
  const [latest, lines] = [new Map<string, Found>(), new Map<string, number>()];
  return (found) => {
    if (found.usualClock) return false;
    const before = latest.get(found.entry.takenAt);
    latest.set(found.entry.takenAt, found);
    // Most moments come once, and then there is nothing to compare.
    if (!before) return false;
    for (const said of statementsOf(before)) if (!lines.has(said)) lines.set(said, before.line);
    return (lines.get(statementsOf(found)[1]) ?? found.line) !== found.line;
  };
}

/** The app's own export has no repeats: two equal rows there were two readings. */
export function startTally(
  readRow: RowReader,
  identify: (found: Found) => Identified,
  dropsRepeats: boolean,
): [Tally, (row: Row) => void] {
  const tally: Tally = { found: [], skipped: new Map(), unreadable: [] };
  const isRepeat = repeatSpotter();
  const daysWithTotal = new Set<string>();

  function vetted(found: Found): NonNullable<Outcome> {
    if (dropsRepeats && isRepeat(found)) return { skipped: 'repeated in the file' };
    const { type, takenAt } = found.entry;
    if (KINDS[type].perDay !== 'single') return found;
    const day = `${type} ${dayOf(takenAt)}`;
    if (daysWithTotal.has(day)) return { problem: 'An earlier row already gives this day’s total' };
    daysWithTotal.add(day);
    return found;
  }

  function add(row: Row): void {
    const outcomes = row.damage ? [{ problem: row.damage }] : readRow(row).filter((one) => !!one);
    if (outcomes.length === 0) outcomes.push({ skipped: 'with no reading' });
    const causes: string[] = [];
    for (const read of outcomes) {
      const outcome = 'entry' in read ? vetted(read) : read;
      if ('entry' in outcome) tally.found.push(identify(outcome));
      else if ('problem' in outcome) causes.push(outcome.problem);
      else tally.skipped.set(outcome.skipped, (tally.skipped.get(outcome.skipped) ?? 0) + 1);
    }
    if (causes.length > 0)
      tally.unreadable.push({ line: row.line, cause: [...new Set(causes)].join('. ') });
  }

  return [tally, add];
}
