import { once } from 'node:events';
import path from 'node:path';

import { startBackend, type Backend } from './backend/backend';
import { getDatabaseUrl } from './backend/database';
import { loadServerEnvironment, SERVER_DIRECTORY } from './backend/environment';
import { findFreePort } from './backend/ports';
import { SetupError } from './backend/setup-error';
import { DEV_PROJECT_DIRECTORY, startExpoCli } from './expo-cli';
import { seedDemoData } from './seed/demo-data';
import { printIncomingMails, printStartupSummary } from './terminal-output';

const DEFAULT_API_PORT = 3000;
const DEFAULT_INBOX_PORT = 1080;
const DEFAULT_METRO_PORT = 8081;

async function startDevelopmentBackend(metroPort: number): Promise<Backend> {
  loadServerEnvironment();
  return startBackend({
    apiPort: await findFreePort(Number(process.env.PORT ?? DEFAULT_API_PORT)),
    inboxPort: await findFreePort(DEFAULT_INBOX_PORT),
    smtpPort: await findFreePort(),
    databaseUrl: getDatabaseUrl(),
    storageDirectory: path.resolve(SERVER_DIRECTORY, process.env.STORAGE_DIRECTORY ?? 'storage'),
    shouldWatchSources: true,
    settings: {
      // A phone reaches the server over the local network.
      HOST: '0.0.0.0',
      CORS_ORIGINS: `http://localhost:${metroPort},http://127.0.0.1:${metroPort}`,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  });
}

async function runMetroUntilExit({ apiUrl, inboxUrl }: Backend, metroPort: number): Promise<void> {
  const metroProcess = startExpoCli({
    projectDirectory: DEV_PROJECT_DIRECTORY,
    cliArguments: ['start', '--dev-client', '--scheme=emberproof', `--port=${metroPort}`],
    variables: { EXPO_PUBLIC_DEV_API_PORT: new URL(apiUrl).port, EXPO_PUBLIC_DEV_INBOX_URL: inboxUrl },
  });
  process.on('SIGINT', () => metroProcess.kill());
  process.on('SIGTERM', () => metroProcess.kill());
  await once(metroProcess, 'exit');
  process.exitCode = metroProcess.exitCode ?? 0;
}

async function runDevelopmentEnvironment(): Promise<void> {
  const metroPort = await findFreePort(DEFAULT_METRO_PORT);
  const backend = await startDevelopmentBackend(metroPort);
  try {
    console.log('Preparing the demo data…');
    await seedDemoData(backend);
    printStartupSummary(backend, `http://localhost:${metroPort}`);
    const stopPrintingMails = await printIncomingMails(backend.inboxUrl);
    // Ctrl+C also reaches the inbox process, which may exit before Metro.
    process.once('SIGINT', stopPrintingMails);
    await runMetroUntilExit(backend, metroPort).finally(stopPrintingMails);
  } finally {
    await backend.close();
  }
}

runDevelopmentEnvironment().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
