import type { TrainPosition } from '@ekimae/contract/live';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInMinute } from 'date-fns/constants';

import { VEHICLE_STOP_STATUS, type VehiclePosition } from './feedMessage';
import { findCallIndex } from './matchCall';
import { getDelayMin, getDestination, isServed, type RunStop, type TrainRun } from './trainRun';

/** How long a train with no reported stop is shown at its first and last stops. */
const TERMINUS_DWELL_MS = 2 * millisecondsInMinute;
/** A vehicle that is reported in transit has not arrived, however late it is. */
const MAX_TRANSIT_PROGRESS = 0.95;

/** Where a train is, as indexes into its run's `stops`. */
export interface Location {
  fromIndex: number;
  /** Null while it stands at `fromIndex`. */
  toIndex: number | null;
  observedAtMs: number;
}

/** Null unless `vehicle` names a stop of the run. */
export function locateVehicle(
  run: TrainRun,
  { stopId, currentStopSequence, currentStatus }: VehiclePosition,
  observedAtMs: number,
): Location | null {
  const callIndex = findCallIndex(run, {
    stopId: stopId || undefined,
    stopSequence: currentStopSequence,
    timeMs: observedAtMs,
  });
  if (callIndex === undefined) return null;
  // The reported call can be one that the train passes or skips.
  const remainingCalls = new Set(run.calls.slice(callIndex));
  const toIndex = run.stops.findIndex((stop) => isServed(stop) && remainingCalls.has(stop.call));
  if (toIndex < 0) return null;

  const fromIndex = findPreviousServedIndex(run.stops, toIndex);
  const isAtStop = run.stops[toIndex]!.call === run.calls[callIndex];
  if (fromIndex < 0 || (isAtStop && currentStatus === VEHICLE_STOP_STATUS.STOPPED_AT)) {
    return { fromIndex: toIndex, toIndex: null, observedAtMs };
  }
  return { fromIndex, toIndex, observedAtMs };
}

/**
 * Where the run's predictions put the train at `observedAtMs`. Null if it is not under way, except
 * that a train with a reporting vehicle stands at its first stop until it leaves.
 */
export function locateByPredictions(
  run: TrainRun,
  observedAtMs: number,
  hasVehicle: boolean,
): Location | null {
  if (!run.stops.some(isPredicted)) return null;
  const stops = estimateStops(run.stops);
  const startMs = stops.find(isServed)!.expectedDepartureMs - TERMINUS_DWELL_MS;
  const endMs = stops.findLast(isServed)!.expectedArrivalMs + TERMINUS_DWELL_MS;
  if ((observedAtMs < startMs && !hasVehicle) || observedAtMs > endMs) return null;

  const lastIndex = stops.findLastIndex(isServed);
  const toIndex = stops.findIndex(
    (stop, index) =>
      isServed(stop) && (index === lastIndex || stop.expectedDepartureMs > observedAtMs),
  );
  const fromIndex = findPreviousServedIndex(stops, toIndex);
  if (fromIndex < 0 || stops[toIndex]!.expectedArrivalMs <= observedAtMs) {
    return { fromIndex: toIndex, toIndex: null, observedAtMs };
  }
  return { fromIndex, toIndex, observedAtMs };
}

export function describePosition(run: TrainRun, location: Location): TrainPosition {
  const { fromIndex, toIndex, observedAtMs } = location;
  const stops = estimateStops(run.stops);
  const from = stops[fromIndex]!;
  const to = toIndex === null ? null : stops[toIndex]!;
  return {
    trainId: run.trip.id,
    serviceDate: run.day.date,
    vehicleId: run.vehicleId,
    lineId: run.trip.lineId,
    direction: run.trip.direction,
    fromStationId: from.call.stationId,
    toStationId: to?.call.stationId ?? null,
    fromStopIndex: fromIndex,
    progress: to ? getProgress(from, to, observedAtMs) : 0,
    trainType: run.trip.trainType,
    destination: getDestination(run),
    delayMin: getLocationDelayMin(stops, location),
    observedAt: formatInstant(observedAtMs),
  };
}

function isPredicted(stop: RunStop): boolean {
  return stop.state === 'live';
}

function findPreviousServedIndex(stops: RunStop[], index: number): number {
  return stops.slice(0, index).findLastIndex(isServed);
}

/** Feeds drop the stops that a train has passed, so those take the nearest predicted delay. */
function estimateStops(stops: RunStop[]): RunStop[] {
  const firstPredicted = stops.find(isPredicted);
  if (!firstPredicted) return stops;
  let delayMs = firstPredicted.expectedArrivalMs - firstPredicted.scheduledArrivalMs;
  return stops.map((stop) => {
    if (isPredicted(stop)) {
      delayMs = stop.expectedDepartureMs - stop.scheduledDepartureMs;
      return stop;
    }
    return {
      ...stop,
      expectedArrivalMs: stop.scheduledArrivalMs + delayMs,
      expectedDepartureMs: stop.scheduledDepartureMs + delayMs,
    };
  });
}

function getProgress(from: RunStop, to: RunStop, observedAtMs: number): number {
  const durationMs = Math.max(1, to.expectedArrivalMs - from.expectedDepartureMs);
  const progress = (observedAtMs - from.expectedDepartureMs) / durationMs;
  return Number(Math.min(MAX_TRANSIT_PROGRESS, Math.max(0, progress)).toFixed(2));
}

/** The delay of the train's next arrival or departure, which cannot be before the observation. */
function getLocationDelayMin(stops: RunStop[], { fromIndex, toIndex, observedAtMs }: Location) {
  const stop = stops[toIndex ?? fromIndex]!;
  if (toIndex !== null) {
    return getDelayMin(stop.scheduledArrivalMs, Math.max(stop.expectedArrivalMs, observedAtMs));
  }
  if (stop === stops.findLast(isServed)) {
    return getDelayMin(stop.scheduledArrivalMs, stop.expectedArrivalMs);
  }
  return getDelayMin(stop.scheduledDepartureMs, Math.max(stop.expectedDepartureMs, observedAtMs));
}
