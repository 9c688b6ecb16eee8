import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings, seededRandom } from '@test/logbooks';
import { findTagOffer } from '@/features/readings/application/findTagOffer';
import { HOUR_MS } from '@/shared/utils/days';

import { MEASURES } from '../domain/ranking';
import { rowDrawer } from '../domain/rankingAxis';
import { describeAll, describeExtremes, wordsFor } from '../domain/rankingWords';
import { firstRanking, rankTags, readingsBehind } from './rankTags';

const FOODS = { 'white-rice': 'white rice', dal: 'dal', egg: 'boiled egg', unknown: undefined };
const DATES = { from: '2026-01-10', to: '2026-02-25' };
const TARGETS = { ...aProfile().targets, glucosePostMax: 180, glucoseTwoHourMax: 150, sysMax: 135 };
const other = aProfile({ name: 'Other' });

/** Two months with meals and their foods, some HI and LO, and foods that were offered as tags. */
function logbookOf(seed) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  return randomReadings({ count: 600, seed, lastDay: '2026-03-01' }).flatMap((reading) => {
    const tags = [...reading.tags, ...pick([[], [], ['Walk'], ['White Rice'], ['late']])];
    const offScale = reading.type === 'glucose' && random() < 0.05 && pick(['HI', 'LO']);
    const varied = { ...reading, tags, ...(offScale && { values: { offScale } }) };
    if (reading.context !== 'afterMeal') return aReading(varied);
    const meals = Array.from({ length: pick([0, 1, 1, 2]) }, () =>
      aReading({
        type: 'meal',
        takenAt: new Date(time(reading) - pick([0, 0.5, 1.2, 2, 4, 4.1]) * HOUR_MS).toISOString(),
        meal: pick([undefined, undefined, 'breakfast', 'lunch']),
        values: { foodIds: [pick(Object.keys(FOODS)), pick(Object.keys(FOODS))] },
      }),
    );
    return [...meals, aReading({ ...varied, foodsOffered: pick([undefined, undefined, true]) })];
  });
}

const time = ({ takenAt }) => Date.parse(takenAt);
const mealOf = ({ context, meal }) => (context === 'fasting' ? 'breakfast' : meal);
const earlierThan = (later, readings) =>
  readings
    .filter((one) => time(one) <= time(later) && time(one) >= time(later) - 4 * HOUR_MS)
    .filter((one) => !mealOf(one) || !later.meal || mealOf(one) === later.meal)
    .sort((a, b) => time(b) - time(a));

function labelsOf(reading, readings) {
  const meals = earlierThan(reading, readings).filter(({ type }) => type === 'meal');
  const foods = meals
    .filter((meal) => reading.context === 'afterMeal' && time(meal) >= time(meals[0]) - HOUR_MS)
    .filter((meal) => !reading.foodsOffered || time(meal) === time(reading))
    .flatMap(({ values }) => values.foodIds.flatMap((id) => FOODS[id] ?? []));
  return [...reading.tags.map((tag) => tag.toLowerCase()), ...foods];
}

function isAbove({ type, context, hoursAfter, values: { mgdl, offScale, sys, dia } }) {
  if (type === 'bp') return sys >= 135 || dia >= 80;
  if (offScale) return offScale === 'HI';
  if (context === 'fasting' || context === 'beforeMeal') return mgdl > 99;
  return mgdl >= (hoursAfter === 2 ? 150 : 180);
}

function naiveRows(readings, measure) {
  const chosen = readings
    .filter(({ takenAt }) => takenAt >= DATES.from && takenAt.slice(0, 10) <= DATES.to)
    .filter(({ type, context = 'random' }) =>
      measure === 'bp'
        ? type === 'bp'
        : type === 'glucose' && context === measure.replace('rise', 'afterMeal'),
    )
    .map((reading) => ({ reading, figure: reading.values.mgdl ?? reading.values.sys }));
  if (measure !== 'rise') return chosen;
  const lastAfter = new Map();
  for (const row of chosen) {
    const before = earlierThan(row.reading, readings).find(({ context }) =>
      ['fasting', 'beforeMeal'].includes(context),
    );
    if (before) lastAfter.set(before, { ...row, figure: row.figure - before.values.mgdl });
  }
  return [...lastAfter.values()].filter(({ figure }) => !Number.isNaN(figure));
}

const mean = (numbers) => numbers.reduce((a, b) => a + b) / numbers.length;

function naiveSpread(rows) {
  const figures = rows.flatMap(({ figure }) => figure ?? []);
  const ofScale = (end) => rows.filter(({ reading }) => reading.values.offScale === end).length;
  const dias = rows.flatMap(({ reading }) => reading.values.dia ?? []);
  return {
    count: rows.length,
    above: rows.filter(({ reading }) => isAbove(reading)).length,
    offScale: { HI: ofScale('HI'), LO: ofScale('LO') },
    numbers: {
      average: {
        amount: expect.closeTo(mean(figures), 8),
        secondAmount: dias.length > 0 ? expect.closeTo(mean(dias), 8) : undefined,
      },
      lowest: { amount: Math.min(...figures) },
      highest: { amount: Math.max(...figures) },
    },
  };
}

