import type { TrainPosition } from '@ekimae/contract/live';

import type { Railway } from '@/modules/network/services/railway';

/** The id stands in for a station that is newer than the stored network. */
export function getStationName({ stationsById }: Railway, stationId: string): string {
  return stationsById.get(stationId)?.name ?? stationId;
}

/** `At Shiomi` or `Between Shiomi and Kawabe`. */
export function describeLocation(railway: Railway, position: TrainPosition): string {
  const from = getStationName(railway, position.fromStationId);
  if (position.toStationId === null) return `At ${from}`;
  return `Between ${from} and ${getStationName(railway, position.toStationId)}`;
}
