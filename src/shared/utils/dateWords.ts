import moment from 'moment';

import { currentClock } from '@/shared/clock/clock';

import {
  clockOf,
  dayOf,
  daysBetween,
  localDay,
  toZonedTime,
  type ClockTime,
  type Day,
  type ZonedTime,
} from './days';

/** Formats with a moment pattern. moment is slow on phones: keep this out of whole-file loops. */
export function formatDay(day: Day, pattern: string = 'D MMM YYYY'): string {
  return moment.utc(day).format(pattern);
}

const inYearOf = (today: Day, day: Day): boolean => day.slice(0, 4) === today.slice(0, 4);

/** "Wed 6 Jan", with the year when it is not this one. */
export function weekdayAndDate(day: Day, today: Day = localDay()): string {
  return formatDay(day, inYearOf(today, day) ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function nameDay(day: Day, today: Day = localDay()): string {
  const near = ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1];
  return near ?? weekdayAndDate(day, today);
}

/** "31 Dec 2026 – 6 Jan 2027", "1 Mar – 7 Mar 2026", or one date. */
export function nameDayRange(from: Day, to: Day): string {
  if (from === to) return formatDay(to);
  return `${formatDay(from, inYearOf(to, from) ? 'D MMM' : undefined)} – ${formatDay(to)}`;
}

// The space does not break, so that a dose's "pm" never lands on the next line.
const onTwelveHourDial = (hour: number, minutes: string): string =>
  `${hour % 12 || 12}${minutes}\u00a0${hour % 24 < 12 ? 'am' : 'pm'}`;

/** "20:00" or "8:00 pm", as the phone shows it. Never store or compare the result. */
export function nameTime(time: ClockTime): string {
  if (currentClock().hourStyle === '24') return time;
  return onTwelveHourDial(Number(time.slice(0, 2)), time.slice(2));
}

/** "8:00 am, 8:00 pm". */
export const nameTimes = (times: readonly ClockTime[]): string => times.map(nameTime).join(', ');

/** "18:00" or "6 pm", for an hour from 0 to 24 on an axis or at the end of a span. */
export function nameHour(hour: number): string {
  if (currentClock().hourStyle === '24') return `${String(hour).padStart(2, '0')}:00`;
  return onTwelveHourDial(hour, '');
}

/**
 * A zoned time is named on the clock of the place where it happened, and `2026-03-05T08:00` as it
 * stands. Milliseconds and UTC stamps name no place, so they get the phone's clock.
 */
type Moment = ZonedTime | number;

function onItsClock(moment: Moment): ZonedTime {
  if (typeof moment === 'number') return toZonedTime(moment);
  return moment.endsWith('Z') ? toZonedTime(Date.parse(moment)) : moment;
}

/** "2:30 pm". */
export const nameTimeOf = (moment: Moment): string => nameTime(clockOf(onItsClock(moment)));

/** "Today, 2:30 pm", or with `formatDay` "6 Jan 2027, 2:30 pm". */
export const nameMoment = (moment: Moment, nameItsDay: (day: Day) => string = nameDay): string =>
  `${nameItsDay(dayOf(onItsClock(moment)))}, ${nameTimeOf(moment)}`;

/** For a row: "2:30 pm" when it is today, otherwise "Yesterday, 2:30 pm". */
export const nameMomentFrom = (today: Day, moment: Moment): string =>
  dayOf(onItsClock(moment)) === today
    ? nameTimeOf(moment)
    : nameMoment(moment, (day) => nameDay(day, today));

/** For a sentence about a day: "2:30 pm" on that day, otherwise "2:30 pm on Wed 6 Jan". */
export function nameTimeFrom(day: Day, moment: Moment): string {
  const itsDay = dayOf(onItsClock(moment));
  return `${nameTimeOf(moment)}${itsDay === day ? '' : ` on ${weekdayAndDate(itsDay)}`}`;
}
