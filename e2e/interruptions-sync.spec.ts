import { randomReadings, seededRandom } from '@test/logbooks';

import { checkAccess } from './support/access';
import { closeAfter, durationOf, ROUNDS } from './support/interrupt';
import { logReading } from './support/readings';
import { openWith, readDatabase } from './support/seed';
import { signIn, test, upToDate } from './support/sync';
import { button, expect } from './support/test';

const idsOf = (readings) => readings.map(({ id }) => id).sort();

test('closing the page during a sync loses nothing on the phone or in the cloud', async ({
  page,
  cloud,
}) => {
  test.setTimeout(15 * 60_000);
  const random = seededRandom(4);
  const fromAnotherPhone = (seed) =>
    cloud.sync({ cursor: 0, readings: randomReadings({ count: 150, seed }) });
  await openWith(page, { readings: randomReadings({ count: 150, seed: 100 }) }, '/sync');
  const duration = await durationOf(() => signIn(page));

  for (let round = 0; round < ROUNDS; round++) {
    // Offline for the save, so that both sides have something new when the sync starts.
    await page
      .context()
      .route('**/sync', (route) =>
        route.request().isNavigationRequest() ? route.continue() : route.abort(),
      );
    await page.goto('/');
    await logReading(page, { numbers: { 'Blood sugar': 301 + round } });
    await fromAnotherPhone(round);
    await page.goto('/metadata.json');
    await page.context().unroute('**/sync');
    await Promise.all([
      page.waitForRequest((request) => request.method() === 'POST'),
      page.goto('/'),
    ]);

    let query;
    ({ page, query } = await closeAfter(page, random() ** 2 * Math.min(duration, 1000)));
    const typed = await query(`select id from readings where type = 'glucose' and amount > 300`);
    expect(typed).toHaveLength(round + 1);
  }

  await page.goto('/sync');
  await button(page, 'Sync').click();
  await expect
    .poll(async () => (await cloud.everything()).readings.length)
    .toBe(150 + ROUNDS * 151);
  await upToDate(page);
  const stored = await (await readDatabase(page))('select id from readings');
  expect(idsOf(stored)).toEqual(idsOf((await cloud.everything()).readings));
});

test('the sync screen can be read by everyone, signed out and in', async ({ page }) => {
  await openWith(page, {}, '/sync');
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  await checkAccess(page, 'sync signed out');
  await signIn(page);
  await checkAccess(page, 'sync signed in');
});
