import {
  findCurtailedDestination,
  isServed,
  type RunningState,
  type TrainRun,
  type TripSummary,
} from './trainRun';
import type { ScheduledDeparture } from '../timetable/Release';
import type { ServiceDay } from '../timetable/ServiceDay';

/** A departure that a board may list. */
export interface DepartureCandidate {
  stationId: string;
  trip: TripSummary;
  serviceDate: string;
  platform: string | null;
  destination: string;
  scheduledMs: number;
  expectedMs: number;
  state: RunningState;
  /** The train is known to be beyond this stop, whatever `expectedMs` says. */
  isPassed: boolean;
}

export function toCandidate(
  stationId: string,
  day: ServiceDay,
  { trip, platform, destination, departureSeconds }: ScheduledDeparture,
): DepartureCandidate {
  const scheduledMs = day.startMs + departureSeconds * 1000;
  return {
    stationId,
    trip,
    serviceDate: day.date,
    platform,
    destination,
    scheduledMs,
    expectedMs: scheduledMs,
    state: 'scheduled',
    isPassed: false,
  };
}

export function listRunDepartures(run: TrainRun, passedStopCount: number): DepartureCandidate[] {
  const curtailedDestination = findCurtailedDestination(run);
  const lastServedIndex = run.stops.findLastIndex(isServed);
  return run.stops.flatMap((stop, index) => {
    const { call } = stop;
    if (!call.isTimed || !call.canBoard || call === run.calls.at(-1)) return [];
    // A curtailed train arrives at its last served stop, and does not depart from it.
    const isCancelled = !isServed(stop) || (!!curtailedDestination && index === lastServedIndex);
    return {
      stationId: call.stationId,
      trip: run.trip,
      serviceDate: run.day.date,
      platform: stop.platform,
      destination: isCancelled ? call.destination : (curtailedDestination ?? call.destination),
      scheduledMs: stop.scheduledDepartureMs,
      expectedMs: isCancelled ? stop.scheduledDepartureMs : stop.expectedDepartureMs,
      state: isCancelled ? 'cancelled' : stop.state,
      isPassed: index < passedStopCount,
    };
  });
}
