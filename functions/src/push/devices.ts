import { createHash } from 'node:crypto';

import {
  DEVICE_SECRET_BYTE_COUNT,
  DEVICE_SECRET_HEADER,
  type DeviceToken,
} from '@ekimae/contract/push';
import type { Request } from 'express';
import type { CollectionReference, DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { HttpError } from '../http/HttpError';
import { withFirestoreTimeout } from '../storage/withFirestoreTimeout';

const SECRET_LENGTH = DEVICE_SECRET_BYTE_COUNT * 2;
const SECRET_PATTERN = new RegExp(`^[0-9a-f]{${SECRET_LENGTH}}$`);

/** A document of `devices`. Its id is the SHA-256 hash of the device's secret. */
export interface Device {
  version: 1;
  /** Absent until the phone has a token, and null after the relay has reported it invalid. */
  token?: DeviceToken | null;
  lineIds?: string[];
  expiresAt: Timestamp;
}

export function getDevices({ firestore }: BackendContext): CollectionReference {
  return firestore.collection('devices');
}

/** The id that the request's secret owns, whether or not it is registered. */
export function getDeviceId(request: Request): string {
  const secret = request.get(DEVICE_SECRET_HEADER) ?? '';
  if (!SECRET_PATTERN.test(secret)) {
    const message = `The ${DEVICE_SECRET_HEADER} header must hold ${SECRET_LENGTH} lowercase hexadecimal digits.`;
    throw new HttpError(401, 'unauthenticated', message);
  }
  return createHash('sha256').update(secret).digest('hex');
}

/** Firestore's TTL policy deletes a document up to a day late, so readers check the expiry too. */
export function readActiveDevice(
  { clock }: BackendContext,
  snapshot: DocumentSnapshot,
): Device | null {
  const device = snapshot.data() as Device | undefined;
  return device && device.expiresAt.toMillis() > clock.getNowMs() ? device : null;
}

/** Resolves with the id of the request's device. Answers 401 unless it is registered. */
export async function authenticateDevice(
  context: BackendContext,
  request: Request,
): Promise<string> {
  const snapshot = await withFirestoreTimeout(getDevices(context).doc(getDeviceId(request)).get());
  if (!readActiveDevice(context, snapshot)) {
    throw new HttpError(401, 'unknown_device', 'The device secret has no active registration.');
  }
  return snapshot.id;
}
