import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { periodEnding, stepRange } from '@/features/readings/domain/period';
import { SUGAR_SCALES } from '@/features/readings/domain/scale';
import { dayOf, HOUR_MS } from '@/shared/utils/days';

import { describeChange, describeDeviation } from '../domain/contextFigures';
import { describeEnds, describeRise } from '../domain/mealRise';
import { mealPairs } from '../infrastructure/pairQueries';
import { loadSugarDetails } from './loadSugarDetails';

const LAST_DAY = '2026-03-10';
const week = periodEnding('week', LAST_DAY);
const mean = (numbers) => numbers.reduce((sum, value) => sum + value, 0) / numbers.length;
const numbersOf = (readings) => readings.flatMap(({ values }) => values.mgdl ?? []);
const close = (value) => expect.closeTo(value, 6);

const profile = aProfile({
  targets: { ...aProfile().targets, glucoseTwoHourMax: 120, glucoseBedtimeMax: 150 },
});

// Written out apart from the app's rules, for the targets above.
function naiveStanding({ values: { mgdl, offScale }, context, hoursAfter }) {
  if (offScale === 'LO' || mgdl < 70) return 'below';
  const lastWithin =
    { fasting: 99, beforeMeal: 99, bedtime: 149 }[context] ?? (hoursAfter === 2 ? 119 : 139);
  return mgdl <= lastWithin ? 'within' : 'above';
}

function naiveSummary(readings) {
  const numbers = numbersOf(readings);
  const average = mean(numbers);
  const squares = numbers.reduce((sum, value) => sum + (value - average) ** 2, 0);
  const count = (standing) =>
    readings.filter((reading) => naiveStanding(reading) === standing).length;
  return {
    count: readings.length,
    standings: { below: count('below'), within: count('within'), above: count('above') },
    numbers: {
      average: { amount: close(average) },
      lowest: { amount: Math.min(...numbers) },
      highest: { amount: Math.max(...numbers) },
      deviation: close(Math.sqrt(squares / Math.max(1, numbers.length - 1))),
    },
  };
}

function naiveRises(shown, all) {
  const mealOf = (reading) => (reading.context === 'fasting' ? 'breakfast' : reading.meal);
  const lastAfter = new Map();
  for (const after of shown.filter(({ context }) => context === 'afterMeal')) {
    const before = all.findLast((reading) => {
      const gap = Date.parse(after.takenAt) - Date.parse(reading.takenAt);
      const sameMeal = !after.meal || !mealOf(reading) || after.meal === mealOf(reading);
      return (
        gap > 0 &&
        gap <= 4 * HOUR_MS &&
        ['fasting', 'beforeMeal'].includes(reading.context) &&
        sameMeal
      );
    });
    if (before) lastAfter.set(before, after);
  }
  const pairs = [...lastAfter].filter((pair) => numbersOf(pair).length === 2);
  return ['breakfast', 'lunch', 'dinner', null].flatMap((meal) => {
    const own = pairs.filter(([before, after]) => (after.meal ?? mealOf(before) ?? null) === meal);
    const side = (index) => close(mean(numbersOf(own.map((pair) => pair[index]))));
    return own.length > 0 ? [{ meal, pairs: own.length, before: side(0), after: side(1) }] : [];
  });
}

describe.each([1, 2, 3])('figures equal a naive calculation, seed %i', (seed) => {
  const readings = randomReadings({ count: 900, seed, lastDay: LAST_DAY });
  const sugar = readings.filter(({ type }) => type === 'glucose');
  const neighbour = aProfile({ name: 'Other' });
  let db;
  beforeAll(async () => {
    const others = randomReadings({
      count: 300,
      seed: 9,
      profileId: neighbour.id,
      lastDay: LAST_DAY,
    });
    ({ db } = await testLogbook({
      profiles: [profile, neighbour],
      readings: [...readings, ...others],
    }));
  });

  test.each([
    ['week', undefined],
    ['month', undefined],
    ['year', undefined],
    ['month', { match: 'without', names: ['ate out'] }],
  ])('%s, tags %j', async (period, tags) => {
    const range = periodEnding(period, LAST_DAY);
    const within = ({ from, to }) =>
      sugar.filter(
        (r) =>
          dayOf(r.takenAt) >= from &&
          dayOf(r.takenAt) <= to &&
          !(tags && r.tags.includes('ate out')),
      );
    const shown = within(range);
    const details = await loadSugarDetails(db, profile, { ...range, tags });

    expect(details.summary).toMatchObject(naiveSummary(shown));
    expect(details.contexts).toMatchObject(
      ['fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'random'].map((context) => {
        const own = (list) => list.filter((reading) => (reading.context ?? 'random') === context);
        const before = numbersOf(own(within(stepRange(range, -1))));
        return {
          context,
          summary: naiveSummary(own(shown)),
          previousAverage: before.length > 0 ? close(mean(before)) : undefined,
        };
      }),
    );
    expect(details.rises).toEqual(naiveRises(shown, sugar));
    const lows = shown.filter((reading) => naiveStanding(reading) === 'below').reverse();
    expect(details.summary.categories.low ?? 0).toBe(lows.length);
    expect(details.latestLows).toEqual(lows.slice(0, 3));
  });
});

