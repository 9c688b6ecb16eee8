import { aProfile, randomReadings, seededRandom } from '@test/logbooks';
import { addDays } from '@/shared/utils/days';

import { chooseBackup } from './support/backups';
import { chooseCsv } from './support/files';
import { closeAfter, durationOf, ROUNDS } from './support/interrupt';
import { fillReading } from './support/readings';
import { openWith } from './support/seed';
import { button, expect, shown, test } from './support/test';

test.describe.configure({ timeout: 15 * 60_000 });

const note = (test, outcomes) =>
  console.log(`${test}: ${outcomes.filter(Boolean).length} of ${outcomes.length} had finished`);

test('closing the page during Save loses no confirmed reading and saves none twice', async ({
  page,
}) => {
  const random = seededRandom(1);
  const saved = [];
  const outcomes = [];
  await openWith(page, {}, '/metadata.json');
  for (let round = 0; round < ROUNDS; round++) {
    const mgdl = 100 + round;
    await page.goto('/');
    await fillReading(page, { numbers: { 'Blood sugar': mgdl } });
    await page.waitForTimeout(300);
    let confirmed = false;
    shown(page, 'Reading saved')
      .waitFor()
      .then(
        () => (confirmed = true),
        () => {},
      );
    await button(page, 'Save').evaluate((element) => element.click());

    let query;
    ({ page, query } = await closeAfter(page, random() ** 2 * 600));
    const amounts = (await query('select amount from readings order by amount')).map(
      ({ amount }) => amount,
    );
    const drafts = await query(`select value from localState where key like 'readingDraft%'`);
    const finished = amounts.includes(mgdl);
    if (confirmed) expect(finished).toBe(true);
    if (finished) saved.push(mgdl);
    expect(amounts).toEqual(saved);
    if (finished) expect(drafts).toEqual([]);
    outcomes.push(finished);
  }
  note('Saves', outcomes);
});

test('closing the page during a restore leaves the old logbook or the new one, whole', async ({
  page,
}) => {
  const random = seededRandom(2);
  const logbooks = [1, 2].map((seed) => randomReadings({ count: 2100, seed }));
  const idsOf = (readings) =>
    readings
      .map(({ id }) => id)
      .sort()
      .join();
  async function startReplacing(readings) {
    await page.goto('/backup');
    const lists = { profiles: [aProfile()], readings, medicines: [], doseEvents: [] };
    await chooseBackup(page, JSON.stringify({ version: 1, exportedAt: new Date(), ...lists }));
    await button(page, 'Replace').click();
  }

  await openWith(page, { readings: logbooks[1] }, '/metadata.json');
  await startReplacing(logbooks[0]);
  const duration = await durationOf(() =>
    shown(page, 'Backup restored').waitFor({ timeout: 120_000 }),
  );
  let current = 0;
  const outcomes = [];
  for (let round = 0; round < ROUNDS; round++) {
    await startReplacing(logbooks[1 - current]);
    let query;
    ({ page, query } = await closeAfter(page, random() * duration * 1.6));
    const stored = logbooks.map(idsOf).indexOf(idsOf(await query('select id from readings')));
    expect(stored).not.toBe(-1);
    outcomes.push(stored !== current);
    current = stored;
  }
  note('Restores', outcomes);
});

test('closing the page during an import adds all of the file or none of it', async ({ page }) => {
  const ROWS = 2100;
  const random = seededRandom(3);
  async function startImporting(round: number) {
    const rows = Array.from(
      { length: ROWS },
      (_, row) =>
        `${addDays('2015-01-01', round * 50 + Math.floor(row / 42))} 08:${10 + (row % 42)},${90 + (row % 50)},walk`,
    );
    await page.goto('/import');
    await chooseCsv(page, ['Date,Glucose (mg/dL),Tags', ...rows].join('\n'));
    await expect(page.getByLabel(/^New: 2,?100$/)).toBeVisible();
    await button(page, 'Import').click();
  }

  await openWith(page, {}, '/metadata.json');
  await startImporting(0);
  const duration = await durationOf(() =>
    shown(page, 'readings imported').first().waitFor({ timeout: 120_000 }),
  );
  let before = ROWS;
  const outcomes = [];
  for (let round = 0; round < ROUNDS; round++) {
    await startImporting(round + 1);
    let query;
    ({ page, query } = await closeAfter(page, random() * duration * 1.6));
    const [{ count }] = await query('select count(*) as count from readings');
    expect([before, before + ROWS]).toContain(count);
    outcomes.push(count > before);
    before = count;
  }
  note('Imports', outcomes);
});
