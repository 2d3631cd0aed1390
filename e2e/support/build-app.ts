import path from 'node:path';

import { DEV_PROJECT_DIRECTORY, runExpoCli } from '@/dev/expo-cli';

export const BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');

/** Exports the development entry for the browser. SKIP_BUILD=1 reuses the previous export. */
export default function buildApp() {
  if (!process.env.SKIP_BUILD) {
    runExpoCli({
      projectDirectory: DEV_PROJECT_DIRECTORY,
      cliArguments: ['export', '--platform=web', '--no-minify', '--output-dir', BUILD_DIRECTORY],
    });
  }
}
