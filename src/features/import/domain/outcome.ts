import type { ReadingEntry } from '@/features/readings/domain/reading';
import type { ClockTime } from '@/shared/utils/days';

import type { Row } from './rows';

export interface Found {
  line: number;
  entry: ReadingEntry;
  /** Set when the file gives no time, and this one stands in. */
  usualClock?: ClockTime;
}

export interface Fault {
  problem: string;
}

/** Its words follow a count, as in "3 entries repeated in the file". */
export interface Skipped {
  skipped: string;
}

/** What became of one value in a row. Undefined where the row has none. */
export type Outcome = Found | Fault | Skipped | undefined;

/** Rows must come in the file's order. */
export type RowReader = (row: Row) => Outcome[];

const QUOTED_LENGTH = 40;

/** A cell, to show in a message. */
export function cite(cell: string): string {
  const characters = Array.from(cell.slice(0, 2 * QUOTED_LENGTH + 2));
  const cut = characters.length > QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, QUOTED_LENGTH).join('')}${cut}”`;
}
