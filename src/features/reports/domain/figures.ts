import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading, ReadingType } from '@/features/readings/domain/reading';
import { withUnit, type Units } from '@/features/readings/domain/scale';
import type { Amounts, Summary } from '@/features/readings/domain/summary';
import { formatAmounts, mainScale } from '@/features/readings/domain/wording';
import { countOf } from '@/shared/utils/numbers';

export interface TypeFigures {
  type: ReadingType;
  /** For water and steps it is about days and their totals, not about single entries. */
  summary: Summary;
  latest: LoggedReading;
  /** The person's, with HbA1c as it was last typed. */
  units: Units;
  /** What the categories would hide, such as "Below 90/60". */
  remarks: { remark: string; count: number }[];
}

export type Subject = Pick<TypeFigures, 'type' | 'units'>;

/** "14 readings", or "5 days" where a summary is about days. */
export const countFor = (type: ReadingType, count: number): string =>
  countOf(count, KINDS[type].perDay ? 'day' : 'reading');

/** "96 mg/dL". A pair such as "128/82" needs no unit. */
export function amountsInWords(
  { type, units }: Subject,
  { amount, secondAmount }: Amounts,
): string {
  const unit = KINDS[type].pairedWith ? '' : mainScale(type, units).unit;
  return withUnit(formatAmounts(type, units, amount, secondAmount), unit);
}
