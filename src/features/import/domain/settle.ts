import { SUGAR_SCALES } from '@/features/readings/domain/scale';

import { readDate, splitMoment, type DayOrder, type WrittenDate } from './cells/dateCell';
import { holdsNothing, readSugarCell, unitIn, type FileUnit } from './cells/sugarCell';
import type { Layout } from './layout';
import type { RemarksReader } from './remarks';
import { cellOf } from './rows';
import type { Sheet } from './sheet';
import { remembering } from './words/phrases';

/** Something that the whole file shares. `settled` is unset where the file cannot say. */
export interface Inference<Value> {
  settled?: Value;
  options: Value[];
}

export type DayOrderInference = Inference<DayOrder> & { example: string; days: WrittenDate };

/** Undefined where the order makes no difference, as with 2026-03-04 or 4 March. */
export function settleDayOrder(
  cells: Iterable<string>,
  heading: string,
): DayOrderInference | undefined {
  const texts = new Set<string>();
  for (const cell of cells) texts.add(splitMoment(cell).date);
  const dates = [...texts]
    .map((text) => ({ text, days: readDate(text) }))
    .filter(
      ({ days }) =>
        days.dayFirst !== days.monthFirst || (days.yearFirst && days.yearFirst !== days.dayFirst),
    );
  const example =
    dates.find(
      ({ days }) => days.dayFirst && days.monthFirst && days.dayFirst !== days.monthFirst,
    ) ?? dates[0];
  if (!example) return undefined;

  const short = dates.flatMap(({ days }) => days.yearFirst ?? []);
  const variety = (from: number, to: number): number =>
    new Set(short.map((day) => day.slice(from, to))).size;
  // In 26-03-13 the year is at whichever end changes less.
  const mayStartWithYear = variety(0, 4) < variety(8, 10);
  const options: DayOrder[] = ['dayFirst', 'monthFirst'];
  if (short.length > 0) options.push('yearFirst');

  const yearLast = dates.filter(({ days }) => days.dayFirst ?? days.monthFirst);
  const possible = options.filter((order) =>
    order === 'yearFirst' ? mayStartWithYear : yearLast.every(({ days }) => days[order]),
  );
  const spelled = (
    [
      ['yearFirst', /(yy|jj|aa)\W?mm\W?(dd|tt|jj)/i],
      ['dayFirst', /(dd|tt|jj|дд)\W?(mm|мм)/i],
      ['monthFirst', /mm\W?dd/i],
    ] as const
  ).find(([, pattern]) => pattern.test(heading))?.[0];
  const alike =
    yearLast.every(({ days }) => days.dayFirst === days.monthFirst) && !mayStartWithYear;
  const settled =
    possible.length === 1 || alike ? possible[0] : possible.find((order) => order === spelled);
  return { settled, options, example: example.text, days: example.days };
}

export type UnitInference = Inference<FileUnit>;

// One typing slip in twenty does not make a file mixed; such rows are reported one by one.
const AGREEMENT = 0.95;
// Sugar that is mostly under this is written in g/L, or is not sugar.
const LOWEST_USUAL_MMOL = 3;

function unitOfAmounts(amounts: readonly number[]): FileUnit | undefined {
  const count = (holds: (amount: number) => boolean): number => amounts.filter(holds).length;
  const { mgdl, mmol } = SUGAR_SCALES;
  const onlyMmol = count((amount) => amount < mgdl.min);
  const onlyMgdl = count((amount) => amount > mmol.max && amount <= mgdl.max);
  const decimals = count((amount) => amount >= mgdl.min && amount <= mmol.max && amount % 1 > 0);
  const evidence = onlyMmol + decimals + onlyMgdl;
  if (evidence === 0) return undefined;
  if (onlyMgdl >= AGREEMENT * evidence) return 'mgdl';
  const usual = count((amount) => amount < LOWEST_USUAL_MMOL) * 2 < amounts.length;
  return usual && onlyMmol + decimals >= AGREEMENT * evidence ? 'mmol' : undefined;
}

/** The unit of the values whose row names none. Undefined where there are none, or each column has its own. */
export function settleUnit(
  { rows, title }: Sheet,
  { sugar }: Layout,
  readRemarks: RemarksReader,
): UnitInference | undefined {
  const read = remembering(readSugarCell);
  const headingUnits = new Set(sugar.flatMap(({ headingUnit }) => headingUnit ?? []));
  const named = new Set<FileUnit | undefined>(headingUnits);
  const unitOfCell = remembering(unitIn);
  const amounts: number[] = [];
  let needed = false;
  for (const column of sugar) {
    const { at, headingUnit, unitAt, onlySugar } = column;
    for (const row of rows) {
      const text = cellOf(row, at);
      const cell = row.damage || holdsNothing(text) ? undefined : read(text);
      if (typeof cell?.amount !== 'number') continue;
      const unitText = cellOf(row, unitAt);
      if (cell.unit ?? unitText) named.add(cell.unit ?? unitOfCell(unitText));
      else if (headingUnit) needed ||= headingUnits.size === 1;
      else if (onlySugar || !('notSugar' in readRemarks(row, column))) amounts.push(cell.amount);
    }
  }
  if (!needed && amounts.length === 0) return undefined;

  named.add(unitIn(title));
  named.delete(undefined);
  const [only] = headingUnits.size === 1 ? headingUnits : named.size === 1 ? named : [];
  return {
    settled: only ?? unitOfAmounts(amounts),
    options: ['mgdl', 'mmol', 'gramsPerLitre'],
  };
}

/** True for a sheet that writes each date once, on the first of that day's rows. */
export function writesDatesOnce({ rows }: Sheet, { sugar }: Layout): boolean {
  const [column] = sugar;
  if (!column) return false;
  const dates = rows.filter((row) => !holdsNothing(cellOf(row, column.at))).map(column.dateOf);
  const written = dates.filter(Boolean);
  const blanks = dates.length - written.length;
  return (
    blanks >= Math.max(2, dates.length / 4) &&
    new Set(written).size === written.length &&
    written.every((date) => !splitMoment(date).time)
  );
}
