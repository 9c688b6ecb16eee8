import { testLogbook } from '@test/database';
import { aReading } from '@test/logbooks';

import { countReadings, idsOfReadings, pageOfReadings } from './readingQueries';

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
];

describe('search', () => {
  const logbook = testLogbook({
    readings: [...NOTES.map((note) => aReading({ note })), aReading({ tags: ['Crème brûlée'] })],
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
  ])('%j finds %j', async (text, expected) => {
    const { db, profile } = await logbook;
    const { readings } = await pageOfReadings(db, profile, { text }, { limit: 99 });
    expect(readings.map(({ note, tags }) => note ?? tags[0])).toEqual(expected);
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
