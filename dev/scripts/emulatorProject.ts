import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { context as createBuildContext, type Plugin, stop as stopEsbuild } from 'esbuild';

import { getBuildOptions } from '@/functions/buildOptions';
import functionsPackage from '@/functions/package.json';

import {
  CLOCK_OFFSET_FILE,
  DEV_PROJECT_DIRECTORY,
  EMULATOR_DIRECTORY,
  REPOSITORY_ROOT,
} from './paths';
import { addCleanup } from './runScript';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID, SMTP_PORT } from '../backend/emulatorSettings';
import { SharedClock } from '../backend/SharedClock';

/** When esbuild writes the bundle itself, a failed rebuild deletes it, and requests then hang. */
const keepLastBundlePlugin: Plugin = {
  name: 'keep-last-bundle',
  setup(build) {
    build.onEnd(({ outputFiles = [] }) => {
      for (const file of outputFiles) writeProjectFile(file.path, file.text);
    });
  },
};

function writeProjectFile(filePath: string, content: string): void {
  const file = path.resolve(EMULATOR_DIRECTORY, filePath);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}='${value}'\n`)
    .join('');
}

/**
 * Generates the Firebase project that the emulators run, so that the root's firebase.json holds
 * only what is deployed. A phone reaches Auth and Functions at `host`; Firestore stays on loopback.
 */
export function writeEmulatorProject(host: string): void {
  rmSync(EMULATOR_DIRECTORY, { recursive: true, force: true });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: EMULATOR_PORTS.auth },
      functions: { host, port: EMULATOR_PORTS.functions },
      firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
      ui: { enabled: false },
      // Each direct backend has a Firestore project of its own.
      singleProjectMode: false,
    },
  };
  writeProjectFile('firebase.json', JSON.stringify(config));
  copyFileSync(
    path.join(REPOSITORY_ROOT, 'firestore.rules'),
    path.join(EMULATOR_DIRECTORY, 'firestore.rules'),
  );
  // A recent `motd` keeps the CLI off the network, and this store holds no Google credentials.
  const cliSettings = { motd: { fetched: Date.now() } };
  writeProjectFile('config/configstore/firebase-tools.json', JSON.stringify(cliSettings));
}

/** Bundles the functions' dev entry point into the project, and again whenever a source changes. */
export async function writeEmulatorFunctions(): Promise<void> {
  const { main, dependencies } = functionsPackage;
  writeProjectFile('functions/package.json', JSON.stringify({ main, dependencies }));
  // npm installs a package here when the root has another version of it.
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'functions/node_modules'),
    path.join(EMULATOR_DIRECTORY, 'functions/node_modules'),
  );
  writeProjectFile(
    `functions/.env.${PROJECT_ID}`,
    formatDotenv({ CLOCK_OFFSET_FILE, MAIL_FROM: 'Ekimae <no-reply@example.test>' }),
  );
  // The emulator asks Secret Manager for any secret that this file lacks.
  writeProjectFile(
    'functions/.secret.local',
    formatDotenv({
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
      CODE_HASH_KEY: randomBytes(32).toString('hex'),
    }),
  );
  new SharedClock(CLOCK_OFFSET_FILE).runFrom(Date.now());

  const build = await createBuildContext({
    ...getBuildOptions(
      path.join(DEV_PROJECT_DIRECTORY, 'backend/functionsEntry.ts'),
      path.join(EMULATOR_DIRECTORY, 'functions', main),
    ),
    write: false,
    plugins: [keepLastBundlePlugin],
  });
  addCleanup(stopEsbuild);
  await build.rebuild();
  await build.watch();
}
