import { setHourStyle, setNow, travelTo } from '@test/clock';

import {
  formatDay,
  nameHour,
  nameMoment,
  nameMomentFrom,
  nameTime,
  nameTimeFrom,
  nameTimeOf,
} from './dateWords';

test('every minute of the day is named as Intl names it on the 12-hour clock', () => {
  setHourStyle('12');
  const { format } = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });
  const minutes = Array.from({ length: 1440 }, (_, minute) => new Date(minute * 60_000));
  expect(minutes.map((minute) => nameTime(minute.toISOString().slice(11, 16)))).toEqual(
    minutes.map((minute) => format(minute).toLowerCase().replace(/\s/, '\u00a0')),
  );
});

test.each([
  ['24', ['00:00', '06:00', '12:00', '18:00', '24:00']],
  ['12', ['12\u00a0am', '6\u00a0am', '12\u00a0pm', '6\u00a0pm', '12\u00a0am']],
])('whole hours on the %s-hour clock', (style, names) => {
  setHourStyle(style);
  expect([0, 6, 12, 18, 24].map(nameHour)).toEqual(names);
});

test('a reading keeps the clock of its place; a stamp gets the phone’s', () => {
  travelTo('America/New_York');
  const stamp = '2026-03-04T18:45:00.000Z';
  expect(nameMoment('2026-03-05T00:15:00.000+05:30', formatDay)).toBe('5 Mar 2026, 00:15');
  expect(nameTimeOf('2026-03-04T18:45:00.000+00:00')).toBe('18:45');
  expect(nameMoment(stamp, formatDay)).toBe('4 Mar 2026, 13:45');
  expect(nameTimeOf(Date.parse(stamp))).toBe('13:45');
});

test('the day is said only when it is another one', () => {
  setHourStyle('12');
  setNow('2027-01-06T12:00Z');
  expect(nameMoment('2027-01-06T20:00')).toBe('Today, 8:00\u00a0pm');
  expect(nameMomentFrom('2027-01-06', '2027-01-06T20:00')).toBe('8:00\u00a0pm');
  expect(nameMomentFrom('2027-01-06', '2027-01-05T00:05')).toBe('Yesterday, 12:05\u00a0am');
  expect(nameTimeFrom('2027-01-06', '2027-01-06T12:00')).toBe('12:00\u00a0pm');
  expect(nameTimeFrom('2027-01-06', '2027-01-05T22:00')).toBe('10:00\u00a0pm on Tue 5 Jan');
});
