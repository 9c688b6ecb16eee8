import { aReading, daysAgo, randomReadings } from '@test/logbooks';
import { openInMemory } from '@test/stand-ins/expo-sqlite';

import { checkAccess } from './support/access';
import { chooseBackup, downloadBackup } from './support/backups';
import { firstLaunch } from './support/firstLaunch';
import { databaseFile, installDatabase, readDatabase } from './support/seed';
import { button, expect, shown, test } from './support/test';

const PAGE = 4096;
const first = aReading({ takenAt: daysAgo(900), note: 'the very first' });
const readings = [first, ...randomReadings({ count: 300 })];

const zeroed = (bytes, page) => Buffer.from(bytes).fill(0, page * PAGE, (page + 1) * PAGE);
const readingCount = async (page) =>
  (await (await readDatabase(page))('select id from readings')).length;
const filesAside = (page) =>
  page.evaluate(async () =>
    (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).sort(),
  );

async function saveWhatCanBeRead(page) {
  await button(page, 'Save what can be read').click();
  await expect(shown(page, 'What was saved', { exact: true })).toBeVisible();
}

test('a zeroed page is found by a backup, and an earlier backup fills the gap', async ({
  page,
}) => {
  const sound = await databaseFile({ readings });
  await installDatabase(page, sound);
  await page.goto('/backup');
  const backup = await downloadBackup(page);

  const at = sound.indexOf('the very firstthe very first');
  await installDatabase(page, zeroed(sound, Math.floor(at / PAGE)));
  await page.goto('/backup');
  await button(page, 'Create backup').click();
  await expect(shown(page, 'The logbook is damaged')).toBeVisible();
  await checkAccess(page, 'damaged');
  await saveWhatCanBeRead(page);
  await expect(shown(page, /The app saved 2\d\d readings/)).toBeVisible();
  await checkAccess(page, 'rescued');

  await page.reload();
  await chooseBackup(page, backup);
  await button(page, 'Merge').click();
  await expect(button(page, 'Create backup')).toBeVisible();
  expect(await readingCount(page)).toBe(301);
  expect(await filesAside(page)).toEqual(['expo-sqlite', 'logbook-damaged.db']);

  await page.goto('/delete-data');
  await button(page, 'Delete all data').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(() => filesAside(page)).toEqual(['expo-sqlite']);
});

test('a file that was cut short opens with what is left, also after a reload midway', async ({
  page,
}) => {
  await installDatabase(page, (await databaseFile({ readings })).subarray(0, -6 * PAGE));
  await page.goto('/');
  await expect(shown(page, 'The logbook is damaged')).toBeVisible();
  await page.evaluate(() => {
    window.activity.lets = ({ data }) => {
      window.cutShort ||= data.source?.includes('insert into "readings"');
      return !window.cutShort;
    };
  });
  await button(page, 'Save what can be read').click();
  await page.waitForFunction(() => window.cutShort);
  await page.reload();
  await expect(shown(page, 'What was saved', { exact: true })).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, 'Add reading')).toBeVisible();
  expect(await readingCount(page)).toBeGreaterThan(250);
});

test('damage to the settings alone is found by a write, and costs no reading', async ({ page }) => {
  const sound = await databaseFile({ readings });
  const { getAllAsync } = await openInMemory(Buffer.from(sound));
  const [{ rootpage }] = await getAllAsync(
    "select rootpage from sqlite_master where name = 'localState'",
  );
  await installDatabase(page, zeroed(sound, rootpage - 1));
  await page.goto('/');
  await button(page, 'Not now').first().click();
  await saveWhatCanBeRead(page);
  expect(await shown(page, 'can no longer be read').count()).toBe(0);
  await expect(shown(page, 'Your whole logbook was saved.')).toBeVisible();
  await expect(shown(page, 'Some settings could not be read.')).toBeVisible();
  expect(await readingCount(page)).toBe(301);
});

test('a file of which nothing can be read leads to a new start', async ({ page }) => {
  await installDatabase(page, zeroed(await databaseFile({ readings }), 0));
  await page.goto('/');
  await saveWhatCanBeRead(page);
  await expect(shown(page, 'Nothing in the damaged file could be read')).toBeVisible();
  await expect(button(page, 'Restore a backup')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, 'Accept')).toBeVisible();
});

test('a reload during the very first launch does no lasting harm', async ({ page }) => {
  await page.goto('/metadata.json');
  // expo-sqlite had made one of its six files.
  await page.evaluate(async () => {
    const top = await navigator.storage.getDirectory();
    const pool = await top.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await firstLaunch(page);
});
