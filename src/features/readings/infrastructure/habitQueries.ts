import type { Db } from '@/shared/db/tables';

import type { PastTiming } from '../domain/habit';
import { matchingReadings, type Owner, type ReadingsQuery } from './filterSql';

// About two weeks of a busy logbook: long enough for a habit, short enough to follow a new one.
const RECENT_SUGAR_READINGS = 100;
const RECENT_NOTED_READINGS = 30;
const NOTES_OFFERED = 5;

const newest = (query: ReadingsQuery, limit: number): ReadingsQuery =>
  query.orderBy('day', 'desc').orderBy('instant', 'desc').limit(limit);

export async function recentSugarTimings(db: Db, owner: Owner): Promise<PastTiming[]> {
  const rows = await newest(
    matchingReadings(db, owner, { types: ['glucose'] }),
    RECENT_SUGAR_READINGS,
  )
    .select(['takenAt', 'context', 'meal', 'hoursAfter'])
    .execute();
  return rows.map(
    ({ takenAt, context, meal, hoursAfter }) =>
      ({
        takenAt,
        context: context ?? undefined,
        meal: meal ?? undefined,
        hoursAfter: hoursAfter ?? undefined,
      }) as PastTiming,
  );
}

export async function recentNotes(db: Db, owner: Owner): Promise<string[]> {
  const rows = await newest(matchingReadings(db, owner, { hasNote: true }), RECENT_NOTED_READINGS)
    .select('note')
    .execute();
  return [...new Set(rows.flatMap(({ note }) => note ?? []))].slice(0, NOTES_OFFERED);
}
