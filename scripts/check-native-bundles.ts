import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpoCli } from '@/dev/expo-cli';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e|bench|node_modules\/react-native-web)\//;
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => sourceMapSchema.parse(JSON.parse(sourceMap)).sources);
}

runExpoCli({
  projectDirectory: '.',
  cliArguments: [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ],
  variables: { EXPO_PUBLIC_API_URL: 'https://emberproof.example.com' },
});

for (const platform of ['ios', 'android']) {
  const modulePaths = listBundledModules(platform);
  assert(
    modulePaths.includes('/src/register-app.tsx'),
    `The ${platform} source map lacks /src/register-app.tsx`,
  );
  const developmentModules = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  assert.deepEqual(
    developmentModules,
    [],
    `The ${platform} bundle contains ${developmentModules.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none of them development code`);
}
