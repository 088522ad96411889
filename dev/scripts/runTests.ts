import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { startEmulators } from './emulators';
import { exportWebApp } from './expoCli';
import { REPOSITORY_ROOT } from './paths';
import { findChromium } from './prerequisites';
import { runProgram, runScript } from './runScript';

const JEST_CLI = require.resolve('jest/bin/jest');
const E2E_DIRECTORY = path.join(REPOSITORY_ROOT, 'e2e', path.sep);

const jestArguments = process.argv.slice(2);

function hasBrowserTests(): boolean {
  const { stdout } = spawnSync(process.execPath, [JEST_CLI, '--listTests', ...jestArguments], {
    cwd: REPOSITORY_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  return stdout.includes(E2E_DIRECTORY);
}

runScript(async () => {
  const needsBrowser = hasBrowserTests();
  if (needsBrowser) findChromium();
  await Promise.all([startEmulators({ hasFunctions: true }), needsBrowser && exportWebApp()]);
  await runProgram('Jest', [process.execPath, JEST_CLI, ...jestArguments]);
});
