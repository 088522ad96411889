import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildTestRelease } from '@/dev/testing/buildTestRelease';

import { parseNetworkFile } from './networkFile';

const CALLS = ['A 08:00', 'B 08:10', 'C 08:20'];
const FEED = {
  trips: [
    { id: '101', routeId: 'local', calls: CALLS },
    { id: '102K', routeId: 'local', calls: CALLS },
    { id: '701', routeId: 'bullet', calls: CALLS },
    { id: '901', routeId: 'tram', calls: CALLS },
  ],
};
const NETWORK_YAML = `
name: Peninsula Railway
outingsUrl: https://example.test/outings
lines:
  - id: main
    name: Main Line
    routes: [local, bullet]
    cars: 4
    alightAlertTrainTypes: Bullet
trainTypes:
  - { name: Bullet, routes: bullet, cars: 7, colour: C62828 }
  - { name: Rapid, shortName: Rpd, routes: local, trips: '1*K' }
  - { name: Local, routes: local }
formations:
  - { trips: 102K, cars: 6 }
certificates:
  timeBands: [{ start: 4:00, end: 12:00 }, { start: 12:00, end: 2:00 }]
`;

const importYaml = (networkYaml) => buildTestRelease(FEED, { networkYaml });

describe('a network file', () => {
  let active;

  beforeAll(async () => {
    ({ active } = await importYaml(NETWORK_YAML));
  });

  test('groups routes into a line, and leaves other routes as lines of their own', () => {
    expect(active.network.lines).toMatchObject([
      { id: 'main', name: 'Main Line', alightAlertSupported: true },
      { id: 'tram', alightAlertSupported: false },
    ]);
  });

  test.each([
    ['101', 'Local', 4],
    ['102K', 'Rapid', 6],
    ['701', 'Bullet', 7],
    ['901', null, null],
  ])('gives trip %s the type %s and %s cars', (tripId, trainType, cars) => {
    expect(active.release.getTrip(tripId)).toMatchObject({ trainType, cars });
  });

  test('limits the alighting alert to the listed train types', () => {
    const supported = active.release.trips.filter((trip) => active.isAlightAlertSupported(trip));

    expect(supported.map(({ id }) => id)).toEqual(['701']);
  });

  test('sets the name and the outing site', () => {
    expect(active.network).toMatchObject({
      name: 'Peninsula Railway',
      outingsUrl: 'https://example.test/outings',
    });
  });

  test('sets the certificate time bands', () => {
    expect(active.settings.certificateTimeBands).toEqual([
      { start: '04:00', end: '12:00' },
      { start: '12:00', end: '02:00' },
    ]);
  });
});

test('a train type that matches no trip is reported', async () => {
  const { warnings } = await importYaml('trainTypes: [{ name: Sleeper, trips: S* }]');

  expect(warnings).toEqual(['Train type "Sleeper" matches no trip.']);
});

test.each([
  ['lines: [{ id: main }]', 'lines.0.id: "main" is not the route_id of a rail route'],
  ['lines: [{ id: tram, routes: local }]', '"tram" is also the id of another line'],
  ['lines: [{ id: local }, { id: x, routes: local }]', 'Route "local" already belongs to a line'],
  ['lines: [{ id: local, stations: [A, B] }]', 'also stop at "C", which is missing'],
  [
    'lines: [{ id: local, stations: [A, B, C, D] }]',
    'No train of this line stops at a station "D"',
  ],
  ['lines: [{ id: local, upDirectionId: 1, stations: [C, B, A] }]', 'The list runs up'],
  ['lines: [{ id: local, alightAlertTrainTypes: Bullet }]', '"Bullet" is not in trainTypes'],
  ['trainTypes: [{ name: Bullet, routes: B7 }]', 'trainTypes.0.routes: "B7" is not the route_id'],
  ['stations: [{ id: Q, reading: きゅう }]', 'stations.0.id: No rail trip stops at a station "Q"'],
  ['', 'The file is empty'],
  ['outingsUrl: javascript:alert(1)', 'outingsUrl: Expected an http or https URL'],
  ['certificates: { timeBands: [{ start: 9:00, end: 8:00 }] }', '09:00-08:00 must follow'],
])('%j is refused', async (networkYaml, expected) => {
  await expect(importYaml(networkYaml)).rejects.toThrow(expected);
});

test('the documented example is valid', () => {
  const text = readFileSync(
    path.join(__dirname, '../../../../docs/examples/caltrain.yaml'),
    'utf8',
  );

  const { value } = parseNetworkFile(text);

  expect(value.trainTypes.map(({ name }) => name)).toEqual(['Local', 'Limited', 'Bullet']);
});
