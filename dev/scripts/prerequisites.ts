import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from '../backend/emulatorSettings';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, command))
    .find(existsSync);
}

export function checkEmulatorPrerequisites(): void {
  if (!findOnPath('firebase')) {
    throw new Error('firebase is not on PATH. Install it: npm install --global firebase-tools@14');
  }
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function findChromium(): string {
  const executable = process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findOnPath).find(Boolean);
  if (executable && existsSync(executable)) return executable;
  throw new Error('Chromium was not found. Put chromium on PATH, or its path in CHROMIUM_PATH.');
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

/** `ports` maps the name of each service to its port. */
export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortFree(port)) continue;
    throw new Error(
      `Port ${port} (${name}) is in use. Stop the program that holds it, such as another npm run dev.`,
    );
  }
}
