import { aReading, daysAgo } from '@test/logbooks';
import { aMedicine, withMedicines } from '@test/medicines';

import { chooseBackup, downloadBackup } from './support/backups';
import { chooseCsv } from './support/files';
import { fillReading } from './support/readings';
import { openWith, readDatabase } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

test.use({ hasTouch: true });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/**
 * Taps one place twice. The guard runs on the time of animations, which is held at the gap, so
 * that a busy machine cannot stretch it.
 */
async function doubleTapper(page, gap) {
  const session = await page.context().newCDPSession(page);
  const runAnimations = (playbackRate) =>
    session.send('Animation.setPlaybackRate', { playbackRate });
  return async (control) => {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await runAnimations(0);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(gap);
    await page.evaluate((time) => {
      for (const animation of document.getAnimations()) animation.currentTime = time;
      return new Promise(requestAnimationFrame);
    }, gap);
    await page.touchscreen.tap(x + width / 2 + 4, y + height / 2 - 4);
    await runAnimations(1);
  };
}

for (const gap of [50, 200, 400]) {
  test(`first launch and a reading, with double taps ${gap} ms apart`, async ({ page }) => {
    await page.goto('/');
    const doubleTap = await doubleTapper(page, gap);
    await doubleTap(button(page, 'Accept'));
    await expect(page.getByRole('alert')).toHaveCount(0);
    await field(page, 'Profile name').fill('Test');
    await doubleTap(button(page, 'Continue'));
    await choice(page, 'mmol/L').click();
    await doubleTap(button(page, 'Continue'));
    await doubleTap(button(page, 'Skip'));

    await doubleTap(button(page, 'Add reading'));
    await expect(field(page, 'Blood sugar').and(page.getByRole('textbox'))).toBeFocused();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.keyboard.type('5.5');
    await doubleTap(button(page, 'Save'));
    await button(page, 'History').click();
    await expect(page.getByRole('button', { name: /5\.5 mmol\/L/ })).toHaveCount(1);

    await doubleTap(page.getByRole('button', { name: /Explain the ranges/ }));
    await doubleTap(button(page.getByRole('dialog'), 'Close'));
    await doubleTap(page.getByRole('button', { name: /5\.5 mmol\/L/ }));
    await doubleTap(button(page, 'Delete'));
    await doubleTap(button(page.getByRole('dialog'), 'Cancel'));
    await doubleTap(button(page, 'Delete'));
    await doubleTap(button(page.getByRole('dialog'), 'Delete'));
    await doubleTap(button(page, 'Undo'));
    await expect(page.getByRole('button', { name: /5\.5 mmol\/L/ })).toHaveCount(1);

    await fillReading(page, { numbers: { 'Blood sugar': '6.1' } });
    await doubleTap(button(page, 'Close'));
    await doubleTap(button(page, 'Keep editing'));
    await doubleTap(button(page, 'Close'));
    await doubleTap(button(page, 'Discard'));
    await expect(heading(page, 'History')).toBeVisible();
    await expect(page.getByRole('button', { name: /mmol\/L/ })).toHaveCount(1);
  });

  test(`a sitting, a banner, an import and a restore, with double taps ${gap} ms apart`, async ({
    page,
  }) => {
    await openWith(page);
    const doubleTap = await doubleTapper(page, gap);
    await fillReading(page, { type: 'Blood pressure', numbers: { Systolic: 190, Diastolic: 95 } });
    await doubleTap(button(page, 'Add another'));
    await page.keyboard.type('17090');
    await expect(shown(page, 'Average of 2: 180/93')).toBeVisible();
    await doubleTap(button(page, 'Save'));
    await doubleTap(button(page, 'Got it'));
    await expect(shown(page, /^Good /)).toBeVisible();

    await page.goto('/backup');
    const backup = await downloadBackup(page);
    await page.goto('/import');
    await chooseCsv(page, 'Date,Time,Glucose (mg/dL)\n2026-03-14,08:00,96\n');
    await doubleTap(button(page, 'Continue'));
    await expect(shown(page, '1 new reading')).toBeVisible();
    await doubleTap(button(page, 'Import'));
    await expect(shown(page, '1 reading imported')).toBeVisible();

    await page.goto('/backup');
    await chooseBackup(page, backup);
    await doubleTap(button(page, 'Replace'));
    await expect(shown(page, 'Backup restored')).toBeVisible();
    expect(
      await (
        await readDatabase(page)
      )('select amount from readings order by instant'),
    ).toEqual([{ amount: 190 }, { amount: 170 }]);
  });

  test(`medicines and settings, with double taps ${gap} ms apart`, async ({ page }) => {
    await page.clock.setFixedTime(daysAgo(0, '09:00'));
    const readings = [aReading({ takenAt: daysAgo(0, '07:00') })];
    const also = withMedicines({ medicines: [aMedicine({ times: ['08:00'] })] });
    await openWith(page, { readings, also });
    const doubleTap = await doubleTapper(page, gap);
    await doubleTap(page.getByRole('button', { name: /^Mark taken/ }));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'Medicines').click();
    await expect(page.getByRole('group', { name: /^Last 7 days.* 1 of / }).first()).toBeVisible();

    await doubleTap(button(page, 'Add medicine'));
    await expect(page.getByRole('alert')).toHaveCount(0);
    await field(page, 'Medicine name').fill('Aspirin');
    await doubleTap(button(page, 'Save'));
    await expect(heading(page, 'Medicines')).toBeVisible();

    await button(page, 'Home').click();
    await doubleTap(button(page, 'Settings'));
    await doubleTap(button(page, 'Target ranges'));
    await field(page, 'Fasting target is up to').fill('110');
    await doubleTap(button(page, 'Save'));
    await expect(heading(page, 'Settings')).toBeVisible();
    await doubleTap(button(page, 'Backup and restore'));
    await doubleTap(button(page, 'Restore a backup'));
    await doubleTap(button(page, 'Back'));
    await doubleTap(button(page, 'Back'));
    await doubleTap(button(page, 'Back'));
    await expect(shown(page, /^Good morning/)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

test('repeated taps on one control, a tap elsewhere and the keyboard are never held up', async ({
  page,
}) => {
  await openWith(page, {}, '/add?type=meal');
  // With animations stopped, a guard that came up would stay up.
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await button(page, 'Add foods').tap();
  await field(page, 'Search foods').fill('idli');
  const add = button(page.getByRole('dialog'), 'Add a portion of Idli');
  for (let taps = 0; taps < 3; taps += 1) await add.tap();
  await expect(shown(page, /^3 portions/)).toBeVisible();
  await button(page, 'Done').tap();
  await button(page, 'Save').press('Enter');
  await expect(shown(page, 'Reading saved')).toBeVisible();
});

test('a page whose clock stands still is guarded only for the moment', async ({ page }) => {
  await page.clock.install({ time: '2026-06-10T09:00:00Z' });
  await page.goto('/');
  await button(page, 'Accept').waitFor();
  await page.clock.pauseAt('2026-06-10T10:00:00Z');
  await button(page, 'Accept').click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Enter a name')).toBeVisible();
});
