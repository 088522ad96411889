import { FeedError } from './FeedError';
import { type Feed, type FeedEntity, parseStartDate, type VehiclePosition } from './feedMessage';
import { type MatchContext, matchTrip } from './matchTrip';
import { createRun, getRunKey, type TrainRun } from './trainRun';
import { resolveTripUpdate } from './tripUpdates';
import type { ActiveRelease } from '../timetable/ActiveRelease';

export interface EntityMatch {
  entity: FeedEntity;
  run: TrainRun;
}

export interface ResolvedFeed {
  /** By run key. */
  matches: Map<string, EntityMatch>;
  /** One for each entity that does not fit the timetable. */
  skipReasons: string[];
}

export function resolveTripUpdates(timetable: ActiveRelease, feed: Feed | null): ResolvedFeed {
  return resolveEntities(timetable, feed, (context, { tripUpdate }) =>
    resolveTripUpdate(context, tripUpdate!),
  );
}

/** A vehicle's run is the one in `tripUpdates` where there is one, and else the timetabled one. */
export function resolveVehicles(
  timetable: ActiveRelease,
  feed: Feed | null,
  tripUpdates: ResolvedFeed,
): ResolvedFeed {
  return resolveEntities(timetable, feed, (context, { vehicle }) =>
    findVehicleRun(context, vehicle!, tripUpdates),
  );
}

function findVehicleRun(
  context: MatchContext,
  { trip = {} }: VehiclePosition,
  { matches }: ResolvedFeed,
): TrainRun {
  if (trip.tripId && context.timetable.release.getTripsByFeedId(trip.tripId).length === 0) {
    const addedRun = [...matches.values()].find(({ run }) => run.trip.id === trip.tripId)?.run;
    if (addedRun) return addedRun;
  }
  const instance = matchTrip(context, trip, { isRunningData: true });
  return matches.get(getRunKey(instance.day.date, instance.trip.id))?.run ?? createRun(instance);
}

function resolveEntities(
  timetable: ActiveRelease,
  feed: Feed | null,
  resolveRun: (context: MatchContext, entity: FeedEntity) => TrainRun,
): ResolvedFeed {
  const resolved: ResolvedFeed = { matches: new Map(), skipReasons: [] };
  if (!feed) return resolved;
  for (const entity of feed.entities) {
    const descriptor = (entity.tripUpdate ?? entity.vehicle)?.trip;
    try {
      const run = resolveRun({ timetable, observedAtMs: feed.observedAtMs }, entity);
      const key = getRunKey(run.day.date, run.trip.id);
      // Of two entities for one run, the one that states the run's date wins.
      const isDateStated = parseStartDate(descriptor?.startDate) === run.day.date;
      if (isDateStated || !resolved.matches.has(key)) resolved.matches.set(key, { entity, run });
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      resolved.skipReasons.push(`Trip "${descriptor?.tripId ?? entity.id}": ${error.message}.`);
    }
  }
  return resolved;
}
