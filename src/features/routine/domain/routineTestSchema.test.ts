import { aRoutineTest } from '@test/routines';

import { routineTestSchema } from './routineTestSchema';

test.each([
  [{ times: ['19:00', '07:00', '19:00'] }, { times: ['07:00', '19:00'] }],
  [{ context: null }, { context: 'random' }],
  [
    { meal: 'lunch', hoursAfter: 2 },
    { context: 'fasting', meal: undefined, hoursAfter: undefined },
  ],
  [{ type: 'weight' }, { context: undefined }],
])('%j is stored as %j, which reads back the same', (fields, tidied) => {
  const stored = aRoutineTest(fields);
  expect(stored).toMatchObject(tidied);
  expect(routineTestSchema.parse(JSON.parse(JSON.stringify(stored)))).toEqual(stored);
});

test.each([
  { type: 'insulin' },
  { times: ['7:00'] },
  { times: ['24:00'] },
  { times: Array(49).fill('07:00') },
  { days: [7] },
  { endDate: '2026-02-30' },
  { setAt: 'today' },
])('%j is refused', (fields) => {
  expect(routineTestSchema.safeParse({ ...aRoutineTest(), ...fields }).success).toBe(false);
});
