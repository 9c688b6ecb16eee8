import { PIN } from '@test/lockedProfiles';

import { choosePin, enterPin, firstLaunch } from './support/firstLaunch';
import { signIn, test } from './support/sync';
import { button, expect, field, shown } from './support/test';

test('a second phone opens a locked profile only with its PIN or recovery code', async ({
  page,
  secondPhone,
}) => {
  const recoveryCode = await firstLaunch(page, { name: 'Asha', pin: PIN });
  await page.goto('/sync');
  await enterPin(page, PIN);
  await signIn(page);

  await secondPhone.goto('/');
  await button(secondPhone, 'Accept').click();
  await button(secondPhone, 'Sign in with Google').click();
  await expect(shown(secondPhone, 'Enter Asha’s PIN')).toBeVisible();
  await enterPin(secondPhone, '1357');
  await expect(shown(secondPhone, 'Wrong PIN')).toBeVisible();
  await button(secondPhone, 'Forgot PIN').click();
  await field(secondPhone, 'Recovery code').fill(recoveryCode);
  await button(secondPhone, 'Continue').click();
  const sent = secondPhone.waitForResponse((reply) =>
    reply.request().postData()?.includes('pinHash'),
  );
  await choosePin(secondPhone, '1357');
  await expect(button(secondPhone, 'Add reading')).toBeVisible();
  await sent;

  // The first phone is still open, and shuts as soon as it hears of the new PIN.
  await button(page, 'Sync').click();
  await expect(shown(page, 'set on another phone')).toBeVisible();
  await enterPin(page, '1357');
  await expect(button(page, 'Add reading')).toBeVisible();
});
