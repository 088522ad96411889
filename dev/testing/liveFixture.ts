import { encodeFeed } from '@/dev/simulator/encodeFeed';
import {
  decodeFeed,
  type FeedEntity,
  type TripUpdate,
  type VehiclePosition,
} from '@/functions/src/realtime/feedMessage';
import { createLiveData, type LiveData } from '@/functions/src/realtime/liveData';
import { buildSnapshot } from '@/functions/src/realtime/snapshot';
import type { ActiveRelease } from '@/functions/src/timetable/ActiveRelease';

import type { TestFeed } from './buildFeed';
import { buildTestRelease } from './buildTestRelease';

/** A Monday. */
export const DATE = '2027-01-11';

interface Realtime {
  tripUpdates?: TripUpdate[];
  vehicles?: VehiclePosition[];
}

/** `time` is an ISO instant, or `HH:mm[:ss]` in Tokyo on `DATE`, where the hours can exceed 23. */
export function toMs(time: string): number {
  if (time.includes('T')) return Date.parse(time);
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return Date.parse(`${DATE}T00:00:00+09:00`) + ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

export function toSeconds(time: string): number {
  return toMs(time) / 1000;
}

/** A row of stops.txt, named after its id. */
export function createStop(id: string, fields: Record<string, string | number> = {}) {
  return { stop_id: id, stop_name: id, stop_lat: 35, stop_lon: 139, ...fields };
}

export async function loadTimetable(
  feed: TestFeed | Buffer,
  serviceDate = DATE,
  networkYaml?: string,
): Promise<ActiveRelease> {
  return (await buildTestRelease(feed, { serviceDate, networkYaml })).active;
}

/** A GTFS Realtime message stamped `time`. */
export function buildMessage(time: string, { tripUpdates = [], vehicles = [] }: Realtime): Buffer {
  const entities = [
    ...tripUpdates.map((tripUpdate) => ({ tripUpdate })),
    ...vehicles.map((vehicle) => ({ vehicle })),
  ].map((entity, index): FeedEntity => ({ id: String(index), ...entity }));
  return encodeFeed({ observedAtMs: toMs(time), entities });
}

/** The live data at `now`, with realtime data that has been through the wire format. */
export function createLive(
  timetable: ActiveRelease,
  { now, observedAt = now, tripUpdates, vehicles }: Realtime & { now: string; observedAt?: string },
): LiveData {
  const toFeed = (realtime: Realtime) => decodeFeed(buildMessage(observedAt, realtime));
  const snapshot = buildSnapshot(timetable, {
    tripUpdates: tripUpdates ? toFeed({ tripUpdates }) : null,
    vehiclePositions: vehicles ? toFeed({ vehicles }) : null,
  });
  return createLiveData(timetable, snapshot, toMs(now));
}
