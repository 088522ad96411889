import { gunzipSync, gzipSync } from 'node:zlib';

import { FEED_KINDS, type FeedKind } from '@ekimae/contract/realtimeFeed';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { FeedError } from './FeedError';
import type { Feed } from './feedMessage';
import { CachedValue } from '../storage/CachedValue';

export const REALTIME_FEEDS_COLLECTION = 'realtimeFeeds';

const FORMAT_VERSION = 1;
/** Firestore's limit is 1 MiB a document. */
const MAX_STORED_BYTES = 1_000_000;

interface FeedDocument {
  version: typeof FORMAT_VERSION;
  observedAtMs: number;
  /** The entities as gzipped JSON. */
  message: Buffer;
}

/** The latest message of each kind. The object is replaced whenever either changes. */
export interface StoredFeeds extends Record<FeedKind, Feed | null> {
  revision: string;
}

export class RealtimeStore {
  private readonly cache: CachedValue<StoredFeeds>;

  constructor(private readonly context: BackendContext) {
    this.cache = new CachedValue(context, 'the realtime feeds', (previous) => this.load(previous));
  }

  async get(): Promise<StoredFeeds> {
    return (await this.cache.get()).value;
  }

  invalidate(): void {
    this.cache.invalidate();
  }

  /** Replaces the stored message of `kind`. Returns false, and keeps it, if it is the newer one. */
  async save(kind: FeedKind, { observedAtMs, entities }: Feed): Promise<boolean> {
    const message = gzipSync(JSON.stringify(entities));
    if (message.length > MAX_STORED_BYTES) {
      const sizes = `${message.length} bytes compressed; the limit is ${MAX_STORED_BYTES}`;
      throw new FeedError('too_large', `The matched entities have ${sizes}.`);
    }
    const reference = this.getReference(kind);
    const document: FeedDocument = { version: FORMAT_VERSION, observedAtMs, message };
    const isSaved = await this.context.firestore.runTransaction(async (transaction) => {
      const stored = await transaction.get(reference);
      if (stored.exists && stored.get('observedAtMs') > observedAtMs) return false;
      transaction.set(reference, document);
      return true;
    });
    this.invalidate();
    return isSaved;
  }

  async clear(): Promise<void> {
    await Promise.all(FEED_KINDS.map((kind) => this.getReference(kind).delete()));
    this.invalidate();
  }

  private getReference(kind: FeedKind): DocumentReference {
    return this.context.firestore.collection(REALTIME_FEEDS_COLLECTION).doc(kind);
  }

  private async load(previous: StoredFeeds | undefined): Promise<StoredFeeds> {
    const documents = await this.context.firestore.getAll(
      this.getReference('tripUpdates'),
      this.getReference('vehiclePositions'),
    );
    const revision = documents.map(({ updateTime }) => updateTime?.valueOf()).join();
    if (revision === previous?.revision) return previous;
    const [tripUpdates = null, vehiclePositions = null] = documents.map(readFeed);
    return { revision, tripUpdates, vehiclePositions };
  }
}

function readFeed(snapshot: DocumentSnapshot): Feed | null {
  const document = snapshot.data() as FeedDocument | undefined;
  if (document?.version !== FORMAT_VERSION) return null;
  return {
    observedAtMs: document.observedAtMs,
    entities: JSON.parse(gunzipSync(document.message).toString()),
  };
}
