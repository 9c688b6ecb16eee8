import { KINDS } from '@/features/readings/domain/kinds';
import { READING_TYPES } from '@/features/readings/domain/reading';

import {
  CSV_CATEGORIES,
  CSV_CONTEXTS,
  CSV_MEALS,
  CSV_TYPES,
  CSV_UNITS,
  csvUnit,
  STORED_UNITS,
} from './csvWords';

const OTHER_UNITS = { unitGlucose: 'mmol', unitWeight: 'lb', unitHba1c: 'mmolMol' };

test.each([
  ['glucose', 'Blood sugar', 'mg/dL', 'mmol/L'],
  ['bp', 'Blood pressure', 'mmHg', 'mmHg'],
  ['weight', 'Weight', 'kg', 'lb'],
  ['heartRate', 'Heart rate', 'bpm', 'bpm'],
  ['water', 'Water', 'ml', 'ml'],
  ['hba1c', 'HbA1c', '%', 'mmol/mol'],
  ['cholesterol', 'Cholesterol', 'mg/dL', 'mg/dL'],
  ['spo2', 'Oxygen level', '%', '%'],
  ['insulin', 'Insulin', 'units', 'units'],
  ['meal', 'Meal', 'g', 'g'],
  ['steps', 'Steps', 'steps', 'steps'],
])('%s is written as in the first release: %s, in %s or %s', (type, ...words) => {
  expect([CSV_TYPES[type], csvUnit(type, STORED_UNITS), csvUnit(type, OTHER_UNITS)]).toEqual(words);
});

test('contexts, meals and categories are written as in the first release', () => {
  expect({ ...CSV_CONTEXTS, ...CSV_MEALS, ...CSV_CATEGORIES }).toMatchObject({
    fasting: 'Fasting',
    beforeMeal: 'Before meal',
    afterMeal: 'After meal',
    bedtime: 'Bedtime',
    random: 'Random',
    breakfast: 'Breakfast',
    lunch: 'Lunch',
    dinner: 'Dinner',
    logged: 'Logged',
    normal: 'Normal',
    atGoal: 'At goal',
    goalReached: 'Goal reached',
    belowGoal: 'Below goal',
    aboveGoal: 'Above goal',
    elevated: 'Elevated',
    preDiabetic: 'Pre-diabetic',
    borderline: 'Borderline',
    stage1: 'Stage 1',
    stage2: 'Stage 2',
    high: 'High',
    low: 'Low',
    veryLow: 'Very low',
    crisis: 'Crisis',
  });
});

test.each(READING_TYPES)('each unit word of %s stands for a scale of its own', (type) => {
  const scales = CSV_UNITS[type].map(([, choice]) =>
    KINDS[type].fields[0].scale({ ...STORED_UNITS, ...choice }),
  );
  expect(new Set(scales).size).toBe(scales.length);
});
