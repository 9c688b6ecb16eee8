import { sql, type RawBuilder } from 'kysely';

import { HOUR_MS } from '@/shared/utils/days';

import { MAX_HOURS_AFTER_MEAL, type ReadingType } from '../domain/reading';

// These fragments find what came before an after-meal reading, which they know as `later`.

export const EARLIER_MEAL = sql`iif(earlier.context = 'fasting', 'breakfast', earlier.meal)`;

/** Naming the days lets the index go straight to those hours, also across midnight. */
const shortlyBefore = (type: ReadingType): RawBuilder<unknown> => sql`
  readings as earlier indexed by readingsByType
  where earlier.profileId = later.profileId and earlier.type = ${sql.lit(type)}
    and earlier.day in (later.day, date(later.day, '-1 day'))
    and earlier.instant between later.instant - ${sql.lit(MAX_HOURS_AFTER_MEAL * HOUR_MS)} and later.instant
    and coalesce(${EARLIER_MEAL} = later.meal, true)`;

/** The row key of the last fasting or before-meal reading, unless it names another meal. */
export const READING_BEFORE = sql`
  select rowKey from ${shortlyBefore('glucose')}
    and earlier.instant < later.instant and earlier.context in ('fasting', 'beforeMeal')
  order by earlier.day desc, earlier.instant desc limit 1`;

/** The row keys of the last meal entry and of any in the hour before it, such as a first course. */
export const MEAL_BEFORE = sql`
  select rowKey from ${shortlyBefore('meal')}
    and earlier.instant >= (select max(instant) from ${shortlyBefore('meal')}) - ${sql.lit(HOUR_MS)}`;
