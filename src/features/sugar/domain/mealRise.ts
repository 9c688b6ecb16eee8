import { MEALS, type Meal } from '@/features/readings/domain/reading';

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
