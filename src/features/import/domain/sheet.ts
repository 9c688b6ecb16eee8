import { Refusal } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';

import { readContext, saysWhen } from './cells/contextCell';
import { looksLikeDate } from './cells/dateCell';
import { readDecimal, unitsIn } from './cells/sugarCell';
import { isOutline, tableOfOutline } from './outline';
import { cellOf, countLineEnds, lineEndOf, readRows, type Row } from './rows';
import { DATE_WORDS, SUGAR_WORDS, TIME_WORDS } from './words/headingWords';
import { plainWords } from './words/phrases';

export interface Column {
  /** Empty when the file gives none. */
  heading: string;
  /** Its first different cells. */
  samples: string[];
}

export interface Sheet {
  columns: Column[];
  rows: Row[];
  delimiter: string;
  /** What stands above the headings. */
  title: string;
}

const MAX_LINES = 500_000;
export const MAX_SAMPLES = 60;
const MAX_COLUMNS = 300;
const DELIMITERS = [',', ';', '\t', '|', ', '];
const OPENING = { characters: 30_000, rows: 100, datedRows: 10 };
const LONGEST_HEADING = 200;
const NO_TABLE =
  'No table was found in this file. It needs to be CSV, with a column of dates and a column of sugar values.';

const filledCells = (row: Row): string[] =>
  row.cells
    .slice(0, MAX_COLUMNS)
    .map((_, column) => cellOf(row, column).slice(0, LONGEST_HEADING))
    .filter(Boolean);
const isDated = (row: Row): boolean => row.cells.length > 1 && filledCells(row).some(looksLikeDate);
const isValue = (cell: string): boolean => readDecimal(cell) !== undefined || looksLikeDate(cell);
const isWordy = (row: Row | undefined): row is Row =>
  row !== undefined && !filledCells(row).some(isValue);

const namesDate = (cell: string): boolean => DATE_WORDS.occurIn(plainWords(cell));
const namesSugar = (cell: string): boolean =>
  unitsIn(cell).length > 0 || SUGAR_WORDS.occurIn(plainWords(cell));

/** Known words count most; in an unknown language, the widest row of words wins. */
function headingScore(row: Row): number {
  const cells = filledCells(row);
  if (cells.length < 2 || !isWordy(row)) return 0;
  const dated = cells.some((cell) => namesDate(cell) || TIME_WORDS.match(plainWords(cell)));
  return cells.length + (dated ? 3 : 0) + (cells.some(namesSugar) ? 1.5 : 0);
}

function findHeadings(rows: readonly Row[]): { at: number; score: number; dated: boolean } {
  const best = { at: -1, score: 0 };
  let datedRows = 0;
  for (const [at, row] of rows.slice(0, OPENING.rows).entries()) {
    if (isDated(row) && ++datedRows > OPENING.datedRows) break;
    // A row of words at the very end is a footer.
    const score = at > 0 && at === rows.length - 1 ? 0 : headingScore(row);
    if (score > best.score) Object.assign(best, { at, score });
  }
  return { ...best, dated: datedRows > 0 };
}

