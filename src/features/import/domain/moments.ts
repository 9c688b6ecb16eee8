import { timeProblem } from '@/features/readings/domain/entryChecks';
import { typicalClock } from '@/features/readings/domain/habit';
import { localDay, MINUTE_MS, minuteOfDay, toZonedTime, type Day } from '@/shared/utils/days';

import { splitMoment } from './cells/dateCell';
import { holdsNothing, isBlank } from './cells/numberCell';
import { isTimeSuffix, readTime, zonedTimeOf } from './cells/timeCell';
import { readWhen, saysWhen, type When } from './cells/whenCell';
import { dayReader, spreadOf } from './dates';
import { runFor, sameWhen, type Series, type Table } from './layout';
import type { Fault, Found } from './outcome';
import { cellOf, type Row } from './rows';
import { timeReader } from './times';
import { toNarrow } from './words/phrases';

const MACHINE_STAMP = /^\d{4}-\d\d-\d\d[T ]\d\d:|^\d{5}/;

type Moment = Pick<Found, 'usualClock'> & { takenAt: string };

/** "7", "5" and "PM" give "7:05 PM". */
function joinTime(parts: string[]): string {
  const bare = /^(\d\d?)(?:[.,]0+)?( ?[ap]m)? (\d\d?)(?:[.,]0+)?(?![\d:])/i;
  const text = toNarrow(parts.join(' ').trim());
  return text.replace(
    bare,
    (_, hour, half = '', minute) => `${hour}:${minute.padStart(2, '0')}${half}`,
  );
}

/** A reading of today whose usual time is still to come was taken by now. */
function usualMoment(day: Day, when: When): Moment {
  const usualClock = typicalClock(when, when.roughTime);
  const takenAt = zonedTimeOf(day, { sinceMidnightMs: minuteOfDay(usualClock) * MINUTE_MS });
  const early = Date.parse(takenAt) > Date.now() && day === localDay();
  return { takenAt: early ? toZonedTime(Date.now()) : takenAt, usualClock };
}

/** In "Fasting, Time, After lunch" the time is the fasting reading's, if the row has one. */
function ownerOfTime(table: Table, { when }: Series, all: Series[], [timeAt = -1]: number[]) {
  if (!saysWhen(when)) return undefined;
  const sharing = all.filter(
    (one) => saysWhen(one.when) && runFor(table, 'time', one.at)?.[0] === timeAt,
  );
  const owner = sharing.filter(({ at }) => at < timeAt).at(-1) ?? sharing[0];
  return sameWhen(owner?.when, when) ? undefined : owner;
}

interface MomentReader {
  /** What a row has in place of a time, such as "Morning". */
  wordOf(row: Row): string;
  read(row: Row, when: When): Moment | Fault;
}

export function momentReader(table: Table, series: Series, all: Series[]): MomentReader {
  const { columns, rows, ask } = table;
  const dateRun = runFor(table, 'date', series.at) ?? [-1];
  const dateOf = (row: Row): string =>
    dateRun
      .map((at) => cellOf(row, at))
      .filter(Boolean)
      .join('/');
  const spread = spreadOf(rows);
  const dates = spread.map(dateOf).filter(Boolean);
  // Spreadsheets write a date alone as midnight.
  const timeless = dates.length > 1 && dates.every((cell) => /[ T]0?0:00(:00)?$/.test(cell));
  const timed = !timeless && dates.every((cell) => splitMoment(cell).time);
  const onlyZone = table
    .columnsWith('time')
    .every((at) => columns[at]?.samples.every(isTimeSuffix));
  const chosen = runFor(table, 'time', series.at, timed && !onlyZone ? dateRun : undefined);
  const timeRun = !chosen || chosen === dateRun ? [] : [...chosen];
  const owner = ownerOfTime(table, series, all, timeRun);
  const headings = [...dateRun, ...timeRun].map((at) => columns[at]?.heading).join(' ');
  if (/^min/i.test(columns[timeRun[0] ?? -1]?.heading ?? '')) timeRun.reverse();

  function clockOf(row: Row): string {
    if (owner && !holdsNothing(cellOf(row, owner.at))) return '';
    const parts = timeRun.map((at) => cellOf(row, at));
    const clock = parts.length > 1 ? joinTime(parts) : (parts[0] ?? '');
    return isBlank(clock) ? '' : clock.replace(/^([5-9]|[12]\d)$/, '$1:00');
  }
  function writtenTime(row: Row, inDate: string): string {
    const clock = clockOf(row);
    if (!inDate || timeless || (/\d/.test(clock) && !isTimeSuffix(clock))) return clock;
    return isTimeSuffix(clock) ? `${inDate} ${clock}` : inDate;
  }

  const inUtc = /(\b|_)(utc|gmt)\b(?!\s?[+-])/i.test(headings);
  const exact =
    inUtc ||
    /\b24(?!\d)/.test(headings) ||
    (!timeRun.length && dates.every((cell) => MACHINE_STAMP.test(cell)));
  const times = exact
    ? '24-hour'
    : spread.map((row) => writtenTime(row, splitMoment(dateOf(row)).time));
  const readTimeOfDay = timeReader(ask, timeRun[0] ?? -1, times);
  const readDay = dayReader(ask, headings, rows, dateOf);
  const timeInHeading = /\d[:.]\d\d|\d ?[ap]m/i.test(series.heading)
    ? readTime(series.heading)
    : undefined;

  return {
    wordOf: (row) =>
      [clockOf(row)].find((text) => text && !/\d/.test(text) && readWhen(text)) ?? '',
    read(row, when) {
      const { date, time: inDate } = splitMoment(dateOf(row));
      const dated = readDay(date, row);
      if ('problem' in dated) return dated;
      const text = writtenTime(row, inDate);
      const time = text ? readTimeOfDay(text, when, row.line) : timeInHeading;
      if (time && 'problem' in time) return time;
      const offset = time?.offset ?? (inUtc ? 0 : undefined);
      const moment = time
        ? { takenAt: zonedTimeOf(dated.day, { ...time, offset }) }
        : usualMoment(dated.day, when);
      const problem = timeProblem(moment.takenAt, Date.now());
      return problem ? { problem } : moment;
    },
  };
}
