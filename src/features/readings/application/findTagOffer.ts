import { sql } from 'kysely';

import { everydayName } from '@/features/foods/domain/food';
import { foodsIn } from '@/features/foods/infrastructure/foods';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

import type { Meal } from '../domain/reading';
import type { TagOffer } from '../domain/tagOffer';
import { tagsProblem, tidyTags } from '../domain/tags';
import { MEAL_BEFORE, READING_BEFORE } from '../infrastructure/beforeMealSql';
import { readingsAt } from '../infrastructure/readingQueries';

/** The foods and tags for an after-meal reading that is taken at this moment, if there are any. */
export async function findTagOffer(
  db: Db,
  profileId: string,
  { day, instant, meal }: { day: Day; instant: number; meal?: Meal },
): Promise<TagOffer | undefined> {
  const rowKeys = sql`
    select found.rowKey
    from (select ${profileId} as profileId, ${day} as day, ${instant} as instant, ${meal ?? null} as meal) as later
      cross join readings as found
    where found.rowKey in (${MEAL_BEFORE} union all select (${READING_BEFORE}))`;
  const before = await readingsAt(db, rowKeys, true);
  const meals = before.filter(({ type }) => type === 'meal');
  const foods = foodsIn(meals.flatMap(({ values }) => values.foodIds ?? [])).map(everydayName);
  // A restored tag can be longer than the form accepts.
  const tags = before.flatMap((reading) => reading.tags).filter((tag) => !tagsProblem([tag]));
  const source = meals[0] ?? before[0];
  if (!source || foods.length + tags.length === 0) return undefined;
  return {
    tags: tidyTags([...foods, ...tags]),
    hasFoods: foods.length > 0,
    from: source.type === 'meal' ? 'meal' : 'reading',
    takenAt: source.takenAt,
  };
}
