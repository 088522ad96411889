import { extname } from 'node:path';

import { Router } from 'express';
import { LRUCache } from 'lru-cache';

import type { Backend } from '../backend';
import { stationSection } from './contentSections';
import { buildStationDetail } from './stationDetail';
import { readImage } from '../content/images';
import { CACHE_CONTROL } from '../http/cacheControl';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { HttpError } from '../http/HttpError';

const IMAGE_CACHE_BYTES = 64 * 1024 * 1024;

export async function getRequiredStation(backend: Backend, stationId: string) {
  const station = (await backend.releases.getActive()).getStation(stationId);
  if (station) return station;
  throw new HttpError(404, 'unknown_station', `There is no station with id "${stationId}".`);
}

export function createStationRoutes(backend: Backend): FeatureRoutes {
  const images = new LRUCache<string, Buffer>({
    maxSize: IMAGE_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (fileName) => readImage(backend.firestore, fileName),
    ignoreFetchAbort: true,
  });
  const rider = Router();

  rider.get('/v1/stations/:stationId', async (request, response) => {
    const station = await getRequiredStation(backend, request.params.stationId);
    const detail = buildStationDetail(station, await backend.content.getContent());
    response.set('Cache-Control', CACHE_CONTROL.revalidate).json(detail);
  });

  rider.get('/v1/stations/:stationId/floor-maps/:fileName', async (request, response) => {
    const { stationId, fileName } = request.params;
    const station = (await backend.content.getItems(stationSection)).get(stationId);
    if (!station?.floorMaps.some((floorMap) => floorMap.fileName === fileName)) {
      throw new HttpError(404, 'not_found', `Station "${stationId}" has no map "${fileName}".`);
    }
    const bytes = await images.forceFetch(fileName);
    response
      .type(extname(fileName))
      .set({ 'Cache-Control': CACHE_CONTROL.immutable, ETag: `"${fileName}"` })
      .send(bytes);
  });

  return { rider };
}
