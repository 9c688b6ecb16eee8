import { button, choice, expect, field } from './test';

export async function chooseType(page, type: string) {
  await button(page, 'More').waitFor();
  if (!(await choice(page, type).isVisible())) await button(page, 'More').click();
  await choice(page, type).click();
}

/** Opens the form and fills it in: `numbers` by field name, `choices` by their labels. */
export async function fillReading(
  page,
  { type = 'Blood sugar', numbers = {}, choices = [], day, time, note, tags = [] },
) {
  await button(page, 'Add reading').click();
  await chooseType(page, type);
  for (const [name, value] of Object.entries(numbers)) {
    await page.getByRole('textbox', { name, exact: true }).fill(String(value));
  }
  for (const name of choices) await choice(page, name).click();
  if (day || time) await page.getByRole('button', { name: /Change$/ }).click();
  if (day) await field(page, 'Date').fill(day);
  if (time) await field(page, 'Time').fill(time);
  if (note) await field(page, 'Note').fill(note);
  for (const tag of tags) {
    await field(page, 'Add tag').fill(tag);
    await field(page, 'Add tag').press('Enter');
  }
}

export async function save(page) {
  await button(page, 'Save').click();
  await expect(field(page, 'Note')).toHaveCount(0);
}

export async function logReading(page, reading) {
  await fillReading(page, reading);
  await save(page);
}
