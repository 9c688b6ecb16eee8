import { sql, type RawBuilder } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { Meal } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { readingFromRow, type ReadingRow } from '@/features/readings/infrastructure/readingTable';
import {
  CROWDED,
  daySpans,
  readingsWithin,
  subtotalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import type { Db } from '@/shared/db/tables';
import { HOUR_MS } from '@/shared/utils/days';

import { MAX_PAIR_HOURS, MEAL_ORDER, type MealPair, type MealRise } from '../domain/mealRise';

const EARLIER_MEAL = sql`iif(earlier.context = 'fasting', 'breakfast', earlier.meal)`;

/**
 * Pairs each matching after-meal reading with the last fasting or before-meal one shortly before
 * it, unless they name different meals. Of two readings after one meal, the later counts.
 */
function pairsSql(db: Db, owner: Owner, filter: ReadingFilter): RawBuilder<unknown> {
  const wanted: ReadingFilter = { ...filter, contexts: ['afterMeal'] };
  // That many in a day are a trace that was labelled in bulk, not tests after meals.
  const spans = sql`${daySpans(subtotalsSql(db, owner, 'glucose', wanted))} having sum(count) <= ${CROWDED}`;
  const afterMeals = readingsWithin(owner, 'glucose', wanted, spans);
  // Naming the days lets the index go straight to those hours, also across midnight.
  const earlierKey = sql`
    select rowKey from readings as earlier indexed by readingsByType
    where earlier.profileId = later.profileId and earlier.type = later.type
      and earlier.day in (later.day, date(later.day, '-1 day'))
      and earlier.instant between later.instant - ${MAX_PAIR_HOURS * HOUR_MS} and later.instant - 1
      and earlier.context in ('fasting', 'beforeMeal') and coalesce(${EARLIER_MEAL} = later.meal, true)
    order by earlier.day desc, earlier.instant desc limit 1`;
  return sql`(
    select coalesce(last.meal, ${EARLIER_MEAL}) as meal, last.rowKey, earlier.amount as "before", last.amount as "after"
    from (
      select (${earlierKey}) as earlierKey, max(instant), rowKey, meal, amount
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
