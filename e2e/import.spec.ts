import { truncate, writeFile } from 'node:fs/promises';

import { aProfile, randomReadings } from '@test/logbooks';

import { chooseCsv, downloadCsv } from './support/files';
import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const fixture = (name) => ({ path: `test/fixtures/import/${name}` });

async function expectCounts(page, counts) {
  for (const [label, count] of Object.entries(counts))
    await expect(page.getByLabel(`${label}: ${count}`, { exact: true })).toBeVisible();
}

test('a file is previewed, imported once, and can be undone', async ({ page }) => {
  await openWith(page, {}, '/settings');
  await page.getByRole('button', { name: /^Import/ }).click();
  await chooseCsv(page, fixture('mixed-records.csv'));
  await expectCounts(page, { New: 2, 'Already there': 0, 'Not sugar': 5, Unreadable: 0 });
  await expect(shown(page, '18 May 2026, 13:45 After meal')).toBeVisible();
  await expect(shown(page, 'Left out: Manual.')).toBeVisible();

  await button(page, 'Import').click();
  await expect(shown(page, '2 readings imported')).toBeVisible();
  await chooseCsv(page, fixture('mixed-records.csv'));
  await expectCounts(page, { New: 0, 'Already there': 2 });
  await expect(button(page, 'Import')).toBeDisabled();

  await button(page, 'Back').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Import undone: 2 readings removed')).toBeVisible();
  await page.goto('/');
  await expect(shown(page, 'No readings yet – tap + to add your first')).toBeVisible();
});

test('what the file cannot settle is asked, and words can be matched', async ({ page }) => {
  await openWith(page, { profiles: [aProfile({ unitGlucose: 'mmol' })] }, '/import');
  await chooseCsv(page, fixture('needs-answers.csv'));
  await expect(shown(page, '“02/06/2026” could be 2 June 2026 or 6 February 2026.')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await choice(page, 'Month first').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await choice(page, 'mmol/L').click();
  await expectCounts(page, { New: 2, Unreadable: 1 });
  await expect(shown(page, 'Line 4')).toBeVisible();
  await expect(shown(page, '“high-ish” is not a number')).toBeVisible();

  await button(page, 'Dawn').click();
  await choice(page, 'Fasting').click();
  await expect(shown(page, '6 Feb 2026, 07:30 Fasting')).toBeVisible();
  await button(page, 'Import').click();
  await button(page, 'Open History').click();
  await expect(page).toHaveURL(/\/history/);
  await expect(shown(page, '22.0 mmol/L')).toBeVisible();

  await page.goto('/import');
  await button(page, 'Undo').click();
  await button(page, 'Remove readings').click();
  await expect(shown(page, 'Import undone: 2 readings removed')).toBeVisible();
});

test('the person can say what a column holds', async ({ page }) => {
  await openWith(page, {}, '/import');
  await chooseCsv(page, '\ufeffTarehe;Sukari;Maelezo\r\n18/05/2026 07:10;104;Nimechoka\r\n');
  await expect(shown(page, /No column of blood sugar was found/)).toBeVisible();
  await button(page, 'Sukari').click();
  await choice(page, 'Blood sugar').click();
  await expect(shown(page, 'Left out: Maelezo.')).toBeVisible();
  await button(page, 'Show all columns').click();
  await button(page, 'Maelezo').click();
  await choice(page, 'Note').click();
  await expect(shown(page, 'Nimechoka', { exact: true })).toBeVisible();
  await expectCounts(page, { New: 1 });
});

test('a file in another encoding, or over the limit, is refused with the cause', async ({
  page,
}, testInfo) => {
  await openWith(page, {}, '/import');
  await chooseCsv(page, Buffer.from('Date,Sugar,Note\n2026-05-18,104,Café', 'latin1'));
  await expect(shown(page, /not UTF-8 text/)).toBeVisible();

  const path = testInfo.outputPath('huge.csv');
  await writeFile(path, '');
  await truncate(path, 101 * 2 ** 20);
  await chooseCsv(page, { path });
  await expect(shown(page, /larger than 100 MB/)).toBeVisible();
});

test('an export imported into an empty logbook exports as the same file', async ({ page }) => {
  const profiles = [aProfile({ unitGlucose: 'mmol', unitWeight: 'lb' })];
  await openWith(page, { profiles, readings: randomReadings({ count: 200 }) }, '/export');
  const exported = await downloadCsv(page);

  await openWith(page, { profiles }, '/import');
  await chooseCsv(page, exported);
  await button(page, 'Import').click();
  await expect(shown(page, '200 readings imported')).toBeVisible();
  await page.goto('/export');
  expect(await downloadCsv(page)).toBe(exported);
});
