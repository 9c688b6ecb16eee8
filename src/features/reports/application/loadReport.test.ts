import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import fc from 'fast-check';

import { summaryOf } from '@/features/readings/domain/summary';
import { describeExtremes } from '@/features/tags/domain/rankingWords';

import { dosesSentence, rowSentences, tagsSentence, typeSentences } from '../domain/report';
import { averageSentence } from '../domain/sentences';
import { loadReport } from './loadReport';

const WEEK = { from: '2026-06-08', to: '2026-06-14' };
const on = (date, type, values, fields) =>
  aReading({
    takenAt: `2026-06-${String(date).padStart(2, '0')}T08:00:00Z`,
    type,
    values,
    ...fields,
  });
const pressures = (count, sys, dia, date = 10) =>
  Array.from({ length: count }, () => on(date, 'bp', { sys, dia }));
const sugar = (date, mgdl, context, fields) =>
  on(date, 'glucose', { mgdl }, { context, ...fields });

async function reportOn(readings, { profile = aProfile(), tags } = {}) {
  const { db } = await testLogbook({ profiles: [profile], readings });
  const report = await loadReport(db, profile, { ...WEEK, tags });
  return { ...report, sentences: report.types.flatMap((ofType) => typeSentences(ofType)) };
}

test.each([
  [
    [...pressures(11, 125, 78), ...pressures(3, 139, 85)],
    'Your average blood pressure was 128/80, mostly Elevated; 3 of 14 readings were Stage 1.',
  ],
  [
    [...pressures(13, 110, 70), ...pressures(1, 190, 100)],
    'Your average blood pressure was 116/72, mostly Normal; 1 of 14 readings was in the Crisis range.',
  ],
  [
    [...pressures(2, 110, 70), ...pressures(2, 150, 90)],
    'Your average blood pressure was 130/80, with mixed results; 2 of 4 readings were Stage 2.',
  ],
  [pressures(3, 110, 70), 'Your average blood pressure was 110/70; all 3 readings were Normal.'],
  [pressures(1, 135, 85), 'You logged one blood pressure reading: 135/85, which is Stage 1.'],
  [
    [sugar(8, 60), sugar(9, 60), sugar(10, 240), sugar(11, 100)],
    'Your average blood sugar was 115 mg/dL, with mixed results; 1 of 4 readings was High and 2 were Low.',
  ],
  [
    [on(8, 'glucose', { offScale: 'HI' })],
    'You logged one blood sugar reading: HI, which is High.',
  ],
  [
    [on(8, 'water', { ml: 1200 }), on(8, 'water', { ml: 900 }), on(9, 'water', { ml: 900 })],
    'You logged water on 2 days, with an average of 1500 ml a day.',
  ],
  [[on(8, 'steps', { count: 4000 })], 'You logged steps on 1 day: 4000 steps.'],
  [
    [on(8, 'weight', { kg: 70 }), on(9, 'weight', { kg: 71 })],
    'Your average weight was 70.5 kg, from 2 readings.',
  ],
  [
    [on(8, 'hba1c', { percent: 6.54304, typedIn: 'mmolMol' })],
    'Your HbA1c was 48 mmol/mol on 8 Jun 2026.',
  ],
  [
    [on(8, 'hba1c', { percent: 8.1 }), on(12, 'hba1c', { percent: 6.9 })],
    'Your HbA1c was 6.9% on 12 Jun 2026, down from 8.1% on 8 Jun 2026.',
  ],
  [
    [on(1, 'cholesterol', { total: 180 }), on(12, 'cholesterol', { total: 205 })],
    'Your total cholesterol was 205 mg/dL on 12 Jun 2026, up from 180 mg/dL on 1 Jun 2026.',
  ],
  [
    [8, 9].flatMap((date) => [
      on(date, 'insulin', { units: 24, kind: 'Long' }),
      on(date, 'insulin', { units: 4, kind: 'Meal' }),
    ]),
    'You logged insulin on 2 days, with an average of 28 units a day.',
  ],
  [[on(8, 'meal', {})], 'You logged meals, but not their carbs.'],
  [[on(8, 'meal', {}), on(9, 'meal', { carbsG: 40 })], 'You logged carbs on 1 day: 40 g.'],
])('the leading sentence, case %#', async (readings, sentence) => {
  expect((await reportOn(readings)).sentences[0]).toBe(sentence);
});

test('"mostly" takes more than half, and the worst category is always named', () => {
  const stages = {
    normal: 'Normal',
    elevated: 'Elevated',
    stage1: 'Stage 1',
    stage2: 'Stage 2',
    crisis: 'Crisis',
  };
  const some = fc.array(fc.constantFrom(...Object.keys(stages)), { minLength: 2 });
  fc.assert(
    fc.property(some, (categories) => {
      const summary = summaryOf(
        categories.map((category) => ({ category, count: 1, measured: 0 })),
      );
      const sentence = averageSentence({ type: 'bp', units: aProfile() }, summary);
      const worst = Object.keys(stages).findLast((stage) => categories.includes(stage));
      const largest = Math.max(...Object.values(summary.categories));
      expect(sentence).toMatch(new RegExp(` ${stages[worst]}( range)?\\.$`));
      expect(sentence.includes('mixed')).toBe(largest * 2 <= categories.length);
    }),
  );
});

