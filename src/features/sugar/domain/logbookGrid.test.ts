import fc from 'fast-check';

import { aReading, randomReadings } from '@test/logbooks';
import { daysIn, periodEnding } from '@/features/readings/domain/period';
import { addDays, dayOf } from '@/shared/utils/days';

import { gridPages } from './gridPages';
import { logbookGrid } from './logbookGrid';

const week = periodEnding('week', '2026-03-10');
const sugar = (time, values, timing = {}) =>
  aReading({ takenAt: `2026-03-${time}:00.000+05:30`, values, ...timing });

test('columns in use come in the order of the day, and every day has a row', () => {
  const { columns, rows } = logbookGrid(
    [
      sugar('05T00:15', { mgdl: 100 }),
      sugar('05T01:00', { mgdl: 120 }, { context: 'random' }),
      sugar('06T14:00', { mgdl: 180 }, { context: 'afterMeal', meal: 'lunch', hoursAfter: 1 }),
      sugar('06T15:00', { mgdl: 140 }, { context: 'afterMeal', meal: 'lunch', hoursAfter: 2 }),
      sugar('07T07:00', { mgdl: 90 }, { context: 'fasting' }),
      sugar('07T14:00', { offScale: 'HI' }, { context: 'afterMeal', meal: 'lunch' }),
      sugar('08T17:00', { offScale: 'LO' }, { context: 'beforeMeal' }),
    ],
    week,
  );
  expect(columns.map(({ label, average }) => [label, average])).toEqual([
    ['Fasting', 90],
    ['After lunch', 160],
    ['Before meal', undefined],
    ['Other', 110],
  ]);
  expect(
    rows.map(({ day, cells }) => `${day.slice(8)} ${cells.map((cell) => cell.length).join('')}`),
  ).toEqual(['04 0000', '05 0002', '06 0200', '07 1100', '08 0010', '09 0000', '10 0000']);
});

test('every reading is in exactly one cell, on its own day', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const readings = randomReadings({ count: 70, seed, lastDay: week.to }).filter(
        ({ type }) => type === 'glucose',
      );
      const placed = logbookGrid(readings, week).rows.flatMap(({ day, cells }) =>
        cells.flat().map(({ id }) => `${day} ${id}`),
      );
      expect(placed.sort()).toEqual(
        readings.map(({ id, takenAt }) => `${dayOf(takenAt)} ${id}`).sort(),
      );
    }),
    { numRuns: 20 },
  );
});

test('a month is one page, and the pages of a year cover it without gap or overlap', () => {
  const month = periodEnding('month', week.to);
  expect(gridPages(month)).toEqual([month]);
  fc.assert(
    fc.property(fc.nat(1500), (offset) => {
      const year = periodEnding('year', addDays('2024-01-01', offset));
      const pages = gridPages(year);
      expect([...pages.map(({ to }) => addDays(to, 1)), year.from]).toEqual([
        addDays(year.to, 1),
        ...pages.map(({ from }) => from),
      ]);
      expect(Math.max(...pages.map(daysIn))).toBe(31);
    }),
  );
});
