import { aProfile, aReading } from '@test/logbooks';

import { categoryOf, labelCategory } from './assess';
import { checkDraft, inUnits } from './checkDraft';
import { blankDraft, draftOf } from './draft';
import { isComplete, mayGrow } from './entryChecks';
import { KINDS } from './kinds';
import { explainRounding } from './rounding';
import { SUGAR_SCALES } from './scale';
import { describeValue, detailsOf } from './wording';

const profile = aProfile();
const MMOL = { unitCholesterol: 'mmol' };
const MMOL_MOL = { unitHba1c: 'mmolMol' };
const typed = (type, numbers, units = {}) => ({
  ...blankDraft(type, profile),
  units: { ...profile, ...units },
  numbers,
});
const check = (...draft) => checkDraft(typed(...draft), Date.now());
const chipOf = (reading) => labelCategory(reading.type, categoryOf(reading, profile.targets));

test.each([
  ['5.1', 'Total: Normal'],
  ['5.2', 'Total: Borderline'],
  ['6.1', 'Total: Borderline'],
  ['6.2', 'Total: High'],
])('cholesterol of %s mmol/L is %s', (total, chip) => {
  expect(chipOf(check('cholesterol', { total }, MMOL).entries[0])).toBe(chip);
});

test('cholesterol in mmol/L is stored in mg/dL, and every value reads back as typed', () => {
  expect(check('cholesterol', { total: '5', trig: '2' }, MMOL).entries[0].values).toEqual({
    total: 193.35,
    trig: 177.14,
    typedIn: 'mmol',
  });
  for (let hundredths = 60; hundredths <= 4000; hundredths += 7) {
    const text = String(hundredths / 100);
    const [entry] = check('cholesterol', { total: text, ldl: text, trig: text }, MMOL).entries;
    const reading = aReading(entry);
    expect([describeValue(reading, profile), ...detailsOf(reading, profile)]).toEqual(
      ['', 'LDL ', 'Triglycerides '].map((label) => `${label}${text} mmol/L`),
    );
  }
});

test.each([
  ['cholesterol', 'total', '5.2', {}, 'mmol/L'],
  ['cholesterol', 'total', '5.18', {}, 'mmol/L'],
  ['cholesterol', 'total', '200', MMOL, 'mg/dL'],
  ['hba1c', 'percent', '48', {}, 'mmol/mol'],
  ['hba1c', 'percent', '6.5', MMOL_MOL, '%'],
])('%s %s of %s in %j is asked about in %s', (type, key, text, units, meant) => {
  const fault = check(type, { [key]: text }, units).faults[key];
  expect(fault.problem).toContain(`Did you mean ${meant}?`);
  expect(check(type, { [key]: text }, fault.fitsUnits).entries).toHaveLength(1);
});

test('LDL or HDL above the total is refused when typed, and kept when it is stored already', () => {
  expect(check('cholesterol', { total: '160', ldl: '245' }).faults.ldl.problem).toBe(
    'LDL cannot be higher than total cholesterol',
  );
  expect(check('cholesterol', { total: '160', hdl: '161' }).entries).toEqual([]);
  expect(check('cholesterol', { total: '160', ldl: '160', trig: '400' }).entries).toHaveLength(1);

  const stored = aReading({ type: 'cholesterol', values: { total: 160, ldl: 245 } });
  const edit = (changes) =>
    checkDraft({ ...draftOf(stored, profile), ...changes }, Date.now(), stored);
  expect(edit({ note: 'from the clinic' }).entries[0].values).toEqual(stored.values);
  expect(edit({ numbers: { total: '161', ldl: '245' } }).entries).toEqual([]);
});

test('the other unit converts a valid number, and leaves one that was typed for it', () => {
  const stored = aReading({ type: 'hba1c', values: { percent: 10 } });
  const opened = draftOf(stored, profile);
  const converted = { ...opened, ...inUnits(opened, { ...profile, ...MMOL_MOL }, stored) };
  expect(converted.numbers).toEqual({ percent: '86' });
  expect(checkDraft(converted, Date.now(), stored).entries[0].values).toEqual({
    percent: 10,
    typedIn: 'mmolMol',
  });
  expect(inUnits(typed('hba1c', { percent: '47' }), converted.units).numbers).toEqual({
    percent: '47',
  });
});

test('a number that is rounded into the next range is explained', () => {
  const explained = (mgdl) =>
    explainRounding(
      aReading({ values: { mgdl } }),
      aProfile({ unitGlucose: 'mmol' }),
      profile.targets,
    );
  expect(explained(199)).toBe(
    'This reading is rounded to 11.1 on the screen. Before rounding it is 11.056 mmol/L, which is Elevated.',
  );
  expect([explained(198), explained(200)]).toEqual([undefined, undefined]);
});

test('a pressure is complete once no digit can follow', () => {
  const [sys, dia] = KINDS.bp.fields.map(({ scale }) => scale(profile));
  const complete = (scale, ...texts) => texts.filter((text) => isComplete(text, scale));
  expect(complete(sys, '1', '13', '130', '9', '95', '30', '१२०', '1300')).toEqual([
    '130',
    '95',
    '१२०',
  ]);
  expect(complete(dia, '8', '82', '10', '105')).toEqual(['82', '105']);
  expect(['2', '2.5', '22'].map((text) => mayGrow(text, SUGAR_SCALES.mmol))).toEqual([
    true,
    false,
    false,
  ]);
});
