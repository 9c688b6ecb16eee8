import { sql, type RawBuilder } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { readingsAt } from '@/features/readings/infrastructure/readingQueries';
import {
  readingsWithin,
  subtotalsSql,
  totalsSql,
} from '@/features/readings/infrastructure/subtotalsSql';
import type { Db } from '@/shared/db/tables';

import { MOST_IN_A_CELL, type CellTotal } from '../domain/logbookGrid';
import { SUGAR_CONTEXT } from './sugarQueries';

const cellsSql = (db: Db, owner: Owner, filter: ReadingFilter): RawBuilder<CellTotal> => sql`
  select day, ${SUGAR_CONTEXT} as cellContext, meal as cellMeal, sum(iif(offScale is null, 0, count)) as offScale,
    ${totalsSql(['count', 'measured', 'sum', 'firstInstant', 'lastInstant'])}
  from ${subtotalsSql(db, owner, 'glucose', filter)} group by 1, 2, 3`;

export async function cellTotals(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<CellTotal[]> {
  return (await cellsSql(db, owner, filter).execute(db)).rows;
}

/** The readings of the cells that are small enough to list them, oldest first. */
export function listedReadings(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<LoggedReading[]> {
  const small = sql`${cellsSql(db, owner, filter)} having sum(count) <= ${MOST_IN_A_CELL}`;
  const sameCell = sql`${SUGAR_CONTEXT} = cellContext and meal is cellMeal`;
  const listed = readingsWithin(owner, 'glucose', filter, small, sameCell);
  return readingsAt(db, sql`select rowKey from ${listed}`, true);
}
