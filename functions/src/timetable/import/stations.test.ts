import { buildFeed } from '@/dev/testing/buildFeed';
import { buildTestRelease } from '@/dev/testing/buildTestRelease';

import { buildRelease } from './buildRelease';

const METRES_PER_DEGREE = 111_195;

const createStop = (id, name, northMetres, fields = {}) => ({
  stop_id: id,
  stop_name: name,
  stop_lat: 35 + northMetres / METRES_PER_DEGREE,
  stop_lon: 139,
  ...fields,
});

/** A feed with one line from each of `originIds` to a distant stop `Z`. */
function createFeed(stops, originIds, tables = {}) {
  return {
    trips: originIds.map((id) => ({ id, routeId: id, calls: [`${id} 08:00`, 'Z 08:30'] })),
    tables: { 'stops.txt': [...stops, createStop('Z', 'End', 9000)], ...tables },
  };
}

async function importStations(feed, networkYaml) {
  const { active } = await buildTestRelease(feed, { networkYaml });
  return active.network.stations.filter(({ id }) => id !== 'Z');
}

const PARENT_STOPS = [
  createStop('瓦町_駅', '瓦町', 0, { location_type: 1 }),
  createStop('p1', '瓦町', 10, {
    parent_station: '瓦町_駅',
    stop_code: 'K02/N02',
    platform_code: '4/5',
  }),
  createStop('p2', '2番線', 20, {
    parent_station: '瓦町_駅',
    stop_code: '70021',
    platform_code: 2,
  }),
  { stop_id: 'entrance', location_type: 2, parent_station: '瓦町_駅' },
];

describe('platforms', () => {
  test('belong to their parent station, which takes their station numbers', async () => {
    const stations = await importStations(createFeed(PARENT_STOPS, ['p1', 'p2']));

    expect(stations).toMatchObject([
      { id: '瓦町_駅', name: '瓦町', stationCodes: ['K02', 'N02'], lineIds: ['p1', 'p2'] },
    ]);
  });

  test('give an infill station its number with a letter', async () => {
    const stops = [createStop('infill', '伏石', 0, { stop_code: 'K04A' })];

    const stations = await importStations(createFeed(stops, ['infill']));

    expect(stations).toMatchObject([{ stationCodes: ['K04A'] }]);
  });

  test('that no trip uses are still known, for platform changes', async () => {
    const { active } = await buildTestRelease(createFeed(PARENT_STOPS, ['p2']));

    expect(active.getStop('p1')).toEqual({ id: 'p1', stationId: '瓦町_駅', platform: '4/5' });
  });
});

describe('parentless stops', () => {
  test.each([
    ['of one name within 400 m are one station', 'Mita', 390, ['a']],
    ['of one name further apart are two stations', 'Mita', 410, ['a', 'b']],
    ['of different names are two stations', 'Tamachi', 50, ['a', 'b']],
  ])('%s', async (_description, secondName, metres, expectedIds) => {
    const stops = [createStop('a', 'Mita', 0), createStop('b', secondName, metres)];

    const stations = await importStations(createFeed(stops, ['a', 'b']));

    expect(stations.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('keep the id of the active release when another stop joins their station', async () => {
    const stops = [createStop('new', 'Mita', 0), createStop('old', 'Mita', 100)];
    const zip = buildFeed(createFeed(stops, ['new', 'old']));

    const { data } = await buildRelease({ zip, nowMs: 0, previousStationIds: new Set(['old']) });

    expect(data.network.stations.map(({ id }) => id)).toEqual(['old', 'Z']);
  });
});

test('a name with a line break or NUL is shown on one line', async () => {
  const stations = await importStations(createFeed([createStop('a', 'Hill\r\nTop\0', 0)], ['a']));

  expect(stations).toMatchObject([{ name: 'Hill Top' }]);
});

test('a timing point that every train passes is not a station', async () => {
  const junction = { stop_id: 'J', pickup_type: 1, drop_off_type: 1 };

  const stations = await importStations({
    trips: [{ id: 't', calls: ['A 08:00', junction, 'Z 08:30'] }],
  });

  expect(stations.map(({ id }) => id)).toEqual(['A']);
});

test.each([
  ['trans_id', 'trans_id,lang,translation', '瓦町'],
  ['field_value', 'table_name,field_name,field_value,language,translation', 'stops,stop_name,瓦町'],
  [
    "a platform's record_id",
    'table_name,field_name,record_id,language,translation',
    'stops,stop_name,p1',
  ],
])('readings and translations are found by %s', async (_description, header, key) => {
  const rows = ['ja,瓦町', 'ja-Hrkt,かわらまち', 'en,Kawaramachi'].map((row) => `${key},${row}`);
  const tables = { 'translations.txt': [header, ...rows].join('\n') };

  const stations = await importStations(createFeed(PARENT_STOPS, ['p1'], tables));

  expect(stations).toMatchObject([{ reading: 'かわらまち', translations: ['Kawaramachi'] }]);
});

test("the network file overrides a station's name, reading and numbers", async () => {
  const networkYaml = 'stations: [{ id: 007, name: Mita, reading: みた, codes: A08 }]';

  const stations = await importStations(
    createFeed([createStop('007', 'x', 0)], ['007']),
    networkYaml,
  );

  expect(stations).toMatchObject([{ name: 'Mita', reading: 'みた', stationCodes: ['A08'] }]);
});

test('the depot of a train that carries no passengers is not a station', async () => {
  const emptyCalls = ['B', 'depot'].map((id, index) => ({
    stop_id: id,
    arrival_time: `09:0${index}:00`,
    departure_time: `09:0${index}:00`,
    pickup_type: 1,
    drop_off_type: 1,
  }));
  const trips = [
    { id: 'service', calls: ['A 08:00', 'B 08:10'] },
    { id: 'empty', calls: emptyCalls },
  ];

  const stations = await importStations({ trips });

  expect(stations.map(({ id }) => id)).toEqual(['A', 'B']);
});
