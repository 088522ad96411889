import { z } from 'zod';

import { beaconIdSchema } from './beacon';
import { type Trip, tripSchema } from './live';
import { dateSchema, instantSchema } from './primitives';

export const beaconTrainSchema = z.object({
  vehicleId: z.string(),
  /** A train can carry several beacons, such as one in each car. */
  beaconIds: z.array(beaconIdSchema),
  /** The trip that the train runs now, else its next one. */
  trip: tripSchema,
});
export type BeaconTrain = z.infer<typeof beaconTrainSchema>;

/** `GET /v1/lines/{id}/beacon-trains` */
export const beaconTrainsResponseSchema = z.object({ trains: z.array(beaconTrainSchema) });
export type BeaconTrainsResponse = z.infer<typeof beaconTrainsResponseSchema>;

/** The body of `PUT /v1/device/alert-watch`. */
export const alertWatchSchema = z.object({
  alertId: z.guid(),
  tripId: z.string().min(1).max(500),
  serviceDate: dateSchema,
  destinationStopIndex: z.int().min(1),
});
export type AlertWatch = z.infer<typeof alertWatchSchema>;

const DISRUPTED_PHASES = ['trainCancelled', 'endsEarly', 'stopSkipped'] as const;
type DisruptedPhase = (typeof DISRUPTED_PHASES)[number];

/** Where a trip is in relation to one rider's destination. */
export const journeyProgressSchema = z.object({
  observedAt: instantSchema.nullable(),
  /** `finalLeg`: the train has left its last stop before the destination. */
  phase: z
    .enum([
      'noPosition',
      'enRoute',
      'finalLeg',
      'atDestination',
      'pastDestination',
      ...DISRUPTED_PHASES,
    ])
    .catch('noPosition'),
  /** False when the times may be those of the timetable. */
  isLive: z.boolean(),
  previousStopIndex: z.number(),
  previousDepartureAt: instantSchema,
  arrivalAt: instantSchema,
});
export type JourneyProgress = z.infer<typeof journeyProgressSchema>;
type JourneyPhase = JourneyProgress['phase'];

/** The payload of the data-only message that the server sends about a watched trip. */
export const alertMessageSchema = z.object({ alertId: z.guid(), progress: journeyProgressSchema });
export type AlertMessage = z.infer<typeof alertMessageSchema>;

export function isDisruptedPhase(phase: string): phase is DisruptedPhase {
  return DISRUPTED_PHASES.some((disruptedPhase) => disruptedPhase === phase);
}

/** False for a train that is missing from the feed, whose times revert to the timetable. */
export function hasTrainData({ phase, isLive }: JourneyProgress): boolean {
  return isLive || phase !== 'noPosition';
}

/** Returns null if `trip` has no stop at `destinationStopIndex`, or none before it. */
export function getJourneyProgress(
  trip: Trip,
  destinationStopIndex: number,
): JourneyProgress | null {
  const lastServedIndex = trip.stops
    .slice(0, destinationStopIndex)
    .findLastIndex((stop) => stop.state !== 'cancelled');
  const previousStopIndex = Math.max(lastServedIndex, 0);
  const previousStop = trip.stops[previousStopIndex];
  const destinationStop = trip.stops[destinationStopIndex];
  if (!previousStop || !destinationStop || destinationStopIndex === 0) return null;
  return {
    observedAt: trip.observedAt,
    phase: getJourneyPhase(trip, previousStopIndex, destinationStopIndex),
    isLive: destinationStop.state === 'live',
    previousStopIndex,
    previousDepartureAt: previousStop.expectedDepartureAt,
    arrivalAt: destinationStop.expectedArrivalAt,
  };
}

function getJourneyPhase(
  { state, stops, position }: Trip,
  previousStopIndex: number,
  destinationStopIndex: number,
): JourneyPhase {
  if (state === 'cancelled') return 'trainCancelled';
  if (stops[destinationStopIndex]?.state === 'cancelled') {
    const hasLaterStop = stops
      .slice(destinationStopIndex)
      .some((stop) => stop.state !== 'cancelled');
    return hasLaterStop ? 'stopSkipped' : 'endsEarly';
  }
  if (!position) return 'noPosition';
  // Half a stop stands for the run after a stop, which makes positions comparable with indexes.
  const locationIndex = position.fromStopIndex + (position.toStationId === null ? 0 : 0.5);
  if (locationIndex > destinationStopIndex) return 'pastDestination';
  if (locationIndex === destinationStopIndex) return 'atDestination';
  return locationIndex > previousStopIndex ? 'finalLeg' : 'enRoute';
}
