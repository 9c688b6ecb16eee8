import { testLogbook } from '@test/database';
import { aReading, randomReadings } from '@test/logbooks';
import { factsOf } from '@/features/readings/domain/assess';
import { periodEnding } from '@/features/readings/domain/period';
import { addDays, DAY_MINUTES, dayOf, daysBetween } from '@/shared/utils/days';

import { lineOf, nameStretch, periodAxis, TIME_OF_DAY_AXIS } from '../domain/series';
import { loadSeries } from './loadSeries';

const LAST_DAY = '2026-03-10';
const mean = (numbers) => numbers.reduce((sum, value) => sum + value, 0) / numbers.length;
const grouped = (readings, keyOf) =>
  [...new Set(readings.map(keyOf))]
    .sort((a, b) => a - b)
    .map((key) => readings.filter((r) => keyOf(r) === key));

function expectExtremesAndAverages(series, groups, mostPerGroup = 4) {
  expect(series.thinned).toBe(true);
  expect(series.averages).toHaveLength(groups.length);
  groups.forEach((group, index) => {
    const drawn = series.points.filter(({ reading }) => group.some(({ id }) => id === reading.id));
    expect(drawn.length).toBeLessThanOrEqual(mostPerGroup);
    const facts = group.map(factsOf);
    for (const key of ['amount', 'secondAmount']) {
      const numbers = facts.flatMap((fact) => fact[key] ?? []);
      if (numbers.length === 0) continue;
      expect(drawn.map((point) => point[key])).toEqual(
        expect.arrayContaining([Math.min(...numbers), Math.max(...numbers)]),
      );
      expect(series.averages[index][key]).toBeCloseTo(mean(numbers), 8);
    }
    const offScale = (list) => new Set(list.flatMap((item) => item.offScale ?? []));
    expect(offScale(drawn)).toEqual(offScale(facts));
  });
}

describe.each([1, 2])('a random logbook, seed %i', (seed) => {
  const readings = randomReadings({ count: 3800, seed, lastDay: LAST_DAY });
  const year = periodEnding('year', LAST_DAY);
  const inYear = (type) => readings.filter((r) => r.type === type && dayOf(r.takenAt) >= year.from);
  let logbook;
  beforeAll(async () => (logbook = await testLogbook({ readings })));

  test.each(['glucose', 'bp'])(
    'a year of %s keeps each week’s extremes and average',
    async (type) => {
      const series = await loadSeries(logbook.db, logbook.profile, type, year);
      const weeks = grouped(
        inYear(type),
        (r) => -Math.floor(daysBetween(dayOf(r.takenAt), LAST_DAY) / 7),
      );
      expectExtremesAndAverages(series, weeks);
    },
  );

  test('over 24 hours it keeps each hour’s', async () => {
    const series = await loadSeries(logbook.db, logbook.profile, 'glucose', year, TIME_OF_DAY_AXIS);
    expectExtremesAndAverages(
      series,
      grouped(inYear('glucose'), (r) => Number(r.takenAt.slice(11, 13))),
      12,
    );
  });

  test('a week draws every reading', async () => {
    const week = periodEnding('week', LAST_DAY);
    const series = await loadSeries(logbook.db, logbook.profile, 'glucose', week);
    const expected = inYear('glucose').filter((r) => dayOf(r.takenAt) >= week.from);
    expect(series.points.map(({ reading }) => reading.id)).toEqual(expected.map(({ id }) => id));
  });
});

test('a point lies at the clock time where it was taken, and the line passes HI by', async () => {
  const { db, profile } = await testLogbook({
    readings: [
      aReading({ takenAt: '2026-03-05T00:15:00.000+05:30', values: { mgdl: 90 } }),
      aReading({ takenAt: '2026-03-06T12:00:00.000+00:00', values: { offScale: 'HI' } }),
      aReading({ takenAt: '2026-03-10T23:59:00.000-08:00', values: { mgdl: 110 } }),
    ],
  });
  const series = await loadSeries(db, profile, 'glucose', periodEnding('week', LAST_DAY));
  expect(series.points).toMatchObject([
    { minute: DAY_MINUTES + 15, amount: 90 },
    { minute: 2.5 * DAY_MINUTES, amount: undefined, offScale: 'HI' },
    { minute: 7 * DAY_MINUTES - 1, amount: 110 },
  ]);
  expect(lineOf(series).map(({ amount }) => amount)).toEqual([90, 110]);
});

test('water is drawn as each day’s total, and within a day as it adds up', async () => {
  const water = (day, clock, ml) =>
    aReading({ type: 'water', takenAt: `${day}T${clock}:00.000+00:00`, values: { ml } });
  const { db, profile } = await testLogbook({
    readings: [
      water(addDays(LAST_DAY, -1), '09:00', 800),
      water(LAST_DAY, '08:00', 500),
      water(LAST_DAY, '15:00', 1600),
    ],
  });
  const amounts = async (period) =>
    (await loadSeries(db, profile, 'water', periodEnding(period, LAST_DAY))).points.map(
      ({ amount }) => amount,
    );
  expect(await amounts('week')).toEqual([800, 2100]);
  expect(await amounts('day')).toEqual([500, 2100]);
});

test('a meal without carbs has no point', async () => {
  const { db, profile } = await testLogbook({
    readings: [
      aReading({
        type: 'meal',
        takenAt: `${LAST_DAY}T08:00:00.000+00:00`,
        values: {},
        note: 'Tea',
      }),
    ],
  });
  expect((await loadSeries(db, profile, 'meal', periodEnding('day', LAST_DAY))).points).toEqual([]);
});

test.each([
  [1, 'hour'],
  [7, '6 hours'],
  [30, 'day'],
  [365, 'week'],
  [1000, '3 weeks'],
])('%i days are thinned by the %s', (days, name) => {
  expect(nameStretch(periodAxis({ from: addDays(LAST_DAY, 1 - days), to: LAST_DAY }).stretch)).toBe(
    name,
  );
});
