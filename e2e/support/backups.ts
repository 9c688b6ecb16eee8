import { readFile } from 'node:fs/promises';

import { button, shown } from './test';

/** Presses Create backup and gives the file's text. `meanwhile` answers what it asks. */
export async function downloadBackup(page, meanwhile = async () => {}) {
  const download = page.waitForEvent('download');
  await button(page, 'Create backup').click();
  await meanwhile();
  await shown(page, 'Backup created').waitFor();
  return readFile(await (await download).path(), 'utf8');
}

export async function chooseBackup(page, file: string | Buffer | { path: string }) {
  await button(page, 'Restore a backup').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (
    await chooser
  ).setFiles(
    file.path ?? { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(file) },
  );
}
