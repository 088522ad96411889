import { gzipSync } from 'node:zlib';

import { buildBoard, buildBoards } from '@/functions/src/realtime/boards';
import { decodeFeed } from '@/functions/src/realtime/feedMessage';
import { createLiveData } from '@/functions/src/realtime/liveData';
import { buildSnapshot } from '@/functions/src/realtime/snapshot';
import { findTrip } from '@/functions/src/realtime/trips';

import { encodeFeed } from './encodeFeed';
import { simulateFeeds } from './simulateFeeds';
import { createSampleFeed } from '../sample/sampleFeed';
import { createSampleNetworkYaml } from '../sample/sampleNetworkFile';
import { DATE, loadTimetable, toMs } from '../testing/liveFixture';

let timetable;

beforeAll(async () => {
  timetable = await loadTimetable(createSampleFeed(toMs('08:00')), DATE, createSampleNetworkYaml());
});

function simulate(time, overrides?, simulatedTimetable = timetable) {
  const feeds = simulateFeeds(simulatedTimetable, toMs(time), overrides);
  const snapshot = buildSnapshot(simulatedTimetable, {
    tripUpdates: decodeFeed(encodeFeed(feeds.tripUpdates)),
    vehiclePositions: decodeFeed(encodeFeed(feeds.vehiclePositions)),
  });
  const live = createLiveData(simulatedTimetable, snapshot, toMs(time));
  return { feeds, live, positions: [...snapshot.positions.values()] };
}

test('the same time gives the same messages', () => {
  expect(simulate('08:00').feeds).toEqual(simulate('08:00').feeds);
});

test.each(['08:00', '24:10'])('at %s, the server matches every trip and vehicle', (time) => {
  const { feeds, live, positions } = simulate(time);

  expect(positions.length).toBeGreaterThan(0);
  expect(live.snapshot.runs.size).toBe(feeds.tripUpdates.entities.length);
  expect(positions).toHaveLength(feeds.vehiclePositions.entities.length);
});

test('most trains are on time, and some are late', () => {
  const { positions } = simulate('08:00');

  const lateShare = positions.filter(({ delayMin }) => delayMin > 0).length / positions.length;

  expect(lateShare).toBeGreaterThan(0);
  expect(lateShare).toBeLessThan(0.5);
});

test('no vehicle is in two places', () => {
  const vehicleIds = simulate('08:00').positions.map(({ vehicleId }) => vehicleId);

  expect(new Set(vehicleIds).size).toBe(vehicleIds.length);
});

test('a train keeps its vehicle and moves forward', () => {
  const before = simulate('08:00').positions.find(({ fromStopIndex }) => fromStopIndex === 1);

  const after = findTrip(simulate('08:06').live, before.trainId).position;

  expect(after.vehicleId).toBe(before.vehicleId);
  expect(after.fromStopIndex + after.progress).toBeGreaterThan(1 + before.progress);
});

test.each([
  [{ delayMin: 12 }, { state: 'live', delayMin: 12 }],
  [{ isCancelled: true }, { state: 'cancelled' }],
])('the override %j shows on the board', (override, expected) => {
  const [{ tripId }] = buildBoard(simulate('08:00').live, 'sakuragaoka').departures;

  const { live } = simulate('08:00', new Map([[tripId, override]]));

  expect(buildBoard(live, 'sakuragaoka').departures).toContainEqual(
    expect.objectContaining({ tripId, ...expected }),
  );
});

test('each run from frequencies.txt is matched', async () => {
  const frequency = {
    trip_id: 't',
    start_time: '08:00:00',
    end_time: '08:30:00',
    headway_secs: 600,
  };
  const shuttle = await loadTimetable({
    trips: [{ id: 't', calls: ['A 00:00', 'B 00:05'] }],
    tables: { 'frequencies.txt': [frequency] },
  });

  expect(simulate('08:00', undefined, shuttle).live.snapshot.runs.size).toBe(3);
});

test("the sample's ten busiest boards leave 500 bytes of a 3 KB refresh for the status", () => {
  const { live } = simulate('08:00');
  const stationIds = timetable.network.stations
    .map(({ id }) => buildBoard(live, id))
    .sort((left, right) => right.departures.length - left.departures.length)
    .slice(0, 10)
    .map(({ stationId }) => stationId);

  const body = gzipSync(JSON.stringify(buildBoards(live, stationIds)));

  expect(body.length).toBeLessThan(2_500);
});
