import { quoted } from '@/features/readings/domain/filterWords';
import { CONTEXTS, type SugarContext } from '@/features/readings/domain/reading';
import { withUnit, type Units } from '@/features/readings/domain/scale';
import type { Amounts } from '@/features/readings/domain/summary';
import { formatAmounts, mainScale } from '@/features/readings/domain/wording';
import { countOf } from '@/shared/utils/numbers';

/** Fewer readings than this on either side are counted but not averaged. */
const MIN_COMPARED = 3;

export const COMPARED_TYPES = ['glucose', 'bp'] as const;

export interface Side {
  /** Readings with a number. */
  count: number;
  /** Readings of HI or LO, which no average holds. */
  offScale: number;
  average?: Amounts;
}

/** Readings that are alike, split by whether they have a tag. */
export interface Comparison {
  type: (typeof COMPARED_TYPES)[number];
  context?: SugarContext;
  tagged: Side;
  others: Side;
}

export const groupName = ({ context }: Comparison): string =>
  context ? CONTEXTS[context] : 'Blood pressure';

/** Both averages, once each side has enough readings. */
export function averagesOf({ tagged, others }: Comparison): [Amounts, Amounts] | undefined {
  if (Math.min(tagged.count, others.count) < MIN_COMPARED) return undefined;
  return tagged.average && others.average && [tagged.average, others.average];
}

/** Gives both averages, or says why there are none yet. It never names a cause. */
export function describeComparison(comparison: Comparison, tag: string, units: Units): string {
  const { type, tagged, others } = comparison;
  const group = groupName(comparison);
  const withTag = `${countOf(tagged.count, 'reading')} with ${quoted(tag)}`;
  const without = `${countOf(others.count, 'reading')} without it`;
  const figures = averagesOf(comparison)?.map(({ amount, secondAmount }) =>
    withUnit(formatAmounts(type, units, amount, secondAmount), mainScale(type, units).unit),
  );
  return figures
    ? `${group}: ${withTag} averaged ${figures[0]}, and ${without} averaged ${figures[1]}.`
    : `${group}: you have ${withTag} and ${without}. A comparison needs ${MIN_COMPARED} of each.`;
}

/** Says what the averages leave out, if anything. */
export function describeOffScale({ tagged, others }: Comparison): string | undefined {
  const leftOut = [
    tagged.offScale > 0 && `${tagged.offScale} with the tag`,
    others.offScale > 0 && `${others.offScale} without the tag`,
  ].filter(Boolean);
  return leftOut.length > 0
    ? `HI and LO readings are left out: ${leftOut.join(' and ')}.`
    : undefined;
}
