import { roundTo } from '@/shared/utils/numbers';

export const GI_BANDS = { low: 'Low GI', medium: 'Medium GI', high: 'High GI' };

export interface Food {
  /** Meals store it, so it never changes. */
  id: string;
  /** Meals store the names for searching, so a change needs a migration; see `refoldReadings`. */
  name: string;
  otherNames: string[];
  region: string;
  portion: string;
  /** Total carbohydrate in one portion, fibre included. */
  carbsG: number;
  giBand: keyof typeof GI_BANDS;
  giEstimated: boolean;
  /** Where the carbs come from: USDA's FNDDS, or else the ingredients behind an estimate. */
  fnddsCode?: string;
  estimatedFrom?: string;
}

/** "18.5 g carbs" or "About 40 g carbs (estimate)". */
export const describeCarbs = ({ carbsG, estimatedFrom }: Food): string =>
  estimatedFrom ? `About ${carbsG} g carbs (estimate)` : `${carbsG} g carbs`;

export const describeGi = ({ giBand, giEstimated }: Food): string =>
  `${GI_BANDS[giBand]}${giEstimated ? ' (estimate)' : ''}`;

/** "Rice, white" as it is said, and as it becomes a tag: "white rice". */
export const everydayName = ({ name }: Food): string =>
  name.toLowerCase().split(', ').reverse().join(' ');

/** Whatever the food is called, its everyday name first. */
export const namesOf = (food: Food): string[] => [everydayName(food), ...food.otherNames];

/** As many as a stored meal can hold. */
export const MAX_PORTIONS = 200;

export interface Serving {
  id: string;
  /** Unset for an id from another version's list. */
  food?: Food;
  portions: number;
}

/** A meal repeats a food's id once for each portion. */
export function servingsOf(foods: readonly Food[], foodIds: readonly string[]): Serving[] {
  return [...new Set(foodIds)].map((id) => ({
    id,
    food: foods.find((food) => food.id === id),
    portions: foodIds.filter((other) => other === id).length,
  }));
}

export function withoutPortion(foodIds: readonly string[], id: string): string[] {
  const last = foodIds.lastIndexOf(id);
  return foodIds.filter((_, index) => index !== last);
}

/** Undefined when the meal holds no listed food, which is not the same as 0 g. */
export function totalCarbs(foods: readonly Food[], foodIds: readonly string[]): number | undefined {
  const amounts = servingsOf(foods, foodIds).flatMap(({ food, portions }) =>
    food ? [food.carbsG * portions] : [],
  );
  if (amounts.length === 0) return undefined;
  return roundTo(
    amounts.reduce((sum, amount) => sum + amount),
    1,
  );
}
