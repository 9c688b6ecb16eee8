import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo, randomReadings } from '@test/logbooks';
import fc from 'fast-check';
import Papa from 'papaparse';

import { cleanTag, tidyTags } from '@/features/readings/domain/tags';
import { localDay } from '@/shared/utils/days';

import { csvLines, CSV_HEADER, splitList, withoutFormulaGuard } from '../domain/csvFormat';
import { filterOf, startingChoices } from '../domain/exportChoices';
import { csvPieces } from './csvPieces';
import { loadExtent } from './loadExtent';

const rowsOf = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

async function exported(contents, filter = {}, includeNotes = true) {
  const { db, profile } = await testLogbook(contents);
  return (await csvPieces(db, profile, filter, { includeNotes })).join('');
}

test('a row gives the value in the person’s unit, then what is stored', async () => {
  const text = await exported({
    profiles: [aProfile({ unitGlucose: 'mmol' })],
    readings: [
      aReading({
        takenAt: '2026-03-05T00:15:07.250+05:30',
        values: { mgdl: 199 },
        context: 'afterMeal',
        meal: 'dinner',
        hoursAfter: 2,
        note: 'खाली पेट, "ok"',
        tags: ['walk', 'late, heavy'],
      }),
      aReading({
        type: 'bp',
        takenAt: '2026-03-06T07:00:00-08:00',
        values: { sys: 135, dia: 85, pulse: 72 },
      }),
      aReading({ takenAt: '2026-03-07T07:00:00Z', values: { offScale: 'HI' } }),
    ],
  });
  expect(text.startsWith('\ufefftype,date,time,value,unit,')).toBe(true);
  expect(text.split('\r\n').slice(1)).toEqual([
    'Blood sugar,2026-03-05,00:15,11.1,mmol/L,,,Elevated,After meal,Dinner,2,"खाली पेट, ""ok""","walk; late, heavy",,,,,,199,mg/dL,7250,UTC+05:30',
    'Blood pressure,2026-03-06,07:00,135,mmHg,85,72,Stage 1,,,,,,,,,,,135,mmHg,0,UTC-08:00',
    'Blood sugar,2026-03-07,07:00,HI,mmol/L,,,High,,,,,,,,,,,,mg/dL,0,UTC+00:00',
    '',
  ]);
});

const startingFilter = (request, today) => filterOf(startingChoices(request, today), today);

test.each([700, 2001])('%i readings, the last one today, give as many rows', async (count) => {
  const readings = randomReadings({ count, lastDay: localDay() });
  const rows = rowsOf(await exported({ readings }, startingFilter({ days: 365 }, localDay())));
  expect(rows.map(({ date, time }) => `${date}T${time}`)).toEqual(
    readings.map(({ takenAt }) => takenAt.slice(0, 16)),
  );
});

test('filtered to Fasting, 90 and 100 give 2 rows and an average of 95', async () => {
  const sugar = (days, mgdl, context) =>
    aReading({ takenAt: daysAgo(days), values: { mgdl }, context });
  const readings = [sugar(3, 90, 'fasting'), sugar(2, 100, 'fasting'), sugar(1, 180, 'afterMeal')];
  const filter = { contexts: ['fasting'] };
  const { db, profile } = await testLogbook({ readings });
  expect(await loadExtent(db, profile, filter)).toEqual({ count: 2, averageSugar: 95 });
  expect(rowsOf(await exported({ readings }, filter)).map(({ value }) => value)).toEqual([
    '90',
    '100',
  ]);
});

test('with notes off, and for another profile, no note leaves', async () => {
  const other = aProfile({ name: 'Other' });
  const contents = {
    profiles: [aProfile(), other],
    readings: [aReading({ note: 'private' }), aReading({ profileId: other.id, note: 'theirs' })],
  };
  expect(rowsOf(await exported(contents)).map(({ note }) => note)).toEqual(['private']);
  expect(await exported(contents, {}, false)).not.toMatch(/private|theirs/);
});

test.each(['=1+1', '+1', '-1', '@me', "'quoted", '\ttab', '\rreturn', '=two\nlines'])(
  'text that starts like %j cannot run as a formula',
  (note) => {
    const [row] = rowsOf(CSV_HEADER + csvLines([aReading({ note })], aProfile()));
    expect(row.note).toBe(`'${note}`);
    expect(withoutFormulaGuard(row.note)).toBe(note);
  },
);

test('any tags can be told apart again', () => {
  const tag = fc.string({ unit: fc.constantFrom(...'a;\\,"= \'é'), maxLength: 6 }).map(cleanTag);
  fc.assert(
    fc.property(fc.array(tag, { maxLength: 5 }), (tags) => {
      const [row] = rowsOf(CSV_HEADER + csvLines([aReading({ tags })], aProfile()));
      expect(splitList(withoutFormulaGuard(row.tags))).toEqual(tidyTags(tags));
    }),
  );
});

test('a request from the address bar is checked', () => {
  expect(startingFilter({ days: '7', to: '2026-03-07', type: 'bp' }, '2026-06-30')).toEqual({
    from: '2026-03-01',
    to: '2026-03-07',
    types: ['bp'],
  });
  expect(
    startingFilter({ days: '1e9', from: '0001-01-01', to: '2026-02-30', type: 'x' }, '2026-06-30'),
  ).toEqual({
    from: '2026-06-01',
    to: '2026-06-30',
  });
});
