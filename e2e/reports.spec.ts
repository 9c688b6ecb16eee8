import { unevenReadings } from '@test/chartLogbooks';
import { testLogbook } from '@test/database';
import { aReading, daysAgo, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine, randomMedicines, withMedicines } from '@test/medicines';

import { periodEnding } from '@/features/readings/domain/period';
import { doctorPageHtml } from '@/features/reports/application/doctorPage';
import { sheetHtml } from '@/features/reports/application/sheets';
import { addDays, localDay } from '@/shared/utils/days';

import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const pressure = (days, sys, dia, tags = []) =>
  aReading({ type: 'bp', values: { sys, dia }, takenAt: daysAgo(days), tags });

const READINGS = [
  pressure(1, 124, 78),
  pressure(2, 126, 78),
  pressure(3, 134, 87, ['stress']),
  pressure(9, 144, 93),
];

test('a report tells the week and the month, and steps back in time', async ({ page }) => {
  const [startDate, endDate] = [-3, -2].map((days) => addDays(localDay(), days));
  const medicine = aMedicine({ startDate, endDate });
  const doseEvents = [aDoseEvent(medicine, { day: startDate })];
  const also = withMedicines({ medicines: [medicine], doseEvents });
  await openWith(page, { readings: READINGS, also }, '/reports');
  await expect(
    shown(
      page,
      'Your average blood pressure was 128/81, mostly Elevated; 1 of 3 readings was Stage 1.',
    ),
  ).toBeVisible();
  await expect(shown(page, 'The average is down from 144/93 the week before.')).toBeVisible();
  await expect(shown(page, 'Your most used tag was “stress” (1 reading).')).toBeVisible();
  await expect(shown(page, 'You took 1 of 2 doses (50%); 1 was missed.')).toBeVisible();
  await expect(button(page, 'Next week')).toBeDisabled();

  await button(page, 'Previous week').click();
  await expect(shown(page, 'reading: 144/93, which is Stage 2.')).toBeVisible();
  await button(page, 'Previous week').click();
  await expect(shown(page, 'There are no readings on these dates.')).toBeVisible();
  await button(page, 'Next week').click();
  await button(page, 'Next week').click();

  await choice(page, 'Month').click();
  await expect(
    shown(page, '132/84, with mixed results; 1 of 4 readings was Stage 2.'),
  ).toBeVisible();
});

test('tags narrow a report, and Share opens Export on its dates and tags', async ({ page }) => {
  await openWith(page, { readings: READINGS }, '/reports');
  await button(page, 'Tags: Any tag').click();
  await page.getByRole('checkbox', { name: 'stress' }).click();
  await button(page, 'Done').click();
  await expect(shown(page, 'reading: 134/87, which is Stage 1.')).toBeVisible();

  await button(page, 'Share').click();
  await expect(page).toHaveURL('/export?days=7');
  await expect(shown(page, '1 reading')).toBeVisible();
  await expect(button(page, 'Tags: stress')).toBeVisible();
});

test('a full month’s summary, grid and diary each fit one A4 page, and the document asks for nothing', async ({
  page,
}) => {
  const { db, profile } = await testLogbook({
    readings: randomReadings({ count: 300 }),
    also: withMedicines(randomMedicines({ days: 30 })),
  });
  const month = { ...periodEnding('month', localDay()), types: ['glucose', 'bp', 'weight'] };
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const options = { includeNotes: true, leaveOutFirstDay: true };
  for (const html of [
    await doctorPageHtml(db, profile, month, options),
    await sheetHtml(db, profile, 'logbook', month, options),
    await sheetHtml(db, profile, 'diary', month, options),
  ]) {
    await page.setContent(html);
    await page.evaluate(() => document.querySelector('.detail')?.remove());
    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    expect(pdf.match(/\/MediaBox \[[^\]]*\]/g)).toEqual([
      expect.stringMatching(/0 0 59[45]\S* 84[12]/),
    ]);
  }
  expect(requests).toEqual([]);
});

test('a month whose columns are unevenly filled still fits one page', async ({ page }) => {
  const month = periodEnding('month', localDay());
  const options = { includeNotes: true, leaveOutFirstDay: true };
  for (const seed of [1, 3, 5, 7]) {
    const readings = Object.entries({ glucose: 119, bp: 140, insulin: 84, meal: 56 }).flatMap(
      ([type, count]) => unevenReadings({ type, count, days: 60, seed }),
    );
    const { db, profile } = await testLogbook({ readings });
    for (const sheet of ['logbook', 'diary']) {
      await page.setContent(await sheetHtml(db, profile, sheet, month, options));
      const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
      expect(pdf.match(/\/MediaBox/g), `${sheet}, seed ${seed}`).toHaveLength(1);
    }
  }
});