/** Papa Parse's own guess is misled by title rows and decimal commas. */
function findDelimiter(text: string): string {
  const opening = text.slice(0, OPENING.characters);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = readRows(opening, delimiter);
    const { at, score, dated } = findHeadings(rows);
    const first = rows.slice(at + 1, at + 21);
    const aligned = first.filter(({ cells }) => cells.length === rows[at]?.cells.length).length;
    const values = first.flatMap(filledCells).filter(isValue).length;
    // Each of these only breaks the ties of those before it.
    return (dated ? 1000 : 0) + score + aligned / (first.length * 10 || 1) + values / 1_000_000;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** "Before" and "After" under "Lunch", or units under the names. */
function completesHeadings(upper: Row | undefined, lower: Row | undefined): boolean {
  if (!isWordy(upper) || !isWordy(lower) || filledCells(upper).length < 2) return false;
  const adds = (cell: string): boolean => {
    const { meaning, understood } = readContext(cell);
    return understood && (saysWhen(meaning) || unitsIn(cell).length > 0);
  };
  const names = (cell: string): boolean => namesDate(cell) || adds(cell);
  const dateAbove = filledCells(upper).some(namesDate) && !filledCells(lower).some(namesDate);
  return filledCells(lower).some(adds) && (dateAbove || filledCells(upper).every(names));
}

function headingsOf(upper: Row | undefined, lower: Row | undefined, width: number): string[] {
  let spanning = '';
  return Array.from({ length: width }, (_, column) => {
    const below = lower ? cellOf(lower, column) : '';
    const above = upper ? cellOf(upper, column) : '';
    // A merged cell is saved as its text followed by empty cells.
    const spans = below !== '' && !namesDate(spanning);
    spanning = above || (spans ? spanning : '');
    return `${spanning} ${below}`.replace(/\s+/g, ' ').trim().slice(0, LONGEST_HEADING);
  });
}

/** Drops repeats of the headings, and fences off the rows of a table that has other headings. */
function rowsOfThisTable(rows: readonly Row[], headingRows: readonly Row[]): Row[] {
  const signature = (row: Row): string => plainWords(filledCells(row).join(' '));
  const own = headingRows.map(signature);
  const dateColumn = headingRows[0]?.cells.findIndex(namesDate) ?? -1;
  let damage: string | undefined;
  return rows.filter((row) => {
    const mayBeHeadings = !/\d/.test(row.cells[Math.max(0, dateColumn)] ?? '');
    if (mayBeHeadings && own.includes(signature(row))) {
      damage = undefined;
      return false;
    }
    if (mayBeHeadings && namesDate(cellOf(row, dateColumn)) && headingScore(row) > 0) {
      damage = `It is part of another table, which starts on line ${row.line}`;
    }
    row.damage ??= damage;
    return true;
  });
}

function samplesOf(rows: readonly Row[], column: number): string[] {
  const samples = new Set<string>();
  for (const row of rows) {
    const cell = row.damage ? '' : cellOf(row, column);
    if (cell && samples.add(cell.slice(0, LONGEST_HEADING)).size === MAX_SAMPLES) break;
  }
  return [...samples];
}

/** Turns away what is plainly no CSV file, or too long a one, before any slow work. */
function refuseUnfit(text: string): void {
  if (text.includes('\0')) {
    throw new Refusal('This file is not UTF-8 text. Save it again as CSV with the UTF-8 encoding.');
  }
  if (text.trimStart().startsWith('{')) {
    throw new Refusal('This file is JSON, not CSV. To restore a backup, open Backup in Settings.');
  }
  const lineEnd = lineEndOf(text.slice(0, OPENING.characters));
  if (text.length > OPENING.characters && text.lastIndexOf(lineEnd, OPENING.characters) < 0) {
    throw new Refusal(NO_TABLE);
  }
  if (countLineEnds(text, lineEnd) > MAX_LINES) {
    throw new Refusal(
      `This file has more than ${countOf(MAX_LINES, 'line')}, the most that the app can import. Split it into smaller files.`,
    );
  }
}

/** Finds the table in a file's text. */
export function readSheet(text: string): Sheet {
  refuseUnfit(text);
  const delimiter = findDelimiter(text);
  const written = readRows(text, delimiter);
  const all = isOutline(written) ? tableOfOutline(written) : written;
  const { at } = findHeadings(all);
  const first = completesHeadings(all[at - 1], all[at]) ? at - 1 : at;
  const end = first + (completesHeadings(all[first], all[first + 1]) ? 2 : 1);
  const headingRows = at < 0 ? [] : all.slice(first, end);
  const rows = rowsOfThisTable(all.slice(end), headingRows);

  const widthOf = (some: Row[]): number => Math.max(0, ...some.map(({ cells }) => cells.length));
  const width = widthOf(at < 0 ? rows.slice(0, OPENING.rows) : headingRows);
  if (all.length === 0) throw new Refusal('This file is empty.');
  if (width < 2 || width > MAX_COLUMNS) throw new Refusal(NO_TABLE);
  if (rows.length === 0) throw new Refusal('This file has headings, but no rows under them.');

  const [upper, lower] = headingRows;
  return {
    columns: headingsOf(upper, lower, width).map((heading, column) => ({
      heading,
      samples: samplesOf(rows, column),
    })),
    rows,
    delimiter,
    title: all.slice(0, Math.max(0, first)).flatMap(filledCells).join(' '),
  };
}
