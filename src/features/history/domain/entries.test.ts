import { travelTo, ZONES } from '@test/clock';
import { aReading } from '@test/logbooks';

import { dayHeading, entriesOf } from './entries';

test.each(ZONES)('in %s a reading is listed under the day where it was taken', (zone) => {
  travelTo(zone);
  const times = ['2026-03-05T09:00:00Z', '2026-03-05T00:15:00+05:30', '2026-03-04T23:00:00+05:30'];
  expect(entriesOf(times.map((takenAt) => aReading({ takenAt })))).toMatchObject([
    { first: true, last: false },
    { first: false, last: true },
    { first: true, last: true },
  ]);
});

test('readings of one moment are joined, and show the tags that they share once', () => {
  const at = (time, tags) => aReading({ takenAt: `2026-03-05T${time}Z`, tags });
  const readings = [
    at('09:00:20.000', []),
    at('09:00:00.001', ['a']),
    at('09:00:00.000', ['b']),
    at('09:00:00.000', ['b']),
  ];
  expect(entriesOf(readings)).toMatchObject([
    { joinsAbove: false, joinsBelow: false, showsTags: true },
    { joinsAbove: false, joinsBelow: true, showsTags: true },
    { joinsAbove: true, joinsBelow: true, showsTags: false },
    { joinsAbove: true, joinsBelow: false, showsTags: true },
  ]);
});

test.each([
  ['2027-01-06', 'Today · Wed 6 Jan'],
  ['2027-01-05', 'Yesterday · Tue 5 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('%s is headed %s', (day, heading) => {
  expect(dayHeading(day, '2027-01-06')).toBe(heading);
});
