import { CSV_COLUMNS, furtherNumbers, type CsvColumn } from '@/features/export/domain/csvFormat';
import { splitList, withoutFormulaGuard } from '@/features/export/domain/csvFormat';
import {
  CSV_CONTEXTS,
  CSV_MEALS,
  CSV_TYPES,
  STORED_UNITS,
} from '@/features/export/domain/csvWords';
import type { ReadingValues } from '@/features/readings/domain/reading';
import { readingSchema } from '@/features/readings/domain/readingSchema';
import { formatStored } from '@/features/readings/domain/scale';
import { unitsOf } from '@/features/readings/domain/wording';
import { MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import { splitMoment } from './cells/dateCell';
import { readDecimal } from './cells/numberCell';
import { instantOf, readOffset, readTimeCell } from './cells/timeCell';
import { dayReader } from './dates';
import { MEASURES, type Measure } from './measures';
import { cite, type Fault, type Outcome, type RowReader } from './outcome';
import type { Ask } from './questions';
import { cellOf, type Row } from './rows';
import type { Sheet } from './sheet';
import { valuesIn } from './values';
import { plainWords, remembering } from './words/phrases';

type OwnColumns = Partial<Record<CsvColumn, number>>;

/** Where each column is, if this is the app's own export. */
export function ownColumns({ columns }: Sheet): OwnColumns | undefined {
  const headings = columns.map(({ heading }) => plainWords(heading));
  const places = CSV_COLUMNS.map((name) => [name, headings.indexOf(plainWords(name))] as const);
  const found: OwnColumns = Object.fromEntries(places.filter(([, at]) => at >= 0));
  const telling = ['type', 'date', 'time', 'value', 'unit', 'stored_value'] as const;
  return telling.every((name) => name in found) ? found : undefined;
}

// The schema checks whole records; these parts are given their real values when it is stored.
const UNSTORED = { id: 'new', profileId: 'new', updatedAt: new Date(0).toISOString() };

const FILE_WORDS = Object.entries({ ...CSV_TYPES, ...CSV_CONTEXTS, ...CSV_MEALS });

/** The exact stored number, unless someone has changed the visible one in a spreadsheet. */
function mainValue(measure: Measure, cell: (name: CsvColumn) => string): ReadingValues | Fault {
  const { field, units } = measure;
  const [shown, stored] = [cell('value'), readDecimal(cell('stored_value'))];
  const unit = units.find(({ word }) => word.toLowerCase() === cell('unit').toLowerCase());
  const asShown = unit && stored !== undefined && formatStored(stored, field.scale(unit.units));
  if (asShown && Number(asShown) === readDecimal(shown))
    return { [field.key]: stored, ...unit.keptAs };
  return shown ? valuesIn(measure, shown, () => unit?.word ?? cell('unit')) : {};
}

/** Reads the app's own export: every type, held only to the limits of stored records. */
export function ownRowReader({ rows }: Sheet, columns: OwnColumns, ask: Ask): RowReader {
  // A spreadsheet may have rewritten the dates and times in its own way.
  const readDay = dayReader(ask, '', rows, (row) => cellOf(row, columns.date));
  const dateOf = remembering((cell) => splitMoment(cell).date);
  const timeOf = remembering(readTimeCell);
  // What cannot be read is passed on as it is, for the schema to refuse.
  const keyOf = remembering(
    (cell) =>
      FILE_WORDS.find(([, word]) => plainWords(word) === plainWords(cell))?.[0] ??
      (cell || undefined),
  );

  function read(row: Row): Outcome {
    const cell = (name: CsvColumn): string => cellOf(row, columns[name]);
    const written = (name: CsvColumn): string => row.cells[columns[name] ?? -1] ?? '';
    // Spaces at the ends of a note are its own, unless an editor has padded every cell.
    const text = (name: CsvColumn): string =>
      withoutFormulaGuard(written('time') === cell('time') ? written(name) : cell(name));
    const number = (name: CsvColumn): unknown =>
      readDecimal(cell(name)) ?? (cell(name) || undefined);

    const type = keyOf(cell('type'));
    const measure = MEASURES.find((one) => one.type === type);
    if (!measure) return { problem: `${cite(cell('type'))} is not a type of reading` };
    const dated = readDay(dateOf(cell('date')), row);
    if ('problem' in dated) return dated;
    const time = timeOf(cell('time'));
    if (!time) return { problem: `${cite(cell('time'))} is not a time` };
    const main = mainValue(measure, cell);
    if ('problem' in main) return main;

    const offset = readOffset(cell('utc_offset'));
    const pastMinute = Math.floor(readDecimal(cell('milliseconds')) ?? 0) % MINUTE_MS;
    const instant = instantOf(dated.day, { ...time, offset });
    const units = unitsOf({ values: main }, STORED_UNITS);
    const further = furtherNumbers(measure.type, units).map(({ column, key, scale }) => {
      const amount = number(column);
      return [key, typeof amount === 'number' ? scale.toStored(amount) : amount];
    });
    const reading = {
      ...UNSTORED,
      type,
      takenAt: toZonedTime(instant + (instant % MINUTE_MS ? 0 : pastMinute), offset),
      values: {
        ...Object.fromEntries(further),
        ...main,
        kind: text('insulin_kind'),
        foodIds: splitList(text('foods')),
      },
      context: keyOf(cell('context')),
      meal: keyOf(cell('meal')),
      hoursAfter: number('hours_after'),
      note: text('note'),
      tags: splitList(text('tags')),
    };
    // The schema's own messages come first; this stands in for zod's.
    const { data: entry, error } = readingSchema.safeParse(reading, {
      error: ({ path = [] }) => `Its ${plainWords(String(path.at(-1)))} cannot be read`,
    });
    return entry ? { line: row.line, entry } : { problem: error.issues[0]?.message ?? '' };
  }

  return (row) => [read(row)];
}
