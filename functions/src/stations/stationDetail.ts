import type { Station } from '@ekimae/contract/network';
import type { Platform, PlatformCar, StationDetail } from '@ekimae/contract/stationDetail';

import { shopSection, stationSection } from './contentSections';
import type { PlatformInput } from './stationInput';
import type { PublishedContent } from '../content/PublishedContent';

export function buildStationDetail(station: Station, content: PublishedContent): StationDetail {
  const {
    hasForecourt = false,
    facilities = [],
    platforms = [],
    floorMaps = [],
  } = content.getItems(stationSection).get(station.id) ?? {};
  return {
    stationId: station.id,
    hasForecourt,
    facilities: facilities.map(({ kind, note = null }) => ({ kind, note })),
    platforms: platforms.map((platform) => buildPlatform(platform, station)),
    platformCars: platforms.flatMap(listPlatformCars),
    layoutImages: floorMaps.map(({ fileName, name = null, ...floorMap }) => ({
      ...floorMap,
      name,
      url: `/v1/stations/${encodeURIComponent(station.id)}/floor-maps/${fileName}`,
    })),
    shops: [...content.getItems(shopSection).values()].filter(
      ({ stationId }) => stationId === station.id,
    ),
  };
}

/** `towards` comes from the active timetable unless staff set it, so it follows each import. */
function buildPlatform(input: PlatformInput, station: Station): Platform {
  const { platform, direction = null, frontCar = null } = input;
  const onlyLineId = station.lineIds.length === 1 ? station.lineIds[0] : undefined;
  const lineId = input.lineId ?? onlyLineId ?? null;
  const timetableDirection = station.directions.find(
    (candidate) => candidate.lineId === lineId && candidate.direction === direction,
  );
  const towards = input.towards ?? timetableDirection?.towards ?? null;
  return { platform, lineId, direction, towards, frontCar };
}

function listPlatformCars({ platform, cars, ...access }: PlatformInput): PlatformCar[] {
  return Array.from({ length: cars }, (_, index) => index + 1).map((car) => ({
    platform,
    car,
    nearLift: access.lift.includes(car),
    nearEscalator: access.escalator.includes(car),
    nearStairs: access.stairs.includes(car),
  }));
}
