import Papa from 'papaparse';

import type { Profile } from '@/features/profiles/domain/profile';
import { categoryOf } from '@/features/readings/domain/assess';
import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import {
  CONTEXTS,
  MEALS,
  type LoggedReading,
  type NumberKey,
} from '@/features/readings/domain/reading';
import { formatStored, type Units } from '@/features/readings/domain/scale';
import { mainScale, unitsOf } from '@/features/readings/domain/wording';
import { clockOf, dayOf } from '@/shared/utils/days';

/** What a doctor reads comes first; the last four let the file come back without loss. */
export const CSV_COLUMNS = [
  'type',
  'date',
  'time',
  'value',
  'unit',
  'diastolic',
  'pulse',
  'category',
  'context',
  'meal',
  'hours_after',
  'note',
  'tags',
  'ldl',
  'hdl',
  'triglycerides',
  'insulin_kind',
  'foods',
  'stored_value',
  'stored_unit',
  'milliseconds',
  'utc_offset',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];
type CsvRow = Partial<Record<CsvColumn, string | number>>;

/** The columns of the numbers that follow a type's main one. Each has only one unit. */
export const FURTHER_NUMBERS: readonly [CsvColumn, NumberKey][] = [
  ['diastolic', 'dia'],
  ['pulse', 'pulse'],
  ['ldl', 'ldl'],
  ['hdl', 'hdl'],
  ['triglycerides', 'trig'],
];

const STORED_UNITS: Units = { unitGlucose: 'mgdl', unitWeight: 'kg' };
const LINE_END = '\r\n';
// A spreadsheet would run such text as a formula. The guard itself is listed so that it can come off.
const FORMULA_START = /^[=+\-@'\t\r]/;

export const CSV_HEADER = `\ufeff${CSV_COLUMNS.join(',')}${LINE_END}`;

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;

const joinList = (items: readonly string[]): string =>
  items.map((item) => item.replace(/[;\\]/g, '\\$&')).join('; ');

export const splitList = (cell: string): string[] =>
  (cell.match(/(?:\\.|[^;])+/g) ?? [])
    .map((item) => item.replace(/\\([;\\])/g, '$1').trim())
    .filter(Boolean);

function rowOf(reading: LoggedReading, profile: Profile): CsvRow {
  const { type, takenAt, values, context, meal } = reading;
  const stored = values[KINDS[type].fields[0].key];
  const scale = mainScale(type, unitsOf(reading, profile));
  const row: CsvRow = {
    type: KINDS[type].label,
    date: dayOf(takenAt),
    time: clockOf(takenAt),
    value: stored === undefined ? values.offScale : formatStored(stored, scale),
    unit: scale.unit,
    category: CATEGORIES[categoryOf(reading, profile.targets)].label,
    context: context && CONTEXTS[context],
    meal: meal && MEALS[meal],
    hours_after: reading.hoursAfter,
    note: reading.note,
    tags: joinList(reading.tags),
    insulin_kind: values.kind,
    foods: joinList(values.foodIds ?? []),
    stored_value: stored,
    stored_unit: mainScale(type, STORED_UNITS).unit,
    milliseconds: Math.round(Number(takenAt.slice(17, 23)) * 1000),
    utc_offset: `UTC${takenAt.slice(-6)}`,
  };
  for (const [column, key] of FURTHER_NUMBERS) row[column] = values[key];
  return row;
}

/** One line for each reading, to follow `CSV_HEADER`. */
export function csvLines(readings: readonly LoggedReading[], profile: Profile): string {
  const table = readings.map((reading) => {
    const row = rowOf(reading, profile);
    return CSV_COLUMNS.map((column) => row[column]);
  });
  // The empty last row ends the last line.
  return Papa.unparse([...table, []], { newline: LINE_END, escapeFormulae: FORMULA_START });
}
