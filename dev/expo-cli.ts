import { execFileSync, spawn, type ChildProcess } from 'node:child_process';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const DEV_PROJECT_DIRECTORY = __dirname;

type ExpoCommand = { projectDirectory: string; cliArguments: string[]; variables?: Record<string, string> };

/** The project uses no hosted Expo service, so the CLI needs neither an account nor the internet. */
function buildEnvironment(variables: ExpoCommand['variables']): NodeJS.ProcessEnv {
  return { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables };
}

/** Runs to completion. The CLI's output appears only in the error of a failed run. */
export function runExpoCli({ projectDirectory, cliArguments, variables }: ExpoCommand): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: buildEnvironment(variables),
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

/** Starts the CLI attached to this process's terminal. */
export function startExpoCli({ projectDirectory, cliArguments, variables }: ExpoCommand): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: buildEnvironment(variables),
    stdio: 'inherit',
  });
}
