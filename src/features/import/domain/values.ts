import { checkNumber } from '@/features/readings/domain/entryChecks';
import { KINDS } from '@/features/readings/domain/kinds';
import type { NumberField } from '@/features/readings/domain/kinds/kind';
import type { ReadingEntry, ReadingValues } from '@/features/readings/domain/reading';
import { roundTo } from '@/shared/utils/numbers';

import { holdsNothing, readNumberCell, readOffScale, readUnit } from './cells/numberCell';
import type { Part, Series, Table } from './layout';
import { fitsUnit, readHeading, SUGAR, type FileUnit, type Measure } from './measures';
import { cite, type Fault } from './outcome';
import { cellOf, type Row } from './rows';
import { remembering } from './words/phrases';

// One typing slip in twenty does not make a column mixed; such rows are reported one by one.
const AGREEMENT = 0.95;
// Sugar that is mostly under this may be written in g/L.
const LOWEST_USUAL_MMOL = 3;
// No meter or sensor gives up between these, so ">200" is somebody's estimate.
const METER_RANGE_MGDL = { low: 40, high: 399 };

/** The only unit that the numbers fit. */
function unitOfAmounts({ measure, samples }: Part): string | undefined {
  const amounts = samples.flatMap((cell) => readNumberCell(cell)?.amount ?? []);
  const low = amounts.filter((amount) => amount < LOWEST_USUAL_MMOL);
  if (measure.id === SUGAR && low.length * 2 >= amounts.length) return undefined;
  const units = measure.units.filter(({ factor }) => factor === 1);
  const fitting = amounts.map((amount) => units.filter((unit) => fitsUnit(measure, amount, unit)));
  const votes = fitting.flatMap((some) => (some.length === 1 ? some : []));
  const shareOf = (unit: FileUnit): number =>
    votes.filter((one) => one === unit).length / votes.length;
  return units.find((unit) => shareOf(unit) >= AGREEMENT)?.word;
}

type Read = ReadingValues | Fault;

/** Holds a number to the same limits as one that is typed. */
function checked(field: NumberField, amount: number, unit: FileUnit): Read {
  const { decimals, typedDecimals = decimals } = field.scale(unit.units);
  if (typedDecimals === 0 && amount % 1 > 0) return { problem: 'It must be a whole number' };
  const result = checkNumber(field, roundTo(amount * unit.factor, 6), unit.units);
  return 'problem' in result ? result : { [field.key]: result.stored, ...unit.keptAs };
}

/** What one cell says. `unitOfColumn` is only called for a number that names no unit itself. */
export function valuesIn(measure: Measure, text: string, unitOfColumn: () => string): Read {
  const { id, field, pairedField } = measure;
  const [offScale, cell] = [id === SUGAR && readOffScale(text), readNumberCell(text)];
  if (offScale) return { offScale };
  if (!cell || (cell.second !== undefined && !pairedField))
    return { problem: 'It is not a number' };
  const word = cell.unit ?? unitOfColumn();
  const unit = measure.units.find((one) => one.word === word);
  if (!unit) return { problem: `${cite(word)} is not a unit for ${measure.label}` };

  const { max, decimals, toStored } = field.scale(unit.units);
  if (cell.beyond) {
    const mgdl = id === SUGAR ? toStored(cell.amount * unit.factor) : NaN;
    const beyond =
      cell.beyond === 'HI' ? mgdl >= METER_RANGE_MGDL.high : mgdl <= METER_RANGE_MGDL.low;
    return beyond ? { offScale: cell.beyond } : { problem: 'It is not an exact value' };
  }
  const thousands = cell.mayBeThousands && max > 1000;
  if (thousands && decimals > 0) return { problem: 'Leave out the thousands separator' };
  const first = checked(field, thousands ? Math.round(cell.amount * 1000) : cell.amount, unit);
  const second =
    pairedField && cell.second !== undefined && checked(pairedField, cell.second, unit);
  return { ...first, ...second };
}

type Reader<Result> = (row: Row) => Result | Fault | undefined;

function partReader(table: Table, part: Part): Reader<ReadingValues> {
  const { at, measure } = part;
  const heading = table.columns[at]?.heading ?? '';
  const words = measure.units.map(({ word }) => word);
  const [inHeading, inTitle] = [heading, table.title]
    .map((text) => readHeading(text).units.filter((word) => words.includes(word)))
    .map((named) => (named.length === 1 ? named[0] : undefined));
  let columnUnit = words.length === 1 ? words[0] : undefined;
  const askUnit = (): string =>
    (columnUnit ??= table.ask({
      key: `unit/${measure.type}/${inHeading}`,
      title: `Which unit is ${inHeading ? cite(heading) : KINDS[measure.type].label} in?`,
      hint: 'If you are not sure, look at the meter or the app that the numbers came from.',
      options: Object.fromEntries(words.map((word) => [word, word])),
      proposed: inHeading ?? inTitle ?? unitOfAmounts(part),
    }));

  const readerFor = remembering((unitCell) =>
    remembering((text) => {
      if (holdsNothing(text)) return undefined;
      const values = valuesIn(measure, text, () => readUnit(unitCell) ?? (unitCell || askUnit()));
      return 'problem' in values
        ? { problem: `${measure.label} ${cite(text)}. ${values.problem}` }
        : values;
    }),
  );
  // A column of units belongs to the numbers just before it.
  const ownerOf = (unitAt: number): number | undefined =>
    table.valueColumns.filter((one) => one < unitAt).at(-1) ?? table.valueColumns[0];
  const unitAt = table.columnsWith('unit').find((one) => ownerOf(one) === at);
  return (row) => readerFor(cellOf(row, unitAt))(cellOf(row, at));
}

type Measured = Pick<ReadingEntry, 'type' | 'values'>;

/** Reads a series' cells as one reading's values. */
export function valuesReader(table: Table, { type, parts }: Series): Reader<Measured> {
  const readers = parts.map((part) => partReader(table, part));
  const { fields, conflict } = KINDS[type];
  return (row) => {
    let values: ReadingValues | Fault = {};
    for (const read of readers) values = { ...values, ...read(row) };
    if ('problem' in values) return values;
    if (type === 'bp' && values.bpm !== undefined) {
      const { bpm, ...pressure }: ReadingValues = values;
      if (Object.keys(pressure).length === 0) return { type: 'heartRate', values };
      values = { ...pressure, pulse: bpm };
    }
    const lacking = fields.find(({ key, optional }) => !optional && !(key in values));
    if (values.offScale) return { type, values };
    const problem = lacking ? `${lacking.label} is missing` : conflict?.(values)?.message;
    return problem ? { problem } : { type, values };
  };
}
