import { aProfile, aReading } from '@test/logbooks';

import { atRest } from './support/activity';
import { fillReading, logReading, save } from './support/readings';
import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

const NOW = '2026-03-12T14:30:00Z';
const CRITICAL =
  /^This reading is very (high|low)\. If you feel unwell, call your local emergency number\.$/;
const mmol = { profiles: [aProfile({ unitGlucose: 'mmol' })] };
const chip = (page, name) => button(page, `${name}. Explain the ranges`);
const number = (page, name = 'Blood sugar') => page.getByRole('textbox', { name, exact: true });
const tag = (page, name) => page.getByRole('checkbox', { name, exact: true });
const edit = (page) => page.getByRole('button', { name: /\. Edit$/ }).click();

async function switchUnit(page, unit) {
  await button(page, 'Settings').click();
  await choice(page, unit).click();
  await expect(choice(page, unit)).toBeChecked();
  await button(page, 'Back').click();
}

test.use({ timezoneId: 'UTC', colorScheme: 'light' });
test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('acceptance 2: 135/85 is an orange Stage 1 in History', async ({ page }) => {
  await openWith(page);
  await logReading(page, {
    type: 'Blood pressure',
    numbers: { Systolic: 135, Diastolic: 85, Pulse: 72 },
  });
  await button(page, 'History').click();
  await expect(page.getByRole('button', { name: /135\/85 mmHg.*Pulse 72/ })).toBeVisible();
  await expect(chip(page, 'Stage 1').locator('div').first()).toHaveCSS(
    'background-color',
    'rgb(255, 237, 212)',
  );
});

test('acceptance 3: 7.0 mmol/L fasting is High and stored as 126 mg/dL', async ({ page }) => {
  await openWith(page, mmol);
  await fillReading(page, { numbers: { 'Blood sugar': '7.0' }, choices: ['Fasting'] });
  await expect(shown(page, '126 mg/dL · Default target: 3.9–5.5 mmol/L')).toBeVisible();
  await save(page);
  await expect(button(page, 'Blood sugar 7.0 mmol/L. Edit')).toBeVisible();
  await switchUnit(page, 'mg/dL');
  await expect(button(page, 'Blood sugar 126 mg/dL. Edit')).toBeVisible();
  await chip(page, 'High').click();
  await expect(shown(page, '100–125 mg/dL')).toBeVisible();
});

test('acceptance 4: systolic 70 with diastolic 90 is not saved', async ({ page }) => {
  await openWith(page);
  await fillReading(page, { type: 'Blood pressure', numbers: { Systolic: 70, Diastolic: 90 } });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Systolic must be higher than diastolic');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No readings yet – tap + to add your first')).toBeVisible();
});

test('acceptance 12: 45 shows the banner while typing and after saving, with no dosing text', async ({
  page,
}) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 45 } });
  await expect(shown(page, CRITICAL)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/\b(dose|dosing|inject|tablets?)\b/i, {
    useInnerText: true,
  });
  await save(page);
  await page.reload();
  await expect(shown(page, CRITICAL)).toHaveText(/very low/);
  await button(page, 'Got it').click();
  await expect(shown(page, CRITICAL)).toHaveCount(0);
});

test('a reading takes two taps, with the context of the person’s habit', async ({ page }) => {
  const habit = (day) =>
    aReading({ takenAt: `2026-03-${day}T14:10:00Z`, context: 'afterMeal', meal: 'lunch' });
  await openWith(page, { readings: [habit('10'), habit('11')] });
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await button(page, 'Add reading').click();
  await expect(number(page)).toBeFocused();
  await page.keyboard.type('164');
  await save(page);
  await expect(shown(page, /^Blood sugar · After lunch · 14:3/)).toBeVisible();
  await expect(chip(page, 'Elevated')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(2);

  await fillReading(page, { choices: ['Lunch'] });
  await expect(choice(page, 'Lunch')).toBeChecked();
  await choice(page, 'Lunch').click();
  await expect(choice(page, 'Lunch')).not.toBeChecked();
  await button(page, 'Close').click();

  await fillReading(page, { choices: ['Before meal'] });
  await expect(choice(page, 'Lunch')).not.toBeChecked();
  await button(page, 'Close').click();

  await fillReading(page, { numbers: { 'Blood sugar': 164 }, time: '09:00' });
  await expect(choice(page, 'After meal')).toBeChecked();
  await choice(page, 'Fasting').click();
  await field(page, 'Time').fill('14:00');
  await expect(choice(page, 'Fasting')).toBeChecked();
});

test('two clicks at once save once, and water adds up by the day', async ({ page }) => {
  await openWith(page);
  await fillReading(page, { type: 'Water', numbers: { Water: 250 } });
  await button(page, 'Save').evaluate((element) => [element.click(), element.click()]);
  await expect(shown(page, /250 ml that day/)).toBeVisible();
  await fillReading(page, { type: 'Water' });
  await expect(shown(page, 'Total for the day: 250 ml')).toBeVisible();
});

test('every type can be logged and shows on Home', async ({ page }) => {
  await openWith(page);
  const entries = [
    ['Weight', { Weight: '72,5' }, /72\.5 kg/],
    ['Heart rate', { 'Heart rate': '१२०' }, /120 bpm/],
    ['Water', { Water: 500 }, /500 ml/],
    ['HbA1c', { HbA1c: 47 }, /47 mmol\/mol/, ['mmol/mol']],
    ['Cholesterol', { 'Total cholesterol': 210, HDL: 50 }, /210 mg\/dL.*HDL 50/],
    ['Oxygen level', { 'Oxygen level': 98 }, /98 %/],
    ['Insulin', { Insulin: 6.5, 'Kind of insulin': 'Rapid' }, /6\.5 units.*Rapid/],
    ['Meal', { Carbs: 45 }, /45 g.*Lunch/, ['Lunch']],
    ['Steps', { Steps: 3000 }, /3000 steps/],
  ];
  await logReading(page, { numbers: { 'Blood sugar': 96 } });
  for (const [type, numbers, row, choices] of entries) {
    await logReading(page, { type, numbers, choices });
    await expect(page.getByRole('button', { name: row })).toBeVisible();
  }
});

test('a value in the other unit is offered, never converted silently', async ({ page }) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': '6.5' } });
  await button(page, 'Save').click();
  await expect(shown(page, /Did you mean mmol\/L\?/)).toBeVisible();
  await expect(shown(page, /local emergency number/)).toBeVisible();
  await button(page, 'Enter as mmol/L').click();
  await save(page);
  await expect(button(page, 'Blood sugar 117 mg/dL. Edit')).toBeVisible();
});

