import { setNow, travelTo, ZONES } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { storedReadings } from '@test/storedReadings';
import { commit } from '@/shared/db/commit';
import { clockOf } from '@/shared/utils/days';

import { blankDraft, blankPart, draftOf } from '../domain/draft';
import { periodEnding, stepRange } from '../domain/period';
import { retime } from '../domain/retime';
import { findReading, pageOfReadings } from '../infrastructure/readingQueries';
import { readingTable } from '../infrastructure/readingTable';
import { criticalReadings, dismissCriticalReadings } from './criticalReading';
import { deleteReading } from './deleteReading';
import { possibleSlips } from './possibleSlips';
import { addReading, editReading } from './saveReading';

const profile = aProfile();
const add = (db, fields = {}, type = 'glucose') =>
  addReading(db, profile, { ...blankDraft(type, profile), numbers: { mgdl: '100' }, ...fields });
const onDay = async (db, day) =>
  (await pageOfReadings(db, profile, { from: day, to: day }, { limit: 9 })).readings;

test.each(ZONES)('a reading keeps its own day and clock time, seen from %s', async (zone) => {
  const { db } = await testLogbook();
  travelTo('Asia/Kolkata');
  setNow('2026-03-04T18:45:00Z');
  await add(db);
  travelTo('Europe/Berlin');
  setNow('2026-10-25T22:30:00Z');
  await add(db);

  travelTo(zone);
  const clocks = async (day) => (await onDay(db, day)).map(({ takenAt }) => clockOf(takenAt));
  expect([
    await clocks('2026-03-04'),
    await clocks('2026-03-05'),
    await clocks('2026-10-25'),
  ]).toEqual([[], ['00:15'], ['23:30']]);
  expect(retime('2026-03-05T00:15:00.000+05:30', '2026-03-05', '00:20')).toBe(
    '2026-03-05T00:20:00.000+05:30',
  );
  expect(stepRange(periodEnding('week', '2026-04-01'), -1)).toEqual({
    from: '2026-03-19',
    to: '2026-03-25',
  });
  expect(['month', 'year'].map((period) => periodEnding(period, '2026-10-30').from)).toEqual([
    '2026-10-01',
    '2025-10-31',
  ]);
});

test('moving a reading across a clock change takes that day’s offset', () => {
  travelTo('Europe/Berlin');
  expect(retime('2026-03-30T08:00:00.000+02:00', '2026-03-28', '08:00')).toBe(
    '2026-03-28T08:00:00.000+01:00',
  );
});

test('editing the note in mmol/L leaves 199 mg/dL and the tags’ stamp alone', async () => {
  const reading = aReading({ values: { mgdl: 199 } });
  const { db } = await testLogbook({ readings: [reading] });
  const opened = draftOf(reading, aProfile({ unitGlucose: 'mmol' }));
  const edited = await editReading(db, profile, reading.id, opened, { ...opened, note: 'late' });
  expect(edited).toEqual({
    ...reading,
    note: 'late',
    updatedAt: expect.not.stringMatching(reading.updatedAt),
    stamps: { main: reading.updatedAt, tags: reading.updatedAt },
  });
});

test('an edit keeps what changed elsewhere while the form was open', async () => {
  const reading = aReading({ type: 'bp', values: { sys: 130, dia: 80 } });
  const { db } = await testLogbook({ readings: [reading] });
  const opened = draftOf(reading, profile);
  await commit(db, (trx) =>
    readingTable.put(trx, [{ ...reading, values: { sys: 135, dia: 80 }, tags: ['synced'] }]),
  );
  await editReading(db, profile, reading.id, opened, {
    ...opened,
    numbers: { ...opened.numbers, pulse: '70' },
  });
  expect(await findReading(db, profile.id, reading.id)).toMatchObject({
    values: { sys: 135, dia: 80, pulse: 70 },
    tags: ['synced'],
  });
});

test('changing only tags does not stamp the rest', async () => {
  const reading = aReading({ type: 'water', values: { ml: 200 } });
  const { db } = await testLogbook({ readings: [reading] });
  const opened = draftOf(reading, profile);
  const edited = await editReading(db, profile, reading.id, opened, { ...opened, typedTag: 'new' });
  expect([edited.tags, edited.stamps, edited.updatedAt > reading.updatedAt]).toEqual([
    ['new'],
    { main: reading.updatedAt, note: reading.updatedAt },
    true,
  ]);
});

