import { aMedicine, withMedicines } from '@test/medicines';

import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

test.use({ timezoneId: 'UTC' });

const DAY = '2026-06-10';
const clockShows = (page, time, day = DAY) => page.clock.setFixedTime(`${day}T${time}Z`);
const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const inDialog = (page, label) => button(page.getByRole('dialog').last(), label).click();
const openDates = (page) => page.getByRole('button', { name: /^Dates and supply/ }).click();

async function openAt(page, time, medicines = [], path = '/medicines') {
  await clockShows(page, time);
  await openWith(page, { also: withMedicines({ medicines }) }, path);
}

async function startAdding(page, name) {
  await button(page, 'Add medicine').click();
  await field(page, 'Medicine name').fill(name);
}

test('insulin with two amounts, a weekly tablet and an inhaler can all be entered', async ({
  page,
}) => {
  await openAt(page, '11:00');
  await startAdding(page, 'Insulin');
  await field(page, 'Each time').fill('14 units');
  await tick(page, 'Before food');
  await button(page, 'Add a time').click();
  await tick(page, 'Different amounts');
  await field(page, 'Amount 2').fill('8 units');
  await expect(
    shown(page, 'Next: today 20:00 (8 units), tomorrow 08:00 (14 units) and 20:00 (8 units)'),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Insulin')).toContainText(
    '14 units at 08:00, 8 units at 20:00, before food',
  );

  await startAdding(page, 'Alendronate');
  await choice(page, 'Every few days').click();
  await expect(shown(page, 'Next: Fri 12 Jun 08:00, Sun 14 Jun, Tue 16 Jun')).toBeVisible();
  await choice(page, 'Weeks').click();
  await button(page, 'Less often').click();
  await openDates(page);
  await field(page, 'Start date').fill('2026-06-01');
  await expect(shown(page, 'Doses are counted from now on')).toBeVisible();
  await expect(shown(page, /^Next: Mon 15 Jun 08:00, Mon 29 Jun/)).toBeVisible();
  await button(page, 'Save').click();

  await startAdding(page, 'Inhaler');
  await field(page, 'Each time').fill('2 puffs');
  await choice(page, 'When needed').click();
  await openDates(page);
  await field(page, 'How many you have now').fill('7');
  await button(page, 'Save').click();
  await clockShows(page, '11:05');
  await button(page, 'Took one now: Inhaler').click();
  await expect(shown(page, 'Last taken at 11:05')).toBeVisible();
  await button(page, 'Took one now: Inhaler').click();
  await inDialog(page, 'Cancel');
  await button(page, 'Home').click();
  await expect(button(page, 'Inhaler is running low')).toContainText('5 left');
  await button(page, 'Inhaler is running low').click();
  await button(page, 'Count again').click();
  await field(page, 'How many you have now').fill('200');
  await inDialog(page, 'Save');
  await expect(shown(page, '200 left', { exact: true })).toBeVisible();
});

test('a new strength is dated, and the calendar opens a past day to correct it', async ({
  page,
}) => {
  const medicine = aMedicine({ startDate: '2026-05-30' });
  await openAt(page, '15:00', [medicine], `/medicine?id=${medicine.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Strength').fill('100 mg');
  await expect(choice(page, 'It changes from now on')).toBeChecked();
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await field(page, 'Strength').fill('1000 mg');
  await choice(page, 'I am correcting a typing mistake').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Strength changed from 500 mg to 1000 mg')).toBeVisible();

  await button(page, 'Previous month').click();
  await button(page, 'Sunday 31 May: 1 missed').click();
  const card = page.getByRole('group', { name: 'Metformin, 08:00' });
  await expect(card).toContainText('Metformin 500 mg');
  await button(card, 'Taken').click();
  await button(card, 'Time and note').click();
  await field(page, 'Time taken').fill('09:15');
  await field(page, 'Note').fill('On the train');
  await inDialog(page, 'Save');
  await expect(card).toContainText('Taken at 09:15On the train');
  await button(page, 'Record an extra dose').click();
  await inDialog(page, 'Save');
  await expect(page.getByRole('group', { name: 'Metformin, 15:00' })).toContainText('500 mg');
  await button(page, 'Back').click();
  await expect(button(page, 'Sunday 31 May: 2 taken')).toBeVisible();
  await page.goto('/reports');
  await expect(shown(page, 'Metformin 500 mg')).toBeVisible();
  await expect(shown(page, 'Metformin 1000 mg')).toBeHidden();
});

test('a dose that is hours away, and a second entry of one medicine, each ask first', async ({
  page,
}) => {
  await openAt(page, '11:00', [aMedicine({ times: ['22:00'] })], `/doses?day=${DAY}`);
  await button(page, 'Taken').click();
  await expect(page.getByRole('dialog')).toContainText('Metformin 500 mg is not due until 22:00');
  await inDialog(page, 'Cancel');
  await expect(shown(page, 'Later')).toBeVisible();

  await page.goto('/medicines');
  await startAdding(page, 'metformin');
  await field(page, 'Time').fill('22:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Metformin is already in your list');
});

test('a finished course starts again through the form, with an end', async ({ page }) => {
  const medicine = aMedicine({ startDate: '2026-05-01', endDate: '2026-05-05' });
  await openAt(page, '07:00', [medicine], `/medicine?id=${medicine.id}`);
  await button(page, 'Start again').click();
  await expect(field(page, 'End date')).toHaveValue('2026-06-14');
  await button(page, 'Save').click();
  await expect(shown(page, 'From 10 Jun 2026 until 14 Jun 2026')).toBeVisible();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a medicine added while the clock was years ahead rings once it is corrected', async ({
  page,
}) => {
  await clockShows(page, '07:00', '2037-01-06');
  await openWith(page, {}, '/medicines');
  await startAdding(page, 'Ramipril');
  await button(page, 'Save').click();
  await button(page, 'Ramipril').waitFor();
  await clockShows(page, '07:30');
  await page.goto(`/doses?day=${DAY}`);
  await expect(page.getByRole('group', { name: 'Ramipril, 08:00' })).toBeVisible();
  await clockShows(page, '08:00');
  await expect(page.getByRole('alert', { name: /^Reminder/ })).toContainText('Ramipril');
});
