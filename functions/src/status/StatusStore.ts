import { randomUUID } from 'node:crypto';

import { formatInstant } from '@ekimae/contract/serviceTime';
import type { ServiceStatus, StatusInput, StatusPublication } from '@ekimae/contract/status';
import { millisecondsInWeek } from 'date-fns/constants';
import { type DocumentReference, type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { CachedValue, type Loaded } from '../storage/CachedValue';

export const STATUS_DOCUMENT_PATH = 'serviceStatus/current';
export const STATUS_CHANGES_COLLECTION = 'statusChanges';

const FORMAT_VERSION = 1;
const CHANGE_RETENTION_MS = millisecondsInWeek;

/** A document of `statusChanges`. Its id is `messageId`. */
export interface StatusChange extends ServiceStatus {
  version: typeof FORMAT_VERSION;
  lineName: string;
  expiresAt: Timestamp;
}

interface LineStatusInput extends StatusInput {
  lineId: string;
  lineName: string;
}

/** Every line's status is in one document, so that a reload costs one read. */
export class StatusStore {
  private readonly document: DocumentReference;
  private readonly cache: CachedValue<ServiceStatus[]>;

  constructor(private readonly context: BackendContext) {
    this.document = context.firestore.doc(STATUS_DOCUMENT_PATH);
    this.cache = new CachedValue(context, 'the service status', async () =>
      readStatuses(await this.document.get()),
    );
  }

  get(): Promise<Loaded<ServiceStatus[]>> {
    return this.cache.get();
  }

  async publish({ lineId, lineName, state, cause }: LineStatusInput): Promise<StatusPublication> {
    const { firestore, clock } = this.context;
    const publication = await firestore.runTransaction(async (transaction) => {
      const statuses = readStatuses(await transaction.get(this.document));
      const previous = statuses.find((status) => status.lineId === lineId);
      if (previous?.state === state && previous.cause === cause) {
        return { status: previous, isChanged: false };
      }

      const nowMs = clock.getNowMs();
      const messageId = randomUUID();
      const status = { lineId, state, cause, updatedAt: formatInstant(nowMs), messageId };
      transaction.set(this.document, {
        version: FORMAT_VERSION,
        statuses: [...statuses.filter((other) => other !== previous), status],
      });
      // A first status of `normal` is initial setup, and must not notify subscribers.
      if (previous || state !== 'normal') {
        const expiresAt = Timestamp.fromMillis(nowMs + CHANGE_RETENTION_MS);
        const change: StatusChange = { ...status, version: FORMAT_VERSION, lineName, expiresAt };
        transaction.create(firestore.collection(STATUS_CHANGES_COLLECTION).doc(messageId), change);
      }
      return { status, isChanged: true };
    });
    this.cache.invalidate();
    return publication;
  }
}

function readStatuses(snapshot: DocumentSnapshot): ServiceStatus[] {
  return snapshot.get('statuses') ?? [];
}
