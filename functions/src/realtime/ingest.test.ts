import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_MESSAGE_BYTES } from '@ekimae/contract/realtimeFeed';
import express from 'express';
import { transit_realtime } from 'gtfs-realtime-bindings';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { startHttpServer } from '@/dev/backend/httpServer';
import { importFeed } from '@/dev/testing/buildFeed';
import { buildMessage, toMs, toSeconds } from '@/dev/testing/liveFixture';
import { runTestCli } from '@/dev/testing/runTestCli';

import { pollSources } from './poll';

const trip = { tripId: 'down-1' };
const buildDelay = (time, delay = 120) => buildMessage(time, { tripUpdates: [{ trip, delay }] });
const buildHeader = (header) =>
  Buffer.from(
    transit_realtime.FeedMessage.encode({
      header: { gtfsRealtimeVersion: '2.0', ...header },
    }).finish(),
  );

let server;
let feedServer;
let handleFeedRequest;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:00:00+09:00' });
  await importFeed(server);
  feedServer = await startHttpServer(
    express().use((request, response) => handleFeedRequest(request, response)),
  );
});
beforeEach(async () => {
  server.clock.freezeAt(toMs('14:06'));
  await server.operator.delete('/v1/realtime/messages');
  await setSources({ tripUpdates: `${feedServer.origin}/trips` });
});
afterAll(() => Promise.all([server.stop(), feedServer.stop()]));

const setSources = (sources) => server.operator.put('/v1/realtime/sources', sources);
const serve = (body) => (_request, response) => response.send(body);

function post(message, params = {}) {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return server.operator.post('/v1/realtime/messages', message, { headers, params });
}

async function getFirstDeparture() {
  const { data } = await server.rider.get('/v1/boards?stationIds=B');
  return { observedAt: data.observedAt, ...data.boards[0].departures[0] };
}

describe('a posted message', () => {
  test('is stored by kind, so vehicle positions do not replace trip updates', async () => {
    await post(buildDelay('14:05'));

    await post(buildMessage('14:06', { vehicles: [{ trip, stopId: 'B', vehicle: { id: 'v1' } }] }));

    const { data } = await server.rider.get('/v1/trips/down-1');
    expect(data).toMatchObject({ state: 'live', position: { vehicleId: 'v1', delayMin: 2 } });
  });

  test('can hold both kinds', async () => {
    const message = buildMessage('14:06', { tripUpdates: [{ trip }], vehicles: [{ trip }] });

    const { data } = await post(message);

    expect(data.results.map(({ kind }) => kind)).toEqual(['tripUpdates', 'vehiclePositions']);
  });

  test('is ignored if it is older than the stored one', async () => {
    await post(buildDelay('14:06', 120));

    const { data } = await post(buildDelay('14:05', 600));

    expect(data.results).toMatchObject([{ outcome: 'ignored', code: 'outdated' }]);
    expect(await getFirstDeparture()).toMatchObject({ delayMin: 2 });
  });

  test.each([
    ['14:07:00', 200],
    ['14:07:01', 400],
  ])('stamped %s at 14:06 answers %i', async (time, expectedStatus) => {
    expect((await post(buildDelay(time))).status).toBe(expectedStatus);
  });

  test('has its unknown trips counted and skipped', async () => {
    const tripUpdates = [{ trip: { tripId: 'unknown' } }, { trip, delay: 120 }];

    const { data } = await post(buildMessage('14:06', { tripUpdates }));

    expect(data.results).toMatchObject([
      { matchedCount: 1, skippedCount: 1, skipReasons: [expect.stringContaining('"unknown"')] },
    ]);
  });

  test('is accepted when empty if no train is running', async () => {
    const { data } = await post(buildMessage('03:00', {}));

    expect(data.results).toMatchObject([{ outcome: 'accepted', matchedCount: 0 }]);
  });

  test('is refused with 413 over the size limit', async () => {
    expect((await post(Buffer.alloc(MAX_MESSAGE_BYTES + 1))).status).toBe(413);
  });
});

