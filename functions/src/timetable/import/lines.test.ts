import { buildTestRelease } from '@/dev/testing/buildTestRelease';

/** A trip through one stop for each letter of `stopIds`. */
function createTrip(stopIds, fields = {}) {
  return { calls: [...stopIds].map((id, index) => `${id} 08:${10 + index}`), ...fields };
}

/** `positions` maps each stop to kilometres east and north. */
function createStops(positions) {
  return Object.entries(positions).map(([id, [east, north]]) => ({
    stop_id: id,
    stop_name: `Station ${id}`,
    stop_lat: north / 111,
    stop_lon: east / 111,
  }));
}

async function importTrips(trips, { networkYaml, tables } = {}) {
  const feed = { trips: trips.map((trip, index) => ({ id: `t${index}`, ...trip })), tables };
  return (await buildTestRelease(feed, { networkYaml })).active;
}

function describeTrack({ network }) {
  const [{ stationIds, segments }] = network.lines;
  return { order: stationIds.join(''), segments: segments.map((pair) => pair.join('')).sort() };
}

function getLabels(active, stationId) {
  const { directions } = active.getStation(stationId);
  return Object.fromEntries(directions.map(({ direction, towards }) => [direction, towards]));
}

const listDirections = (active, tripCount) =>
  Array.from({ length: tripCount }, (_, index) => active.release.getTrip(`t${index}`).direction);

const UP = { directionId: 1 };
const UNLABELLED = { directionId: null };
const RING = {
  A: [0, 0],
  B: [1, 0],
  C: [2, 0],
  D: [3, 0],
  E: [3, 1],
  F: [2, 1],
  G: [1, 1],
  H: [0, 1],
};

describe('station order', () => {
  test('joins patterns of which none has every station', async () => {
    const active = await importTrips([createTrip('ABC'), createTrip('EDC', UP), createTrip('ACE')]);

    expect(describeTrack(active)).toEqual({ order: 'ABCDE', segments: ['AB', 'BC', 'CD', 'DE'] });
  });

  test('places skip-stop stations by their position', async () => {
    const tables = { 'stops.txt': createStops({ A: [0, 0], B: [1, 0], C: [2, 0], D: [3, 0] }) };

    const active = await importTrips([createTrip('ACD'), createTrip('ABD')], { tables });

    expect(describeTrack(active)).toEqual({ order: 'ABCD', segments: ['AB', 'BC', 'CD'] });
  });

  test.each([
    ['leaves', ['ABCDE', 'ABXY'], 'ABCDEXY', ['AB', 'BC', 'BX', 'CD', 'DE', 'XY']],
    ['joins', ['ABCDE', 'XYDE'], 'ABCXYDE', ['AB', 'BC', 'CD', 'DE', 'XY', 'YD']],
  ])('keeps a branch that %s the line contiguous', async (_verb, patterns, order, segments) => {
    const active = await importTrips(patterns.map((pattern) => createTrip(pattern)));

    expect(describeTrack(active)).toEqual({ order, segments });
  });

  test('closes a loop, without the shortcuts of its expresses', async () => {
    const trips = [createTrip('ABCDEFGHA'), createTrip('AGECA', UP)];

    const active = await importTrips(trips, { tables: { 'stops.txt': createStops(RING) } });

    expect(describeTrack(active)).toEqual({
      order: 'ABCDEFGH',
      segments: ['AB', 'BC', 'CD', 'DE', 'EF', 'FG', 'GH', 'HA'],
    });
  });

  test('follows the network file, which then defines down', async () => {
    const networkYaml = 'lines: [{ id: L1, stations: [C, B, A] }]';

    const active = await importTrips([createTrip('ABC'), createTrip('CBA', UP)], { networkYaml });

    expect(describeTrack(active)).toEqual({ order: 'CBA', segments: ['BA', 'CB'] });
    expect(listDirections(active, 2)).toEqual(['up', 'down']);
  });
});

describe('directions', () => {
  test.each([
    ['is missing', [createTrip('ABC', UNLABELLED), createTrip('CA', UNLABELLED)]],
    ['is the same for every trip', [createTrip('AB'), createTrip('BA')]],
    ['is wrong for one trip', [createTrip('ABCD'), createTrip('CBA'), createTrip('DCBA', UP)]],
  ])('follow the order of stops where direction_id %s', async (_description, trips) => {
    expect(listDirections(await importTrips(trips), 2)).toEqual(['down', 'up']);
  });

  test('agree across unlabelled trips that only a third trip connects', async () => {
    const trips = ['ABCD', 'HGFE', 'CDEF'].map((pattern) => createTrip(pattern, UNLABELLED));

    expect(listDirections(await importTrips(trips), 3)).toEqual(['down', 'up', 'down']);
  });

  test('are swapped by upDirectionId, and so is the station order', async () => {
    const networkYaml = 'lines: [{ id: L1, upDirectionId: 0 }]';

    const active = await importTrips([createTrip('ABC'), createTrip('CBA', UP)], { networkYaml });

    expect([listDirections(active, 2), describeTrack(active).order]).toEqual([
      ['up', 'down'],
      'CBA',
    ]);
  });
});

