import { aReading, daysAgo } from '@test/logbooks';

import { openWith } from './support/seed';
import { button, expect, test } from './support/test';

test('the hero card compares the latest sugar with the same context only', async ({ page }) => {
  const sugar = (days, mgdl, context) =>
    aReading({ takenAt: daysAgo(days), values: { mgdl }, context });
  await openWith(page, {
    readings: [
      sugar(7, 300, 'fasting'),
      sugar(3, 90, 'fasting'),
      sugar(2, 210, 'afterMeal'),
      sugar(1, 96, 'fasting'),
    ],
  });
  await expect(button(page, 'Blood sugar 96 mg/dL. Edit')).toBeVisible();
  await expect(page.getByLabel('Fasting, 7 days: 93 mg/dL')).toBeVisible();
  await expect(page.getByLabel('Highest: 96 mg/dL')).toBeVisible();
});
