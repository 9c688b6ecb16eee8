import { looksLikeDate } from './cells/dateCell';
import { readDecimal } from './cells/sugarCell';
import { cellOf, type Row } from './rows';
import { SUGAR_WORDS, TAG_WORDS } from './words/headingWords';
import { plainWords, remembering } from './words/phrases';

// Some diaries write no table but an outline: a line with the date and a note, then a line for
// each measurement, by name. Any of these lines may start with a label, such as "entry".

const HEADINGS = ['Date', 'Type', 'Value', 'Note', 'Tags'];
const ROWS_SEARCHED = 2000;
const isNumber = (cell: string): boolean => readDecimal(cell) !== undefined;

const dateAt = (row: Row): number | undefined =>
  [0, 1].find((at) => /\d:\d/.test(cellOf(row, at)) && looksLikeDate(cellOf(row, at)));
const nameAt = (row: Row): number | undefined =>
  [0, 1].find((at) => /^\D+$/.test(cellOf(row, at)) && isNumber(cellOf(row, at + 1)));

export function isOutline(rows: readonly Row[]): boolean {
  return rows.slice(1, ROWS_SEARCHED).some((row, before) => {
    const at = nameAt(row);
    const above = rows[before];
    if (at === undefined || !above || row.cells.length > 3) return false;
    return (
      SUGAR_WORDS.match(plainWords(cellOf(row, at))) &&
      dateAt(row) === undefined &&
      dateAt(above) !== undefined &&
      !above.cells.some(isNumber)
    );
  });
}

/** The same records as a table, its headings first. Each row keeps the line of its measurement. */
export function tableOfOutline(rows: readonly Row[]): Row[] {
  const namesTag = remembering((cell) => TAG_WORDS.occurIn(plainWords(cell)));
  const measured: { row: Row; at: number; entry: typeof entry }[] = [];
  let entry = { date: '', note: '', tags: [] as string[] };
  for (const row of rows) {
    const dated = dateAt(row);
    const at = nameAt(row);
    if (dated !== undefined)
      entry = { date: cellOf(row, dated), note: cellOf(row, dated + 1), tags: [] };
    else if (namesTag(cellOf(row, 0))) entry.tags.push(cellOf(row, 1));
    else if (at !== undefined) measured.push({ row, at, entry });
    // A date that cannot be read must not leave the one before it in force.
    else if (/\d:\d/.test(row.cells.join())) entry = { date: '', note: '', tags: [] };
  }
  return [
    { line: 0, cells: HEADINGS },
    ...measured.map(({ row, at, entry: { date, note, tags } }) => ({
      ...row,
      cells: [date, cellOf(row, at), cellOf(row, at + 1), note, tags.join(';')],
    })),
  ];
}
