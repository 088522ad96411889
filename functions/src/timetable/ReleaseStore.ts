import type { ReleaseSummary } from '@ekimae/contract/releases';
import { getServiceDate } from '@ekimae/contract/serviceTime';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { ActiveRelease, type LoadedRelease } from './ActiveRelease';
import {
  activateRelease,
  addRelease,
  cancelRelease,
  type Catalog,
  EMPTY_CATALOG,
  getStoredRelease,
} from './catalog';
import { Release } from './Release';
import { deleteUnusedChunks, readChunks, writeChunks } from './releaseChunks';
import { RELEASE_FORMAT_VERSION, type ReleaseData } from './releaseData';
import { getServiceDateInZone } from '../gtfs/timeZone';
import { HttpError } from '../http/HttpError';
import { CachedValue } from '../storage/CachedValue';
import { withFirestoreTimeout } from '../storage/withFirestoreTimeout';

const CATALOG_PATH = 'timetable/catalog';

/** Stores releases in Firestore, and keeps those on the timeline in memory. */
export class ReleaseStore {
  private readonly timeline: CachedValue<LoadedRelease[]>;
  private active?: ActiveRelease;
  /** Saves this instance from downloading the release that it has just written. */
  private lastWritten?: ReleaseData;

  constructor(private readonly context: BackendContext) {
    this.timeline = new CachedValue(context, 'the timetable', (previous) => this.load(previous));
  }

  /** Answers 404 `no_timetable` before the first import. */
  async getActive(): Promise<ActiveRelease> {
    const active = await this.findActive();
    if (active) return active;
    throw new HttpError(404, 'no_timetable', 'No timetable has been imported yet.');
  }

  /** Returns the same object until the timeline or the service date changes. */
  async findActive(): Promise<ActiveRelease | null> {
    const { value: timeline } = await this.timeline.get();
    if (!isNonEmpty(timeline)) return null;
    const nowMs = this.context.clock.getNowMs();
    if (
      this.active?.timeline !== timeline ||
      this.active.serviceDate !== getServiceDate(nowMs, this.active.utcOffsets)
    ) {
      const today = getServiceDateInZone(nowMs, timeline[0].release.network.timeZone);
      this.active = new ActiveRelease(timeline, today);
    }
    return this.active;
  }

  async readCatalog(): Promise<Catalog> {
    return toCatalog(await withFirestoreTimeout(this.context.firestore.doc(CATALOG_PATH).get()));
  }

  /** Riders see nothing of the release until the catalog, which is written last, lists it. */
  async add(data: ReleaseData, summary: ReleaseSummary): Promise<Catalog> {
    const { firestore, clock, logger } = this.context;
    const chunkCount = await writeChunks(firestore, data, clock.getNowMs());
    this.lastWritten = data;
    const change = await this.updateCatalog((catalog, nowMs) =>
      addRelease(catalog, { summary, chunkCount }, nowMs),
    );
    // The import has succeeded by now, and the next one deletes whatever remains.
    await deleteUnusedChunks(firestore, change, clock.getNowMs()).catch((error: unknown) =>
      logger.warn('Deleting old releases failed', error),
    );
    return change.after;
  }

  async activate(releaseId: string): Promise<Catalog> {
    const change = await this.updateCatalog((catalog, nowMs) =>
      activateRelease(catalog, releaseId, nowMs),
    );
    return change.after;
  }

  async cancel(releaseId: string): Promise<Catalog> {
    const change = await this.updateCatalog((catalog, nowMs) =>
      cancelRelease(catalog, releaseId, nowMs),
    );
    return change.after;
  }

  private async updateCatalog(update: (catalog: Catalog, nowMs: number) => Catalog) {
    const { firestore, clock } = this.context;
    const reference = firestore.doc(CATALOG_PATH);
    const change = await firestore.runTransaction(async (transaction) => {
      const before = toCatalog(await transaction.get(reference));
      const after = update(before, clock.getNowMs());
      transaction.set(reference, after);
      return { before, after };
    });
    this.timeline.invalidate();
    return change;
  }

  private async load(previous: LoadedRelease[] = []): Promise<LoadedRelease[]> {
    const catalog = await this.readCatalog();
    const timeline = await Promise.all(
      catalog.timeline.map(
        async ({ releaseId, startDate }) =>
          previous.find(({ release }) => release.id === releaseId) ?? {
            startDate,
            release: new Release(await this.loadData(catalog, releaseId)),
          },
      ),
    );
    const isUnchanged =
      timeline.length === previous.length &&
      timeline.every((entry, index) => entry === previous[index]);
    return isUnchanged ? previous : timeline;
  }

  private async loadData(catalog: Catalog, releaseId: string): Promise<ReleaseData> {
    if (this.lastWritten?.network.releaseId === releaseId) return this.lastWritten;
    return readChunks(this.context.firestore, getStoredRelease(catalog, releaseId));
  }
}

/** A later format is met after a deploy is rolled back. Read as empty, it would be overwritten. */
function toCatalog(snapshot: DocumentSnapshot): Catalog {
  const catalog = (snapshot.data() as Catalog | undefined) ?? EMPTY_CATALOG;
  if (catalog.version === RELEASE_FORMAT_VERSION) return catalog;
  const message = `The timetable has format version ${catalog.version}, and these functions read ${RELEASE_FORMAT_VERSION}. Deploy the latest functions.`;
  throw new HttpError(503, 'unavailable', message);
}

function isNonEmpty<Item>(items: Item[]): items is [Item, ...Item[]] {
  return items.length > 0;
}
