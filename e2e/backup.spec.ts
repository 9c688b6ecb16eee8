import { aLockedProfile, PIN } from '@test/lockedProfiles';
import { aProfile, aReading, daysAgo } from '@test/logbooks';

import { chooseBackup, downloadBackup } from './support/backups';
import { choosePin, enterPin, firstLaunch } from './support/firstLaunch';
import { openWith } from './support/seed';
import { button, expect, shown, test } from './support/test';

const reading = aReading({ takenAt: daysAgo(1), values: { mgdl: 187 }, note: 'खाली पेट' });
const hero = (page, mgdl = 187) => button(page, `Blood sugar ${mgdl} mg/dL. Edit`);
const fileOf = (lists) =>
  JSON.stringify({
    version: 1,
    exportedAt: new Date().toISOString(),
    profiles: [aProfile()],
    readings: [reading],
    medicines: [],
    doseEvents: [],
    ...lists,
  });

async function backUpThenDelete(page) {
  await openWith(page, { readings: [reading] }, '/backup');
  await expect(shown(page, 'No backup yet')).toBeVisible();
  await expect(shown(page, 'The file is not encrypted')).toBeVisible();
  const file = await downloadBackup(page);
  await expect(shown(page, /^Last backup: \d/)).toBeVisible();

  await button(page, 'Back').click();
  await hero(page).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, 'No readings yet')).toBeVisible();
  await page.goto('/backup');
  await chooseBackup(page, file);
}

test('acceptance 10: a deleted reading is back after a restore with Replace', async ({ page }) => {
  await backUpThenDelete(page);
  await expect(shown(page, 'It will add 1 record.')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(shown(page, 'Backup restored: 1 record added')).toBeVisible();
  await button(page, 'Back').click();
  await expect(hero(page)).toBeVisible();
});

test('Merge leaves a deleted reading deleted, and says so', async ({ page }) => {
  await backUpThenDelete(page);
  await button(page, 'Merge').click();
  await expect(
    shown(page, 'Nothing was restored. Merge left out 1 record that you deleted.'),
  ).toBeVisible();
  await page.goto('/');
  await expect(shown(page, 'No readings yet')).toBeVisible();
});

test('Replace says what it will remove, and can be undone after a restart', async ({ page }) => {
  await openWith(page, { readings: [reading, aReading({ values: { mgdl: 93 } })] }, '/backup');
  await chooseBackup(page, fileOf({}));
  await expect(shown(page, 'Replace will remove 1 newer record.')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(shown(page, 'Backup restored')).toBeVisible();
  await button(page, 'Back').click();
  await expect(hero(page)).toBeVisible();

  await page.goto('/backup');
  await button(page, 'Undo Replace').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'The Replace was undone.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(hero(page, 93)).toBeVisible();
});

test('a bad file is refused with its cause, and changes nothing', async ({ page }) => {
  const pressure = { ...reading, id: 'p', type: 'bp', values: { sys: 'abc', dia: 80 } };
  await openWith(page, { readings: [aReading({ values: { mgdl: 93 } })] }, '/backup');
  for (const [file, cause] of [
    [fileOf({ version: 3 }), 'This app reads versions 1 and 2 only'],
    [fileOf({}).slice(0, -20), 'It was cut short'],
    [
      fileOf({ readings: [reading, pressure] }),
      'Reading 2 has a fault in “values.sys”. Systolic must be a number',
    ],
    [Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'does not hold text'],
  ]) {
    await chooseBackup(page, file);
    await expect(shown(page, cause)).toBeVisible();
    await expect(shown(page, 'This file is not a valid backup', { exact: true })).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, 'Back').click();
  await expect(hero(page, 93)).toBeVisible();
});

test('a file of version 1 restores at first launch, and asks for a new PIN', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Accept').click();
  await chooseBackup(page, fileOf({ profiles: [aProfile({ locked: true })] }));
  await button(page, 'Replace').click();
  await expect(shown(page, 'Choose a new PIN')).toBeVisible();
  await expect(hero(page)).toHaveCount(0);
  await choosePin(page, '2468');
  await expect(hero(page)).toBeVisible();
});

test('a new phone opens a restored profile with its own PIN', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Accept').click();
  await chooseBackup(page, fileOf({ version: 2, profiles: [aLockedProfile()] }));
  await button(page, 'Merge').click();
  await enterPin(page, '1357');
  await expect(shown(page, 'Wrong PIN')).toBeVisible();
  await enterPin(page, PIN);
  await expect(hero(page)).toBeVisible();
});

test('a deleted profile is not restored by Merge, which leads to Replace', async ({ page }) => {
  await openWith(page, { readings: [reading] }, '/profile');
  await button(page, 'Delete profile').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(page, 'Accept').click();
  await chooseBackup(page, fileOf({}));
  await expect(shown(page, 'Choose Replace to bring it back')).toBeVisible();
  await button(page, 'Merge').click();
  await expect(shown(page, 'Nothing was restored')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(hero(page)).toBeVisible();
});

test('with the storage full, a backup is still made and says so', async ({ page, site }) => {
  await openWith(page, { readings: [reading] }, '/backup');
  await expect(shown(page, 'No backup yet')).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize: 1 });
  // The browser has set room aside for files that are open; a restart gives it up.
  await page.reload();
  expect(JSON.parse(await downloadBackup(page)).readings).toHaveLength(1);
  await expect(shown(page, 'The backup is complete')).toBeVisible();
});

test('a restore after making a new profile leads to the restored logbook', async ({ page }) => {
  await firstLaunch(page, { name: 'Test' });
  await page.goto('/backup');
  await chooseBackup(page, fileOf({}));
  await button(page, 'Merge').click();
  await button(page, 'Open Test’s logbook').click();
  await expect(hero(page)).toBeVisible();
});

test('Home mentions 30 days of readings without a backup, until there is one', async ({ page }) => {
  await openWith(page, { readings: [reading, aReading({ takenAt: daysAgo(31) })] });
  await button(page, 'Time for a backup').click();
  await downloadBackup(page);
  await button(page, 'Back').click();
  await expect(hero(page)).toBeVisible();
  await expect(button(page, 'Time for a backup')).toHaveCount(0);
});
