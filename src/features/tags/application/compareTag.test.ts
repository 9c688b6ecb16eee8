import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings } from '@test/logbooks';

import { describeComparison, describeOffScale } from '../domain/comparison';
import { compareTag } from './compareTag';

const TAGGED = ['Ate out'];
const sugars = (context, tags, ...amounts) =>
  amounts.map((mgdl) => aReading({ context, tags, values: { mgdl } }));
const pressures = (tags, ...pairs) =>
  pairs.map(([sys, dia]) => aReading({ type: 'bp', tags, values: { sys, dia } }));
const afterMeals = [
  ...sugars('afterMeal', TAGGED, 164, 152, 204),
  ...sugars('afterMeal', [], 128, 118, 137, 146, 124, 131),
];

async function sentences(readings, profile = aProfile()) {
  const { db } = await testLogbook({ profiles: [profile, aProfile({ name: 'Other' })], readings });
  const comparisons = await compareTag(db, profile, 'ate out');
  return comparisons.flatMap((one) =>
    [describeComparison(one, 'ate out', profile), describeOffScale(one) ?? []].flat(),
  );
}

test('sugar is compared within one context and one profile', async () => {
  const foreign = aReading({
    profileId: aProfile({ name: 'Other' }).id,
    context: 'afterMeal',
    tags: TAGGED,
  });
  expect(await sentences([...afterMeals, ...sugars('fasting', [], 80, 85, 90), foreign])).toEqual([
    'After meal: 3 readings with “ate out” averaged 173 mg/dL, and 6 readings without it averaged 131 mg/dL.',
  ]);
});

test('averages are in the person’s unit', async () => {
  expect(await sentences(afterMeals, aProfile({ unitGlucose: 'mmol' }))).toEqual([
    'After meal: 3 readings with “ate out” averaged 9.6 mmol/L, and 6 readings without it averaged 7.3 mmol/L.',
  ]);
});

test('both numbers of a pressure are averaged', async () => {
  const readings = [
    ...pressures(TAGGED, [140, 90], [150, 92], [145, 88]),
    ...pressures(['other'], [120, 80], [122, 78], [124, 76]),
  ];
  expect(await sentences(readings)).toEqual([
    'Blood pressure: 3 readings with “ate out” averaged 145/90 mmHg, and 3 readings without it averaged 122/78 mmHg.',
  ]);
});

test('with fewer than three on either side only the counts are given', async () => {
  const readings = [
    ...sugars('fasting', TAGGED, 100, 110),
    ...sugars('fasting', [], 90, 91, 92),
    ...sugars('random', TAGGED, 100, 110),
    ...sugars(undefined, TAGGED, 120),
  ];
  expect(await sentences(readings)).toEqual([
    'Fasting: you have 2 readings with “ate out” and 3 readings without it. A comparison needs 3 of each.',
    'Random: you have 3 readings with “ate out” and 0 readings without it. A comparison needs 3 of each.',
  ]);
});

test('HI and LO are named and never averaged', async () => {
  const high = aReading({ context: 'afterMeal', tags: TAGGED, values: { offScale: 'HI' } });
  expect(await sentences([...afterMeals, high])).toEqual([
    'After meal: 3 readings with “ate out” averaged 173 mg/dL, and 6 readings without it averaged 131 mg/dL.',
    'HI and LO readings are left out: 1 with the tag.',
  ]);
});

test('the figures within some dates equal a naive calculation', async () => {
  const readings = randomReadings({ count: 600, lastDay: '2026-03-01' });
  const { db, profile } = await testLogbook({ readings });
  const comparisons = await compareTag(db, profile, 'ate out', { from: '2026-01-15' });
  expect(comparisons).toHaveLength(6);
  for (const { type, context, tagged, others } of comparisons) {
    for (const side of [tagged, others]) {
      const amounts = readings
        .filter((one) => one.type === type && one.takenAt >= '2026-01-15')
        .filter((one) => type === 'bp' || (one.context ?? 'random') === context)
        .filter((one) => one.tags.includes('ate out') === (side === tagged))
        .flatMap(({ values }) => values.mgdl ?? values.sys ?? []);
      expect(side.count).toBe(amounts.length);
      expect(side.average.amount).toBeCloseTo(amounts.reduce((a, b) => a + b) / amounts.length);
    }
  }
});
