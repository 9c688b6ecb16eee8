import Papa from 'papaparse';

import { Refusal } from '@/shared/utils/errors';

export interface Row {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
  /** Set when the cells cannot be trusted. */
  damage?: string;
}

export const lineEndOf = (text: string): '\r' | '\n' =>
  /^[^\r\n]*\r(?!\r?\n)/.test(text) ? '\r' : '\n';

export function countLineEnds(text: string, lineEnd: string): number {
  let count = 0;
  for (let at = text.indexOf(lineEnd); at >= 0; at = text.indexOf(lineEnd, at + 1)) count++;
  return count;
}

/** A cell without its spaces, or the wrapping by which a spreadsheet keeps a number as text. */
export function cellOf({ cells }: Row, column: number | undefined): string {
  const cell = column === undefined ? '' : cells[column];
  if (!cell) return '';
  const text = cell.trim();
  return text[0] === "'" || text[0] === '=' ? text.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2') : text;
}

/** One stray quote mark would swallow the rows after it, so these are read a line at a time. */
function readAlone(text: string, line: number, delimiter: string): Row {
  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), { delimiter, newline: '\n' });
  if (errors.length === 0) return { line, cells: data[0] ?? [] };
  const cells = text.split(delimiter);
  const paired = cells.every((cell) => cell.split('"').length % 2 === 1);
  return { line, cells, damage: paired ? undefined : 'A quote mark is not closed' };
}

/** Papa Parse sees a quoted cell only when nothing comes before its quote mark. */
function withoutSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (delimiter.length > 1 || !/ "/.test(text)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}\\r\\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

/** A file is parsed in pieces of this many characters, and no line may be longer. */
export const PIECE_LENGTH = 100_000;

/** The rows that hold anything, a piece of the file at a time, with the share that has been read. */
export function* readRows(text: string, delimiter: string): Generator<[Row[], number]> {
  // Splitting at line feeds also serves files with mixed line ends.
  const newline = lineEndOf(text.slice(0, PIECE_LENGTH));
  let [start, line, unfinished] = [0, 1, ''];
  while (start < text.length) {
    const isLast = start + PIECE_LENGTH >= text.length;
    const end = isLast ? text.length : text.lastIndexOf(newline, start + PIECE_LENGTH) + 1;
    if (end <= start) {
      throw new Refusal(`Line ${line} of this file is far too long to be a row of readings.`);
    }
    const piece = withoutSpacesBeforeQuotes(unfinished + text.slice(start, end), delimiter);
    const rows: Row[] = [];
    let cursor = 0;
    [start, unfinished] = [end, ''];

    Papa.parse<string[]>(piece, {
      delimiter,
      newline,
      step({ data: cells, errors, meta }) {
        const source = piece.slice(cursor, meta.cursor);
        cursor = meta.cursor;
        // The piece may have ended inside a quoted cell that has several lines.
        const isCut = errors.length > 0 && !isLast && cursor === piece.length;
        if (isCut && source.length < PIECE_LENGTH / 2) return void (unfinished = source);
        cells.push(cells.pop()?.replace(/\r$/, '') ?? '');
        const lines = errors.length > 0 ? source.split(newline) : undefined;
        if (lines) lines.forEach((one, at) => rows.push(readAlone(one, line + at, delimiter)));
        else rows.push({ line, cells });
        line += countLineEnds(source, newline);
      },
    });
    yield [rows.filter(({ cells }) => cells.some((cell) => cell.trim() !== '')), end / text.length];
  }
}
