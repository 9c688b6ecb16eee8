import type { Day } from '@/shared/utils/days';

import { DAY_ORDERS, isReal, readDate, splitMoment, type DayOrder } from './cells/dateCell';
import { isTimeSuffix, readTimeCell, type TimeOfDay } from './cells/timeCell';
import { cite, type Fault } from './outcome';
import { remembering } from './words/phrases';

type MomentReader = (date: string, time: string) => { day: Day; time?: TimeOfDay } | Fault;

const lacksClock = (timeCell: string): boolean => timeCell === '' || isTimeSuffix(timeCell);

/** The text of a row's time, from whichever cells hold it. */
export const writtenTime = (dateCell: string, timeCell: string): string =>
  lacksClock(timeCell) ? `${splitMoment(dateCell).time} ${timeCell}`.trim() : timeCell;

/** Reads a row's date cell and time cell. Either may hold the time, and both may lack it. */
export function momentReader(order: DayOrder): MomentReader {
  const dateOf = remembering(readDate);
  const timeOf = remembering(readTimeCell);
  return (dateCell, timeCell) => {
    if (!dateCell) return { problem: 'It has no date' };
    const { date, time: timeInDate } = splitMoment(dateCell);
    const days = dateOf(date);
    const day = days[order];
    if (!day) {
      const wanted = isReal(days)
        ? `when read ${DAY_ORDERS[order].toLowerCase()}`
        : 'with a day, month and year';
      return { problem: `${cite(dateCell)} is not a date ${wanted}` };
    }
    const onlySuffix = lacksClock(timeCell);
    if (onlySuffix && !timeInDate) return { day };
    const written = onlySuffix ? `${timeInDate} ${timeCell}`.trim() : timeCell;
    const time = timeOf(written) ?? (onlySuffix ? timeOf(timeInDate) : undefined);
    return time ? { day, time } : { problem: `${cite(written)} is not a time` };
  };
}