describe("a direction's label", () => {
  const repeat = (count, trip) => Array(count).fill(trip);

  test('is the far terminus, although most trains turn back earlier', async () => {
    const active = await importTrips([...repeat(2, createTrip('ABC')), createTrip('ABCD')]);

    expect(getLabels(active, 'B')).toEqual({ down: 'Station D' });
  });

  test('ignores an extension that few trains take', async () => {
    const active = await importTrips([...repeat(9, createTrip('ABC')), createTrip('ABCD')]);

    expect([getLabels(active, 'B'), getLabels(active, 'C')]).toEqual([
      { down: 'Station C' },
      { down: 'Station D' },
    ]);
  });

  test('names both branches until they part', async () => {
    const active = await importTrips([createTrip('ABCD'), createTrip('ABXY')]);

    expect([getLabels(active, 'B'), getLabels(active, 'X')]).toEqual([
      { down: 'Station D / Station Y' },
      { down: 'Station Y' },
    ]);
  });

  test('on a loop is a station on the way, and an interchange where there is one', async () => {
    const trips = [
      createTrip('ABCDEFGHA'),
      createTrip('AHGFEDCBA', UP),
      createTrip('BX', { routeId: 'L2' }),
    ];
    const tables = { 'stops.txt': createStops({ ...RING, X: [1, -1] }) };

    const active = await importTrips(trips, { tables });

    expect(getLabels(active, 'A')).toEqual({ down: 'Station B', up: 'Station G' });
  });

  test('can be set in the network file', async () => {
    const networkYaml = 'lines: [{ id: L1, towards: { down: Northbound } }]';

    const active = await importTrips([createTrip('ABC'), createTrip('CBA', UP)], { networkYaml });

    expect(getLabels(active, 'B')).toEqual({ down: 'Northbound', up: 'Station A' });
  });
});

describe('without a network file', () => {
  async function importRoutes(rows, tables = {}) {
    const header = 'route_id,route_short_name,route_long_name,route_color,route_type';
    const routes = [header, ...rows.map((row) => `${row},2`)].join('\n');
    const trips = ['r1', 'r2'].map((routeId) => createTrip('AB', { routeId }));
    return (await importTrips(trips, { tables: { 'routes.txt': routes, ...tables } })).network
      .lines;
  }

  test('each rail route with trips is a line', async () => {
    const lines = await importRoutes(['r1,R,Red,c80f2d', 'unused,U,Unused,', 'r2,B,Blue,009CDE']);

    expect(lines).toMatchObject([
      { id: 'r1', name: 'Red', code: 'R', colour: '#C80F2D' },
      { id: 'r2', name: 'Blue', code: 'B', colour: '#009CDE' },
    ]);
  });

  test('routes without a code or colour get distinct ones', async () => {
    const lines = await importRoutes(['r1,,Hill Line,', 'r2,,Harbour Loop,FFFFFF']);

    expect(lines).toMatchObject([
      { code: 'H', colour: '#00796B' },
      { code: 'HL', colour: '#6A3FB5' },
    ]);
  });

  test("a line's code is the prefix of its station numbers", async () => {
    const stops = 'stop_id,stop_code,stop_name,stop_lat,stop_lon\nA,E-01,a,0,0\nB,E-02,b,0,1\n';

    const lines = await importRoutes(['r1,,大江戸線,', 'r2,X,,'], { 'stops.txt': stops });

    expect(lines[0].code).toBe('E');
  });

  test('routes of one name are told apart by their short names', async () => {
    const lines = await importRoutes(['r1,L1,Local,', 'r2,L2,Local,']);

    expect(lines.map(({ name }) => name)).toEqual(['Local (L1)', 'Local (L2)']);
  });

  test('a route without a name is named after its ends', async () => {
    const lines = await importRoutes(['r1,,-,', 'r2,B,,']);

    expect(lines.map(({ name }) => name)).toEqual(['Station A – Station B', 'B']);
  });
});

test('a line whose trips stop in no common order is refused with the limit', async () => {
  const stationCount = 67;
  const trips = Array.from({ length: stationCount - 1 }, (_, tripIndex) => ({
    calls: Array.from(
      { length: stationCount },
      (_, callIndex) => `S${(callIndex * (tripIndex + 1)) % stationCount} 08:00`,
    ),
  }));

  await expect(importTrips(trips)).rejects.toThrow(
    /Line "L1" has \d+ pairs of consecutive stops; the limit is 2000/,
  );
});
