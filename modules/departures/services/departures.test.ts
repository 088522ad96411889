import {
  createDeparture,
  createTimetableEntries,
  TEST_CALENDAR,
  TEST_NETWORK,
} from '@/dev/testing/railwayFixture';

import { describeDeparture, getSectionDisplay } from './departureDisplay';
import { packTimetable, unpackTimetable } from './packedTimetable';
import { groupByPlatform } from './platformGroups';
import { listUpcomingDepartures } from './upcomingDepartures';

const TIMETABLES = TEST_CALENDAR.days
  .filter(({ date }) => date >= '2027-01-10' && date <= '2027-01-12')
  .map((day) => ({ day, entries: createTimetableEntries('takamine', day.dayType) }));

function displayAt(time, { board = [], timetables = TIMETABLES, ...context } = {}) {
  const nowMs = Date.parse(time.includes('T') ? time : `2027-01-11T${time}+09:00`);
  return getSectionDisplay(listUpcomingDepartures(board, timetables, nowMs), {
    nowMs,
    utcOffsets: TEST_CALENDAR.utcOffsets,
    isStale: false,
    suspendedLineIds: [],
    ...context,
  });
}

/** The live counterpart of the timetable's train at `time`. */
function createLiveDeparture(time, overrides = {}) {
  const { tripId } = TIMETABLES[1].entries.find((entry) => entry.time === time);
  return createDeparture(time, { tripId, ...overrides });
}

const getTimes = (section) => section.rows.map(({ time }) => time);

describe('around midnight', () => {
  test('the 24:20 train is shown as 00:20, in 30 minutes, and as the last train', () => {
    const [lastTrain] = displayAt('23:50:00', {
      timetables: TIMETABLES.map(({ day, entries }) => ({ day, entries: entries.slice(-1) })),
    }).rows;

    expect(describeDeparture(lastTrain)).toBe(
      '00:20 Local to Minato Central, in 30 minutes, last train, platform 1',
    );
  });

  test("the morning's trains follow the last train", () => {
    expect(getTimes(displayAt('2027-01-12T00:15:00+09:00'))).toEqual(['00:20', '05:00', '05:10']);
  });

  test.each(['01:30', '03:00'])('at %s service has ended, and the first train is given', (time) => {
    expect(displayAt(`2027-01-12T${time}:00+09:00`).firstTrainTime).toBe('05:00');
  });

  test('service has not ended while the last train is still to come', () => {
    expect(displayAt('2027-01-12T00:15:00+09:00').firstTrainTime).toBeNull();
  });
});

test('an 08:00:00 train on the day that daylight saving ends shows 08:00 and leaves at 16:00 UTC', () => {
  const day = { date: '2023-11-05', serviceDayStartAt: '2023-11-05T08:00:00Z' };
  const entries = [{ ...TIMETABLES[0].entries[0], departureSeconds: 8 * 3600 }];
  const utcOffsets = [
    { from: '2023-10-01T00:00:00Z', offsetMinutes: -420 },
    { from: '2023-11-05T09:00:00Z', offsetMinutes: -480 },
  ];

  const [row] = displayAt('2023-11-05T15:00:00Z', {
    timetables: [{ day, entries }],
    utcOffsets,
  }).rows;

  expect([row.time, row.departure.expectedAt]).toEqual(['08:00', '2023-11-05T16:00:00Z']);
});

describe('live rows', () => {
  test('a late train stays listed after its scheduled time, with both times', () => {
    const [row] = displayAt('14:08:00', {
      board: [createDeparture('14:06', { delayMin: 4 })],
      timetables: [],
    }).rows;

    expect(row).toMatchObject({
      time: '14:10',
      replacedTime: '14:06',
      countdown: { kind: 'minutes', count: 2 },
    });
  });

  test('trains are sorted by expected time', () => {
    const board = [createLiveDeparture('14:10', { delayMin: 15 }), createLiveDeparture('14:20')];

    expect(getTimes(displayAt('14:07:00', { board }))).toEqual(['14:20', '14:25', '14:30']);
  });

  test('a countdown rounds down', () => {
    expect(displayAt('14:07:01').rows[0].countdown).toEqual({ kind: 'minutes', count: 2 });
  });

  test('a cancelled train is listed without a countdown, and is not the next train', () => {
    const [row] = displayAt('14:07:00', {
      board: [createLiveDeparture('14:10', { state: 'cancelled' })],
    }).rows;

    expect(row).toMatchObject({ time: '14:10', countdown: { kind: 'cancelled' }, isNext: false });
  });

  test('three cancellations do not hide the next train that runs', () => {
    const board = ['14:10', '14:20', '14:30'].map((time) =>
      createLiveDeparture(time, { state: 'cancelled' }),
    );

    expect(displayAt('14:07:00', { board }).rows.at(-1)).toMatchObject({
      time: '14:40',
      isNext: true,
    });
  });

  test('a train that left early does not return from the timetable', () => {
    const board = [createLiveDeparture('14:20'), createLiveDeparture('14:30')];

    expect(getTimes(displayAt('14:09:45', { board }))).toEqual(['14:20', '14:30', '14:40']);
  });
});

describe('a stale board', () => {
  const board = [createLiveDeparture('14:10'), createLiveDeparture('14:20', { delayMin: 4 })];

  test('keeps its delays, and continues with timetable rows marked as scheduled', () => {
    const { rows } = displayAt('14:15:00', { board, isStale: true });

    expect(rows.map(({ time, isMarkedScheduled }) => [time, isMarkedScheduled])).toEqual([
      ['14:24', false],
      ['14:30', true],
      ['14:40', true],
    ]);
  });

  test('shows no countdown while it holds an old estimate', () => {
    const { rows } = displayAt('14:15:00', { board, isStale: true });

    expect(rows.map(({ countdown }) => countdown.kind)).toEqual(['hidden', 'hidden', 'hidden']);
  });

  test('counts down by the timetable once its own trains have left', () => {
    const section = displayAt('14:25:00', { board, isStale: true });

    expect([section.source, section.rows[0].countdown]).toEqual([
      'scheduled',
      { kind: 'minutes', count: 5 },
    ]);
  });
});

describe('groupByPlatform', () => {
  const station = TEST_NETWORK.stations.find(({ id }) => id === 'sakuragaoka');

  test('orders platform 2 before platform 10', () => {
    const departures = [
      createDeparture('14:10', { platform: '10' }),
      createDeparture('14:12', { platform: '2' }),
    ];

    expect(groupByPlatform(station, departures).map(({ platform }) => platform)).toEqual([
      '2',
      '10',
    ]);
  });

  test('groups trains without a platform by direction', () => {
    const departures = ['down', 'up'].map((direction) =>
      createDeparture('14:10', { platform: null, direction }),
    );

    expect(
      groupByPlatform(station, departures).map(({ directions }) => directions[0].towards),
    ).toEqual(['Minato Central', 'Takamine']);
  });

  test('leaves out a platform that is not used for hours', () => {
    const departures = [createDeparture('14:10'), createDeparture('19:00', { platform: '3' })];

    expect(groupByPlatform(station, departures).map(({ platform }) => platform)).toEqual(['1']);
  });
});

test('a packed timetable unpacks to the same entries', () => {
  const entries = createTimetableEntries('shiomi', 'weekday');

  expect(unpackTimetable(packTimetable(entries))).toEqual(entries);
});
