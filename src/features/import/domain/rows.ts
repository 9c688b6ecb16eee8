import Papa from 'papaparse';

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
  const cell = (column === undefined ? undefined : cells[column])?.trim() ?? '';
  return /^['=]/.test(cell) ? cell.replace(/^="(.*)"$|^'(\d.*)$/, '$1$2') : cell;
}

/** One stray quote mark would swallow the rows after it, so these are read a line at a time. */
function readAlone(text: string, line: number, delimiter: string): Row {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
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

/** The rows that hold anything. Splitting at line feeds also serves files with mixed line ends. */
export function readRows(written: string, delimiter: string): Row[] {
  const text = withoutSpacesBeforeQuotes(written, delimiter);
  const newline = lineEndOf(text);
  const rows: Row[] = [];
  let start = 0;
  let line = 1;

  function keep(row: Row): void {
    const last = row.cells.length - 1;
    if (row.cells[last]?.endsWith('\r')) row.cells[last] = row.cells[last].slice(0, -1);
    if (row.cells.some((cell) => cell.trim() !== '')) rows.push(row);
  }

  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    step({ data: cells, errors, meta: { cursor } }) {
      const source = text.slice(start, cursor);
      if (errors.length === 0) keep({ line, cells });
      else
        source
          .split(newline)
          .forEach((one, at) => keep(readAlone(one.trimEnd(), line + at, delimiter)));
      line += countLineEnds(source, newline);
      start = cursor;
    },
  });
  return rows;
}
