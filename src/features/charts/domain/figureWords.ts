import { describeDirection, directionOf, inPeriodBefore } from '@/features/readings/domain/change';
import { KINDS } from '@/features/readings/domain/kinds';
import { LOW_PRESSURE_WORDS } from '@/features/readings/domain/kinds/pressure';
import type { ReadingType } from '@/features/readings/domain/reading';
import { formatWithUnit, withUnit } from '@/features/readings/domain/scale';
import type { Amounts, Part, Summary } from '@/features/readings/domain/summary';
import { formatAmounts, mainScale } from '@/features/readings/domain/wording';
import { countOf, withCommas } from '@/shared/utils/numbers';
import { capitalise } from '@/shared/utils/text';

import type { FigureRow, Figures } from './figures';

export type Subject = Pick<Figures, 'type' | 'units'>;

export const TOO_FEW_POINTS = 'Add more readings to see a trend';

export const wasOrWere = (count: number): string => (count === 1 ? 'was' : 'were');

export const isDaily = (type: ReadingType): boolean => KINDS[type].toldAs === 'dayTotals';

/** "14 readings", or "5 days" where a summary is about days. */
export const countFor = (type: ReadingType, count: number): string =>
  countOf(count, isDaily(type) ? 'day' : 'reading');

/** "96 mg/dL", "28 units a day". A pair such as "128/82" needs no unit. */
export function amountsInWords(
  { type, units }: Subject,
  { amount, secondAmount }: Amounts,
): string {
  const unit = KINDS[type].pairedWith ? '' : mainScale(type, units).unit;
  const words = withUnit(formatAmounts(type, units, amount, secondAmount), unit);
  return isDaily(type) ? `${words} a day` : words;
}

/** "21 of 45". */
export const shareWithin = ({ standings, count }: Summary): string =>
  `${withCommas(standings.within)} of ${withCommas(count)}`;

/** "21 of 45 readings were within your target." Undefined where there is no target. */
export function withinSentence(
  type: ReadingType,
  { summary, target }: FigureRow,
): string | undefined {
  const { count, standings } = summary;
  if (standings.below + standings.within + standings.above === 0) return undefined;
  const name = target?.name ?? 'target';
  const share = `${standings.within > 0 ? `${withCommas(standings.within)} of` : 'none of the'} ${countFor(type, count)}`;
  if (isDaily(type)) {
    return count === 1
      ? `That day’s total ${standings.within > 0 ? 'reached' : 'was below'} ${name}.`
      : `You reached ${name} on ${share}.`;
  }
  const sideOfAll = (['below', 'within', 'above'] as const).find(
    (side) => standings[side] === count,
  );
  if (sideOfAll) {
    const all = ['That reading', 'Both readings'][count - 1] ?? `All ${countFor(type, count)}`;
    return `${all} ${wasOrWere(count)} ${sideOfAll} ${name}.`;
  }
  return `${capitalise(share)} ${wasOrWere(standings.within)} within ${name}.`;
}

// Fewer readings than this are a poor match for a period that has this many times more.
const FEW_TO_COMPARE = 5;

/** "down from 141/86 the month before". Undefined unless both periods have a number. */
export function describeChange(
  figures: Figures,
  { summary, before }: FigureRow,
): string | undefined {
  const [now, earlier] = [summary.numbers?.average, before?.summary.numbers?.average];
  if (!now || !earlier) return undefined;
  const direction = directionOf(earlier, now, mainScale(figures.type, figures.units));
  const count = before?.summary.measured ?? 0;
  const few = count < FEW_TO_COMPARE && summary.measured >= FEW_TO_COMPARE * count;
  const caution = few ? `, when you logged only ${countFor(figures.type, count)}` : '';
  return `${describeDirection(direction, amountsInWords(figures, earlier))} ${inPeriodBefore(figures.range)}${caution}`;
}

export function offScaleSentence({ offScale }: Summary): string | undefined {
  const shown = Object.entries(offScale)
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${word} ${['once', 'twice'][count - 1] ?? countOf(count, 'time')}`);
  if (shown.length === 0) return undefined;
  return `The meter showed ${shown.join(' and ')}. A reading without a number is counted, but left out of the averages.`;
}

export const lowPressureSentence = ({ lowPressures }: Part): string | undefined =>
  lowPressures
    ? `${countOf(lowPressures, 'reading')} ${wasOrWere(lowPressures)} ${LOW_PRESSURE_WORDS.toLowerCase()}.`
    : undefined;

// With fewer readings the spread says more about chance than about the person.
const FEWEST_FOR_DEVIATION = 30;

/** "How much readings vary (standard deviation): Fasting 20 mg/dL, After meal 35 mg/dL." */
export function deviationSentence(
  { type, units }: Subject,
  rows: readonly Part[],
): string | undefined {
  const spreads = rows.flatMap(({ label, summary: { measured, numbers } }) =>
    numbers && measured >= FEWEST_FOR_DEVIATION
      ? `${label} ${formatWithUnit(numbers.deviation, mainScale(type, units))}`
      : [],
  );
  return spreads.length > 0
    ? `How much readings vary (standard deviation): ${spreads.join(', ')}.`
    : undefined;
}
