import { readDatabase } from './seed';
import { button, expect } from './test';

export const ROUNDS = 25;

/**
 * Closes the page after a delay, opens the app afresh, and gives the new page with a way to query
 * what is stored. The file must be sound, and its tag index must agree with its readings.
 */
export async function closeAfter(page, delay: number) {
  const context = page.context();
  const { origin } = new URL(page.url());
  await new Promise((resolve) => setTimeout(resolve, delay));
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(origin);
  await expect(button(reopened, 'Add reading')).toBeVisible();
  const query = await readDatabase(reopened);
  expect(await query('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await query('pragma foreign_key_check')).toEqual([]);
  const [{ carried, indexed }] = await query(`
    select (select total(json_array_length(tags)) from readings) as carried,
           (select total(uses) from tagCounts) as indexed`);
  expect(indexed).toBe(carried);
  return { page: reopened, query };
}

/** How long the work takes when it is left alone, so that closing can fall anywhere within it. */
export async function durationOf(work: () => Promise<unknown>) {
  const start = Date.now();
  await work();
  return Date.now() - start;
}
