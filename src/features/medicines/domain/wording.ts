import { formatDay, nameMomentFrom } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { Dose } from './dose';
import { EVERY_DAY, type Medicine } from './medicine';

/** Monday first, as a week is read. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ day: (index + 1) % 7, name, short: name.slice(0, 3) }));

export const joinDetails = (...details: (string | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export function describeDays(days: readonly number[]): string {
  if (days.length === EVERY_DAY.length) return 'Every day';
  const picked = WEEKDAYS.filter(({ day }) => days.includes(day));
  return picked.map(({ short }) => short).join(', ');
}

export const describeDates = ({ startDate, endDate }: Medicine): string =>
  `From ${formatDay(startDate)}${endDate ? ` until ${formatDay(endDate)}` : ''}`;

/** "08:00", or "Yesterday, 08:00" on any other day. */
export const describeDoseTime = ({ day, time }: Dose, today: Day): string =>
  nameMomentFrom(today, `${day}T${time}`);

export const fullName = ({ name, strength }: Medicine): string => `${name} ${strength}`.trim();
