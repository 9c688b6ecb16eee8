import { openWith } from './support/seed';
import { button, expect, shown, test } from './support/test';

test('a build with no server says so, and offers no sign-in', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Accept').click();
  await expect(button(page, 'Restore a backup')).toBeVisible();
  await expect(button(page, 'Sign in with Google')).toHaveCount(0);

  await openWith(page, {}, '/sync');
  await expect(shown(page, 'has no sync server')).toBeVisible();
  await expect(button(page, 'Sign in with Google')).toHaveCount(0);
});
