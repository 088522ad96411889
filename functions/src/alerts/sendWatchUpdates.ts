import { type AlertMessage, hasTrainData, type JourneyProgress } from '@ekimae/contract/alerts';
import { millisecondsInMinute } from 'date-fns/constants';
import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Backend } from '../backend';
import { findWatchProgress, getWatches, type StoredWatch } from './watches';
import { sendToDevice } from '../push/delivery';
import { type LiveData, loadLiveData } from '../realtime/liveData';

const PAGE_SIZE = 100;
/** iOS delivers only a few data-only messages an hour, so smaller changes are not sent. */
const MIN_TIME_CHANGE_MS = millisecondsInMinute;
const ONGOING_PHASES: JourneyProgress['phase'][] = ['noPosition', 'enRoute', 'finalLeg'];
const REPLACED_WATCH_CODES = [GrpcStatus.NOT_FOUND, GrpcStatus.FAILED_PRECONDITION];

/** Tells each device whose journey has changed. A failed message is sent again on the next call. */
export async function sendWatchUpdates(backend: Backend): Promise<void> {
  if (!backend.config.pushRelayUrl) return;
  backend.realtime.invalidate();
  const firstPage = getWatches(backend).limit(PAGE_SIZE);
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    const live = await loadLiveData(backend);
    await Promise.all(docs.map((snapshot) => updateWatch(backend, live, snapshot)));
    if (docs.length < PAGE_SIZE) return;
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
}

async function updateWatch(backend: Backend, live: LiveData, snapshot: QueryDocumentSnapshot) {
  const watch = snapshot.data() as StoredWatch;
  // The phone can replace or delete its watch while the message is being sent.
  const precondition = { lastUpdateTime: snapshot.updateTime };
  try {
    if (watch.expiresAt.toMillis() <= backend.clock.getNowMs()) {
      await snapshot.ref.delete(precondition);
      return;
    }
    const progress = findWatchProgress(live, watch);
    if (!progress || !hasProgressChanged(watch.progress, progress)) return;
    const payload: AlertMessage = { alertId: watch.alertId, progress };
    await sendToDevice(backend, snapshot.id, { type: 'alightAlert', payload });
    await (ONGOING_PHASES.includes(progress.phase)
      ? snapshot.ref.update({ progress }, precondition)
      : snapshot.ref.delete(precondition));
  } catch (error) {
    if (REPLACED_WATCH_CODES.includes((error as { code: GrpcStatus }).code)) return;
    backend.logger.warn(`Updating the alert of device ${snapshot.id} failed`, error);
  }
}

function hasProgressChanged(previous: JourneyProgress, current: JourneyProgress): boolean {
  if (!hasTrainData(current)) return false;
  const hasMoved = (field: 'previousDepartureAt' | 'arrivalAt') =>
    Math.abs(Date.parse(current[field]) - Date.parse(previous[field])) >= MIN_TIME_CHANGE_MS;
  const isBeforeWarning = current.phase === 'enRoute' || current.phase === 'noPosition';
  const hasMovedTime =
    hasMoved('arrivalAt') || (isBeforeWarning && hasMoved('previousDepartureAt'));
  return hasMovedTime || (!isBeforeWarning && current.phase !== previous.phase);
}
