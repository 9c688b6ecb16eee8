import { CSV_COLUMNS } from '@/features/export/domain/csvFormat';
import { BATCH_SIZE, letScreenDraw, type OnProgress } from '@/shared/utils/batches';
import { Refusal } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';

import { looksLikeDate } from './cells/dateCell';
import { holdsNothing, readDecimal } from './cells/numberCell';
import { saysWhen } from './cells/whenCell';
import { readHeading } from './measures';
import { asTable } from './outline';
import { cellOf, countLineEnds, lineEndOf, PIECE_LENGTH, readRows, type Row } from './rows';
import { HEADINGS } from './words/headingWords';
import { LONGEST_PHRASE, plainWords } from './words/phrases';

export interface Column {
  /** Empty when the file gives none. */
  heading: string;
  /** Its first different cells, without those that stand for nothing. */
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
const MAX_COLUMNS = 300;
const MAX_SAMPLES = 60;
const DELIMITERS = [',', ';', '\t', '|', ', '];
const OPENING = { characters: 30_000, rows: 100, datedRows: 10 };
const NO_TABLE =
  'No table was found in this file. It needs to be CSV, with a column of dates and a column of readings.';

const filledCells = (row: Row): string[] =>
  row.cells
    .slice(0, MAX_COLUMNS)
    .map((_, column) => cellOf(row, column).slice(0, LONGEST_PHRASE))
    .filter(Boolean);
const isDated = (row: Row): boolean => row.cells.length > 1 && filledCells(row).some(looksLikeDate);
const isValue = (cell: string): boolean => readDecimal(cell) !== undefined || looksLikeDate(cell);
const isWordy = (row: Row | undefined): row is Row =>
  row !== undefined && !filledCells(row).some(isValue);

const namesDate = (cell: string): boolean => HEADINGS.date.occurIn(plainWords(cell));
const namesMeasure = (cell: string): boolean => readHeading(cell).namesAnyMeasure;

/** Known words count most; in an unknown language, the widest row of words wins. */
function headingScore(row: Row): number {
  const cells = filledCells(row);
  if (cells.length < 2 || !isWordy(row)) return 0;
  const dated = cells.some((cell) => namesDate(cell) || HEADINGS.time.match(plainWords(cell)));
  return cells.length + (dated ? 3 : 0) + (cells.some(namesMeasure) ? 1.5 : 0);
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
    const [[rows] = [[]]] = readRows(opening, delimiter);
    const { at, score, dated } = findHeadings(rows);
    const first = rows.slice(at + 1, at + 21);
    const aligned = first.filter(({ cells }) => cells.length === rows[at]?.cells.length).length;
    const values = first.flatMap(filledCells).filter(isValue).length;
    // Each of these only breaks the ties of those before it.
    return (dated ? 1000 : 0) + score + aligned / (first.length * 10 || 1) + values / 1_000_000;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** "Before" under "Lunch", "(mg/dL)" under "Sugar", or "Pulse" under "Morning". */
function completes(above: string, below: string): boolean {
  const { when, units, namesAnyMeasure } = readHeading(below.slice(0, LONGEST_PHRASE));
  if (namesAnyMeasure) return saysWhen(readHeading(above.slice(0, LONGEST_PHRASE)).when);
  return saysWhen(when) || (when !== undefined && units.length > 0);
}

/** Two rows of headings as one. Undefined when the upper one is only a title. */
function joinHeadings(upper: Row | undefined, lower: Row | undefined): string[] | undefined {
  if (!isWordy(upper) || !isWordy(lower)) return undefined;
  const [groups, names] = [filledCells(upper), filledCells(lower)];
  const repeats = new Set(names).size < names.length;
  const known = (cell: string): boolean => namesMeasure(cell) || saysWhen(readHeading(cell).when);
  if (!repeats && !groups.some(known)) return undefined;

  let [group, joined] = ['', false];
  const width = Math.min(MAX_COLUMNS + 1, Math.max(upper.cells.length, lower.cells.length));
  const headings = Array.from({ length: width }, (_, at) => {
    const [above, below] = [cellOf(upper, at), cellOf(lower, at).replace(/^-$/, '')];
    // A merged cell is saved as its text followed by empty cells.
    group = above || group;
    if (at > 0 && group && below && completes(group, below)) joined = true;
    else group = '';
    return group ? `${group} ${below}` : below || above;
  });
  return joined ? headings : undefined;
}

/** Drops repeats of the headings, and fences off the rows of a table that has other headings. */
function rowsOfThisTable(rows: readonly Row[], headingRows: readonly Row[], dateAt: number): Row[] {
  const signature = (row: Row): string => filledCells(row).join().toLowerCase();
  const own = headingRows.map(signature);
  let damage: string | undefined;
  return rows.filter((row) => {
    const mayBeHeadings = !/\d/.test(row.cells[Math.max(0, dateAt)] ?? '');
    if (mayBeHeadings && own.includes(signature(row))) {
      damage = undefined;
      return false;
    }
    if (mayBeHeadings && namesDate(cellOf(row, dateAt)) && headingScore(row) > 0) {
      damage = `It is part of another table, which starts on line ${row.line}. Import that as a file of its own`;
    }
    row.damage ??= damage;
    return true;
  });
}

export function samplesOf(rows: readonly Row[], column: number): string[] {
  const samples = new Set<string>();
  for (const row of rows) {
    const cell = row.damage ? '' : cellOf(row, column);
    if (cell && samples.add(cell.slice(0, LONGEST_PHRASE)).size === MAX_SAMPLES) break;
  }
  return [...samples].filter((cell) => !holdsNothing(cell));
}

const OTHER_FORMATS: [name: RegExp, advice: string][] = [
  [/\.(xls[xmb]?|ods|numbers)$/i, 'Open it in your spreadsheet app, and save it as CSV.'],
  [/\.zip$/i, 'Unpack it, and choose the CSV file inside.'],
  [/\.pdf$/i, 'Export the readings again, as CSV.'],
];

export function refuseOtherFormats(fileName: string): void {
  const [, advice] = OTHER_FORMATS.find(([name]) => name.test(fileName)) ?? [];
  if (advice) throw new Refusal(`The app cannot read this kind of file. ${advice}`);
}

/** Turns away what is plainly no CSV file, or too long a one, before any slow work. */
function refuseUnfit(text: string): void {
  if (text.includes('\0')) {
    throw new Refusal('The app cannot read the text in this file. Save it again as “CSV UTF-8”.');
  }
  if (/^\s*\{\s*"/.test(text)) {
    throw new Refusal('This is not a CSV file. To restore a backup, open Backup in Settings.');
  }
  if (countLineEnds(text, lineEndOf(text.slice(0, PIECE_LENGTH))) > MAX_LINES) {
    throw new Refusal(
      `This file has more than ${countOf(MAX_LINES, 'line')}, the most that the app can import. Split it into smaller files.`,
    );
  }
}

// Each turn given to the screen costs a frame, so a file of ordinary size takes none.
const PIECES_IN_A_TURN = 5;

/** Finds the table in a file's text. */
export async function readSheet(text: string, onProgress?: OnProgress): Promise<Sheet> {
  refuseUnfit(text);
  const delimiter = findDelimiter(text);
  const pieces: Row[][] = [];
  for (const [piece, share] of readRows(text, delimiter)) {
    if (pieces.push(piece) % PIECES_IN_A_TURN > 0) continue;
    onProgress?.(share, 1);
    await letScreenDraw();
  }
  const all = asTable(pieces.flat());
  if (all.length === 0) throw new Refusal('This file is empty.');

  const { at } = findHeadings(all);
  const withAbove = joinHeadings(all[at - 1], all[at]);
  const withBelow = withAbove ? undefined : joinHeadings(all[at], all[at + 1]);
  const [first, end] = [Math.max(0, withAbove ? at - 1 : at), withBelow ? at + 2 : at + 1];
  const widest = Math.max(...all.slice(0, OPENING.rows).map(({ cells }) => cells.length));
  const headings = withAbove ?? withBelow ?? all[at]?.cells ?? Array<string>(widest).fill('');
  if (headings.length < 2 || headings.length > MAX_COLUMNS) throw new Refusal(NO_TABLE);
  const dateAt = headings.findIndex(namesDate);
  const rows = rowsOfThisTable(all.slice(end), all.slice(first, end), dateAt);
  if (rows.length === 0) throw new Refusal('This file has headings, but no rows under them.');

  const columns: Column[] = [];
  // The app's own export needs no samples, since its columns are known.
  const sampled = headings.join() === CSV_COLUMNS.join() ? [] : rows;
  for (const [column, heading] of headings.entries()) {
    if (sampled.length > BATCH_SIZE) await letScreenDraw();
    const name = heading.slice(0, LONGEST_PHRASE).replace(/\s+/g, ' ').trim();
    columns.push({ heading: name, samples: samplesOf(sampled, column) });
  }
  return { columns, rows, delimiter, title: all.slice(0, first).flatMap(filledCells).join(' ') };
}
