import { sensorReadings } from '@test/chartLogbooks';
import { testLogbook } from '@test/database';
import { aReading, randomReadings } from '@test/logbooks';
import { periodEnding } from '@/features/readings/domain/period';
import { selectedReadings } from '@/features/readings/infrastructure/selectionQueries';
import { dayOf } from '@/shared/utils/days';

import { describeExtras, selectCell } from '../domain/logbookGrid';
import { loadLogbookGrid } from './loadLogbookGrid';

const week = periodEnding('week', '2026-03-10');
const at = (time, fields) => aReading({ takenAt: `2026-03-${time}:00.000+05:30`, ...fields });
const sugar = (time, values, timing = {}) => at(time, { values, ...timing });
const meal = (time, carbsG, name) => at(time, { type: 'meal', values: { carbsG }, meal: name });
const insulin = (time, units) => at(time, { type: 'insulin', values: { units } });

async function gridOf(readings, filter = {}) {
  const { db, profile } = await testLogbook({ readings });
  const grid = await loadLogbookGrid(db, profile, { ...week, ...filter });
  const lines = (describe) =>
    Object.keys(grid.cells)
      .sort()
      .flatMap((day) =>
        grid.columns.flatMap(({ key, label }) => {
          const words = grid.cells[day][key] && describe(grid.cells[day][key], profile);
          return words?.length ? `${day.slice(8)} ${label}: ${words.join(', ')}` : [];
        }),
      );
  return { ...grid, lines, db, profile };
}

test('columns in use come in the order of the day, with averages that leave out HI and LO', async () => {
  const { columns, lines } = await gridOf([
    sugar('05T00:15', { mgdl: 100 }),
    sugar('05T01:00', { mgdl: 120 }, { context: 'random' }),
    sugar('06T14:00', { mgdl: 180 }, { context: 'afterMeal', meal: 'lunch', hoursAfter: 1 }),
    sugar('06T15:00', { mgdl: 140 }, { context: 'afterMeal', meal: 'lunch', hoursAfter: 2 }),
    sugar('07T07:00', { mgdl: 90 }, { context: 'fasting' }),
    sugar('07T14:00', { offScale: 'HI' }, { context: 'afterMeal', meal: 'lunch' }),
    sugar('08T17:00', { offScale: 'LO' }, { context: 'beforeMeal' }),
  ]);
  expect(columns.map(({ label, average }) => [label, average])).toEqual([
    ['Fasting', 90],
    ['After lunch', 160],
    ['Before meal', undefined],
    ['Random or other', 110],
  ]);
  expect(
    lines(({ readings }) => readings.map(({ values }) => values.mgdl ?? values.offScale)),
  ).toEqual([
    '05 Random or other: 100, 120',
    '06 After lunch: 180, 140',
    '07 Fasting: 90',
    '07 After lunch: HI',
    '08 Before meal: LO',
  ]);
});

test.each([1, 2, 3])(
  'every reading, meal and insulin entry is in one cell, on its day (seed %i)',
  async (seed) => {
    const readings = randomReadings({ count: 300, seed, lastDay: week.to });
    const { cells } = await gridOf(readings, periodEnding('month', week.to));
    const placed = Object.entries(cells).flatMap(([day, own]) =>
      Object.values(own).flatMap((cell) =>
        [...cell.readings, ...cell.extras].map(({ id }) => `${day} ${id}`),
      ),
    );
    const wanted = readings.filter(({ type }) => ['glucose', 'meal', 'insulin'].includes(type));
    expect(placed.sort()).toEqual(
      wanted.map(({ id, takenAt }) => `${dayOf(takenAt)} ${id}`).sort(),
    );
  },
);

describe('carbs and insulin', () => {
  const readings = [
    sugar('05T07:00', { mgdl: 95 }, { context: 'fasting' }),
    meal('05T09:00', 40, 'breakfast'),
    sugar('05T12:30', { mgdl: 110 }, { context: 'beforeMeal', meal: 'lunch' }),
    meal('05T12:30', 55),
    insulin('05T12:30', 6),
    sugar('05T14:30', { mgdl: 170 }, { context: 'afterMeal', meal: 'lunch' }),
    insulin('05T22:00', 24),
    meal('06T19:00', 70),
    sugar('06T21:00', { mgdl: 190 }, { context: 'afterMeal', meal: 'dinner' }),
    sugar('07T12:40', { mgdl: 120 }, { context: 'afterMeal', meal: 'breakfast' }),
    meal('07T13:00', 60, 'lunch'),
    insulin('07T12:55', 4),
  ];

  test('go beside the sugar of their meal, and never beside another meal’s', async () => {
    expect((await gridOf(readings)).lines(describeExtras)).toEqual([
      '05 Fasting: 40 g',
      '05 Before lunch: 55 g, 6 units',
      '05 Random or other: 24 units',
      '06 After dinner: 70 g',
      '07 Before lunch: 60 g, 4 units',
    ]);
  });

  test('obey the filter like any other reading', async () => {
    const hidden = at('05T07:05', { type: 'insulin', values: { units: 9 }, tags: ['private'] });
    const extrasWith = async (filter) =>
      (await gridOf([...readings, hidden], filter)).lines(describeExtras);
    expect(await extrasWith({ tags: { match: 'without', names: ['private'] } })).toContain(
      '05 Fasting: 40 g',
    );
    expect(await extrasWith({ contexts: ['fasting'] })).toEqual([]);
    expect(await extrasWith({ types: ['glucose'] })).toEqual([]);
  });
});

test('a sensor’s day is one count and average beside the finger-stick, and can be paged through', async () => {
  const sensor = sensorReadings({ days: 1, lastDay: week.to });
  sensor[200].note = 'Shaky';
  const fasting = aReading({ takenAt: sensor[84].takenAt, context: 'fasting' });
  const { cells, db, profile } = await gridOf([...sensor, fasting]);
  const sum = sensor.reduce((total, { values }) => total + values.mgdl, 0);
  expect(Object.values(cells[week.to])).toEqual([
    { count: 1, average: 100, readings: [fasting], extras: [] },
    { count: 288, average: expect.closeTo(sum / 288), readings: [], extras: [] },
  ]);

  const page = (skip) =>
    selectedReadings(db, profile, selectCell(week.to, {}, {}), { skip, limit: 100 });
  const pages = [await page(0), await page(100), await page(200)];
  expect(pages[0].at(-1).note).toBe('Shaky');
  expect(
    pages
      .flat()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(sensor.map(({ id }) => id).sort());
});
