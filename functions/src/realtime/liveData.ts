import { STALE_AGE_MS } from '@ekimae/contract/live';
import { formatInstant } from '@ekimae/contract/serviceTime';

import { listAdjacentDays } from './matchTrip';
import type { StoredFeeds } from './RealtimeStore';
import { buildSnapshot, type Snapshot } from './snapshot';
import type { RunningState } from './trainRun';
import type { Backend } from '../backend';
import type { ActiveRelease } from '../timetable/ActiveRelease';
import type { ServiceDay } from '../timetable/ServiceDay';

/** Everything that one live response is built from. */
export interface LiveData {
  timetable: ActiveRelease;
  /** The previous, current and next service days. */
  days: ServiceDay[];
  snapshot: Snapshot;
  nowMs: number;
}

const snapshotsByTimetable = new WeakMap<
  ActiveRelease,
  { feeds: StoredFeeds; snapshot: Snapshot }
>();

/** The snapshot is rebuilt only when a feed, the release or the service date has changed. */
export async function loadLiveData({ releases, realtime, clock }: Backend): Promise<LiveData> {
  const [timetable, feeds] = await Promise.all([releases.getActive(), realtime.get()]);
  let cached = snapshotsByTimetable.get(timetable);
  if (cached?.feeds !== feeds) {
    cached = { feeds, snapshot: buildSnapshot(timetable, feeds) };
    snapshotsByTimetable.set(timetable, cached);
  }
  return createLiveData(timetable, cached.snapshot, clock.getNowMs());
}

export function createLiveData(
  timetable: ActiveRelease,
  snapshot: Snapshot,
  nowMs: number,
): LiveData {
  return { timetable, days: listAdjacentDays(timetable, nowMs), snapshot, nowMs };
}

export function isFresh(observedAtMs: number | null, nowMs: number): boolean {
  return observedAtMs !== null && nowMs - observedAtMs <= STALE_AGE_MS;
}

/** A stale prediction keeps its times, but is no longer reported as `live`. */
export function getCurrentState({ snapshot, nowMs }: LiveData, state: RunningState): RunningState {
  return state === 'live' && !isFresh(snapshot.predictedAtMs, nowMs) ? 'scheduled' : state;
}

export function formatObservedAt(observedAtMs: number | null): string | null {
  return observedAtMs === null ? null : formatInstant(observedAtMs);
}
