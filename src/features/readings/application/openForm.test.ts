import { setNow, travelTo } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { renameTag, deleteTag } from '@/features/tags/application/changeTags';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';

import { listNewDrafts, writeDraft } from '../infrastructure/draftStore';
import { readingTable } from '../infrastructure/readingTable';
import { openNewReading, openStoredReading } from './openForm';
import { addReading, editReading } from './saveReading';

const inMgdl = aProfile();
const inMmol = aProfile({ unitGlucose: 'mmol', unitWeight: 'lb' });

const keep = (db, { draftId: id, request, fresh: opened }, changes) =>
  writeDraft(db, inMgdl.id, {
    id,
    request,
    opened,
    draft: { ...opened, ...changes },
    keptAt: Date.now(),
  });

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
    await keep(db, await openNewReading(db, inMgdl, { type }), changes);
    return { db, draft: (await openNewReading(db, inMmol, { type })).kept.draft };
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
    await keep(db, await openStoredReading(db, inMgdl, reading.id), changes);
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

describe('a draft that was left', () => {
  const CELL = { type: 'glucose', day: '2026-03-10', context: 'fasting' };
  async function leave(request, changes, readings = []) {
    const { db } = await testLogbook({ readings });
    const start = await openNewReading(db, inMgdl, request);
    await keep(db, start, changes);
    return {
      db,
      finish: async () => (await openNewReading(db, inMgdl, { finish: start.draftId })).kept.draft,
    };
  }

  test.each([
    [{}, CELL],
    [CELL, {}],
    [CELL, { ...CELL, day: '2026-03-09' }],
    [{ type: 'bp' }, { type: 'glucose', context: 'afterMeal', hoursAfter: 2 }],
  ])('for %j does not stand in for %j, and outlives its save', async (left, asked) => {
    const { db, finish } = await leave(left, { numbers: { mgdl: '143', sys: '130' } });
    const { kept, fresh, draftId } = await openNewReading(db, inMgdl, asked);
    expect(kept).toBeUndefined();
    await addReading(db, inMgdl, { ...fresh, numbers: { mgdl: '99' } }, draftId);
    expect((await finish()).numbers).toEqual({ mgdl: '143', sys: '130' });
  });

  test('comes back by itself within the hour, and later only when it is asked for', async () => {
    const typedAt = '2026-03-12T20:00:00.000+00:00';
    const { db, finish } = await leave({}, { numbers: { mgdl: '143' }, typedAt });
    expect((await openNewReading(db, inMgdl, {})).kept).toBeDefined();
    setNow('2026-03-15T09:00:00Z');
    expect((await openNewReading(db, inMgdl, {})).kept).toBeUndefined();
    expect(await addReading(db, inMgdl, await finish())).toMatchObject({ takenAt: typedAt });
  });

  test('without a number, gives its note to a reading of today', async () => {
    const { db, finish } = await leave({}, { note: 'dizzy' });
    setNow('2026-03-15T09:00:00Z');
    expect(
      await addReading(db, inMgdl, { ...(await finish()), numbers: { mgdl: '99' } }),
    ).toMatchObject({
      takenAt: '2026-03-15T09:00:00.000+00:00',
      note: 'dizzy',
    });
  });

  test('follows a tag that was renamed, merged or deleted, and keeps a new one', async () => {
    const tags = ['wlak', 'jog', 'old', 'kept'];
    const readings = [...tags, 'run'].map((tag) => aReading({ tags: [tag, 'other'] }));
    const { db, finish } = await leave({}, { tags: [...tags, 'new'] }, readings);
    await renameTag(db, inMgdl, 'wlak', 'Walk');
    await renameTag(db, inMgdl, 'jog', 'run');
    await deleteTag(db, inMgdl, 'old');
    expect((await finish()).tags).toEqual(['Walk', 'run', 'kept', 'new']);
  });

  test.each([
    [
      { numbers: { mgdl: '135' } },
      { context: 'fasting', takenAt: '2026-03-09T07:00:00.000+00:00' },
    ],
    [{ note: 'dizzy' }, { context: 'random', takenAt: undefined, note: 'dizzy' }],
  ])('by release 1.0.0 with %j opens as %j', async (typed, expected) => {
    const fasting = [5, 6].map((days) =>
      aReading({ takenAt: daysAgo(days, '07:00'), context: 'fasting' }),
    );
    const { db } = await testLogbook({ readings: fasting });
    const units = { unitGlucose: 'mgdl', unitWeight: 'kg' };
    const opened = {
      type: 'glucose',
      units,
      numbers: {},
      insulinKind: '',
      foodIds: [],
      note: '',
      tags: [],
      typedTag: '',
    };
    const draft = { ...opened, ...typed, takenAt: '2026-03-09T07:00:00.000+00:00' };
    await localState('readingDraft/new').write(db, { opened, draft }, inMgdl.id);
    const [{ id }] = await listNewDrafts(db, inMgdl.id);
    expect((await openNewReading(db, inMgdl, { finish: id })).kept.draft).toMatchObject(expected);
  });
});
