import fc from 'fast-check';

import { testLogbook } from '@test/database';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { commit } from '@/shared/db/commit';
import { markDeleted } from '@/shared/records/record';
import { dayOf } from '@/shared/utils/days';
import { foldForSearch } from '@/shared/utils/text';

import { categoryOf, dangerOf, factsOf, standingOf } from '../domain/assess';
import { CATEGORIES } from '../domain/category';
import { CONTEXTS, READING_TYPES } from '../domain/reading';
import { hasTag } from '../domain/tags';
import { recentReadings } from './habitQueries';
import { amountToCompare, insulinKinds } from './insulinQueries';
import { countReadings, futureReading, latestReadings, pageOfReadings } from './readingQueries';
import { readingTable } from './readingTable';
import { summarise } from './summaryQueries';
import { carriersOf, listTags } from './tagQueries';

const profile = aProfile({
  targets: {
    ...aProfile().targets,
    glucoseTwoHourMax: 115.2,
    glucoseBedtimeMax: 150,
    weightGoal: 73,
  },
});
const other = aProfile({ name: 'Other' });
const readings = randomReadings({ count: 600, lastDay: '2026-03-01' });
const seeded = () =>
  testLogbook({
    profiles: [profile, other],
    readings: [
      ...readings,
      ...randomReadings({ count: 200, seed: 2, profileId: other.id, lastDay: '2026-03-01' }),
    ],
  });

const some = (values) =>
  fc.option(fc.uniqueArray(fc.constantFrom(...values), { maxLength: 3 }), {
    nil: undefined,
    freq: 2,
  });
const maybe = (...values) => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
const filters = fc.record(
  {
    types: some(['glucose', 'bp', 'water', 'weight']),
    contexts: some(Object.keys(CONTEXTS)),
    categories: some(Object.keys(CATEGORIES)),
    tags: fc.record({
      match: fc.constantFrom('any', 'all', 'without'),
      names: fc.subarray(['ATE OUT', 'exercise', 'त्योहार']),
      also: maybe(['stress'], ['Exercise', 'ate out']),
    }),
    text: maybe('cafe', 'WALK dal', '50%', 'ate'),
    hasNote: fc.boolean(),
    critical: maybe(true, false, false),
    from: maybe('2026-01-20'),
    to: maybe('2026-02-20'),
  },
  { requiredKeys: [] },
);

function passes(reading, { types, contexts, categories, tags, text, hasNote, critical, from, to }) {
  const carried = tags?.names.map((name) => hasTag(reading.tags, name)) ?? [];
  const words = foldForSearch([reading.note, ...reading.tags].join('\n'));
  return (
    (!types?.length || types.includes(reading.type)) &&
    (!contexts?.length ||
      (reading.type === 'glucose' && contexts.includes(reading.context ?? 'random'))) &&
    (!categories?.length || categories.includes(categoryOf(reading, profile.targets))) &&
    (carried.length === 0 ||
      {
        any: carried.includes(true),
        all: !carried.includes(false),
        without: !carried.includes(true),
      }[tags.match]) &&
    (tags?.also ?? []).every((name) => hasTag(reading.tags, name)) &&
    (!text ||
      foldForSearch(text)
        .split(' ')
        .every((word) => words.includes(word))) &&
    (!hasNote || reading.note) &&
    (!critical || dangerOf(reading)) &&
    (!from || dayOf(reading.takenAt) >= from) &&
    (!to || dayOf(reading.takenAt) <= to)
  );
}

test('pages and counts equal a naive filter', async () => {
  const { db } = await seeded();
  await fc.assert(
    fc.asyncProperty(filters, fc.boolean(), async (filter, oldestFirst) => {
      const expected = readings.filter((reading) => passes(reading, filter)).map(({ id }) => id);
      const found = [];
      let after;
      do {
        const page = await pageOfReadings(db, profile, filter, { limit: 23, after, oldestFirst });
        found.push(...page.readings.map(({ id }) => id));
        after = page.next;
      } while (after);
      expect(oldestFirst ? found : found.reverse()).toEqual(expected);
      expect(await countReadings(db, profile, filter)).toBe(expected.length);
    }),
    { numRuns: 200 },
  );
});

