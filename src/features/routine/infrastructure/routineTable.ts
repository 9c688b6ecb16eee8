import type { Selectable } from 'kysely';

import { recordFromRow, recordTable } from '@/shared/db/recordTable';
import type { Db, Tables } from '@/shared/db/tables';

import type { RoutineTest } from '../domain/routineTest';

const fromRow = (row: Selectable<Tables['routineTests']>): RoutineTest => ({
  ...recordFromRow(row),
  profileId: row.profileId,
  type: row.type as RoutineTest['type'],
  context: (row.context ?? undefined) as RoutineTest['context'],
  meal: (row.meal ?? undefined) as RoutineTest['meal'],
  hoursAfter: (row.hoursAfter ?? undefined) as RoutineTest['hoursAfter'],
  times: JSON.parse(row.times) as string[],
  days: JSON.parse(row.days) as number[],
  endDate: row.endDate ?? undefined,
  setAt: row.setAt,
});

export const routineTable = recordTable<RoutineTest, 'routineTests'>('routineTests', {
  fromRow,
  toRow: (test) => ({
    profileId: test.profileId,
    type: test.type,
    context: test.context ?? null,
    meal: test.meal ?? null,
    hoursAfter: test.hoursAfter ?? null,
    times: JSON.stringify(test.times),
    days: JSON.stringify(test.days),
    endDate: test.endDate ?? null,
    setAt: test.setAt,
  }),
});

/** In the order of their first times, those that have ended included. */
export async function listRoutine(db: Db, profileId: string): Promise<RoutineTest[]> {
  const rows = await db
    .selectFrom('routineTests')
    .selectAll()
    .where('profileId', '=', profileId)
    .orderBy('times')
    .orderBy('type')
    .orderBy('id')
    .execute();
  return rows.map(fromRow);
}
