import { setNow, travelTo, ZONES } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { commit } from '@/shared/db/commit';
import { clockOf } from '@/shared/utils/days';

import { blankDraft, draftOf } from '../domain/draft';
import { periodEnding, stepRange } from '../domain/period';
import { retime } from '../domain/retime';
import { findReading, pageOfReadings } from '../infrastructure/readingQueries';
import { readingTable } from '../infrastructure/readingTable';
import { criticalReading } from './criticalReading';
import { deleteReading } from './deleteReading';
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
  expect(await criticalReading(db, profile.id)).toEqual(slip);
  const opened = draftOf(slip, profile);
  await editReading(db, profile, slip.id, opened, { ...opened, numbers: { mgdl: '145' } });
  expect(await criticalReading(db, profile.id)).toBeNull();
});
