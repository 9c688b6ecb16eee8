import { openWith } from './support/seed';
import { button, choice, expect, field, shown, test } from './support/test';

test('an article opens with its headings, its guidance and who wrote it', async ({ page }) => {
  await openWith(page, {}, '/learn');
  await button(page, 'The two numbers').click();
  await expect(page.getByRole('heading', { name: 'The ranges in this app' })).toBeVisible();
  await expect(shown(page, 'Stage 1: systolic 130–139 or diastolic 80–89')).toBeVisible();
  await expect(shown(page, 'American Heart Association')).toBeVisible();
  await expect(shown(page, 'not been reviewed by a clinician')).toBeVisible();

  await page.goto('/article?id=nothing');
  await button(page, 'See all articles').click();
  await expect(button(page, 'Knowing a low')).toBeVisible();
});

test('foods are found by their other names, and estimates are marked', async ({ page }) => {
  await openWith(page, {}, '/learn');
  await choice(page, 'Foods').click();
  await field(page, 'Search foods').fill('roti');
  await expect(shown(page, 'Chapati', { exact: true })).toBeInViewport();
  await expect(shown(page, '1 medium (40 g) · 18.5 g carbs')).toBeVisible();

  await field(page, 'Search foods').fill('पोहा');
  await expect(shown(page, 'About 40 g carbs (estimate)')).toBeVisible();
  await expect(shown(page, 'High GI (estimate)')).toBeVisible();
  await expect(shown(page, 'USDA')).toBeVisible();

  await field(page, 'Search foods').fill('zzz');
  await expect(shown(page, 'No food has that name')).toBeVisible();
});

test('a meal adds up the carbs of the foods that are picked', async ({ page }) => {
  await openWith(page, {}, '/add?type=meal');
  await button(page, 'Add foods').click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Search foods').fill('roti');
  await button(sheet, 'Add a portion of Chapati').click({ clickCount: 2 });
  await field(sheet, 'Search foods').fill('dal');
  await button(sheet, 'Add a portion of Dal').click();
  await button(sheet, 'Done').click();
  await expect(field(page, 'Carbs')).toHaveValue('83');

  await button(page, 'Remove a portion of Chapati').click();
  await button(page, 'Save').click();
  await expect(shown(page, '64.5').first()).toBeVisible();
});
