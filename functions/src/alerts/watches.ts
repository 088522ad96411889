import { type AlertWatch, getJourneyProgress, type JourneyProgress } from '@ekimae/contract/alerts';
import { millisecondsInHour } from 'date-fns/constants';
import { type CollectionReference, Timestamp } from 'firebase-admin/firestore';

import type { Backend } from '../backend';
import { HttpError } from '../http/HttpError';
import { type LiveData, loadLiveData } from '../realtime/liveData';
import { findTrip } from '../realtime/trips';

const WATCH_LIFETIME_AFTER_ARRIVAL_MS = 3 * millisecondsInHour;

/** A document of `alertWatches`. Its id is the device's, since a device has one alert at a time. */
export interface StoredWatch extends AlertWatch {
  version: 1;
  /** What the phone was last told, or what was current when it registered. */
  progress: JourneyProgress;
  expiresAt: Timestamp;
}

export function getWatches({ firestore }: Backend): CollectionReference {
  return firestore.collection('alertWatches');
}

export function findWatchProgress(live: LiveData, watch: AlertWatch): JourneyProgress | null {
  const trip = findTrip(live, watch.tripId, watch.serviceDate);
  return trip && getJourneyProgress(trip, watch.destinationStopIndex);
}

/** Without a relay no message can be sent, so nothing about the journey is stored. */
export async function saveWatch(backend: Backend, deviceId: string, watch: AlertWatch) {
  const progress = findWatchProgress(await loadLiveData(backend), watch);
  if (!progress) {
    const message = `No trip "${watch.tripId}" on ${watch.serviceDate} has a stop at index ${watch.destinationStopIndex}.`;
    throw new HttpError(404, 'unknown_trip', message);
  }
  if (!backend.config.pushRelayUrl) return;
  const expiresAt = Timestamp.fromMillis(
    Date.parse(progress.arrivalAt) + WATCH_LIFETIME_AFTER_ARRIVAL_MS,
  );
  const storedWatch: StoredWatch = { version: 1, ...watch, progress, expiresAt };
  await getWatches(backend).doc(deviceId).set(storedWatch);
}
