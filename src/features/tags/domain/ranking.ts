import { CONTEXTS, type OffScale, type SugarTiming } from '@/features/readings/domain/reading';
import type { Amounts } from '@/features/readings/domain/summary';

/** A tag on fewer readings than this is not ranked. */
export const MIN_RANKED = 3;

/** What tags can be ranked by, in the order in which the screen looks for one to start with. */
export const MEASURES = {
  afterMeal: CONTEXTS.afterMeal,
  rise: 'Rise after meal',
  fasting: CONTEXTS.fasting,
  beforeMeal: CONTEXTS.beforeMeal,
  bedtime: CONTEXTS.bedtime,
  random: CONTEXTS.random,
  bp: 'Blood pressure',
};
export type Measure = keyof typeof MEASURES;

/** The readings that a measure is taken from. */
export function subjectOf(measure: Measure): { type: 'glucose' | 'bp' } & SugarTiming {
  if (measure === 'bp') return { type: 'bp' };
  return { type: 'glucose', context: measure === 'rise' ? 'afterMeal' : measure };
}

/** Of some readings, or of their rises, in stored units. */
export interface Spread {
  /** HI and LO included. */
  count: number;
  above: number;
  below: number;
  offScale: Record<OffScale, number>;
  /** Unset when no reading has a number. For pressure, the ends go by the systolic. */
  numbers?: Record<'average' | 'lowest' | 'highest', Amounts>;
}

export interface RankedTag extends Spread {
  key: string;
  name: string;
}

export interface Ranking {
  measure: Measure;
  /** With or without a tag. */
  all: Spread;
  /** The highest average first. */
  tags: RankedTag[];
  /** How many more tags have too few readings. */
  unranked: number;
}

/** A tag with nothing but HI comes before any number, and one with nothing but LO after. */
const height = ({ numbers, offScale }: Spread): number =>
  numbers?.average.amount ?? (offScale.HI > 0 ? Number.MAX_VALUE : -Number.MAX_VALUE);

export const highestFirst = (a: RankedTag, b: RankedTag): number =>
  height(b) - height(a) || b.count - a.count || (a.key < b.key ? -1 : 1);
