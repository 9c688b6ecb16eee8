import { aProfile } from '@test/logbooks';

import { categoryOf, dangerOf, standingOf } from './assess';
import { CATEGORIES } from './category';
import { KINDS } from './kinds';
import { CONTEXTS } from './reading';
import { HBA1C_SCALES, SUGAR_SCALES } from './scale';
import { describeValue, detailsOf } from './wording';

const profile = aProfile();
const mmol = SUGAR_SCALES.mmol.toStored;
const named = (reading, targets = {}) =>
  CATEGORIES[categoryOf(reading, { ...profile.targets, ...targets })].label;
const sugar = (mgdl, context?, hoursAfter?) => ({
  type: 'glucose',
  values: { mgdl },
  context,
  hoursAfter,
});
const pressure = (sys, dia) => ({ type: 'bp', values: { sys, dia } });

describe('blood sugar', () => {
  test.each([
    ['fasting', 3.8, 'Low'],
    ['fasting', 3.9, 'Normal'],
    ['fasting', 5.5, 'Normal'],
    ['fasting', 5.6, 'Pre-diabetic'],
    ['fasting', 6.9, 'Pre-diabetic'],
    ['fasting', 7.0, 'High'],
    ['afterMeal', 7.7, 'Normal'],
    ['afterMeal', 7.8, 'Elevated'],
    ['afterMeal', 11.0, 'Elevated'],
    ['afterMeal', 11.1, 'High'],
  ])('%s %d mmol/L is %s', (context, value, label) => {
    expect(named(sugar(mmol(value), context))).toBe(label);
  });

  test('a fasting target of 80–130 leaves no middle band', () => {
    const targets = { glucoseFastingMin: 80, glucoseFastingMax: 130 };
    expect([79, 80, 128, 130, 131].map((mgdl) => named(sugar(mgdl, 'fasting'), targets))).toEqual([
      'Low',
      'Normal',
      'Normal',
      'Normal',
      'High',
    ]);
    expect(
      KINDS.glucose
        .bands({ ...profile.targets, ...targets }, profile, { context: 'fasting' })
        .map(({ range }) => range),
    ).toEqual(['below 80 mg/dL', '80–130 mg/dL', '131 mg/dL or more']);
  });

  test('110 is Elevated before a meal, and Normal at bedtime, at random and without a context', () => {
    expect(
      ['beforeMeal', 'bedtime', 'random', undefined].map((context) => named(sugar(110, context))),
    ).toEqual(['Elevated', 'Normal', 'Normal', 'Normal']);
  });

  test('the optional targets apply only to their own timing', () => {
    const targets = {
      glucoseTwoHourMax: mmol(6.4),
      glucoseBeforeMealMax: 126,
      glucoseBedtimeMax: 120,
    };
    const at = (context, hours?) => named(sugar(mmol(7), context, hours), targets);
    expect([
      at('afterMeal', 2),
      at('afterMeal', 1),
      at('beforeMeal'),
      at('fasting'),
      at('bedtime'),
    ]).toEqual(['Elevated', 'Normal', 'Normal', 'High', 'Elevated']);
  });

  test('values between whole numbers fall in the band of their rounded value', () => {
    expect([69.49, 69.5, 99.49, 99.5, 125.5].map((mgdl) => named(sugar(mgdl, 'fasting')))).toEqual([
      'Low',
      'Normal',
      'Normal',
      'Pre-diabetic',
      'High',
    ]);
  });

  test.each([
    ['mgdl', 20, 600, 1],
    ['mmol', 11, 333, 10],
  ])(
    'every value in %s lies in exactly one explained band, its category',
    (unitGlucose, from, to, steps) => {
      const tight = {
        ...profile.targets,
        glucoseFastingMin: mmol(4),
        glucoseFastingMax: mmol(5.3),
        glucosePostMax: 200,
      };
      for (const targets of [profile.targets, tight]) {
        for (const context of [...Object.keys(CONTEXTS), undefined]) {
          const bands = KINDS.glucose.bands(targets, { unitGlucose }, { context });
          for (let step = from; step <= to; step++) {
            const value = step / steps;
            const containing = bands.filter(({ range }) => {
              const [first, last = first] = range.match(/[\d.]+/g).map(Number);
              if (range.startsWith('below')) return value < first;
              return value >= first && (range.endsWith('more') || value <= last);
            });
            expect(containing.map(({ category }) => category)).toEqual([
              categoryOf(sugar(SUGAR_SCALES[unitGlucose].toStored(value), context), targets),
            ]);
          }
        }
      }
    },
  );

  test('145 mg/dL is 8.1 mmol/L', () => {
    expect(describeValue(sugar(145), { unitGlucose: 'mmol' })).toBe('8.1 mmol/L');
  });

  test.each([
    ['HI', 'High', 'high'],
    ['LO', 'Low', 'low'],
  ])('%s is %s and critical', (offScale, label, danger) => {
    const reading = { type: 'glucose', values: { offScale } };
    expect([named(reading), dangerOf(reading), describeValue(reading, profile)]).toEqual([
      label,
      danger,
      offScale,
    ]);
  });
});

