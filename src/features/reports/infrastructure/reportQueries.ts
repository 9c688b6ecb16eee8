import { sql } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { KINDS } from '@/features/readings/domain/kinds';
import {
  READING_TYPES,
  type ReadingType,
  type ReadingValues,
} from '@/features/readings/domain/reading';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import type { Db } from '@/shared/db/tables';

import type { TypeFigures } from '../domain/figures';

/** The types that have a matching reading, in the order that screens list them. */
export async function typesWithReadings(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<ReadingType[]> {
  const rows = await matchingReadings(db, owner, filter).select('type').distinct().execute();
  return READING_TYPES.filter((type) => rows.some((row) => row.type === type));
}

/** Remarks are written in code, not as rules, so SQLite hands over each different set of values. */
export async function countRemarks(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<TypeFigures['remarks']> {
  if (!KINDS[type].remark) return [];
  const rows = await matchingReadings(db, owner, { ...filter, types: [type] })
    .select(['valuesJson', sql<number>`count(*)`.as('count')])
    .groupBy('valuesJson')
    .execute();
  const counts = new Map<string, number>();
  for (const { valuesJson, count } of rows) {
    const remark = KINDS[type].remark(JSON.parse(valuesJson) as ReadingValues);
    if (remark) counts.set(remark, (counts.get(remark) ?? 0) + count);
  }
  return [...counts].map(([remark, count]) => ({ remark, count }));
}
