import { readContext, saysWhen } from './cells/contextCell';
import { readDecimal, unitsIn } from './cells/sugarCell';
import { readTimeCell } from './cells/timeCell';
import { most, wordsOf } from './columns';
import type { Column } from './sheet';
import { AFTER_WORDS, BEFORE_WORDS, HOUR_WORDS, MINUTE_WORDS } from './words/contextWords';
import {
  ACTIVITY_WORDS,
  DURATION_UNIT_WORDS,
  DURATION_WORDS,
  SINCE_WORDS,
  SUGAR_WORDS,
  TIME_WORDS,
} from './words/headingWords';
import { plainWords, toNarrow } from './words/phrases';

// Hardly any test is longer than this after a meal, and hardly any diary is kept before this hour.
const LONGEST_WAIT_HOURS = 4;

/** The hours in "2", "1.5 hrs", "90 min", "1:30" or "1h30". */
export function readHours(cell: string): number | undefined {
  const text = toNarrow(cell);
  const [, hours, minutes] =
    /^(\d+)\s?(?::|h[a-z]*)\s?(\d\d?)(?::00|\s?[hm][a-z]*)?$/i.exec(text) ?? [];
  if (hours) return Number(hours) + Number(minutes) / 60;
  const [, count = '', rest = ''] = /^([\d.,]+)(.*)$/.exec(text) ?? [];
  const [amount, unit] = [readDecimal(count), plainWords(rest)];
  if (amount === undefined || unit === '' || HOUR_WORDS.match(unit)) return amount;
  return MINUTE_WORDS.match(unit) ? amount / 60 : undefined;
}

const isShort = (cell: string): boolean => (readHours(cell) ?? Infinity) <= LONGEST_WAIT_HOURS;
/** "2 hrs", but not "2", "2h30" or "19.05 hrs". */
const isCount = (cell: string): boolean =>
  /^\d+([.,]\d)?\s*[^\d\s.,:]+\.?$/.test(toNarrow(cell)) && readHours(cell) !== undefined;
const isClock = (cell: string): boolean => readTimeCell(cell) !== undefined && !isShort(cell);

/** A column of lengths of time, whose "2h" and "1:30" would pass for times of day. */
export function holdsDurations(column: Column): boolean {
  const { heading, samples } = column;
  // "2 hours after lunch" names a timing, and "24 hrs" a clock.
  const words = wordsOf(column).replace(/(\d+ )+[^ ]+ ?/g, '');
  if (SUGAR_WORDS.occurIn(words) || unitsIn(heading).length > 0) return false;
  if (!most(samples, (cell) => readHours(cell) !== undefined)) return false;
  if (DURATION_WORDS.occurIn(words) || SINCE_WORDS.occurIn(words)) return true;
  if (ACTIVITY_WORDS.match(words)) return true;

  const titledTime = TIME_WORDS.occurIn(words);
  const counted = DURATION_UNIT_WORDS.occurIn(words) && !DURATION_UNIT_WORDS.match(words);
  if (counted && !titledTime) return true;
  // "Time after food" may be either, so its cells decide. "After lunch time" is a time of day.
  const [first = '', second = ''] = words.split(' ');
  const relative =
    TIME_WORDS.match(first) && (AFTER_WORDS.match(second) || BEFORE_WORDS.match(second));
  if (relative) return !most(samples, isClock);
  // In French, 7h and 19h are times of day.
  const mayBeClock = titledTime || heading === '' || samples.some((cell) => /\dh$/i.test(cell));
  return samples.every(isCount) && !(mayBeClock && samples.some(isClock));
}

/** Whether a reading can hold all that a column of durations says: 1 or 2 hours after a meal. */
export function holdsHoursAfter(column: Column): boolean {
  const words = wordsOf(column);
  const rest = [SINCE_WORDS, HOUR_WORDS, TIME_WORDS].reduce(
    (left, list) => list.removeFrom(left),
    words.replace('last', ''),
  );
  const { meaning, understood } = readContext(rest);
  const aboutMeal = saysWhen(meaning)
    ? meaning.context === 'afterMeal' || (!meaning.context && SINCE_WORDS.occurIn(words))
    : true;
  return (
    understood && aboutMeal && column.samples.every((cell) => [1, 2].includes(readHours(cell) ?? 0))
  );
}
