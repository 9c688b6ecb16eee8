import fc from 'fast-check';

import { sensorReadings } from '@test/chartLogbooks';
import { testLogbook } from '@test/database';
import { aProfile } from '@test/logbooks';
import { profileTable } from '@/features/profiles/infrastructure/profileTable';
import { commit } from '@/shared/db/commit';
import { markDeleted } from '@/shared/records/record';

import { keepDigests } from '../application/keepDigests';
import { categoryOf } from '../domain/assess';
import { readingTable } from './readingTable';
import { storeSubtotals } from './storeSubtotals';
import { summarise } from './summaryQueries';

const SENSOR = sensorReadings({ days: 3, perDay: 50, lastDay: '2026-03-10' });
const countOf = async (file, table) =>
  (await file.getAllAsync(`select count(*) as n from ${table}`))[0].n;

const someReading = fc.nat(SENSOR.length - 1);
const step = fc.oneof(
  fc.record({
    edit: someReading,
    values: fc.constantFrom({ mgdl: 45 }, { mgdl: 410 }, { offScale: 'HI' }),
  }),
  fc.record({ edit: someReading, context: fc.constant('fasting') }),
  fc.record({
    edit: someReading,
    takenAt: fc.constantFrom('2026-03-08T09:00:00.000+05:30', '2026-03-01T09:00:00.000+00:00'),
  }),
  fc.record({ edit: someReading, tags: fc.constant(['walk']) }),
  fc.record({ remove: fc.array(someReading, { maxLength: 8 }) }),
  fc.record({ glucosePostMax: fc.constantFrom(120, 180) }),
  fc.constant({ store: true }),
);

test('figures are right after any writes and targets, whenever the subtotals were last stored', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), async (steps) => {
      let { db, profile } = await testLogbook({ readings: SENSOR });
      const live = new Map(SENSOR.map((reading) => [reading.id, reading]));
      for (const { edit, remove, glucosePostMax, store, ...changes } of steps) {
        if (store) await storeSubtotals(db);
        if (edit !== undefined) {
          const edited = { ...SENSOR[edit], ...changes };
          live.set(edited.id, edited);
          await commit(db, (trx) => readingTable.put(trx, [edited]));
        }
        if (remove) {
          remove.forEach((index) => live.delete(SENSOR[index].id));
          await commit(db, (trx) =>
            readingTable.put(
              trx,
              remove.map((index) => markDeleted(SENSOR[index])),
            ),
          );
        }
        if (glucosePostMax) {
          profile = { ...profile, targets: { ...profile.targets, glucosePostMax } };
          await commit(db, (trx) => profileTable.put(trx, [profile]));
        }

        const categories = {};
        for (const reading of live.values()) {
          const category = categoryOf(reading, profile.targets);
          categories[category] = (categories[category] ?? 0) + 1;
        }
        const numbers = [...live.values()].flatMap(({ values }) => values.mgdl ?? []);
        const summary = await summarise(db, profile, 'glucose', {});
        expect(summary.categories).toEqual(categories);
        expect(summary.numbers).toMatchObject({
          sum: numbers.reduce((sum, mgdl) => sum + mgdl),
          lowest: { amount: Math.min(...numbers) },
          highest: { amount: Math.max(...numbers) },
        });
      }
    }),
    { numRuns: 15, seed: 18 },
  );
});

test('a crowded day is read from its subtotals, which follow a commit by themselves', async () => {
  const { db, profile, file } = await testLogbook();
  const stop = keepDigests(db);
  await commit(db, (trx) => readingTable.put(trx, SENSOR));
  while ((await db.connection().execute(() => countOf(file, 'daySubtotals'))) === 0);
  stop();

  await file.execAsync('update daySubtotals set count = 2 * count');
  expect((await summarise(db, profile, 'glucose', { from: '2026-03-10' })).count).toBe(100);
});

test('an ordinary day stores no subtotals, and a deleted profile leaves none behind', async () => {
  const { db, file } = await testLogbook({ readings: SENSOR.slice(2) });
  expect(await file.getAllAsync('select distinct day from daySubtotals order by day')).toEqual([
    { day: '2026-03-09' },
    { day: '2026-03-10' },
  ]);
  await commit(db, (trx) => profileTable.put(trx, [markDeleted(aProfile())]));
  expect([await countOf(file, 'daySubtotals'), await countOf(file, 'readingDays')]).toEqual([0, 0]);
});
