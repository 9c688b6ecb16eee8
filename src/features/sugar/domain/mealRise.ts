import { MEALS, type Meal } from '@/features/readings/domain/reading';
import {
  formatInUnit,
  formatStored,
  formatWithUnit,
  withUnit,
  type Scale,
} from '@/features/readings/domain/scale';

import { shownChange } from './contextFigures';

/** A reading longer than this before an after-meal one belongs to another meal. */
export const MAX_PAIR_HOURS = 4;

/** The before-and-after pairs of one meal. Averages are in mg/dL. */
export interface MealRise {
  /** Null where neither reading names the meal. */
  meal: Meal | null;
  pairs: number;
  before: number;
  after: number;
}

export const MEAL_ORDER = [...(Object.keys(MEALS) as Meal[]), null];

/** "Average rise 48 mg/dL, from 102 to 150 mg/dL". */
export function describeRise({ pairs, before, after }: MealRise, scale: Scale): string {
  const change = shownChange(before, after, scale);
  const [rise, fall] = pairs === 1 ? ['Rise', 'Fall'] : ['Average rise', 'Average fall'];
  const size = withUnit(formatInUnit(Math.abs(change), scale), scale.unit);
  return `${change < 0 ? fall : rise} ${size}, from ${formatStored(before, scale)} to ${formatWithUnit(after, scale)}`;
}
