import { aReading } from '@test/logbooks';
import { DAY_MS, HOUR_MS, MINUTE_MS, minuteOfDay, toZonedTime } from '@/shared/utils/days';

import { save } from './support/readings';
import { openWith, readDatabase } from './support/seed';
import { button, choice, expect, shown, test } from './support/test';

const number = (page, name) => page.getByRole('textbox', { name, exact: true });

const SUGAR = { values: { mgdl: 100 } };
const PRESSURE = { type: 'bp', values: { sys: 128, dia: 82 } };
const DAY = [
  ['07:00', { ...SUGAR, context: 'fasting' }],
  ['07:00', PRESSURE],
  ['12:30', { ...SUGAR, context: 'beforeMeal', meal: 'lunch' }],
  ['12:30', { type: 'meal', values: { carbsG: 50 } }],
  ['12:30', { type: 'insulin', values: { units: 6, kind: 'NovoRapid' } }],
  ['15:00', { ...SUGAR, context: 'afterMeal', meal: 'lunch' }],
  ['19:00', PRESSURE],
  ['19:02', PRESSURE],
  ['22:00', { type: 'insulin', values: { units: 18, kind: 'Lantus' } }],
];

/** Taps + after a week of such days, shifted so that it is now `clock` in them, and counts taps. */
async function addAt(page, clock) {
  const now = Date.now();
  const readings = [1, 2, 3, 4, 5, 6, 7].flatMap((days) =>
    DAY.map(([time, fields]) => {
      const instant = now - days * DAY_MS + (minuteOfDay(time) - minuteOfDay(clock)) * MINUTE_MS;
      return aReading({ ...fields, takenAt: toZonedTime(instant) });
    }),
  );
  await openWith(page, { readings });
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await button(page, 'Add reading').click();
  await expect(page.getByRole('textbox').first()).toBeFocused();
}

async function expectSaved(page, taps, readings) {
  await save(page);
  expect(await page.evaluate(() => window.taps)).toBe(taps);
  const query = await readDatabase(page);
  const rows = await query(
    `select * from readings where instant > ${Date.now() - HOUR_MS} order by instant, rowKey`,
  );
  expect(
    rows.map(({ valuesJson, context }) => ({
      ...JSON.parse(valuesJson),
      ...(context && { context }),
    })),
  ).toEqual(readings);
  return rows;
}

test('sugar alone takes 2 taps', async ({ page }) => {
  await addAt(page, '15:10');
  await page.keyboard.type('164');
  await expectSaved(page, 2, [{ mgdl: 164, context: 'afterMeal' }]);
});

test('morning sugar and pressure take 3 taps, and stand together in History', async ({ page }) => {
  await addAt(page, '07:10');
  await page.keyboard.type('96');
  await number(page, 'Systolic').click();
  await page.keyboard.type('1328471');
  const rows = await expectSaved(page, 3, [
    { sys: 132, dia: 84, pulse: 71 },
    { mgdl: 96, context: 'fasting' },
  ]);
  expect(rows[0].takenAt).toBe(rows[1].takenAt);
  await button(page, 'History').click();
  await expect(page.getByRole('main')).toContainText(
    /Together at [\d:]+\W*96 mg\/dL\s*Fasting\s*Normal\W*132\/84 mmHg/,
    { useInnerText: true },
  );
});

test('sugar, carbs and insulin at a meal take 4 taps, with no amount filled in', async ({
  page,
}) => {
  await addAt(page, '12:40');
  await page.keyboard.type('118');
  for (const [name, digits] of [
    ['Carbs', '55'],
    ['Insulin, NovoRapid', '7'],
  ]) {
    await expect(number(page, name)).toHaveValue('');
    await number(page, name).click();
    await page.keyboard.type(digits);
  }
  await expectSaved(page, 4, [
    { carbsG: 55, foodIds: [] },
    { units: 7, kind: 'NovoRapid' },
    { mgdl: 118, context: 'beforeMeal' },
  ]);
});

test('two pressure readings in a sitting take 3 taps, and show their average', async ({ page }) => {
  await addAt(page, '19:05');
  await page.keyboard.type('1388674');
  await button(page, 'Add another').click();
  await page.keyboard.type('130/82');
  await expect(shown(page, 'Average of 2: 134/84')).toBeVisible();
  await expectSaved(page, 3, [
    { sys: 138, dia: 86, pulse: 74 },
    { sys: 130, dia: 82 },
  ]);
});

test('the form never opens on insulin, and asks about an amount far above any before', async ({
  page,
}) => {
  await addAt(page, '22:00');
  await expect(choice(page, 'Blood sugar')).toBeChecked();
  await button(page, 'More').click();
  for (const type of await page
    .getByRole('radiogroup', { name: 'Type of reading' })
    .getByRole('radio')
    .all())
    await expect(type).toBeInViewport({ ratio: 1 });
  await choice(page, 'Insulin').click();
  await expect(choice(page, 'Lantus')).toBeChecked();
  await page.keyboard.type('142');
  await button(page, 'Save').click();
  await expect(shown(page, 'Did you mean 142 units of Lantus?')).toBeVisible();
  await button(page, 'Change it').click();
  await number(page, 'Insulin').fill('20');
  await save(page);
  await expect(page.getByRole('button', { name: /20 units.*Lantus/ })).toBeVisible();
});
