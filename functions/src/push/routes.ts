import { DEVICE_LIFETIME_DAYS, deviceLinesSchema, deviceTokenSchema } from '@ekimae/contract/push';
import { millisecondsInDay, secondsInHour } from 'date-fns/constants';
import { type Request, Router } from 'express';
import { Timestamp } from 'firebase-admin/firestore';

import { type Device, getDeviceId, getDevices, readActiveDevice } from './devices';
import type { Backend } from '../backend';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { parseInput } from '../http/request';
import { getClientAddress } from '../rateLimit/clientAddress';
import { RateLimiter } from '../rateLimit/RateLimiter';
import { withFirestoreTimeout } from '../storage/withFirestoreTimeout';

export const MAX_NEW_DEVICES_PER_HOUR = 100;
export const MAX_DEVICE_UPDATES_PER_HOUR = 60;

export function createPushRoutes(backend: Backend): FeatureRoutes {
  // A mobile carrier puts many phones behind one address, so only creation counts against it.
  const creationLimiter = new RateLimiter(backend, {
    name: 'new devices per client address',
    maxCount: MAX_NEW_DEVICES_PER_HOUR,
    windowSeconds: secondsInHour,
  });
  const updateLimiter = new RateLimiter(backend, {
    name: 'updates per device',
    maxCount: MAX_DEVICE_UPDATES_PER_HOUR,
    windowSeconds: secondsInHour,
  });

  async function writeDevice(request: Request, fields: Pick<Device, 'token' | 'lineIds'>) {
    const reference = getDevices(backend).doc(getDeviceId(request));
    const isActive =
      readActiveDevice(backend, await withFirestoreTimeout(reference.get())) !== null;
    if (isActive) await updateLimiter.consume(reference.id);
    else await creationLimiter.consume(getClientAddress(request));

    const expiresAtMs = backend.clock.getNowMs() + DEVICE_LIFETIME_DAYS * millisecondsInDay;
    const device: Device = { version: 1, ...fields, expiresAt: Timestamp.fromMillis(expiresAtMs) };
    await reference.set(device, { merge: true });
  }

  const rider = Router();

  rider.put('/v1/device/token', async (request, response) => {
    await writeDevice(request, { token: parseInput(deviceTokenSchema, request.body) });
    response.status(204).end();
  });

  rider.put('/v1/device/lines', async (request, response) => {
    await writeDevice(request, parseInput(deviceLinesSchema, request.body));
    response.status(204).end();
  });

  return { rider };
}
