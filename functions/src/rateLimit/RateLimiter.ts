import { createHash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { HttpError } from '../http/HttpError';
import { updateOptimistically } from '../storage/updateOptimistically';

const COLLECTION = 'rateLimits';

export interface RateLimit {
  /** Unique among limiters, such as `registration codes per client`. Errors quote it. */
  name: string;
  /** At most a few hundred: the time of each request in the window is stored. */
  maxCount: number;
  windowSeconds: number;
  /** Defaults to `rate_limited`. */
  errorCode?: string;
}

interface RateLimitDocument {
  version: 1;
  requestTimesMs: number[];
  /** For the TTL policy. */
  expiresAt: Date;
}

/** A sliding-window limit that all instances share. It is exact under concurrent requests. */
export class RateLimiter {
  constructor(
    private readonly context: Pick<BackendContext, 'firestore' | 'clock'>,
    private readonly limit: RateLimit,
  ) {}

  /** Counts one request for `key`, or answers 429 with `Retry-After` and counts nothing. */
  async consume(key: string): Promise<{ refund(): Promise<unknown> }> {
    const reference = this.getReference(key);
    const nowMs = this.context.clock.getNowMs();
    const windowMs = this.limit.windowSeconds * 1000;

    await updateOptimistically<RateLimitDocument, void>(reference, (current) => {
      const timesMs = (current?.requestTimesMs ?? []).filter((timeMs) => timeMs > nowMs - windowMs);
      if (timesMs.length >= this.limit.maxCount) {
        throw this.createError(Math.min(...timesMs) + windowMs - nowMs);
      }
      const expiresAt = new Date(nowMs + windowMs);
      const requestTimesMs = [...timesMs, nowMs];
      return { data: { version: 1, requestTimesMs, expiresAt }, result: undefined };
    });

    return { refund: () => reference.update({ requestTimesMs: FieldValue.arrayRemove(nowMs) }) };
  }

  /** Keys are hashed because they are personal data, and may contain a slash. */
  private getReference(key: string) {
    const id = createHash('sha256').update(`${this.limit.name}\n${key}`).digest('hex');
    return this.context.firestore.collection(COLLECTION).doc(id);
  }

  private createError(waitMs: number): HttpError {
    const { name, maxCount, windowSeconds, errorCode = 'rate_limited' } = this.limit;
    const retryAfterSeconds = Math.ceil(waitMs / 1000);
    const message = `The limit on ${name} is ${maxCount} in ${windowSeconds} s. Retry in ${retryAfterSeconds} s.`;
    return new HttpError(429, errorCode, message, { retryAfterSeconds });
  }
}
