import { aProfile, aReading } from '@test/logbooks';

import { checkDraft, faultsToShow } from './checkDraft';
import { blankDraft, draftOf } from './draft';
import { suggestTiming } from './habit';
import { CONTEXTS } from './reading';
import { storedReadingSchema } from './readingSchema';
import { completeTag, suggestTags } from './tagSuggestions';
import { describeValue } from './wording';

const NOW = Date.parse('2026-03-05T12:00:00Z');
const mgdl = aProfile();
const mmol = aProfile({ unitGlucose: 'mmol', unitWeight: 'lb' });
const check = (type, numbers, units = mgdl, more = {}) =>
  checkDraft({ ...blankDraft(type, units), numbers, ...more }, NOW);
const problems = (checked) =>
  Object.values(faultsToShow(checked.faults, true)).map(({ problem }) => problem);

test.each([
  ['glucose', 'mgdl', {}, 19, 20, 600, 601],
  ['bp', 'sys', { dia: '40' }, 59, 60, 260, 261],
  ['bp', 'dia', { sys: '200' }, 29, 30, 160, 161],
  ['bp', 'pulse', { sys: '120', dia: '80' }, 29, 30, 220, 221],
  ['heartRate', 'bpm', {}, 29, 30, 220, 221],
  ['weight', 'kg', {}, 1.9, 2, 400, 400.1],
  ['spo2', 'percent', {}, 69, 70, 100, 101],
  ['hba1c', 'percent', {}, 2.9, 3, 20, 20.1],
  ['water', 'ml', {}, 0, 1, 5000, 5001],
  ['insulin', 'units', {}, 0, 0.5, 500, 501],
  ['cholesterol', 'total', {}, 5.2, 20, 2000, 2001],
])('the limits of %s %s', (type, key, rest, ...values) => {
  const accepted = values.map(
    (value) => check(type, { ...rest, [key]: String(value) }).entries.length > 0,
  );
  expect(accepted).toEqual([false, true, true, false]);
});

test('pressure is whole, with systolic above diastolic', () => {
  expect(problems(check('bp', { sys: '120.5', dia: '80' }))).toEqual([
    'Systolic must be a whole number',
  ]);
  expect(problems(check('bp', { sys: '90', dia: '90' }))).toEqual([
    'Systolic must be higher than diastolic',
  ]);
});

test('limits apply in the unit typed', () => {
  expect(check('glucose', { mgdl: '1.1' }, mmol).entries[0].values).toEqual({ mgdl: 19.8 });
  expect(problems(check('glucose', { mgdl: '33.4' }, mmol))[0]).toMatch(
    /between 1.1 and 33.3 mmol\/L/,
  );
});

test('mmol/L takes no second decimal, which would not be shown but would decide the category', () => {
  expect(problems(check('glucose', { mgdl: '6.95' }, mmol))).toEqual([
    'Blood sugar must have at most one decimal',
  ]);
  expect(check('glucose', { mgdl: '6.90' }, mmol).entries[0].values).toEqual({ mgdl: 124.2 });
});

test.each([
  ['6.5', mgdl, 'mmol'],
  ['25.5', mgdl, 'mmol'],
  ['120', mmol, 'mgdl'],
])('%s gets the hint of the other unit', (typed, units, other) => {
  expect(check('glucose', { mgdl: typed }, units).faults.mgdl).toMatchObject({
    problem: expect.stringMatching(/Did you mean/),
    fitsUnits: { unitGlucose: other },
  });
});

test('a number that may only be unfinished is not called wrong until Save', () => {
  const shown = (typed, tried) =>
    Object.keys(faultsToShow(check('glucose', { mgdl: typed }).faults, tried));
  expect([shown('1', false), shown('1', true), shown('6.5', false), shown('900', false)]).toEqual([
    [],
    ['mgdl'],
    ['mgdl'],
    ['mgdl'],
  ]);
});

