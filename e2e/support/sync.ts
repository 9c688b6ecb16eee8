import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startBackend } from '../../server/test/support/backend';
import { PHONE } from './browser';
import { serveBuild } from './site';
import { button, expect, shown, test as plainTest } from './test';

/** Serves dist-sync/ with its placeholder addresses pointing at this backend. */
export async function serveSyncBuild(backend) {
  const folder = mkdtempSync(path.join(tmpdir(), 'logbook-site-'));
  cpSync('dist-sync', folder, { recursive: true });
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!name.endsWith('.js')) continue;
    const file = path.join(folder, name);
    const script = readFileSync(file, 'utf8')
      .replaceAll('http://server.invalid', backend.url())
      .replaceAll('http://provider.invalid', backend.provider.url);
    writeFileSync(file, script);
  }
  const site = await serveBuild(folder);
  return {
    url: site.url,
    close() {
      site.close();
      rmSync(folder, { recursive: true });
    },
  };
}

/**
 * Like the plain `test`, on the build that has a server. `cloud` is this test's own account as the
 * API sees it, and `secondPhone` a page in another browser context.
 */
export const test = plainTest.extend({
  backend: [
    async ({ browserName: _ }, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  site: [
    async ({ backend }, provide) => {
      const site = await serveSyncBuild(backend);
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  cloud: [
    async ({ backend }, provide) => {
      backend.provider.person = `asha.${randomUUID().slice(0, 8)}`;
      await provide(await backend.signIn(backend.provider.person));
    },
    { auto: true },
  ],
  secondPhone: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({ ...PHONE, baseURL });
    await provide(await context.newPage());
    await context.close();
  },
});

export const upToDate = (page, options = {}) =>
  expect(shown(page, 'Up to date')).toBeVisible(options);

/** On the sync screen: signs in, and waits for the first sync. */
export async function signIn(page) {
  await button(page, 'Sign in with Google').click();
  await expect(shown(page, 'Last sync:')).toBeVisible();
  await upToDate(page);
}

/** From a fresh install to the Home of a profile that the account holds. */
export async function signInOnNewPhone(page) {
  await page.goto('/');
  await button(page, 'Accept').click();
  await button(page, 'Sign in with Google').click();
  await expect(button(page, 'Add reading')).toBeVisible();
}
