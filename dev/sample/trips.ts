import type { Direction } from '@ekimae/contract/primitives';
import type { DayType } from '@ekimae/contract/timetable';

import { getSampleLine } from './lines';
import { getRouteId, PEAK_HOURS, SERVICE_PATTERNS, type ServicePattern } from './servicePatterns';
import { getSampleStation } from './stations';

const MINUTES_PER_SCHEMATIC_UNIT = 1.6;
const MINUTES_PER_STOP = 1;
const DWELL_SECONDS = 30;
/** No train passes its timing station later than this, in minutes from the start of the day. */
const LAST_TIMING_MINUTE: Record<DayType, number> = {
  weekday: 24 * 60 + 30,
  holiday: 24 * 60 + 14,
};
/** Holiday trains run this much later, so that the two timetables differ all day. */
const HOLIDAY_SHIFT_MIN = 2;

export interface SampleCall {
  stationId: string;
  platform: string;
  arrivalSeconds: number;
  departureSeconds: number;
}

export interface SampleTrip {
  id: string;
  routeId: string;
  dayType: DayType;
  direction: Direction;
  calls: SampleCall[];
}

/** Each stop of the pattern, with the minutes from the first stop to its departure. */
function getStopOffsets(pattern: ServicePattern, direction: Direction) {
  const { stationIds } = getSampleLine(pattern.lineId);
  const stopIds = pattern.stopIds ?? stationIds;
  const stations = (direction === 'down' ? stationIds : [...stationIds].reverse()).map(
    getSampleStation,
  );
  const offsets: { stationId: string; offsetMin: number }[] = [];
  let elapsedMin = 0;
  stations.forEach(({ id, schematic }, index) => {
    const previous = stations[index - 1]?.schematic;
    if (previous && offsets.length > 0) {
      const distance = Math.hypot(schematic.x - previous.x, schematic.y - previous.y);
      elapsedMin += distance * MINUTES_PER_SCHEMATIC_UNIT;
    }
    if (!stopIds.includes(id)) return;
    offsets.push({ stationId: id, offsetMin: Math.round(elapsedMin) });
    elapsedMin += MINUTES_PER_STOP;
  });
  return offsets;
}

function getTimingMinutes(pattern: ServicePattern, direction: Direction, dayType: DayType) {
  const [firstHour, lastHour] = pattern.hours;
  const shiftMin = dayType === 'holiday' ? HOLIDAY_SHIFT_MIN : 0;
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index)
    .flatMap((hour) => {
      const isPeak = dayType === 'weekday' && PEAK_HOURS.includes(hour);
      const minutes = [...pattern.minutes[direction], ...((isPeak && pattern.peakMinutes) || [])];
      return minutes.map((minute) => hour * 60 + minute + shiftMin);
    })
    .filter((minute) => minute <= LAST_TIMING_MINUTE[dayType])
    .sort((first, second) => first - second);
}

/** Successive trains alternate between the platforms of a terminus. */
function getPlatform(stationId: string, lineId: string, direction: Direction, tripIndex: number) {
  const linePlatforms = getSampleStation(stationId).platforms.filter(
    (platform) => platform.lineId === lineId,
  );
  const matching = linePlatforms.filter((platform) => platform.direction === direction);
  const candidates = matching.length > 0 ? matching : linePlatforms;
  return candidates[tripIndex % candidates.length]!.number;
}

/** `HH:MM:SS`, with hours past 24 after midnight. */
export function formatGtfsTime(seconds: number): string {
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function createTrips(
  pattern: ServicePattern,
  direction: Direction,
  dayType: DayType,
): SampleTrip[] {
  const routeId = getRouteId(pattern);
  const offsets = getStopOffsets(pattern, direction);
  const timingStop = offsets.find(({ stationId }) => stationId === pattern.timingStationId)!;
  return getTimingMinutes(pattern, direction, dayType).map((timingMinute, tripIndex) => {
    const startSeconds = (timingMinute - timingStop.offsetMin) * 60;
    const calls = offsets.map(({ stationId, offsetMin }, stopIndex) => {
      const departureSeconds = startSeconds + offsetMin * 60;
      const isEndOfTrip = stopIndex === 0 || stopIndex === offsets.length - 1;
      return {
        stationId,
        platform: getPlatform(stationId, pattern.lineId, direction, tripIndex),
        arrivalSeconds: departureSeconds - (isEndOfTrip ? 0 : DWELL_SECONDS),
        departureSeconds,
      };
    });
    const startTime = formatGtfsTime(startSeconds).slice(0, 5).replace(':', '');
    return {
      id: `${routeId}-${direction}-${dayType}-${startTime}`,
      routeId,
      dayType,
      direction,
      calls,
    };
  });
}

export function createSampleTrips(): SampleTrip[] {
  return SERVICE_PATTERNS.flatMap((pattern) =>
    (['weekday', 'holiday'] as const).flatMap((dayType) => [
      ...createTrips(pattern, 'down', dayType),
      ...createTrips(pattern, 'up', dayType),
    ]),
  );
}
