import type { Profile } from '@/features/profiles/domain/profile';
import type { DayRange } from '@/features/readings/domain/period';
import type { ReadingEntry } from '@/features/readings/domain/reading';
import type { Db } from '@/shared/db/tables';
import { batchesOf, letScreenDraw, type OnProgress } from '@/shared/utils/batches';

import { interpret, type Choices, type Interpretation } from '../domain/interpret';
import type { Sheet } from '../domain/sheet';
import { startTally, type Tally } from '../domain/tally';
import { daysSpanned, newEntries } from './newEntries';

export interface Findings extends Omit<Tally, 'entries' | 'repeats'> {
  fresh: ReadingEntry[];
  days?: DayRange;
  /** In the logbook, or earlier in the file. */
  alreadyThere: number;
}

export interface Preview extends Omit<Interpretation, 'readRow'> {
  /** Unset while a question is open. */
  findings?: Findings;
}

/** Reads every row and saves nothing. `onProgress` may throw to give up. */
export async function previewImport(
  db: Db,
  profile: Profile,
  sheet: Sheet,
  choices: Choices,
  onProgress?: OnProgress,
): Promise<Preview> {
  const { readRow, ...interpretation } = interpret(sheet, choices, Date.now());
  if (!readRow) return interpretation;

  const [tally, add] = startTally(readRow, {
    width: sheet.columns.length,
    dropsRepeats: interpretation.roles !== undefined,
  });
  let done = 0;
  for (const rows of batchesOf(sheet.rows)) {
    if (done > 0) await letScreenDraw();
    for (const row of rows) add(row);
    done += rows.length;
    onProgress?.(done, sheet.rows.length);
  }

  const { entries, repeats, ...rest } = tally;
  const fresh = await newEntries(db, profile, entries);
  const alreadyThere = repeats + entries.length - fresh.length;
  return {
    ...interpretation,
    findings: { ...rest, fresh, days: daysSpanned(fresh), alreadyThere },
  };
}
