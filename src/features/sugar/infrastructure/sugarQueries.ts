import { sql } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { SugarContext, SugarSlot } from '@/features/readings/domain/reading';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import { CONTEXT } from '@/features/readings/infrastructure/rulesSql';
import type { Db } from '@/shared/db/tables';
import { HOUR_MS } from '@/shared/utils/days';

import { MAX_PAIR_HOURS, MEAL_ORDER, type MealRise } from '../domain/mealRise';

export const onlySugar = (filter: ReadingFilter): ReadingFilter => ({
  ...filter,
  types: ['glucose'],
});

/** Much cheaper than a whole summary, which has to work out every reading's category. */
export async function averagesByContext(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<Map<SugarContext, number>> {
  const rows = await matchingReadings(db, owner, onlySugar(filter))
    .select([CONTEXT.$castTo<SugarContext>().as('name'), sql<number>`avg(amount)`.as('average')])
    .where('amount', 'is not', null)
    .groupBy(sql`1`)
    .execute();
  return new Map(rows.map(({ name, average }) => [name, average]));
}

/** Each combination of context and hours after a meal that the readings have. */
export async function slotsInUse(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<SugarSlot[]> {
  const rows = await matchingReadings(db, owner, onlySugar(filter))
    .select([
      CONTEXT.$castTo<SugarContext>().as('context'),
      sql<1 | 2 | null>`hoursAfter`.as('hoursAfter'),
    ])
    .distinct()
    .execute();
  return rows.map(({ context, hoursAfter }) => ({ context, hoursAfter: hoursAfter ?? undefined }));
}

const EARLIER_MEAL = sql`iif(earlier.context = 'fasting', 'breakfast', earlier.meal)`;

/**
 * Pairs each matching after-meal reading with the last fasting or before-meal one shortly before
 * it, unless they name different meals. Of two readings after one meal, the later counts.
 */
export async function mealRises(db: Db, owner: Owner, filter: ReadingFilter): Promise<MealRise[]> {
  const afterMeals = matchingReadings(db, owner, onlySugar({ ...filter, contexts: ['afterMeal'] }));
  // Naming the days lets the index go straight to those hours, also across midnight.
  const { rows } = await sql<MealRise>`
    with pairs as (
      select (
          select rowKey from readings as earlier indexed by readingsByType
          where earlier.profileId = later.profileId and earlier.type = later.type
            and earlier.day in (later.day, date(later.day, '-1 day'))
            and earlier.instant between later.instant - ${MAX_PAIR_HOURS * HOUR_MS} and later.instant - 1
            and earlier.context in ('fasting', 'beforeMeal') and coalesce(${EARLIER_MEAL} = later.meal, true)
          order by earlier.day desc, earlier.instant desc limit 1
        ) as earlierKey, max(instant), meal, amount
      from ${afterMeals.selectAll()} as later group by 1)
    select coalesce(pairs.meal, ${EARLIER_MEAL}) as meal, count(*) as pairs,
      avg(earlier.amount) as "before", avg(pairs.amount) as "after"
    from pairs cross join readings as earlier on earlier.rowKey = pairs.earlierKey
    where earlier.amount is not null and pairs.amount is not null group by 1`.execute(db);
  return MEAL_ORDER.flatMap((meal) => rows.filter((row) => row.meal === meal));
}
