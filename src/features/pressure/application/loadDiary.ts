import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import type { Db } from '@/shared/db/tables';
import { clockOf, dayOf, minuteOfDay } from '@/shared/utils/days';

import type { Diary } from '../domain/diary';
import { timeOfDayAt } from '../domain/timesOfDay';
import { diaryCounts, diaryReadings, summarisePressure } from '../infrastructure/pressureQueries';

export async function loadDiary(
  db: Db,
  owner: Owner,
  filter: ReadingFilter & DayRange,
  leaveOutFirstDay: boolean,
): Promise<Diary> {
  const cells: Diary['cells'] = {};
  for (const { day, time, count } of await diaryCounts(db, owner, filter)) {
    (cells[day] ??= {})[time] = { count, readings: [] };
  }
  for (const reading of await diaryReadings(db, owner, filter)) {
    const time = timeOfDayAt(Math.floor(minuteOfDay(clockOf(reading.takenAt)) / 60));
    cells[dayOf(reading.takenAt)]?.[time]?.readings.push(reading);
  }
  const [first, second] = Object.keys(cells);
  const firstDay = second && first;
  const leftOut = leaveOutFirstDay ? firstDay : undefined;
  const counted = leftOut ? { ...filter, from: second } : filter;
  return { cells, firstDay, leftOut, figures: await summarisePressure(db, owner, counted) };
}
