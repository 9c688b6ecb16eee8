import type { SugarContext } from '@/features/readings/domain/reading';
import {
  formatInUnit,
  formatWithUnit,
  withUnit,
  type Scale,
} from '@/features/readings/domain/scale';
import type { Summary } from '@/features/readings/domain/summary';
import { roundTo } from '@/shared/utils/numbers';

const MIN_FOR_DEVIATION = 30;

export interface ContextFigures {
  context: SugarContext;
  summary: Summary;
  /** The same context's average in the period before, in mg/dL. */
  previousAverage?: number;
}

/** The difference of two stored averages as they are shown, so that the person's own sum agrees. */
export function shownChange(from: number, to: number, scale: Scale): number {
  const shown = (stored: number): number => roundTo(scale.fromStored(stored), scale.decimals);
  return roundTo(shown(to) - shown(from), scale.decimals);
}

export const formatSize = (change: number, scale: Scale): string =>
  withUnit(formatInUnit(Math.abs(change), scale), scale.unit);

/** "6 mg/dL lower than the week before". Undefined unless both periods have a number. */
export function describeChange(
  { summary, previousAverage }: ContextFigures,
  scale: Scale,
  periodName: string,
): string | undefined {
  if (previousAverage === undefined || !summary.numbers) return undefined;
  const change = shownChange(previousAverage, summary.numbers.average.amount, scale);
  if (change === 0) return `the same as the ${periodName} before`;
  return `${formatSize(change, scale)} ${change > 0 ? 'higher' : 'lower'} than the ${periodName} before`;
}

/** With fewer readings the spread says more about chance than about the person. */
export function describeDeviation(
  { measured, numbers }: Summary,
  scale: Scale,
): string | undefined {
  return numbers && measured >= MIN_FOR_DEVIATION
    ? `Standard deviation ${formatWithUnit(numbers.deviation, scale)}`
    : undefined;
}
