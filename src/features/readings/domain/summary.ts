import type { Category, Danger, Standing } from './category';
import type { SugarTiming } from './reading';

/** A number in its stored unit, with the diastolic beside it for pressure. */
export interface Amounts {
  amount: number;
  secondAmount?: number;
}

/** The figures of some readings of one type that hold whatever the targets are. */
export interface PlainSummary {
  /** HI and LO are counted here and in the categories, and in none of the numbers. */
  count: number;
  /** How many of the readings have a number. */
  measured: number;
  offScale: { HI: number; LO: number };
  /** Unset when no reading has a number. */
  numbers?: {
    average: Amounts;
    /** For pressure, the readings with the lowest and highest systolic. */
    lowest: Amounts;
    highest: Amounts;
    sum: number;
    /** The sample standard deviation; 0 for one reading. */
    deviation: number;
  };
}

export interface Summary extends PlainSummary {
  categories: Partial<Record<Category, number>>;
  standings: Record<Standing, number>;
  /** How many readings called for the critical banner, at either end. */
  dangers: Record<Danger, number>;
}

/** One line of a table of figures: a sugar context, a time of day, a kind of insulin, or all. */
export interface Part {
  key: string;
  label: string;
  summary: Summary;
  /** For sugar: what decides its target. */
  timing?: SugarTiming;
  /** For pressure: the average pulse, and how many readings were below 90/60. */
  pulse?: number;
  lowPressures?: number;
}

export interface Breakdown {
  all: Part;
  /** Only those that have readings. */
  parts: Part[];
}

export const ALL = { key: 'all', label: 'All' };

/** What SQLite adds up for some readings. */
export interface PlainSubtotal {
  offScale: 'HI' | 'LO' | null;
  count: number;
  measured: number;
  sum: number;
  squares: number;
  secondSum: number | null;
  /** See `PAIR_BASE`. */
  lowest: number | null;
  highest: number | null;
}

/** Of readings that share a category and a standing. */
export interface Subtotal extends PlainSubtotal {
  category: Category;
  standing: Standing | null;
  danger: Danger | null;
}

/** A pair travels through min and max as amount × PAIR_BASE + second, which keeps it together. */
export const PAIR_BASE = 1000;

export const unpackAmounts = (packed: number, paired: boolean): Amounts =>
  paired
    ? { amount: Math.floor(packed / PAIR_BASE), secondAmount: packed % PAIR_BASE }
    : { amount: packed };

const countWhere = <Row extends PlainSubtotal, Key extends keyof Row>(
  subtotals: readonly Row[],
  key: Key,
  value: Row[Key],
): number => subtotals.reduce((sum, row) => sum + (row[key] === value ? row.count : 0), 0);

export function plainSummaryOf(subtotals: readonly PlainSubtotal[]): PlainSummary {
  const total = (of: (subtotal: PlainSubtotal) => number | null): number =>
    subtotals.reduce((sum, subtotal) => sum + (of(subtotal) ?? 0), 0);
  const measured = total((subtotal) => subtotal.measured);
  const summary: PlainSummary = {
    count: total((subtotal) => subtotal.count),
    measured,
    offScale: {
      HI: countWhere(subtotals, 'offScale', 'HI'),
      LO: countWhere(subtotals, 'offScale', 'LO'),
    },
  };
  if (measured === 0) return summary;

  const paired = subtotals.some(({ secondSum }) => secondSum !== null);
  const unpack = (packed: number): Amounts => unpackAmounts(packed, paired);
  const sum = total((subtotal) => subtotal.sum);
  const spread = Math.max(0, total(({ squares }) => squares) - sum ** 2 / measured);
  summary.numbers = {
    average: {
      amount: sum / measured,
      secondAmount: paired ? total(({ secondSum }) => secondSum) / measured : undefined,
    },
    lowest: unpack(Math.min(...subtotals.map(({ lowest }) => lowest ?? Infinity))),
    highest: unpack(Math.max(...subtotals.map(({ highest }) => highest ?? -Infinity))),
    sum,
    deviation: measured > 1 ? Math.sqrt(spread / (measured - 1)) : 0,
  };
  return summary;
}

export function summaryOf(subtotals: readonly Subtotal[]): Summary {
  const categories: Summary['categories'] = {};
  for (const { category, count } of subtotals)
    categories[category] = (categories[category] ?? 0) + count;
  return {
    ...plainSummaryOf(subtotals),
    categories,
    standings: {
      below: countWhere(subtotals, 'standing', 'below'),
      within: countWhere(subtotals, 'standing', 'within'),
      above: countWhere(subtotals, 'standing', 'above'),
    },
    dangers: {
      low: countWhere(subtotals, 'danger', 'low'),
      high: countWhere(subtotals, 'danger', 'high'),
    },
  };
}
