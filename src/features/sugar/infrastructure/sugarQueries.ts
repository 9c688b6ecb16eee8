import { sql } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { SugarContext, SugarTiming } from '@/features/readings/domain/reading';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import { CONTEXT } from '@/features/readings/infrastructure/rulesSql';
import type { Db } from '@/shared/db/tables';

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
export async function timingsInUse(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<SugarTiming[]> {
  const rows = await matchingReadings(db, owner, onlySugar(filter))
    .select([
      CONTEXT.$castTo<SugarContext>().as('context'),
      sql<1 | 2 | null>`hoursAfter`.as('hoursAfter'),
    ])
    .distinct()
    .execute();
  return rows.map(({ context, hoursAfter }) => ({ context, hoursAfter: hoursAfter ?? undefined }));
}
