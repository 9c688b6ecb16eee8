import { aProfile, aReading, daysAgo, randomReadings } from '@test/logbooks';
import { weekdayAndDate } from '@/shared/utils/dateWords';
import { addDays, localDay } from '@/shared/utils/days';

import { expectFigures, plot } from './support/charts';
import { save } from './support/readings';
import { openWith } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const sugar = (days, clock, result, more) =>
  aReading({
    takenAt: daysAgo(days, clock),
    values: typeof result === 'string' ? { offScale: result } : { mgdl: result },
    ...more,
  });
const FASTING = { context: 'fasting' };
const LUNCH = { context: 'afterMeal', meal: 'lunch' };
const aWeek = () => [
  sugar(9, '07:00', 108, FASTING),
  sugar(4, '07:00', 90, FASTING),
  sugar(4, '12:00', 99, { context: 'beforeMeal', meal: 'lunch' }),
  sugar(4, '14:00', 207, { ...LUNCH, note: 'Rice and dal' }),
  sugar(3, '07:00', 63, { ...FASTING, note: 'थोड़ा चक्कर आया' }),
  sugar(3, '14:00', 135, LUNCH),
  sugar(3, '15:00', 'HI', LUNCH),
  sugar(2, '07:00', 90, FASTING),
  aReading({
    type: 'hba1c',
    takenAt: daysAgo(60),
    values: { percent: 6.54304, typedIn: 'mmolMol' },
  }),
];
const date = (days) => weekdayAndDate(addDays(localDay(), -days));

test('the sugar view keeps contexts apart, in the person’s unit', async ({ page }) => {
  await openWith(
    page,
    { profiles: [aProfile({ unitGlucose: 'mmol' })], readings: aWeek() },
    '/charts',
  );
  await expectFigures(page, [
    'Average: 6.3 mmol/L',
    'Lowest: 3.5 mmol/L',
    'Highest: HI',
    'In target: 4 of 7',
  ]);
  await expect(plot(page)).toHaveCount(3);
  await expect(plot(page).last().getByText('HI')).toBeVisible();
  await expect(shown(page, 'Default target: 3.9–7.7 mmol/L')).toBeVisible();
  await expect(page.getByRole('row', { name: /^Fasting/ })).toHaveText('Fasting4.53.55.02 of 3');
  await expect(
    shown(page, 'Fasting: the average is down from 6.0 mmol/L the week before.'),
  ).toBeVisible();
  await expect(
    shown(page, '4 of 7 readings were within target. 1 was below and 2 were above.'),
  ).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 low reading' })).toBeVisible();
  await expect(shown(page, 'थोड़ा चक्कर आया')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Time of day chart/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Average 06:00–12:00: 4.5 mmol/L' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^48 mmol\/mol/ })).toBeVisible();
  await button(page, 'Lunch: sugar rose by 6.0 mmol/L').click();
  await expect(page.getByRole('dialog')).toContainText(/5\.5 to 11\.5 mmol\/L.*Rice and dal/);
});

test('every low can be reached', async ({ page }) => {
  const readings = Array.from({ length: 5 }, (_, index) =>
    sugar(index + 1, '07:00', 60 + index, FASTING),
  );
  await openWith(page, { readings }, '/charts');
  await button(page, 'Show earlier low readings').click();
  await expect(page.getByRole('button', { name: /^6\d mg\/dL/ })).toHaveCount(5);
  await expect(button(page, 'Show earlier low readings')).toBeHidden();
});

test('the logbook holds every reading, and an empty cell adds one for its day and slot', async ({
  page,
}) => {
  await openWith(page, { readings: aWeek() }, '/charts');
  await choice(page, 'Logbook').click();
  const table = page.getByRole('table', { name: 'Logbook in mg/dL' });
  await expect(table.getByRole('columnheader')).toHaveText([
    'Day',
    'Fasting',
    'Before lunch',
    'After lunch',
  ]);
  await expect(table.getByRole('button', { name: / target/ })).toHaveText([
    '90 07:00',
    '99 12:00',
    '207↑ 14:00 •',
    '63↓ 07:00 •',
    '135 14:00 HI↑ 15:00',
    '90 07:00',
  ]);
  await expect(
    button(table, `Fasting, ${date(3)}: 63↓ 07:00 •. Low, below target, has a note or tag`),
  ).toBeVisible();
  await expect(table.getByRole('row').last().getByRole('cell')).toHaveText(['81', '99', '171']);

  await button(table, `Add: After lunch, ${date(2)}`).click();
  await page.getByRole('textbox', { name: 'Blood sugar', exact: true }).fill('120');
  await save(page);
  await expect(
    table.getByRole('button', { name: new RegExp(`^After lunch, ${date(2)}: 120 `) }),
  ).toBeVisible();
  await expect(table.getByRole('row').last().getByRole('cell')).toHaveText(['81', '99', '154']);
});

test('a month’s grid keeps its headings, days and averages in view while it scrolls', async ({
  page,
}) => {
  await openWith(page, { readings: randomReadings({ count: 300 }) }, '/charts');
  await choice(page, 'Month').click();
  await choice(page, 'Logbook').click();
  const table = page.getByRole('table', { name: 'Logbook in mg/dL' });
  await table.getByRole('button', { name: `Add: Bedtime, ${date(0)}` }).scrollIntoViewIfNeeded();
  await expect(table.getByRole('columnheader', { name: 'Bedtime' })).toBeInViewport();
  await expect(table.getByRole('rowheader').nth(29)).toBeInViewport({ ratio: 0.9 });
  await expect(table.getByRole('rowheader', { name: 'Average' })).toBeInViewport();
  await expect(table.getByRole('rowheader').first()).not.toBeInViewport();
});
