import { sql, type RawBuilder } from 'kysely';

import { everydayName } from '@/features/foods/domain/food';
import { FOODS } from '@/features/foods/infrastructure/foods';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { PAIR_BASE, unpackAmounts, type Amounts } from '@/features/readings/domain/summary';
import { MEAL_BEFORE } from '@/features/readings/infrastructure/beforeMealSql';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { standingSql } from '@/features/readings/infrastructure/rulesSql';
import {
  daySpans,
  readingsWithin,
  subtotalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import { firstSpellingSql } from '@/features/readings/infrastructure/tagQueries';
import { pairsSql } from '@/features/sugar/infrastructure/pairQueries';
import type { Db } from '@/shared/db/tables';

import { subjectOf, type Measure, type RankedTag } from '../domain/ranking';

/** What to rank tags by, and among which readings. */
export interface RankingQuestion {
  measure: Measure;
  filter: Pick<ReadingFilter, 'from' | 'to' | 'tags'>;
}

type Sql = RawBuilder<unknown>;

/** The readings to rank by, each with its `figure`: its main number, or its rise. */
function measuredSql(db: Db, owner: Owner, { measure, filter }: RankingQuestion): Sql {
  const { type, context } = subjectOf(measure);
  const columns = sql`readings.rowKey, id, profileId, day, instant, readings.meal, tagKeys,
    foodsOffered, secondAmount, offScale, ${standingSql(owner.targets, [type])} as standing`;
  if (measure === 'rise') {
    return sql`select ${columns}, "after" - "before" as figure
      from ${pairsSql(db, owner, filter)} as pairs cross join readings on readings.rowKey = pairs.rowKey`;
  }
  const wanted = { ...filter, contexts: context && [context] };
  const spans = daySpans(subtotalsSql(db, owner, type, wanted));
  return sql`select ${columns}, amount as figure
    from ${readingsWithin(owner, type, wanted, spans)} as readings`;
}

/**
 * An after-meal reading also counts for the foods of its meal, under their names as tags. Where the
 * form offered those as tags, the person has said which count; it never offers a meal saved with it.
 */
function foodsSql(): Sql {
  const keys = Object.fromEntries(FOODS.map((food) => [food.id, everydayName(food)]));
  return sql`
    with foods as materialized (select key as id, value as key from json_each(${JSON.stringify(keys)}))
    select later.rowKey, foods.key
    from measured as later cross join readings as meals
      cross join json_each(meals.valuesJson, '$.foodIds') as eaten cross join foods
    where meals.rowKey in (${MEAL_BEFORE}) and foods.id = eaten.value
      and (later.foodsOffered is null or meals.instant = later.instant)`;
}

/** Defines `measured`, and `labelled`, which has each of those readings once for each of its tags. */
function withLabelled(db: Db, owner: Owner, question: RankingQuestion): Sql {
  const afterMeal = subjectOf(question.measure).context === 'afterMeal';
  return sql`
    with measured as materialized (${measuredSql(db, owner, question)}),
    labelled as (
      select key, measured.* from (
        select rowKey, tag.value as key from measured, json_each(tagKeys) as tag
        ${afterMeal ? sql`union select * from (${foodsSql()})` : sql``}
      ) cross join measured using (rowKey))`;
}

const PACKED = sql`coalesce(figure * ${sql.lit(PAIR_BASE)} + secondAmount, figure)`;
const SPREAD = sql`count(*) as count,
  count(*) filter (where standing = 'above') as above, count(*) filter (where standing = 'below') as below,
  count(*) filter (where offScale = 'HI') as HI, count(*) filter (where offScale = 'LO') as LO,
  avg(figure) as amount, avg(secondAmount) as secondAmount, min(${PACKED}) as lowest, max(${PACKED}) as highest`;

interface SpreadRow
  extends
    Pick<RankedTag, 'key' | 'name' | 'count' | 'above' | 'below'>,
    Record<'HI' | 'LO' | 'lowest' | 'highest', number>,
    Record<keyof Amounts, number | null> {}

function fromRow({
  HI,
  LO,
  amount,
  secondAmount,
  lowest,
  highest,
  ...counts
}: SpreadRow): RankedTag {
  const paired = secondAmount !== null;
  return {
    ...counts,
    offScale: { HI, LO },
    numbers:
      amount === null
        ? undefined
        : {
            average: { amount, secondAmount: secondAmount ?? undefined },
            lowest: unpackAmounts(lowest, paired),
            highest: unpackAmounts(highest, paired),
          },
  };
}

/** The figures of all the readings, which come first and have no key, and then of each tag. */
export async function spreadsByTag(
  db: Db,
  owner: Owner,
  question: RankingQuestion,
): Promise<[all: RankedTag, ...tags: RankedTag[]]> {
  const { rows } = await sql<SpreadRow>`
    ${withLabelled(db, owner, question)}
    select '' as key, '' as name, ${SPREAD} from measured
    union all
    select key, coalesce(${firstSpellingSql(owner.id, sql`labelled.key`)}, key), ${SPREAD}
    from labelled group by key order by 1`.execute(db);
  return rows.map(fromRow) as [RankedTag, ...RankedTag[]];
}

/** The newest readings that count for a tag. */
export async function countedFor(
  db: Db,
  owner: Owner,
  question: RankingQuestion,
  { key, limit }: { key: string; limit: number },
): Promise<{ id: string; figure: number | null }[]> {
  const query = sql<{ id: string; figure: number | null }>`
    ${withLabelled(db, owner, question)}
    select id, figure from labelled where key = ${key}
    order by day desc, instant desc, rowKey desc limit ${limit}`;
  return (await query.execute(db)).rows;
}
