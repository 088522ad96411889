import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { millisecondsInHour } from 'date-fns/constants';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { buildFeed, importFeed, postFeed } from '@/dev/testing/buildFeed';

const TIME = '2027-01-11T14:00:00+09:00';
const CURRENT_FEED = {
  trips: [{ id: 'current', calls: ['A 25:50', 'B 26:10', 'C 26:30'] }],
  endDate: '20270331',
};
const CORRECTED_FEED = { trips: [{ id: 'corrected', calls: ['A 09:00', 'B 09:10', 'D 09:20'] }] };
const FEBRUARY_FEED = {
  trips: [{ id: 'february', calls: ['A 05:00', 'B 05:10', 'N 05:20'] }],
  startDate: '20270201',
};

let server;
let otherServers;
let current;

beforeEach(async () => {
  server = await startDirectBackend({ time: TIME });
  otherServers = [];
  current = (await importFeed(server, CURRENT_FEED)).release;
});
afterEach(() => Promise.all([server, ...otherServers].map(({ stop }) => stop())));

/** Another instance, which has nothing in memory. */
async function startOtherInstance() {
  const other = await startDirectBackend({
    time: TIME,
    firestoreProjectId: server.firestoreProjectId,
    logger: { info() {}, warn() {}, error() {} },
  });
  otherServers.push(other);
  return other;
}

async function listTripIds({ rider }, date, stationId = 'A') {
  const { scheduleId } = (await rider.get(`/v1/calendar?from=${date}`)).data.days[0];
  const { data } = await rider.get(`/v1/stations/${stationId}/timetables/${scheduleId}`);
  return data.entries.map(({ tripId }) => tripId);
}

const getActiveId = async ({ rider }) => (await rider.get('/v1/network')).data.releaseId;

async function listStoredReleaseIds() {
  const { docs } = await server.backend.firestore.collection('releaseChunks').get();
  return [...new Set(docs.map((snapshot) => snapshot.get('releaseId')))].sort();
}

/** Their release takes several chunks. */
function createIncompressibleTrips() {
  return Array.from({ length: 2000 }, () => ({
    id: randomBytes(600).toString('base64url'),
    calls: ['A 08:00', 'B 08:10'],
  }));
}

/** Imports `zip` in a child process, and kills that once it has written one chunk. */
async function killImportAfterFirstChunk(zip) {
  const script = require.resolve('@/dev/testing/stalledImport');
  const args = ['--import', 'tsx', script, server.firestoreProjectId, TIME];
  const child = spawn(process.execPath, args, { stdio: ['pipe', 'pipe', 'inherit'] });
  child.stdout.once('data', () => child.kill('SIGKILL'));
  child.stdin.end(zip);
  const [exitCode, signal] = await once(child, 'exit');
  if (signal !== 'SIGKILL') throw new Error(`The import exited by itself with code ${exitCode}.`);
}

describe('an import', () => {
  test('replaces the active release, under new schedule ids', async () => {
    const getScheduleId = async () =>
      (await server.rider.get('/v1/calendar')).data.days[0].scheduleId;
    const previousScheduleId = await getScheduleId();

    await importFeed(server, CORRECTED_FEED);

    expect(await listTripIds(server, '2027-01-11')).toEqual(['corrected']);
    expect(await getScheduleId()).not.toBe(previousScheduleId);
  });

  test('that spans several documents is read back whole by another instance', async () => {
    const trips = createIncompressibleTrips();
    await importFeed(server, { trips });

    const tripIds = await listTripIds(await startOtherInstance(), '2027-01-11');

    expect(tripIds).toEqual(trips.map(({ id }) => id));
  });

  test('of a bad feed leaves the active release in place', async () => {
    const response = await postFeed(server, { tables: { 'trips.txt': null } });

    expect([response.status, response.data.error.code]).toEqual([400, 'invalid_feed']);
    expect(await getActiveId(await startOtherInstance())).toBe(current.id);
  });

  test('of an expired feed is refused', async () => {
    const response = await postFeed(server, { endDate: '20270110' });

    expect(response.data.error).toMatchObject({
      code: 'feed_expired',
      message: expect.stringContaining('2027-01-10'),
    });
  });

  test('as a dry run reports the changes and stores nothing', async () => {
    const report = await importFeed(server, CORRECTED_FEED, { dryRun: true });

    expect(report).toMatchObject({
      addedStations: [{ id: 'D' }],
      removedStations: [{ id: 'C', name: 'Station C' }],
      lines: [{ id: 'L1', tripCount: 1, previousTripCount: 1 }],
    });
    expect(await listStoredReleaseIds()).toEqual([current.id]);
  });

  test('can be undone by reactivating the previous release', async () => {
    await importFeed(server, CORRECTED_FEED);

    await server.operator.post(`/v1/releases/${current.id}/activate`);

    expect(await listTripIds(server, '2027-01-11')).toEqual(['current']);
  });

  test('deletes all but the newest five releases', async () => {
    const importedIds = [];

    for (let count = 0; count < 6; count++) {
      importedIds.push((await importFeed(server, CORRECTED_FEED)).release.id);
    }

    expect(await listStoredReleaseIds()).toEqual(importedIds.slice(1).sort());
  });
});

