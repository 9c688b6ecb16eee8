import { sql, type RawBuilder } from 'kysely';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { LOW_PRESSURE } from '@/features/readings/domain/kinds/pressure';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { ALL, type Breakdown, type Part } from '@/features/readings/domain/summary';
import { matchingReadings, type Owner } from '@/features/readings/infrastructure/filterSql';
import { readingsAt } from '@/features/readings/infrastructure/readingQueries';
import { conditionSql } from '@/features/readings/infrastructure/rulesSql';
import { HOUR, numberSql } from '@/features/readings/infrastructure/subtotalsSql';
import { summariseBy } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

import { MOST_IN_A_CELL } from '../domain/diary';
import { STARTS, TIME_OF_DAY_ORDER, TIMES_OF_DAY, type TimeOfDay } from '../domain/timesOfDay';

const timeOfDaySql = (hour: RawBuilder<unknown>): RawBuilder<TimeOfDay> => sql`case
  when ${hour} not between ${STARTS.morning} and ${STARTS.evening - 1} then 'evening'
  when ${hour} < ${STARTS.afternoon} then 'morning' else 'afternoon' end`;

const pressuresSql = (db: Db, owner: Owner, filter: ReadingFilter): RawBuilder<unknown> =>
  sql`${matchingReadings(db, owner, { ...filter, types: ['bp'] }).selectAll()} as readings`;

interface Further {
  time: TimeOfDay;
  pulses: number;
  beats: number;
  lows: number;
}

function furtherOf(rows: readonly Further[]): Pick<Part, 'pulse' | 'lowPressures'> {
  const total = (key: 'pulses' | 'beats' | 'lows'): number =>
    rows.reduce((sum, row) => sum + row[key], 0);
  const pulse = total('pulses') > 0 ? total('beats') / total('pulses') : undefined;
  return { pulse, lowPressures: total('lows') };
}

/** Averages are over readings, so each reading of a sitting counts. */
export async function summarisePressure(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<Breakdown> {
  const { overall, groups } = await summariseBy(db, owner, 'bp', filter, timeOfDaySql(sql`hour`), {
    hours: 1,
  });
  const pulse = numberSql('bp', 'pulse');
  const { rows } = await sql<Further>`
    select ${timeOfDaySql(HOUR)} as time, count(${pulse}) as pulses, total(${pulse}) as beats,
      total(${conditionSql(LOW_PRESSURE)}) as lows
    from ${pressuresSql(db, owner, filter)} group by 1`.execute(db);
  return {
    all: { ...ALL, summary: overall, ...furtherOf(rows) },
    parts: TIME_OF_DAY_ORDER.flatMap((key) => {
      const summary = groups.get(key);
      const further = furtherOf(rows.filter(({ time }) => time === key));
      return summary ? [{ key, label: TIMES_OF_DAY[key], summary, ...further }] : [];
    }),
  };
}

export async function diaryCounts(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<{ day: Day; time: TimeOfDay; count: number }[]> {
  const query = sql<{ day: Day; time: TimeOfDay; count: number }>`
    select day, ${timeOfDaySql(HOUR)} as time, count(*) as count
    from ${pressuresSql(db, owner, filter)} group by 1, 2 order by day`;
  return (await query.execute(db)).rows;
}

/** The first readings of each cell, oldest first. */
export function diaryReadings(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<LoggedReading[]> {
  const numbered = sql`
    select rowKey, row_number() over (partition by day, ${timeOfDaySql(HOUR)} order by instant, rowKey) as place
    from ${pressuresSql(db, owner, filter)}`;
  return readingsAt(
    db,
    sql`select rowKey from (${numbered}) where place <= ${MOST_IN_A_CELL}`,
    true,
  );
}
