import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
  )
  .find((candidate) => existsSync(candidate));

export const LAUNCH = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
