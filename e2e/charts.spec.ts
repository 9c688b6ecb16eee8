import { aProfile, aReading, daysAgo, randomReadings } from '@test/logbooks';
import { KINDS } from '@/features/readings/domain/kinds';
import { nameDayRange } from '@/shared/utils/dateWords';
import { addDays, localDay } from '@/shared/utils/days';

import { expectFigures, plot } from './support/charts';
import { logReading } from './support/readings';
import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const TOO_FEW = 'Add more readings to see a trend';
const pressure = (days, sys, dia, more = {}) =>
  aReading({ type: 'bp', takenAt: daysAgo(days), values: { sys, dia }, ...more });

async function chooseType(page, label) {
  await page.getByRole('button', { name: /Change type$/ }).click();
  await choice(page, label).click();
}

test('acceptance 5: five pressure readings this week give the average, lowest, highest and count', async ({
  page,
}) => {
  await openWith(page, { readings: [pressure(7, 200, 110)] });
  const week = [
    [120, 80],
    [135, 95],
    [110, 75],
    [150, 90],
    [125, 70],
  ];
  for (const [index, [Systolic, Diastolic]] of week.entries()) {
    await logReading(page, {
      type: 'Blood pressure',
      numbers: { Systolic, Diastolic },
      day: addDays(localDay(), index - 5),
    });
  }
  await button(page, 'Charts').click();
  await expect(choice(page, 'Week')).toBeChecked();
  await expectFigures(page, [
    'Average: 128/82 mmHg',
    'Lowest: 110/75 mmHg',
    'Highest: 150/90 mmHg',
    'Readings: 5',
  ]);
  await expect(plot(page).getByTestId('chart-dot')).toHaveCount(10);
  await expect(shown(page, 'Target: below 120/80 mmHg')).toBeVisible();
  await expect(shown(page, '1 of 5 within your target')).toBeVisible();
});

test('arrows step by whole periods, never past today, and an empty period leads back', async ({
  page,
}) => {
  await openWith(
    page,
    { readings: [pressure(40, 140, 90), pressure(10, 118, 76), pressure(9, 118, 76)] },
    '/charts',
  );
  await expect(shown(page, TOO_FEW)).toBeVisible();
  await expect(button(page, 'Next week')).toBeDisabled();

  await button(page, 'Previous week').click();
  await expect(
    shown(page, nameDayRange(addDays(localDay(), -13), addDays(localDay(), -7))),
  ).toBeVisible();
  await expectFigures(page, ['Average: 118/76 mmHg', 'Readings: 2']);
  expect(await plot(page).innerHTML()).not.toContain('NaN');

  await button(page, 'Previous week').click();
  await page.getByRole('button', { name: /^Go back to/ }).click();
  await expectFigures(page, ['Average: 140/90 mmHg', 'Readings: 1']);
  await expect(shown(page, TOO_FEW)).toBeVisible();

  await choice(page, 'Year').click();
  await button(page, 'Next year').click();
  await expectFigures(page, ['Readings: 3']);
  await expect(button(page, 'Next year')).toBeDisabled();
});

test('points lie on a true time axis, and a tap near one or the arrows open it', async ({
  page,
}) => {
  const weight = (days, kg, note) =>
    aReading({ type: 'weight', takenAt: daysAgo(days), values: { kg }, note });
  const readings = [weight(5, 70), weight(4, 72, 'After the wedding'), weight(1, 71)];
  await openWith(page, { profiles: [aProfile({ unitWeight: 'lb' })], readings }, '/charts');
  const dots = plot(page).getByTestId('chart-dot');
  await expect(dots).toHaveCount(3);
  const [first, second, third] = await dots.evaluateAll((all) =>
    all.map((dot) => Number(dot.getAttribute('cx'))),
  );
  expect((third - second) / (second - first)).toBeCloseTo(3);
  await expect(plot(page).getByTestId('note-ring')).toHaveCount(1);

  const box = await dots.nth(1).boundingBox();
  await page.mouse.click(box.x + 30, box.y + 25);
  const picked = page.getByRole('status').filter({ hasText: 'lb' });
  await expect(picked).toContainText(/158\.7 lb.*08:00.*After the wedding/s);
  await button(page, 'Previous point').click();
  await expect(picked).toContainText('154.3 lb');
  await button(page, 'Edit').click();
  await expect(page).toHaveURL(`/edit?id=${readings[0].id}`);
});

test('the tag filter narrows the chart and its figures', async ({ page }) => {
  const tagged = { tags: ['stress'] };
  await openWith(
    page,
    {
      readings: [pressure(3, 150, 90, tagged), pressure(2, 110, 70), pressure(1, 140, 100, tagged)],
    },
    '/charts',
  );
  await button(page, 'Tags: Any tag').click();
  await page.getByRole('checkbox', { name: 'stress' }).click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Tagged “stress”')).toBeVisible();
  await expectFigures(page, ['Average: 145/95 mmHg', 'Readings: 2']);
  await expect(plot(page).getByTestId('chart-dot')).toHaveCount(4);
});

test('every type has a year chart with a bounded number of points', async ({ page }) => {
  await openWith(page, { readings: randomReadings({ count: 3650 }) }, '/charts?type=nonsense');
  await choice(page, 'Year').click();
  for (const { label } of Object.values(KINDS)) {
    await chooseType(page, label);
    await expect(plot(page)).toHaveAccessibleName(
      new RegExp(`^${label} chart, ${nameDayRange(addDays(localDay(), -364), localDay())}`),
    );
    const dots = await plot(page).getByTestId('chart-dot').count();
    expect(dots).toBeGreaterThan(10);
    expect(dots).toBeLessThanOrEqual(53 * 8);
    expect(await plot(page).evaluate((node) => node.outerHTML)).not.toContain('NaN');
  }
});

test('Share hands the period and type to Export', async ({ page }) => {
  await openWith(page, { readings: [pressure(1, 120, 80)] }, '/charts');
  await choice(page, 'Month').click();
  await button(page, 'Share').click();
  await expect(page).toHaveURL(`/export?period=month&to=${localDay()}&type=bp`);
});

test('the labels grow with the text, and stay apart on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await openWith(page, { readings: [pressure(3, 132, 84), pressure(1, 120, 80)] });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await button(page, 'Charts').click();
  const days = plot(page).locator('text', { hasText: /^[A-Z][a-z]{2}$/ });
  await expect(days.first()).toHaveCSS('font-size', '18px');
  const boxes = await days.evaluateAll((all) => all.map((day) => day.getBoundingClientRect()));
  const gaps = boxes.slice(1).map(({ left }, index) => left - boxes[index].right);
  expect(gaps.length).toBeGreaterThan(1);
  expect(Math.min(...gaps)).toBeGreaterThan(0);
});
