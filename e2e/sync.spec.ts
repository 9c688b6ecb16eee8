import { aProfile, aReading, daysAgo } from '@test/logbooks';

import { markDeleted } from '@/shared/records/record';

import { logReading } from './support/readings';
import { openWith } from './support/seed';
import { signIn, signInOnNewPhone, test, upToDate } from './support/sync';
import { button, expect, shown } from './support/test';

const ravi = aProfile({ name: 'Ravi', createdAt: '2021-01-01T00:00:00.000Z' });
const sugar = aReading({ values: { mgdl: 123 } });
const pressure = { type: 'Blood pressure', numbers: { Systolic: 135, Diastolic: 85 } };

const valuesIn = async (cloud) => (await cloud.everything()).readings.map(({ values }) => values);

async function openSync(page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign-in and sync').click();
}

async function deleteAccount(page) {
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
}

test('acceptance 11: a reading added offline is in the cloud after Sync, and on a second phone', async ({
  page,
  secondPhone,
  cloud,
}) => {
  await openWith(page, {}, '/sync');
  await signIn(page);
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await logReading(page, pressure);
  await expect(shown(page, '135/85').first()).toBeVisible();
  await openSync(page);
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Sync failed')).toBeVisible();
  expect(await valuesIn(cloud)).toEqual([]);

  await page.context().setOffline(false);
  await button(page, 'Sync').click();
  await upToDate(page);
  expect(await valuesIn(cloud)).toEqual([{ sys: 135, dia: 85 }]);

  await signInOnNewPhone(secondPhone);
  await expect(shown(secondPhone, '135/85').first()).toBeVisible();

  // No tap is needed: the second phone sends after the edit, and the first fetches on opening.
  await logReading(secondPhone, { numbers: { 'Blood sugar': 111 } });
  await expect.poll(() => valuesIn(cloud)).toHaveLength(2);
  await page.goto('/');
  await expect(button(page, 'Blood sugar 111 mg/dL. Edit')).toBeVisible();
});

test('another profile is sent only once it is turned on', async ({ page, cloud }) => {
  const readings = [sugar, aReading({ profileId: ravi.id })];
  await openWith(page, { profiles: [aProfile(), ravi], readings }, '/sync');
  await signIn(page);
  await expect(page.getByRole('switch', { name: 'Test' })).toBeChecked();
  expect(await valuesIn(cloud)).toEqual([{ mgdl: 123 }]);
  await page.getByRole('switch', { name: 'Ravi', checked: false }).click();
  await expect.poll(() => valuesIn(cloud)).toHaveLength(2);
});

test('deleting the account wipes this phone only once confirmed, and spares the other', async ({
  page,
  secondPhone,
  cloud,
}) => {
  await openWith(page, { readings: [sugar] }, '/sync');
  await signIn(page);
  await signInOnNewPhone(secondPhone);

  await page.getByRole('checkbox', { name: 'Also delete on this phone' }).click();
  await page.context().setOffline(true);
  await deleteAccount(page);
  await expect(page.getByRole('alert').last()).toContainText('could not be reached');
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await valuesIn(cloud)).toHaveLength(1);

  await page.context().setOffline(false);
  await deleteAccount(page);
  await expect(button(page, 'Accept')).toBeVisible();
  await expect(cloud.everything()).rejects.toThrow('401');

  await secondPhone.goto('/sync');
  await expect(secondPhone.getByRole('alert')).toContainText('signed out of sync');
  await expect(button(secondPhone, 'Sign in with Google')).toBeVisible();
  await button(secondPhone, 'Back').click();
  await expect(button(secondPhone, 'Blood sugar 123 mg/dL. Edit')).toBeVisible();
});

test('without an account nothing is requested from anywhere else', async ({ page, baseURL }) => {
  const outside = [];
  page.context().on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) outside.push(request.url());
  });
  await page.clock.install();
  await openWith(page);
  await logReading(page, pressure);
  await openSync(page);
  await page.clock.fastForward('10:00');
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  expect(outside).toEqual([]);
});

test('the server’s page offers Google’s answer to the Android app', async ({ page, backend }) => {
  // Keeps the browser from looking for an app to open.
  await page.addInitScript(() => addEventListener('click', (event) => event.preventDefault()));
  await page.goto(`${backend.url()}/auth/google/return#state=s&id_token=t`);
  await expect(page.getByRole('link', { name: 'Return to the logbook' })).toHaveAttribute(
    'href',
    'org.bpsugarlogbook.app:/oauthredirect#state=s&id_token=t',
  );
});

test('a name typed on a new phone before signing in joins the account’s logbook', async ({
  page,
  cloud,
}) => {
  await cloud.sync({
    profiles: [aProfile({ name: 'Test Rao' })],
    readings: [aReading({ profileId: aProfile({ name: 'Test Rao' }).id, takenAt: daysAgo(1) })],
  });
  await openWith(page, { readings: [sugar] }, '/sync');
  await button(page, 'Sign in with Google').click();
  await expect(shown(page, 'This logbook does not sync')).toBeVisible();
  await button(page, 'Yes, open it').click();
  await button(page, 'Move').click();
  await expect(shown(page, /^Good \w+, Test Rao/)).toBeVisible();
  await expect.poll(() => valuesIn(cloud)).toHaveLength(2);
  expect((await cloud.everything()).profiles).toHaveLength(1);
});

test('a profile deleted on another phone goes with a notice, and nobody else’s opens', async ({
  page,
  cloud,
}) => {
  await openWith(page, { profiles: [aProfile(), ravi], readings: [sugar] }, '/sync');
  await signIn(page);
  await cloud.sync({ profiles: [markDeleted(aProfile())] });
  await button(page, 'Sync').click();
  await expect(shown(page, 'Test’s logbook was deleted on another phone')).toBeVisible();
  await button(page, 'Continue').click();
  await button(page, 'Ravi, No PIN').click();
  await expect(button(page, 'Add reading')).toBeVisible();
});

test('signing out and deleting all data say what the account lacks', async ({ page }) => {
  await openWith(page, {}, '/sync');
  await signIn(page);
  await page.route('**/sync', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await button(page, 'Back').click();
  await logReading(page, pressure);
  await openSync(page);
  await button(page, 'Sign out').click();
  await expect(shown(page, 'still missing 1 change')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  await page.goto('/delete-data');
  await expect(shown(page, 'still missing 1 change')).toBeVisible();
});
