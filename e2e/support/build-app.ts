import { execFileSync } from 'node:child_process';
import path from 'node:path';

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '../../dev');

export const BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');

/** Exports the development entry for the browser. SKIP_BUILD=1 reuses the previous export. */
export default function buildApp() {
  if (!process.env.SKIP_BUILD) {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform=web', '--no-minify', '--output-dir', BUILD_DIRECTORY],
      {
        cwd: DEV_PROJECT_DIRECTORY,
        stdio: 'pipe',
      },
    );
  }
}
