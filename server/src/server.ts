import closeWithGrace from 'close-with-grace';

import { buildApp } from './app.ts';
import { loadConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { startJobRunner } from './jobs/job-runner.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = loadConfig();
const app = await buildApp(createDependencies(config));
const jobRunner = await startJobRunner(app.context);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err: error }) => {
  if (error) {
    app.log.error(error);
  }
  await jobRunner.stop();
  await app.close();
});

await app.listen({ host: config.HOST, port: config.PORT });
