import Papa from 'papaparse';

import type { Profile } from '@/features/profiles/domain/profile';
import { categoryOf } from '@/features/readings/domain/assess';
import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading, NumberKey, ReadingType } from '@/features/readings/domain/reading';
import { formatStored, type Scale, type Units } from '@/features/readings/domain/scale';
import { mainScale, unitsOf } from '@/features/readings/domain/wording';
import { clockOf, dayOf } from '@/shared/utils/days';
import { roundTo } from '@/shared/utils/numbers';

import {
  CSV_CATEGORIES,
  CSV_CONTEXTS,
  CSV_MEALS,
  CSV_TYPES,
  csvUnit,
  STORED_UNITS,
} from './csvWords';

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

const FURTHER_COLUMNS: Partial<Record<NumberKey, CsvColumn>> = {
  dia: 'diastolic',
  pulse: 'pulse',
  ldl: 'ldl',
  hdl: 'hdl',
  trig: 'triglycerides',
};

/** The numbers that follow a type's main one. They are written in the row's units. */
export function furtherNumbers(
  type: ReadingType,
  units: Units,
): { column: CsvColumn; key: NumberKey; scale: Scale }[] {
  return KINDS[type].fields.flatMap(({ key, scale }) => {
    const column = FURTHER_COLUMNS[key];
    return column ? { column, key, scale: scale(units) } : [];
  });
}

// Enough for a converted number to come back exactly.
const EXACT_DECIMALS = 8;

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
  const units = unitsOf(reading, profile);
  const row: CsvRow = {
    type: CSV_TYPES[type],
    date: dayOf(takenAt),
    time: clockOf(takenAt),
    value: stored === undefined ? values.offScale : formatStored(stored, mainScale(type, units)),
    unit: csvUnit(type, units),
    category: CSV_CATEGORIES[categoryOf(reading, profile.targets)],
    context: context && CSV_CONTEXTS[context],
    meal: meal && CSV_MEALS[meal],
    hours_after: reading.hoursAfter,
    note: reading.note,
    tags: joinList(reading.tags),
    insulin_kind: values.kind,
    foods: joinList(values.foodIds ?? []),
    stored_value: stored,
    stored_unit: csvUnit(type, STORED_UNITS),
    milliseconds: Math.round(Number(takenAt.slice(17, 23)) * 1000),
    utc_offset: `UTC${takenAt.slice(-6)}`,
  };
  for (const { column, key, scale } of furtherNumbers(type, units)) {
    if (values[key] !== undefined)
      row[column] = roundTo(scale.fromStored(values[key]), EXACT_DECIMALS);
  }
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
