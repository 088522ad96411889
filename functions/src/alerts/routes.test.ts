import { randomBytes, randomUUID } from 'node:crypto';

import { alertMessageSchema, beaconTrainsResponseSchema } from '@ekimae/contract/alerts';
import { DEVICE_SECRET_HEADER } from '@ekimae/contract/push';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { FakePushRelay } from '@/dev/fakes/FakePushRelay';
import { publishSampleTimetable } from '@/dev/sample/publishSample';
import { createSampleTarget } from '@/dev/sample/SampleTarget';
import { createMessagePoster, TrainSimulator } from '@/dev/simulator/TrainSimulator';

import { MAX_WATCH_WRITES_PER_HOUR } from './routes';
import { sendWatchUpdates } from './sendWatchUpdates';
import { getWatches } from './watches';

const TIME = '2027-01-11T14:07:00+09:00';
const UUID = '8b0ca750-e7a7-4e14-bd99-095477cb3e77';
const WATCH_PATH = '/v1/device/alert-watch';

let relay: FakePushRelay;
let server: DirectBackend;
let simulator: TrainSimulator;
/** A limited express with at least two stops to go, which keeps to its timetable. */
let train;

async function getTrains(lineId = 'main') {
  const { data } = await server.rider.get(`/v1/lines/${lineId}/beacon-trains`);
  return beaconTrainsResponseSchema.parse(data).trains;
}

async function resetFeed() {
  server.clock.freezeAt(Date.parse(TIME));
  await server.operator.delete('/v1/realtime/messages');
  await simulator.postSnapshot();
}

/** Posts the feed for `instantMs`, and runs what its trigger runs. */
async function runFeedAt(instantMs = server.clock.getNowMs() + 1_000) {
  server.clock.freezeAt(instantMs);
  await simulator.postSnapshot();
  await sendWatchUpdates(server.backend);
}

async function createDevice() {
  const token = randomUUID();
  const config = { headers: { [DEVICE_SECRET_HEADER]: randomBytes(32).toString('hex') } };
  await server.rider.put('/v1/device/token', { platform: 'android', value: token }, config);
  const { tripId, serviceDate, stops } = train.trip;
  const watch = {
    alertId: randomUUID(),
    tripId,
    serviceDate,
    destinationStopIndex: stops.length - 1,
  };
  const listMessages = () =>
    relay.deliveries
      .filter((delivery) => delivery.token === token)
      .map(({ message }) => alertMessageSchema.parse(message.payload));
  return { config, watch, listMessages };
}

async function createWatchingDevice() {
  const device = await createDevice();
  await server.rider.put(WATCH_PATH, device.watch, device.config);
  return device;
}

beforeAll(async () => {
  relay = await FakePushRelay.start();
  server = await startDirectBackend({ time: TIME, config: { pushRelayUrl: relay.url } });
  await publishSampleTimetable(createSampleTarget(server));
  const { releases, clock } = server.backend;
  simulator = new TrainSimulator({
    releases,
    clock,
    postMessage: createMessagePoster(server.operator),
  });
  // Every train carries a beacon, so that the line's settings alone decide which are listed.
  const trainBeacons = (await simulator.listVehicles()).flatMap(({ vehicleId }, major) =>
    [1, 2].map((minor) => ({ uuid: UUID, major, minor, vehicleId })),
  );
  await publishContent(server.operator, { trainBeacons });
  await resetFeed();
  const { vehicleId, trip } = (await getTrains()).find(
    ({ trip }) => trip.position?.fromStopIndex < 3,
  );
  simulator.setOverride(trip.tripId, { delayMin: 0 });
  await resetFeed();
  train = (await getTrains()).find((other) => other.vehicleId === vehicleId);
});

afterAll(() => Promise.all([server.stop(), relay.stop()]));

describe('GET /v1/lines/{id}/beacon-trains', () => {
  test("ties a train's beacons to its current trip through the vehicle id", () => {
    expect(train.trip.position.vehicleId).toBe(train.vehicleId);
    expect(train.beaconIds).toEqual([
      expect.stringMatching(/^8b0ca750095477cb3e770000....0001$/),
      expect.stringMatching(/^8b0ca750095477cb3e770000....0002$/),
    ]);
  });

  test('lists only the train types that support the alert', async () => {
    const trainTypes = (await getTrains()).map(({ trip }) => trip.trainType);

    expect(new Set(trainTypes)).toEqual(new Set(['Limited Express']));
  });

  test('lists no train on a line without the alert', async () => {
    expect(await getTrains('airport')).toEqual([]);
  });

  test('answers 404 for an unknown line', async () => {
    const response = await server.rider.get('/v1/lines/nowhere/beacon-trains');

    expect([response.status, response.data.error.code]).toEqual([404, 'unknown_line']);
  });
});

