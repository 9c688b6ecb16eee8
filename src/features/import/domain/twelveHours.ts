import type { Meal } from '@/features/readings/domain/reading';
import { HOUR_MS } from '@/shared/utils/days';

import type { Meaning } from './cells/contextCell';
import { readTimeCell, type TimeOfDay } from './cells/timeCell';
import type { Layout } from './layout';
import { writtenTime } from './moments';
import type { Found } from './outcome';
import type { Sheet } from './sheet';
import { remembering, toNarrow } from './words/phrases';

// What a person types for "half past two". A spreadsheet may add a zero in front, and seconds.
const EITHER_HALF = /^(0?[1-9]|1[0-2])\s?[:.,-]\s?\d\d([:.]00)?$/;
const ISO_STAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:|^\d{10}/;

/** False as soon as anything shows a 24-hour clock, or gives AM or PM. */
export function mayBeTwelveHour({ columns, rows }: Sheet, { sugar, columnsWith }: Layout): boolean {
  const headings = [...columnsWith('date'), ...columnsWith('time')].map(
    (at) => columns[at]?.heading,
  );
  if (/\b24(?!\d)|utc|gmt/i.test(headings.join())) return false;
  const isExact = remembering((time) => !EITHER_HALF.test(toNarrow(time)) && readTimeCell(time));
  return !rows.some((row) =>
    sugar.some(({ dateOf, timeOf }) => {
      const [date, time] = [dateOf(row), timeOf(row)];
      return !row.damage && ((!time && ISO_STAMP.test(date)) || isExact(writtenTime(date, time)));
    }),
  );
}

// Each timing falls within the twelve hours that start at its hour here.
const MEAL_FROM: Record<Meal, number> = { breakfast: 3, lunch: 7, dinner: 15 };
const FROM = { morning: 1, noon: 7, afternoon: 12, night: 18 };

function earliestHour({ context, meal, roughTime }: Meaning, written: number): number | undefined {
  if (roughTime) {
    if (roughTime < '12:00') return FROM.morning;
    if (roughTime === '12:00') return FROM.noon;
    return roughTime < '22:00' ? FROM.afternoon : FROM.night;
  }
  if (context === 'bedtime') return FROM.night;
  if (context === 'fasting') return FROM.morning;
  if (meal) return MEAL_FROM[meal];
  // An unnamed meal at 2:30 is lunch, but at 8:30 it may be breakfast or dinner.
  const lunchUntil = context === 'afterMeal' ? 6 : context === 'beforeMeal' ? 4 : 0;
  return written % 12 < lunchUntil ? FROM.afternoon : undefined;
}

interface PlacedTime {
  time: TimeOfDay;
  /** Unset where the timing agrees with the time as it is written. */
  halfOfDay?: Found['halfOfDay'];
}

/** Puts a time that has no AM or PM in the half of the day that its timing belongs to. */
export function placeInDay(time: TimeOfDay, meaning: Meaning): PlacedTime {
  const hour = Math.floor(time.sinceMidnightMs / HOUR_MS);
  const from = earliestHour(meaning, hour);
  if (from === undefined) return { time, halfOfDay: 'unsure' };
  if ((hour - from + 24) % 24 < 12) return { time };
  const sinceMidnightMs = (time.sinceMidnightMs + 12 * HOUR_MS) % (24 * HOUR_MS);
  return { time: { sinceMidnightMs }, halfOfDay: 'moved' };
}
