import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (...names: string[]) =>
  names
    .flatMap((name) =>
      (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
    )
    .find((candidate) => existsSync(candidate));

const CHROMIUM = ['chromium', 'chromium-browser', 'google-chrome'];

/** The headless shell is Chromium without its windows, and opens a page for a third of the work. */
export const LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium-headless-shell', ...CHROMIUM),
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
