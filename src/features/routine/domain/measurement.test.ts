import { travelTo } from '@test/clock';
import { aReading } from '@test/logbooks';
import { aRoutineTest } from '@test/routines';
import fc from 'fast-check';

import { localInstant, MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import { measurementsOn, tickOff } from './measurement';
import { startingPoints } from './routineTest';

const DAYS = ['2026-06-09', '2026-06-10', '2026-06-11'];
const NOW = Date.parse('2026-06-10T15:00Z');
const ROUTINE = [
  aRoutineTest(),
  aRoutineTest({ context: 'afterMeal', meal: 'breakfast', times: ['09:30'] }),
  aRoutineTest({ context: 'afterMeal', meal: 'lunch', hoursAfter: 2, times: ['14:30'] }),
  aRoutineTest({ context: 'bedtime', times: ['22:30'] }),
  aRoutineTest({ type: 'bp', times: ['07:00', '19:00'] }),
  aRoutineTest({ type: 'weight' }),
];
const PRESSURE = { type: 'bp', values: { sys: 120, dia: 80 } };
const label = ({ day, time, tested }) => `${day.slice(8)} ${time} ${tested.type}`;
const tickedBy = (readings) =>
  tickOff(measurementsOn(ROUTINE, DAYS, NOW), readings).filter(({ reading }) => reading);

test.each([
  ['06:10', { context: 'fasting' }, '10 07:00 glucose'],
  ['11:00', { context: 'fasting' }, '10 07:00 glucose'],
  ['07:20', {}, '10 07:00 glucose'],
  ['08:50', { context: 'random' }, '10 09:30 glucose'],
  ['12:00', {}, undefined],
  ['07:00', { context: 'afterMeal', meal: 'dinner' }, undefined],
  ['12:30', { context: 'beforeMeal', meal: 'lunch' }, undefined],
  ['13:50', { context: 'afterMeal' }, '10 14:30 glucose'],
  ['13:30', { context: 'afterMeal', meal: 'lunch', hoursAfter: 1 }, undefined],
  ['13:30', { context: 'afterMeal', meal: 'breakfast' }, '10 09:30 glucose'],
  ['00:30', { context: 'bedtime' }, '09 22:30 glucose'],
  ['10:30', PRESSURE, '10 07:00 bp'],
  ['15:00', PRESSURE, undefined],
  ['17:30', PRESSURE, '10 19:00 bp'],
  ['18:00', { type: 'weight', values: { kg: 70 } }, '10 07:00 weight'],
  ['07:00', { type: 'heartRate', values: { bpm: 70 } }, undefined],
])('a reading at %s, %j, ticks off %s', (time, fields, expected) => {
  const reading = aReading({ takenAt: `2026-06-10T${time}:00Z`, ...fields });
  expect(tickedBy([reading]).map(label)).toEqual(expected ? [expected] : []);
});

test('a reading ticks off at most one, and more readings never undo a tick', () => {
  const reading = fc
    .tuple(
      fc.integer({ min: 0, max: 24 * 60 }),
      fc.constantFrom({}, PRESSURE, { context: 'fasting' }, { context: 'afterMeal' }),
    )
    .map(([minute, fields]) =>
      aReading({ takenAt: toZonedTime(Date.parse(DAYS[1]) + minute * MINUTE_MS), ...fields }),
    );
  fc.assert(
    fc.property(fc.array(reading), reading, (readings, another) => {
      const [before, after] = [readings, [another, ...readings]].map(tickedBy);
      expect(after.map(label)).toEqual(expect.arrayContaining(before.map(label)));
      expect(after.length - before.length).toBeLessThanOrEqual(1);
      expect(new Set(after.map((each) => each.reading)).size).toBe(after.length);
    }),
  );
});

test('pressure that was measured in Delhi is not asked for again in London', () => {
  travelTo('Europe/London');
  const reading = aReading({ ...PRESSURE, takenAt: '2026-06-10T07:05:00+05:30' });
  expect(tickedBy([reading]).map(label)).toEqual(['10 07:00 bp']);
});

test.each([
  ['on its days', { days: [3] }, ['10 07:00 glucose']],
  ['up to its last day', { endDate: DAYS[1] }, ['09 07:00 glucose', '10 07:00 glucose']],
  ['from when it was set', { setAt: '2026-06-10T14:00:00Z' }, ['11 07:00 glucose']],
  [
    'although a wrong clock set it',
    { setAt: '2037-01-01T00:00:00Z', days: [3] },
    ['10 07:00 glucose'],
  ],
])('a test asks %s, and once although two phones added it', (_, fields, expected) => {
  const twice = [aRoutineTest(fields), aRoutineTest({ ...fields, id: 'other' })];
  expect(measurementsOn(twice, DAYS, NOW).map(label)).toEqual(expected);
});

test.each([
  ['06:30', '2026-06-16'],
  ['15:00', '2026-06-17'],
])('a week of pressure that starts at %s has seven whole days', (time, endDate) => {
  const points = startingPoints(toZonedTime(localInstant(DAYS[1], time)));
  expect(points.at(-1).tests).toMatchObject([{ type: 'bp', endDate }]);
});
