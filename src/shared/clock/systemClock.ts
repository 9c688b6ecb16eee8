import { getCalendars } from 'expo-localization';

import type { Clock } from './clock';

/** Asks the system afresh. */
export function systemClock(): Clock {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return { timeZone: timeZone ?? undefined, hourStyle: uses24hourClock ? '24' : '12' };
}
