import { once } from 'node:events';

import express from 'express';

import { BUILD_DIRECTORY } from './build-app';

/** Serves the exported app on a free port, with index.html for every route. */
export async function startAppServer() {
  const server = express()
    .use(express.static(BUILD_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  // Passkeys need a host name rather than an IP address.
  return { appUrl: `http://localhost:${server.address().port}`, close: () => server.close() };
}