test('HI is a reading of its own', async ({ page }) => {
  await openWith(page);
  await fillReading(page, {});
  await tag(page, 'HI').click();
  await save(page);
  await expect(button(page, 'Blood sugar HI. Edit')).toBeVisible();
  await expect(shown(page, CRITICAL)).toHaveText(/very high/);
});

test('a week in mmol/L with decimal commas and the clinic’s tight targets', async ({ page }) => {
  await openWith(page, mmol);
  const fasting = ['4,9', '5,3', '5,4', '6,9', '7,0', '3,8'];
  const expected = ['Normal', 'Normal', 'Pre-diabetic', 'Pre-diabetic', 'High', 'Low'];
  for (const [index, value] of fasting.entries()) {
    const day = `2026-03-${String(11 - index).padStart(2, '0')}`;
    await logReading(page, {
      numbers: { 'Blood sugar': value },
      choices: ['Fasting'],
      day,
      time: '07:00',
    });
  }
  await button(page, 'Enter targets').click();
  await field(page, 'Fasting target is up to').fill('5,3');
  await field(page, 'Target 2 hours after a meal is below').fill('64');
  await button(page, 'Save').click();
  await expect(shown(page, 'The target must be between 3.0 and 13.9 mmol/L')).toBeVisible();
  await field(page, 'Target 2 hours after a meal is below').fill('6,4');
  await expect(shown(page, '3.9–6.3 mmol/L')).toBeVisible();
  await button(page, 'Save').click();
  await logReading(page, {
    numbers: { 'Blood sugar': '7,0' },
    choices: ['After meal', '2 hours after'],
  });
  await expect(button(page, 'Enter targets')).toHaveCount(0);

  await page.setViewportSize({ width: 390, height: 1600 });
  await page.goto('/history');
  await expect(page.getByRole('button', { name: /Explain the ranges/ })).toHaveText([
    'Elevated',
    ...expected,
  ]);
  await expect(page.getByRole('button', { name: /mmol\/L/ })).toContainText(
    ['7,0', ...fasting].map((typed) => `${typed.replace(',', '.')} mmol/L`),
  );
});

test('a half-written reading survives a restart, with a tag that was only typed', async ({
  page,
}) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 143 }, note: 'खाली पेट\nno walk' });
  await tag(page, 'ate out').click();
  await field(page, 'Add tag').fill('Wedding');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await atRest(page);
  await page.goto('/');
  await button(page, 'Finish your reading').click();
  await expect(number(page)).toHaveValue('143');
  await expect(shown(page, /This reading \(Today, \d\d:\d\d\) was left unsaved/)).toBeVisible();
  await save(page);
  await expect(button(page, 'Finish your reading')).toHaveCount(0);

  await edit(page);
  await expect(field(page, 'Note')).toHaveValue('खाली पेट\nno walk');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['ate out', 'Wedding']);
  await button(page, 'Close').click();

  await fillReading(page, {});
  await field(page, 'Note').click();
  await button(page, 'Write again: खाली पेट no walk').click();
  await expect(shown(page, '16/500')).toBeVisible();
  await field(page, 'Add tag').fill('wed');
  await tag(page, 'Wedding').click();
  await expect(field(page, 'Add tag')).toHaveValue('');
});

test('deleting asks first and can be undone', async ({ page }) => {
  await openWith(page, { readings: [aReading({ takenAt: NOW, note: 'kept' })] });
  await edit(page);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shown(page, /No readings yet/)).toBeVisible();
  await button(page, 'Undo').click();
  await edit(page);
  await expect(field(page, 'Note')).toHaveValue('kept');
});