describe('publishing train beacons', () => {
  const beacon = { uuid: UUID, major: 9000, minor: 1, vehicleId: '7001' };

  test.each([
    ['a major over 65535', [{ ...beacon, major: 65_536 }], /major/],
    ['a malformed uuid', [{ ...beacon, uuid: '8b0ca750' }], /uuid/],
    [
      'one beacon on two trains',
      [beacon, { ...beacon, uuid: UUID.toUpperCase(), vehicleId: '7002' }],
      /8b0ca750095477cb3e77/,
    ],
  ])('refuses %s', async (_description, trainBeacons, expectedMessage) => {
    await expect(publishContent(server.operator, { trainBeacons })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('PUT /v1/device/alert-watch', () => {
  test('answers 401 without a device secret', async () => {
    const { watch } = await createDevice();

    expect((await server.rider.put(WATCH_PATH, watch)).status).toBe(401);
  });

  test.each([{ tripId: 'unknown' }, { destinationStopIndex: 99 }])(
    'answers 404 for %j',
    async (change) => {
      const { watch, config } = await createDevice();

      const response = await server.rider.put(WATCH_PATH, { ...watch, ...change }, config);

      expect([response.status, response.data.error.code]).toEqual([404, 'unknown_trip']);
    },
  );

  test('answers 429 past the hourly limit of a device', async () => {
    const { watch, config } = await createDevice();
    for (let count = 0; count < MAX_WATCH_WRITES_PER_HOUR; count++) {
      await server.rider.delete(WATCH_PATH, config);
    }

    expect((await server.rider.put(WATCH_PATH, watch, config)).status).toBe(429);
  });

  test('stores nothing when no relay is set', async () => {
    const { watch, config } = await createDevice();
    const instance = await startDirectBackend({
      time: TIME,
      firestoreProjectId: server.firestoreProjectId,
    });

    const response = await instance.rider.put(WATCH_PATH, watch, config);
    await instance.stop();

    const stored = await getWatches(server.backend).where('alertId', '==', watch.alertId).get();
    expect([response.status, stored.size]).toEqual([204, 0]);
  });
});

describe('sendWatchUpdates', () => {
  const getPreviousDepartureMs = () => Date.parse(train.trip.stops.at(-2).expectedDepartureAt);

  beforeEach(async () => {
    relay.getStatusCode = () => 200;
    await server.backend.firestore.recursiveDelete(getWatches(server.backend));
    simulator.setOverride(train.trip.tripId, { delayMin: 0 });
    await resetFeed();
  });

  test('sends nothing while the train keeps to its times', async () => {
    const device = await createWatchingDevice();

    await runFeedAt(getPreviousDepartureMs() - 10_000);

    expect(device.listMessages()).toEqual([]);
  });

  test('sends one message when the estimate moves', async () => {
    const device = await createWatchingDevice();
    simulator.setOverride(train.trip.tripId, { delayMin: 5 });

    await runFeedAt();
    await runFeedAt();

    const departureTimes = device
      .listMessages()
      .map(({ progress }) => progress.previousDepartureAt);
    expect(departureTimes.map(Date.parse)).toEqual([getPreviousDepartureMs() + 300_000]);
  });

  test('sends one message when the train leaves the previous stop', async () => {
    const device = await createWatchingDevice();

    await runFeedAt(getPreviousDepartureMs() + 10_000);
    await runFeedAt();

    expect(device.listMessages()).toMatchObject([
      { alertId: device.watch.alertId, progress: { phase: 'finalLeg' } },
    ]);
  });

  test('reports a cancelled train and deletes the watch', async () => {
    const device = await createWatchingDevice();
    simulator.setOverride(train.trip.tripId, { isCancelled: true });

    await runFeedAt();

    expect(device.listMessages()).toMatchObject([{ progress: { phase: 'trainCancelled' } }]);
    expect((await getWatches(server.backend).get()).size).toBe(0);
  });

  test('sends nothing after the device has withdrawn its watch', async () => {
    const device = await createWatchingDevice();
    await server.rider.delete(WATCH_PATH, device.config);

    await runFeedAt(getPreviousDepartureMs() + 10_000);

    expect(device.listMessages()).toEqual([]);
  });

  test('sends a message that the relay refused with the next feed message', async () => {
    const device = await createWatchingDevice();
    relay.getStatusCode = () => 503;
    await runFeedAt(getPreviousDepartureMs() + 10_000);
    relay.getStatusCode = () => 200;

    await runFeedAt();

    expect(device.listMessages()).toHaveLength(1);
  });

  test('deletes a watch three hours after the expected arrival', async () => {
    await createWatchingDevice();

    await runFeedAt(getPreviousDepartureMs() + 4 * 3_600_000);

    expect((await getWatches(server.backend).get()).size).toBe(0);
  });
});
