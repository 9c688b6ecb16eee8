import { randomReadings } from '@test/logbooks';

import { checkAccess } from './support/access';
import { closeAtEachWrite } from './support/interrupt';
import { logReading } from './support/readings';
import { openWith, readDatabase } from './support/seed';
import { signIn, test, upToDate } from './support/sync';
import { button, expect, shown } from './support/test';

const idsOf = (readings) => readings.map(({ id }) => id).sort();

/** Keeps the phone's sync requests waiting, so that a test can choose when they are answered. */
async function gateSync(context) {
  let gate = Promise.resolve();
  let open;
  await context.route('**/sync', async (route) => {
    if (route.request().method() === 'POST') await gate;
    await route.continue();
  });
  return {
    close: () => void (gate = new Promise((resolve) => (open = resolve))),
    open: () => open(),
  };
}

test('closing the page during a sync loses nothing on the phone or in the cloud', async ({
  page,
  context,
  cloud,
}) => {
  test.setTimeout(10 * 60_000);
  const EACH = 150;
  const gate = await gateSync(context);
  let total = EACH;
  async function catchUp(phone) {
    gate.open();
    await upToDate(phone);
    const stored = await (await readDatabase(phone))('select id from readings');
    expect(stored).toHaveLength(total);
    expect(idsOf(stored)).toEqual(idsOf((await cloud.everything()).readings));
  }
  await openWith(page, { readings: randomReadings({ count: EACH, seed: 100 }) }, '/sync');
  await signIn(page);

  const last = await closeAtEachWrite(page, {
    path: '/sync',
    async prepare(phone, round) {
      if (round > 0) await catchUp(phone);
      gate.close();
      await cloud.sync({ readings: randomReadings({ count: EACH, seed: round }) });
      await button(phone, 'Back').click();
      await logReading(phone, { numbers: { 'Blood sugar': 301 + round } });
      total += EACH + 1;
      await button(phone, 'Settings').click();
      await button(phone, 'Sign-in and sync').click();
      await expect(shown(phone, 'Syncing…')).toBeVisible();
      return gate.open;
    },
    confirmation: (phone) => shown(phone, 'Up to date'),
    // The app syncs when it opens, and what it had stored is to be seen before that.
    whileClosed: gate.close,
    async check(query, round) {
      const typed = await query(`select id from readings where type = 'glucose' and amount > 300`);
      expect(typed).toHaveLength(round + 1);
      const [{ count }] = await query('select count(*) as count from readings');
      expect([total - EACH, total]).toContain(count);
      return count === total;
    },
  });
  await catchUp(last);
});

test('the sync screen can be read by everyone, signed out and in', async ({ page }) => {
  await openWith(page, {}, '/sync');
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  await checkAccess(page, 'sync signed out');
  await signIn(page);
  await checkAccess(page, 'sync signed in');
});
