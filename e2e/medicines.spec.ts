import { aProfile } from '@test/logbooks';
import { aMedicine, withMedicines } from '@test/medicines';

import { atRest } from './support/activity';
import { enterPin, fillProfile, firstLaunch } from './support/firstLaunch';
import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';
import { clockShows, DAY, markTaken, reminder } from './support/today';

test.use({ timezoneId: 'Asia/Kolkata' });

const week = (page) => page.getByRole('group', { name: /^Last 7 days/ });

async function openMedicines(page, medicines = [], profiles = [aProfile()]) {
  await clockShows(page, '07:59');
  await openWith(page, { profiles, also: withMedicines({ medicines }) }, '/medicines');
  await expect(shown(page, 'reminders appear only while this page is open')).toBeVisible();
}

async function addMetforminAtEight(page, profile = {}) {
  await clockShows(page, '07:59');
  await firstLaunch(page, profile);
  await button(page, 'Medicines').click();
  await button(page, 'Add medicine').click();
  await field(page, 'Medicine name').fill('Metformin');
  await field(page, 'Strength').fill('500 mg');
  await field(page, 'Time').fill('08:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'No doses to count yet')).toBeVisible();
}

test('acceptance 6: Taken on a reminder one minute ahead marks the dose and updates adherence', async ({
  page,
}) => {
  await addMetforminAtEight(page);
  await expect(reminder(page)).toBeHidden();
  await clockShows(page, '08:00');
  await expect(reminder(page)).toContainText('Metformin 500 mg');
  await button(reminder(page), 'Taken').click();
  await expect(reminder(page)).toBeHidden();
  await expect(week(page)).toHaveAccessibleName('Last 7 days: 100%, 1 of 1 taken');
  await page.reload();
  await expect(shown(page, 'Taken', { exact: true })).toBeVisible();
});

test('acceptance 7: Snooze brings a new reminder ten minutes later, also after a reload', async ({
  page,
}) => {
  await addMetforminAtEight(page);
  await clockShows(page, '08:00');
  await button(reminder(page), 'Snooze').click();
  await expect(shown(page, 'Snoozed until 08:10')).toBeVisible();
  await clockShows(page, '08:09:59');
  await page.reload();
  await expect(shown(page, 'Snoozed until 08:10')).toBeVisible();
  await expect(reminder(page)).toBeHidden();
  await clockShows(page, '08:10');
  await button(reminder(page), 'Skipped').click();
  await expect(week(page)).toHaveAccessibleName('Last 7 days: 0%, 0 of 1 taken, 1 skipped');
});

test('another profile’s reminder opens its dose card, where an answer can be corrected', async ({
  page,
}) => {
  const asha = aProfile({ name: 'Asha', createdAt: '2021-01-01T00:00:00.000Z' });
  await openMedicines(page, [aMedicine({ profileId: asha.id })], [aProfile(), asha]);
  await clockShows(page, '08:00');
  await reminder(page).getByText('Asha: due at 08:00').click();
  const card = page.getByRole('group', { name: 'Metformin, 08:00' });
  await button(card, 'Taken').click();
  await expect(card).toContainText('Taken at 08:00');
  await expect(button(page, 'Asha’s logbook. Switch profile')).toBeVisible();
  await button(card, 'Change answer').click();
  await button(card, 'Skipped').click();
  await expect(card).toContainText('Marked as skipped');
  await button(card, 'Change answer').click();
  await button(card, 'Remove answer').click();
  await expect(card).toContainText('Due');
});

test('a locked profile’s reminder names no medicine, and opens only after the PIN', async ({
  page,
}) => {
  await addMetforminAtEight(page, { pin: '2468' });
  await page.reload();
  await expect(field(page, 'PIN')).toBeVisible();
  await clockShows(page, '08:00');
  await expect(reminder(page)).toContainText('Test: 1 medicine due at 08:00');
  await reminder(page).getByRole('button', { name: /^Open/ }).click();
  await expect(reminder(page)).toBeHidden();
  await expect(page.getByText('Metformin')).toHaveCount(0);
  await enterPin(page, '2468');
  await expect(page.getByRole('group', { name: 'Metformin, 08:00' })).toContainText('Due');
});

test('a double tap on one reminder does not answer the next', async ({ page }) => {
  const medicines = [
    aMedicine({ name: 'Amlodipine', startDate: DAY, times: ['07:59'] }),
    aMedicine({ startDate: DAY }),
  ];
  await openMedicines(page, medicines);
  await clockShows(page, '08:00');
  await expect(reminder(page)).toHaveCount(2);
  const { x, y } = await button(reminder(page).first(), 'Taken').boundingBox();
  const tap = () => page.mouse.click(x + 20, y + 20);
  // An animation times the guard. With it held, the second tap is in time however busy the machine.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await tap();
  await expect(reminder(page)).toHaveCount(1);
  await tap();
  await devTools.send('Animation.setPlaybackRate', { playbackRate: 1 });
  await button(reminder(page), 'Skipped').click();
  await expect(week(page)).toHaveAccessibleName('Last 7 days: 50%, 1 of 2 taken, 1 skipped');
});

test('Home marks a dose as taken in one tap, and can undo it', async ({ page }) => {
  await clockShows(page, '08:30');
  await openWith(page, { also: withMedicines({ medicines: [aMedicine()] }) });
  await markTaken(page).click();
  await expect(button(page, '08:00 Metformin 500 mg taken')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(markTaken(page)).toBeVisible();
});

test('missed days can be put right', async ({ page }) => {
  await openMedicines(page, [aMedicine({ startDate: '2026-06-08' })]);
  await expect(week(page)).toHaveAccessibleName('Last 7 days: 0%, 0 of 2 taken, 2 missed');
  await button(page, 'Earlier days').click();
  await button(page, 'Taken').click();
  await expect(button(page, 'Change answer')).toBeVisible();
  await button(page, 'Back').click();
  await expect(week(page)).toHaveAccessibleName('Last 7 days: 50%, 1 of 2 taken, 1 missed');
});

test('the form names each fault, and asks before losing what was typed', async ({ page }) => {
  await openMedicines(page);
  await button(page, 'Add medicine').click();
  await choice(page, 'Some days').click();
  await page.getByRole('button', { name: /^Dates and supply/ }).click();
  await page.getByRole('switch', { name: 'Ends on a set day' }).click();
  await field(page, 'End date').fill('2026-06-09');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the medicine’s name',
    'Choose at least one day',
    'The end date cannot be before the start date',
  ]);
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Medicine name').fill('Vitamin D');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await field(page, 'End date').fill('2026-07-01');
  await button(page, 'Add a time').click();
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Vitamin D')).toContainText('Sun at 08:00, 20:00');
  await expect(shown(page, 'No doses today.')).toBeVisible();
});

