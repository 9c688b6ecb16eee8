import { aReading } from '@test/logbooks';
import { aMedicine, prescribed } from '@test/medicines';
import { aRoutineTest, withPlans } from '@test/routines';
import { addDays } from '@/shared/utils/days';

import { atRest } from './support/activity';
import { fillReading, save } from './support/readings';
import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';
import { clockShows, DAY, markTaken, reminder, withStatusBar } from './support/today';

test.use({ timezoneId: 'Asia/Kolkata' });

const line = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) });
const due = (page) => page.getByRole('group', { name: /^Due now/ });
const typeSugar = (page, value) => page.getByRole('textbox', { name: 'Blood sugar' }).fill(value);

const atSeven = (day, fields) => aReading({ takenAt: `2026-06-${day}T07:02:00+05:30`, ...fields });
const readings = ['09', '10'].flatMap((day) => [
  atSeven(day, { context: 'fasting', values: { mgdl: 112 } }),
  atSeven(day, { type: 'bp', values: { sys: 132, dia: 84 } }),
]);
const tablet = (name, times) =>
  prescribed(aMedicine({ name, times, startDate: DAY }), { amount: '1 tablet', food: 'after' });
const FULL_DAY = {
  readings,
  also: withPlans({
    medicines: ['Aspirin', 'Metformin', 'Ramipril', 'Telmisartan'].map((name) =>
      tablet(name, ['08:00', '20:00']),
    ),
    routine: [
      aRoutineTest(),
      aRoutineTest({ type: 'bp' }),
      aRoutineTest({ context: 'afterMeal', meal: 'lunch', times: ['14:30'] }),
    ],
  }),
};

async function expectAboveTabs(page, locator) {
  const { y, height } = await locator.boundingBox();
  expect(y + height).toBeLessThan((await button(page, 'Add reading').boundingBox()).y);
}

