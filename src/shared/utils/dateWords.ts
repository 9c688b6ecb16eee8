import moment from 'moment';

import { clockOf, dayOf, daysBetween, localDay, type Day, type ZonedTime } from './days';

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

/** "Today, 14:30", on the clock of the place where it happened. */
export const nameMoment = (time: ZonedTime): string => `${nameDay(dayOf(time))}, ${clockOf(time)}`;

/** "31 Dec 2026 – 6 Jan 2027", "1 Mar – 7 Mar 2026", or one date. */
export function nameDayRange(from: Day, to: Day): string {
  if (from === to) return formatDay(to);
  return `${formatDay(from, inYearOf(to, from) ? 'D MMM' : undefined)} – ${formatDay(to)}`;
}
