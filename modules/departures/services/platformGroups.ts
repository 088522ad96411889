import { getOrInsert } from '@ekimae/contract/collections';
import type { Departure } from '@ekimae/contract/live';
import type { Station, StationDirection } from '@ekimae/contract/network';
import { millisecondsInHour } from 'date-fns/constants';

import { getDirectionKey } from './upcomingDepartures';

export interface PlatformGroup {
  key: string;
  platform: string | null;
  /** The directions of the group's trains, in the station's order. */
  directions: StationDirection[];
  departures: Departure[];
}

/** A platform is left out while its next train is this long after the next one in its direction. */
const MAX_PLATFORM_WAIT_MS = 2 * millisecondsInHour;

const padNumbers = (text: string) => text.replace(/\d+/g, (digits) => digits.padStart(4, '0'));

/** Groups departures by platform, and those without one by direction. Platform 2 precedes 10. */
export function groupByPlatform(
  station: Station,
  departures: readonly Departure[],
): PlatformGroup[] {
  const directionKeys = station.directions.map(getDirectionKey);
  const nextTimesMs = new Map<string, number>();
  const groups = new Map<string, Departure[]>();
  for (const departure of departures) {
    const directionKey = getDirectionKey(departure);
    const expectedAtMs = Date.parse(departure.expectedAt);
    const nextTimeMs = getOrInsert(nextTimesMs, directionKey, () => expectedAtMs);
    const key = padNumbers(
      departure.platform === null ? `~${directionKeys.indexOf(directionKey)}` : departure.platform,
    );
    if (!groups.has(key) && expectedAtMs - nextTimeMs > MAX_PLATFORM_WAIT_MS) continue;
    getOrInsert(groups, key, () => []).push(departure);
  }
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([key, group]) => ({
      key,
      platform: group[0]?.platform ?? null,
      directions: station.directions.filter((direction) =>
        group.some((departure) => getDirectionKey(departure) === getDirectionKey(direction)),
      ),
      departures: group,
    }));
}
