import { aReading } from '@test/logbooks';

import { fillReading, save } from './support/readings';
import { openWith, readDatabase } from './support/seed';
import { button, expect, field, shown, test } from './support/test';

const readings = [aReading({ values: { mgdl: 96 } })];
const hero = (page, mgdl) => button(page, `Blood sugar ${mgdl} mg/dL. Edit`);
const storedAmounts = async (page) =>
  (await (await readDatabase(page))('select amount from readings')).map(({ amount }) => amount);

test('on a full disk Save says so, keeps what was typed, and works once there is room', async ({
  page,
  site,
}) => {
  await openWith(page, { readings });
  await expect(hero(page, 96)).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize: 1 });
  // The browser has set room aside for files that are open; a restart gives it up.
  await page.reload();
  await fillReading(page, { numbers: { 'Blood sugar': 143 }, note: 'after the wedding' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(field(page, 'Note')).toHaveValue('after the wedding');

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: site.url });
  await save(page);
  expect(await storedAmounts(page)).toEqual([96, 143]);
});

test('a second tab is told about the first, and opens once that is closed', async ({
  page,
  context,
}) => {
  await openWith(page, { readings });
  await expect(hero(page, 96)).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');
  await page.close();
  await button(second, 'Try again').click();
  await expect(hero(second, 96)).toBeVisible();
});

test('once Home is shown, the other screens open without a connection', async ({ page }) => {
  const scripts = [];
  page.on('request', (request) => /index-.*\.js$/.test(request.url()) && scripts.push(request));
  await openWith(page, { readings });
  await expect(hero(page, 96)).toBeVisible();
  await page.context().setOffline(true);
  await fillReading(page, { numbers: { 'Blood sugar': 143 } });
  await save(page);
  await button(page, 'History').click();
  await expect(field(page, 'Search notes and tags')).toBeVisible();
  expect(scripts).toHaveLength(1);
});

test('a reload in the middle of a long query still opens the logbook', async ({ page }) => {
  await openWith(page, { readings });
  await expect(hero(page, 96)).toBeVisible();
  await page
    .workers()
    .at(-1)
    .evaluate(
      () =>
        new Promise((started) =>
          setTimeout(() => {
            started();
            setTimeout(() => {
              for (;;);
            });
          }),
        ),
    );
  await page.reload();
  await expect(hero(page, 96)).toBeVisible({ timeout: 20_000 });
});

test('a database from a newer version is refused and left whole', async ({ page }) => {
  const also = (trx) =>
    trx.executeQuery({
      sql: 'pragma user_version = 99',
      parameters: [],
      query: { kind: 'RawNode' },
    });
  await openWith(page, { readings, also });
  await expect(page.getByRole('alert')).toContainText('newer version of the app');
  expect(await storedAmounts(page)).toEqual([96]);
});

test('a screen that crashes says so, and the rest of the app goes on', async ({ page }) => {
  const damaged = aReading({ type: 'water', values: { ml: 200 } });
  const also = (trx) =>
    trx.updateTable('readings').set({ type: 'unknown' }).where('id', '=', damaged.id).execute();
  await openWith(page, { readings: [...readings, damaged], also }, '/history');
  await expect(shown(page, 'This screen could not be shown')).toBeVisible();
  await button(page, 'Home').click();
  await expect(hero(page, 96)).toBeVisible();
});
