import type { Departure } from '@ekimae/contract/live';
import type { Line, Network, Station } from '@ekimae/contract/network';
import type { Direction } from '@ekimae/contract/primitives';
import { formatClockTime, formatInstant, shiftDate } from '@ekimae/contract/serviceTime';
import type { ServiceStatus } from '@ekimae/contract/status';
import type { Calendar, DayType, TimetableEntry } from '@ekimae/contract/timetable';

/** Monday, in Tokyo. */
export const TEST_DATE = '2027-01-11';
export const TEST_TIME = `${TEST_DATE}T14:07:00+09:00`;
const UTC_OFFSETS = [{ from: '2026-01-01T00:00:00Z', offsetMinutes: 540 }];

const MAIN_STATION_NAMES = [
  'Minato Central',
  'Honmachi',
  'Shiomi',
  'Kitahama',
  'Aobadai',
  'Midori Park',
  'Wakaba',
  'Sakuragaoka',
  'Kawabe',
  'Yunohara',
  'Takamine',
];
const AIRPORT_STATION_NAMES = ['Shiomi', 'Airport'];

const toId = (name: string) => name.toLowerCase().replace(' ', '-');

function createLine(id: string, name: string, colour: string, stationNames: string[]): Line {
  const stationIds = stationNames.map(toId);
  const segments = stationIds
    .slice(1)
    .map((to, index): [string, string] => [stationIds[index] ?? '', to]);
  return {
    id,
    name,
    code: name.charAt(0),
    colour,
    stationIds,
    segments,
    alightAlertSupported: id === 'main',
  };
}

const LINES = [
  createLine('main', 'Main Line', '#0B7A75', MAIN_STATION_NAMES),
  createLine('airport', 'Airport Line', '#1F5FBF', AIRPORT_STATION_NAMES),
];
const TERMINI: Record<string, Record<Direction, string>> = {
  main: { up: 'Minato Central', down: 'Takamine' },
  airport: { up: 'Shiomi', down: 'Airport' },
};

function createStation(name: string, index: number): Station {
  const id = toId(name);
  const lines = LINES.filter((line) => line.stationIds.includes(id));
  return {
    id,
    name,
    reading: id === 'sakuragaoka' ? 'さくらがおか' : '',
    translations: [],
    stationCodes: lines.map(
      (line) => line.code + String(line.stationIds.indexOf(id) + 1).padStart(2, '0'),
    ),
    lineIds: lines.map((line) => line.id),
    directions: lines
      .flatMap(({ id: lineId }) =>
        (['up', 'down'] as const).map((direction) => ({
          lineId,
          direction,
          towards: TERMINI[lineId]?.[direction] ?? '',
        })),
      )
      .filter(({ towards }) => towards !== name),
    lat: 35 + index / 100,
    lon: 139,
  };
}

export const TEST_NETWORK: Network = {
  releaseId: 'release-1',
  name: 'Minato Railway',
  timeZone: 'Asia/Tokyo',
  publisher: 'Minato Railway',
  outingsUrl: 'https://outings.example.test/',
  lines: LINES,
  stations: [...MAIN_STATION_NAMES, 'Airport'].map(createStation),
  trainTypes: [
    { name: 'Local', shortName: 'Local', colour: '#5B5B60' },
    { name: 'Limited Express', shortName: 'Ltd Exp', colour: '#7B3FC4' },
  ],
};

/** Each day's `scheduleId` is its day type. */
export const TEST_CALENDAR: Calendar = {
  releaseId: TEST_NETWORK.releaseId,
  utcOffsets: UTC_OFFSETS,
  days: Array.from({ length: 120 }, (_, index) => {
    const date = shiftDate(TEST_DATE, index - 36);
    const dayType = [0, 6].includes(new Date(date).getUTCDay()) ? 'holiday' : 'weekday';
    const serviceDayStartAt = formatInstant(Date.parse(`${date}T00:00:00+09:00`));
    return { date, dayType, scheduleId: dayType, serviceDayStartAt };
  }),
};

/** Each direction runs from 05:00 to 24:20: every 10 minutes on weekdays, else every 20. */
export function createTimetableEntries(stationId: string, dayType: DayType): TimetableEntry[] {
  const directions = TEST_NETWORK.stations.find(({ id }) => id === stationId)?.directions ?? [];
  const headwaySeconds = dayType === 'weekday' ? 600 : 1200;
  const entries: TimetableEntry[] = [];
  for (
    let departureSeconds = 18_000;
    departureSeconds <= 87_600;
    departureSeconds += headwaySeconds
  ) {
    const time = new Date(departureSeconds * 1000).toISOString().slice(11, 16);
    for (const { lineId, direction, towards: destination } of directions) {
      const tripId = `${lineId}-${direction}-${departureSeconds}`;
      const platform = direction === 'up' ? '1' : '2';
      entries.push({
        stationId,
        lineId,
        direction,
        dayType,
        time,
        trainType: 'Local',
        destination,
        tripId,
        platform,
        cars: 8,
        departureSeconds,
      });
    }
  }
  return entries;
}

/** A live up train from Sakuragaoka, scheduled at `time` (`HH:mm`) on the test date. */
export function createDeparture(time: string, overrides: Partial<Departure> = {}): Departure {
  const scheduledAtMs = Date.parse(`${TEST_DATE}T${time}:00+09:00`);
  return {
    stationId: 'sakuragaoka',
    lineId: 'main',
    direction: 'up',
    tripId: `trip-${time}`,
    serviceDate: TEST_DATE,
    platform: '1',
    time: formatClockTime(scheduledAtMs, UTC_OFFSETS),
    trainType: 'Local',
    destination: 'Minato Central',
    cars: 8,
    delayMin: 0,
    scheduledAt: formatInstant(scheduledAtMs),
    expectedAt: formatInstant(scheduledAtMs + (overrides.delayMin ?? 0) * 60_000),
    state: 'live',
    isLastTrain: false,
    ...overrides,
  };
}

export function createStatus(overrides: Partial<ServiceStatus> = {}): ServiceStatus {
  const updatedAt = `${TEST_DATE}T05:00:00+09:00`;
  return {
    lineId: 'main',
    state: 'normal',
    cause: '',
    updatedAt,
    messageId: 'message-1',
    ...overrides,
  };
}
