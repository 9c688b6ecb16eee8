import { unitIn, type FileUnit } from './cells/sugarCell';
import { isTimeSuffix } from './cells/timeCell';
import { dateParts, headingSaysSugar, type Role } from './roles';
import { cellOf, type Row } from './rows';
import type { Sheet } from './sheet';

/** A column of sugar values, with the columns that go with it. */
export interface SugarColumn {
  at: number;
  heading: string;
  /** False for "Value" or "Result", whose rows may hold other measurements. */
  onlySugar: boolean;
  headingUnit?: FileUnit;
  unitAt?: number;
  dateOf(row: Row): string;
  timeOf(row: Row): string;
}

export interface Layout {
  sugar: SugarColumn[];
  columnsWith(role: Role): number[];
}

/** A sheet may have a time beside each sugar column, or several tables side by side. */
function partnerOf(at: number, candidates: number[], firstSugar: number): number | undefined {
  const [first] = candidates;
  const leads = first !== undefined && first < firstSugar;
  const nearest = leads
    ? candidates.filter((candidate) => candidate < at).at(-1)
    : candidates.find((candidate) => candidate > at);
  return nearest ?? candidates.at(-1);
}

export function layoutOf({ columns }: Sheet, roles: readonly Role[]): Layout {
  const columnsWith = (wanted: Role): number[] =>
    roles.flatMap((role, at) => (role === wanted ? [at] : []));
  const [firstSugar = 0] = columnsWith('sugar');
  const parts = dateParts(columns);
  const splitDate = parts?.every((at) => roles[at] === 'date') ? parts : undefined;
  const suffixes = columnsWith('time').filter((at) => columns[at]?.samples.every(isTimeSuffix));
  const clocks = columnsWith('time').filter((at) => !suffixes.includes(at));

  const sugar = columns.flatMap((column, at): SugarColumn[] => {
    if (roles[at] !== 'sugar') return [];
    const partner = (candidates: number[]): number | undefined =>
      partnerOf(at, candidates, firstSugar);
    const dateAt = splitDate ?? [partner(columnsWith('date'))];
    const timeAt = [partner(clocks), ...(clocks.length > 1 ? [partner(suffixes)] : suffixes)];
    const joined = (row: Row, cells: (number | undefined)[]): string =>
      cells.length === 1
        ? cellOf(row, cells[0])
        : cells
            .map((one) => cellOf(row, one))
            .join(' ')
            .trim();
    return [
      {
        at,
        heading: column.heading,
        onlySugar: headingSaysSugar(column),
        headingUnit: unitIn(column.heading),
        unitAt: partner(columnsWith('unit')),
        dateOf: (row) => joined(row, dateAt),
        timeOf: (row) => joined(row, timeAt),
      },
    ];
  });
  return { sugar, columnsWith };
}
