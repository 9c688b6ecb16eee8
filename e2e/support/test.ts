import { expect, test as base } from '@playwright/test';

import { watchActivity } from './activity';
import { serveBuild } from './site';

export const test = base.extend({
  site: [
    async ({ browserName: _ }, provide) => {
      const site = await serveBuild();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  context: async ({ context }, provide) => {
    await context.addInitScript(watchActivity);
    await provide(context);
  },
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };

/** A row's name goes on after a semicolon with the line beneath its title. */
const titled = (title) => new RegExp(`^${title.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}($|; )`);

export const button = (scope, name) =>
  scope.getByRole('button', { name: typeof name === 'string' ? titled(name) : name });
export const choice = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });
/** Text on the screen that is showing; earlier screens stay in the page, hidden. */
export const shown = (scope, text, options = {}) =>
  scope.getByText(text, options).filter({ visible: true });
