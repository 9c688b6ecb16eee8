import type { Category } from './category';
import { ALWAYS, type Rule } from './rules';
import { formatInUnit, withUnit, type Scale } from './scale';

/** Categories from the lowest up; each starts at `from`, in the stored unit. */
export type Ladder = readonly [
  { category: Category; from?: undefined },
  ...{ category: Category; from: number }[],
];

/** A category with its range in words, such as "70–99 mg/dL". */
export interface Band {
  category: Category;
  range: string;
}

export function ladderRules(ladder: Ladder): Rule<Category>[] {
  return ladder.map(({ category }, index) => {
    const next = ladder[index + 1]?.from;
    return { when: next === undefined ? ALWAYS : ['amount', '<', next], then: category };
  });
}

/** The first number that the scale can show at or above a stored threshold. */
export function firstShownFrom(threshold: number, scale: Scale): number {
  const steps = 10 ** scale.decimals;
  return Math.ceil(scale.fromStored(threshold) * steps - 1e-7) / steps;
}

export const lastShownBelow = (threshold: number, scale: Scale): number =>
  firstShownFrom(threshold, scale) - 10 ** -scale.decimals;

export function ladderBands(ladder: Ladder, scale: Scale): Band[] {
  const first = (threshold: number): string =>
    formatInUnit(firstShownFrom(threshold, scale), scale);
  const last = (threshold: number): string => formatInUnit(lastShownBelow(threshold, scale), scale);
  return ladder.flatMap(({ category, from }, index) => {
    const next = ladder[index + 1]?.from;
    if (from === undefined) {
      return next === undefined
        ? []
        : [{ category, range: `below ${withUnit(first(next), scale.unit)}` }];
    }
    if (next === undefined)
      return [{ category, range: `${withUnit(first(from), scale.unit)} or more` }];
    if (first(from) === first(next)) return [];
    const span = first(from) === last(next) ? first(from) : `${first(from)}–${last(next)}`;
    return [{ category, range: withUnit(span, scale.unit) }];
  });
}