test('the chosen theme overrides the system’s and is remembered', async ({ page }) => {
  await openWith(page, {}, '/settings');
  await choice(page, 'Dark').click();
  await atRest(page);
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(13, 21, 20)');
});

test('a before-meal reading can ask for a test reminder, which opens the form on that slot', async ({
  page,
}) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 95 }, choices: ['Before meal', 'Lunch'] });
  await button(page, 'Remind me to test again. Set').click();
  await page.getByRole('radio', { name: /^After 2 hours/ }).click();
  await save(page);
  await expect(shown(page, /reminded to test at 16:3/)).toBeVisible();
  await page.clock.fastForward('02:00:05');
  await expect(shown(page, 'Test: time to check your blood sugar')).toBeVisible();
  await page.getByRole('button', { name: /^Open/ }).click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText([
    'Blood sugar',
    'After meal',
    'Lunch',
    '2 hours after',
  ]);
});

test('a typed value is given up for another type only after a question', async ({ page }) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 143 } });
  await choice(page, 'Blood pressure').click();
  await expect(shown(page, 'Blood sugar is not saved yet')).toBeVisible();
  await button(page, 'Keep editing').click();
  await expect(number(page)).toHaveValue('143');

  await choice(page, 'Blood pressure').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Systolic')).toBeVisible();
  await choice(page, 'Blood sugar').click();
  await expect(number(page)).toHaveValue('');
});

test('Home stops offering a draft once it is emptied', async ({ page }) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 143 } });
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await atRest(page);
  await page.goto('/');
  await button(page, 'Finish your reading').click();
  await number(page).fill('');
  await button(page, 'Close').click();
  await expect(shown(page, /No readings yet/)).toBeVisible();
  await expect(button(page, 'Finish your reading')).toHaveCount(0);
});

test('the other HbA1c unit converts a stored result', async ({ page }) => {
  await openWith(page, {
    readings: [aReading({ type: 'hba1c', values: { percent: 10 }, takenAt: NOW })],
  });
  await edit(page);
  await choice(page, 'mmol/mol').click();
  await expect(number(page, 'HbA1c')).toHaveValue('86');
  await save(page);
  await expect(button(page, 'HbA1c 86 mmol/mol. Edit')).toBeVisible();
  await expect(chip(page, 'High')).toBeVisible();
});

test('cholesterol follows a mmol/L profile, and its chip is the total’s', async ({ page }) => {
  await openWith(page, mmol);
  await fillReading(page, { type: 'Cholesterol', numbers: { 'Total cholesterol': '5,2', LDL: 6 } });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('LDL cannot be higher than total cholesterol');
  await expect(number(page, 'LDL')).toBeFocused();
  await number(page, 'LDL').fill('3.1');
  await save(page);
  await expect(button(page, 'Cholesterol 5.2 mmol/L. Edit')).toBeVisible();
  await expect(shown(page, /LDL 3\.1 mmol\/L/)).toBeVisible();
  await expect(chip(page, 'Total: Borderline')).toBeVisible();
});

test('a year long past is asked about', async ({ page }) => {
  await openWith(page);
  await fillReading(page, { numbers: { 'Blood sugar': 45 }, day: '1927-03-12' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Was this in 1927?')).toBeVisible();
  await button(page, 'Change it').click();
  await field(page, 'Date').fill('2025-12-12');
  await save(page);
  await expect(shown(page, 'Reading saved')).toBeVisible();
  await expect(shown(page, CRITICAL)).toHaveCount(0);
});

test('a reading dated in the future is not the latest, and Home offers to correct it', async ({
  page,
}) => {
  const readings = [
    aReading({ takenAt: '2026-03-11T08:00:00Z', values: { mgdl: 96 } }),
    aReading({ takenAt: '2037-03-12T08:00:00Z', values: { mgdl: 150 } }),
  ];
  await openWith(page, { readings });
  await expect(button(page, 'Blood sugar 96 mg/dL. Edit')).toBeVisible();
  await button(page, 'Correct its date').click();
  await field(page, 'Date').fill('2026-03-12');
  await save(page);
  await expect(button(page, 'Blood sugar 150 mg/dL. Edit')).toBeVisible();
  await expect(button(page, 'Correct its date')).toHaveCount(0);
});

test('targets: Reset keeps the weight goal, and a refusal goes once it is corrected', async ({
  page,
}) => {
  await openWith(page, {}, '/targets');
  await field(page, 'Weight goal').fill('70');
  await field(page, 'Fasting target is up to').fill('990');
  await button(page, 'Save').click();
  await expect(shown(page, /^Not saved/)).toBeVisible();
  await field(page, 'Fasting target is up to').fill('110');
  await expect(shown(page, /^Not saved/)).toHaveCount(0);
  await button(page, 'Reset to defaults').click();
  await expect(field(page, 'Fasting target is up to')).toHaveValue('99');
  await expect(field(page, 'Weight goal')).toHaveValue('70');
});
