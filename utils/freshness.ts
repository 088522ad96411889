import { STALE_AGE_MS } from '@ekimae/contract/live';

/** `scheduled`: recent, from a railway with no realtime feed. `stale`: over 5 minutes old. */
export type Freshness = 'live' | 'scheduled' | 'stale';

export interface DataTimes {
  fetchedAtMs: number;
  /** The realtime feed's timestamp, or null without a feed. */
  observedAt: string | null;
}

/** Data is as old as the older of its observation and its fetch. */
export function getUpdatedAtMs({ fetchedAtMs, observedAt }: DataTimes): number {
  return observedAt === null ? fetchedAtMs : Math.min(fetchedAtMs, Date.parse(observedAt));
}

export function getFreshness(times: DataTimes, nowMs: number): Freshness {
  if (nowMs - getUpdatedAtMs(times) > STALE_AGE_MS) return 'stale';
  return times.observedAt === null ? 'scheduled' : 'live';
}
