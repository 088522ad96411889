import { z } from 'zod';

export const MAX_MESSAGE_BYTES = 10 * 1024 * 1024;

export const FEED_KINDS = ['tripUpdates', 'vehiclePositions'] as const;
export const feedKindSchema = z.enum(FEED_KINDS);
export type FeedKind = z.infer<typeof feedKindSchema>;

const feedUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http or https URL' })
  .max(2_000)
  .optional();

/** The body of `PUT /v1/realtime/sources`. One URL can serve both kinds. */
export const feedSourcesSchema = z.strictObject({
  tripUpdates: feedUrlSchema,
  vehiclePositions: feedUrlSchema,
  /** Sent with each request, for a publisher that wants an API key. */
  headers: z
    .record(
      z.string().regex(/^[\w-]{1,100}$/),
      z.string().regex(/^[ -~]{0,2000}$/, 'Expected at most 2000 printable ASCII characters'),
    )
    .default({}),
});
export type FeedSources = z.infer<typeof feedSourcesSchema>;

export interface AcceptedIngest {
  outcome: 'accepted';
  /** The message's header timestamp. */
  observedAt: string;
  matchedCount: number;
  skippedCount: number;
  /** Why entities were skipped, for the first few of them. */
  skipReasons: string[];
}

export interface FailedIngest {
  /** `ignored`: older than the stored message. `rejected`: unavailable or unusable. */
  outcome: 'ignored' | 'rejected';
  code: string;
  message: string;
}

export type IngestResult = { kind: FeedKind } & (AcceptedIngest | FailedIngest);

export interface IngestResponse {
  results: IngestResult[];
}

export interface FeedHealth {
  kind: FeedKind;
  /** The polled URL without its query, which can hold an API key. */
  source: string | null;
  /** The age of the stored message. Null when there is none. */
  ageSeconds: number | null;
  isLive: boolean;
  lastSuccess: (AcceptedIngest & { receivedAt: string }) | null;
  lastFailure: (FailedIngest & { receivedAt: string }) | null;
}

export interface HealthResponse {
  feeds: FeedHealth[];
}
