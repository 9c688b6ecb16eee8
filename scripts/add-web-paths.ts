// Gives every screen's address a page of its own, so that a reload works on any static server.
import { cpSync } from 'node:fs';

import { PAGE_PATHS, TAB_PATHS } from '../src/app/routes';

for (const path of Object.values({ ...TAB_PATHS, ...PAGE_PATHS }).filter(Boolean)) {
  cpSync('dist/index.html', `dist/${path}/index.html`);
}
