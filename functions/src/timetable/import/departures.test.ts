import fc from 'fast-check';

import { buildFeedFiles, zipFiles } from '@/dev/testing/buildFeed';
import { buildTestRelease } from '@/dev/testing/buildTestRelease';

import { formatFeedTime } from '../../gtfs/feedTime';
import { buildTimetableResponse } from '../riderResponses';

const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';

function listEntries(active, stationId, date = MONDAY) {
  return buildTimetableResponse(active, stationId, active.getServiceDay(date).scheduleId).entries;
}

async function importEntries(feed, stationId) {
  return listEntries((await buildTestRelease(feed)).active, stationId);
}

const createCall = (stopId, time, fields = {}) => ({
  stop_id: stopId,
  arrival_time: time,
  departure_time: time,
  ...fields,
});

describe('a departure', () => {
  test.each([
    ['the last call', ['A 08:00', 'B 08:10']],
    [
      'a call without boarding',
      ['A 08:00', createCall('B', '8:10:00', { pickup_type: 1 }), 'C 08:20'],
    ],
    ['an untimed call', ['A 08:00', 'B', 'C 08:20']],
  ])('is never %s', async (_description, calls) => {
    expect(await importEntries({ trips: [{ id: 't', calls }] }, 'B')).toEqual([]);
  });

  test('after midnight keeps its service day and shows the clock time', async () => {
    const entries = await importEntries(
      { trips: [{ id: 't', calls: ['A 27:12', 'B 34:10'] }] },
      'A',
    );

    expect(entries).toMatchObject([{ time: '03:12', departureSeconds: 97_920 }]);
  });

  test('with only an arrival time leaves at that time', async () => {
    const calls = [{ stop_id: 'A', arrival_time: '5:07:30' }, 'B 05:20'];

    const entries = await importEntries({ trips: [{ id: 't', calls }] }, 'A');

    expect(entries).toMatchObject([{ time: '05:07', departureSeconds: 18_450 }]);
  });

  test('is listed for each call of a loop at one station', async () => {
    const calls = ['A 08:00', 'B 08:05', 'C 08:10', 'A 08:15', 'D 08:20'];

    const entries = await importEntries({ trips: [{ id: 't', calls }] }, 'A');

    expect(entries.map(({ time }) => time)).toEqual(['08:00', '08:15']);
  });

  test('of a bus is left out, unlike one of an extended rail route type', async () => {
    const trips = ['bus', 'rail'].map((id) => ({ id, routeId: id, calls: ['A 08:00', 'B 08:10'] }));
    const tables = { 'routes.txt': 'route_id,route_type\nbus,714\nrail,109\n' };

    expect(await importEntries({ trips, tables }, 'A')).toMatchObject([{ tripId: 'rail' }]);
  });
});

test.each([
  ['the headsign', 'Airport', '', 'Airport'],
  ['the stop headsign before the trip headsign', 'Airport', 'Harbour', 'Harbour'],
  ['the headsign without its "bound for" suffix', '滝宮 行き', '', '滝宮'],
  ['the last stop without a headsign', '', '', 'Station B'],
  ['the last stop when the headsign is a train number', '86017', '', 'Station B'],
])('the destination is %s', async (_description, headsign, stopHeadsign, destination) => {
  const calls = [createCall('A', '08:00:00', { stop_headsign: stopHeadsign }), 'B 08:10'];

  const entries = await importEntries({ trips: [{ id: 't', headsign, calls }] }, 'A');

  expect(entries).toMatchObject([{ destination }]);
});

test('a stop headsign applies to its own call only', async () => {
  const calls = [createCall('A', '08:00:00', { stop_headsign: 'Harbour' }), 'B 08:10', 'C 08:20'];

  const entries = await importEntries({ trips: [{ id: 't', calls }] }, 'B');

  expect(entries).toMatchObject([{ destination: 'Station C' }]);
});

test('untimed calls get evenly spaced times', async () => {
  const { active } = await buildTestRelease({
    trips: [{ id: 't', calls: ['A 08:00', 'B', 'C', 'D 08:09'] }],
  });

  const calls = active.release.getTrip('t').getCalls();

  expect(calls.map((call) => formatFeedTime(call.arrivalSeconds))).toEqual([
    '08:00:00',
    '08:03:00',
    '08:06:00',
    '08:09:00',
  ]);
});

