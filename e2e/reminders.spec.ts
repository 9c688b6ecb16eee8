import { aMedicine, withMedicines } from '@test/medicines';

import { atRest } from './support/activity';
import { openWith } from './support/seed';
import { button, expect, shown, test } from './support/test';
import { clockShows, DAY, reminder, withStatusBar } from './support/today';

test.use({ timezoneId: 'Asia/Kolkata' });

async function ringAtEight(page, names) {
  const medicines = names.map((name) => aMedicine({ name, startDate: DAY }));
  await clockShows(page, '07:59');
  await openWith(page, { also: withMedicines({ medicines }) });
  await expect(shown(page, `0 of ${names.length} done`)).toBeVisible();
  await clockShows(page, '08:00');
  await expect(reminder(page)).toHaveCount(1);
}

test('acceptance 6 and 7 hold for a group with one dose already answered', async ({ page }) => {
  await ringAtEight(page, ['Aspirin', 'Metformin', 'Ramipril']);
  await button(page, 'Mark taken: Metformin 500 mg, 08:00').click();
  await expect(reminder(page)).toContainText('Test: 2 medicines due at 08:00');
  await button(reminder(page), 'Snooze').click();
  await expect(shown(page, 'Snoozed until 08:10')).toHaveCount(2);
  await expect(reminder(page)).toBeHidden();
  await clockShows(page, '08:10');
  await expect(reminder(page)).toContainText('Aspirin 500 mg, Ramipril 500 mg');
  await button(reminder(page), 'Taken').click();
  await button(page, 'Medicines').click();
  await expect(page.getByRole('group', { name: 'Last 7 days: 100%, 3 of 3 taken' })).toBeVisible();
});

test('an unanswered card outlasts a reload, rings again once, and gives way the next day', async ({
  page,
}) => {
  await withStatusBar(page, 47);
  await ringAtEight(page, ['Metformin']);
  expect((await reminder(page).boundingBox()).y).toBeGreaterThan(47);
  await clockShows(page, '08:20');
  await page.reload();
  await expect(reminder(page)).toContainText('due at 08:00 on Wed 10 Jun');
  await button(page, 'Close reminder').click();
  await atRest(page);
  await page.reload();
  await expect(shown(page, 'Due now')).toBeVisible();
  await expect(reminder(page)).toBeHidden();

  await clockShows(page, '08:30');
  await expect(reminder(page)).toContainText('Not marked yet: Metformin 500 mg');
  await clockShows(page, '08:00', '2026-06-11');
  await expect(reminder(page)).toHaveText([/due at 08:00 on Thu 11 Jun/]);
});

test('a group’s reminder opens its doses, where one tap marks them all', async ({ page }) => {
  await ringAtEight(page, ['Aspirin', 'Metformin']);
  await reminder(page).getByRole('button', { name: /^Open/ }).click();
  await expect(page.getByRole('heading', { name: 'Doses' })).toBeVisible();
  await button(page, 'Mark all 2 taken: 08:00').click();
  await expect(shown(page, 'Taken at 08:00', { exact: true })).toHaveCount(2);
});
