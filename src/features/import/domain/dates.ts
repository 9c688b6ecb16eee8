import { formatDay } from '@/shared/utils/dateWords';
import { daysBetween, localDay, type Day } from '@/shared/utils/days';

import { dayFrom, NO_YEAR, readDate, splitMoment, type DayOrder } from './cells/dateCell';
import { cite, type Fault } from './outcome';
import type { Ask } from './questions';
import type { Row } from './rows';
import { remembering } from './words/phrases';

const ORDERS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };
const SPELLED_IN_HEADING = [
  ['yearFirst', /(yy|jj|aa)\W?mm\W?(dd|tt|jj)/i],
  ['dayFirst', /(dd|tt|jj|дд|day)\W?(mm|мм|month)/i],
  ['monthFirst', /(mm|month)\W?(dd|day)/i],
] as const;
const SUMMING_UP = /^\W*(total|sum|average|avg|mean)\W*$/i;
const ROWS_CONSULTED = 2000;
const YEARS_OFFERED = 10;
// Dates without a year that lie further apart than this may be in different years.
const LONGEST_GAP_DAYS = 60;

/** Rows from all through the file, enough to show its habits. */
export function spreadOf(rows: readonly Row[]): Row[] {
  const step = Math.ceil(rows.length / ROWS_CONSULTED);
  return rows.filter(({ damage }, at) => at % step === 0 && !damage);
}

/** The order that the dates prove. One date alone may be a slip of the finger. */
function provedOrder(texts: readonly string[]): DayOrder | undefined {
  const dates = [...new Set(texts)].map(readDate);
  const short = dates.flatMap(
    ({ yearFirst, dayFirst }) => (yearFirst !== dayFirst && yearFirst) || [],
  );
  const variety = (at: number): number => new Set(short.map((day) => day.slice(at, at + 2))).size;
  // In 26-03-13 the year is at whichever end changes less.
  if (variety(2) < variety(8)) return undefined;
  const open = dates.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const witnesses = open.filter(({ dayFirst, monthFirst }) => !dayFirst || !monthFirst).length;
  if (witnesses < open.length && witnesses < Math.max(2, open.length / 10)) return undefined;
  return (['dayFirst', 'monthFirst'] as const).find((one) => open.every((days) => days[one]));
}

const nameOf = (day: Day): string => formatDay(day, day < '1950' ? 'D MMMM' : 'D MMMM YYYY');

type DayReader = (text: string, row: Row) => { day: Day } | Fault;

/** Reads dates that have no time in them. Rows must come in the file's order. */
export function dayReader(
  ask: Ask,
  heading: string,
  rows: readonly Row[],
  cellIn: (row: Row) => string,
): DayReader {
  let order: DayOrder | undefined;
  let previous: { day: Day; year: string } | undefined;
  let above: Map<Row, string> | undefined;

  function askOrder(first: string): DayOrder {
    const texts = [first, ...spreadOf(rows).map((row) => splitMoment(cellIn(row)).date)];
    const meanings = (text: string): string[] => [
      ...new Set(Object.values(readDate(text)).filter(Boolean)),
    ];
    const example = texts.find((text) => meanings(text).length > 1) ?? first;
    return ask({
      key: 'dayOrder',
      title: 'Does the day or the month come first?',
      hint: `${cite(example)} could be ${meanings(example).map(nameOf).join(' or ')}.`,
      options: { ...ORDERS, yearFirst: readDate(example).yearFirst && ORDERS.yearFirst },
      proposed:
        SPELLED_IN_HEADING.find(([, spelling]) => spelling.test(heading))?.[0] ??
        provedOrder(texts),
    });
  }

  const dayIn = remembering((text): { day: Day } | Fault => {
    const days = readDate(text);
    const differ =
      days.dayFirst !== days.monthFirst || (days.yearFirst ?? days.dayFirst) !== days.dayFirst;
    const used = differ ? (order ??= askOrder(text)) : 'dayFirst';
    const how = differ ? ` when read ${ORDERS[used].toLowerCase()}` : '';
    return days[used] ? { day: days[used] } : { problem: `${cite(text)} is not a date${how}` };
  });

  function dateAbove(row: Row): string {
    let last = '';
    above ??= new Map(rows.map((one) => [one, (last = cellIn(one) || last)]));
    const { date } = splitMoment(above.get(row) ?? '');
    if (!date || row.cells.some((cell) => SUMMING_UP.test(cell))) return '';
    const answer = ask({
      key: 'dateAbove',
      title: 'Does a row without a date belong to the date above it?',
      hint: `Line ${row.line} has no date. The date above it is ${cite(date)}.`,
      options: { yes: 'Yes, use the date above', no: 'No, leave such rows out' },
    });
    return answer === 'yes' ? date : '';
  }

  function yearOf(day: Day, line: number): string {
    if (previous && Math.abs(daysBetween(previous.day, day)) <= LONGEST_GAP_DAYS)
      return previous.year;
    const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => parseInt(localDay()) - ago);
    return ask({
      key: `year/${day}/${previous?.year}`,
      title: `Which year is ${nameOf(day)} in?`,
      hint: `The date on line ${line} has no year. The dates after it follow your answer.`,
      options: Object.fromEntries(years.map((year) => [`in${year}`, String(year)])),
      forThisFileOnly: true,
    }).slice(2);
  }

  return (written, row) => {
    const text = written || dateAbove(row);
    const read = text ? dayIn(text) : { problem: 'It has no date' };
    if ('problem' in read || !read.day.startsWith(NO_YEAR)) return read;
    previous = { day: read.day, year: yearOf(read.day, row.line) };
    const day = dayFrom(previous.year, read.day.slice(5, 7), read.day.slice(8));
    return day ? { day } : { problem: `${cite(text)} is not a date in ${previous.year}` };
  };
}
