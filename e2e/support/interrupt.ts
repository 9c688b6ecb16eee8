import { atRest } from './activity';
import { readDatabase } from './seed';
import { expect } from './test';

/** Runs in the page. The database gets so many more writes; the next is held, and all else dropped. */
function allowWrites(count: number) {
  const { activity } = window;
  let statement = '';
  activity.lets = ({ type, data }, send) => {
    if (activity.sendHeld) return false;
    statement = data.source ?? statement;
    const executes = type === 'run' || type === 'exec';
    const writes = executes && /^\s*(insert|replace|update|delete|commit)\b/i.test(statement);
    if (writes && count-- === 0) activity.sendHeld = send;
    return !activity.sendHeld;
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
 * Repeats some work, closing the page just as its first write to the database starts, then its
 * second, and so on, until a round gets as far as its confirmation. So every point at which the
 * work can be cut short is tried, however fast the machine is.
 *
 * `prepare` gets the app open at `path`, and gives the function that starts the work. `check` gets
 * what is stored once the app has been opened again, and says whether the work had finished.
 */
export async function closeAtEachWrite(page, work) {
  const { path, prepare, confirmation, whileClosed = () => {}, check } = work;
  const outcomes = [];
  for (let round = 0, cut = true; cut; round++) {
    const start = await prepare(page, round);
    await atRest(page);
    await page.evaluate(allowWrites, round);
    await start();
    const isCut = () => page.evaluate(() => window.activity.sendHeld !== undefined);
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
    await page.evaluate(() => window.activity.sendHeld?.());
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
  // The first round may close before anything is written. The second must have a write to undo.
  expect(outcomes.slice(0, 2), 'some rounds were cut short').toEqual([false, false]);
  expect(outcomes.at(-1), 'some rounds finished').toBe(true);
  return page;
}
