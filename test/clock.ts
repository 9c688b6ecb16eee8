export const ZONES = [
  'UTC',
  'Asia/Kolkata',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Pacific/Auckland',
];

/** Moves the phone to a time zone until the test ends. */
export function travelTo(zone: string) {
  globalThis.setTimeZone(zone);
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
