import { readFile, writeFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { buildApp } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { generateToken } from '../src/modules/auth/tokens.ts';

// The app never listens here, so nothing connects to the example addresses.
const exampleEnvironment = parseEnv(await readFile('.env.example', 'utf8'));
const app = await buildApp(
  createDependencies(parseConfig({ ...exampleEnvironment, AUTH_SECRET: generateToken() })),
);
await app.ready();
await writeFile('openapi.json', `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