describe('a feed that starts in the future', () => {
  let february;

  beforeEach(async () => {
    february = (await importFeed(server, FEBRUARY_FEED)).release;
  });

  test('supplies the timetables of its own dates only', async () => {
    expect(await listTripIds(server, '2027-01-31')).toEqual(['current']);
    expect(await listTripIds(server, '2027-02-01')).toEqual(['february']);
  });

  test('becomes active at 02:00 on its first date', async () => {
    server.clock.freezeAt(Date.parse('2027-02-01T01:59:59+09:00'));
    const idBefore = await getActiveId(server);

    server.clock.advanceBy(1000);

    expect([idBefore, await getActiveId(server)]).toEqual([current.id, february.id]);
  });

  test('leaves the trains that are still running at the switch on the boards', async () => {
    server.clock.freezeAt(Date.parse('2027-02-01T02:05:00+09:00'));

    const { data } = await server.rider.get('/v1/boards?stationIds=B');

    expect(data.boards[0].departures.slice(0, 2).map(({ tripId }) => tripId)).toEqual([
      'current',
      'february',
    ]);
  });

  test('has no trains at a station that it closes', async () => {
    expect(await listTripIds(server, '2027-02-01', 'C')).toEqual([]);
  });

  test('stays scheduled when the current timetable is corrected, and staff are told', async () => {
    const { warnings } = await importFeed(server, CORRECTED_FEED);

    expect(await listTripIds(server, '2027-02-01')).toEqual(['february']);
    expect(warnings).toEqual([
      `Release ${february.id} is scheduled to replace this one on 2027-02-01.`,
    ]);
  });

  test('can be cancelled', async () => {
    await server.operator.post(`/v1/releases/${february.id}/cancel`);

    expect(await listTripIds(server, '2027-02-01')).toEqual(['current']);
  });
});

test('an import that is killed between two chunks leaves the active release whole', async () => {
  await killImportAfterFirstChunk(buildFeed({ trips: createIncompressibleTrips() }));

  expect(await listStoredReleaseIds()).toHaveLength(2);
  expect(await listTripIds(await startOtherInstance(), '2027-01-11')).toEqual(['current']);
});

test('a catalog in a later format is not overwritten by an import', async () => {
  const catalog = server.backend.firestore.doc('timetable/catalog');
  const importer = await startOtherInstance();
  await getActiveId(importer);
  await catalog.update({ version: 2 });

  const response = await postFeed(importer, CORRECTED_FEED);

  expect(response.data.error.message).toContain('format version 2');
  expect((await catalog.get()).get('version')).toBe(2);
});

describe('an import that fails after writing its chunks', () => {
  beforeEach(async () => {
    const failing = await startOtherInstance();
    const transaction = jest.spyOn(failing.backend.firestore, 'runTransaction');
    transaction.mockRejectedValueOnce(new Error('The commit failed.'));
    await postFeed(failing, CORRECTED_FEED);
    transaction.mockRestore();
  });

  test('is never seen by riders', async () => {
    const tripIds = await listTripIds(await startOtherInstance(), '2027-01-11');

    expect(tripIds).toEqual(['current']);
  });

  test('is left alone by another import while it could still be running', async () => {
    await importFeed(server, CORRECTED_FEED);

    expect(await listStoredReleaseIds()).toHaveLength(3);
  });

  test('is deleted by an import two hours later', async () => {
    server.clock.advanceBy(2 * millisecondsInHour);

    const { release } = await importFeed(server, CORRECTED_FEED);

    expect(await listStoredReleaseIds()).toEqual([current.id, release.id].sort());
  });
});

test('of two imports at once, both are stored and one is active whole', async () => {
  const importers = [server, await startOtherInstance()];

  const reports = await Promise.all(
    importers.map((importer, index) =>
      importFeed(importer, { trips: [{ id: `trip-${index}`, calls: ['A 08:00', 'B 08:10'] }] }),
    ),
  );

  const reader = await startOtherInstance();
  const activeId = await getActiveId(reader);
  const activeIndex = reports.findIndex(({ release }) => release.id === activeId);
  expect(await listTripIds(reader, '2027-01-11')).toEqual([`trip-${activeIndex}`]);
  expect((await reader.operator.get('/v1/releases')).data.releases).toHaveLength(3);
});
