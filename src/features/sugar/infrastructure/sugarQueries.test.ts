import { sensorReadings } from '@test/chartLogbooks';
import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { periodEnding } from '@/features/readings/domain/period';
import { SUGAR_SCALES } from '@/features/readings/domain/scale';
import { dayOf, HOUR_MS } from '@/shared/utils/days';

import { describeEnds, describeRise } from '../domain/mealRise';
import { mealPairs, mealRises } from './pairQueries';
import { latestLows, summariseSugar } from './sugarQueries';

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
  const readings = [
    ...randomReadings({ count: 900, seed, lastDay: LAST_DAY }),
    ...sensorReadings({ days: 9, perDay: 96, seed, lastDay: '2026-03-09' }),
  ].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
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
    const filter = { ...range, tags };
    const { all, parts } = await summariseSugar(db, profile, filter);

    const groupOf = ({ context = 'random', hoursAfter }) =>
      hoursAfter === 2 ? 'twoHours' : context;
    expect(all.summary).toMatchObject(naiveSummary(shown));
    expect(parts).toMatchObject(
      ['fasting', 'beforeMeal', 'afterMeal', 'twoHours', 'bedtime', 'random'].map((key) => ({
        key,
        summary: naiveSummary(shown.filter((reading) => groupOf(reading) === key)),
      })),
    );
    expect(await mealRises(db, profile, filter)).toEqual(naiveRises(shown, sugar));
    const lows = shown.filter((reading) => naiveStanding(reading) === 'below').reverse();
    expect(all.summary.categories.low ?? 0).toBe(lows.length);
    expect(await latestLows(db, profile, filter, 5)).toEqual(lows.slice(0, 5));
  });
});

const sugarAt = (time, mgdl, context, more = {}) =>
  aReading({
    takenAt: `2026-03-${time}:00.000+00:00`,
    values: typeof mgdl === 'string' ? { offScale: mgdl } : { mgdl },
    context,
    ...more,
  });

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
    const { db, profile } = await testLogbook({ readings });
    expect(await mealRises(db, profile, week)).toEqual([
      { meal: 'breakfast', pairs: 1, before: 90, after: 130 },
      { meal: 'dinner', pairs: 1, before: 100, after: 160 },
      { meal: null, pairs: 1, before: 126, after: 108 },
    ]);
  });

  test('are listed by meal, and a fall is called a fall', async () => {
    const { db, profile } = await testLogbook({ readings });
    const pairs = await mealPairs(db, profile, week, null, 10);
    expect(pairs).toEqual([{ before: 126, after: 108, reading: readings.at(-1) }]);
    expect(describeRise(pairs[0], SUGAR_SCALES.mmol)).toBe('sugar fell by 1.0 mmol/L');
    expect(describeEnds(pairs[0], SUGAR_SCALES.mmol)).toBe('From 7.0 to 6.0 mmol/L');
  });
});