test('a tag takes the profile’s first spelling', async () => {
  const { db } = await testLogbook();
  await add(db, { tags: ['Walk'] });
  expect((await add(db, { tags: [' walk '], typedTag: 'WALK' })).tags).toEqual(['Walk']);
});

test('a second step total replaces the day’s first and keeps its note', async () => {
  const { db } = await testLogbook();
  const takenAt = '2026-03-05T10:00:00.000+00:00';
  await add(db, { numbers: { count: '3000' }, note: 'park', takenAt }, 'steps');
  await add(db, { numbers: { count: '5000' }, takenAt }, 'steps');
  expect(await onDay(db, '2026-03-05')).toMatchObject([{ values: { count: 5000 }, note: 'park' }]);
});

test('the use case refuses what the form would', async () => {
  const { db } = await testLogbook();
  await expect(add(db, { numbers: { mgdl: '900' } })).rejects.toThrow('between 20 and 600');
});

test('another profile’s reading can be neither edited nor deleted', async () => {
  const other = aProfile({ name: 'Other' });
  const reading = aReading({ profileId: other.id });
  const { db } = await testLogbook({ profiles: [profile, other], readings: [reading] });
  const opened = draftOf(reading, profile);
  await expect(
    editReading(db, profile, reading.id, opened, { ...opened, note: 'x' }),
  ).rejects.toThrow();
  await deleteReading(db, profile.id, reading.id);
  expect(await findReading(db, other.id, reading.id)).toEqual(reading);
});

test('the critical banner goes when the value is corrected', async () => {
  const { db } = await testLogbook();
  const slip = await add(db, { numbers: { mgdl: '45' } });
  expect(await criticalReadings(db, profile.id)).toEqual([slip]);
  const opened = draftOf(slip, profile);
  await editReading(db, profile, slip.id, opened, { ...opened, numbers: { mgdl: '145' } });
  expect(await criticalReadings(db, profile.id)).toEqual([]);
});

test('the banner keeps every critical reading of the last day, and none that is older', async () => {
  const { db } = await testLogbook();
  setNow('2026-03-12T12:00:00Z');
  await add(db, { numbers: { mgdl: '40' }, takenAt: daysAgo(90) });
  const low = await add(db, { numbers: { mgdl: '45' }, takenAt: daysAgo(0, '07:00') });
  await add(db, { others: [{ ...blankPart('bp'), numbers: { sys: '190', dia: '100' } }] });
  const shown = async () => (await criticalReadings(db, profile.id)).map(({ values }) => values);
  expect(await shown()).toEqual([{ sys: 190, dia: 100 }, { mgdl: 45 }]);
  await dismissCriticalReadings(db, profile.id, [low]);
  expect(await shown()).toEqual([{ sys: 190, dia: 100 }]);
  setNow('2026-03-13T12:01:00Z');
  expect(await shown()).toEqual([]);
});

test('two step totals never join their notes or tags past the limits', async () => {
  const { db } = await testLogbook();
  const takenAt = '2026-03-05T10:00:00.000+00:00';
  const steps = (count, more) => add(db, { numbers: { count }, takenAt, ...more }, 'steps');
  const tags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  await steps('3000', { note: 'a'.repeat(300), tags });
  await expect(steps('4000', { note: 'b'.repeat(300) })).rejects.toThrow('Remove 101.');
  await expect(steps('4000', { tags: ['more'] })).rejects.toThrow('at most 20 tags');
  await steps('5000', { note: 'a'.repeat(300) });
  expect(await onDay(db, '2026-03-05')).toMatchObject([
    { values: { count: 5000 }, note: 'a'.repeat(300), tags },
  ]);
});

