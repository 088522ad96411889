import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { writeEmulatorFunctions, writeEmulatorProject } from './emulatorProject';
import { EMULATOR_DIRECTORY, EMULATOR_LOG_FILE } from './paths';
import { checkEmulatorPrerequisites, checkPortsAreFree, isPortFree } from './prerequisites';
import { addCleanup, runScript } from './runScript';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../backend/emulatorSettings';

const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 8_000;
const READY_PATTERN = /^emulators ready$/m;
const FUNCTIONS_FAILURE_PATTERN = /Failed to load function definition.*/;

/**
 * `emulators:exec` runs this once the emulators are up, and stops them when it ends. It ends when
 * its standard input closes, so the emulators stop even if this process is killed.
 */
const HOLD_OPEN_COMMAND = `node -e "console.log('emulators ready'); process.stdin.resume()"`;

const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  XDG_CONFIG_HOME: path.join(EMULATOR_DIRECTORY, 'config'),
};

/** Kills the CLI's process group, and its Java child, which has a process group of its own. */
function killEmulators({ pid }: ChildProcess): void {
  if (pid === undefined) return;
  const { stdout } = spawnSync('pgrep', ['-P', String(pid), 'java'], { encoding: 'utf8' });
  if (stdout) process.kill(Number.parseInt(stdout), 'SIGKILL');
  process.kill(-pid, 'SIGKILL');
}

/** Starts the emulators for the rest of the script. `failure` rejects if they stop before then. */
export async function startEmulators({ hasFunctions = false, host = LOOPBACK_HOST } = {}) {
  const { auth, firestore } = EMULATOR_PORTS;
  const ports = hasFunctions ? EMULATOR_PORTS : { auth, firestore };
  checkEmulatorPrerequisites();
  await checkPortsAreFree(ports);
  console.log('Starting the Firebase emulators...');
  writeEmulatorProject(host);
  if (hasFunctions) await writeEmulatorFunctions();

  const logDescriptor = openSync(EMULATOR_LOG_FILE, 'a');
  const names = Object.keys(ports).join(',');
  const child = spawn(
    'firebase',
    ['emulators:exec', '--only', names, '--project', PROJECT_ID, HOLD_OPEN_COMMAND],
    {
      cwd: EMULATOR_DIRECTORY,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      stdio: ['pipe', logDescriptor, logDescriptor],
      // Out of the terminal's process group: a repeated Ctrl-C makes the CLI orphan its Java process.
      detached: true,
    },
  );
  const exit = once(child, 'exit');
  addCleanup(() => {
    child.stdin?.destroy();
    const timer = setTimeout(() => killEmulators(child), STOP_TIMEOUT_MS);
    return exit.finally(() => clearTimeout(timer));
  });
  const failure = exit.then((): never => {
    throw new Error(`The emulators stopped. See ${EMULATOR_LOG_FILE}.`);
  });

  const readLog = () => readFileSync(EMULATOR_LOG_FILE, 'utf8');
  while (!READY_PATTERN.test(readLog())) await Promise.race([sleep(POLL_INTERVAL_MS), failure]);
  const functionsFailure = readLog().match(FUNCTIONS_FAILURE_PATTERN);
  if (functionsFailure) throw new Error(`${functionsFailure[0]} See ${EMULATOR_LOG_FILE}.`);
  return { failure };
}

/**
 * The entry point of a script that uses `startDirectBackend`. It shares the Auth and Firestore
 * emulators if they are running, and otherwise starts and stops them.
 */
export function runWithEmulators(main: () => Promise<unknown>): void {
  runScript(async () => {
    if (await isPortFree(EMULATOR_PORTS.firestore)) await startEmulators();
    await main();
  });
}
