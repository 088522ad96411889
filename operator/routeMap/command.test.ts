import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { routeMapSchema } from '@ekimae/contract/routeMap';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { importFeed } from '@/dev/testing/buildFeed';

import { createRouteMapCommand } from './command';

let server: DirectBackend;
let directory: string;
let outputPath: string;

async function runCommand({ schematic = '', riderApiUrl = server.riderApiUrl } = {}) {
  const args = ['--rider-api-url', riderApiUrl, '--output', outputPath];
  if (schematic) {
    const schematicPath = path.join(directory, 'schematic.yaml');
    await writeFile(schematicPath, schematic);
    args.push('--schematic', schematicPath);
  }
  await createRouteMapCommand(() => {}).parseAsync(args, { from: 'user' });
  return routeMapSchema.parse(JSON.parse(await readFile(outputPath, 'utf8')));
}

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:07:00+09:00' });
  await importFeed(server, { trips: [{ id: 't1', calls: ['A 14:00', 'B 14:10', 'C 14:20'] }] });
  directory = await mkdtemp(path.join(tmpdir(), 'route-map-'));
  outputPath = path.join(directory, 'routeMap.json');
});

afterAll(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

test('draws the active network from its geography', async () => {
  const { targets } = await runCommand();

  expect(targets.map(({ stationId }) => stationId).sort()).toEqual(['A', 'B', 'C']);
});

test('takes coordinates from a schematic file', async () => {
  const schematic = 'stations:\n  A: {x: 0, y: 0}\n  B: {x: 1.5, y: 0}\n  C: {x: 3, y: 0}';

  const { targets } = await runCommand({ schematic });

  expect(new Set(targets.map(({ centre }) => centre.y)).size).toBe(1);
});

test('lists every fault of a schematic with its line, and keeps the previous map', async () => {
  await writeFile(outputPath, 'previous');
  const schematic = 'stations:\n  A: {x: 0, y: 0}\n  B: {x: 0, y: 0}\n  Z: {x: 3, y: 0}';

  await expect(runCommand({ schematic })).rejects.toThrow(
    /line 1: .*"C".* no coordinates\n.*line 3: .*Same coordinates as "A"\n.*line 4: .*Not a station/,
  );
  expect(await readFile(outputPath, 'utf8')).toBe('previous');
});

test('names the address and the answer when it is not riderApi', async () => {
  await expect(runCommand({ riderApiUrl: server.operatorApiUrl })).rejects.toThrow(
    /operatorApi\/v1\/network answered 401/,
  );
});
