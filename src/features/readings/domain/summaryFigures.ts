import type { OffScale, ReadingType } from './reading';
import type { Units } from './scale';
import type { Amounts, PlainSummary } from './summary';
import { formatAmounts, mainScale } from './wording';

interface Shown {
  value: string;
  unit?: string;
}

/** A summary's numbers as they are shown. LO is lower and HI higher than any number. */
export function summaryFigures(
  type: ReadingType,
  units: Units,
  { numbers, offScale }: PlainSummary,
): Record<'average' | 'lowest' | 'highest', Shown> {
  const number = (amounts?: Amounts): Shown | undefined =>
    amounts && {
      value: formatAmounts(type, units, amounts.amount, amounts.secondAmount),
      unit: mainScale(type, units).unit,
    };
  const beyond = (end: OffScale): Shown | undefined =>
    offScale[end] > 0 ? { value: end } : undefined;
  const none = { value: '–' };
  return {
    average: number(numbers?.average) ?? none,
    lowest: beyond('LO') ?? number(numbers?.lowest) ?? beyond('HI') ?? none,
    highest: beyond('HI') ?? number(numbers?.highest) ?? beyond('LO') ?? none,
  };
}