describe('a moment', () => {
  const part = (type, numbers, kind?) => ({ ...blankPart(type, kind), numbers });
  const lunch = {
    context: 'beforeMeal',
    meal: 'lunch',
    note: 'hungry',
    tags: ['rice'],
    others: [
      part('meal', { carbsG: '55' }),
      part('weight', {}),
      part('insulin', { units: '6' }, 'novorapid'),
    ],
  };

  test('is stored as separate readings with one time, and an empty part is left out', async () => {
    const known = aReading({
      type: 'insulin',
      values: { units: 5, kind: 'NovoRapid' },
      takenAt: daysAgo(1),
    });
    const logbook = await testLogbook({ readings: [known] });
    const { takenAt } = await add(logbook.db, lunch);
    const shared = { takenAt, tags: ['rice'] };
    expect((await storedReadings(logbook)).slice(1)).toMatchObject([
      { ...shared, values: { carbsG: 55 }, meal: 'lunch', note: undefined },
      { ...shared, values: { units: 6, kind: 'NovoRapid' }, meal: undefined, note: undefined },
      { ...shared, values: { mgdl: 100 }, context: 'beforeMeal', note: 'hungry' },
    ]);
  });

  test('is stored whole or not at all', async () => {
    const logbook = await testLogbook();
    await expect(add(logbook.db, { others: [part('bp', { sys: '130' })] })).rejects.toThrow(
      'Enter a number',
    );
    await logbook.file
      .execAsync(`create trigger full before insert on readings when new.type = 'glucose'
      begin select raise(abort, 'disk is full'); end`);
    await expect(add(logbook.db, lunch)).rejects.toThrow('disk is full');
    expect(await storedReadings(logbook)).toEqual([]);
  });

  test('needs no sugar when something else is filled in', async () => {
    const { db } = await testLogbook();
    const saved = await add(db, {
      numbers: {},
      note: 'no strips',
      others: [part('weight', { kg: '70' })],
    });
    expect(saved).toMatchObject({ type: 'weight', note: 'no strips' });
  });

  test('keeps two equal readings of a sitting apart, in their order', async () => {
    const logbook = await testLogbook();
    const numbers = { sys: '130', dia: '80' };
    await add(
      logbook.db,
      { numbers, takenAt: '2026-03-05T07:05:00.000+05:30', others: [part('bp', numbers)] },
      'bp',
    );
    expect((await storedReadings(logbook)).map(({ takenAt }) => takenAt)).toEqual([
      '2026-03-05T07:05:00.000+05:30',
      '2026-03-05T07:05:00.001+05:30',
    ]);
  });
});

describe('a possible slip', () => {
  const dose = (units, kind, days = 0) =>
    aReading({ type: 'insulin', values: { units, kind }, takenAt: daysAgo(days) });
  const asked = async (entry, stored?) => {
    const readings = [
      dose(2, 'Tiny', 1),
      dose(6, 'Rapid', 1),
      dose(12, 'rapid', 700),
      dose(60, 'Long', 1),
    ];
    const { db } = await testLogbook({ readings });
    return (await possibleSlips(db, profile, [entry], stored)).map(
      ({ title, message }) => `${title} ${message}`,
    );
  };

  test.each([
    [23, 'Rapid', undefined],
    [24, 'Rapid', 'Did you mean 24 units of Rapid? The most that you have logged before is 12.'],
    [60, 'Rapid', 'before is 12.'],
    [62, 'Long', undefined],
    [5, 'Tiny', undefined],
    [40, 'New', undefined],
    [142, '', 'Did you mean 142 units of insulin? The most that you have logged before is 60.'],
  ])('%d units of %j: %s', async (units, kind, words) => {
    expect(await asked(dose(units, kind))).toEqual(words ? [expect.stringContaining(words)] : []);
  });

  test('is a first amount of three digits', async () => {
    const { db } = await testLogbook();
    expect(await possibleSlips(db, profile, [dose(99, '')])).toEqual([]);
    expect(await possibleSlips(db, profile, [dose(142, '')])).toHaveLength(1);
  });

  test('is a date a year or more ago, unless the edit left it alone', async () => {
    setNow('2027-01-06T12:00:00Z');
    const on = (day) => aReading({ takenAt: `${day}T08:00:00Z` });
    expect(await asked(on('1927-01-06'))).toEqual([expect.stringContaining('Was this in 1927?')]);
    expect(await asked(on('2026-01-06'))).toHaveLength(1);
    expect(await asked(on('2026-01-07'))).toEqual([]);
    expect(await asked(on('1927-01-06'), on('1927-01-06'))).toEqual([]);
    expect(await asked(dose(60, 'Rapid'), dose(60, 'Rapid'))).toEqual([]);
  });
});