test.each([
  [1, 'mgdl'],
  [2, 'mmol'],
  [3, 'mmol'],
])('every ranking of logbook %i in %s equals a naive calculation', async (seed, unitGlucose) => {
  const profile = aProfile({ unitGlucose, targets: TARGETS });
  const readings = logbookOf(seed);
  const foreign = logbookOf(9).map((one) => ({ ...one, profileId: other.id }));
  const { db } = await testLogbook({
    profiles: [profile, other],
    readings: [...readings, ...foreign],
  });

  for (const measure of Object.keys(MEASURES)) {
    const rows = naiveRows(readings, measure).map((row) => ({
      ...row,
      labels: labelsOf(row.reading, readings),
    }));
    const rowsOf = (key) => rows.filter(({ labels }) => labels.includes(key));
    const averageOf = (key) => mean(rowsOf(key).flatMap(({ figure }) => figure ?? []));
    const keys = [...new Set(rows.flatMap(({ labels }) => labels))];
    const ranked = keys
      .filter((key) => rowsOf(key).length >= 3)
      .sort((a, b) => averageOf(b) - averageOf(a));

    const question = { measure, filter: DATES };
    const ranking = await rankTags(db, profile, question);
    expect(ranked.length).toBeGreaterThan(2);
    expect(ranking).toMatchObject({
      all: naiveSpread(rows),
      tags: ranked.map((key) => ({ key, ...naiveSpread(rowsOf(key)) })),
      unranked: keys.length - ranked.length,
    });

    const draw = rowDrawer(ranking, TARGETS);
    for (const tag of ranking.tags) {
      const inMmol = unitGlucose === 'mmol' && measure !== 'bp';
      const shown = parseFloat(wordsFor(tag, measure, profile).average.replace('−', '-'));
      const error = Math.abs(shown - averageOf(tag.key) / (inMmol ? 18 : 1));
      expect(error).toBeLessThan(inMmol ? 0.0501 : 0.501);

      const { line, dot } = draw(tag);
      const places = [0, line[0], dot, line[1], 1];
      expect([...places].sort((a, b) => a - b)).toEqual(places);
    }
    const behind = await readingsBehind(db, profile, question, { key: 'white rice', limit: 999 });
    expect(behind.map(({ reading }) => reading).reverse()).toEqual(
      rowsOf('white rice').map(({ reading }) => reading),
    );
  }
});

const afterMeals = (tag, ...values) =>
  values.map((value) =>
    aReading({
      context: 'afterMeal',
      tags: [tag],
      values: typeof value === 'number' ? { mgdl: value } : { offScale: value },
    }),
  );

async function ranked(readings, unitGlucose = 'mgdl') {
  const { db, profile } = await testLogbook({ profiles: [aProfile({ unitGlucose })], readings });
  return { profile, ranking: await firstRanking(db, profile, {}) };
}

test('HI and LO are counted and end a range, but are never averaged', async () => {
  const { ranking, profile } = await ranked(
    [
      ...afterMeals('Cake', 180, 198, 'HI'),
      ...afterMeals('feast', 'HI', 'HI', 'HI'),
      ...afterMeals('run', 'LO', 90, 108, 63),
      ...afterMeals('twice', 126, 126),
    ],
    'mmol',
  );
  const rows = ranking.tags.map((tag) => {
    const { average, range, standing, leftOut } = wordsFor(tag, 'afterMeal', profile);
    return [tag.name, average, range, standing, leftOut];
  });
  expect(rows).toEqual([
    ['feast', 'HI', 'HI to HI', '3 of 3 above target', undefined],
    ['Cake', '10.5', '10.0 to HI', '3 of 3 above target', 'The average leaves out 1 HI.'],
    ['run', '4.8', 'LO to 6.0', '0 of 4 above target, 2 below', 'The average leaves out 1 LO.'],
  ]);
  expect([describeAll(ranking, profile), ranking.unranked]).toEqual([
    'Average of all 12 readings: 7.1 mmol/L',
    1,
  ]);
  expect(describeExtremes(ranking, profile)).toEqual([
    'The tag with the highest after-meal average was “Cake”: 10.5 mmol/L from 3 readings. The average leaves out 1 HI.',
    'The one with the lowest was “run”: 4.8 mmol/L from 4 readings. The average leaves out 1 LO.',
  ]);
});

test('someone who logs only pressure starts on pressure, whose range goes by the upper number', async () => {
  const readings = [
    [150, 70],
    [120, 95],
    [135, 84],
  ].map(([sys, dia]) => aReading({ type: 'bp', tags: ['stress'], values: { sys, dia } }));
  const { ranking, profile } = await ranked(readings);
  expect(wordsFor(ranking.tags[0], ranking.measure, profile)).toMatchObject({
    averageWithUnit: '135/83 mmHg',
    range: '120/95 to 150/70',
  });
  expect((await ranked(readings.slice(1))).ranking).toMatchObject({ measure: 'bp', tags: [] });
});

test('no ranking reads more of the logbook than its dates', async () => {
  const { db, profile, file } = await testLogbook({ readings: logbookOf(1) });
  const run = jest.spyOn(file, 'getAllAsync');
  for (const measure of Object.keys(MEASURES))
    await rankTags(db, profile, { measure, filter: DATES });
  await findTagOffer(db, profile.id, { day: DATES.to, instant: 0 });
  for (const [source, parameters] of [...run.mock.calls]) {
    const plan = await file.getAllAsync(`explain query plan ${source}`, parameters);
    expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
      /SCAN (readings|earlier|meals|found|readingTags)|(readings|earlier|meals|found) USING AUTOMATIC/,
    );
  }
});
