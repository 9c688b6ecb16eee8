import { checkAccess, findStoredTimes } from './support/access';
import { choosePin } from './support/firstLaunch';
import { databaseFile, installDatabase } from './support/seed';
import { button, expect, field, test } from './support/test';
import { FULL_LOGBOOK, settle, TOUR, visit } from './support/tour';

// The 12-hour clock takes more room, and gives away a time that is shown as it is stored.
test.use({ locale: 'en-US' });

let fullLogbook;

for (const [name, stop] of Object.entries(TOUR)) {
  test(`${name} can be read by everyone, and makes no outside request`, async ({ page, site }) => {
    const origins = new Set();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    await installDatabase(page, await (fullLogbook ??= databaseFile(FULL_LOGBOOK)));
    await visit(page, stop);
    expect.soft(await page.evaluate(findStoredTimes)).toEqual([]);
    await checkAccess(page, name);
    // Inline data has the origin "null".
    origins.delete('null');
    expect([...origins]).toEqual([site.url]);
  });
}

test('first launch, the empty tabs and the lock can be read by everyone', async ({ page }) => {
  test.slow();
  const check = async (name) => {
    await settle(page);
    await checkAccess(page, name);
  };
  await page.goto('/');
  await check('first disclaimer');
  await button(page, 'Accept').click();
  await field(page, 'Profile name').fill('Test');
  await check('first name');
  await button(page, 'Continue').click();
  await check('first units');
  await button(page, 'Continue').click();
  await check('first PIN');
  await choosePin(page, '2580');
  for (const tab of ['Home', 'History', 'Charts', 'Medicines']) {
    await button(page, tab).click();
    await check(`empty ${tab}`);
  }
  await page.reload();
  await check('lock');
});
