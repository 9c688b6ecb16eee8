import { doseId } from '@/features/medicines/domain/dose';
import { PAGE_PATHS, TAB_PATHS } from '@/app/routes';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine, withMedicines } from '@test/medicines';

import { chooseBackup, downloadBackup } from './support/backups';
import { downloadCsv } from './support/files';
import { choosePin, enterPin } from './support/firstLaunch';
import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

test.use({ timezoneId: 'UTC' });

const PIN = '2468';
const DAY = '2026-06-10';
const SECRETS = /Secret|187/i;

const asha = aProfile({ name: 'Asha', locked: true });
const ravi = aProfile({ name: 'Ravi', createdAt: '2021-01-01T00:00:00.000Z' });
const takenAt = `${DAY}T07:00:00Z`;
const reading = aReading({
  profileId: asha.id,
  takenAt,
  values: { mgdl: 187 },
  note: 'Secret note',
  tags: ['secret tag'],
});
const medicines = ['Secretol', 'Secretin'].map((name) => aMedicine({ name, profileId: asha.id }));

const clockShows = (page, time) => page.clock.setFixedTime(`${DAY}T${time}Z`);
const owner = (page, name) => button(page, `${name}’s logbook. Switch profile`);
const asksForPin = (page) => expect(shown(page, 'Enter Asha’s PIN')).toBeVisible();
const ashasReading = (page) => button(page, 'Blood sugar 187 mg/dL. Edit');
const leaks = (page) => page.evaluate(() => window.leaks);

/** Leaves Asha's logbook open, just after she has chosen her PIN. Gives her recovery code. */
async function openHousehold(page) {
  await clockShows(page, '07:30');
  // Notes every secret that enters the page after a load, however briefly or well hidden.
  await page.addInitScript((source) => {
    window.leaks = [];
    new MutationObserver(() => {
      const root = document.getElementById('root');
      const parts = [...(root?.parentNode.querySelectorAll('div, input, textarea') ?? [])];
      const text = parts
        .map((part) => `${part.value ?? part.textContent} ${part.ariaLabel}`)
        .join();
      window.leaks.push(...(text.match(new RegExp(source, 'i')) ?? []));
    }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
  }, SECRETS.source);
  await openWith(page, {
    profiles: [asha, ravi],
    readings: [reading, aReading({ profileId: ravi.id, takenAt })],
    also: withMedicines({ medicines }),
  });
  const recoveryCode = await choosePin(page, PIN);
  await expect(ashasReading(page)).toBeVisible();
  expect(await leaks(page)).not.toEqual([]);
  return recoveryCode;
}

async function handToRavi(page) {
  await owner(page, 'Asha').click();
  await button(page, 'Ravi, No PIN').click();
  await expect(owner(page, 'Ravi')).toBeVisible();
}

async function setVisibility(page, state) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('acceptance 8: five wrong PINs bring a 30 second wait, which a restart does not end', async ({
  page,
}) => {
  await openHousehold(page);
  await handToRavi(page);
  await owner(page, 'Ravi').click();
  await button(page, 'Asha, Locked').click();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '0000');
    await expect(shown(page, `Wrong PIN. ${left} left.`)).toBeVisible();
    if (left === '3 tries') await page.reload();
  }
  await enterPin(page, '0000');
  await expect(shown(page, 'Try again in 30 seconds')).toBeVisible();

  await clockShows(page, '07:30:29');
  await page.reload();
  await expect(shown(page, 'Try again in 1 second')).toBeVisible();
  await expect(field(page, 'PIN')).not.toBeEditable();
  await expect(button(page, '2')).toBeDisabled();

  await clockShows(page, '07:30:30');
  for (const key of [...'245', 'Erase last digit', ...'68', 'Continue'])
    await button(page, key).click();
  await expect(ashasReading(page)).toBeVisible();
});

test('a minute in the background locks, and takes an open question with it', async ({ page }) => {
  await openHousehold(page);
  await setVisibility(page, 'hidden');
  await clockShows(page, '07:30:59');
  await setVisibility(page, 'visible');
  await ashasReading(page).click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await setVisibility(page, 'hidden');
  await clockShows(page, '07:31:59');
  await setVisibility(page, 'visible');
  await asksForPin(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await page.locator('#root').textContent()).not.toMatch(SECRETS);
  await enterPin(page, PIN);
  await expect(ashasReading(page)).toBeVisible();
});

test('a switch leaves no message, and no way back, to the other logbook', async ({ page }) => {
  await openHousehold(page);
  await ashasReading(page).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await handToRavi(page);
  expect(await button(page, 'Undo').count()).toBe(0);
  await page.goBack();
  await expect(owner(page, 'Ravi')).toBeVisible();
  expect(await page.locator('#root').textContent()).not.toMatch(SECRETS);
});

test('the recovery code resets a forgotten PIN and keeps the data', async ({ page }) => {
  const recoveryCode = await openHousehold(page);
  await page.reload();
  await button(page, 'Forgot PIN').click();
  await field(page, 'Recovery code').fill('1234');
  await button(page, 'Continue').click();
  await expect(shown(page, 'Wrong recovery code')).toBeVisible();
  await field(page, 'Recovery code').fill(recoveryCode);
  await button(page, 'Continue').click();
  expect(await choosePin(page, '135790')).not.toBe(recoveryCode);
  await expect(ashasReading(page)).toBeVisible();

  await page.reload();
  await enterPin(page, PIN);
  await expect(shown(page, 'Wrong PIN')).toBeVisible();
  await enterPin(page, '135790');
  await expect(ashasReading(page)).toBeVisible();
});

