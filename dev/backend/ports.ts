import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

const ANY_PORT = 0;
const addressSchema = z.object({ port: z.number() });

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = addressSchema.parse(server.address());
  await once(server.close(), 'close');
  return address.port;
}

/** Returns `preferredPort` when it is free, and otherwise a port that the system chooses. */
export function findFreePort(preferredPort = ANY_PORT): Promise<number> {
  return probePort(preferredPort).catch(() => probePort(ANY_PORT));
}
