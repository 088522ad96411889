import {
  type AcceptedIngest,
  type FailedIngest,
  FEED_KINDS,
  type FeedKind,
  type IngestResult,
} from '@ekimae/contract/realtimeFeed';
import { formatInstant } from '@ekimae/contract/serviceTime';

import { FeedError } from './FeedError';
import { decodeFeed, type Feed, type FeedEntity } from './feedMessage';
import { recordResult } from './health';
import { listAdjacentDays } from './matchTrip';
import { type ResolvedFeed, resolveTripUpdates, resolveVehicles } from './resolveFeed';
import type { Backend } from '../backend';
import type { ActiveRelease } from '../timetable/ActiveRelease';

const MAX_CLOCK_LEAD_MS = 60_000;
const MAX_REPORTED_SKIP_COUNT = 5;
const MAX_SKIP_REASON_LENGTH = 300;

/**
 * Stores a posted or downloaded message, and records each kind's result in the feed health. A
 * message that fails changes nothing, so the stored one ages. Without `kinds`, the kinds are those
 * that the message contains.
 */
export async function ingestMessage(
  backend: Backend,
  readMessage: () => Promise<Uint8Array> | Uint8Array,
  kinds?: FeedKind[],
): Promise<IngestResult[]> {
  let feed: Feed;
  try {
    feed = decodeFeed(await readMessage());
  } catch (error) {
    const failure = toFailure(error);
    return Promise.all(
      (kinds ?? ['tripUpdates' as const]).map((kind) =>
        recordResult(backend, { kind, ...failure }),
      ),
    );
  }

  const results: IngestResult[] = [];
  for (const kind of kinds ?? detectKinds(feed)) {
    const result = await storeFeed(backend, kind, selectKind(feed, kind)).catch(toFailure);
    results.push(await recordResult(backend, { kind, ...result }));
  }
  return results;
}

function toFailure(error: unknown): FailedIngest {
  if (!(error instanceof FeedError)) throw error;
  return { outcome: 'rejected', code: error.code, message: error.message };
}

function detectKinds(feed: Feed): FeedKind[] {
  const kinds = FEED_KINDS.filter((kind) => selectKind(feed, kind).entities.length > 0);
  return kinds.length > 0 ? kinds : ['tripUpdates'];
}

/** One entity can hold both kinds. A vehicle that is not on a trip is of no use. */
function selectKind({ observedAtMs, entities }: Feed, kind: FeedKind): Feed {
  const selected = entities.flatMap(({ id, tripUpdate, vehicle }): FeedEntity[] => {
    if (kind === 'tripUpdates') return tripUpdate ? [{ id, tripUpdate }] : [];
    return vehicle?.trip ? [{ id, vehicle }] : [];
  });
  return { observedAtMs, entities: selected };
}

async function storeFeed(
  backend: Backend,
  kind: FeedKind,
  feed: Feed,
): Promise<AcceptedIngest | FailedIngest> {
  checkTimestamp(feed, backend.clock.getNowMs());
  const timetable = await backend.releases.findActive();
  if (!timetable) throw new FeedError('no_timetable', 'No timetable has been imported yet.');
  const observedAt = formatInstant(feed.observedAtMs);
  if (feed.entities.length === 0 && isAnyTrainRunning(timetable, feed.observedAtMs)) {
    throw new FeedError('empty', `The message has no ${kind}, but trains run at ${observedAt}.`);
  }

  const resolved = await resolveFeed(backend, timetable, kind, feed);
  const entities = [...resolved.matches.values()].map(({ entity }) => entity);
  const skippedCount = resolved.skipReasons.length;
  const skipReasons = resolved.skipReasons
    .slice(0, MAX_REPORTED_SKIP_COUNT)
    .map((reason) => reason.slice(0, MAX_SKIP_REASON_LENGTH));
  if (entities.length === 0 && skippedCount > 0) {
    const problem = `None of the ${skippedCount} trips fits the active timetable.`;
    throw new FeedError('timetable_mismatch', `${problem} ${skipReasons[0]}`);
  }

  if (!(await backend.realtime.save(kind, { observedAtMs: feed.observedAtMs, entities }))) {
    const message = `The message is stamped ${observedAt}, before the stored one.`;
    return { outcome: 'ignored', code: 'outdated', message };
  }
  return {
    outcome: 'accepted',
    observedAt,
    matchedCount: entities.length,
    skippedCount,
    skipReasons,
  };
}

function checkTimestamp({ observedAtMs }: Feed, nowMs: number): void {
  if (observedAtMs - nowMs <= MAX_CLOCK_LEAD_MS) return;
  const leadSeconds = Math.ceil((observedAtMs - nowMs) / 1000);
  throw new FeedError(
    'future_timestamp',
    `header.timestamp is ${leadSeconds} s in the future; the limit is ${MAX_CLOCK_LEAD_MS / 1000} s.`,
  );
}

function isAnyTrainRunning(timetable: ActiveRelease, instantMs: number): boolean {
  return listAdjacentDays(timetable, instantMs).some((day) => {
    const seconds = (instantMs - day.startMs) / 1000;
    return day.listTrips().some((trip) => trip.startSeconds < seconds && seconds < trip.endSeconds);
  });
}

async function resolveFeed(
  { realtime }: Backend,
  timetable: ActiveRelease,
  kind: FeedKind,
  feed: Feed,
): Promise<ResolvedFeed> {
  if (kind === 'tripUpdates') return resolveTripUpdates(timetable, feed);
  // Only the trip updates describe the added trips that a vehicle can be on.
  const { tripUpdates } = await realtime.get();
  return resolveVehicles(timetable, feed, resolveTripUpdates(timetable, tripUpdates));
}