describe('polling', () => {
  const otherStops = [{ stopId: 'other', stopSequence: 1, departure: { delay: 0 } }];

  test.each([
    ['answers 503', 'unavailable', (_request, response) => response.sendStatus(503)],
    ['drops the connection', 'unavailable', (request) => request.socket.destroy()],
    ['never answers', 'timeout', () => {}],
    ['stalls in its body', 'timeout', (_request, response) => response.write('\n')],
    ['is too large', 'too_large', serve(Buffer.alloc(MAX_MESSAGE_BYTES + 1))],
    ['is truncated', 'malformed', serve(buildDelay('14:06').subarray(0, -3))],
    ['is HTML', 'malformed', serve('<html>Sign in</html>')],
    ['has no timestamp', 'malformed', serve(buildHeader({}))],
    [
      'is differential',
      'unsupported',
      serve(buildHeader({ timestamp: toSeconds('14:06'), incrementality: 1 })),
    ],
    ['has no bytes', 'empty', serve(Buffer.alloc(0))],
    ['has no trips while trains run', 'empty', serve(buildMessage('14:06', {}))],
    ['is stamped in the future', 'future_timestamp', serve(buildDelay('15:00'))],
    [
      'is stamped in milliseconds',
      'future_timestamp',
      serve(buildHeader({ timestamp: toMs('14:06') })),
    ],
    [
      'has other trip ids',
      'timetable_mismatch',
      serve(buildMessage('14:06', { tripUpdates: [{ trip: { tripId: 'other' } }] })),
    ],
    [
      'has the same trip ids with other stops',
      'timetable_mismatch',
      serve(buildMessage('14:06', { tripUpdates: [{ trip, stopTimeUpdate: otherStops }] })),
    ],
  ])('a feed that %s leaves the board to age, and health says %s', async (_, code, handler) => {
    await post(buildDelay('14:00'));
    handleFeedRequest = handler;

    await pollSources(server.backend, code === 'timeout' ? 100 : undefined);

    const { data } = await server.operator.get('/v1/realtime/health');
    expect(data.feeds[0]).toMatchObject({ isLive: false, ageSeconds: 360, lastFailure: { code } });
    expect(await getFirstDeparture()).toMatchObject({
      observedAt: '2027-01-11T05:00:00Z',
      state: 'scheduled',
      delayMin: 2,
    });
  });

  test('one URL that fails does not stop the other', async () => {
    await setSources({
      tripUpdates: `${feedServer.origin}/trips`,
      vehiclePositions: `${feedServer.origin}/down`,
    });
    handleFeedRequest = (request, response) =>
      request.path === '/trips' ? response.send(buildDelay('14:06')) : response.sendStatus(500);

    const results = await pollSources(server.backend);

    expect(results.map(({ outcome }) => outcome)).toEqual(['accepted', 'rejected']);
  });

  test('a URL that serves both kinds is downloaded once', async () => {
    await setSources({ tripUpdates: feedServer.origin, vehiclePositions: feedServer.origin });
    handleFeedRequest = jest.fn(
      serve(buildMessage('14:06', { tripUpdates: [{ trip }], vehicles: [{ trip }] })),
    );

    const results = await pollSources(server.backend);

    expect(results.map(({ outcome }) => outcome)).toEqual(['accepted', 'accepted']);
    expect(handleFeedRequest).toHaveBeenCalledTimes(1);
  });

  test('a source that is not an HTTP URL is refused', async () => {
    const { status, data } = await setSources({ tripUpdates: 'feed.pb' });

    expect([status, data.error.message]).toEqual([
      400,
      'tripUpdates: Expected an http or https URL',
    ]);
  });
});

describe('the CLI', () => {
  test('post-realtime publishes a file', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'realtime-'));
    const file = path.join(directory, 'message.pb');
    await writeFile(file, buildDelay('14:06'));

    const { stdout } = await runTestCli(server, ['post-realtime', file]);
    await rm(directory, { recursive: true });

    expect(stdout).toContain('1 matched, 0 skipped');
    expect(await getFirstDeparture()).toMatchObject({ state: 'live' });
  });

  test('set-realtime-urls polls the URL with its headers', async () => {
    handleFeedRequest = (request, response) =>
      request.get('api_key') === 'secret'
        ? response.send(buildDelay('14:06'))
        : response.sendStatus(401);
    const args = ['--trip-updates', feedServer.origin, '--header', 'api_key: secret'];

    const { exitCode } = await runTestCli(server, ['set-realtime-urls', ...args]);

    expect([exitCode, (await getFirstDeparture()).state]).toEqual([0, 'live']);
  });

  test('poll-realtime fails with the reason', async () => {
    handleFeedRequest = (_request, response) => response.sendStatus(404);

    const { exitCode, stderr } = await runTestCli(server, ['poll-realtime']);

    expect([exitCode, stderr]).toEqual([1, expect.stringContaining('HTTP 404')]);
  });

  test("realtime-health gives the last failure, and not the URL's query", async () => {
    await setSources({ tripUpdates: `${feedServer.origin}/trips?key=secret` });
    handleFeedRequest = (_request, response) => response.sendStatus(502);
    await pollSources(server.backend);

    const { stdout } = await runTestCli(server, ['realtime-health']);

    expect(stdout).toContain('Last failure: 2027-01-11T05:06:00Z  The feed answered HTTP 502.');
    expect(stdout).not.toContain('secret');
  });

  test('remove-realtime returns the boards to the timetable', async () => {
    await post(buildDelay('14:06'));

    await runTestCli(server, ['remove-realtime']);

    expect(await getFirstDeparture()).toMatchObject({ observedAt: null, state: 'scheduled' });
    expect(await pollSources(server.backend)).toEqual([]);
  });
});
