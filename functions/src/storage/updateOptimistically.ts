import { setTimeout as sleep } from 'node:timers/promises';

import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { withFirestoreTimeout } from './withFirestoreTimeout';
import { HttpError } from '../http/HttpError';

const MAX_ATTEMPT_COUNT = 20;
const BACKOFF_STEP_MS = 25;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export interface Decision<Data, Result> {
  /** The document's new fields. Omit it to write nothing. */
  data?: Data;
  result: Result;
}

/**
 * Reads a document, and writes what `decide` returns only if the document is still unchanged;
 * otherwise starts again. Unlike a transaction it holds no lock, so a burst of requests that
 * `decide` refuses costs one read each.
 */
export async function updateOptimistically<Data extends object, Result>(
  reference: DocumentReference,
  decide: (current: Data | undefined) => Decision<Data, Result> | Promise<Decision<Data, Result>>,
): Promise<Result> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const snapshot = await withFirestoreTimeout(reference.get());
    const { data, result } = await decide(snapshot.data() as Data | undefined);
    if (!data) return result;
    try {
      if (snapshot.exists) await reference.update(data, { lastUpdateTime: snapshot.updateTime });
      else await reference.create(data);
      return result;
    } catch (error) {
      if (!CONFLICT_CODES.includes((error as { code?: unknown }).code)) throw error;
      await sleep(Math.random() * attempt * BACKOFF_STEP_MS);
    }
  }
  const message = `Updating ${reference.parent.id} conflicted ${MAX_ATTEMPT_COUNT} times.`;
  throw new HttpError(503, 'unavailable', message);
}
