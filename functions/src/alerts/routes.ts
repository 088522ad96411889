import { alertWatchSchema, type BeaconTrainsResponse } from '@ekimae/contract/alerts';
import { secondsInHour } from 'date-fns/constants';
import { type Request, Router } from 'express';

import type { Backend } from '../backend';
import { listBeaconTrains } from './beaconTrains';
import { getWatches, saveWatch } from './watches';
import { CACHE_CONTROL } from '../http/cacheControl';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { parseInput } from '../http/request';
import { authenticateDevice } from '../push/devices';
import { RateLimiter } from '../rateLimit/RateLimiter';

export const MAX_WATCH_WRITES_PER_HOUR = 30;

export function createAlertRoutes(backend: Backend): FeatureRoutes {
  const limiter = new RateLimiter(backend, {
    name: 'alert watch writes per device',
    maxCount: MAX_WATCH_WRITES_PER_HOUR,
    windowSeconds: secondsInHour,
  });

  /** Resolves with the id of the request's device. */
  async function authorizeWrite(request: Request): Promise<string> {
    const deviceId = await authenticateDevice(backend, request);
    await limiter.consume(deviceId);
    return deviceId;
  }

  const rider = Router();

  rider.get('/v1/lines/:lineId/beacon-trains', async (request, response) => {
    const trains = await listBeaconTrains(backend, request.params.lineId);
    const body: BeaconTrainsResponse = { trains };
    response.set('Cache-Control', CACHE_CONTROL.revalidate).json(body);
  });

  rider.put('/v1/device/alert-watch', async (request, response) => {
    const watch = parseInput(alertWatchSchema, request.body);
    await saveWatch(backend, await authorizeWrite(request), watch);
    response.status(204).end();
  });

  rider.delete('/v1/device/alert-watch', async (request, response) => {
    const deviceId = await authorizeWrite(request);
    await getWatches(backend).doc(deviceId).delete();
    response.status(204).end();
  });

  return { rider };
}
