import { type BusStop, MAX_NEARBY_STOP_COUNT, MAX_WALK_METRES } from '@ekimae/contract/bus';
import type { Station } from '@ekimae/contract/network';

import type { BusTimetable } from './busTimetable';
import { getDistanceMetres } from '../gtfs/distance';
import type { StationInput } from '../stations/stationInput';

/** Wider than walking range: staff measure from an exit, which can be far from a station's centre. */
export const IMPORT_RADIUS_METRES = 1000;
/** A typical ratio of the distance by street to the straight line. */
const DETOUR_FACTOR = 1.25;
const ESTIMATE_STEP_METRES = 10;
/** Where staff name no forecourt stops, those within this walk are the bays. */
const FORECOURT_WALK_METRES = 150;

export type BusSettings = Pick<StationInput, 'hasForecourt' | 'busStops'>;
export type StationStop = Omit<BusStop, 'departures'>;

type StationLocation = Pick<Station, 'id' | 'lat' | 'lon'>;
type ImportedStops = Pick<BusTimetable, 'stops'>;

const bayCollator = new Intl.Collator('en', { numeric: true });

function estimateWalkMetres(straightMetres: number): number {
  const stepCount = Math.round((straightMetres * DETOUR_FACTOR) / ESTIMATE_STEP_METRES);
  return Math.max(1, stepCount) * ESTIMATE_STEP_METRES;
}

/** Every imported stop around `station`, nearest first, with staff's settings applied. */
export function listStationStops(
  station: StationLocation,
  { stops }: ImportedStops,
  settings: BusSettings | undefined,
): StationStop[] {
  return stops
    .map((stop) => ({ stop, straightMetres: getDistanceMetres(station, stop) }))
    .filter(({ straightMetres }) => straightMetres <= IMPORT_RADIUS_METRES)
    .sort((left, right) => left.straightMetres - right.straightMetres)
    .map(({ stop: { patterns, ...stop }, straightMetres }) => {
      const override = settings?.busStops.find(({ id }) => id === stop.id);
      return {
        ...stop,
        stationId: station.id,
        bay: override?.bay ?? stop.bay,
        walkMetres: override?.walkMetres ?? estimateWalkMetres(straightMetres),
        isWalkEstimated: override?.walkMetres === undefined,
      };
    })
    .sort((left, right) => left.walkMetres - right.walkMetres);
}

/** In bay order, with unnumbered stops last. */
function selectBays(stops: StationStop[], { busStops }: BusSettings): StationStop[] {
  const hasNamedBays = busStops.some(({ inForecourt }) => inForecourt);
  return stops
    .filter(
      (stop) =>
        busStops.find(({ id }) => id === stop.id)?.inForecourt ??
        (!hasNamedBays && stop.walkMetres <= FORECOURT_WALK_METRES),
    )
    .sort(
      (left, right) =>
        Number(!left.bay) - Number(!right.bay) ||
        bayCollator.compare(left.bay ?? '', right.bay ?? ''),
    );
}

/** The forecourt's bays, or else the nearest stops within walking distance. */
export function selectShownStops(stops: StationStop[], settings: BusSettings | undefined) {
  const bays = settings?.hasForecourt ? selectBays(stops, settings) : [];
  if (bays.length > 0) return { hasForecourt: true, stops: bays };
  const nearbyStops = stops.filter(({ walkMetres }) => walkMetres <= MAX_WALK_METRES);
  return { hasForecourt: false, stops: nearbyStops.slice(0, MAX_NEARBY_STOP_COUNT) };
}

/** One warning for each of staff's stop settings that matches no imported stop. */
export function listUnmatchedSettings(
  station: StationLocation,
  timetable: ImportedStops,
  settings: BusSettings | undefined,
): string[] {
  if (!settings?.busStops.length) return [];
  const stopIds = new Set(listStationStops(station, timetable, settings).map(({ id }) => id));
  return settings.busStops
    .filter(({ id }) => !stopIds.has(id))
    .map(
      ({ id }) =>
        `Station "${station.id}" has settings for bus stop "${id}", but no bus leaves from a stop with that id within ${IMPORT_RADIUS_METRES} m.`,
    );
}
