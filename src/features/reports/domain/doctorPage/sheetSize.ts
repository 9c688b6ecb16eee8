import { textLength, type Content } from './markup';

// In points: what an A4 page leaves for a sheet's days, beside the column of dates.
const ROOM = { height: 645, width: 478 };
const ROW_PADDING = 2.6;
const SIZES = [10, 9, 8, 7.5, 7, 6.5];

/** For days that need a second page anyway, where tiny type would gain nothing. */
export const OVERFLOW_SIZE = 8;

export interface SheetDay {
  /** Each cell's lines. */
  cells: Content[][];
  remarks: Content[];
}

/** The page is given these widths too. Left to itself, it would squeeze a column and run over. */
export function columnWidths(
  days: readonly SheetDay[],
  columns: number,
): { cell: number; remarks: number } {
  const remarks = columns > 5 ? 120 : 170;
  const hasRemarks = days.some((day) => day.remarks.length > 0);
  return { cell: (ROOM.width - (hasRemarks ? remarks : 0)) / columns, remarks };
}

/**
 * The largest type in which these days should fit one page, if there is one. A document cannot
 * measure itself, so this goes by the length of the text.
 */
export function fittingSize(days: readonly SheetDay[], columns: number): number | undefined {
  const widths = columnWidths(days, columns);
  function heightAt(size: number): number {
    const linesOf = (content: Content, width: number): number =>
      Math.ceil((textLength(content) * size * 0.5) / width);
    return days.reduce((height, { cells, remarks }) => {
      const inCells = cells.map((cell) =>
        cell.reduce((sum: number, line) => sum + linesOf(line, widths.cell - 4), 0),
      );
      const lines = Math.max(1, linesOf(remarks, widths.remarks - 12), ...inCells);
      return height + lines * size * 1.2 + ROW_PADDING;
    }, 0);
  }
  return SIZES.find((size) => heightAt(size) <= ROOM.height);
}
