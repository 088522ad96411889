import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';

import { REPOSITORY_ROOT } from './paths';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers work for when the script ends, fails or is interrupted. It runs in reverse order. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitAfterCleanup(exitCode: number, error?: unknown): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (error) console.error(error instanceof Error ? error.message : error);
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(exitCode);
}

/** Runs a script's `main`. A failure prints its message alone and sets exit code 1. */
export function runScript(main: () => Promise<unknown>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitAfterCleanup(128 + constants.signals[signal]));
  }
  main().then(
    () => exitAfterCleanup(Number(process.exitCode ?? 0)),
    (error: unknown) => exitAfterCleanup(1, error),
  );
}

/** Runs a program on this terminal, ends it with the script, and rejects if it fails. */
export async function runProgram(
  name: string,
  [command, ...commandArguments]: [string, ...string[]],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
    ...options,
  });
  const exit = once(child, 'exit');
  addCleanup(() => child.kill() && exit);
  const [exitCode, signal] = await exit;
  if (exitCode !== 0) throw new Error(`${name} ended with ${signal ?? `exit code ${exitCode}`}.`);
}
