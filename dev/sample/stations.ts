import type { Direction } from '@ekimae/contract/primitives';

import { SAMPLE_LINES, type SampleLine } from './lines';
import { type LabelSide, STATION_TABLE, type StationSize } from './stationTable';

export interface SamplePlatform {
  /** The GTFS `platform_code`. */
  number: string;
  lineId: string;
  /** The direction in which trains leave this platform. */
  direction: Direction;
  carCount: number;
}

export interface SampleStation {
  id: string;
  name: string;
  reading: string;
  codes: string[];
  lineIds: string[];
  lat: number;
  lon: number;
  size: StationSize;
  platforms: SamplePlatform[];
  schematic: { x: number; y: number; labelSide: LabelSide };
}

/** One schematic unit is about 1.6 km on the ground. */
const ORIGIN = { lat: 36.3, lon: 139.45 };
const DEGREES_PER_UNIT = { lat: -0.0144, lon: 0.0178 };

function getStationCode(line: SampleLine, stationId: string): string {
  return line.code + String(line.stationIds.indexOf(stationId) + 1).padStart(2, '0');
}

/** Two platforms per line. At a terminus, trains leave both in the same direction. */
function getPlatformDirections(line: SampleLine, stationId: string): Direction[] {
  if (stationId === line.stationIds[0]) return ['down', 'down'];
  if (stationId === line.stationIds.at(-1)) return ['up', 'up'];
  return ['up', 'down'];
}

function createPlatforms(lines: SampleLine[], stationId: string): SamplePlatform[] {
  return lines
    .flatMap((line) =>
      getPlatformDirections(line, stationId).map((direction) => ({
        lineId: line.id,
        direction,
        carCount: line.maxCarCount,
      })),
    )
    .map((platform, index) => ({ number: String(index + 1), ...platform }));
}

export const SAMPLE_STATIONS: SampleStation[] = STATION_TABLE.map(
  ([id, name, reading, size, x, y, labelSide]) => {
    const lines = SAMPLE_LINES.filter((line) => line.stationIds.includes(id));
    return {
      id,
      name,
      reading,
      codes: lines.map((line) => getStationCode(line, id)),
      lineIds: lines.map((line) => line.id),
      lat: Number((ORIGIN.lat + y * DEGREES_PER_UNIT.lat).toFixed(5)),
      lon: Number((ORIGIN.lon + x * DEGREES_PER_UNIT.lon).toFixed(5)),
      size,
      platforms: createPlatforms(lines, id),
      schematic: { x, y, labelSide },
    };
  },
);

export function getSampleStation(stationId: string): SampleStation {
  const station = SAMPLE_STATIONS.find(({ id }) => id === stationId);
  if (!station) throw new Error(`The sample network has no station with id "${stationId}".`);
  return station;
}
