import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import fc from 'fast-check';

import { summaryOf } from '@/features/readings/domain/summary';

import { contextSentence, dosesSentence, tagsSentence, typeSentences } from '../domain/report';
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
  return { ...report, sentences: report.types.flatMap((ofType) => typeSentences(ofType, 'week')) };
}

test.each([
  [
    [...pressures(11, 125, 78), ...pressures(3, 139, 85)],
    'Your average blood pressure was 128/80, mostly Elevated; 3 of 14 readings were Stage 1.',
  ],
  [
    [...pressures(13, 110, 70), ...pressures(1, 190, 100)],
    'Your average blood pressure was 116/72, mostly Normal; 1 of 14 readings was Crisis.',
  ],
  [
    [...pressures(2, 110, 70), ...pressures(2, 150, 90)],
    'Your average blood pressure was 130/80, with mixed results; 2 of 4 readings were Stage 2.',
  ],
  [pressures(3, 110, 70), 'Your average blood pressure was 110/70; all 3 readings were Normal.'],
  [pressures(1, 135, 85), 'Your average blood pressure was 135/85; the only reading was Stage 1.'],
  [
    [sugar(8, 60), sugar(9, 60), sugar(10, 240), sugar(11, 100)],
    'Your average blood sugar was 115 mg/dL, with mixed results; 1 of 4 readings was High and 2 were Low.',
  ],
  [
    [on(8, 'glucose', { offScale: 'HI' })],
    'Your blood sugar has no average; the only reading was High.',
  ],
  [
    [on(8, 'water', { ml: 1200 }), on(8, 'water', { ml: 900 }), on(9, 'water', { ml: 900 })],
    'Your average daily total was 1500 ml; you reached your goal on 1 of 2 days logged.',
  ],
  [[on(8, 'steps', { count: 4000 })], 'Your average daily total was 4000 steps, from 1 day.'],
  [
    [on(8, 'weight', { kg: 70 }), on(9, 'weight', { kg: 71 })],
    'Your average weight was 70.5 kg, from 2 readings.',
  ],
  [
    [on(8, 'hba1c', { percent: 6.54304, typedIn: 'mmolMol' })],
    'Your average HbA1c was 48 mmol/mol; the only reading was High.',
  ],
  [[on(8, 'meal', {})], 'You logged 1 meal.'],
  [
    [on(8, 'meal', {}), on(9, 'meal', { carbsG: 40 })],
    'You logged 2 meals, with an average of 40 g of carbs in the 1 with carbs noted.',
  ],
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
  const some = fc.array(fc.constantFrom(...Object.keys(stages)), { minLength: 1 });
  fc.assert(
    fc.property(some, (categories) => {
      const summary = summaryOf(
        categories.map((category) => ({ category, count: 1, measured: 0 })),
      );
      const sentence = averageSentence({ type: 'bp', units: aProfile() }, summary);
      const worst = Object.keys(stages).findLast((stage) => categories.includes(stage));
      const largest = Math.max(...Object.values(summary.categories));
      expect(sentence.endsWith(` ${stages[worst]}.`)).toBe(true);
      expect(sentence.includes('mixed')).toBe(largest * 2 <= categories.length);
    }),
  );
});

test.each([
  [132, 84, 'The average is down from 132/84 the week before.'],
  [120, 80, 'The average is up from 120/80 the week before.'],
  [128, 80, 'The average is the same as the week before.'],
  [132, 70, 'The week before, the average was 132/70.'],
])('128/80 after a week at %i/%i', async (sys, dia, sentence) => {
  const readings = [...pressures(1, 128, 80, 8), ...pressures(1, sys, dia, 7)];
  expect((await reportOn(readings)).sentences[1]).toBe(sentence);
});

test('a low pressure is named although its category is Normal', async () => {
  const { sentences } = await reportOn([...pressures(1, 70, 40), ...pressures(1, 115, 75)]);
  expect(sentences).toContain('1 reading was below 90/60.');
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
    'You had 2 lows; the latest was 3.5 mmol/L on Wed 10 Jun at 08:00.',
    '1 reading was very low.',
    'The meter showed LO once. Such readings are counted, but not averaged.',
  ]);
  expect(contextSentence(types[0].sugar.contexts[0], profile, 'week')).toEqual({
    title: 'Fasting',
    sentence:
      'Your average was 5.0 mmol/L, 1.0 mmol/L lower than the week before. 1 of 2 readings was within your target.',
  });
});

test('very low and very high sugar are told apart', async () => {
  const readings = [45, 60, 399, 400, 520].map((mgdl) => sugar(9, mgdl, 'random'));
  expect((await reportOn(readings)).sentences.slice(-2)).toEqual([
    '1 reading was very low.',
    '2 readings were very high.',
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
    'Your most used tags were “Walk” (2 readings), “late, heavy” (1 reading).',
  );
  const { sentences } = await reportOn(readings, {
    tags: { match: 'any', names: ['late, heavy'] },
  });
  expect(sentences).toEqual([
    'Your average blood sugar was 120 mg/dL; the only reading was Normal.',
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