describe('frequencies.txt', () => {
  const feed = {
    trips: [{ id: 't', calls: ['A 00:00', 'B 00:04', 'C 00:09'] }],
    tables: {
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs\nt,06:00:00,06:30:00,900\nt,23:50:00,24:20:00,1200\n',
    },
  };

  test('runs a trip at each headway before the end time, and not at its template time', async () => {
    const entries = await importEntries(feed, 'B');

    expect(entries.map(({ time }) => time)).toEqual(['06:04', '06:19', '23:54', '00:14']);
  });

  test('gives each run an id of its own, found by the trip_id', async () => {
    const { active } = await buildTestRelease(feed);

    const runs = active.getServiceDay(MONDAY).getTripsByFeedId('t');

    expect(runs.map(({ id }) => id)).toEqual([
      't@06:00:00',
      't@06:15:00',
      't@23:50:00',
      't@24:10:00',
    ]);
  });
});

test('a trip with one stop time is left out with a warning', async () => {
  const trips = [
    { id: 'whole', calls: ['A 08:00', 'B 08:10'] },
    { id: 'stub', calls: ['A 09:00'] },
  ];

  const { summary, warnings } = await buildTestRelease({ trips });

  expect(summary.tripCount).toBe(1);
  expect(warnings).toEqual([expect.stringContaining('"stub"')]);
});

describe('for any feed', () => {
  const stopIds = ['A', 'B', 'C', 'D', 'E', 'F'];
  const calls = fc.record({
    stopId: fc.constantFrom(...stopIds),
    runSeconds: fc.integer({ min: 0, max: 3600 }),
    isTimed: fc.boolean(),
    pickupType: fc.constantFrom('', 0, 1, 2, 3),
    dropOffType: fc.constantFrom('', 1),
  });
  const trips = fc.record({
    routeId: fc.constantFrom('L1', 'L2'),
    serviceId: fc.constantFrom('daily', 'weekday', 'weekend'),
    directionId: fc.constantFrom(0, 1, null),
    startSeconds: fc.integer({ min: 0, max: 30 * 3600 }),
    calls: fc.array(calls, { minLength: 2, maxLength: 8 }),
  });
  const tripLists = fc
    .array(trips, { minLength: 1, maxLength: 10 })
    .map((list) => list.map(toTrip));

  function toTrip({ startSeconds, calls: generatedCalls, ...trip }, tripIndex) {
    let seconds = startSeconds;
    const rows = generatedCalls.map((call, index) => {
      seconds += call.runSeconds;
      const time = call.isTimed || index === 0 ? formatFeedTime(seconds) : '';
      const types = { pickup_type: call.pickupType, drop_off_type: call.dropOffType };
      return createCall(call.stopId, time, types);
    });
    return { ...trip, id: `t${tripIndex}`, calls: rows };
  }

  async function importReversed(tripList) {
    const files = buildFeedFiles({ trips: tripList });
    const [header, ...rows] = files['stop_times.txt'].split('\n');
    files['stop_times.txt'] = [header, ...rows.reverse()].join('\n');
    return (await buildTestRelease(zipFiles(files))).active;
  }

  test('the departures are those of the definition, whatever the order of rows', async () => {
    const property = fc.asyncProperty(tripLists, async (tripList) => {
      const expected = tripList
        .filter(({ serviceId }) => serviceId !== 'weekday')
        .flatMap(({ id, calls: rows }) => rows.slice(0, -1).map((row) => ({ id, ...row })))
        .filter((row) => row.departure_time && row.pickup_type !== 1)
        .map((row) => `${row.stop_id} ${row.departure_time} ${row.id}`);

      const active = await importReversed(tripList);

      const actual = stopIds.flatMap((stopId) =>
        active
          .getServiceDay(SATURDAY)
          .getDepartureGroups(stopId)
          .flatMap((group) => group.departures)
          .map(
            ({ departureSeconds, trip }) =>
              `${stopId} ${formatFeedTime(departureSeconds)} ${trip.id}`,
          ),
      );
      expect(actual.sort()).toEqual(expected.sort());
    });

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test('lines, stations and segments refer to each other consistently', async () => {
    const property = fc.asyncProperty(tripLists, async (tripList) => {
      const { lines, stations } = (await importReversed(tripList)).network;

      for (const line of lines) {
        const members = stations.filter(({ lineIds }) => lineIds.includes(line.id));
        expect(line.stationIds.toSorted()).toEqual(members.map(({ id }) => id).sort());
        expect(line.stationIds).toEqual(expect.arrayContaining(line.segments.flat()));
      }
    });

    await fc.assert(property, { seed: 2, numRuns: 60 });
  });
});
