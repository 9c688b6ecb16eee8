import { addDays, type Day } from '@/shared/utils/days';

import { DATE_FILLER_WORDS, monthNamed } from '../words/calendarWords';
import { plainWords, toNarrow } from '../words/phrases';
import { endsInShortYear } from './shortYear';
import { splitOffTime } from './timeCell';

export type DayOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** The day that a date means under each order in which it is a real day. */
export type WrittenDate = Partial<Record<DayOrder, Day>>;

const EARLIEST_YEAR = 1950;
const LONGEST_DATE = 80;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

/** Stands in for the year of a date that has none. It is a leap year, so that any day fits it. */
export const NO_YEAR = '1904';

export function dayFrom(year: string, month: string | number, date: string): Day | undefined {
  if (!/^(\d{2}|\d{4})$/.test(year)) return undefined;
  const full = year.length === 4 ? Number(year) : Number(year) + (Number(year) < 70 ? 2000 : 1900);
  const moment = new Date(Date.UTC(full, Number(month) - 1, Number(date)));
  const real = moment.getUTCMonth() === Number(month) - 1 && moment.getUTCDate() === Number(date);
  return real && (full >= EARLIEST_YEAR || year === NO_YEAR)
    ? moment.toISOString().slice(0, 10)
    : undefined;
}

const inAnyOrder = (day: Day | undefined): WrittenDate =>
  day ? { dayFirst: day, monthFirst: day, yearFirst: day } : {};

/** Reads a date that has no time in it. It is empty when the text is not one date. */
export function readDate(text: string): WrittenDate {
  const written = text.replace(/\(.*\)/, '');
  const words = plainWords(written).split(' ');
  const numbers = words.filter((word) => /^\d/.test(word));
  const [first = '', second = '', third = ''] = numbers;
  // A weekday in any language may come first. Any other strange word may change the meaning.
  const strange = words
    .slice(words.indexOf(first))
    .some((word) => !/^\d/.test(word) && !monthNamed(word) && !DATE_FILLER_WORDS.match(word));
  if (strange || numbers.length < 1 || numbers.length > 3 || numbers.includes(NO_YEAR)) return {};

  const named = words.filter(monthNamed);
  // Before a whole date, "mar." is a French or Spanish Tuesday.
  const wholeDate = named.length > 1 || /\d([./-])\d+\1\d/.test(written);
  const tuesday = wholeDate && /^mart?$/.test(words[0] ?? '');
  const [month, otherMonth] = named.slice(tuesday ? 1 : 0).map(monthNamed);
  // Beside a month's name, a third number is a time or another day, as in "20 May 07.15".
  if (otherMonth || (month && third)) return {};

  if (numbers.length === 1) return month ? inAnyOrder(dayFrom(NO_YEAR, month, first)) : {};
  if (!month && !third) {
    const monthFirst = dayFrom(NO_YEAR, first, second);
    if (/[月월]/.test(written)) return inAnyOrder(monthFirst);
    const joined = /\d[./-] ?\d/.test(written);
    return joined ? { dayFirst: dayFrom(NO_YEAR, second, first), monthFirst } : {};
  }
  if (numbers.every(({ length }) => length < 4) && !endsInShortYear(written)) return {};
  if (month) {
    const [year, date] = first.length === 4 ? [first, second] : [second, first];
    return inAnyOrder(dayFrom(year, month, date));
  }
  if (first.length === 4) return inAnyOrder(dayFrom(first, second, third));
  return {
    dayFirst: dayFrom(third, second, first),
    monthFirst: dayFrom(third, first, second),
    yearFirst: third.length > 2 ? undefined : dayFrom(first, second, third),
  };
}

/** Spells out a date that is one number: 20260304, a spreadsheet's day count, or Unix time. */
function spellOut(cell: string): string {
  if (/^1\d{9}(\d{3}|\.\d+)?$/.test(cell)) {
    return new Date(Number(cell) * (/^\d{13}$/.test(cell) ? 1 : 1000)).toISOString();
  }
  const [, days, fraction] = /^([2-6]\d{4})(?:[.,](\d+))?$/.exec(cell) ?? [];
  if (days) {
    const day = addDays(SPREADSHEET_DAY_ZERO, Number(days));
    if (!Number(fraction)) return day;
    const seconds = Math.min(86_399, Math.round(Number(`0.${fraction}`) * 86_400));
    return `${day} ${new Date(seconds * 1000).toISOString().slice(11, 19)}`;
  }
  return cell
    .replace(/^(\d{8})[T ]?(\d{2})(\d{2})(\d{2})?(?!\d)/, '$1 $2:$3:$4')
    .replace(/:$/, '')
    .replace(/^((?:19|20)\d{2})(\d{2})(\d{2})(?!\d)/, '$1-$2-$3');
}

/** The date and the time of a cell in a column of dates, each still as text. */
export function splitMoment(cell: string): { date: string; time: string } {
  const text = toNarrow(cell.slice(0, LONGEST_DATE));
  return splitOffTime(/^\d{5}/.test(text) ? spellOut(text) : text);
}

/** The day under any order that fits. */
export function someDayIn(cell: string): Day | undefined {
  const { dayFirst, monthFirst, yearFirst } = readDate(splitMoment(cell).date);
  return dayFirst ?? monthFirst ?? yearFirst;
}

/** Leaves out "45000" and "about 5.8", which only a heading tells from other numbers. */
export function looksLikeDate(cell: string): boolean {
  const day = cell.length < LONGEST_DATE && !/[;\t|]|^\d+([.,]\d+)?$/.test(cell) && someDayIn(cell);
  return Boolean(day && (!day.startsWith(NO_YEAR) || plainWords(cell).split(' ').some(monthNamed)));
}
