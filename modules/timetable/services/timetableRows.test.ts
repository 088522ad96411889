import type { DayTimetable } from '@/modules/departures/services/upcomingDepartures';

import { buildRows, findNextTrainIndex, listTrains, mergeTrains } from './timetableRows';

const MAIN_UP = { lineId: 'main', direction: 'up' } as const;
const TOKYO_OFFSETS = [{ from: '2027-01-01T00:00:00Z', offsetMinutes: 540 }];
const LOS_ANGELES_OFFSETS = [
  { from: '2023-10-01T00:00:00Z', offsetMinutes: -420 },
  { from: '2023-11-05T09:00:00Z', offsetMinutes: -480 },
];

/** `times` are GTFS times without seconds, such as `24:20`. */
function buildTimetable(date: string, times: string[], startAt = `${date}T00:00:00+09:00`) {
  const entries = times.map((time) => {
    const [hours = 0, minutes = 0] = time.split(':').map(Number);
    return {
      ...MAIN_UP,
      stationId: 'A',
      dayType: 'weekday' as const,
      time: `${String(hours % 24).padStart(2, '0')}${time.slice(2)}`,
      trainType: null,
      destination: 'B',
      tripId: time,
      platform: null,
      cars: null,
      departureSeconds: hours * 3600 + minutes * 60,
    };
  });
  const day = { date, dayType: 'weekday', scheduleId: date, serviceDayStartAt: startAt } as const;
  return { day, entries } satisfies DayTimetable;
}

function findNextTripId(times: string[], now: string) {
  const rows = buildRows(listTrains(buildTimetable('2027-01-15', times), MAIN_UP, TOKYO_OFFSETS));
  const row = rows[findNextTrainIndex(rows, Date.parse(now))];
  return row?.kind === 'train' ? row.train.entry.tripId : undefined;
}

describe('listTrains', () => {
  it('marks the last train of the chosen direction, not of the station', () => {
    const { day, entries } = buildTimetable('2027-01-15', ['23:55', '24:20', '24:30']);
    const mixed = entries.map((entry) =>
      entry.time === '00:30' ? { ...entry, direction: 'down' as const } : entry,
    );

    const trains = listTrains({ day, entries: mixed }, MAIN_UP, TOKYO_OFFSETS);

    expect(trains.map((train) => [train.time, train.isLastTrain])).toEqual([
      ['23:55', false],
      ['00:20', true],
    ]);
  });

  it('counts from the start of the service day when daylight saving ends', () => {
    const timetable = buildTimetable('2023-11-05', ['08:00'], '2023-11-05T08:00:00Z');

    const [train] = listTrains(timetable, MAIN_UP, LOS_ANGELES_OFFSETS);

    expect(train).toMatchObject({ time: '08:00', departureMs: Date.parse('2023-11-05T16:00:00Z') });
  });
});

describe('mergeTrains', () => {
  it("adds yesterday's 27:12 and tomorrow's 01:00 to today's trains", () => {
    const yesterday = buildTimetable('2027-01-14', ['25:30', '27:12']);
    const tomorrow = buildTimetable('2027-01-16', ['01:00', '05:00']);
    const today = buildTimetable('2027-01-15', ['05:10']);

    const trains = mergeTrains(today, [yesterday, tomorrow], MAIN_UP, TOKYO_OFFSETS);

    expect(trains.map((train) => `${train.serviceDate} ${train.time}`)).toEqual([
      '2027-01-14 03:12',
      '2027-01-15 05:10',
      '2027-01-16 01:00',
    ]);
  });
});

describe('buildRows', () => {
  it('puts a heading before the first train of each hour', () => {
    const trains = listTrains(
      buildTimetable('2027-01-15', ['23:10', '23:55', '24:20']),
      MAIN_UP,
      TOKYO_OFFSETS,
    );

    const rows = buildRows(trains);

    expect(rows.map((row) => (row.kind === 'hour' ? row.label : 'train'))).toEqual([
      '23:00',
      'train',
      'train',
      '00:00',
      'train',
    ]);
  });
});

describe('findNextTrainIndex', () => {
  it('keeps the 14:07 as the next train until 14:08', () => {
    expect(findNextTripId(['14:06', '14:07', '14:13'], '2027-01-15T14:07:59+09:00')).toBe('14:07');
  });

  it('finds a train after midnight, not the first of the morning', () => {
    expect(findNextTripId(['05:00', '24:20', '24:45'], '2027-01-16T00:40:00+09:00')).toBe('24:45');
  });

  it('finds no train after the last', () => {
    expect(findNextTripId(['05:00', '24:20'], '2027-01-16T01:30:00+09:00')).toBeUndefined();
  });
});
