import { travelTo, ZONES } from '@test/clock';
import fc from 'fast-check';

import { DAY_MS, localDay, localInstant, MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import { offsetAt } from './zoneOffsets';

// Half an hour of summer time, a skipped day, a change at midnight, a week of summer time.
const ODD_ZONES = [
  'Australia/Lord_Howe',
  'Pacific/Apia',
  'America/Sao_Paulo',
  'America/Boa_Vista',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'America/St_Johns',
];
const [FROM, TO] = [Date.parse('1999-01-01'), Date.parse('2030-01-01')];
const offsetByDate = (instant) => 0 - new Date(instant).getTimezoneOffset();

function daysAroundChanges() {
  const days = [];
  for (let instant = FROM; instant < TO; instant += DAY_MS) {
    if (offsetByDate(instant) !== offsetByDate(instant + DAY_MS)) days.push(instant);
  }
  return days;
}

afterEach(() => jest.restoreAllMocks());

describe.each([...ZONES, ...ODD_ZONES])('in %s, as a Date that knows the zone would', (zone) => {
  let instants;

  beforeEach(() => {
    travelTo(zone);
    globalThis.setTimeZone(zone);
    const near = fc
      .tuple(fc.constantFrom(FROM, ...daysAroundChanges()), fc.integer({ min: -96, max: 192 }))
      .map(([day, quarters]) => day + quarters * 15 * MINUTE_MS);
    instants = fc.oneof(near, fc.integer({ min: FROM, max: TO }));
  });

  test('every instant has its offset', () => {
    fc.assert(
      fc.property(instants, (instant) =>
        [instant - 1, instant].every((each) => offsetAt(each) === offsetByDate(each)),
      ),
      { numRuns: 600 },
    );
  });

  test('every wall-clock time has its instant', () => {
    fc.assert(
      fc.property(instants, (instant) => {
        const wall = new Date(instant).toISOString().slice(0, 16);
        return localInstant(...wall.split('T')) === Date.parse(wall);
      }),
      { numRuns: 600 },
    );
  });
});

test('a skipped time moves forward, and a repeated one is the first', () => {
  travelTo('Europe/Berlin');
  expect(toZonedTime(localInstant('2026-03-29', '02:30'))).toBe('2026-03-29T03:30:00.000+02:00');
  expect(toZonedTime(localInstant('2026-10-25', '02:30'))).toBe('2026-10-25T02:30:00.000+02:00');
});

test('the day follows the system while Date keeps its zone', () => {
  const instant = Date.parse('2026-03-04T18:45Z');
  expect(localDay(instant)).toBe('2026-03-04');
  travelTo('Asia/Kolkata');
  expect(new Date(instant).getTimezoneOffset()).toBe(0);
  expect(localDay(instant)).toBe('2026-03-05');
});

const spyOnFormat = () => jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');

test('a year of readings asks Intl under 200 times', () => {
  travelTo('America/Chicago');
  const asked = spyOnFormat();
  for (let row = 0; row < 10_000; row++) toZonedTime(TO - row * 52 * MINUTE_MS);
  expect(asked.mock.calls.length).toBeGreaterThan(0);
  expect(asked.mock.calls.length).toBeLessThan(200);
});

test.each([
  ['Asia/Tokyo', 'h12', 540],
  ['America/Lima', 'h12', -300],
  ['Africa/Abidjan', 'h12', 0],
  ['Africa/Dakar', 'h24', 0],
])('%s is right on a phone that insists on the hour cycle %s', (timeZone, hourCycle, offset) => {
  const fields = { weekday: 'short', hour: 'numeric', minute: 'numeric', timeZone, hourCycle };
  const { format } = new Intl.DateTimeFormat('en-US', fields);
  spyOnFormat().mockReturnValue(format);
  travelTo(timeZone);
  expect(offsetAt(TO)).toBe(offset);
});

test('a zone whose name Intl refuses is taken from the engine', () => {
  globalThis.setTimeZone('Asia/Kolkata');
  travelTo('GMT+05:30');
  expect(offsetAt(TO)).toBe(330);
});