describe('blood pressure', () => {
  test.each([
    [119, 79, 'Normal'],
    [120, 79, 'Elevated'],
    [129, 79, 'Elevated'],
    [120, 80, 'Stage 1'],
    [130, 70, 'Stage 1'],
    [139, 89, 'Stage 1'],
    [140, 70, 'Stage 2'],
    [110, 90, 'Stage 2'],
    [180, 120, 'Stage 2'],
    [181, 80, 'Crisis'],
    [150, 121, 'Crisis'],
  ])('%d/%d is %s', (sys, dia, label) => {
    expect(named(pressure(sys, dia))).toBe(label);
  });

  test('a target moves the standing and not the stage', () => {
    const targets = { ...profile.targets, sysMax: 140, diaMax: 90 };
    expect([
      named(pressure(135, 85), targets),
      standingOf(pressure(135, 85), targets),
      standingOf(pressure(135, 90), targets),
    ]).toEqual(['Stage 1', 'within', 'above']);
  });

  test('70/40 stays Normal and says that it is below 90/60', () => {
    expect([named(pressure(70, 40)), ...detailsOf(pressure(70, 40), profile)]).toEqual([
      'Normal',
      'Below 90/60',
    ]);
    expect(detailsOf(pressure(90, 60), profile)).toEqual([]);
  });
});

test.each([
  ['heartRate', 'bpm', { 59: 'Low', 60: 'Normal', 100: 'Normal', 101: 'High' }],
  ['spo2', 'percent', { 89: 'Very low', 90: 'Low', 94: 'Low', 95: 'Normal' }],
  ['hba1c', 'percent', { 5.6: 'Normal', 5.7: 'Pre-diabetic', 6.4: 'Pre-diabetic', 6.5: 'High' }],
  ['cholesterol', 'total', { 199: 'Normal', 200: 'Borderline', 239: 'Borderline', 240: 'High' }],
  ['water', 'ml', { 1999: 'Below goal', 2000: 'Goal reached' }],
  ['weight', 'kg', { 70: 'Logged' }],
  ['insulin', 'units', { 10: 'Logged' }],
])('the categories of %s', (type, key, expected) => {
  for (const [value, label] of Object.entries(expected))
    expect(named({ type, values: { [key]: Number(value) } })).toBe(label);
});

test('weight is compared with a goal once there is one', () => {
  expect(
    [69.4, 69.5, 70.5, 70.6].map((kg) =>
      named({ type: 'weight', values: { kg } }, { weightGoal: 70 }),
    ),
  ).toEqual(['Below goal', 'At goal', 'At goal', 'Above goal']);
});

test('HbA1c in mmol/mol is classified unrounded', () => {
  expect(
    [47, 48].map((typed) =>
      named({ type: 'hba1c', values: { percent: HBA1C_SCALES.mmolMol.toStored(typed) } }),
    ),
  ).toEqual(['Pre-diabetic', 'High']);
});

test('the banner’s limits', () => {
  expect([53, 54, 399, 400].map((mgdl) => dangerOf(sugar(mgdl)))).toEqual([
    'low',
    undefined,
    undefined,
    'high',
  ]);
  expect([pressure(180, 120), pressure(181, 80)].map(dangerOf)).toEqual([undefined, 'high']);
  expect([89, 90].map((percent) => dangerOf({ type: 'spo2', values: { percent } }))).toEqual([
    'low',
    undefined,
  ]);
});
