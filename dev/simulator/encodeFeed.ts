import { transit_realtime } from 'gtfs-realtime-bindings';

import type { Feed } from '@/functions/src/realtime/feedMessage';

/** A GTFS Realtime message in protocol buffer format. */
export function encodeFeed({ observedAtMs, entities }: Feed): Buffer {
  const message = {
    header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(observedAtMs / 1000) },
    entity: entities,
  };
  return Buffer.from(transit_realtime.FeedMessage.encode(message).finish());
}
