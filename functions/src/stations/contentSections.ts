import type { Station } from '@ekimae/contract/network';
import type { Shop } from '@ekimae/contract/stationDetail';

import { shopInputSchema, type StationInput, stationInputSchema } from './stationInput';
import { listUnmatchedSettings } from '../buses/stationStops';
import type { ContentImage, ContentSection, ItemContext } from '../content/ContentSection';

export interface PublishedStation extends Omit<StationInput, 'floorMaps'> {
  floorMaps: (ContentImage & { level: string; name?: string })[];
}

export const stationSection: ContentSection<StationInput, PublishedStation> = {
  key: 'stations',
  itemSchema: stationInputSchema,
  async buildItem(input, context) {
    const station = findStation(input.id, ['id'], context);
    if (station) {
      checkPlatformLines(input, station, context);
      await warnOfUnmatchedBusStops(input, station, context);
    }
    checkForecourt(input, context);
    const floorMaps = input.floorMaps.flatMap(({ image: filePath, ...floorMap }, index) => {
      const image = context.addImage(['floorMaps', index, 'image'], filePath);
      return image ? [{ ...floorMap, ...image }] : [];
    });
    return { ...input, floorMaps };
  },
  listImages: ({ floorMaps }) => floorMaps,
};

export const shopSection: ContentSection<Shop, Shop> = {
  key: 'shops',
  itemSchema: shopInputSchema,
  buildItem(shop, context) {
    findStation(shop.stationId, ['stationId'], context);
    return shop;
  },
};

/** Reports an unknown id, with the right one where staff have typed the station's name. */
function findStation(stationId: string, path: string[], context: ItemContext): Station | undefined {
  const { stations } = context.network;
  const station = stations.find(({ id }) => id === stationId);
  if (station) return station;
  const stationWithName = stations.find(
    ({ name }) => name.toLowerCase() === stationId.toLowerCase(),
  );
  const hint = stationWithName
    ? `. The id of ${stationWithName.name} is "${stationWithName.id}"`
    : '';
  context.reportProblem(path, `The timetable has no station "${stationId}"${hint}`);
  return undefined;
}

function checkPlatformLines({ platforms }: StationInput, station: Station, context: ItemContext) {
  const lineIds = station.lineIds.join(', ');
  platforms.forEach(({ lineId, direction }, index) => {
    const path = ['platforms', index, 'lineId'];
    if (lineId && !station.lineIds.includes(lineId)) {
      context.reportProblem(
        path,
        `Line "${lineId}" does not call here. Expected one of ${lineIds}`,
      );
    }
    if (!lineId && direction && station.lineIds.length > 1) {
      context.reportProblem(path, `At an interchange, direction needs a lineId: one of ${lineIds}`);
    }
  });
}

function checkForecourt({ hasForecourt, busStops }: StationInput, context: ItemContext) {
  const index = busStops.findIndex(({ inForecourt }) => inForecourt);
  if (index < 0 || hasForecourt) return;
  context.reportProblem(['busStops', index, 'inForecourt'], 'This needs hasForecourt: true');
}

/** Not an error, so that staff can publish settings before the bus feed that they belong to. */
async function warnOfUnmatchedBusStops(
  input: StationInput,
  station: Station,
  context: ItemContext,
) {
  const newestTimetable = (await context.backend.buses.getTimetables()).at(-1);
  if (!newestTimetable) return;
  for (const warning of listUnmatchedSettings(station, newestTimetable, input)) {
    context.addNote(`Warning: ${warning}`);
  }
}
