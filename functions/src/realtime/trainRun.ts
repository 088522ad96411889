import type { Departure } from '@ekimae/contract/live';

import type { Call, Trip } from '../timetable/Release';
import type { ServiceDay } from '../timetable/ServiceDay';

export type RunningState = Departure['state'];

export type TripSummary = Pick<
  Trip,
  'id' | 'lineId' | 'direction' | 'trainType' | 'cars' | 'destination'
>;

/** A trip on one service date: from the timetable, or added by the realtime feed. */
export interface TripInstance {
  trip: TripSummary;
  day: ServiceDay;
  calls: Call[];
}

export interface RunStop {
  call: Call;
  platform: string | null;
  scheduledArrivalMs: number;
  scheduledDepartureMs: number;
  expectedArrivalMs: number;
  expectedDepartureMs: number;
  state: RunningState;
}

/** A trip instance with its realtime data applied. */
export interface TrainRun extends TripInstance {
  /** The calls at which passengers can board or alight. */
  stops: RunStop[];
  vehicleId: string | null;
  /** The feed has withdrawn the trip, and riders are not to see it. */
  isDeleted: boolean;
}

export function getRunKey(serviceDate: string, tripId: string): string {
  return `${serviceDate} ${tripId}`;
}

export function createScheduledStop(call: Call, day: ServiceDay): RunStop {
  const arrivalMs = day.startMs + call.arrivalSeconds * 1000;
  const departureMs = day.startMs + call.departureSeconds * 1000;
  return {
    call,
    platform: call.platform,
    scheduledArrivalMs: arrivalMs,
    scheduledDepartureMs: departureMs,
    expectedArrivalMs: arrivalMs,
    expectedDepartureMs: departureMs,
    state: 'scheduled',
  };
}

/** `stops` has one element for each of the instance's calls, and defaults to the timetable. */
export function createRun(
  instance: TripInstance,
  stops = instance.calls.map((call) => createScheduledStop(call, instance.day)),
): TrainRun {
  return {
    ...instance,
    stops: stops.filter(({ call }) => call.canBoard || call.canAlight),
    vehicleId: null,
    isDeleted: false,
  };
}

export function isServed(stop: { state: RunningState }): boolean {
  return stop.state !== 'cancelled';
}

/** The station where a train ends short of its timetabled last stop, if it does. */
export function findCurtailedDestination({ stops, day }: TrainRun): string | undefined {
  const lastServedStop = stops.findLast(isServed);
  if (!lastServedStop || lastServedStop === stops.at(-1)) return undefined;
  return day.release.getStation(lastServedStop.call.stationId)?.name;
}

export function getDestination(run: TrainRun): string {
  return findCurtailedDestination(run) ?? run.trip.destination;
}

/** Whole minutes, rounded down. 0 for an early train. */
export function getDelayMin(scheduledMs: number, expectedMs: number): number {
  return Math.max(0, Math.floor((expectedMs - scheduledMs) / 60_000));
}