test.each([
  [132, 84, 'The average is down from 132/84 the week before.'],
  [120, 80, 'The average is up from 120/80 the week before.'],
  [128, 80, 'The average is the same as the week before.'],
  [132, 70, 'The average is partly up and partly down from 132/70 the week before.'],
])('128/80 after a week at %i/%i', async (sys, dia, sentence) => {
  const readings = [...pressures(2, 128, 80, 8), ...pressures(1, sys, dia, 7)];
  expect((await reportOn(readings)).sentences[1]).toBe(sentence);
});

test('a comparison says so when the period before has very few readings', async () => {
  const readings = [...pressures(14, 128, 80, 8), ...pressures(1, 160, 95, 7)];
  expect((await reportOn(readings)).sentences[1]).toBe(
    'The average is down from 160/95 the week before, when you logged only 1 reading.',
  );
});

test('a low pressure is named although its category is Normal', async () => {
  const { sentences } = await reportOn([...pressures(1, 70, 40), ...pressures(1, 115, 75)]);
  expect(sentences.slice(1)).toEqual([
    '1 of 2 readings was within the default target.',
    '1 reading was below 90/60.',
  ]);
});

test('sugar is told by context, with its lows, in the person’s unit', async () => {
  const profile = aProfile({ unitGlucose: 'mmol' });
  const { types, sentences } = await reportOn(
    [
      sugar(2, 108, 'fasting'),
      sugar(8, 90, 'fasting'),
      on(9, 'glucose', { offScale: 'LO' }, { context: 'fasting' }),
      sugar(10, 63, 'bedtime'),
    ],
    { profile },
  );
  expect(sentences.slice(1)).toEqual([
    'You had 2 low readings. The latest was 3.5 mmol/L on Wed 10 Jun at 08:00.',
    '1 reading was very low.',
    'The meter showed LO once. A reading without a number is counted, but left out of the averages.',
  ]);
  expect(rowSentences(types[0], types[0].rows[0])).toBe(
    'Your average was 5.0 mmol/L, down from 6.0 mmol/L the week before. 1 of 2 readings was within the default target.',
  );
});

test('very low and very high sugar are told apart', async () => {
  const readings = [45, 60, 399, 400, 520].map((mgdl) => sugar(9, mgdl, 'random'));
  expect((await reportOn(readings)).sentences.slice(-2)).toEqual([
    '1 reading was very low.',
    '2 readings were very high.',
  ]);
});

test('the tags with the highest and lowest after-meal average are named, with their counts', async () => {
  const afterMeals = (tag, ...values) =>
    values.map((mgdl, index) => sugar(index + 8, mgdl, 'afterMeal', { tags: [tag] }));
  const sentences = async (...readings) =>
    describeExtremes((await reportOn(readings.flat())).afterMeal, aProfile());
  const rice = afterMeals('rice', 180, 190, 200, 210);
  const twice = afterMeals('cake', 300, 300);
  expect(await sentences(twice)).toEqual([]);
  expect(await sentences(rice, twice)).toEqual([
    'Only one tag has enough after-meal readings for an average, “rice”: 195 mg/dL from 4 readings.',
  ]);
  expect(
    await sentences(
      rice,
      twice,
      afterMeals('dal', 150, 150, 150),
      afterMeals('eggs', 100, 110, 120),
    ),
  ).toEqual([
    'The tag with the highest after-meal average was “rice”: 195 mg/dL from 4 readings.',
    'The one with the lowest was “eggs”: 110 mg/dL from 3 readings.',
  ]);
});

test('tags are counted within the period, and the tag filter narrows the report', async () => {
  const readings = [
    sugar(1, 100, 'random', { tags: ['Walk', 'old'] }),
    sugar(8, 100, 'random', { tags: ['walk'] }),
    sugar(9, 120, 'random', { tags: ['walk', 'late, heavy'] }),
    ...pressures(1, 120, 80),
  ];
  expect(tagsSentence((await reportOn(readings)).tags)).toBe(
    'Your most used tags were “Walk” (2 readings) and “late, heavy” (1 reading).',
  );
  const { sentences } = await reportOn(readings, {
    tags: { match: 'any', names: ['late, heavy'] },
  });
  expect(sentences).toEqual([
    'You logged one blood sugar reading: 120 mg/dL, which is Normal.',
    'No reading was low.',
  ]);
});

test.each([
  [
    { taken: 11, skipped: 1, missed: 2, total: 14, percent: 79 },
    'You took 11 of 14 doses (79%); 1 was skipped and 2 were missed.',
  ],
  [{ taken: 1, skipped: 0, missed: 0, total: 1, percent: 100 }, 'You took 1 of 1 dose (100%).'],
  [{ taken: 0, skipped: 0, missed: 0, total: 0 }, 'There are no doses to count yet.'],
])('doses in words, case %#', (adherence, sentence) => {
  expect(dosesSentence(adherence)).toBe(sentence);
});
