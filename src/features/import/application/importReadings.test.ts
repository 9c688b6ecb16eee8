import { travelTo } from '@test/clock';
import { fixtureText } from '@test/csvFiles';
import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import fc from 'fast-check';

import { csvPieces } from '@/features/export/application/csvPieces';
import { deleteReading } from '@/features/readings/application/deleteReading';
import { readingChanged } from '@/features/readings/application/readingChanged';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { decodeUtf8 } from '@/shared/files/chooseTextFile';
import { toZonedTime } from '@/shared/utils/days';

import { readSheet } from '../domain/sheet';
import { importReadings, lastImport, undoImport } from './importReadings';
import { previewImport } from './previewImport';

const FILE = fixtureText('mixed-records.csv');

const stored = async ({ db, profile }) =>
  (await pageOfReadings(db, profile, {}, { limit: 10_000, oldestFirst: true })).readings;
const findingsOf = async ({ db, profile }, text) =>
  (await previewImport(db, profile, readSheet(text), {})).findings;
async function bringIn(logbook, text) {
  const { fresh } = await findingsOf(logbook, text);
  return importReadings(logbook.db, logbook.profile, 'file.csv', fresh);
}
async function exportOf({ db, profile }) {
  const text = (await csvPieces(db, profile, {}, { includeNotes: true })).join('');
  return decodeUtf8(new Uint8Array(Buffer.from(text)));
}
const contentOf = ({ type, takenAt, values, context, meal, hoursAfter, note, tags }) => ({
  type,
  takenAt,
  values,
  context,
  meal,
  hoursAfter,
  note,
  tags,
});

test('a preview saves nothing; an import is marked as one and is not announced as typed', async () => {
  const logbook = await testLogbook();
  await findingsOf(logbook, FILE);
  expect(await stored(logbook)).toEqual([]);

  const heard = jest.fn();
  const stop = readingChanged.listen(heard);
  expect(await bringIn(logbook, FILE)).toMatchObject({ count: 2 });
  stop();
  expect((await stored(logbook)).map(({ source }) => source)).toEqual(['import', 'import']);
  expect(heard).not.toHaveBeenCalled();
});

test('the same file adds nothing, even after a flight or in the other unit', async () => {
  const logbook = await testLogbook();
  await bringIn(logbook, FILE);
  travelTo('Asia/Kolkata');
  expect(await findingsOf(logbook, FILE)).toMatchObject({ fresh: [], alreadyThere: 2 });
  const inMmol = 'Date,mmol/L\n2026-05-18T07:10:45Z,5.8\n2026-05-18T07:10:50Z,5.9';
  expect((await findingsOf(logbook, inMmol)).fresh).toMatchObject([{ values: { mgdl: 106.2 } }]);
});

test('only this profile’s live readings count as already there', async () => {
  const other = aProfile({ name: 'Other' });
  const mine = aReading({ takenAt: '2026-05-18T07:10:00Z', values: { mgdl: 104 } });
  const theirs = aReading({
    profileId: other.id,
    takenAt: '2026-05-18T13:45:00Z',
    values: { mgdl: 171 },
  });
  const logbook = await testLogbook({ profiles: [aProfile(), other], readings: [mine, theirs] });
  expect((await findingsOf(logbook, FILE)).alreadyThere).toBe(1);
  await deleteReading(logbook.db, logbook.profile.id, mine.id);
  expect((await findingsOf(logbook, FILE)).alreadyThere).toBe(0);
});

test('a preview that has gone stale adds nothing twice', async () => {
  const logbook = await testLogbook();
  const { fresh } = await findingsOf(logbook, FILE);
  await bringIn(logbook, FILE);
  expect(await importReadings(logbook.db, logbook.profile, 'file.csv', fresh)).toBeUndefined();
  expect(await stored(logbook)).toHaveLength(2);
});

test('a failure part of the way through saves nothing', async () => {
  const logbook = await testLogbook();
  const entries = randomReadings({ count: 2001 }).map(contentOf);
  entries[2000].values = { mgdl: -1 };
  await expect(importReadings(logbook.db, logbook.profile, 'file.csv', entries)).rejects.toThrow(
    'possible range',
  );
  expect(await stored(logbook)).toEqual([]);
  expect(await lastImport.read(logbook.db, logbook.profile.id)).toBeUndefined();
});

