import { aReading, daysAgo } from '@test/logbooks';
import { aMedicine, withMedicines } from '@test/medicines';

import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

test.use({ locale: 'en-US' });

test('times follow the phone, then Settings, on screens that are already open', async ({
  page,
}) => {
  const medicine = aMedicine({ times: ['21:15'] });
  const readings = ['00:05', '13:30'].map((time) => aReading({ takenAt: daysAgo(1, time) }));
  const TIMES = {
    Home: ['9:15 pm', '21:15'],
    History: ['12:05 am', '00:05'],
    Charts: ['12 pm–6 pm', '12:00–18:00'],
    Medicines: ['Every day at 9:15 pm', 'Every day at 21:15'],
  };
  async function expectEachTabToShow(style) {
    for (const [tab, words] of Object.entries(TIMES)) {
      await button(page, tab).click();
      await expect(shown(page, words[style]).first()).toBeVisible();
    }
  }

  await openWith(page, { readings, also: withMedicines({ medicines: [medicine] }) });
  await expectEachTabToShow(0);
  await button(page, 'Home').click();
  await button(page, 'Settings').click();
  await choice(page, '24-hour').click();
  await button(page, 'Back').click();
  await expectEachTabToShow(1);

  await page.goto(`/medicine-form?id=${medicine.id}`);
  await field(page, 'Time').fill('22:45');
  await expect(shown(page, '22:45', { exact: true })).toBeVisible();
});
