import { expectFigures } from './support/charts';
import { firstLaunch } from './support/firstLaunch';
import { fillReading, logReading } from './support/readings';
import { button, choice, expect, field, shown, test } from './support/test';
import { settle } from './support/tour';

test.use({ timezoneId: 'Asia/Kolkata' });

// Fasting sugar, sugar after lunch, systolic and diastolic, from 4 to 10 June.
const WEEK = [
  [92, 128, 118, 76],
  [104, 152, 124, 78],
  [112, 204, 142, 88],
  [95, 118, 131, 82],
  [90, 137, 126, 79],
  [94, 124, 120, 76],
  [98, 164, 135, 85],
];

test('a week of readings and a medicine are all there after closing and reopening', async ({
  page,
  context,
}) => {
  test.slow();
  const clockShows = (time) => context.clock.setFixedTime(`2026-06-10T${time}+05:30`);
  await clockShows('14:59');
  await firstLaunch(page);
  for (const [index, [fasting, afterLunch, Systolic, Diastolic]] of WEEK.entries()) {
    const day = `2026-06-${String(4 + index).padStart(2, '0')}`;
    const meal = afterLunch > 150 ? { note: 'Rice and dal, no walk', tags: ['ate out'] } : {};
    await logReading(page, {
      type: 'Blood pressure',
      numbers: { Systolic, Diastolic },
      day,
      time: '07:05',
    });
    await logReading(page, {
      numbers: { 'Blood sugar': fasting },
      choices: ['Fasting'],
      day,
      time: '07:10',
    });
    await logReading(page, {
      numbers: { 'Blood sugar': afterLunch },
      choices: ['After meal', 'Lunch'],
      day,
      time: '14:30',
      ...meal,
    });
  }
  await button(page, 'Not now').click();
  await button(page, 'Medicines').click();
  await button(page, 'Add medicine').click();
  await field(page, 'Medicine name').fill('Metformin');
  await field(page, 'Strength').fill('500 mg');
  await field(page, 'Time').fill('15:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'No doses to count yet')).toBeVisible();
  await clockShows('15:00');
  await button(page.getByRole('alert', { name: /^Reminder/ }), 'Taken').click();
  await expect(page.getByRole('group', { name: /^Last 7 days: 100%/ })).toBeVisible();
  await page.close();

  const reopened = await context.newPage();
  async function picture(name) {
    if (!process.env.SCREENSHOTS) return;
    await settle(reopened);
    await reopened.screenshot({ path: `${process.env.SCREENSHOTS}/week/${name}.png` });
  }
  await reopened.goto('/');
  await expect(button(reopened, 'Blood sugar 164 mg/dL. Edit')).toBeVisible();
  await picture('home');

  await button(reopened, 'History').click();
  await expect(reopened.getByRole('button', { name: /Explain the ranges/ })).toContainText([
    'Elevated',
    'Normal',
    'Stage 1',
    'Normal',
    'Normal',
    'Elevated',
  ]);
  await picture('history');

  await button(reopened, 'Charts').click();
  await expectFigures(reopened, [
    'After meal, Average: 147 mg/dL',
    'After meal, Lowest: 118 mg/dL',
    'After meal, Highest: 204 mg/dL',
  ]);
  await picture('chart');
  await choice(reopened, 'Logbook').click();
  await picture('grid');

  await button(reopened, 'Medicines').click();
  await expect(
    reopened.getByRole('group', { name: 'Last 7 days: 100%, 1 of 1 taken' }).first(),
  ).toBeVisible();
  await reopened.emulateMedia({ colorScheme: 'dark' });
  await fillReading(reopened, { numbers: { 'Blood sugar': 131 } });
  await expect(choice(reopened, 'After meal')).toBeChecked();
  await picture('form');
});
