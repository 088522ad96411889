import { boardSchema } from '@ekimae/contract/live';
import { formatInstant, shiftDate } from '@ekimae/contract/serviceTime';
import fc from 'fast-check';

import { createLive, DATE, loadTimetable, toMs } from '@/dev/testing/liveFixture';

import { buildBoard } from './boards';
import { TRIP_RELATIONSHIP } from './feedMessage';

const PARAMETERS = { seed: 20270111, numRuns: 40 };
const MINUTE_MS = 60_000;

// Trains cluster round the start and end of the service day, where the days overlap.
const minuteArbitrary = fc.oneof(
  fc.integer({ min: 1380, max: 1680 }),
  fc.integer({ min: 150, max: 360 }),
);
const trainArbitrary = fc.record({
  minute: minuteArbitrary,
  directionId: fc.constantFrom(0, 1),
  event: fc.oneof(
    fc.constantFrom('none', 'cancelled', 'deleted'),
    fc.integer({ min: -180, max: 5400 }),
  ),
});
const scenarioArbitrary = fc.record({
  trains: fc.array(trainArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
  nowMinute: minuteArbitrary,
});

const formatMinute = (minute) =>
  `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;
const getPrefixKey = ({ scheduledMs, expectedMs }) => Math.min(scheduledMs, expectedMs);
const isRunning = ({ isCancelled }) => !isCancelled;

function createTripUpdate({ minute, event }, index) {
  const trip = { tripId: `t${index}`, startDate: DATE.replaceAll('-', '') };
  if (event === 'none') return [];
  if (typeof event === 'number') {
    const time = toMs(formatMinute(minute)) / 1000 + event;
    return { trip, stopTimeUpdate: [{ stopId: 'B', departure: { time } }] };
  }
  const { CANCELED, DELETED } = TRIP_RELATIONSHIP;
  return { trip: { ...trip, scheduleRelationship: event === 'deleted' ? DELETED : CANCELED } };
}

/** Every train of the three service days that has yet to leave, by brute force. */
function listUpcomingTrains({ trains, nowMinute }) {
  const todayOffset = nowMinute >= 26 * 60 ? 1 : 0;
  return [todayOffset - 1, todayOffset, todayOffset + 1]
    .flatMap((dayOffset) =>
      trains.flatMap(({ minute, directionId, event }, index) => {
        const todaysEvent = dayOffset === 0 ? event : 'none';
        if (todaysEvent === 'deleted') return [];
        const scheduledMs = toMs('00:00') + (dayOffset * 1440 + minute) * MINUTE_MS;
        return {
          key: `${shiftDate(DATE, dayOffset)} t${index}`,
          direction: directionId === 0 ? 'down' : 'up',
          scheduledMs,
          expectedMs: scheduledMs + (typeof todaysEvent === 'number' ? todaysEvent * 1000 : 0),
          isCancelled: todaysEvent === 'cancelled',
        };
      }),
    )
    .filter(({ expectedMs }) => expectedMs >= toMs(formatMinute(nowMinute)))
    .sort((left, right) => left.expectedMs - right.expectedMs);
}

async function runScenario(scenario) {
  const trips = scenario.trains.map(({ minute, directionId }, index) => ({
    id: `t${index}`,
    directionId,
    calls: [`B ${formatMinute(minute)}`, `${directionId ? 'A' : 'C'} ${formatMinute(minute + 5)}`],
  }));
  const live = createLive(await loadTimetable({ trips }), {
    now: formatMinute(scenario.nowMinute),
    tripUpdates: scenario.trains.flatMap(createTripUpdate),
  });
  const board = buildBoard(live, 'B');
  const keys = board.departures.map((row) => `${row.serviceDate} ${row.tripId}`);
  const upcoming = listUpcomingTrains(scenario);
  const directions = ['up', 'down'].map((direction) => {
    const all = upcoming.filter((train) => train.direction === direction);
    return {
      all,
      listed: all.filter(({ key }) => keys.includes(key)),
      omitted: all.filter(({ key }) => !keys.includes(key)),
    };
  });
  return { board, keys, upcoming, directions };
}

const assertProperty = (check) =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => check(await runScenario(scenario))),
    PARAMETERS,
  );

test('a board is valid, and ascending by expected time', () =>
  assertProperty(({ board }) => {
    const times = board.departures.map((row) => row.expectedAt);

    expect(boardSchema.parse(board)).toEqual(board);
    expect(times).toEqual(times.toSorted());
  }));

test('each row is a distinct train that has yet to leave, with its true time and state', () =>
  assertProperty(({ board, keys, upcoming }) => {
    const actual = board.departures.map((row, index) => [
      keys[index],
      row.expectedAt,
      row.state === 'cancelled',
    ]);
    const expected = upcoming
      .filter(({ key }) => keys.includes(key))
      .map((train) => [train.key, formatInstant(train.expectedMs), train.isCancelled]);

    expect(actual.toSorted()).toEqual(expected.toSorted());
  }));

test('each direction is the shortest gapless prefix with its next three running trains', () =>
  assertProperty(({ directions }) => {
    for (const { all, listed } of directions) {
      const thirdExpectedMs = all.filter(isRunning)[2]?.expectedMs ?? Infinity;

      expect(listed).toEqual(all.filter((train) => getPrefixKey(train) <= thirdExpectedMs));
    }
  }));

test('no omitted train leaves before a listed train that is on time', () =>
  assertProperty(({ directions }) => {
    for (const { listed, omitted } of directions) {
      const onTime = listed.filter((train) => train.expectedMs <= train.scheduledMs);

      expect(omitted[0]?.expectedMs ?? Infinity).toBeGreaterThan(onTime.at(-1)?.expectedMs ?? 0);
    }
  }));
