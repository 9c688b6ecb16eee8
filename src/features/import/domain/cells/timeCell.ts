import {
  DAY_MS,
  HOUR_MS,
  localInstant,
  MINUTE_MS,
  toZonedTime,
  type Day,
  type ZonedTime,
} from '@/shared/utils/days';

import { toNarrow } from '../words/phrases';

export interface TimeOfDay {
  sinceMidnightMs: number;
  /** Minutes east of UTC, where the file says. */
  offset?: number;
  /** From 1:00 to 12:59, as a person writes it, with nothing to say which half of the day. */
  eitherHalf?: boolean;
}

const LONGEST_TIME = 60;
const MORNING = 'a\\.?\\s?m\\.?|vorm\\.?|上午|午前|오전|पूर्वाह्न|π\\.?μ\\.?';
const AFTERNOON = 'p\\.?\\s?m\\.?|nachm\\.?|下午|午後|오후|अपराह्न|μ\\.?μ\\.?';
const HALF = `${MORNING}|${AFTERNOON}`;
const ZONE = '(?:utc|gmt)?[+\u2212-]\\d{1,2}(?::?\\d{2})?|utc|gmt|z';
// A name such as IST means several zones, so the time is taken as it is written.
const IGNORED = 'uhr|hrs?|h|बजे|[a-z]{1,3}[sd]t|[cew]et|msk';

const TIME = new RegExp(
  `^(${HALF})?\\s*(\\d{1,2})(?:\\s?[:.,h-]\\s?(\\d{2})(?:[:.](\\d{2})(?:[.,](\\d+))?)?)?` +
    `\\s*(${HALF})?\\s*(${ZONE})?\\s*(${IGNORED})?$`,
  'i',
);
const TIME_AFTER_DATE = new RegExp(
  `(?:(?:上午|下午|午前|午後|오전|오후)\\s*)?` +
    `(?:\\d{1,2}[:h]\\d{2}(?::\\d{2}(?:[.,]\\d+)?)?|\\s\\d{1,2}(?:\\.\\d{2}){1,2}(?=\\s*(?:${HALF}|uhr)?$)|\\s\\d{1,2}(?=\\s?(?:${HALF})))` +
    `(?:\\s*(?:${HALF}))?(?:\\s*(?:${ZONE})(?![a-z]))?(?:\\s*(?:${IGNORED})(?![a-z]))?`,
  'i',
);
const IS_AFTERNOON = new RegExp(`^(?:${AFTERNOON})$`, 'i');
const TIME_SUFFIX = new RegExp(`^(?:${HALF}|(?=utc|gmt|.*:)(?:${ZONE}))$`, 'i');

/** "PM" or "GMT+01:00", which some files keep in a column of its own. */
export const isTimeSuffix = (cell: string): boolean => TIME_SUFFIX.test(cell);

/** An hour, a minute or a suffix. */
export const isTimePart = (cell: string): boolean =>
  /^\d\d?([.,]0)?( ?[ap]m)?$/i.test(toNarrow(cell)) || isTimeSuffix(cell);

export function readOffset(zone: string): number | undefined {
  const [whole, sign, hours = 0, minutes = 0] =
    /^(?:utc|gmt|z)?(?:([+\u2212-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i.exec(zone) ?? [];
  if (!whole) return undefined;
  const size = Number(hours) * 60 + Number(minutes);
  return sign === '+' || size === 0 ? size : -size;
}

/** "7:05", "07.05", "7h05", "0705", "7 pm", "19:05:30.250+05:30", or a spreadsheet's 0.2951. */
export function readTime(cell: string): TimeOfDay | undefined {
  const text = toNarrow(cell)
    .trim()
    .replace(/^(\d{1,2})(\d{2})(?=\s*[a-z.]*$)/i, '$1:$2');
  // With two decimals, 0.25 may be six o'clock or twenty-five past midnight.
  if (/^0[.,](\d|\d{3,}|[6-9]\d)$/.test(text))
    return timeOfFraction(Number(text.replace(',', '.')));
  if (/^0[.,]\d[1-9]$/.test(text)) return undefined;

  const [whole, before, hour, minute, second = 0, fraction = 0, after, zone, word] =
    TIME.exec(text) ?? [];
  const half = before ?? after;
  if (!whole || (minute === undefined && !half && !word)) return undefined;
  let hours = Number(hour);
  if (half && IS_AFTERNOON.test(half)) hours = hours < 12 ? hours + 12 : hours;
  else if (half) hours = hours > 12 ? Infinity : hours % 12;
  const offset = zone ? readOffset(zone) : undefined;
  if (hours > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
  if (zone && offset === undefined) return undefined;
  const milliseconds = Math.floor(Number(`${second}.${fraction}`) * 1000 + 1e-6);
  return {
    sinceMidnightMs: hours * HOUR_MS + Number(minute ?? 0) * MINUTE_MS + milliseconds,
    offset,
    eitherHalf: !half && !zone && !word && milliseconds === 0 && hours >= 1 && hours <= 12,
  };
}

const timeOfFraction = (ofDay: number): TimeOfDay => ({
  sinceMidnightMs: Math.min(DAY_MS - 1000, Math.round((ofDay * DAY_MS) / 1000) * 1000),
});

/** Takes the time, if there is one, out of a cell that holds a date. */
export function splitOffTime(cell: string): { date: string; time: string } {
  const found = TIME_AFTER_DATE.exec(cell);
  if (!found) return { date: cell, time: '' };
  const date = `${cell.slice(0, found.index)} ${cell.slice(found.index + found[0].length)}`;
  // In "13. 03.26" the last two numbers only look like a time.
  return /\d\D+\d/.test(date) || /[:h]/i.test(found[0])
    ? { date: date.trim(), time: found[0].trim() }
    : { date: cell, time: '' };
}

/** A cell in a column of times. Spreadsheets may put a date, often in 1899, before the time. */
export function readTimeCell(cell: string): TimeOfDay | undefined {
  // Among times of day, "2 hrs" is still how long after a meal.
  if (/^[0-4]\s*hrs?$/i.test(cell)) return undefined;
  if (cell.length > LONGEST_TIME) return undefined;
  const { date, time } = splitOffTime(cell);
  return readTime(/^\d+\D\d+\D\d+[T,]?$/.test(date) ? time : cell);
}

/** Without an offset, the time is on the phone's clock. */
export function instantOf(day: Day, { sinceMidnightMs, offset }: TimeOfDay): number {
  if (offset !== undefined) return Date.parse(day) + sinceMidnightMs - offset * MINUTE_MS;
  const parts = [sinceMidnightMs / HOUR_MS, (sinceMidnightMs / MINUTE_MS) % 60].map(Math.floor);
  const clock = parts.map((part) => String(part).padStart(2, '0')).join(':');
  return localInstant(day, clock) + (sinceMidnightMs % MINUTE_MS);
}

/** A time in UTC does not say where the person was, so it is shown on the phone's clock. */
export const zonedTimeOf = (day: Day, time: TimeOfDay): ZonedTime =>
  toZonedTime(instantOf(day, time), time.offset || undefined);
