import {
  getJourneyProgress,
  hasTrainData,
  isDisruptedPhase,
  type JourneyProgress,
} from '@ekimae/contract/alerts';
import type { Trip } from '@ekimae/contract/live';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { AlightAlert } from '../validation/alertSchema';

/**
 * Feeds drop a train when its trip ends, so the arrival itself may never be reported. These are how
 * long after the expected arrival a feed without the train is taken to mean that it has arrived.
 */
const DROPPED_AFTER_WARNING_MS = 2 * millisecondsInMinute;
const DROPPED_BEFORE_WARNING_MS = 15 * millisecondsInMinute;

/** After this, a rider who opens the app has left the station, and a warning would be noise. */
const MAX_WARNING_LATENESS_MS = 10 * millisecondsInMinute;

/** Long enough to outlast a train held in a tunnel, with no data at all. */
const JOURNEY_EXPIRY_MS = 3 * millisecondsInHour;

export function isJourneyExpired({ journey }: AlightAlert, nowMs: number): boolean {
  return journey !== null && nowMs > Date.parse(journey.progress.arrivalAt) + JOURNEY_EXPIRY_MS;
}

export function applyTrip(alert: AlightAlert, trip: Trip, nowMs: number): AlightAlert {
  const { journey } = alert;
  const isBoardedTrip =
    journey?.trip.tripId === trip.tripId &&
    journey.trip.serviceDate === trip.serviceDate &&
    trip.stops[journey.destinationStopIndex]?.stationId === alert.destinationStationId;
  if (!isBoardedTrip || getObservedAtMs(trip) < getObservedAtMs(journey.trip)) return alert;
  const progress = getJourneyProgress(trip, journey.destinationStopIndex);
  if (!progress) return alert;
  const displayedTrip = hasTrainData(progress) ? trip : journey.trip;
  return applyProgress({ ...alert, journey: { ...journey, trip: displayedTrip } }, progress, nowMs);
}

export function applyProgress(
  alert: AlightAlert,
  reported: JourneyProgress,
  nowMs: number,
): AlightAlert {
  const { journey } = alert;
  if (!journey || getObservedAtMs(reported) < getObservedAtMs(journey.progress)) return alert;
  // A train that is missing from the feed reverts to its timetable. Its last known delay is better.
  const progress = hasTrainData(reported)
    ? reported
    : { ...journey.progress, observedAt: reported.observedAt, phase: reported.phase };
  return applyPhase({ ...alert, journey: { ...journey, progress } }, progress, nowMs);
}

function applyPhase(alert: AlightAlert, progress: JourneyProgress, nowMs: number): AlightAlert {
  const { phase } = progress;
  const arrivalAtMs = Date.parse(progress.arrivalAt);
  if (isDisruptedPhase(phase)) return { ...alert, state: 'failed', failure: phase };
  switch (phase) {
    case 'enRoute':
      return alert;
    case 'finalLeg':
      return { ...alert, state: 'approaching', warning: phase };
    case 'atDestination':
    case 'pastDestination': {
      const isWarningUseful = nowMs - arrivalAtMs <= MAX_WARNING_LATENESS_MS;
      const warning = alert.warning ?? (isWarningUseful ? phase : null);
      return { ...alert, state: 'done', warning };
    }
    case 'noPosition': {
      const toleranceMs = alert.warning ? DROPPED_AFTER_WARNING_MS : DROPPED_BEFORE_WARNING_MS;
      const hasArrived = getObservedAtMs(progress) >= arrivalAtMs + toleranceMs;
      return hasArrived ? { ...alert, state: 'done' } : alert;
    }
  }
}

function getObservedAtMs({ observedAt }: { observedAt: string | null }): number {
  return observedAt ? Date.parse(observedAt) : 0;
}
