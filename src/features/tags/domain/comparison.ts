import { CONTEXTS, type SugarContext } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import type { Amounts } from '@/features/readings/domain/summary';
import { formatAmounts } from '@/features/readings/domain/wording';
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

/** "After meal, tagged ate out: 173 (3 readings); others: 131 (6)". It never names a cause. */
export function describeComparison(comparison: Comparison, tag: string, units: Units): string {
  const { type, tagged, others } = comparison;
  const start = `${groupName(comparison)}, tagged ${tag}:`;
  const count = countOf(tagged.count, 'reading');
  const otherCount = countOf(others.count, '', '').trim();
  const figures = averagesOf(comparison)?.map(({ amount, secondAmount }) =>
    formatAmounts(type, units, amount, secondAmount),
  );
  return figures
    ? `${start} ${figures[0]} (${count}); others: ${figures[1]} (${otherCount})`
    : `${start} ${count}; others: ${otherCount}. Comparing needs ${MIN_COMPARED} on each side.`;
}

/** Says what the averages leave out, if anything. */
export function describeOffScale({ tagged, others }: Comparison): string | undefined {
  const leftOut = [
    tagged.offScale > 0 && countOf(tagged.offScale, 'tagged reading'),
    others.offScale > 0 && countOf(others.offScale, 'other reading'),
  ].filter(Boolean);
  return leftOut.length > 0 ? `Leaves out ${leftOut.join(' and ')} of HI or LO.` : undefined;
}
