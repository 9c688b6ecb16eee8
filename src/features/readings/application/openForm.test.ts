import { setNow, travelTo } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { commit } from '@/shared/db/commit';

import { readingTable } from '../infrastructure/readingTable';
import { keptDraft } from './formMemory';
import { openNewReading, openStoredReading } from './openForm';
import { addReading, editReading } from './saveReading';

const inMgdl = aProfile();
const inMmol = aProfile({ unitGlucose: 'mmol', unitWeight: 'lb' });

beforeEach(() => {
  travelTo('UTC');
  setNow('2026-03-12T20:00:00Z');
});

test.each([
  ['2026-03-10', { context: 'fasting' }, '2026-03-10T07:00'],
  ['2026-03-10', { context: 'afterMeal', meal: 'lunch' }, '2026-03-10T15:10'],
  ['2026-03-10', { context: 'bedtime' }, '2026-03-10T22:30'],
  ['2026-03-12', { context: 'fasting' }, '2026-03-12T07:00'],
  ['2026-03-12', { context: 'beforeMeal', meal: 'dinner' }, undefined],
  ['2026-03-12', { context: 'bedtime' }, undefined],
  ['2026-03-12', { context: 'random' }, undefined],
])('the grid cell of %s for %j starts at %s', async (day, timing, expected) => {
  const lunch = aReading({
    takenAt: '2026-03-01T15:10:00.000+00:00',
    context: 'afterMeal',
    meal: 'lunch',
  });
  const { db } = await testLogbook({ readings: [lunch] });
  const { fresh } = await openNewReading(db, inMgdl, { day, ...timing });
  expect(fresh.takenAt?.slice(0, 16)).toBe(expected);
});

test('HbA1c starts in the unit of the latest one', async () => {
  const hba1c = (day, values) =>
    aReading({ type: 'hba1c', context: undefined, takenAt: `${day}T09:00:00.000+00:00`, values });
  const inPercent = hba1c('2026-01-05', { percent: 6.5 });
  const inMmolMol = hba1c('2026-02-05', { percent: 6.54304, typedIn: 'mmolMol' });
  const unitAfter = async (...readings) =>
    (await openNewReading((await testLogbook({ readings })).db, inMgdl, {})).fresh.units.unitHba1c;
  expect(await unitAfter()).toBeUndefined();
  expect(await unitAfter(inPercent)).toBeUndefined();
  expect(await unitAfter(inPercent, inMmolMol)).toBe('mmolMol');
});

describe('a new reading resumed after a unit switch', () => {
  async function resumed(type, changes) {
    const { db } = await testLogbook();
    const { fresh } = await openNewReading(db, inMgdl, { type });
    await keptDraft().write(db, { opened: fresh, draft: { ...fresh, ...changes } }, inMgdl.id);
    return { db, draft: (await openNewReading(db, inMmol, {})).kept.draft };
  }

  test.each([
    ['glucose', { mgdl: '25' }, { mgdl: 25 }],
    ['weight', { kg: '70' }, { kg: 70 }],
  ])('keeps a typed %s in the unit typed', async (type, numbers, values) => {
    const { db, draft } = await resumed(type, { numbers });
    expect((await addReading(db, inMmol, draft)).values).toEqual(values);
  });

  test('takes the new unit for a number not yet typed', async () => {
    const { db, draft } = await resumed('glucose', { note: 'thirsty' });
    const saved = await addReading(db, inMmol, { ...draft, numbers: { mgdl: '25' } });
    expect(saved.values).toEqual({ mgdl: 450 });
  });
});

describe('an edit resumed after a unit switch', () => {
  async function resumed(fields, changes, meanwhile = {}) {
    const reading = aReading(fields);
    const { db } = await testLogbook({ readings: [reading] });
    const { fresh } = await openStoredReading(db, inMgdl, reading.id);
    const draft = { ...fresh, ...changes };
    await keptDraft(reading.id).write(db, { opened: fresh, draft }, inMgdl.id);
    await commit(db, (trx) => readingTable.put(trx, [{ ...reading, ...meanwhile }]));
    const { kept } = await openStoredReading(db, inMmol, reading.id);
    return [kept.draft, await editReading(db, inMmol, reading.id, kept.opened, kept.draft)];
  }

  test('shows an untouched number in the new unit and leaves it alone', async () => {
    const [draft, saved] = await resumed({ values: { mgdl: 199 } }, { note: 'late' });
    expect(draft).toMatchObject({ numbers: { mgdl: '11.1' }, units: { unitGlucose: 'mmol' } });
    expect(saved).toMatchObject({ values: { mgdl: 199 }, note: 'late' });
  });

  test('saves a retyped number in the unit typed, even if it reads like the old one', async () => {
    const weight = { type: 'weight', values: { kg: 45.36 } };
    const [, saved] = await resumed(weight, { numbers: { kg: '100' } });
    expect(saved.values).toEqual({ kg: 100 });
  });

  test('keeps a value corrected and a tag renamed in the meantime', async () => {
    const [draft, saved] = await resumed(
      { values: { mgdl: 199 }, tags: ['wlak', 'stress'] },
      { tags: ['wlak', 'festival'] },
      { values: { mgdl: 99 }, tags: ['walk', 'stress'] },
    );
    expect(draft.numbers).toEqual({ mgdl: '5.5' });
    expect(saved).toMatchObject({ values: { mgdl: 99 }, tags: ['walk', 'festival'] });
  });
});
