import { shownChange } from '@/features/readings/domain/change';
import { MEALS, type LoggedReading, type Meal } from '@/features/readings/domain/reading';
import {
  formatInUnit,
  formatStored,
  formatWithUnit,
  withUnit,
  type Scale,
} from '@/features/readings/domain/scale';

/** Sugar before and after a meal, in mg/dL. */
interface Rise {
  before: number;
  after: number;
}

/** The averages of one meal's pairs. */
export interface MealRise extends Rise {
  /** Null where neither reading names the meal. */
  meal: Meal | null;
  pairs: number;
}

export interface MealPair extends Rise {
  /** The one after the meal. */
  reading: LoggedReading;
}

export const MEAL_ORDER = [...(Object.keys(MEALS) as Meal[]), null];

export const nameMeal = (meal: Meal | null): string => (meal ? MEALS[meal] : 'Unnamed meals');

/** "sugar rose by 48 mg/dL". */
export function describeRise({ before, after }: Rise, scale: Scale): string {
  const change = shownChange(before, after, scale);
  if (change === 0) return 'sugar stayed the same';
  return `sugar ${change < 0 ? 'fell' : 'rose'} by ${withUnit(formatInUnit(Math.abs(change), scale), scale.unit)}`;
}

/** "From 102 to 150 mg/dL". */
export const describeEnds = ({ before, after }: Rise, scale: Scale): string =>
  `From ${formatStored(before, scale)} to ${formatWithUnit(after, scale)}`;