test('a medicine is moved, paused, resumed, stopped and deleted', async ({ page }) => {
  const confirm = (label) => button(page.getByRole('dialog'), label).click();
  await openMedicines(page, [aMedicine({ startDate: DAY })]);
  await markTaken(page).click();
  await button(page, 'Dismiss').click();
  await button(page, 'Metformin 500 mg').click();
  await button(page, 'Edit').click();
  await field(page, 'Time').fill('09:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Every day at 09:00', { exact: true })).toBeVisible();
  await expect(button(page, 'Wednesday 10 June: 1 taken')).toBeVisible();

  await button(page, 'Pause').click();
  await confirm('Pause');
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Dismiss').click();
  await button(page, 'Stop').click();
  await confirm('Stop');
  await expect(button(page, 'Start again')).toBeVisible();
  await button(page, 'Dismiss').click();
  await button(page, 'Delete').click();
  await confirm('Delete');
  await expect(shown(page, 'No medicines yet')).toBeVisible();
});

test('a sample reminder arrives', async ({ page }) => {
  await openMedicines(page);
  await button(page, 'Send a sample reminder').click();
  await expect(shown(page, 'will arrive in 5 seconds')).toBeVisible();
  await clockShows(page, '07:59:05');
  await button(reminder(page), 'Close reminder').click();
  await expect(reminder(page)).toBeHidden();
});

test('the day of doses that was stepped to is still there after a reload', async ({ page }) => {
  await openMedicines(page, [aMedicine()]);
  await page.goto(`/doses?day=${DAY}`);
  await button(page, 'Previous day').click();
  await expect(button(page, 'Previous day')).toBeFocused();
  await expect(page).toHaveURL('/doses?day=2026-06-09');
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: /^Yesterday$/ })).toBeVisible();
});

test('a half-written medicine is there again after a restart, until it is saved or discarded', async ({
  page,
}) => {
  await openMedicines(page);
  const name = field(page, 'Medicine name');
  const addMedicine = () => button(page, 'Add medicine').click();
  await addMedicine();
  await name.fill('Ramipril');
  await field(page, 'Time').fill('21:15');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await atRest(page);
  await page.goto('/medicines');
  await addMedicine();
  await expect(shown(page, 'This medicine was left unsaved.')).toBeVisible();
  await expect(name).toHaveValue('Ramipril');
  await expect(field(page, 'Time')).toHaveValue('21:15');
  await button(page, 'Save').click();

  await addMedicine();
  await expect(name).toHaveValue('');
  await name.fill('Aspirin');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await addMedicine();
  await expect(name).toHaveValue('');
});

test('a reminder leaves the page usable, and its dose card is forgotten on a switch', async ({
  page,
}) => {
  await addMetforminAtEight(page, { name: 'Asha', pin: '2468' });
  await button(page, 'Asha’s logbook. Switch profile').click();
  await button(page, 'Add profile').click();
  await fillProfile(page, { name: 'Ravi' });
  await clockShows(page, '08:00');
  await expect(reminder(page)).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Back').click();

  await reminder(page).getByRole('button', { name: /^Open/ }).click();
  await button(page, 'Switch profile').click();
  await page.getByRole('button', { name: /^Ravi/ }).click();
  await button(page, 'Ravi’s logbook. Switch profile').click();
  await page.getByRole('button', { name: /^Asha/ }).click();
  await enterPin(page, '2468');
  await expect(shown(page, 'Due now')).toBeVisible();
  await expect(page).toHaveURL('/');
});
