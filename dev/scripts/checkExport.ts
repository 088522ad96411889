import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expoCli';
import { BUILD_DIRECTORY, REPOSITORY_ROOT } from './paths';
import { addCleanup, runProgram, runScript } from './runScript';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_000_000;
const EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone');
const FUNCTIONS_DIRECTORY = path.join(REPOSITORY_ROOT, 'functions');
const TOOLING_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|e2e|bench)\//;

const LOAD_FUNCTIONS_SCRIPT = `
  const { riderApi, operatorApi } = require('.');
  if (!riderApi || !operatorApi) throw new Error('riderApi or operatorApi is not exported.');
`;

/** `entrySource` proves that the paths have the form that the pattern expects. */
function checkSources(sourceMapFile: string, entrySource: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  if (!sources.includes(entrySource))
    throw new Error(`${sourceMapFile} does not list ${entrySource}.`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${sourceMapFile} lists dev-only sources: ${toolingSources.join(', ')}`);
  }
}

function checkPhoneBundle(platform: string): void {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} has no Hermes bytecode.`);
  const bundleFile = path.join(directory, fileName);
  checkSources(`${bundleFile}.map`, '/index.tsx');
  const { size } = statSync(bundleFile);
  const summary = `${platform}: ${size} bytes of Hermes bytecode; the limit is ${MAX_BYTECODE_BYTES}.`;
  if (size > MAX_BYTECODE_BYTES) throw new Error(summary);
  console.log(summary);
}

/** Installs outside the repository, where the workspace's node_modules cannot fill a gap. */
async function checkFunctionsPackage(): Promise<void> {
  await runProgram('The functions build', [
    'npm',
    'run',
    '--silent',
    'build',
    '--workspace',
    'functions',
  ]);
  checkSources(path.join(FUNCTIONS_DIRECTORY, 'lib/index.js.map'), '../src/index.ts');
  const cwd = mkdtempSync(path.join(tmpdir(), 'ekimae-functions-'));
  addCleanup(() => rmSync(cwd, { recursive: true }));
  for (const name of ['package.json', 'lib']) {
    cpSync(path.join(FUNCTIONS_DIRECTORY, name), path.join(cwd, name), { recursive: true });
  }
  await runProgram(
    'npm install',
    ['npm', 'install', '--omit=dev', '--no-audit', '--no-fund', '--loglevel=error'],
    { cwd },
  );
  await runProgram('Loading the functions', [process.execPath, '--eval', LOAD_FUNCTIONS_SCRIPT], {
    cwd,
    env: { ...process.env, GCLOUD_PROJECT: 'demo-ekimae', METADATA_SERVER_DETECTION: 'none' },
  });
  console.log('functions: installs and loads by itself.');
}

runScript(async () => {
  await checkFunctionsPackage();
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(REPOSITORY_ROOT, [
    'export',
    ...platformOptions,
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkPhoneBundle);
});
