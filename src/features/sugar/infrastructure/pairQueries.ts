import { sql, type RawBuilder } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { Meal } from '@/features/readings/domain/reading';
import { EARLIER_MEAL, READING_BEFORE } from '@/features/readings/infrastructure/beforeMealSql';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { readingFromRow, type ReadingRow } from '@/features/readings/infrastructure/readingTable';
import {
  CROWDED,
  daySpans,
  readingsWithin,
  subtotalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import type { Db } from '@/shared/db/tables';

import { MEAL_ORDER, type MealPair, type MealRise } from '../domain/mealRise';

/**
 * Pairs each matching after-meal reading with the last fasting or before-meal one shortly before
 * it, unless they name different meals. Of two readings after one meal, the later counts.
 */
export function pairsSql(db: Db, owner: Owner, filter: ReadingFilter): RawBuilder<unknown> {
  const wanted: ReadingFilter = { ...filter, contexts: ['afterMeal'] };
  // That many in a day are a trace that was labelled in bulk, not tests after meals.
  const spans = sql`${daySpans(subtotalsSql(db, owner, 'glucose', wanted))} having sum(count) <= ${CROWDED}`;
  const afterMeals = readingsWithin(owner, 'glucose', wanted, spans);
  return sql`(
    select coalesce(last.meal, ${EARLIER_MEAL}) as meal, last.rowKey, earlier.amount as "before", last.amount as "after"
    from (
      select (${READING_BEFORE}) as earlierKey, max(instant), rowKey, meal, amount
      from ${afterMeals} as later group by 1
    ) as last cross join readings as earlier on earlier.rowKey = last.earlierKey
    where earlier.amount is not null and last.amount is not null)`;
}

export async function mealRises(db: Db, owner: Owner, filter: ReadingFilter): Promise<MealRise[]> {
  const { rows } = await sql<MealRise>`
    select meal, count(*) as pairs, avg("before") as "before", avg("after") as "after"
    from ${pairsSql(db, owner, filter)} group by meal`.execute(db);
  return MEAL_ORDER.flatMap((meal) => rows.filter((row) => row.meal === meal));
}

/** The newest pairs of one meal. */
export async function mealPairs(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
  meal: Meal | null,
  limit: number,
): Promise<MealPair[]> {
  const { rows } = await sql<ReadingRow & Omit<MealPair, 'reading'>>`
    select "before", "after", readings.*
    from ${pairsSql(db, owner, filter)} as pairs cross join readings on readings.rowKey = pairs.rowKey
    where pairs.meal is ${meal} order by day desc, instant desc limit ${limit}`.execute(db);
  return rows.map((row) => ({
    before: row.before,
    after: row.after,
    reading: readingFromRow(row),
  }));
}