test('Undo removes that import alone, and the file can then come in again', async () => {
  const logbook = await testLogbook({ readings: [aReading({ takenAt: '2026-05-18T09:00:00Z' })] });
  const { db, profile } = logbook;
  await bringIn(logbook, 'Date,Sugar\n2026-05-18 10:00,150');
  const before = await stored(logbook);
  await bringIn(logbook, FILE);
  expect(await undoImport(db, profile, await lastImport.read(db, profile.id))).toBe(2);
  expect(await stored(logbook)).toEqual(before);
  expect(await bringIn(logbook, FILE)).toMatchObject({ count: 2 });
});

describe('the app’s own export', () => {
  const awkward = fc.string({
    unit: fc.constantFrom(...'=+-@\'",;\\ \t\r\naé', '🍰', 'पे'),
    maxLength: 8,
  });
  const oddReading = fc
    .record({
      takenAt: fc
        .tuple(fc.integer({ min: 1.7e12, max: 1.76e12 }), fc.constantFrom(0, 330, -480, 765))
        .map(([instant, offset]) => toZonedTime(instant, offset)),
      note: awkward,
      tags: fc.array(awkward, { maxLength: 3 }),
      rest: fc.constantFrom(
        { values: { mgdl: 199 } },
        { values: { mgdl: 19.8 }, context: 'random' },
        { values: { offScale: 'LO' } },
        { type: 'weight', values: { kg: 68.0396 } },
        { type: 'hba1c', values: { percent: 6.45156, typedIn: 'mmolMol' } },
        { type: 'cholesterol', values: { total: 190.5, ldl: 110, hdl: 45.5, trig: 1200 } },
        { type: 'insulin', values: { units: 0.25, kind: '=Mix, 30/70' } },
        { type: 'meal', values: { foodIds: ['chapati', 'chapati', 'dal'] }, meal: 'lunch' },
      ),
    })
    .map(({ rest, ...fields }) => aReading({ ...fields, ...rest }));

  test.each([
    { unitGlucose: 'mgdl', unitWeight: 'kg' },
    { unitGlucose: 'mmol', unitWeight: 'lb' },
  ])('comes back whole from %j, on a phone in another zone', async (units) => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.array(oddReading, { maxLength: 20 }), async (seed, odd) => {
        travelTo('Europe/Berlin');
        const readings = [...randomReadings({ count: 60, seed }), ...odd];
        const original = await testLogbook({ profiles: [aProfile(units)], readings });
        const text = await exportOf(original);

        travelTo('America/Los_Angeles');
        const copy = await testLogbook();
        await bringIn(copy, text);
        expect((await stored(copy)).map(contentOf)).toEqual(
          (await stored(original)).map(contentOf),
        );
        expect((await findingsOf(original, text)).fresh).toEqual([]);
      }),
      { numRuns: 8 },
    );
  });

  test('keeps two equal readings, and does not give a day two totals of steps', async () => {
    const takenAt = '2026-03-14T08:00:00Z';
    const steps = (count) => aReading({ type: 'steps', takenAt, values: { count } });
    const readings = [aReading({ takenAt }), aReading({ takenAt }), steps(3000)];
    const text = await exportOf(await testLogbook({ readings }));
    const findings = await findingsOf(await testLogbook({ readings: [steps(5000)] }), text);
    expect(findings).toMatchObject({
      fresh: [{ type: 'glucose' }, { type: 'glucose' }],
      alreadyThere: 1,
    });
  });

  test('follows what was changed in a spreadsheet, and reports what was spoiled', async () => {
    const readings = [
      aReading({ takenAt: '2026-03-14T08:00:00+01:00', values: { mgdl: 199 } }),
      aReading({ type: 'bp', takenAt: '2026-03-14T09:00:00+01:00', values: { sys: 135, dia: 85 } }),
    ];
    const text = (
      await exportOf(await testLogbook({ profiles: [aProfile({ unitGlucose: 'mmol' })], readings }))
    )
      .replaceAll('2026-03-14', '14/03/2026')
      .replace('11.1', '7.0')
      .replace(',85,', ',150,');
    expect(await findingsOf(await testLogbook(), text)).toMatchObject({
      fresh: [{ takenAt: '2026-03-14T08:00:00.000+01:00', values: { mgdl: 126 } }],
      unreadable: [{ line: 3, cause: 'Systolic must be higher than diastolic' }],
    });
  });
});
