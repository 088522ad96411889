import { stringify } from 'yaml';

import { SAMPLE_LINES, SAMPLE_RAILWAY_NAME, SAMPLE_TRAIN_TYPES } from './lines';
import { getRouteId, SERVICE_PATTERNS } from './servicePatterns';
import { SAMPLE_STATIONS } from './stations';

export function createSampleNetworkYaml(): string {
  return stringify({
    name: SAMPLE_RAILWAY_NAME,
    outingsUrl: 'https://example.com/minato-railway/outings',
    lines: SAMPLE_LINES.map(({ id, name, code, colour, stationIds, alightAlertSupported }) => ({
      id,
      name,
      code,
      colour,
      routes: SERVICE_PATTERNS.filter(({ lineId }) => lineId === id).map(getRouteId),
      stations: stationIds,
      alightAlertTrainTypes: alightAlertSupported ? [SAMPLE_TRAIN_TYPES.limited.name] : undefined,
    })),
    trainTypes: Object.entries(SAMPLE_TRAIN_TYPES).map(([id, trainType]) => ({
      ...trainType,
      routes: SERVICE_PATTERNS.filter(({ trainTypeId }) => trainTypeId === id).map(getRouteId),
    })),
    formations: SERVICE_PATTERNS.map((pattern) => ({
      cars: pattern.carCount,
      routes: [getRouteId(pattern)],
    })),
    stations: SAMPLE_STATIONS.map(({ id, reading, codes }) => ({ id, reading, codes })),
  });
}