test.each([
  [mgdl, mmol, 20, 600, 0],
  [mmol, mgdl, 11, 333, 1],
])(
  'every sugar value reads back as typed, and survives a unit switch and a new note (%#)',
  (units, otherUnits, from, to, decimals) => {
    for (const context of Object.keys(CONTEXTS)) {
      for (let step = from; step <= to; step++) {
        const typed = (step / 10 ** decimals).toFixed(decimals);
        const stored = aReading({
          id: 'a',
          profileId: 'p',
          ...check('glucose', { mgdl: typed }, units, { context }).entries[0],
        });
        const {
          entries: [entry],
        } = checkDraft({ ...draftOf(stored, otherUnits), note: 'edited' }, NOW, stored);
        expect([entry.values, entry.context, draftOf(entry, units).numbers.mgdl]).toEqual([
          stored.values,
          context,
          typed,
        ]);
      }
    }
  },
);

test('pounds and mmol/mol read back as typed', () => {
  expect(describeValue(aReading(check('weight', { kg: '150' }, mmol).entries[0]), mmol)).toBe(
    '150 lb',
  );
  for (let typed = 10; typed <= 195; typed++) {
    const {
      entries: [entry],
    } = check('hba1c', { percent: String(typed) }, mgdl, {
      units: { ...mgdl, unitHba1c: 'mmolMol' },
    });
    expect(describeValue(aReading(entry), mgdl)).toBe(`${typed} mmol/mol`);
  }
});

test('the five-minute rule applies to entry, not to stored records', () => {
  const at = (takenAt) => problems(check('glucose', { mgdl: '90' }, mgdl, { takenAt }));
  expect([at('2026-03-05T12:05:00Z').length, at('2026-03-05T12:06:00Z').length]).toEqual([0, 1]);
  expect(
    storedReadingSchema.safeParse({ ...aReading(), takenAt: '2090-01-01T00:00:00Z' }).success,
  ).toBe(true);
});

test('a deletion marker keeps no values or notes', () => {
  expect(
    Object.keys(storedReadingSchema.parse({ ...aReading({ note: 'private' }), deleted: true })),
  ).toEqual(['id', 'profileId', 'updatedAt', 'deleted']);
});

test('a note of 500 emoji fits; one more is refused, not cut', () => {
  const withNote = (count) => check('glucose', { mgdl: '90' }, mgdl, { note: '🍰'.repeat(count) });
  expect(withNote(500).entries[0].note).toBe('🍰'.repeat(500));
  expect(problems(withNote(501))).toEqual(['A note can have at most 500 characters. Remove 1.']);
});

describe('suggestions', () => {
  const past = (clock, context, meal?) => ({
    takenAt: `2026-03-01T${clock}:00.000+05:30`,
    context,
    meal,
  });

  test('a habit needs two readings near the hour and a majority', () => {
    const fasting = [past('07:10', 'fasting'), past('06:40', 'fasting')];
    const contextAt = (timings, clock) => suggestTiming(timings, clock).context;
    expect(contextAt(fasting, '07:00')).toBe('fasting');
    expect(contextAt(fasting, '10:00')).toBe('random');
    expect(contextAt(fasting.slice(1), '07:00')).toBe('random');
    expect(
      contextAt([...fasting, past('07:00', 'afterMeal'), past('07:00', 'afterMeal')], '07:00'),
    ).toBe('random');
    expect(contextAt([past('23:50', 'bedtime'), past('23:40', 'bedtime')], '00:10')).toBe(
      'bedtime',
    );
  });

  test('someone who logs only fasting sugar keeps Fasting on a late morning', () => {
    const five = Array.from({ length: 5 }, () => past('07:10', 'fasting'));
    expect(suggestTiming(five, '09:30').context).toBe('fasting');
    expect(suggestTiming(five, '15:00').context).toBe('random');
    expect(suggestTiming([past('14:00', 'afterMeal'), ...five], '09:30').context).toBe('random');
  });

  test('tags: the most used, the most recent, then the starters', () => {
    const used = [
      ['Exercise', 9, 1],
      ['b', 8, 2],
      ['c', 7, 3],
      ['d', 6, 4],
      ['Café', 2, 5],
      ['new', 1, 9],
    ].map(([name, uses, lastInstant]) => ({ name, uses, lastInstant }));
    expect(suggestTags(used)).toEqual([
      'Exercise',
      'b',
      'c',
      'd',
      'new',
      'Café',
      'ate out',
      'unwell',
    ]);
    expect(completeTag(used, 'FE')).toEqual(['festival', 'Café']);
  });
});
