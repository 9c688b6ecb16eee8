import { sql } from 'kysely';

import type { Db } from '@/shared/db/tables';
import { addDays, type Day } from '@/shared/utils/days';

import type { PastTiming } from '../domain/habit';
import type { PastReading } from '../domain/typeHabit';
import { matchingReadings, type Owner, type ReadingsQuery } from './filterSql';

// About two weeks of a busy logbook: long enough for a habit, short enough to follow a new one.
const RECENT_SUGAR_READINGS = 100;
const RECENT_DAYS = 28;
const RECENT_READINGS = 250;
const RECENT_NOTED_READINGS = 30;
const NOTES_OFFERED = 5;

export const INSULIN_KIND = sql<string>`coalesce(readings.valuesJson ->> 'kind', '')`;

export const newest = (query: ReadingsQuery, limit: number): ReadingsQuery =>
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

/** The last weeks of what the person wrote down themselves, however long ago those were. */
export async function recentReadings(db: Db, owner: Owner, today: Day): Promise<PastReading[]> {
  const last = await newest(matchingReadings(db, owner, { to: today }), 1)
    .select('day')
    .executeTakeFirst();
  if (!last) return [];
  const weeks = matchingReadings(db, owner, { from: addDays(last.day, -RECENT_DAYS), to: today });
  const rows = await newest(weeks.where('source', 'in', ['manual', 'import']), RECENT_READINGS)
    .select(['type', 'takenAt', INSULIN_KIND.as('insulinKind')])
    .execute();
  return rows as PastReading[];
}

export async function recentNotes(db: Db, owner: Owner): Promise<string[]> {
  const rows = await newest(matchingReadings(db, owner, { hasNote: true }), RECENT_NOTED_READINGS)
    .select('note')
    .execute();
  return [...new Set(rows.flatMap(({ note }) => note ?? []))].slice(0, NOTES_OFFERED);
}
