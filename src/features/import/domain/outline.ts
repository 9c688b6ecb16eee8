import { looksLikeDate } from './cells/dateCell';
import { holdsNothing, readDecimal } from './cells/numberCell';
import { readHeading } from './measures';
import { cellOf, type Row } from './rows';
import { HEADINGS } from './words/headingWords';
import { plainWords, remembering } from './words/phrases';

// Some diaries write no table but an outline: a line with the date and a note, then a line for
// each measurement, by name. Any of these lines may start with a label, such as "entry".

const ROWS_SEARCHED = 2000;
const isNumber = (cell: string): boolean => readDecimal(cell) !== undefined;

const dateAt = (row: Row): number | undefined =>
  [0, 1].find((at) => /\d:\d/.test(cellOf(row, at)) && looksLikeDate(cellOf(row, at)));
const nameAt = (row: Row): number | undefined =>
  [0, 1].find((at) => /^\D[^:]{0,40}$/.test(cellOf(row, at)) && isNumber(cellOf(row, at + 1)));

function startsMeasurements(row: Row, above: Row | undefined): boolean {
  const at = nameAt(row);
  return (
    at !== undefined &&
    above !== undefined &&
    row.cells.length <= 3 &&
    readHeading(cellOf(row, at)).measure !== undefined &&
    dateAt(row) === undefined &&
    dateAt(above) !== undefined &&
    !above.cells.some(isNumber)
  );
}

/** An outline as a table, its headings first. Any other file's rows come back as they are. */
export function asTable(rows: Row[]): Row[] {
  const first = rows
    .slice(0, ROWS_SEARCHED)
    .find((row, at) => startsMeasurements(row, rows[at - 1]));
  if (!first) return rows;
  const at = nameAt(first) ?? 0;
  const label = cellOf(first, at - 1);
  const namesTag = remembering((cell) => HEADINGS.tags.occurIn(plainWords(cell)));
  const measured: { row: Row; entry: typeof entry }[] = [];
  let entry = { date: '', note: '', tags: [] as string[] };
  for (const row of rows) {
    const dated = dateAt(row);
    if (dated !== undefined)
      entry = { date: cellOf(row, dated), note: cellOf(row, dated + 1), tags: [] };
    else if (namesTag(cellOf(row, 0))) entry.tags.push(cellOf(row, 1));
    else if (label ? cellOf(row, 0) === label : nameAt(row) === 0) measured.push({ row, entry });
    // A date that cannot be read must not leave the one before it in force.
    else if (/\d:\d/.test(row.cells.join())) entry = { date: '', note: '', tags: [] };
  }
  const table = measured.flatMap(({ row, entry: { date, note, tags } }) => {
    const [name = '', ...numbers] = row.cells
      .slice(at)
      .filter((cell) => !holdsNothing(cell.trim()));
    const values = readHeading(name).measure?.pairedField ? [numbers.join('/')] : numbers;
    return values.map((value) => ({ ...row, cells: [date, name, value, note, tags.join(';')] }));
  });
  return [{ line: 0, cells: ['Date', 'Type', 'Value', 'Note', 'Tags'] }, ...table];
}
