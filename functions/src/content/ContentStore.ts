import { gunzipSync, gzipSync } from 'node:zlib';

import type { Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import type { ContentSection } from './ContentSection';
import { PublishedContent } from './PublishedContent';
import { HttpError } from '../http/HttpError';
import { CachedValue } from '../storage/CachedValue';
import { type Decision, updateOptimistically } from '../storage/updateOptimistically';

const FORMAT_VERSION = 1;
/** A Firestore document holds 1 MiB, including its name and fields. */
const MAX_COMPRESSED_BYTES = 1_000_000;

interface ContentDocument {
  version: number;
  /** Gzipped JSON of `SerializedSections`. */
  sections: Buffer;
}

type SerializedSections = [key: string, items: [id: string, item: unknown][]][];

interface ContentRevision {
  content: PublishedContent;
  /** Undefined before the first publication. */
  updateTime?: Timestamp;
}

/** Keeps all items in one document, so that one write publishes a whole file. */
export class ContentStore {
  private readonly cache: CachedValue<ContentRevision>;

  constructor(private readonly context: BackendContext) {
    this.cache = new CachedValue(context, 'content', (previous) => this.load(previous));
  }

  /** From memory, at most 2 s old. */
  async getContent(): Promise<PublishedContent> {
    return (await this.cache.get()).value.content;
  }

  async getItems<Item>(section: ContentSection<unknown, Item>): Promise<ReadonlyMap<string, Item>> {
    return (await this.getContent()).getItems(section);
  }

  /** Stores what `decide` returns. If another publication finishes first, `decide` runs again. */
  async update<Result>(
    decide: (current: PublishedContent) => Promise<Decision<ContentDocument, Result>>,
  ): Promise<Result> {
    const result = await updateOptimistically<ContentDocument, Result>(
      this.getReference(),
      (document) => decide(deserializeContent(document)),
    );
    this.cache.invalidate();
    return result;
  }

  private async load(previous: ContentRevision | undefined): Promise<ContentRevision> {
    if (previous?.updateTime) {
      const [header] = await this.context.firestore.getAll(this.getReference(), {
        fieldMask: ['version'],
      });
      if (header?.updateTime?.isEqual(previous.updateTime)) return previous;
    }
    const snapshot = await this.getReference().get();
    const content = deserializeContent(snapshot.data() as ContentDocument | undefined);
    return { content, updateTime: snapshot.updateTime };
  }

  private getReference() {
    return this.context.firestore.doc('content/published');
  }
}

/** Answers 413 if the result does not fit in a document. */
export function serializeContent({ itemsBySection }: PublishedContent): ContentDocument {
  const sections: SerializedSections = [...itemsBySection].map(([key, items]) => [key, [...items]]);
  const bytes = gzipSync(JSON.stringify(sections));
  if (bytes.length > MAX_COMPRESSED_BYTES) {
    const message = `The published content would have ${bytes.length} compressed bytes; the limit is ${MAX_COMPRESSED_BYTES}. Remove items that are no longer used.`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  return { version: FORMAT_VERSION, sections: bytes };
}

function deserializeContent(document: ContentDocument | undefined): PublishedContent {
  if (!document) return new PublishedContent(new Map());
  if (document.version !== FORMAT_VERSION) {
    throw new Error(`The content has format version ${document.version}, not ${FORMAT_VERSION}.`);
  }
  const sections: SerializedSections = JSON.parse(gunzipSync(document.sections).toString());
  return new PublishedContent(new Map(sections.map(([key, items]) => [key, new Map(items)])));
}
