import { aProfile, aReading, daysAgo } from '@test/logbooks';
import Papa from 'papaparse';

import { downloadCsv, pickFilter } from './support/files';
import { enterPin, fillProfile, firstLaunch } from './support/firstLaunch';
import { logReading } from './support/readings';
import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const rowsOf = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const sugar = (days, mgdl, fields = {}) =>
  aReading({ takenAt: daysAgo(days), values: { mgdl }, ...fields });
const NOTE = 'खाली पेट, сахар <5 & <b>ok</b>';
const THREE = [
  sugar(3, 90, { context: 'fasting', note: NOTE, tags: ['walk'] }),
  sugar(2, 100, { context: 'fasting' }),
  sugar(1, 180, { context: 'afterMeal', tags: ['walk'] }),
];

/** Presses Export and gives the text of the document that is sent to the printer. */
async function printedText(page) {
  const frames = page.locator('iframe');
  await frames.evaluateAll((old) => old.forEach((frame) => frame.remove()));
  await choice(page, 'PDF').click();
  await button(page, 'Export').click();
  await expect(frames.contentFrame().locator('body')).toContainText('Test');
  await expect(button(page, 'Export')).toBeEnabled();
  return frames.contentFrame().locator('body').textContent();
}

test('acceptance 9: a week as CSV has one header row and one row for each reading', async ({
  page,
}) => {
  const pressure = aReading({
    type: 'bp',
    takenAt: daysAgo(1),
    values: { sys: 135, dia: 85, pulse: 72 },
  });
  await openWith(page, { readings: [sugar(8, 300), sugar(5, 96), pressure] }, '/export');
  await pickFilter(page, 'Dates', 'Last 7 days');
  await expect(shown(page, '2 readings')).toBeVisible();

  const text = await downloadCsv(page);
  expect(text.startsWith('\ufefftype,date,time,')).toBe(true);
  expect(rowsOf(text)).toMatchObject([
    {
      type: 'Blood sugar',
      date: daysAgo(5).slice(0, 10),
      time: '08:00',
      value: '96',
      unit: 'mg/dL',
    },
    {
      type: 'Blood pressure',
      date: daysAgo(1).slice(0, 10),
      value: '135',
      diastolic: '85',
      pulse: '72',
    },
  ]);
});

test('the context and tag filters narrow the file, and an empty choice says so', async ({
  page,
}) => {
  await openWith(page, { readings: THREE }, '/export');
  await pickFilter(page, 'Sugar timing', 'Fasting');
  await expect(shown(page, /Average 95 mg\/dL/)).toBeVisible();
  expect(rowsOf(await downloadCsv(page)).map(({ value }) => value)).toEqual(['90', '100']);

  await pickFilter(page, 'Tags', 'walk');
  expect(rowsOf(await downloadCsv(page))).toMatchObject([{ value: '90', note: NOTE }]);

  await pickFilter(page, 'Types', 'Weight');
  await expect(shown(page, /nothing to export/)).toBeVisible();
  await expect(button(page, 'Export')).toBeDisabled();
});

test('the PDF prints notes as typed, and with notes off neither file has them', async ({
  page,
}) => {
  await openWith(page, { readings: THREE }, '/export');
  expect(await printedText(page)).toContain(NOTE);

  await page.getByRole('switch', { name: 'Include notes' }).click();
  expect(await printedText(page)).not.toContain('сахар');
  const text = await downloadCsv(page);
  expect(rowsOf(text)).toHaveLength(3);
  expect(text).not.toContain('сахар');
});

test('another profile is exported in its own unit, with its own tags', async ({ page }) => {
  const ravi = aProfile({
    name: 'Ravi',
    unitGlucose: 'mmol',
    createdAt: '2021-01-01T00:00:00.000Z',
  });
  const readings = [...THREE, sugar(1, 126, { profileId: ravi.id, tags: ['temple'] })];
  await openWith(page, { profiles: [aProfile(), ravi], readings }, '/');
  await page.evaluate(
    (id) => localStorage.setItem('activeProfile', JSON.stringify({ state: { id }, version: 0 })),
    aProfile().id,
  );
  await page.goto('/export');
  await choice(page, 'Ravi').click();
  await expect(choice(page, 'Ravi')).toBeChecked();
  await pickFilter(page, 'Tags', 'temple');
  expect(rowsOf(await downloadCsv(page))).toMatchObject([{ value: '7.0', unit: 'mmol/L' }]);
});

test('a locked profile shows and exports nothing until its PIN is given', async ({ page }) => {
  await firstLaunch(page, { name: 'Asha', pin: '2468' });
  await logReading(page, { numbers: { 'Blood sugar': '187' } });
  await button(page, 'Asha’s logbook. Switch profile').click();
  await button(page, 'Add profile').click();
  await fillProfile(page, { name: 'Ravi' });
  await page.goto('/export');

  await choice(page, 'Asha').click();
  await button(page, 'Close').click();
  await expect(choice(page, 'Ravi')).toBeChecked();
  await expect(shown(page, /nothing to export/)).toBeVisible();

  await choice(page, 'Asha').click();
  await enterPin(page, '2468');
  await expect(shown(page, '1 reading', { exact: true })).toBeVisible();
  expect(rowsOf(await downloadCsv(page))).toMatchObject([{ value: '187' }]);
});

test('a profile that was locked on another phone is not exported before it has a PIN', async ({
  page,
}) => {
  const asha = aProfile({ name: 'Asha', locked: true, createdAt: '2026-01-01T00:00:00.000Z' });
  const readings = [aReading({ profileId: asha.id })];
  await openWith(page, { profiles: [aProfile({ name: 'Ravi' }), asha], readings }, '/export');
  await choice(page, 'Asha').click();
  await expect(shown(page, 'It has no PIN on this phone yet.')).toBeVisible();
  await button(page, 'Got it').click();
  await expect(choice(page, 'Ravi')).toBeChecked();
  await expect(shown(page, /nothing to export/)).toBeVisible();
});
