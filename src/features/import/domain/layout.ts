import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingType } from '@/features/readings/domain/reading';

import { someDayIn } from './cells/dateCell';
import { isTimePart } from './cells/timeCell';
import { saysWhen, type When } from './cells/whenCell';
import { measureWith, readHeading, type Heading, type Measure } from './measures';
import { cite } from './outcome';
import type { Ask } from './questions';
import { nameOfColumn, type Role } from './roles';
import type { Sheet } from './sheet';

/** A sheet whose columns the person has confirmed. */
export interface Table extends Sheet {
  columnsWith(role: Role): number[];
  /** The columns that hold readings. */
  valueColumns: number[];
  ask: Ask;
}

export function tableOf(sheet: Sheet, roles: readonly Role[], ask: Ask): Table {
  const columnsWith = (wanted: Role): number[] =>
    roles.flatMap((role, at) => (role === wanted ? at : []));
  const valueColumns = roles.flatMap((role, at) =>
    role === 'value' || measureWith(role) ? at : [],
  );
  return { ...sheet, columnsWith, valueColumns, ask };
}

export interface Part {
  at: number;
  measure: Measure;
  /** Its cells on the rows that hold this measure. */
  samples: string[];
}

/** The columns that make one reading on each row: a sugar value, or a pressure with its pulse. */
export interface Series extends Heading {
  type: ReadingType;
  parts: Part[];
  /** Its first column, whose heading speaks for it. */
  at: number;
  heading: string;
}

export const sameWhen = (a: When = {}, b: When = {}): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

/** "Morning pulse" joins "Morning pressure"; a plain "Pulse" joins the pressure before it. */
export function seriesOf({ columns }: Sheet, parts: readonly Part[]): Series[] {
  const all: Series[] = [];
  const joins = ({ measure: { type, field } }: Part): ReadingType | undefined =>
    type === 'heartRate' ? 'bp' : KINDS[type].fields[0] === field ? undefined : type;
  for (const part of [...parts.filter((one) => !joins(one)), ...parts.filter(joins)]) {
    const { at, measure } = part;
    const heading = columns[at]?.heading ?? '';
    const { when } = readHeading(heading);
    const open = all.filter(
      (one) => one.type === joins(part) && !one.parts.some((had) => had.measure === measure),
    );
    const nearest = open.filter((one) => one.at < at).at(-1) ?? open[0];
    const home =
      open.find((one) => sameWhen(one.when, when)) ?? (saysWhen(when) ? undefined : nearest);
    if (home) home.parts.push(part);
    else all.push({ ...readHeading(heading), type: measure.type, parts: [part], at, heading });
  }
  return all.sort((a, b) => a.at - b.at);
}

/** The column of a date or a time, or the several that hold its parts, as "7", "30" and "PM". */
export type Run = [first: number, ...rest: number[]];

function runsOf({ columns, columnsWith }: Table, role: 'date' | 'time'): Run[] {
  const isPart = (at: number): boolean | undefined =>
    columns[at]?.samples.every((cell) => (role === 'date' ? !someDayIn(cell) : isTimePart(cell)));
  const runs: Run[] = [];
  // A column of times that is still empty keeps its reading from taking the next one's.
  const names = columnsWith(role).map((at) => columns[at]?.heading);
  for (const [at, { heading, samples }] of columns.entries()) {
    const isIdle = samples.length === 0 && heading !== '' && names.includes(heading);
    if (!isIdle && !columnsWith(role).includes(at)) continue;
    const last = runs.at(-1);
    const startsAgain = last && heading && heading === columns[last[0]]?.heading;
    if (last && isPart(at) && !startsAgain) last.push(at);
    else runs.push([at]);
  }
  return runs;
}

/** The dates, or the times, of the readings in a column. `rival` is a date that has its own time. */
export function runFor(
  table: Table,
  role: 'date' | 'time',
  at: number,
  rival?: Run,
): Run | undefined {
  const { columns, valueColumns, ask } = table;
  const runs = runsOf(table, role);
  if (rival && runs.length === 1) runs.unshift(rival);
  if (runs.length < 2) return runs[0];
  const starts = runs.map(([first]) => first);
  const readingsBefore = starts.map((start) => valueColumns.filter((one) => one < start).length);
  const oneEach = valueColumns.length > 1 && new Set(readingsBefore).size === runs.length;
  const alike = role === 'time' || new Set(starts.map((one) => columns[one]?.heading)).size === 1;
  const named = starts.map((one) => [
    one,
    `${nameOfColumn(columns, one)}: ${cite(columns[one]?.samples[0] ?? '')}`,
  ]);
  const answer = ask({
    key: `which/${role}`,
    title: `Which column has the ${role} of each reading?`,
    options: { ...Object.fromEntries(named), each: oneEach ? 'The one beside it' : undefined },
    proposed: oneEach && alike ? 'each' : undefined,
  });
  if (answer !== 'each') return runs[starts.indexOf(Number(answer))];
  const leads = readingsBefore[0] === 0;
  const after = runs.find(([first]) => first > at);
  return (!leads && after) || runs.filter(([first]) => first < at).at(-1);
}
