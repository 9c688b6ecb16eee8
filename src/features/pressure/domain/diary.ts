import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import type { Breakdown } from '@/features/readings/domain/summary';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { headlineOf } from '@/features/readings/domain/wording';
import type { Day } from '@/shared/utils/days';

import { TIME_OF_DAY_ORDER, TIMES_OF_DAY, type TimeOfDay } from './timesOfDay';

/** A cell with more readings lists this many, and counts the rest. */
export const MOST_IN_A_CELL = 6;

export interface DiaryCell {
  count: number;
  /** In time order. */
  readings: LoggedReading[];
}

/** The sheet for home pressure readings: days down, morning and evening across. */
export interface Diary {
  /** By day, oldest first, where there is a reading. */
  cells: Record<Day, Partial<Record<TimeOfDay, DiaryCell>>>;
  /** The first day with a reading, when there is a later one and so it could be left out. */
  firstDay?: Day;
  /** Set when the figures leave that day out. */
  leftOut?: Day;
  figures: Breakdown;
}

/** Morning and evening are always there, since the sheet asks for both. */
export const diaryColumns = ({ cells }: Diary): { key: TimeOfDay; label: string }[] =>
  TIME_OF_DAY_ORDER.filter(
    (key) => key !== 'afternoon' || Object.values(cells).some((day) => day.afternoon),
  ).map((key) => ({ key, label: TIMES_OF_DAY[key] }));

/** "136/83", "133/81", and for a full cell "12 more". */
export function describeCell({ count, readings }: DiaryCell, units: Units): string[] {
  const listed = readings.map((reading) => headlineOf(reading, units).figure);
  return count > listed.length ? [...listed, `${count - listed.length} more`] : listed;
}

export function diaryAverage({ figures }: Diary, time: TimeOfDay, units: Units): string {
  const part = figures.parts.find(({ key }) => key === time);
  return part ? summaryFigures('bp', units, part.summary).average.value : '–';
}
