import { travelTo } from '@test/clock';
import { briefsOf, bringIn, inBrief, previewOf } from '@test/csvFiles';
import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import fc from 'fast-check';

import { csvPieces } from '@/features/export/application/csvPieces';
import { deleteReading } from '@/features/readings/application/deleteReading';
import { readingChanged } from '@/features/readings/application/readingChanged';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { commit } from '@/shared/db/commit';
import { decodeUtf8 } from '@/shared/files/chooseTextFile';
import { revise } from '@/shared/records/parts';
import { toZonedTime } from '@/shared/utils/days';

import { lastImport } from './importMemory';
import { importReadings, undoImport } from './importReadings';

const FILE = 'Date,Time,Sugar\n18/05/2026,07:10,104\n18/05/2026,13:45,171\n19/05/2026,07:00,98';

const stored = async ({ db, profile }) =>
  (await pageOfReadings(db, profile, {}, { limit: 10_000, oldestFirst: true })).readings;
const findingsOf = async (logbook, text, answers) =>
  (await previewOf(text, answers, logbook)).findings;
const undo = async ({ db, profile }) =>
  undoImport(db, profile.id, await lastImport.read(db, profile.id));
const edit = ({ db }, reading, changes) =>
  commit(db, (trx) => readingTable.put(trx, [revise(READING_PARTS, reading, changes)]));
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
  await bringIn(logbook, FILE);
  stop();
  expect((await stored(logbook)).map(({ source }) => source)).toEqual(Array(3).fill('import'));
  expect(await lastImport.read(logbook.db, logbook.profile.id)).toMatchObject({ count: 3 });
  expect(heard).not.toHaveBeenCalled();
});

describe('importing again', () => {
  test('adds nothing, even after a flight or in the other unit', async () => {
    const logbook = await testLogbook();
    await bringIn(logbook, FILE);
    travelTo('Asia/Kolkata');
    expect(await findingsOf(logbook, FILE)).toMatchObject({ toAdd: [], alreadyThere: 3 });
    const inMmol = 'Date,mmol/L\n2026-05-18T07:10:45Z,5.8\n2026-05-18T07:10:50Z,5.9';
    expect(briefsOf(await findingsOf(logbook, inMmol))).toEqual(['2026-05-18 12:40 106.2']);
  });

  test('asks nothing twice, and adds the rows that were added or mended', async () => {
    const logbook = await testLogbook();
    const sheet =
      'Date,Time,Mine,When\n01/11/2026,7:30,101,Fasting\n01/11/2026,2:30,181,After lunch\n02/11/2026,night,150,Bedtime';
    await bringIn(logbook, sheet, { Mine: 'glucose.mgdl', dayOrder: 'dayFirst', half: 'other' });
    const later = `${sheet.replace('night', '22:00')}\n03/11/2026,3:00,160,After lunch`;
    const { asked, findings } = await previewOf(later, {}, logbook);
    expect(asked).toEqual([]);
    expect(briefsOf(findings)).toEqual([
      '2026-11-02 22:00 150 | Bedtime',
      '2026-11-03 15:00 160 | After lunch',
    ]);
  });

  test('believes the file over an earlier answer, and remembers no year', async () => {
    const logbook = await testLogbook();
    await bringIn(logbook, 'Date,Sugar\n01/02,24', {
      dayOrder: 'dayFirst',
      year: 'in2025',
      unit: 'mmol/L',
    });
    const next = 'Date,Sugar\n02/14,104\n02/15,24';
    expect((await previewOf(next, {}, logbook)).open).toEqual(['year']);
    expect(briefsOf(await findingsOf(logbook, next, { year: 'in2026' }))).toEqual([
      '2026-02-14 12:00 104',
      '2026-02-15 12:00 24',
    ]);
  });

  test('leaves alone what was edited or deleted in the app, unless it is wanted back', async () => {
    const logbook = await testLogbook();
    await bringIn(logbook, FILE);
    const [first, second, third] = await stored(logbook);
    await edit(logbook, first, { values: { mgdl: 140 } });
    await edit(logbook, second, { takenAt: '2025-01-01T08:00:00.000+00:00' });
    await deleteReading(logbook.db, logbook.profile.id, third.id);
    expect(await findingsOf(logbook, FILE)).toMatchObject({
      toAdd: [],
      alreadyThere: 2,
      deletedEarlier: 1,
    });
    expect(briefsOf(await bringIn(logbook, FILE, { deleted: 'yes' }))).toEqual([
      '2026-05-19 07:00 98',
    ]);
    expect(await stored(logbook)).toHaveLength(3);
  });

  test.each([
    ['value', '13:45,171', '13:45,117', '2026-05-18 13:45 117'],
    ['time', '13:45,171', '15:45,171', '2026-05-18 15:45 171'],
    ['date', '18/05/2026,13:45', '19/05/2026,13:45', '2026-05-19 13:45 171'],
  ])(
    'asks which is right when a %s was corrected in the sheet',
    async (_, wrong, right, reading) => {
      const logbook = await testLogbook();
      await bringIn(logbook, FILE);
      const before = (await stored(logbook)).map(inBrief);
      const text = FILE.replace(wrong, right);
      expect((await previewOf(text, {}, logbook)).open).toEqual(['corrected']);
      expect(await findingsOf(logbook, text, { corrected: 'logbook' })).toMatchObject({
        toAdd: [],
      });
      expect(await findingsOf(logbook, text, { corrected: 'both' })).toMatchObject({
        toAdd: [{}],
        toReplace: [],
      });

      await bringIn(logbook, text, { corrected: 'file' });
      expect((await stored(logbook)).map(inBrief)).toEqual([before[0], before[2], reading].sort());
      expect(await findingsOf(logbook, text)).toMatchObject({ toAdd: [] });
      await undo(logbook);
      expect((await stored(logbook)).map(inBrief)).toEqual(before);
    },
  );

  test('notices that PM was added to every time', async () => {
    const logbook = await testLogbook();
    await bringIn(logbook, 'Date,Time,Sugar\n18/05/2026,7:10,104', { half: 'written' });
    const { open } = await previewOf('Date,Time,Sugar\n18/05/2026,7:10 PM,104', {}, logbook);
    expect(open).toEqual(['corrected']);
  });

  test('does not take another meter’s readings for corrections', async () => {
    const logbook = await testLogbook();
    await bringIn(logbook, FILE);
    const other = 'Timestamp,Glucose\n2026-05-18 07:10,111\n2026-05-18 09:00,171';
    expect((await findingsOf(logbook, other)).toAdd).toHaveLength(2);
  });

  test('knows the readings that the first release imported, whose ids were random', async () => {
    const old = (takenAt, mgdl) =>
      aReading({ takenAt, values: { mgdl }, source: 'import', sourceId: 'a1' });
    const readings = [
      old('2026-05-18T07:10:00Z', 104),
      old('2026-05-18T13:45:00Z', 171),
      old('2026-05-19T07:00:00Z', 98),
    ];
    expect(await findingsOf(await testLogbook({ readings }), FILE)).toMatchObject({
      toAdd: [],
      alreadyThere: 3,
    });
    readings[1].takenAt = '2026-05-18T01:45:00.000+00:00';
    expect((await previewOf(FILE, {}, await testLogbook({ readings }))).open).toEqual([
      'corrected',
    ]);
  });

  test('gives a reading the same id in every release', async () => {
    const logbook = await testLogbook({ profiles: [aProfile({ id: 'asha' })] });
    expect((await findingsOf(logbook, FILE)).toAdd[0].id).toBe(
      '76a26629-efb9-5e71-882a-4d922421ca40',
    );
  });
});

