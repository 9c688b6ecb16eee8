import { aProfile } from '@test/logbooks';
import { changedFields } from '@/shared/utils/canonicalJson';

import { readTargets, typedTargetsOf } from './targetsForm';

const mgdl = aProfile();
const mmol = aProfile({ unitGlucose: 'mmol' });
const read = (typed, units = mgdl, base = units.targets) =>
  readTargets({ ...typedTargetsOf(base, units), ...typed }, base, units);

test('only the target that was retyped changes, also in the other unit', () => {
  expect(changedFields(mmol.targets, read({ glucoseFastingMax: '5,3' }, mmol).targets)).toEqual({
    glucoseFastingMax: 95.4,
  });
});

test.each([
  [{ glucoseFastingMin: '53' }, 'glucoseFastingMin'],
  [{ glucosePostMax: '1400' }, 'glucosePostMax'],
  [{ glucoseBedtimeMax: '251' }, 'glucoseBedtimeMax'],
  [{ glucoseFastingMin: '99' }, 'glucoseFastingMax'],
  [{ glucoseFastingMax: '' }, 'glucoseFastingMax'],
  [{ sysMax: '90', diaMax: '100' }, 'sysMax'],
])('%j is refused', (typed, key) => {
  expect(Object.keys(read(typed).problems)).toEqual([key]);
});

test('the limits themselves are accepted in both units', () => {
  expect(read({ glucoseFastingMin: '54', glucosePostMax: '250' }).problems).toEqual({});
  expect(read({ glucoseFastingMin: '3.0', glucosePostMax: '13.9' }, mmol).problems).toEqual({});
});

test('emptying an optional target unsets it', () => {
  expect(
    read({ glucoseBedtimeMax: '' }, mgdl, { ...mgdl.targets, glucoseBedtimeMax: 150 }).targets,
  ).toEqual(mgdl.targets);
});
