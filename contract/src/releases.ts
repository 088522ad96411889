import { z } from 'zod';

export const MAX_FEED_ZIP_BYTES = 20 * 1024 * 1024;
export const MAX_YAML_BYTES = 1024 * 1024;

/** The JSON body of `POST /v1/releases` on operatorApi. */
export const importRequestSchema = z.strictObject({
  /** The GTFS zip. */
  feedBase64: z.string(),
  /** The text of the network YAML. */
  networkYaml: z.string().optional(),
  dryRun: z.boolean().default(false),
  allowExpired: z.boolean().default(false),
});
export type ImportRequest = z.input<typeof importRequestSchema>;

export interface ReleaseSummary {
  id: string;
  name: string;
  timeZone: string;
  feedVersion: string | null;
  importedAt: string;
  /** The first and last service dates. */
  startDate: string;
  endDate: string;
  hasNetworkFile: boolean;
  stationCount: number;
  lineCount: number;
  tripCount: number;
}

export type ReleaseState = 'active' | 'scheduled' | 'inactive';

/** The response of `GET /v1/releases`, and of the requests that change a release's state. */
export interface ReleaseList {
  /** Newest first. */
  releases: (ReleaseSummary & { state: ReleaseState })[];
  warnings: string[];
}

/** The response of `POST /v1/releases`. Changes are relative to the active release. */
export interface ImportReport {
  release: ReleaseSummary;
  /** For a dry run, the state that the release would have. */
  state: ReleaseState;
  dryRun: boolean;
  addedStations: { id: string; name: string }[];
  removedStations: { id: string; name: string }[];
  /** `previousTripCount` is null for the first import. */
  lines: { id: string; name: string; tripCount: number; previousTripCount: number | null }[];
  warnings: string[];
}
