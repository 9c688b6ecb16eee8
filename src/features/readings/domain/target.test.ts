import { aProfile, aReading } from '@test/logbooks';

import { categoryOf, standingOf } from './assess';
import { labelTarget, targetOf } from './target';

const profile = aProfile();
const label = (type, changes = {}, timing = {}, units = profile) => {
  const target = targetOf(type, { ...profile.targets, ...changes }, units, timing);
  return target && labelTarget(target);
};

test('nothing is called "your target" until the person has set it', () => {
  const types = ['glucose', 'bp', 'hba1c', 'cholesterol', 'heartRate', 'water', 'weight', 'steps'];
  expect(types.map((type) => label(type))).toEqual([
    'Default target: 70–139 mg/dL',
    'Default target: below 120/80 mmHg',
    'Normal range: below 5.7%',
    'Normal range: below 200 mg/dL',
    'Normal range: 60–100 bpm',
    'Default goal: 2000 ml a day',
    undefined,
    undefined,
  ]);
});

test('a saved target is the person’s own, for the readings that it governs', () => {
  const fasting = { glucoseFastingMax: 130 };
  expect(label('glucose', fasting, { context: 'fasting' })).toBe('Your target: 70–130 mg/dL');
  expect(label('glucose', fasting, { context: 'beforeMeal' })).toBe('Your target: 70–130 mg/dL');
  expect(label('glucose', fasting, { context: 'bedtime' })).toBe('Default target: 70–139 mg/dL');
  expect(label('bp', fasting)).toBe('Default target: below 120/80 mmHg');
  expect(label('bp', { sysMax: 135 })).toBe('Your target: below 135/80 mmHg');
  expect(label('weight', { weightGoal: 70 })).toBe('Your goal: 70 kg');
  expect(label('hba1c', { hba1cMax: 7 }, {}, { ...profile, unitHba1c: 'mmolMol' })).toBe(
    'Your target: below 53 mmol/mol',
  );
});

test('an HbA1c target moves the standing and not the category', () => {
  const targets = { ...profile.targets, hba1cMax: 7 };
  const assess = (percent) => {
    const reading = aReading({ type: 'hba1c', values: { percent } });
    return [categoryOf(reading, targets), standingOf(reading, targets)];
  };
  expect([assess(6.9), assess(7)]).toEqual([
    ['high', 'within'],
    ['high', 'above'],
  ]);
});

test.each([
  [70, 40, 'below'],
  [89, 65, 'below'],
  [110, 59, 'below'],
  [90, 60, 'within'],
  [150, 55, 'above'],
])('%d/%d is %s the pressure target', (sys, dia, standing) => {
  expect(standingOf(aReading({ type: 'bp', values: { sys, dia } }), profile.targets)).toBe(
    standing,
  );
});