test('a row without a time is the reading of that day that was typed here too', async () => {
  const typed = (time, mgdl, context) =>
    aReading({ takenAt: `2026-05-18T${time}:00Z`, values: { mgdl }, context });
  const logbook = await testLogbook({
    readings: [typed('06:12', 104, 'fasting'), typed('15:02', 171, 'random')],
  });
  const text = 'Date,Bedtime,Fasting,After lunch\n18/05/2026,104,104,171';
  expect(briefsOf(await findingsOf(logbook, text))).toEqual(['2026-05-18 22:30 104 | Bedtime']);
});

test('another profile’s readings and answers do not count', async () => {
  const other = aProfile({ name: 'Other' });
  const logbook = await testLogbook({ profiles: [aProfile(), other] });
  const text = FILE.replace('Sugar', 'Mine');
  await bringIn({ ...logbook, profile: other }, text, { Mine: 'glucose.mgdl' });
  expect((await previewOf(text, {}, logbook)).open).toEqual(['Mine']);
  expect((await findingsOf(logbook, FILE)).toAdd).toHaveLength(3);
});

test('a preview that has gone stale adds nothing twice', async () => {
  const logbook = await testLogbook();
  const preview = await previewOf(FILE, {}, logbook);
  await bringIn(logbook, FILE);
  await importReadings(logbook.db, logbook.profile.id, preview.file, preview);
  expect(await stored(logbook)).toHaveLength(3);
});

test('a failure part of the way through saves nothing', async () => {
  const logbook = await testLogbook();
  const { db, profile } = logbook;
  const preview = await previewOf(FILE, {}, logbook);
  preview.findings.toAdd = randomReadings({ count: 2001 }).map((one) => ({
    id: one.id,
    entry: contentOf(one),
  }));
  preview.findings.toAdd[2000].entry.values = { mgdl: -1 };
  await expect(importReadings(db, profile.id, preview.file, preview)).rejects.toThrow(
    'possible range',
  );
  expect(await stored(logbook)).toEqual([]);
  expect(await lastImport.read(db, profile.id)).toBeUndefined();
});

test('Undo removes all of that import and no other, and the file can then come in again', async () => {
  const logbook = await testLogbook({ readings: [aReading({ takenAt: '2026-05-18T09:00:00Z' })] });
  await bringIn(logbook, 'Date,Time,Mine\n18/05/2026,16:00,150', { Mine: 'glucose.mgdl' });
  const before = await stored(logbook);
  const text = FILE.replace('Sugar', 'Mine');
  await bringIn(logbook, text);
  await edit(logbook, (await stored(logbook))[0], { takenAt: '2025-01-01T08:00:00.000+00:00' });
  expect(await undo(logbook)).toBe(3);
  expect(await stored(logbook)).toEqual(before);

  expect((await previewOf(text, {}, logbook)).open).toEqual(['Mine']);
  await bringIn(logbook, text, { Mine: 'glucose.mgdl' });
  expect(await stored(logbook)).toHaveLength(5);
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
        {
          type: 'cholesterol',
          values: { total: 201.084, ldl: 119.877, trig: 150, typedIn: 'mmol' },
        },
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
        expect((await findingsOf(original, text)).toAdd).toEqual([]);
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
      toAdd: [{ entry: { type: 'glucose' } }, { entry: { type: 'glucose' } }],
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
      toAdd: [{ entry: { takenAt: '2026-03-14T08:00:00.000+01:00', values: { mgdl: 126 } } }],
      unreadable: [{ line: 3, cause: 'Systolic must be higher than diastolic' }],
    });
  });
});
