import { atRest } from './activity';
import { readDatabase } from './seed';
import { expect } from './test';

/** Runs in the page. The database gets so many more writes, and then nothing at all. */
function allowWrites(count: number) {
  const { activity } = window;
  activity.lets = ({ data: { source = '' } }) => {
    const writes = /^\s*(insert|replace|update|delete|commit)\b/i.test(source);
    if (writes && count-- === 0) activity.cut = true;
    return !activity.cut;
  };
}

async function expectSound(query) {
  expect(await query('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await query('pragma foreign_key_check')).toEqual([]);
  const [{ carried, indexed }] = await query(`
    select (select total(json_array_length(tags)) from readings) as carried,
           (select total(uses) from tagCounts) as indexed`);
  expect(indexed).toBe(carried);
}

/**
 * Repeats some work, closing the page before its first write to the database, then before its
 * second, and so on, until a round gets as far as its confirmation. So every point at which the
 * work can be cut short is tried, however fast the machine is.
 *
 * `prepare` gets the app open at `path`, and gives the function that starts the work. `check` gets
 * what is stored once the app has been opened again, and says whether the work had finished.
 */
export async function closeBeforeEachWrite(page, work) {
  const { path, prepare, confirmation, whileClosed = () => {}, check } = work;
  const outcomes = [];
  for (let round = 0, cut = true; cut; round++) {
    const start = await prepare(page, round);
    await atRest(page);
    await page.evaluate(allowWrites, round);
    await start();
    const isCut = () => page.evaluate(() => window.activity.cut === true);
    await expect
      .poll(async () => (await isCut()) || confirmation(page).isVisible(), {
        intervals: [50],
        timeout: 60_000,
      })
      .toBe(true);
    cut = await isCut();
    // A confirmation that was given too early has time to show.
    if (cut) await atRest(page);
    const confirmed = await confirmation(page).isVisible();
    await page.close();
    whileClosed();

    page = await page.context().newPage();
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    const query = await readDatabase(page);
    await expectSound(query);
    const finished = await check(query, round);
    if (confirmed) expect(finished, 'confirmed work is stored').toBe(true);
    outcomes.push(finished);
  }
  // The first round lets nothing be written, so it takes a second to show that writes are undone.
  expect(outcomes.slice(0, 2), 'some rounds were cut short').toEqual([false, false]);
  expect(outcomes.at(-1), 'some rounds finished').toBe(true);
  return page;
}
