import type { FeedKind } from '@ekimae/contract/realtimeFeed';

import { formatFeedTime } from '@/functions/src/gtfs/feedTime';
import {
  type Feed,
  type FeedEntity,
  TRIP_RELATIONSHIP,
  type TripDescriptor,
  VEHICLE_STOP_STATUS,
} from '@/functions/src/realtime/feedMessage';
import { listAdjacentDays } from '@/functions/src/realtime/matchTrip';
import type { ActiveRelease } from '@/functions/src/timetable/ActiveRelease';
import type { Trip } from '@/functions/src/timetable/Release';
import type { ServiceDay } from '@/functions/src/timetable/ServiceDay';

import {
  type Disruption,
  getRandomDisruption,
  toDisruption,
  type TripOverride,
} from './disruptions';
import { getAssignments } from './fleet';

/** A trip is in the feed from this long before its start. */
const LOOKAHEAD_SECONDS = 60 * 60;
/** A vehicle is reported at its first and last stops for this long. */
const TERMINUS_DWELL_SECONDS = 2 * 60;
/** For timetables that give one time for both arrival and departure. */
const MIN_DWELL_SECONDS = 20;

interface SimulatedRun {
  trip: Trip;
  day: ServiceDay;
  vehicleId: string;
  disruption: Disruption;
}

/** Both feeds at `nowMs`. The result depends only on the arguments. */
export function simulateFeeds(
  timetable: ActiveRelease,
  nowMs: number,
  overridesByTripId: ReadonlyMap<string, TripOverride> = new Map(),
): Record<FeedKind, Feed> {
  const now = Math.floor(nowMs / 1000);
  const entities: FeedEntity[] = [];
  for (const day of listAdjacentDays(timetable, nowMs)) {
    const daySeconds = now - day.startMs / 1000;
    for (const [trip, { vehicleId }] of getAssignments(day)) {
      if (daySeconds < trip.startSeconds - LOOKAHEAD_SECONDS) continue;
      const override = overridesByTripId.get(trip.id);
      const disruption = override
        ? toDisruption(override)
        : getRandomDisruption(`${day.date} ${trip.id}`, !timetable.isAlightAlertSupported(trip));
      if (daySeconds > trip.endSeconds + disruption.delaySeconds + TERMINUS_DWELL_SECONDS) continue;
      entities.push(simulateRun({ trip, day, vehicleId, disruption }, now));
    }
  }
  const createFeed = (selected: FeedEntity[]) => ({ observedAtMs: now * 1000, entities: selected });
  return {
    tripUpdates: createFeed(entities.map(({ id, tripUpdate }) => ({ id, tripUpdate }))),
    vehiclePositions: createFeed(
      entities.flatMap(({ id, vehicle }) => (vehicle ? { id, vehicle } : [])),
    ),
  };
}

/** `now` and the times in the entity are epoch seconds. */
function simulateRun(run: SimulatedRun, now: number): FeedEntity {
  const id = `${run.day.date}/${run.trip.id}`;
  const trip = describeTrip(run);
  if (run.disruption.isCancelled) {
    const cancelledTrip = { ...trip, scheduleRelationship: TRIP_RELATIONSHIP.CANCELED };
    return { id, tripUpdate: { trip: cancelledTrip } };
  }

  const vehicle = { id: run.vehicleId };
  const stops = predictStops(run);
  const upcomingIndex = stops.findIndex(({ departure }) => departure.time > now);
  const nextIndex = upcomingIndex < 0 ? stops.length - 1 : upcomingIndex;
  const tripUpdate = { trip, vehicle, stopTimeUpdate: stops.slice(Math.max(0, nextIndex - 1)) };
  const { stopId, stopSequence, arrival, departure } = stops[nextIndex]!;
  if (nextIndex === 0 && now < departure.time - TERMINUS_DWELL_SECONDS) return { id, tripUpdate };

  const isIntermediate = nextIndex < stops.length - 1;
  const stoppedFrom = isIntermediate
    ? Math.min(arrival.time, departure.time - MIN_DWELL_SECONDS)
    : arrival.time;
  const { STOPPED_AT, IN_TRANSIT_TO } = VEHICLE_STOP_STATUS;
  const currentStatus = nextIndex === 0 || now >= stoppedFrom ? STOPPED_AT : IN_TRANSIT_TO;
  return {
    id,
    tripUpdate,
    vehicle: {
      trip,
      vehicle,
      stopId,
      currentStopSequence: stopSequence,
      currentStatus,
      timestamp: now,
    },
  };
}

function describeTrip({ trip, day }: SimulatedRun): TripDescriptor {
  return {
    tripId: trip.feedTripId,
    routeId: trip.routeId,
    startDate: day.date.replaceAll('-', ''),
    startTime: formatFeedTime(trip.startSeconds),
  };
}

function predictStops({ trip, day, disruption }: SimulatedRun) {
  return trip
    .getCalls()
    .filter((call) => call.canBoard || call.canAlight)
    .map((call, index) => {
      const delay = Math.max(0, disruption.delaySeconds - index * disruption.recoverySeconds);
      const createEvent = (seconds: number) => ({
        time: day.startMs / 1000 + seconds + delay,
        delay,
      });
      return {
        stopId: call.stopId,
        stopSequence: call.stopSequence,
        arrival: createEvent(call.arrivalSeconds),
        departure: createEvent(call.departureSeconds),
      };
    });
}
