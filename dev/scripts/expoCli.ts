import { availableParallelism } from 'node:os';

import { DEV_PROJECT_DIRECTORY, WEB_EXPORT_DIRECTORY } from './paths';
import { runProgram } from './runScript';

const EXPO_CLI = require.resolve('expo/bin/cli');

/** No command of ours needs Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  return runProgram(`expo ${cliArguments[0]}`, [process.execPath, EXPO_CLI, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}

/** Builds the dev project for the browser harness, unless E2E_APP_URL names a running Metro. */
export async function exportWebApp(): Promise<void> {
  if (process.env.E2E_APP_URL) return;
  await runExpo(DEV_PROJECT_DIRECTORY, [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    String(availableParallelism()),
    '--output-dir',
    WEB_EXPORT_DIRECTORY,
  ]);
}
