import { findMinimum, groupBy } from '@ekimae/contract/collections';
import type { PositionsResponse, Trip } from '@ekimae/contract/live';
import type { Direction } from '@ekimae/contract/primitives';
import { formatInstant } from '@ekimae/contract/serviceTime';

import { formatObservedAt, getCurrentState, type LiveData } from './liveData';
import { getRunDistanceMs } from './matchTrip';
import {
  createRun,
  getDestination,
  getRunKey,
  isServed,
  type RunningState,
  type TrainRun,
} from './trainRun';
import type { ServiceDay } from '../timetable/ServiceDay';

export interface VehicleTrip {
  vehicleId: string;
  tripId: string;
  serviceDate: string;
  lineId: string;
  direction: Direction;
}

/** Without `serviceDate`, the run nearest to now. */
export function findTrip(live: LiveData, tripId: string, serviceDate?: string): Trip | null {
  const days = serviceDate ? [live.timetable.getServiceDay(serviceDate)] : live.days;
  const runs = days.flatMap((day) => findRun(live, day, tripId) ?? []);
  const run = findMinimum(runs, (other) => getRunDistanceMs(other, live.nowMs));
  return run && !run.isDeleted ? describeTrip(live, run) : null;
}

export function listPositions({ snapshot }: LiveData, lineId: string): PositionsResponse {
  return {
    observedAt: formatObservedAt(snapshot.locatedAtMs),
    positions: [...snapshot.positions.values()].filter((position) => position.lineId === lineId),
  };
}

/** For each vehicle in the feeds, the trip that it is running, or else its next one. */
export function listVehicleTrips({ snapshot, nowMs }: LiveData): VehicleTrip[] {
  const runs = [...snapshot.runs.values()].filter((run) => run.stops.some(isServed));
  const getEndMs = (run: TrainRun) => run.stops.findLast(isServed)!.expectedArrivalMs;
  const hasEnded = (run: TrainRun) => {
    const position = snapshot.positions.get(getRunKey(run.day.date, run.trip.id));
    return position
      ? position.fromStopIndex === run.stops.findLastIndex(isServed)
      : getEndMs(run) < nowMs;
  };

  return [...groupBy(runs, (run) => run.vehicleId)].flatMap(([vehicleId, vehicleRuns]) => {
    const run = findMinimum(
      vehicleRuns.filter((other) => !hasEnded(other)),
      getEndMs,
    );
    if (vehicleId === null || !run) return [];
    const { id: tripId, lineId, direction } = run.trip;
    return { vehicleId, tripId, serviceDate: run.day.date, lineId, direction };
  });
}

function findRun({ snapshot }: LiveData, day: ServiceDay, tripId: string): TrainRun | undefined {
  const run = snapshot.runs.get(getRunKey(day.date, tripId));
  const trip = day.getTrip(tripId);
  return run ?? (trip && createRun({ trip, day, calls: trip.getCalls() }));
}

function describeTrip(live: LiveData, run: TrainRun): Trip {
  const { trip, day, stops } = run;
  const { predictedAtMs, locatedAtMs, positions } = live.snapshot;
  return {
    observedAt: formatObservedAt(predictedAtMs ?? locatedAtMs),
    tripId: trip.id,
    serviceDate: day.date,
    lineId: trip.lineId,
    direction: trip.direction,
    trainType: trip.trainType,
    destination: getDestination(run),
    cars: trip.cars,
    state: getCurrentState(live, getRunState(run)),
    stops: stops.map((stop) => ({
      stationId: stop.call.stationId,
      platform: stop.platform,
      scheduledArrivalAt: formatInstant(stop.scheduledArrivalMs),
      expectedArrivalAt: formatInstant(stop.expectedArrivalMs),
      scheduledDepartureAt: formatInstant(stop.scheduledDepartureMs),
      expectedDepartureAt: formatInstant(stop.expectedDepartureMs),
      state: getCurrentState(live, stop.state),
    })),
    position: positions.get(getRunKey(day.date, trip.id)) ?? null,
  };
}

function getRunState({ stops }: TrainRun): RunningState {
  if (!stops.some(isServed)) return 'cancelled';
  return stops.some(({ state }) => state === 'live') ? 'live' : 'scheduled';
}
