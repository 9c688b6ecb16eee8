import { aReading, daysAgo, randomReadings } from '@test/logbooks';

import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const sugar = (days, mgdl, fields = {}) =>
  aReading({ takenAt: daysAgo(days), values: { mgdl }, ...fields });
const numbered = (count) =>
  Array.from({ length: count }, (_, index) => sugar(index + 1, 100, { note: `day ${index + 1}.` }));

async function pick(page, pill, ...options) {
  await page.getByRole('button', { name: `${pill}:` }).click();
  for (const name of options) await tick(page, name).or(choice(page, name)).click();
  await button(page, 'Done').click();
}

async function scrollTo(page, text) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(shown(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
}

test('an empty logbook says how to begin', async ({ page }) => {
  await openWith(page, {}, '/history');
  await expect(shown(page, 'No readings yet – tap + to add your first')).toBeVisible();
  await button(page, 'Tags').click();
  await expect(shown(page, 'No tags yet')).toBeVisible();
});

test('search finds any script and marks the match', async ({ page }) => {
  const notes = [
    'Café, two cakes',
    'сахар после прогулки',
    'थोड़ा चक्कर आया',
    'Party 🍰',
    'Ate 50% more',
    'Walked 500 m',
  ];
  const readings = notes.map((note, index) => sugar(index + 1, 100, { note }));
  await openWith(
    page,
    { readings: [...readings, sugar(9, 100, { tags: ['Crème brûlée'] })] },
    '/history',
  );

  for (const [typed, match] of [
    ['cafe', 'Café'],
    ['САХАР', 'сахар'],
    ['चक्कर', 'चक्कर'],
    ['🍰', '🍰'],
    ['50%', '50%'],
    ['brul', 'brûl'],
  ]) {
    await field(page, 'Search notes and tags').fill('');
    await field(page, 'Search notes and tags').pressSequentially(typed);
    await expect(shown(page, `Containing “${typed}”`)).toBeVisible();
    await expect(shown(page, '1 reading', { exact: true })).toBeVisible();
    await expect(page.getByTestId('match')).toHaveText([match]);
  }
  await field(page, 'Search notes and tags').fill('_');
  await expect(shown(page, 'No readings match')).toBeVisible();
  expect(new URL(page.url()).search).toBe('');
});

test('the list keeps up with fast typing and deleting', async ({ page }) => {
  const readings = randomReadings({ count: 300 });
  const walks = readings.filter(({ note }) => note === 'After a long walk').length;
  await openWith(page, { readings }, '/history');
  const search = field(page, 'Search notes and tags');
  for (const delay of [0, 10, 30, 60]) {
    await search.pressSequentially('cakez', { delay });
    for (let count = 0; count < 5; count++) await search.press('Backspace', { delay });
  }
  await search.pressSequentially('long walk');
  await expect(shown(page, 'Containing “long walk”')).toBeVisible();
  await expect(shown(page, `${walks} readings`, { exact: true })).toBeVisible();
});

test('filters combine, are named and counted, and one tap clears them', async ({ page }) => {
  const high = { context: 'fasting', tags: ['A', 'B'], note: 'late night' };
  const readings = [
    sugar(1, 150, high),
    sugar(40, 151, high),
    sugar(2, 152, { ...high, note: undefined }),
    sugar(3, 90, high),
    sugar(4, 250, { ...high, context: 'afterMeal' }),
    aReading({ type: 'bp', values: { sys: 135, dia: 85 }, takenAt: daysAgo(5), tags: ['A', 'B'] }),
    sugar(6, 153, { ...high, tags: ['A'] }),
    sugar(7, 154, { ...high, tags: ['B'] }),
    sugar(8, 155, { ...high, tags: [] }),
  ];
  await openWith(page, { readings }, '/history');
  const found = (text) => expect(shown(page, text, { exact: true })).toBeVisible();

  for (const [pill, options, count] of [
    ['Tags', ['A', 'B'], '8 readings'],
    ['Tags', ['Without'], '1 reading'],
    ['Tags', ['All of'], '6 readings'],
    ['Types', ['Blood sugar'], '5 readings'],
    ['Sugar timing', ['Fasting'], '4 readings'],
    ['Categories', ['High'], '3 readings'],
    ['Dates', ['Last 30 days'], '2 readings'],
  ]) {
    await pick(page, pill, ...options);
    await found(count);
  }
  await tick(page, 'Has a note').click();
  await field(page, 'Search notes and tags').fill('night');
  await expect(
    shown(
      page,
      'Blood sugar · Fasting · High · Tagged “A” and “B” · Containing “night” · Has a note',
    ),
  ).toBeVisible();
  await found('1 reading');
  await found('150 mg/dL');

  await button(page, 'Clear filters').click();
  await expect(field(page, 'Search notes and tags')).toHaveValue('');
  await found('90 mg/dL');
  await button(page, 'Filter by B').first().click();
  await found('7 readings');
});

test('chosen dates include both ends', async ({ page }) => {
  const days = ['2026-03-03', '2026-03-04', '2026-03-05', '2026-03-06'];
  const readings = days.map((day) => aReading({ takenAt: `${day}T00:15:00+05:30` }));
  await openWith(page, { readings }, '/history');
  await button(page, 'Dates: All dates').click();
  await choice(page, 'Choose dates').click();
  await field(page, 'From').fill('2026-03-04');
  await field(page, 'To').fill('2026-03-05');
  await button(page, 'Done').click();
  await expect(shown(page, '2 readings')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Thu 5 Mar' })).toBeVisible();
});

test('older pages load on scrolling, and the place survives an edit', async ({ page }) => {
  await openWith(page, { readings: numbered(60) }, '/history');
  await scrollTo(page, 'day 50.');
  await shown(page, 'day 50.').click();
  await field(page, 'Note').fill('day fifty');
  await button(page, 'Save').click();
  await expect(field(page, 'Note')).toBeHidden();
  await expect(shown(page, 'day fifty')).toBeInViewport();
  await scrollTo(page, 'day 60.');
});

test('Select all reaches past the loaded pages, and Undo takes it back', async ({ page }) => {
  const readings = randomReadings({ count: 300 });
  const walks = readings.filter(({ note }) => note?.includes('walk')).length;
  await openWith(page, { readings }, '/history');
  await button(page, 'Select readings').click();
  await button(page, 'Select all').click();
  await expect(shown(page, '300 selected')).toBeVisible();
  await button(page, 'Add tag').click();
  await field(page, 'Type a tag, or tap one').fill('Holiday');
  await button(page, 'Add').click();
  await expect(shown(page, 'Added “Holiday” to 300 readings')).toBeVisible();

  await field(page, 'Search notes and tags').fill('holiday walk');
  await expect(shown(page, `${walks} readings`, { exact: true })).toBeVisible();
  await button(page, 'Select readings').click();
  await button(page, 'Select all').click();
  await button(page, 'Remove tag').click();
  await button(page, 'Holiday').click();
  await expect(shown(page, 'No readings match')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, `${walks} readings`, { exact: true })).toBeVisible();
});

test('a long press starts selecting, and a full reading is skipped aloud', async ({ page }) => {
  const tags = Array.from({ length: 20 }, (_, index) => `t${index}`);
  await openWith(
    page,
    { readings: [sugar(1, 101), sugar(2, 102), sugar(3, 103, { tags })] },
    '/history',
  );
  await shown(page, '101 mg/dL').click({ delay: 1500 });
  await expect(page.getByRole('checkbox', { name: '101 mg/dL' })).toBeChecked();
  await page.getByRole('checkbox', { name: '103 mg/dL' }).click();
  await button(page, 'Add tag').click();
  await field(page, 'Type a tag, or tap one').fill('fest');
  await button(page, 'festival').click();
  await expect(
    shown(page, 'Added “festival” to 1 reading. Skipped 1 reading that already had 20 tags.'),
  ).toBeVisible();
  await expect(button(page, 'Filter by festival')).toHaveCount(1);
});

test('a change of filter unticks the selection', async ({ page }) => {
  await openWith(page, { readings: numbered(3) }, '/history');
  await button(page, 'Select readings').click();
  await button(page, 'Select all').click();
  await expect(shown(page, '3 selected')).toBeVisible();
  await tick(page, 'Has a note').click();
  await expect(shown(page, '0 selected')).toBeVisible();
  await expect(button(page, 'Add tag')).toBeDisabled();
});
