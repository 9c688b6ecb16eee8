import type { Clock } from './clock';

// expo-localization asks Intl without an hour, and so never learns a browser's hour style.
export function systemClock(): Clock {
  const { timeZone, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  return { timeZone, hourStyle: hour12 ? '12' : '24' };
}
