import { aProfile, randomReadings } from '@test/logbooks';
import { BATCH_SIZE } from '@/shared/utils/batches';
import { addDays } from '@/shared/utils/days';

import { chooseBackup } from './support/backups';
import { chooseCsv } from './support/files';
import { closeAtEachWrite } from './support/interrupt';
import { fillReading } from './support/readings';
import { openWith } from './support/seed';
import { button, expect, shown, test } from './support/test';

test.describe.configure({ timeout: 10 * 60_000 });

// Long work is written in batches, and must be whole across them.
const ROWS = BATCH_SIZE + 100;

test('closing the page during Save leaves the reading or its draft, and saves none twice', async ({
  page,
}) => {
  const saved = [];
  await openWith(page);
  await closeAtEachWrite(page, {
    path: '/',
    async prepare(phone, round) {
      await fillReading(phone, { numbers: { 'Blood sugar': 100 + round } });
      return () => button(phone, 'Save').click();
    },
    confirmation: (phone) => shown(phone, 'Reading saved'),
    async check(query, round) {
      const rows = await query('select amount from readings order by amount');
      const amounts = rows.map(({ amount }) => amount);
      const finished = amounts.includes(100 + round);
      if (finished) saved.push(100 + round);
      expect(amounts).toEqual(saved);
      const drafts = await query(`select value from localState where key like 'readingDraft%'`);
      expect(drafts).toEqual(
        finished ? [] : [{ value: expect.stringContaining(`"${100 + round}"`) }],
      );
      return finished;
    },
  });
});

test('closing the page during a restore leaves the old logbook or the new one, whole', async ({
  page,
}) => {
  const logbooks = [100, ROWS].map((count) => randomReadings({ count, seed: count }));
  const idsOf = (readings) =>
    readings
      .map(({ id }) => id)
      .sort()
      .join();
  let current = 0;
  await openWith(page, { readings: logbooks[current] }, '/backup');
  await closeAtEachWrite(page, {
    path: '/backup',
    async prepare(phone) {
      const readings = logbooks[1 - current];
      const lists = { profiles: [aProfile()], readings, medicines: [], doseEvents: [] };
      await chooseBackup(phone, JSON.stringify({ version: 1, exportedAt: new Date(), ...lists }));
      await button(phone, 'Replace').waitFor();
      return () => button(phone, 'Replace').click();
    },
    confirmation: (phone) => shown(phone, 'Backup restored'),
    async check(query) {
      const before = current;
      current = logbooks.map(idsOf).indexOf(idsOf(await query('select id from readings')));
      expect(current).not.toBe(-1);
      return current !== before;
    },
  });
});

test('closing the page during an import adds all of the file or none of it', async ({ page }) => {
  let stored = 0;
  await openWith(page, {}, '/import');
  await closeAtEachWrite(page, {
    path: '/import',
    async prepare(phone, round) {
      const rows = Array.from(
        { length: ROWS },
        (_, row) =>
          `${addDays('2015-01-01', round * 50 + Math.floor(row / 42))} 08:${10 + (row % 42)},${90 + (row % 50)},walk`,
      );
      await chooseCsv(phone, ['Date,Glucose (mg/dL),Tags', ...rows].join('\n'));
      await button(phone, 'Continue').click();
      await expect(button(phone, 'Import')).toBeEnabled();
      return () => button(phone, 'Import').click();
    },
    confirmation: (phone) => shown(phone, 'readings imported').first(),
    async check(query) {
      const before = stored;
      [{ stored }] = await query('select count(*) as stored from readings');
      expect([before, before + ROWS]).toContain(stored);
      return stored > before;
    },
  });
});
