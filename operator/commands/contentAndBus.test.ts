import { mkdir, mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { MAX_TOTAL_IMAGE_BYTES } from '@ekimae/contract/content';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { buildBusFeed } from '@/dev/testing/buildBusFeed';
import { importFeed } from '@/dev/testing/buildFeed';
import { renderTestImage } from '@/dev/testing/renderTestImage';
import { runTestCli } from '@/dev/testing/runTestCli';

let server: DirectBackend;
let inputDirectory: string;

beforeAll(async () => {
  inputDirectory = await mkdtemp(join(tmpdir(), 'ekimae-content-'));
  server = await startDirectBackend({ time: '2027-01-11T14:07:00+09:00' });
  await importFeed(server);
});
afterAll(async () => {
  await server.stop();
  await rm(inputDirectory, { recursive: true });
});

async function writeInput(relativePath: string, data: string | Buffer): Promise<string> {
  const filePath = join(inputDirectory, relativePath);
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
  return filePath;
}

function writeMapContent(stationId: string, imagePath: string): Promise<string> {
  const yaml = `stations:\n  - id: ${stationId}\n    floorMaps:\n      - { level: 1F, image: ${imagePath} }\n`;
  return writeInput('content/stations.yaml', yaml);
}

describe('publish-content', () => {
  beforeAll(() => writeInput('content/maps/1f.png', renderTestImage()));

  test('uploads images from paths relative to the file', async () => {
    const yamlPath = await writeMapContent('A', 'maps/1f.png');

    const { stdout } = await runTestCli(server, ['publish-content', yamlPath]);

    expect(stdout).toBe('stations\n  1 added: A\nPublished.\n');
    expect((await server.rider.get('/v1/stations/A')).data.layoutImages).toHaveLength(1);
  });

  test('publishes nothing with --dry-run', async () => {
    const yamlPath = await writeMapContent('B', 'maps/1f.png');

    const { stdout } = await runTestCli(server, ['publish-content', yamlPath, '--dry-run']);

    expect(stdout).toContain('Dry run');
    expect((await server.rider.get('/v1/stations/B')).data.layoutImages).toEqual([]);
  });

  test('uploads the images of a file with CR line endings and no-break spaces', async () => {
    const yaml = 'stations:\r- id: C\r  floorMaps:\r  - level: 1F\r    image:\u00A0maps/1f.png\r';
    const yamlPath = await writeInput('content/pasted.yaml', yaml);

    const { stdout } = await runTestCli(server, ['publish-content', yamlPath]);

    expect(stdout).toContain('Published.');
  });

  test('fails with the line of a missing image', async () => {
    const yamlPath = await writeMapContent('A', 'maps/2f.png');

    const { exitCode, stderr } = await runTestCli(server, ['publish-content', yamlPath]);

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/stations.yaml line 4: .*There is no file "maps\/2f.png"/);
  });

  test('refuses images over the total limit', async () => {
    await truncate(await writeInput('content/huge.png', ''), MAX_TOTAL_IMAGE_BYTES + 1);
    const yamlPath = await writeMapContent('A', 'huge.png');

    const { stderr } = await runTestCli(server, ['publish-content', yamlPath]);

    expect(stderr).toContain(`exceed the limit of ${MAX_TOTAL_IMAGE_BYTES} bytes`);
  });
});

describe('the bus commands', () => {
  const zip = buildBusFeed([
    { id: 'near', metres: 80, bay: '2' },
    { id: 'beyond', metres: 560 },
  ]);

  test('import-buses names the stations that have no stop', async () => {
    const { stdout } = await runTestCli(server, ['import-buses', await writeInput('bus.zip', zip)]);

    expect(stdout).toContain('in range: 1 of 3\nWithout one: Station B, Station C\nImported.');
  });

  test('list-bus-stops gives the id of each stop, and whether riders see it', async () => {
    await runTestCli(server, ['import-buses', await writeInput('bus.zip', zip)]);

    const { stdout } = await runTestCli(server, ['list-bus-stops', 'A']);

    expect(stdout.trim().split('\n')).toEqual([
      'shown    about 100 m  near  Stop near, bay 2',
      'hidden   about 700 m  beyond  Stop beyond',
    ]);
  });
});
