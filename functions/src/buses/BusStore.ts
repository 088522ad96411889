import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { BackendContext } from '../context';
import type { BusTimetable } from './busTimetable';
import { createFeedLimitError } from '../gtfs/feedError';
import { CachedValue } from '../storage/CachedValue';

const COLLECTION = 'busChunks';
const FORMAT_VERSION = 1;
/** A document holds 1 MiB, and a commit about three times that. */
const CHUNK_BYTES = 900_000;
const CHUNK_COUNT = 3;

interface BusRevision {
  timetables: BusTimetable[];
  /** Undefined before the first import. */
  importId?: string;
}

/** Keeps the current bus timetable and a scheduled one, and replaces them in a single commit. */
export class BusStore {
  private readonly cache: CachedValue<BusRevision>;

  constructor(private readonly context: BackendContext) {
    this.cache = new CachedValue(context, 'the bus timetable', (previous) => this.load(previous));
  }

  /** Ascending by `startDate`. From memory, at most 2 s old. */
  async getTimetables(): Promise<BusTimetable[]> {
    return (await this.cache.get()).value.timetables;
  }

  /** Answers 413 if `timetables` do not fit in one commit, on a dry run too. */
  async replace(timetables: BusTimetable[], { isDryRun }: { isDryRun: boolean }): Promise<void> {
    const bytes = await promisify(gzip)(JSON.stringify(timetables));
    if (bytes.length > CHUNK_BYTES * CHUNK_COUNT) {
      const subject = `The buses near the stations take ${bytes.length} compressed bytes`;
      throw createFeedLimitError(subject, CHUNK_BYTES * CHUNK_COUNT);
    }
    if (isDryRun) return;
    const importId = randomUUID();
    const batch = this.context.firestore.batch();
    for (let index = 0; index < CHUNK_COUNT; index += 1) {
      const chunk = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      batch.set(this.getCollection().doc(String(index)), {
        version: FORMAT_VERSION,
        importId,
        bytes: chunk,
      });
    }
    await batch.commit();
    this.cache.invalidate();
  }

  private async load(previous: BusRevision | undefined): Promise<BusRevision> {
    const [header] = await this.context.firestore.getAll(this.getCollection().doc('0'), {
      fieldMask: ['version', 'importId'],
    });
    if (!header?.exists) return { timetables: [] };
    if (previous && previous.importId === header.get('importId')) return previous;
    if (header.get('version') !== FORMAT_VERSION) {
      throw new Error(`The bus timetable is not in format version ${FORMAT_VERSION}.`);
    }
    // One query reads all chunks as of one moment.
    const { docs } = await this.getCollection().get();
    const json = await promisify(gunzip)(Buffer.concat(docs.map((chunk) => chunk.get('bytes'))));
    return { timetables: JSON.parse(json.toString()), importId: docs[0]?.get('importId') };
  }

  private getCollection() {
    return this.context.firestore.collection(COLLECTION);
  }
}
