import { type BeaconTrain, getJourneyProgress } from '@ekimae/contract/alerts';
import type { BeaconId } from '@ekimae/contract/beacon';
import type { Trip, TripStop } from '@ekimae/contract/live';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInMinute } from 'date-fns/constants';

import { applyProgress } from './tracking';
import type { AlightAlert, WrongTrain } from '../validation/alertSchema';

export const WAITING_TIMEOUT_MINUTES = 30;
const BOARDING_DURATION_MS = 20_000;
/** Longer than the pause when a scan restarts, and too short to join two passing trains. */
const MAX_CONTACT_GAP_MS = 8_000;
/** A beacon advertises up to 10 times a second, and every change of the alert is persisted. */
const MIN_SIGHTING_INTERVAL_MS = 1_000;
const MAX_POSITION_AGE_MS = 2 * millisecondsInMinute;
const TRIP_END_TOLERANCE_MS = 10 * millisecondsInMinute;

/** It moves in whole minutes, so that its notice is not rescheduled for every advertisement. */
export function getWaitingDeadlineMs({ startedAt, lastBeaconAt }: AlightAlert): number {
  const startedAtMs = Date.parse(startedAt);
  const extensionMs = lastBeaconAt ? Date.parse(lastBeaconAt) - startedAtMs : 0;
  const minuteCount = WAITING_TIMEOUT_MINUTES + Math.ceil(extensionMs / millisecondsInMinute);
  return startedAtMs + minuteCount * millisecondsInMinute;
}

/** The vehicle ids of the supported trains that were heard within the last few seconds. */
export function listVehiclesInRange({ contactsByVehicleId }: AlightAlert, nowMs: number): string[] {
  return Object.entries(contactsByVehicleId)
    .filter(([, contact]) => nowMs - contact.lastHeardAtMs <= MAX_CONTACT_GAP_MS)
    .map(([vehicleId]) => vehicleId);
}

export function applyBeacon(alert: AlightAlert, beaconId: BeaconId, nowMs: number): AlightAlert {
  const train = alert.trains?.find(({ beaconIds }) => beaconIds.includes(beaconId));
  if (!train) return alert;
  const contact = alert.contactsByVehicleId[train.vehicleId];
  const gapMs = contact ? Math.abs(nowMs - contact.lastHeardAtMs) : Infinity;
  if (gapMs < MIN_SIGHTING_INTERVAL_MS) return alert;

  const firstHeardAtMs = contact && gapMs <= MAX_CONTACT_GAP_MS ? contact.firstHeardAtMs : nowMs;
  const updatedAlert = {
    ...alert,
    lastBeaconAt: formatInstant(nowMs),
    contactsByVehicleId: {
      ...alert.contactsByVehicleId,
      [train.vehicleId]: { firstHeardAtMs, lastHeardAtMs: nowMs },
    },
  };
  const isAboard = nowMs - firstHeardAtMs >= BOARDING_DURATION_MS;
  return isAboard && !isTripOver(train.trip, nowMs)
    ? boardTrain(updatedAlert, train, nowMs)
    : updatedAlert;
}

/** A train at its terminus is neither right nor wrong until the feed assigns its next trip. */
function isTripOver({ stops, position }: Trip, nowMs: number): boolean {
  const lastStop = stops.at(-1);
  if (!lastStop || position?.fromStopIndex === stops.length - 1) return true;
  return nowMs > Date.parse(lastStop.expectedArrivalAt) + TRIP_END_TOLERANCE_MS;
}

function boardTrain(
  alert: AlightAlert,
  { vehicleId, trip }: BeaconTrain,
  nowMs: number,
): AlightAlert {
  const isDestination = (stop: TripStop) =>
    stop.stationId === alert.destinationStationId && stop.state !== 'cancelled';
  const destinationStopIndex = trip.stops.findIndex(
    (stop, index) => isDestination(stop) && isStopAhead(trip, stop, index, nowMs),
  );
  const progress = getJourneyProgress(trip, destinationStopIndex);
  if (!progress || trip.state === 'cancelled') {
    const reason = getWrongTrainReason(trip, trip.stops.some(isDestination));
    const otherTrains = alert.wrongTrains.filter((train) => train.vehicleId !== vehicleId);
    return { ...alert, wrongTrains: [...otherTrains, { vehicleId, tripId: trip.tripId, reason }] };
  }
  const boardedAlert: AlightAlert = {
    ...alert,
    state: 'onBoard',
    trains: null,
    contactsByVehicleId: {},
    wrongTrains: [],
    journey: { trip, destinationStopIndex, progress },
  };
  return applyProgress(boardedAlert, progress, nowMs);
}

/** In a tunnel the cached position can be minutes old, so the expected time counts as well. */
function isStopAhead({ position }: Trip, stop: TripStop, index: number, nowMs: number): boolean {
  if (index <= (position?.fromStopIndex ?? 0)) return false;
  const isPositionRecent =
    position !== null && nowMs - Date.parse(position.observedAt) <= MAX_POSITION_AGE_MS;
  return isPositionRecent || Date.parse(stop.expectedArrivalAt) > nowMs;
}

function getWrongTrainReason(trip: Trip, servesDestination: boolean): WrongTrain['reason'] {
  if (trip.state === 'cancelled') return 'cancelled';
  return servesDestination ? 'headingAway' : 'notStopping';
}
