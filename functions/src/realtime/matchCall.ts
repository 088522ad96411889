import { findMinimum } from '@ekimae/contract/collections';

import type { StopTimeUpdate } from './feedMessage';
import type { TripInstance } from './trainRun';

export interface CallReference {
  stopId?: string;
  stopSequence?: number;
  /** Chooses between the calls of a trip that visits the station twice. */
  timeMs?: number;
}

export function toCallReference(update: StopTimeUpdate): CallReference {
  const time = update.departure?.time || update.arrival?.time;
  return {
    stopId: update.stopId || undefined,
    stopSequence: update.stopSequence,
    timeMs: time ? time * 1000 : undefined,
  };
}

/**
 * The index of the call that `reference` names, preferring calls from `startIndex` on. A `stopId`
 * names any call at its station, which allows a change of platform, and overrules `stopSequence`.
 */
export function findCallIndex(
  { calls, day }: TripInstance,
  { stopId, stopSequence, timeMs }: CallReference,
  startIndex = 0,
): number | undefined {
  const sequenceIndex = calls.findIndex((call) => call.stopSequence === stopSequence);
  if (stopId === undefined) return sequenceIndex >= 0 ? sequenceIndex : undefined;

  const stationId = day.release.getStop(stopId)?.stationId;
  const stationIndexes = [...calls.keys()].filter((index) => calls[index]!.stationId === stationId);
  if (stationIndexes.includes(sequenceIndex)) return sequenceIndex;

  const laterIndexes = stationIndexes.filter((index) => index >= startIndex);
  const indexes = laterIndexes.length > 0 ? laterIndexes : stationIndexes;
  if (timeMs === undefined) return indexes[0];
  return findMinimum(indexes, (index) =>
    Math.abs(day.startMs + calls[index]!.departureSeconds * 1000 - timeMs),
  );
}
