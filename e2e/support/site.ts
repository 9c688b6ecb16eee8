import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves a web build on a free loopback port. */
export async function serveBuild(folder = 'dist') {
  const files = sirv(folder, { single: true, etag: true });
  const server = createServer(files);
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
