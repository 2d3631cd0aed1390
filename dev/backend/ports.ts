import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

const addressSchema = z.object({ port: z.number() });

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = addressSchema.parse(server.address());
  await once(server.close(), 'close');
  return port;
}
