import { aProfile, aReading, daysAgo } from '@test/logbooks';

import { axeViolations } from './support/access';
import { fillReading, logReading } from './support/readings';
import { openWith } from './support/seed';
import { tagRow } from './support/tags';
import { button, choice, expect, field, shown, test } from './support/test';

const afterMeal = (days, mgdl, tags = [], note = undefined) =>
  aReading({ takenAt: daysAgo(days), context: 'afterMeal', values: { mgdl }, tags, note });
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const EXACT = { exact: true };
const COMPARISON =
  'After meal: 3 readings with “ate out” averaged 173 mg/dL, and 6 readings without it averaged 131 mg/dL.';

test('tagging, merging and comparing, all still there after a reload', async ({ page }) => {
  const others = [128, 118, 137, 146, 124, 131].map((mgdl, index) => afterMeal(index + 3, mgdl));
  const tagged = [afterMeal(1, 152, ['ate out']), afterMeal(2, 204, ['ресторан'])];
  await openWith(page, { readings: [...tagged, ...others] }, '/history');
  await logReading(page, {
    numbers: { 'Blood sugar': 164 },
    choices: ['After meal'],
    note: 'Café: 50% खाली पेट 🍰\nсахар',
    tags: [' ATE OUT ', 'late, "heavy"'],
  });
  await expect(button(page, 'Filter by ate out')).toHaveCount(2);

  await button(page, 'Tags').click();
  await tagRow(page, 'ate out').click();
  await expect(shown(page, '2 readings with “ate out” and 7 readings without it')).toBeVisible();
  await button(page, 'Close').click();
  await tagRow(page, 'ресторан').click();
  await button(page, 'Merge').click();
  await tick(page, 'ate out').click();
  await expect(shown(page, 'This changes 1 reading.')).toBeVisible();
  await button(page, 'Merge').click();
  await expect(shown(page, 'Merged “ресторан” into “ate out” on 1 reading', EXACT)).toBeVisible();

  await page.reload();
  await expect(shown(page, '3 readings · last used')).toBeVisible();
  await expect(tagRow(page, 'ресторан')).toHaveCount(0);
  await tagRow(page, 'ate out').click();
  await expect(shown(page, COMPARISON)).toBeVisible();

  await button(page, 'Show in History').click();
  await expect(shown(page, 'Tagged “ate out”', { exact: true })).toBeVisible();
  await expect(shown(page, '3 readings', { exact: true })).toBeVisible();
  await field(page, 'Search notes and tags').fill('cafe 50% खाली 🍰 САХАР "heavy"');
  await expect(page.getByTestId('match')).toHaveText([
    'Café',
    '50%',
    'खाली',
    '🍰',
    'сахар',
    '"heavy"',
  ]);
  await expect(page).toHaveURL(/\/history$/);
});

test('rename and delete say what they touch, and can be undone', async ({ page }) => {
  const readings = [afterMeal(1, 101, ['walk'], 'in the park'), afterMeal(2, 102, ['walk', 'Gym'])];
  await openWith(page, { readings }, '/tags');
  await tagRow(page, 'walk').click();
  await button(page, 'Rename').click();
  await field(page, 'New name').fill('x'.repeat(41));
  await expect(shown(page, 'A tag can have at most 40 characters')).toBeVisible();
  await expect(button(page, 'Rename')).toBeDisabled();
  await field(page, 'New name').fill('gym');
  await expect(shown(page, '“walk” and “Gym” become one tag')).toBeVisible();
  await field(page, 'New name').fill('सैर');
  await expect(shown(page, 'This changes 2 readings.')).toBeVisible();
  await button(page, 'Rename').click();

  await tagRow(page, 'सैर').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'This takes the tag off 2 readings.')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Removed “सैर” from 2 readings', EXACT)).toBeVisible();
  await expect(tagRow(page, 'सैर')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(tagRow(page, 'सैर')).toBeVisible();

  await page.goto('/history');
  await expect(button(page, 'Filter by सैर')).toHaveCount(2);
  await expect(shown(page, 'in the park')).toBeVisible();
});

test('tags, suggestions, Undo and the filter stay with their profile', async ({ page }) => {
  const ravi = aProfile({ name: 'Ravi', createdAt: '2021-01-01T00:00:00.000Z' });
  const readings = [
    afterMeal(1, 101, ['private', 'old'], 'secret'),
    aReading({ profileId: ravi.id }),
  ];
  await openWith(page, { profiles: [aProfile(), ravi], readings }, '/history');
  await field(page, 'Search notes and tags').fill('secret');
  await button(page, 'Tags').click();
  await tagRow(page, 'old').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Undo')).toBeVisible();

  await button(page, 'Test’s logbook. Switch profile').click();
  await button(page, 'Ravi, No PIN').click();
  await button(page, 'History').click();
  await expect(shown(page, '100 mg/dL')).toBeVisible();
  await expect(field(page, 'Search notes and tags')).toHaveValue('');
  await button(page, 'Add reading').click();
  await expect(tick(page, 'exercise')).toBeVisible();
  await expect(page.getByText(/private|secret|Undo/)).toHaveCount(0);
});