const sugarAt = (time, mgdl, context, more = {}) =>
  aReading({
    takenAt: `2026-03-${time}:00.000+00:00`,
    values: typeof mgdl === 'string' ? { offScale: mgdl } : { mgdl },
    context,
    ...more,
  });

async function detailsOf(readings, filter = {}) {
  const { db, profile } = await testLogbook({ readings });
  return loadSugarDetails(db, profile, { ...week, ...filter });
}

describe('pairs', () => {
  const readings = [
    sugarAt('04T23:00', 100, 'beforeMeal', { meal: 'dinner' }),
    sugarAt('05T01:00', 160, 'afterMeal', { meal: 'dinner' }),
    sugarAt('05T07:00', 90, 'fasting'),
    sugarAt('05T08:30', 190, 'afterMeal', { hoursAfter: 1 }),
    sugarAt('05T09:30', 130, 'afterMeal', { hoursAfter: 2 }),
    sugarAt('06T09:00', 95, 'fasting'),
    sugarAt('06T12:30', 170, 'afterMeal', { meal: 'lunch' }),
    sugarAt('07T12:00', 100, 'beforeMeal', { meal: 'lunch' }),
    sugarAt('07T14:00', 'HI', 'afterMeal', { meal: 'lunch' }),
    sugarAt('08T12:00', 100, 'beforeMeal', { meal: 'lunch' }),
    sugarAt('08T16:01', 150, 'afterMeal', { meal: 'lunch' }),
    sugarAt('09T12:00', 126, 'beforeMeal'),
    sugarAt('09T14:00', 108, 'afterMeal'),
  ];

  test('cross midnight, take the later of two, and never join two meals, a long gap or HI', async () => {
    expect((await detailsOf(readings)).rises).toEqual([
      { meal: 'breakfast', pairs: 1, before: 90, after: 130 },
      { meal: 'dinner', pairs: 1, before: 100, after: 160 },
      { meal: null, pairs: 1, before: 126, after: 108 },
    ]);
  });

  test('are listed by meal, and a fall is called a fall', async () => {
    const { db, profile } = await testLogbook({ readings });
    const pairs = await mealPairs(db, profile, week, null, 10);
    expect(pairs).toEqual([{ before: 126, after: 108, reading: readings.at(-1) }]);
    expect(describeRise(pairs[0], SUGAR_SCALES.mmol)).toBe('fall 1.0 mmol/L');
    expect(describeEnds(pairs[0], SUGAR_SCALES.mmol)).toBe('7.0 to 6.0 mmol/L');
  });
});

test('a chosen context narrows the figures, but the others can still be chosen', async () => {
  const readings = [sugarAt('05T07:00', 90, 'fasting'), sugarAt('05T14:00', 210, 'afterMeal')];
  expect(await detailsOf(readings, { contexts: ['fasting'] })).toMatchObject({
    summary: { count: 1, numbers: { average: { amount: 90 } } },
    contextsInUse: ['fasting', 'afterMeal'],
    timings: [{ context: 'fasting' }],
  });
  expect((await detailsOf(readings, { contexts: ['bedtime'] })).summary.count).toBe(0);
});

test.each([
  [100, 94, 'mgdl', '6 mg/dL lower than the week before'],
  [100.4, 100.6, 'mgdl', '1 mg/dL higher than the week before'],
  [100, 101, 'mmol', 'the same as the week before'],
  [99, 145, 'mmol', '2.6 mmol/L higher than the week before'],
])('from %d to %d in %s is “%s”', async (before, now, unit, words) => {
  const { contexts } = await detailsOf([
    sugarAt('03T07:00', before, 'fasting'),
    sugarAt('04T07:00', now, 'fasting'),
  ]);
  expect(describeChange(contexts[0], SUGAR_SCALES[unit], 'week')).toBe(words);
});

test('the standard deviation needs 30 numbers, which HI is not', async () => {
  const thirty = Array.from({ length: 30 }, (_, index) =>
    sugarAt('05T07:00', index % 2 ? 80 : 120),
  );
  const words = async (readings) =>
    describeDeviation((await detailsOf(readings)).summary, SUGAR_SCALES.mgdl);
  expect(await words(thirty)).toBe('Standard deviation 20 mg/dL');
  expect(await words([...thirty.slice(1), sugarAt('05T08:00', 'HI')])).toBeUndefined();
});

test('HbA1c is the last one measured by the end of the period', async () => {
  const hba1c = (day, percent) =>
    aReading({ type: 'hba1c', takenAt: `${day}T10:00:00.000+00:00`, values: { percent } });
  const details = await detailsOf([
    hba1c('2025-06-01', 8),
    hba1c('2025-11-01', 7.1),
    hba1c('2026-04-01', 6.4),
  ]);
  expect(details.hba1c.values.percent).toBe(7.1);
});