test.each(READING_TYPES)('the figures of %s equal a naive calculation', async (type) => {
  const { db } = await seeded();
  const own = readings.filter((reading) => reading.type === type);
  const tally = (names) =>
    names.reduce(
      (counts, name) => (name ? { ...counts, [name]: (counts[name] ?? 0) + 1 } : counts),
      {},
    );
  const facts = own.map(factsOf).filter(({ amount }) => amount !== undefined);
  const sorted = facts.sort((a, b) => a.amount - b.amount || a.secondAmount - b.secondAmount);
  const mean = facts.reduce((sum, { amount }) => sum + amount, 0) / facts.length;
  const variance =
    facts.reduce((sum, { amount }) => sum + (amount - mean) ** 2, 0) / (facts.length - 1);

  const { count, categories, standings, numbers } = await summarise(db, profile, type, {});
  expect(count).toBe(own.length);
  expect(categories).toEqual(tally(own.map((reading) => categoryOf(reading, profile.targets))));
  expect(standings).toEqual({
    below: 0,
    within: 0,
    above: 0,
    ...tally(own.map((reading) => standingOf(reading, profile.targets))),
  });
  expect(numbers.average.amount).toBeCloseTo(mean, 8);
  expect(numbers.deviation).toBeCloseTo(Math.sqrt(variance), 6);
  expect(sorted[0]).toMatchObject(numbers.lowest);
  expect(sorted.at(-1)).toMatchObject(numbers.highest);
});

test('no everyday query scans the readings table', async () => {
  const { db, file } = await seeded();
  const run = jest.spyOn(file, 'getAllAsync');
  const week = { from: '2026-02-01', to: '2026-02-07' };
  const tags = { match: 'any', names: ['ate out', 'stress'] };
  for (const filter of [
    {},
    week,
    { types: ['bp'] },
    { types: ['bp', 'water'] },
    { tags },
    { hasNote: true },
  ]) {
    const { next } = await pageOfReadings(db, profile, filter, { limit: 5 });
    await pageOfReadings(db, profile, filter, { limit: 5, after: next });
    await summarise(db, profile, 'glucose', { ...filter, ...week });
  }
  await latestReadings(db, profile.id);
  await futureReading(db, profile.id);
  await recentReadings(db, profile, '2030-01-01');
  await insulinKinds(db, profile);
  await amountToCompare(db, profile, 'Rapid', 400);
  await carriersOf(db, profile.id, ['exercise']);
  await listTags(db, profile.id);
  await readingTable.find(db, [readings[0].id]);

  for (const [source, parameters] of [...run.mock.calls]) {
    const plan = await file.getAllAsync(`explain query plan ${source}`, parameters);
    expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
      /SCAN (readings|sameDay|tagged|readingTags)/,
    );
  }
});

test('a reading dated in the future is never the latest', async () => {
  const inMinutes = (minutes) =>
    aReading({ takenAt: new Date(Date.now() + minutes * 60_000).toISOString() });
  const [old, soon, later, years] = [-60 * 24 * 9, 4, 30, 60 * 24 * 3650].map(inMinutes);
  const after = async (...readings) => {
    const { db } = await testLogbook({ readings });
    return [await latestReadings(db, profile.id), await futureReading(db, profile.id)];
  };
  expect(await after(old, later, years)).toEqual([[old], years]);
  expect(await after(later)).toEqual([[], later]);
  expect(await after(old, soon)).toEqual([[soon], undefined]);
});

test('the latest reading is the last one taken, also after a flight across the date line', async () => {
  const inAuckland = aReading({ takenAt: '2026-03-06T09:00:00+13:00' });
  const inHonolulu = aReading({ takenAt: '2026-03-05T21:00:00-10:00' });
  const { db } = await testLogbook({ readings: [inHonolulu, inAuckland] });
  expect(await latestReadings(db, profile.id)).toEqual([inHonolulu]);
});

test('water is judged by the day’s total', async () => {
  const glass = (takenAt, ml) => aReading({ type: 'water', takenAt, values: { ml } });
  const { db } = await testLogbook({
    readings: [
      glass('2026-03-04T09:00:00Z', 1900),
      glass('2026-03-05T09:00:00Z', 1500),
      glass('2026-03-05T15:00:00Z', 500),
    ],
  });
  const page = await pageOfReadings(db, profile, {}, { limit: 9 });
  expect(page.readings.map((reading) => categoryOf(reading, profile.targets))).toEqual([
    'goalReached',
    'goalReached',
    'belowGoal',
  ]);
});

test('tag counts follow edits and deletions', async () => {
  const [first, second] = [aReading({ tags: ['Walk', 'x'] }), aReading({ tags: ['Walk'] })];
  const { db } = await testLogbook({ readings: [first, second] });
  await commit(db, (trx) =>
    readingTable.put(trx, [{ ...first, tags: ['Walk', 'y'] }, markDeleted(second)]),
  );
  expect((await listTags(db, profile.id)).map(({ name, uses }) => [name, uses])).toEqual([
    ['Walk', 1],
    ['y', 1],
  ]);
});
