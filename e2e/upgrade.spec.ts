import { readFileSync } from 'node:fs';

import { NOW, ZONE } from '@test/householdLines';

import { startFromDump } from '../server/test/support/dumps';
import { enterPin } from './support/firstLaunch';
import { installDatabase } from './support/seed';
import { serveSyncBuild, upToDate } from './support/sync';
import { button, expect, field, shown, test as plainTest } from './support/test';

const fixture = (name) => readFileSync(`test/fixtures/version1/household/${name}`);

const test = plainTest.extend({
  backend: async ({ browserName: _ }, provide) => {
    const backend = await startFromDump('version1-household.sql');
    await provide(backend);
    await backend.stop();
  },
  baseURL: async ({ backend }, provide) => {
    const site = await serveSyncBuild(backend);
    await provide(site.url);
    site.close();
  },
});

test.use({ timezoneId: ZONE });

test('a phone and a server of version 1 carry on where they left off', async ({
  page,
  backend,
}) => {
  await page.clock.setFixedTime(NOW);
  await installDatabase(page, fixture('logbook.db'));
  const { secureStorage, asyncStorage } = JSON.parse(fixture('phone.json'));
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    ...secureStorage,
    ...asyncStorage,
  });

  await page.goto('/sync');
  await upToDate(page);
  const { profiles, readings } = await (await backend.signIn('household')).everything();
  expect(profiles.flatMap(({ name }) => name ?? []).sort()).toEqual(['Asha', 'Mira', 'Ravi']);
  expect(readings.map(({ note }) => note)).toContain('Not sent yet');
  // The phone's 44, and one that another phone had sent.
  expect(readings.filter(({ deleted }) => !deleted)).toHaveLength(45);

  await button(page, 'Back').click();
  await button(page, 'Add reading').click();
  await expect(field(page, 'Note')).toHaveValue('Half writ');

  await page.goto('/history');
  await field(page, 'Search notes and tags').fill('other phone');
  await expect(shown(page, '128/78')).toBeVisible();

  await page.goto('/profiles');
  await page.getByRole('button', { name: /^Ravi/ }).click();
  await enterPin(page, '2468');
  await expect(shown(page, '185/110').first()).toBeVisible();
});
