import { groupBy } from '@ekimae/contract/collections';
import { FEED_KINDS, type IngestResult } from '@ekimae/contract/realtimeFeed';

import { downloadMessage } from './download';
import { ingestMessage } from './ingest';
import { readSources } from './sources';
import type { Backend } from '../backend';

const DOWNLOAD_TIMEOUT_MS = 10_000;

/** Downloads and ingests each configured URL. One that fails does not affect the other. */
export async function pollSources(
  backend: Backend,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<IngestResult[]> {
  const { headers, ...urls } = await readSources(backend.firestore);
  const results = await Promise.all(
    [...groupBy(FEED_KINDS, (kind) => urls[kind])].map(([url, kinds]) =>
      url ? ingestMessage(backend, () => downloadMessage(url, { headers, timeoutMs }), kinds) : [],
    ),
  );
  return results.flat();
}
