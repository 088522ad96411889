import { GrpcStatus } from 'firebase-admin/firestore';

import { HttpError } from '../http/HttpError';

const TIMEOUT_MS = 5_000;

/**
 * Answers 503 if Firestore is unavailable, where its client would retry for over a minute. The
 * operation itself continues, so it suits reads: a request that stops at its first read cannot
 * take effect after its sender was told that it failed.
 */
export async function withFirestoreTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const message = `Firestore did not answer within ${TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new HttpError(503, 'unavailable', message)), TIMEOUT_MS);
  });
  try {
    return await Promise.race([operation, timeout]);
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.UNAVAILABLE) throw error;
    throw new HttpError(503, 'unavailable', 'Firestore is unavailable.', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
