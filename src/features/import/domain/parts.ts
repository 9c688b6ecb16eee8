import { IN_BRACKETS } from './cells/contextCell';
import { most, wordsOf } from './columns';
import type { Column } from './sheet';
import {
  DATE_PART_WORDS,
  HOUR_PART_WORDS,
  MINUTE_PART_WORDS,
  TIME_WORDS,
} from './words/headingWords';
import { plainWords, toNarrow, type Phrases } from './words/phrases';

// Some files keep each part of a date or a time in a column of its own.

interface ClockParts {
  hour: number;
  minute?: number;
}

const WHOLE_NUMBER = /^(\d\d?)(?:[.,]0+)?(\s*[ap]\.?m\.?)?$/i;
// A lone "Hour" of 0, 1 and 2 counts the hours of a tolerance test, and "Hours" those of a fast.
const EARLIEST_LONE_HOUR = 5;

const numberIn = (cell: string): number => Number(WHOLE_NUMBER.exec(toNarrow(cell))?.[1]);

/** Each column of hours, with its column of minutes. */
export function clockParts(columns: readonly Column[]): ClockParts[] {
  const holding = (words: Phrases, highest: number): number[] =>
    columns.flatMap(({ heading, samples }, at) => {
      const name = plainWords(heading.replace(IN_BRACKETS, '')).replace(/^time /, '');
      return words.match(name) && most(samples, (cell) => numberIn(cell) <= highest) ? [at] : [];
    });
  const minutes = holding(MINUTE_PART_WORDS, 59);
  return holding(HOUR_PART_WORDS, 23).flatMap((hour): ClockParts[] => {
    // Before the hour, "MM" is a month.
    const beside = /mm/i.test(columns[hour - 1]?.heading ?? '') ? [hour + 1] : [hour + 1, hour - 1];
    const minute = beside.find((at) => minutes.includes(at));
    const column = columns[hour];
    const isClock =
      column &&
      TIME_WORDS.occurIn(wordsOf(column)) &&
      column.samples.some((cell) => numberIn(cell) >= EARLIEST_LONE_HOUR);
    return minute !== undefined || isClock ? [{ hour, minute }] : [];
  });
}

/** 19 and 5 give "19:05". Cells that make no time are joined as they are, to be cited. */
export function joinClock(hour: string, minute: string | undefined): string {
  const [, hours, half = ''] = WHOLE_NUMBER.exec(toNarrow(hour)) ?? [];
  const [, minutes, lateHalf = ''] = WHOLE_NUMBER.exec(toNarrow(minute ?? '0')) ?? [];
  if (hours && minutes) return `${hours}:${minutes.padStart(2, '0')}${half}${lateHalf}`;
  return minute ? `${hour}:${minute}` : hour;
}

/** The year, month and day columns. */
export function dateParts(columns: readonly Column[]): number[] | undefined {
  const minutes = clockParts(columns).map(({ minute }) => minute);
  const parts = DATE_PART_WORDS.map((words) =>
    columns.findIndex((one, at) => !minutes.includes(at) && words.match(wordsOf(one))),
  );
  return parts.includes(-1) ? undefined : parts;
}