test('one wide tile compares the latest sugar with the same context only', async ({ page }) => {
  const sugar = (days, mgdl, context) =>
    aReading({ takenAt: `${addDays(DAY, -days)}T08:00:00+05:30`, values: { mgdl }, context });
  await clockShows(page, '08:00');
  await openWith(page, {
    readings: [
      sugar(7, 300, 'fasting'),
      sugar(3, 90, 'fasting'),
      sugar(2, 210, 'afterMeal'),
      sugar(1, 96, 'fasting'),
    ],
  });
  await expect(button(page, 'Blood sugar 96 mg/dL. Edit')).toBeVisible();
  await expect(page.getByLabel('7-day average (fasting): 93')).toBeVisible();
  await expect(page.getByLabel('Highest: 96')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCount(0);
});

test('both tiles and what is due show without scrolling, and one tap marks it all', async ({
  page,
}) => {
  await withStatusBar(page, 47);
  await clockShows(page, '08:05');
  await openWith(page, FULL_DAY);
  await expect(button(page, 'Blood pressure 132/84 mmHg. Edit')).toBeInViewport();
  await expect(line(page, '7-day average 112')).toBeInViewport();
  await expect(button(page, '07:00 Sugar 112, pressure 132/84')).toBeVisible();
  await expect(button(page, '20:00 4 medicines')).toBeVisible();
  await expectAboveTabs(page, due(page));
  await expect(markTaken(page)).toHaveCount(4);

  await button(page, 'Mark taken: Aspirin 500 mg, 08:00').click();
  await button(page, 'Mark all 3 taken: 08:00').dblclick();
  await expect(button(page, '08:00 4 medicines taken')).toBeVisible();
  await expect(shown(page, '6 of 11 done')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Mark all 3 taken: 08:00')).toBeVisible();

  // A page that stayed open would ring.
  await page.goto('/metadata.json');
  await clockShows(page, '20:35');
  await page.goto('/');
  await expect(button(page, 'Earlier 3 done, 3 medicines missed, 1 test not logged')).toBeVisible();
  await expectAboveTabs(page, due(page));
  await line(page, 'Earlier').click();
  await line(page, '08:00').click();
  await button(page, 'Mark all 3 taken: 08:00').click();
  await expect(button(page, 'Earlier 6 done, 1 test not logged')).toBeVisible();

  await clockShows(page, '00:01', '2026-06-11');
  await expect(shown(page, '0 of 11 done')).toBeVisible();
  await expect(line(page, '7-day average 112')).toBeVisible();
  await expect(shown(page, 'Yesterday, 07:02')).toHaveCount(2);
});

test('seven doses are marked in one tap without scrolling, also with large text or a day late', async ({
  page,
}) => {
  const medicines = [...'ABCDEFG'].map((name) => tablet(name, ['08:00']));
  const markAll = page.getByRole('button', { name: /^Mark all 7 taken/ });
  await withStatusBar(page, 47);
  await clockShows(page, '08:05');
  await openWith(page, { readings, also: withPlans({ medicines }) });
  for (const size of ['100%', '125%', '200%']) {
    await page.evaluate((value) => (document.documentElement.style.fontSize = value), size);
    await expect(() => expectAboveTabs(page, markAll)).toPass({ timeout: 15_000 });
  }

  await clockShows(page, '06:00', '2026-06-11');
  await page.goto('/medicines');
  await button(page, 'Earlier days').click();
  await markAll.click();
  await expect(button(page, 'Change answer')).toHaveCount(7);
});

test('a later dose is folded away, and marking it early asks first', async ({ page }) => {
  await clockShows(page, '11:00');
  await openWith(page, { also: withPlans({ medicines: [tablet('Insulin', ['22:00'])] }) });
  await expect(line(page, '22:00')).toBeVisible();
  await expect(markTaken(page)).toHaveCount(0);
  await line(page, '22:00').click();
  await markTaken(page).click();
  await button(page, 'Mark taken now').click();
  await expect(shown(page, '1 of 1 done')).toBeVisible();
});

test('scrolled Home stays clear of the status bar', async ({ page }) => {
  await withStatusBar(page, 47);
  await clockShows(page, '08:05');
  await openWith(page, FULL_DAY);
  await button(page, 'Learn').scrollIntoViewIfNeeded();
  const isScrollingAt = (y) =>
    page.evaluate((top) => {
      for (let node = document.elementFromPoint(195, top); node; node = node.parentElement) {
        if (node.scrollTop > 0) return true;
      }
      return false;
    }, y);
  expect([await isScrollingAt(46), await isScrollingAt(48)]).toEqual([false, true]);
});

test('a routine is started, changed, rung, ticked off and removed', async ({ page }) => {
  await clockShows(page, '06:00');
  await openWith(page, {}, '/settings');
  await button(page, 'Testing routine').click();
  await button(page, 'Add: Fasting sugar each morning').dblclick();
  await line(page, 'Fasting sugar').click();
  await field(page, 'Time').fill('06:30');
  await button(page, 'Save').click();
  await expect(line(page, 'Fasting sugar')).toContainText('Every day at 06:30');
  await button(page, 'Add a test').click();
  await choice(page, 'Weight').click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await button(page, 'Save').dblclick();
  await expect(line(page, 'Weight')).toContainText('Mon, Tue, Thu, Fri, Sat, Sun at 07:00');

  // A half-written pressure reading must not take the reminder's place.
  await page.goto('/add?type=bp');
  await page.getByRole('textbox', { name: 'Systolic' }).fill('130');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await atRest(page);
  await page.goto('/');
  await expect(button(page, '06:30 Fasting sugar')).toBeVisible();
  await clockShows(page, '06:30');
  await expect(due(page)).toContainText('Add sugar reading');
  await reminder(page).getByRole('button', { name: /^Open/ }).click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Blood sugar', 'Fasting']);
  await typeSugar(page, '98');
  await save(page);
  await expect(button(page, '06:30 Sugar 98')).toBeVisible();

  await page.goto('/routine');
  await line(page, 'Fasting sugar').click();
  await button(page, 'Remove from routine').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Add: Fasting sugar each morning')).toBeVisible();
});

test('a timer says its time, shows on Home, and can be changed and cancelled', async ({ page }) => {
  await clockShows(page, '07:10');
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 95 }, choices: ['Fasting'] });
  await line(page, 'Remind me to test again').click();
  await choice(page, 'After 1 hour, at 08:10').click();
  await expect(button(page, 'Test again at 08:10. Change')).toBeVisible();
  await save(page);
  await expect(button(page, '08:10 Sugar 1 hour after breakfast')).toBeVisible();

  await button(page, 'Blood sugar 95 mg/dL. Edit').click();
  await button(page, 'Test again at 08:10. Change').click();
  await choice(page, 'After 2 hours, at 09:10').click();
  await save(page);
  await expect(shown(page, '0 of 1 done')).toBeVisible();
  await line(page, '09:10').click();
  await field(page, 'Remind me at').fill('07:00');
  await button(page, 'Save the new time').click();
  await expect(shown(page, 'Choose a time in the next 6 hours')).toBeVisible();
  await field(page, 'Remind me at').fill('09:45');
  await button(page, 'Save the new time').click();
  await button(page, '09:45 Sugar after breakfast').click();
  await button(page, 'Cancel this reminder').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCount(0);
});

test('a low is offered a plain 15-minute timer, which the next reading ends', async ({ page }) => {
  await clockShows(page, '16:00');
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 95 }, choices: ['Random'] });
  await expect(line(page, 'Remind me')).toHaveCount(0);
  await typeSugar(page, '62');
  await line(page, 'Remind me').click();
  await choice(page, 'After 15 minutes, at 16:15').click();
  await save(page);
  await expect(button(page, '16:15 Test sugar again')).toBeVisible();
  await clockShows(page, '16:15');
  await expect(reminder(page)).toBeVisible();
  await button(page, 'Add sugar reading').click();
  await typeSugar(page, '84');
  await save(page);
  await expect(reminder(page)).toBeHidden();
  await expect(due(page)).toHaveCount(0);
});
