import { roundTo } from '@/shared/utils/numbers';
import { foldForSearch, searchWords } from '@/shared/utils/text';

export const GI_BANDS = { low: 'Low GI', medium: 'Medium GI', high: 'High GI' };

export interface Food {
  /** Meals store it, so it never changes. */
  id: string;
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

/** The foods that hold every word. One that is called exactly that comes first. */
export function searchFoods(foods: readonly Food[], query: string): Food[] {
  const words = searchWords(query);
  const phrase = words.join(' ');
  return foods
    .flatMap((food) => {
      const names = [food.name, ...food.otherNames].map(foldForSearch);
      const text = [...names, foldForSearch(food.region)].join('\n');
      if (!words.every((word) => text.includes(word))) return [];
      const rank = names.includes(phrase) ? 0 : names[0]?.startsWith(phrase) ? 1 : 2;
      return [{ food, rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ food }) => food);
}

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
