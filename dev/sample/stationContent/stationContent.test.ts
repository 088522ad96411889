import { join } from 'node:path';

import type { StationBuses } from '@ekimae/contract/bus';
import type { StationDetail } from '@ekimae/contract/stationDetail';

import { type DirectBackend, startDirectBackend } from '../../backend/directBackend';
import { runTestCli } from '../../testing/runTestCli';
import { publishSampleBuses } from '../publishBuses';
import { createSampleTarget, publishSampleTimetable } from '../publishSample';
import { publishSampleStations } from '../publishStations';
import { SAMPLE_STATIONS } from '../stations';
import { STATION_WITHOUT_BUS_STOPS } from './busStops';

let server: DirectBackend;

beforeAll(async () => {
  server = await startDirectBackend({ time: '2027-01-11T14:07:00+09:00' });
  const target = createSampleTarget(server);
  await publishSampleTimetable(target);
  await publishSampleStations(target);
  await publishSampleBuses(target);
});
afterAll(() => server.stop());

/** The ids of the stations whose response at `pathSuffix` satisfies `predicate`. */
async function findStationIds<Body>(pathSuffix: string, predicate: (body: Body) => boolean) {
  const stationIds: string[] = [];
  for (const { id } of SAMPLE_STATIONS) {
    const { data } = await server.rider.get<Body>(`/v1/stations/${id}${pathSuffix}`);
    if (predicate(data)) stationIds.push(id);
  }
  return stationIds;
}

test('every station has platforms, floor maps and facilities', async () => {
  const incompleteIds = await findStationIds<StationDetail>('', (detail) =>
    [detail.platforms, detail.layoutImages, detail.facilities].some(({ length }) => length === 0),
  );

  expect(incompleteIds).toEqual([]);
});

test('only one station has no bus to catch', async () => {
  const stationIds = await findStationIds<StationBuses>('/buses', ({ stops }) =>
    stops.every(({ departures }) => departures.length === 0),
  );

  expect(stationIds).toEqual([STATION_WITHOUT_BUS_STOPS]);
});

test('the example content file applies to the sample network without a warning', async () => {
  const examplePath = join(__dirname, '../../../docs/examples/content.yaml');

  const { exitCode, stdout } = await runTestCli(server, [
    'publish-content',
    examplePath,
    '--dry-run',
  ]);

  expect(exitCode).toBe(0);
  expect(stdout).not.toContain('Warning');
});
