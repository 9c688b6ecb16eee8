import { aProfile, aReading } from '@test/logbooks';

import { enterPin, fillProfile, firstLaunch } from './support/firstLaunch';
import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

const EMPTY_HOME = 'No readings yet – tap + to add your first';
const owner = (page, name) => button(page, `${name}’s logbook. Switch profile`);

test('acceptance 1: a fresh install leads through the disclaimer to an empty Home', async ({
  page,
}) => {
  await page.goto('/');
  await expect(shown(page, 'A logbook, not a medical device')).toBeVisible();
  await button(page, 'Accept').click();
  await fillProfile(page, { name: 'Test' });
  await expect(shown(page, EMPTY_HOME)).toBeVisible();
  await page.reload();
  await expect(shown(page, EMPTY_HOME)).toBeVisible();
});

test('each step refuses bad input, and Back keeps the answers', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Accept').click();
  await field(page, 'Profile name').fill('   ');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Enter a name')).toBeVisible();
  await field(page, 'Profile name').fill('Asha');
  await button(page, 'Continue').click();
  await choice(page, 'mmol/L').click();
  await button(page, 'Continue').click();

  await enterPin(page, '123');
  await expect(shown(page, 'A PIN has 4 to 6 digits')).toBeVisible();
  await enterPin(page, '1234');
  await enterPin(page, '1235');
  await expect(shown(page, 'The PINs did not match. Start again.')).toBeVisible();

  await button(page, 'Back').click();
  await expect(choice(page, 'mmol/L')).toBeChecked();
  await button(page, 'Back').click();
  await expect(field(page, 'Profile name')).toHaveValue('Asha');
});

test('profiles keep their readings apart, and the last one used opens next time', async ({
  page,
}) => {
  await openWith(page, { readings: [aReading({ values: { mgdl: 187 } })] });
  await owner(page, 'Test').click();
  await button(page, 'Add profile').click();
  await field(page, 'Profile name').fill('test');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Another profile has this name')).toBeVisible();
  await fillProfile(page, { name: 'Ravi' });
  await expect(shown(page, EMPTY_HOME)).toBeVisible();

  await page.reload();
  await owner(page, 'Ravi').click();
  await button(page, 'Test, No PIN').click();
  await expect(button(page, 'Blood sugar 187 mg/dL. Edit')).toBeVisible();
});

test('a profile is renamed, and deleted only after a question', async ({ page }) => {
  const other = aProfile({ name: 'Ravi', createdAt: '2021-01-01T00:00:00.000Z' });
  await openWith(page, { profiles: [aProfile(), other], readings: [aReading()] }, '/profile');
  await field(page, 'Profile name').fill('Asha Rao');
  await button(page, 'Save').click();
  await expect(owner(page, 'Asha Rao').locator('..')).toHaveText('AR');

  await button(page, 'Delete profile').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete profile').click();
  await button(page, 'Delete').click();
  await button(page, 'Ravi, No PIN').click();
  await expect(shown(page, EMPTY_HOME)).toBeVisible();
  await owner(page, 'Ravi').click();
  await expect(button(page, 'Ravi, Open now')).toBeVisible();
  await expect(shown(page, 'Asha Rao')).toHaveCount(0);
});

test('deleting all data leads back to first launch and leaves no PIN', async ({ page }) => {
  await firstLaunch(page, { pin: '2468' });
  await page.goto('/delete-data');
  await enterPin(page, '2468');
  await button(page, 'Delete all data').click();
  await button(page, 'Delete').click();
  await button(page, 'Accept').click();
  await fillProfile(page);
  await expect(shown(page, EMPTY_HOME)).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('lock');
});
