import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { aMedicine, withMedicines } from '@test/medicines';
import { nameDayRange } from '@/shared/utils/dateWords';
import { addDays, localDay } from '@/shared/utils/days';

import { dotsIn, expectFigures, plot } from './support/charts';
import { logReading } from './support/readings';
import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const TOO_FEW = 'Add more readings to see a trend';
const pressure = (days, sys, dia, more = {}) =>
  aReading({ type: 'bp', takenAt: daysAgo(days), values: { sys, dia }, ...more });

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
  expect(await dotsIn(plot(page))).toHaveLength(10);
  await expect(shown(page, 'Default target: below 120/80 mmHg')).toBeVisible();
  await expect(shown(page, '1 of 5 readings was within the default target')).toBeVisible();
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
  await expect(plot(page).first()).toHaveAccessibleName(
    new RegExp(nameDayRange(addDays(localDay(), -13), addDays(localDay(), -7))),
  );
  await expectFigures(page, ['Average: 118/76 mmHg', 'Readings: 2']);
  expect(await plot(page).first().innerHTML()).not.toContain('NaN');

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
  await plot(page).waitFor();
  const [first, second, third] = await dotsIn(plot(page));
  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 1);
  await expect(plot(page).getByTestId('plain-strokes')).toHaveCount(1);

  // chart-kit's line must lie on the dots beneath it, and stop before the three days' gap.
  const line = await plot(page)
    .locator('path[stroke-width="2"]')
    .evaluate((path) => {
      const ends = [0, path.getTotalLength()].map((length) => path.getPointAtLength(length));
      return ends
        .map((end) => end.matrixTransform(path.getScreenCTM()))
        .map(({ x, y }) => ({ x, y }));
    });
  const near = ({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  expect(line).toEqual([near(first), near(second)]);

  await page.mouse.click(second.x + 30, second.y + 25);
  const picked = page.getByRole('status').filter({ hasText: 'lb' });
  await expect(picked).toContainText(/158\.7 lb.*08:00.*After the wedding/s);
  await button(page, 'Previous point').click();
  await expect(picked).toContainText('154.3 lb');
  await picked.getByRole('button', { name: /^154\.3 lb/ }).click();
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
  expect(await dotsIn(plot(page))).toHaveLength(4);
});

test('pressure has a diary that leaves out its first day, a pulse lane and medicine marks', async ({
  page,
}) => {
  const readings = [
    [5, 160, 96],
    [4, 140, 88],
    [2, 130, 80],
    [1, 126, 78],
  ].map(([days, sys, dia]) =>
    pressure(days, sys, dia, { values: { sys, dia, pulse: 70 }, note: `Day ${days}` }),
  );
  const medicine = aMedicine({
    name: 'Telmisartan',
    strength: '40 mg',
    startDate: addDays(localDay(), -3),
  });
  await openWith(page, { readings, also: withMedicines({ medicines: [medicine] }) }, '/charts');
  await page.getByRole('switch', { name: 'Show pulse on the chart' }).click();
  await expect(plot(page).last()).toHaveAccessibleName(/^Pulse chart, .* From 70 bpm to 70 bpm/);

  await page.getByRole('button', { name: /Telmisartan 40 mg started$/ }).click();
  await expect(page.getByRole('dialog').getByRole('row').last()).toHaveText(
    /All150\/92\s2 readings128\/79\s2 readings/,
  );
  await button(page, 'Close').click();

  await choice(page, 'Diary').click();
  await expect(shown(page, '132/82 average of 3 readings')).toBeVisible();
  await page.getByRole('switch', { name: 'Leave out the first day' }).click();
  await expect(shown(page, '139/86 average of 4 readings')).toBeVisible();
  await page.getByRole('button', { name: /: 140\/88$/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Day 4');
  await button(page, 'Close').click();

  await button(page, 'Share').click();
  await expect(choice(page, 'Pressure diary')).toBeChecked();
  await button(page, 'Export').click();
  await expect(page.locator('iframe').contentFrame().locator('body')).toContainText(
    'Average of 4 readings: 139/86 mmHg',
  );
});

test('Share hands the period and type to Export', async ({ page }) => {
  await openWith(page, { readings: [aReading(), pressure(1, 120, 80)] }, '/charts?type=nonsense');
  await button(page, 'Blood sugar. Change type').click();
  await choice(page, 'Blood pressure').click();
  await choice(page, 'Month').click();
  await button(page, 'Share').click();
  await expect(page).toHaveURL(`/export?days=30&type=bp`);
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
