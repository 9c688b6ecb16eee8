import { readFile } from 'node:fs/promises';

import { button, choice } from './test';

/** Presses Choose file and picks a path, or a file made of these contents. */
export async function chooseCsv(page, file: { path: string } | string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (
    await chooser
  ).setFiles(file.path ?? { name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(file) });
}

export async function downloadCsv(page) {
  await choice(page, 'CSV').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  return readFile(await (await download).path(), 'utf8');
}

/** Opens a filter's sheet, taps one choice in it and closes it. */
export async function pickFilter(page, title: string, name: string) {
  await page.getByRole('button', { name: `${title}: ` }).click();
  await page.getByRole('dialog').getByLabel(name, { exact: true }).click();
  await button(page, 'Done').click();
}
