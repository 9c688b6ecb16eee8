import { truncate, writeFile } from 'node:fs/promises';

import { aProfile, randomReadings } from '@test/logbooks';

import { chooseCsv, downloadCsv } from './support/files';
import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const fixture = (name) => ({ path: `test/fixtures/import/${name}` });

const row = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) });

test('a file is checked, imported once, and can be undone', async ({ page }) => {
  await openWith(page, {}, '/settings');
  await row(page, 'Import').click();
  await chooseCsv(page, fixture('whole-diary.csv'));
  await expect(row(page, 'Blood Sugar Measurement')).toContainText('“171”, “61”Blood sugar');
  await button(page, 'Continue').dblclick();
  await expect(shown(page, '9 new readings')).toBeVisible();
  await expect(shown(page, '2 columns: Temporary Basal Percentage; Ketones')).toBeVisible();

  await button(page, 'Import').dblclick();
  await expect(shown(page, '9 readings imported')).toBeVisible();
  await chooseCsv(page, fixture('whole-diary.csv'));
  await button(page, 'Continue').click();
  await expect(shown(page, '9 readings already in the logbook')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await button(page, 'Back').click();
  await expect(shown(page, 'Check the columns')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Import undone: 9 readings removed')).toBeVisible();
  await page.goto('/');
  await expect(shown(page, 'No readings yet – tap + to add your first')).toBeVisible();
});

test('what a file cannot settle is asked, and next month’s takes two taps', async ({ page }) => {
  const sheet = (day) =>
    `Date,Time,Mine,When\n${day}/06/2026,07:30,22,Dawn\n07/06/2026,07:45,high-ish,\n`;
  await openWith(page, { profiles: [aProfile({ unitGlucose: 'mmol' })] }, '/import');
  await chooseCsv(page, sheet('02'));
  await expect(button(page, 'Continue')).toBeDisabled();
  await row(page, 'Mine').click();
  await choice(page, 'Blood sugar').click();
  await button(page, 'Continue').click();

  await choice(page, 'Fasting').click();
  await expect(shown(page, '“02/06/2026” could be 2 June 2026 or 6 February 2026.')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await choice(page, 'Day first').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await choice(page, 'mmol/L').click();
  await expect(shown(page, 'Blood sugar · Fasting 2 Jun 2026, 07:30')).toBeVisible();
  await expect(shown(page, 'Blood sugar “high-ish”. It is not a number')).toBeVisible();
  await row(page, 'Does the day or the month').click();
  await choice(page, 'Month first').click();
  await expect(shown(page, '6 Feb 2026, 07:30')).toBeVisible();
  await button(page, 'Import').click();
  await button(page, 'Open History').click();
  await expect(shown(page, '22.0 mmol/L')).toBeVisible();

  await page.goto('/import');
  await chooseCsv(page, sheet('03'));
  await button(page, 'Continue').click();
  await button(page, 'Import').click();
  await expect(shown(page, '1 reading imported')).toBeVisible();
  await page.goto('/import');
  await button(page, 'Undo').click();
  await button(page, 'Remove readings').click();
  await expect(shown(page, 'Import undone: 1 reading removed')).toBeVisible();
});

test('a file in another format or encoding, or over the limit, is refused with the cause', async ({
  page,
}, testInfo) => {
  await openWith(page, {}, '/import');
  await chooseCsv(page, Buffer.from('Date,Sugar,Note\n2026-05-18,104,Café', 'latin1'));
  await expect(shown(page, /cannot read the text/)).toBeVisible();

  const workbook = testInfo.outputPath('sugar.xlsx');
  await writeFile(workbook, Buffer.from([0x50, 0x4b, 3, 4, 0xff]));
  await chooseCsv(page, { path: workbook });
  await expect(shown(page, /save it as CSV/)).toBeVisible();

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
