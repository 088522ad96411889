import { renderAsync } from '@resvg/resvg-js';

import type { SampleTarget } from './SampleTarget';
import { publishContent } from '../backend/publishContent';
import { createBusStops } from './stationContent/busStops';
import { createShops, FACILITIES_BY_SIZE } from './stationContent/facilitiesAndShops';
import { drawFloorMaps } from './stationContent/floorMaps';
import { getPlatformAccess } from './stationContent/platformAccess';
import { SAMPLE_STATIONS, type SampleStation } from './stations';

const FLOOR_MAP_SCALE = 3;
const FONT_FILE = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

async function renderFloorMap(svg: string): Promise<Buffer> {
  const image = await renderAsync(svg, {
    fitTo: { mode: 'zoom', value: FLOOR_MAP_SCALE },
    font: { loadSystemFonts: false, fontFiles: [FONT_FILE] },
  });
  return image.asPng();
}

function createStationItem(station: SampleStation, getImagePath: (svg: string) => string) {
  return {
    id: station.id,
    hasForecourt: station.size === 'large',
    facilities: FACILITIES_BY_SIZE[station.size],
    platforms: station.platforms.map(({ number, lineId, direction, carCount }) => ({
      platform: number,
      lineId,
      direction,
      cars: carCount,
      frontCar: direction === 'up' ? 1 : carCount,
      ...getPlatformAccess(carCount, station.size),
    })),
    floorMaps: drawFloorMaps(station).map(({ svg, ...floorMap }) => ({
      ...floorMap,
      image: getImagePath(svg),
    })),
    busStops: createBusStops(station)
      .filter(({ walkMetres }) => walkMetres)
      .map(({ id, walkMetres }) => ({ id, walkMetres })),
  };
}

export async function publishSampleStations({ operator }: SampleTarget): Promise<void> {
  const svgs = [...new Set(SAMPLE_STATIONS.flatMap(drawFloorMaps).map(({ svg }) => svg))];
  const getImagePath = (svg: string) => `floor-map-${svgs.indexOf(svg)}.png`;
  const images = await Promise.all(
    svgs.map(async (svg) => [getImagePath(svg), await renderFloorMap(svg)] as const),
  );
  const content = {
    stations: SAMPLE_STATIONS.map((station) => createStationItem(station, getImagePath)),
    shops: SAMPLE_STATIONS.flatMap(createShops),
  };
  await publishContent(operator, content, { images: Object.fromEntries(images) });
}