test('a PIN is set and removed in the profile’s settings', async ({ page }) => {
  await openWith(page, {}, '/profile');
  await button(page, 'Set a PIN').click();
  await choosePin(page, PIN);
  await expect(button(page, 'Change PIN')).toBeVisible();
  await page.reload();
  await enterPin(page, PIN);
  await button(page, 'Remove PIN').click();
  await enterPin(page, PIN);
  await expect(button(page, 'Set a PIN')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Set a PIN')).toBeVisible();
});

test('on a small phone, every key and way out shows without scrolling', async ({ page }) => {
  const expectWhole = async (...names) => {
    for (const name of [...'1234567890', 'Continue', ...names]) {
      await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
    }
  };
  // 640 high, less the status bar and the gesture bar.
  await page.setViewportSize({ width: 360, height: 592 });
  await page.goto('/');
  await button(page, 'Accept').click();
  await field(page, 'Profile name').fill('Asha');
  await button(page, 'Continue').click();
  await choice(page, 'mmol/L').click();
  await button(page, 'Continue').click();
  await expectWhole('Skip');
  await choosePin(page, PIN);
  await owner(page, 'Asha').click();
  await button(page, 'Name and PIN').click();
  await button(page, 'Remove PIN').click();
  await expectWhole('Close');
  await page.reload();
  await expectWhole('Forgot PIN', 'Switch profile');
});

const ADDRESSES = [
  ...Object.values({ ...TAB_PATHS, ...PAGE_PATHS }),
  `${PAGE_PATHS.EditReading}?id=${reading.id}`,
  `${PAGE_PATHS.Medicine}?id=${medicines[0].id}`,
  `${PAGE_PATHS.MedicineForm}?id=${medicines[0].id}`,
  `${PAGE_PATHS.Doses}?day=${DAY}&ids=${doseId(aDoseEvent(medicines[0], { day: DAY }))}`,
];

test.describe('without its PIN, a locked profile gives nothing to', () => {
  test('any web path', async ({ page }) => {
    test.slow();
    await openHousehold(page);
    for (const address of ADDRESSES) {
      await page.goto(`/${address}`);
      await asksForPin(page);
      expect(await leaks(page), address).toEqual([]);
    }
  });

  test('any web path of another profile', async ({ page }) => {
    test.slow();
    await openHousehold(page);
    await handToRavi(page);
    for (const address of ADDRESSES) {
      await page.goto(`/${address}`);
      await expect(owner(page, 'Ravi'), address).toBeVisible();
      await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
      expect(await leaks(page), address).toEqual([]);
    }
  });

  test('an export, a backup, a restore or deleting all data', async ({ page }) => {
    const giveUp = async () => {
      await enterPin(page, '0000');
      await expect(shown(page, 'Wrong PIN')).toBeVisible();
      await button(page.getByRole('dialog'), 'Close').click();
    };
    await openHousehold(page);
    await handToRavi(page);

    await page.goto('/export');
    await choice(page, 'Asha').click();
    await giveUp();
    expect(await downloadCsv(page)).not.toMatch(SECRETS);
    expect(await leaks(page)).toEqual([]);

    await page.goto('/backup');
    await page.getByRole('switch', { name: 'Include Asha' }).click();
    const backup = await downloadBackup(page, giveUp);
    expect(backup).not.toContain(asha.id);
    await expect(shown(page, 'Left out: Asha (locked)')).toBeVisible();

    const emptied = { ...JSON.parse(backup), profiles: [{ ...asha, locked: false }], readings: [] };
    await chooseBackup(page, JSON.stringify(emptied));
    await giveUp();
    await expect(shown(page, 'A locked profile is restored only with its PIN.')).toBeVisible();
    expect(await leaks(page)).toEqual([]);

    await page.goto('/delete-data');
    await button(page, 'Delete all data').click();
    await button(page, 'Delete').click();
    await giveUp();
    await owner(page, 'Ravi').click();
    await button(page, 'Asha, Locked').click();
    await enterPin(page, PIN);
    await expect(ashasReading(page)).toBeVisible();
  });

  test('the buttons of its reminder', async ({ page }) => {
    await openHousehold(page);
    await handToRavi(page);
    await clockShows(page, '08:00');
    await button(page, 'Skipped').click();
    await asksForPin(page);
    await button(page.getByRole('dialog'), 'Close').click();
    await button(page, 'Taken').click();
    await enterPin(page, PIN);
    await expect(shown(page, 'Marked as taken')).toBeVisible();
    await expect(owner(page, 'Ravi')).toBeVisible();
  });

  test('a reminder, until it is opened with the PIN', async ({ page }) => {
    await openHousehold(page);
    await handToRavi(page);
    await page.goto('/medicines');
    await expect(shown(page, 'reminders appear only while this page is open')).toBeVisible();
    await clockShows(page, '08:00');
    await shown(page, 'Asha: 2 medicines due at 08:00').click();
    await asksForPin(page);
    expect(await leaks(page)).toEqual([]);
    await enterPin(page, PIN);
    await expect(page.getByRole('group', { name: 'Secretol, 08:00' })).toBeVisible();
  });
});
