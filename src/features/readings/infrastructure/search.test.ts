import fc from 'fast-check';

import { testLogbook } from '@test/database';
import { aReading } from '@test/logbooks';
import { commit } from '@/shared/db/commit';
import { markDeleted } from '@/shared/records/record';
import { dayOf } from '@/shared/utils/days';
import { matcherFor } from '@/shared/utils/text';

import { countReadings, idsOfReadings, pageOfReadings } from './readingQueries';
import { readingTable } from './readingTable';
import { searchedYears, storeYearWords } from './yearWords';

const NOTES = [
  'Café',
  'сахар',
  'мой',
  '500 ml',
  '50% more',
  'a_b',
  'axb',
  'said "fine"',
  'didn’t walk',
  'थोड़ा चक्कर आया',
  'कल',
  'काल',
  'cake 🍰',
  'felt ❤️',
  'C:\\notes',
  'first line\nsecond line',
  'ещё раз',
  'ζάχαρο',
  'قبل الإِفْطار',
  'می\u200cروم',
  'סֻכָּר',
  'İlaç ılık',
  'हूँ',
];

describe('search', () => {
  const logbook = testLogbook({
    readings: [
      ...NOTES.map((note) => aReading({ note })),
      aReading({ tags: ['Crème brûlée'] }),
      aReading({ type: 'meal', values: { foodIds: ['white-rice', 'chapati', 'from-elsewhere'] } }),
    ],
  });

  test.each([
    ['cafe', ['Café']],
    ['CAFE\u0301', ['Café']],
    ['САХАР', ['сахар']],
    ['мои', []],
    ['50%', ['50% more']],
    ['%', ['50% more']],
    ['a_b', ['a_b']],
    ['"', ['said "fine"']],
    ["didn't", ['didn’t walk']],
    ["' or 1=1 --", []],
    ['\\', ['C:\\notes']],
    ['alk', ['didn’t walk']],
    ['चक्कर', ['थोड़ा चक्कर आया']],
    ['थो\u095cा', ['थोड़ा चक्कर आया']],
    ['कल', ['कल']],
    ['🍰', ['cake 🍰']],
    ['❤', ['felt ❤️']],
    [' second  first ', ['first line\nsecond line']],
    ['brulee', ['Crème brûlée']],
    ['еще', ['ещё раз']],
    ['ΖΑΧΑΡΟ', ['ζάχαρο']],
    ['الافطار', ['قبل الإِفْطار']],
    ['ميروم', ['می\u200cروم']],
    ['סכר', ['סֻכָּר']],
    ['थोडा', ['थोड़ा चक्कर आया']],
    ['चक्\u200dकर', ['थोड़ा चक्कर आया']],
    ['हूं', ['हूँ']],
    ['ilac ILIK', ['İlaç ılık']],
    ['white rice', ['meal']],
    ['रोटी', ['meal']],
    ['elsewhere', []],
  ])('%j finds %j', async (text, expected) => {
    const { db, profile } = await logbook;
    const { readings } = await pageOfReadings(db, profile, { text }, { limit: 99 });
    expect(readings.map(({ note, tags, type }) => note ?? tags[0] ?? type)).toEqual(expected);
  });
});

test.each([
  ['all', 1],
  ['any', 3],
  ['without', 1],
])('of readings tagged A, B, A+B and nothing, %s of A and B gives %i', async (match, count) => {
  const readings = [['A'], ['B'], ['A', 'B'], []].map((tags) => aReading({ tags }));
  const { db, profile } = await testLogbook({ readings });
  const filter = { tags: { match, names: ['a', 'B'] } };
  expect(await countReadings(db, profile, filter)).toBe(count);
  expect(await idsOfReadings(db, profile, filter)).toHaveLength(count);
  expect((await pageOfReadings(db, profile, filter, { limit: 9 })).readings).toHaveLength(count);
});

test('a search over many years equals a naive one, whether or not their words are listed', async () => {
  const word = fc.constantFrom('rice', 'dal', 'walk', 'a b', 'Café');
  const day = fc.constantFrom(
    ...[2019, 2020, 2021, 2023, 2024].flatMap((year) => [`${year}-01-01`, `${year}-12-31`]),
  );
  const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
  const words = fc.array(word, { minLength: 1, maxLength: 2 }).map((some) => some.join(' '));
  const write = fc.record({ row: fc.nat(5), day, note: maybe(words), listed: fc.boolean() });
  const search = fc.record({
    text: words.map((text) => text.slice(1)),
    from: maybe(day),
    to: maybe(day),
  });
  const { db, profile } = await testLogbook();
  const stored = new Map();

  await fc.assert(
    fc.asyncProperty(write, search, async ({ row, day: itsDay, note, listed }, filter) => {
      const reading = aReading({ id: `r${row}`, takenAt: `${itsDay}T0${row}:00:00Z`, note });
      stored.set(row, reading);
      await commit(db, (trx) => readingTable.put(trx, [reading]));
      if (listed) await storeYearWords(db);

      const { text, from = '', to = '9' } = filter;
      const expected = [...stored.values()]
        .filter((one) => matcherFor(text)(one.note ?? ''))
        .filter(({ takenAt }) => dayOf(takenAt) >= from && dayOf(takenAt) <= to)
        .sort((a, b) => (a.takenAt < b.takenAt ? 1 : -1));
      const first = await pageOfReadings(db, profile, filter, { limit: 2 });
      const rest =
        first.next && (await pageOfReadings(db, profile, filter, { limit: 9, after: first.next }));
      expect([...first.readings, ...(rest?.readings ?? [])]).toEqual(expected);
    }),
    { numRuns: 300 },
  );
});

test('a search passes over the years that lack a word, and no deleted word is kept', async () => {
  const readings = ['rice', 'dal', 'dal', 'rice'].map((note, index) =>
    aReading({ note, takenAt: `${2020 + index}-06-01T08:00:00Z` }),
  );
  const { db, profile, file } = await testLogbook({ readings });
  expect(await searchedYears(db, profile.id, { text: 'ric' })).toEqual([
    { text: 'ric', from: '', to: '2020-12-31' },
    { text: 'ric', from: '2023-01-01' },
  ]);
  await commit(db, (trx) => readingTable.put(trx, readings.slice(1, 3).map(markDeleted)));
  expect(await file.getAllAsync('select distinct words from yearWords')).toEqual([
    { words: 'rice' },
  ]);
});
