import { daysIn, type DayRange } from '@/features/readings/domain/period';
import { formatDay, nameHour } from '@/shared/utils/dateWords';
import {
  addDays,
  clockOf,
  DAY_MINUTES,
  daysBetween,
  MINUTE_MS,
  type ClockTime,
  type Day,
} from '@/shared/utils/days';

import type { TimeAxis } from './lane';

const HOUR = 60;
const WEEK = 7 * DAY_MINUTES;
// A quarter of a year is still drawn day by day.
const MOST_STRETCHES = 92;

export const TIME_OF_DAY_AXIS: TimeAxis = { span: DAY_MINUTES, stretch: 2 * HOUR };

export function periodAxis(range: DayRange): TimeAxis {
  const span = daysIn(range) * DAY_MINUTES;
  const stretch =
    span === DAY_MINUTES
      ? HOUR
      : span / DAY_MINUTES <= MOST_STRETCHES
        ? DAY_MINUTES
        : Math.ceil(span / MOST_STRETCHES / WEEK) * WEEK;
  return { firstDay: range.from, span, stretch };
}

/** Stretches are counted from the end of the axis, so that the latest one is whole. */
export const stretchIndex = ({ span, stretch }: TimeAxis, minute: number): number =>
  Math.floor((span - 1 - minute) / stretch);

/** The first minute of a stretch, and the first after it. */
export const stretchBounds = ({ span, stretch }: TimeAxis, index: number): [number, number] => [
  Math.max(0, span - (index + 1) * stretch),
  span - index * stretch,
];

export function stretchMiddle(axis: TimeAxis, index: number): number {
  const [start, end] = stretchBounds(axis, index);
  return (start + end) / 2;
}

export const dayAt = (firstDay: Day, minute: number): Day =>
  addDays(firstDay, Math.floor(minute / DAY_MINUTES));

export const clockAt = (minute: number): ClockTime =>
  clockOf(new Date(minute * MINUTE_MS).toISOString());

export const noonOf = (firstDay: Day, day: Day): number =>
  (daysBetween(firstDay, day) + 0.5) * DAY_MINUTES;

/** "one hour", "one day", "one week" or "3 weeks". */
export function nameStretch({ stretch }: TimeAxis): string {
  if (stretch > WEEK) return `${stretch / WEEK} weeks`;
  if (stretch < DAY_MINUTES) return stretch > HOUR ? `${stretch / HOUR} hours` : 'one hour';
  return stretch === WEEK ? 'one week' : 'one day';
}

interface Tick {
  minute: number;
  label: string;
}

/** Every so many of these, counted from the last, so that labels of this length fit the room. */
function spaced<Item>(items: Item[], labelLength: number, letters: number): Item[] {
  const every = Math.ceil((items.length * (labelLength + 1.5)) / letters);
  return items.filter((_, index) => (items.length - 1 - index) % every === 0);
}

function monthStarts(firstDay: Day, lastDay: Day): Day[] {
  const monthOf = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
  const first = monthOf(addDays(firstDay, -1)) + 1;
  return Array.from({ length: monthOf(lastDay) - first + 1 }, (_, index) => {
    const month = first + index;
    return `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
  });
}

/** Hours, weekdays, dates, months or years, for an axis with room for so many letters. */
export function timeTicks({ firstDay, span }: TimeAxis, letters: number): Tick[] {
  const length = span / DAY_MINUTES;
  if (!firstDay || length === 1) {
    const hours = letters >= 28 ? [0, 6, 12, 18, 24] : [0, 12, 24];
    return hours.map((hour) => ({ minute: hour * HOUR, label: nameHour(hour) }));
  }
  const ticks = (days: Day[], pattern: string, labelLength: number): Tick[] =>
    spaced(days, labelLength, letters).map((day) => ({
      minute: noonOf(firstDay, day),
      label: formatDay(day, pattern),
    }));
  if (length <= 62) {
    const days = Array.from({ length }, (_, index) => addDays(firstDay, index));
    return length <= 7 ? ticks(days, 'ddd', 3) : ticks(days, 'D MMM', 7);
  }
  const months = monthStarts(firstDay, dayAt(firstDay, span - 1));
  if (months.length <= 13) return ticks(months, 'MMM', 3);
  if (months.length <= 36) return ticks(months, 'MMM YYYY', 8);
  const years = months.filter((day) => day.endsWith('-01-01'));
  return ticks(years, 'YYYY', 4);
}
