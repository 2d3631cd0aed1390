import closeWithGrace from 'close-with-grace';

import { buildApp } from './app.ts';
import { parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = parseConfig(process.env);
const app = await buildApp(createDependencies(config));

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err: error }) => {
  if (error) {
    app.log.error(error);
  }
  await app.close();
});

await app.listen({ host: config.HOST, port: config.PORT });