test('the sheets and the selection pass the accessibility checks', async ({ page }) => {
  const readings = [1, 2, 3, 4, 5, 6].map((days) =>
    afterMeal(days, 120, [days > 3 ? 'a' : 'b'], 'note'),
  );
  await openWith(page, { readings }, '/history');
  async function passes(sign) {
    await expect(sign).toBeVisible();
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag22aa'];
    expect(await axeViolations(page, { runOnly })).toEqual([]);
  }

  await field(page, 'Search notes and tags').fill('no');
  await passes(page.getByTestId('match').first());
  await button(page, 'Tags: Any tag').click();
  await passes(choice(page, 'All of'));
  await button(page, 'Done').click();
  await button(page, 'Select readings').click();
  await button(page, 'Select all').click();
  await passes(shown(page, '6 selected'));
  await button(page, 'Add tag').click();
  await passes(button(page, 'exercise'));
  await page.goto('/tags?compare=glucose');
  await passes(
    page.getByRole('button', { name: /^a 0 of 3 above target average 120 mg.dL 120 to 120$/ }),
  );
  await choice(page, 'All tags').click();
  await passes(page.getByRole('button', { name: /^a; 3 readings · last used/ }));
  await tagRow(page, 'a').click();
  await passes(shown(page, '3 readings without it averaged 120'));
});

test('a filter follows its tag through a rename and its Undo', async ({ page }) => {
  await openWith(page, { readings: [afterMeal(1, 152, ['walk']), afterMeal(2, 204)] }, '/history');
  await button(page, 'Filter by walk').click();
  await button(page, 'Tags').click();
  await tagRow(page, 'walk').click();
  await button(page, 'Rename').click();
  await field(page, 'New name').fill('stroll');
  await button(page, 'Rename').click();
  await expect(shown(page, 'Renamed “walk” to “stroll” on 1 reading', EXACT)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Tags: stroll')).toBeVisible();
  await expect(shown(page, '152')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Tags: walk')).toBeVisible();
  await expect(button(page, 'Filter by walk')).toBeVisible();
  await expect(shown(page, '204')).toHaveCount(0);
});

test('a meal’s foods reach the reading after it, and are compared two taps from Home', async ({
  page,
}) => {
  const meal = (takenAt) =>
    aReading({ type: 'meal', takenAt, values: { foodIds: ['white-rice', 'dal'] } });
  const readings = [
    ...[1, 2].flatMap((days) => [
      meal(daysAgo(days, '06:30')),
      afterMeal(days, 180, [], `day ${days}`),
    ]),
    ...[3, 4, 5].map((days) => afterMeal(days, 110, ['walk'])),
    meal(new Date(Date.now() - 60_000).toISOString()),
  ];
  await openWith(page, { readings });
  await fillReading(page, { numbers: { 'Blood sugar': 210 }, choices: ['After meal'] });
  await expect(tick(page, 'white rice')).toBeChecked();
  await expect(tick(page, 'white rice')).toBeInViewport();
  await tick(page, 'dal').click();
  await button(page, 'Save').click();

  await button(page, 'Charts').click();
  await button(page, 'Compare tags').click();
  await expect(shown(page, 'Average of all 6 readings: 150 mg/dL')).toBeVisible();
  const rows = page.getByRole('button', { name: /above target/ });
  await expect(rows).toHaveText([/^white rice3 of 3 above target190180 to 210$/, /^walk0 of 3/]);
  await expect(shown(page, '1 more tag has fewer than three readings')).toBeVisible();

  await rows.first().click();
  await expect(page.getByRole('dialog').getByText(/^day/)).toHaveText(['day 1', 'day 2']);
  await page.getByRole('dialog').getByRole('button', { name: /^210/ }).click();
  await field(page, 'Blood sugar').fill('240');
  await button(page, 'Save').click();
  await expect(shown(page, /the average of \d readings was 200 mg\/dL/)).toBeVisible();
});

test('a merge can be undone after a look at a reading, and its filter goes back', async ({
  page,
}) => {
  const readings = [afterMeal(1, 152, ['stroll']), afterMeal(2, 204, ['walk'])];
  await openWith(page, { readings }, '/history');
  await button(page, 'Filter by stroll').click();
  async function merge() {
    await tagRow(page, 'stroll').click();
    await button(page, 'Merge').click();
    await tick(page, 'walk').click();
    await button(page, 'Merge').click();
    await expect(button(page, 'Undo')).toBeVisible();
  }
  async function undo() {
    await button(page, 'Undo the last change').click();
    await button(page, 'Yes, undo it').click();
    await expect(tagRow(page, 'stroll')).toBeVisible();
    await expect(button(page, 'Undo the last change')).toBeHidden();
  }

  await button(page, 'Tags').click();
  await merge();
  await button(page, 'Back').click();
  await shown(page, '204 mg/dL').click();
  await button(page, 'Close').click();
  await button(page, 'Tags').click();
  await undo();
  await button(page, 'Back').click();
  await expect(button(page, 'Tags: stroll')).toBeVisible();

  await button(page, 'Tags').click();
  await merge();
  await page.reload();
  await undo();
});

test('a long tag leaves Close on its sheet', async ({ page }) => {
  const long = 'W'.repeat(40);
  await openWith(page, { readings: [afterMeal(1, 120, [long])] }, '/tags');
  await tagRow(page, long).click();
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
});
