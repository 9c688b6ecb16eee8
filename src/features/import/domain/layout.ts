import { readHeading } from './cells/contextCell';
import { unitIn, type FileUnit } from './cells/sugarCell';
import { isTimeSuffix } from './cells/timeCell';
import { holdsDurations } from './durations';
import { clockParts, dateParts, joinClock } from './parts';
import { headingSaysSugar, type Role } from './roles';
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
  const splitClocks = clockParts(columns).filter(({ hour }) => roles[hour] === 'time');
  const clocks = columnsWith('time').filter(
    (at) => !suffixes.includes(at) && !splitClocks.some(({ minute }) => minute === at),
  );
  const sugarAt = columnsWith('sugar');

  function clockReader(at: number | undefined): (row: Row) => string {
    const split = splitClocks.find(({ hour }) => hour === at);
    if (!split) return (row) => cellOf(row, at);
    const minuteAt = roles[split.minute ?? -1] === 'time' ? split.minute : undefined;
    return (row) =>
      joinClock(cellOf(row, at), minuteAt === undefined ? undefined : cellOf(row, minuteAt));
  }

  /** In "Fasting, Time, PP" the time is the fasting one's. Before or after them all, it is the row's. */
  function otherOwner(at: number, clockAt: number | undefined): number | undefined {
    if (clockAt === undefined) return undefined;
    const amongSugar = clockAt > firstSugar && sugarAt.some((one) => one > clockAt);
    const timedByDuration = [columns[at - 1], columns[at + 1]].some(
      (one) => one && holdsDurations(one),
    );
    if (clocks.length === 1 && !amongSugar && !timedByDuration) return undefined;
    const sharing = sugarAt.filter((one) => partnerOf(one, clocks, firstSugar) === clockAt);
    const owner = sharing.filter((one) => one < clockAt).at(-1) ?? sharing[0];
    const timingOf = (one = at): string =>
      JSON.stringify(readHeading(columns[one]?.heading ?? '').meaning);
    return timingOf(owner) === timingOf(at) ? undefined : owner;
  }

  const sugar = columns.flatMap((column, at): SugarColumn[] => {
    if (roles[at] !== 'sugar') return [];
    const partner = (candidates: number[]): number | undefined =>
      partnerOf(at, candidates, firstSugar);
    const dateAt = splitDate ?? [partner(columnsWith('date'))];
    const clockOf = clockReader(partner(clocks));
    const ownerAt = otherOwner(at, partner(clocks));
    const suffixAt = clocks.length > 1 ? [partner(suffixes)] : suffixes;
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
        timeOf: (row) =>
          ownerAt === undefined || cellOf(row, ownerAt) === ''
            ? `${clockOf(row)} ${joined(row, suffixAt)}`.trim()
            : '',
      },
    ];
  });
  return { sugar, columnsWith };
}
