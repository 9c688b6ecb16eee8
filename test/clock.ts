import { readPhoneClock } from '@/shared/clock/phoneClock';

import { system } from './stand-ins/expo-localization';

export const ZONES = [
  'UTC',
  'Asia/Kolkata',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
];

/** Moves the phone to a time zone until the test ends. `Date` stays in UTC. */
export function travelTo(zone: string) {
  system.timeZone = zone;
  readPhoneClock();
}

/** Sets the phone's own clock style until the test ends. Tests start on the 24-hour clock. */
export function setHourStyle(style: '12' | '24') {
  system.uses24hourClock = style === '24';
  readPhoneClock();
}

/** Holds the clock at a moment until the test ends. Timers keep running. */
export function setNow(moment: string | number | Date) {
  jest.useFakeTimers({
    now: new Date(moment),
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'performance',
      'hrtime',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}
