import { openWith } from './support/seed';
import { button, expect, shown, test } from './support/test';

for (const path of ['/meters', '/health']) {
  test(`in a browser ${path} says that it needs the phone app`, async ({ page }) => {
    await openWith(page, {}, path);
    await expect(shown(page, /needs? the phone app/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Add reading')).toBeVisible();
  });
}
