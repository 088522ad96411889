import { gunzipSync, gzipSync } from 'node:zlib';

import { GrpcStatus, type Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import type { ContentSection } from './ContentSection';
import { PublishedContent } from './PublishedContent';
import { HttpError } from '../http/HttpError';
import { CachedValue } from '../storage/CachedValue';

const FORMAT_VERSION = 1;
/** A Firestore document holds 1 MiB, including its name and fields. */
const MAX_COMPRESSED_BYTES = 1_000_000;
const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

export interface ContentRevision {
  content: PublishedContent;
  /** Undefined before the first publication. */
  updateTime?: Timestamp;
}

type SerializedSections = [key: string, items: [id: string, item: unknown][]][];

/** Keeps all items in one document, so that one write publishes a whole file. */
export class ContentStore {
  private readonly cache: CachedValue<ContentRevision>;

  constructor(private readonly context: BackendContext) {
    this.cache = new CachedValue(context, 'content', (previous) => this.reload(previous));
  }

  /** From memory, at most 2 s old. */
  async getContent(): Promise<PublishedContent> {
    return (await this.cache.get()).value.content;
  }

  async getItems<Item>(section: ContentSection<unknown, Item>): Promise<ReadonlyMap<string, Item>> {
    return (await this.getContent()).getItems(section);
  }

  /** Reads Firestore, bypassing the cache. */
  async readRevision(): Promise<ContentRevision> {
    const snapshot = await this.getDocument().get();
    const sections: SerializedSections = snapshot.exists
      ? JSON.parse(gunzipSync(snapshot.get('sections')).toString())
      : [];
    const itemsBySection = new Map(sections.map(([key, items]) => [key, new Map(items)]));
    return { content: new PublishedContent(itemsBySection), updateTime: snapshot.updateTime };
  }

  /** Replaces `base` with `content`. Answers 409 if another publication has replaced it first. */
  async write(content: PublishedContent, base: ContentRevision): Promise<void> {
    const data = { version: FORMAT_VERSION, sections: serializeContent(content) };
    try {
      await (base.updateTime
        ? this.getDocument().update(data, { lastUpdateTime: base.updateTime })
        : this.getDocument().create(data));
    } catch (error) {
      if (!CONFLICT_CODES.includes((error as { code: GrpcStatus }).code)) throw error;
      const message = 'Another publication finished first. Nothing was changed; publish again.';
      throw new HttpError(409, 'conflict', message, { cause: error });
    }
    this.cache.invalidate();
  }

  private async reload(previous: ContentRevision | undefined): Promise<ContentRevision> {
    if (!previous?.updateTime) return this.readRevision();
    const [header] = await this.context.firestore.getAll(this.getDocument(), {
      fieldMask: ['version'],
    });
    return header?.updateTime?.isEqual(previous.updateTime) ? previous : this.readRevision();
  }

  private getDocument() {
    return this.context.firestore.doc('content/published');
  }
}

/** Answers 413 if the result does not fit in the document. */
export function serializeContent({ itemsBySection }: PublishedContent): Buffer {
  const sections: SerializedSections = [...itemsBySection].map(([key, items]) => [key, [...items]]);
  const bytes = gzipSync(JSON.stringify(sections));
  if (bytes.length > MAX_COMPRESSED_BYTES) {
    const message = `The published content would have ${bytes.length} compressed bytes; the limit is ${MAX_COMPRESSED_BYTES}. Remove items that are no longer used.`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  return bytes;
}
