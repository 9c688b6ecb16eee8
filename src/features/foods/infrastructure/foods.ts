import { servingsOf, type Food } from '../domain/food';
import foods from './foods.json';

export const FOODS = foods as readonly Food[];

/** A meal's foods, each once. An id from another version's list is left out. */
export const foodsIn = (foodIds: readonly string[] = []): Food[] =>
  servingsOf(FOODS, foodIds).flatMap(({ food }) => food ?? []);
