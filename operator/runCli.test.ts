import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { startHttpServer } from '@/dev/backend/httpServer';
import { createTestUser } from '@/dev/backend/testUsers';
import { buildFeed, importFeed } from '@/dev/testing/buildFeed';
import { runTestCli } from '@/dev/testing/runTestCli';

let server;
let directory;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:00:00+09:00' });
  directory = mkdtempSync(path.join(tmpdir(), 'ekimae-cli-'));
});
afterAll(async () => {
  rmSync(directory, { recursive: true });
  await server.stop();
});

function writeInput(name, content) {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

function runImport(feed, ...options) {
  return runTestCli(server, [
    'import-timetable',
    writeInput('gtfs.zip', buildFeed(feed)),
    ...options,
  ]);
}

const toFailure = (text) => ({ exitCode: 1, stderr: expect.stringContaining(text) });

describe('the CLI', () => {
  test('prints its commands and settings for --help, without any setting', async () => {
    const result = await runTestCli(server, ['--help'], { EKIMAE_OPERATOR_EMAIL: undefined });

    expect(result.exitCode).toBe(0);
    expect(result.stdout).toMatch(/import-timetable.*EKIMAE_OPERATOR_API_URL/s);
  });

  test('fails on an unknown command', async () => {
    expect(await runTestCli(server, ['import'])).toMatchObject(
      toFailure("unknown command 'import'"),
    );
  });

  test.each([
    ['a missing setting', { EKIMAE_FIREBASE_API_KEY: '' }, 'EKIMAE_FIREBASE_API_KEY is not set'],
    [
      'a wrong password',
      { EKIMAE_OPERATOR_PASSWORD: 'wrong' },
      'Check the e-mail address, the password',
    ],
  ])('names %s', async (_description, environment, expected) => {
    expect(await runTestCli(server, ['list-releases'], environment)).toMatchObject(
      toFailure(expected),
    );
  });

  test('says when the account lacks the operator role', async () => {
    const { email, password } = await createTestUser();
    const environment = { EKIMAE_OPERATOR_EMAIL: email, EKIMAE_OPERATOR_PASSWORD: password };

    const result = await runTestCli(server, ['list-releases'], environment);

    expect(result).toMatchObject(toFailure('does not have the operator role'));
  });

  test('gives the status of a failure that is not JSON', async () => {
    const gateway = await startHttpServer(
      express().use((_request, response) => response.sendStatus(502)),
    );

    const result = await runTestCli({ operatorApiUrl: gateway.origin }, ['list-releases']).finally(
      gateway.stop,
    );

    expect(result).toMatchObject(toFailure('answered 502 Bad Gateway'));
  });
});

describe('import-timetable', () => {
  test('imports a feed with its network file, and shows progress', async () => {
    const result = await runImport(
      {},
      '--network',
      writeInput('network.yaml', 'name: Hill Railway'),
    );

    const { data: network } = await server.rider.get('/v1/network');
    expect(network.name).toBe('Hill Railway');
    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(`Release ${network.releaseId} is active now.`),
      stderr: expect.stringContaining('Importing'),
    });
  });

  test('with --dry-run lists removed stations and trip counts', async () => {
    await importFeed(server);

    const { stdout } = await runImport(
      { trips: [{ id: 't', calls: ['A 08:00', 'B 08:10'] }] },
      '--dry-run',
    );

    expect(stdout).toContain('Line L1 [L1], trips: 1 (was 2)\nRemoved station: Station C [C]');
  });

  test('with --allow-expired imports an expired feed and warns', async () => {
    const { stdout } = await runImport({ endDate: '20261231' }, '--allow-expired');

    expect(stdout).toContain('Warning: The timetable ran out on 2026-12-31.');
  });

  test("fails with the server's description of a bad row", async () => {
    const result = await runImport({ trips: [{ id: 't', calls: ['A 08:00', 'B 8h10'] }] });

    expect(result).toMatchObject(toFailure('stop_times.txt row 3: arrival_time "8h10"'));
  });

  test('fails on a file that does not exist', async () => {
    const result = await runTestCli(server, [
      'import-timetable',
      path.join(directory, 'absent.zip'),
    ]);

    expect(result).toMatchObject(toFailure('absent.zip does not exist.'));
  });
});

test('any command warns when the timetable is about to run out', async () => {
  await importFeed(server, { endDate: '20270120' });

  const { stderr } = await runTestCli(server, ['set-status', 'L1', 'normal']);

  expect(stderr).toContain('Warning: The timetable runs out on 2027-01-20.');
});

test('activate-release lists the reactivated release as active', async () => {
  const { release } = await importFeed(server);
  await importFeed(server);

  const { stdout } = await runTestCli(server, ['activate-release', release.id]);

  expect(stdout).toContain(`${release.id}  active`);
});
