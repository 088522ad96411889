import { dateSchema } from '@ekimae/contract/primitives';
import { MAX_MESSAGE_BYTES } from '@ekimae/contract/realtimeFeed';
import { transit_realtime } from 'gtfs-realtime-bindings';

import { FeedError } from './FeedError';

const { FeedHeader, FeedMessage } = transit_realtime;

/** The bindings predate `DELETED` and `NEW`, and decode them as plain numbers. */
export const TRIP_RELATIONSHIP = {
  ...transit_realtime.TripDescriptor.ScheduleRelationship,
  DELETED: 7,
  NEW: 8,
};
export const STOP_RELATIONSHIP = transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
export const VEHICLE_STOP_STATUS = transit_realtime.VehiclePosition.VehicleStopStatus;

// The fields of GTFS Realtime that are used. An absent field is undefined, where the bindings'
// own classes would read it as 0 or ''. Times are epoch seconds, and delays are seconds.

export interface TripDescriptor {
  tripId?: string;
  routeId?: string;
  directionId?: number;
  startTime?: string;
  startDate?: string;
  scheduleRelationship?: number;
}

export interface StopTimeEvent {
  time?: number;
  delay?: number;
}

export interface StopTimeUpdate {
  stopSequence?: number;
  stopId?: string;
  arrival?: StopTimeEvent;
  departure?: StopTimeEvent;
  scheduleRelationship?: number;
  stopTimeProperties?: { assignedStopId?: string };
}

export interface TripUpdate {
  trip: TripDescriptor;
  vehicle?: { id?: string };
  stopTimeUpdate?: StopTimeUpdate[];
  delay?: number;
  tripProperties?: { tripId?: string; startDate?: string; startTime?: string };
}

export interface VehiclePosition {
  trip?: TripDescriptor;
  vehicle?: { id?: string };
  currentStopSequence?: number;
  stopId?: string;
  currentStatus?: number;
  timestamp?: number;
}

export interface FeedEntity {
  id: string;
  isDeleted?: boolean;
  tripUpdate?: TripUpdate;
  vehicle?: VehiclePosition;
}

export interface Feed {
  /** The header's timestamp. */
  observedAtMs: number;
  entities: FeedEntity[];
}

interface DecodedMessage {
  header: { timestamp?: number; incrementality?: number };
  entity?: FeedEntity[];
}

/** Throws a `FeedError` unless `bytes` is a complete, timestamped, full-dataset message. */
export function decodeFeed(bytes: Uint8Array): Feed {
  const { header, entity = [] } = decodeMessage(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new FeedError('unsupported', 'The message is DIFFERENTIAL; expected FULL_DATASET.');
  }
  if (!header.timestamp) throw new FeedError('malformed', 'The message has no header.timestamp.');
  return {
    observedAtMs: header.timestamp * 1000,
    entities: entity.filter(({ isDeleted }) => !isDeleted),
  };
}

function decodeMessage(bytes: Uint8Array): DecodedMessage {
  if (bytes.length === 0) throw new FeedError('empty', 'The message has 0 bytes.');
  if (bytes.length > MAX_MESSAGE_BYTES) throw createSizeError();
  try {
    return FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number }) as DecodedMessage;
  } catch (error) {
    throw new FeedError(
      'malformed',
      `The ${bytes.length} bytes are truncated or not GTFS Realtime (${(error as Error).message}).`,
    );
  }
}

export function createSizeError(): FeedError {
  return new FeedError('too_large', `The message exceeds the limit of ${MAX_MESSAGE_BYTES} bytes.`);
}

/** `YYYYMMDD` as `YYYY-MM-DD`. A malformed value counts as absent. */
export function parseStartDate(text: string | undefined): string | undefined {
  return dateSchema.safeParse(text?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')).data;
}
