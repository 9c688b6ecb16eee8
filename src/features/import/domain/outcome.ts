import type { ReadingEntry } from '@/features/readings/domain/reading';

import type { NotSugar } from './cells/contextCell';
import type { Row } from './rows';

export interface Found {
  entry: ReadingEntry;
  /** What the file left unsaid, and the preview must own up to. */
  timeAssumed?: boolean;
  /** For a time without AM or PM: moved by its timing, or left with nothing to say which. */
  halfOfDay?: 'moved' | 'unsure';
  dateFromAbove?: boolean;
  /** Context words that nobody has matched. They are kept as tags. */
  strangeWords?: string[];
}

export interface Fault {
  problem: string;
}

/** What became of one value in a row. Every row has at least one. */
export type Outcome = Found | Fault | { notSugar: NotSugar };

export type RowReader = (row: Row) => Outcome[];

const QUOTED_LENGTH = 40;

/** A cell, to show in a message. */
export function cite(cell: string): string {
  const characters = Array.from(cell.slice(0, 2 * QUOTED_LENGTH + 2));
  const cut = characters.length > QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, QUOTED_LENGTH).join('')}${cut}”`;
}
