import { FEED_KINDS, type FeedHealth, type IngestResult } from '@ekimae/contract/realtimeFeed';
import { formatInstant } from '@ekimae/contract/serviceTime';

import type { Backend } from '../backend';
import { isFresh } from './liveData';
import { readSources } from './sources';

const COLLECTION = 'realtimeHealth';
const FORMAT_VERSION = 1;

/** Health has documents of its own, so that a failure does not fire the feeds' triggers. */
export async function recordResult(backend: Backend, result: IngestResult): Promise<IngestResult> {
  const { kind, ...details } = result;
  if (result.outcome === 'rejected') backend.logger.warn(`Rejected ${kind}: ${result.message}`);
  const field = result.outcome === 'accepted' ? 'lastSuccess' : 'lastFailure';
  const receivedAt = formatInstant(backend.clock.getNowMs());
  await backend.firestore
    .collection(COLLECTION)
    .doc(kind)
    .set({ version: FORMAT_VERSION, [field]: { ...details, receivedAt } }, { merge: true });
  return result;
}

export async function getHealth({ firestore, realtime, clock }: Backend): Promise<FeedHealth[]> {
  realtime.invalidate();
  const [feeds, sources, records] = await Promise.all([
    realtime.get(),
    readSources(firestore),
    firestore.collection(COLLECTION).get(),
  ]);
  const nowMs = clock.getNowMs();
  return FEED_KINDS.map((kind) => {
    const feed = feeds[kind];
    const record = records.docs.find(({ id }) => id === kind);
    return {
      kind,
      source: sources[kind] ? redactUrl(sources[kind]) : null,
      ageSeconds: feed && Math.max(0, Math.floor((nowMs - feed.observedAtMs) / 1000)),
      isLive: feed !== null && isFresh(feed.observedAtMs, nowMs),
      lastSuccess: record?.get('lastSuccess') ?? null,
      lastFailure: record?.get('lastFailure') ?? null,
    };
  });
}

function redactUrl(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}
