import {
  CSV_COLUMNS,
  FURTHER_NUMBERS,
  splitList,
  withoutFormulaGuard,
  type CsvColumn,
} from '@/features/export/domain/csvFormat';
import {
  CSV_CONTEXTS,
  CSV_MEALS,
  CSV_TYPES,
  CSV_UNITS,
  STORED_UNITS,
} from '@/features/export/domain/csvWords';
import { checkNumber } from '@/features/readings/domain/entryChecks';
import { KINDS } from '@/features/readings/domain/kinds';
import { type ReadingType, type ReadingValues } from '@/features/readings/domain/reading';
import { readingSchema } from '@/features/readings/domain/readingSchema';
import { formatStored } from '@/features/readings/domain/scale';
import { MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import type { DayOrder } from './cells/dateCell';
import { readDecimal } from './cells/sugarCell';
import { instantOf, readOffset } from './cells/timeCell';
import { momentReader } from './moments';
import { cite, type Fault, type Outcome, type RowReader } from './outcome';
import { cellOf, type Row } from './rows';
import type { Sheet } from './sheet';
import { plainWords, remembering } from './words/phrases';

type OwnColumns = Partial<Record<CsvColumn, number>>;

/** Where each column is, if this is the app's own export. */
export function ownColumns({ columns }: Sheet): OwnColumns | undefined {
  const headings = columns.map(({ heading }) => plainWords(heading));
  const found: OwnColumns = {};
  for (const name of CSV_COLUMNS) {
    const at = headings.indexOf(plainWords(name));
    if (at >= 0) found[name] = at;
  }
  const telling = ['type', 'date', 'time', 'value', 'unit', 'stored_value'] as const;
  return telling.every((name) => name in found) ? found : undefined;
}

// The schema checks whole records; these parts are given their real values when it is stored.
const UNSTORED = { id: 'new', profileId: 'new', updatedAt: new Date(0).toISOString() };

const keyFinder = (labels: Record<string, string>): ((cell: string) => string | undefined) =>
  remembering(
    (cell) =>
      Object.entries(labels).find(([, label]) => plainWords(label) === plainWords(cell))?.[0],
  );

/** The exact stored number, unless someone has changed the visible one in a spreadsheet. */
function mainValue(type: ReadingType, cell: (name: CsvColumn) => string): ReadingValues | Fault {
  const shown = cell('value').toUpperCase();
  if (shown === '') return {};
  if (shown === 'HI' || shown === 'LO') return { offScale: shown };
  const amount = readDecimal(shown);
  if (amount === undefined) return { problem: `${cite(cell('value'))} is not a number` };
  const unit = cell('unit').toLowerCase();
  const named = CSV_UNITS[type].find(([word]) => word.toLowerCase() === unit);
  if (!named) return { problem: `${cite(cell('unit'))} is not a unit for ${KINDS[type].label}` };

  const units = { ...STORED_UNITS, ...named[1] };
  const [field] = KINDS[type].fields;
  const stored = readDecimal(cell('stored_value'));
  const untouched =
    stored !== undefined && Number(formatStored(stored, field.scale(units))) === amount;
  const result = untouched ? { stored } : checkNumber(field, amount, units);
  if ('problem' in result) return { problem: result.problem };
  return { [field.key]: result.stored, typedIn: units.unitHba1c && 'mmolMol' };
}

/** Reads the app's own export: every type, held only to the limits of stored records. */
export function ownRowReader(columns: OwnColumns, dayOrder: DayOrder): RowReader {
  const readMoment = momentReader(dayOrder);
  const [typeOf, contextOf, mealOf] = [
    keyFinder(CSV_TYPES),
    keyFinder(CSV_CONTEXTS),
    keyFinder(CSV_MEALS),
  ];

  function read(row: Row): Outcome {
    const cell = (name: CsvColumn): string => cellOf(row, columns[name]);
    const written = (name: CsvColumn): string => row.cells[columns[name] ?? -1] ?? '';
    // Spaces at the ends of a note are its own, unless an editor has padded every cell.
    const text = (name: CsvColumn): string =>
      withoutFormulaGuard(written('time') === cell('time') ? written(name) : cell(name));
    // What cannot be read is passed on as it is, for the schema to refuse.
    const number = (name: CsvColumn): unknown =>
      readDecimal(cell(name)) ?? (cell(name) || undefined);

    const type = typeOf(cell('type')) as ReadingType | undefined;
    if (!cell('type')) return { problem: 'It has no type' };
    if (!type) return { problem: `${cite(cell('type'))} is not a type of reading` };
    const moment = readMoment(cell('date'), cell('time'));
    if ('problem' in moment) return moment;
    if (!moment.time) return { problem: 'It has no time' };
    const main = mainValue(type, cell);
    if ('problem' in main) return main;

    const offset = readOffset(cell('utc_offset'));
    const pastMinute = Math.floor(readDecimal(cell('milliseconds')) ?? 0) % MINUTE_MS;
    const instant = instantOf(moment.day, { ...moment.time, offset });
    const reading = {
      ...UNSTORED,
      type,
      takenAt: toZonedTime(instant + (instant % MINUTE_MS ? 0 : pastMinute), offset),
      values: {
        ...Object.fromEntries(FURTHER_NUMBERS.map(([name, key]) => [key, number(name)])),
        ...main,
        kind: text('insulin_kind'),
        foodIds: splitList(text('foods')),
      },
      context: contextOf(cell('context')) ?? (cell('context') || undefined),
      meal: mealOf(cell('meal')) ?? (cell('meal') || undefined),
      hoursAfter: number('hours_after'),
      note: text('note'),
      tags: splitList(text('tags')),
    };
    // The schema's own messages come first; this stands in for zod's.
    const result = readingSchema.safeParse(reading, {
      error: ({ path = [] }) => `Its ${plainWords(String(path.at(-1)))} cannot be read`,
    });
    if (!result.success) return { problem: result.error.issues[0]?.message ?? '' };
    const { takenAt, values, context, meal, hoursAfter, note, tags } = result.data;
    return { entry: { type, takenAt, values, context, meal, hoursAfter, note, tags } };
  }

  return (row) => [read(row)];
}
