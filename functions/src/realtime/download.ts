import { MAX_MESSAGE_BYTES } from '@ekimae/contract/realtimeFeed';

import { FeedError } from './FeedError';
import { createSizeError } from './feedMessage';

interface DownloadOptions {
  headers: Record<string, string>;
  /** Covers the whole response, so a server that sends its body slowly also times out. */
  timeoutMs: number;
}

/** Throws a `FeedError`, whose message never contains `url`: that can hold an API key. */
export async function downloadMessage(
  url: string,
  { headers, timeoutMs }: DownloadOptions,
): Promise<Buffer> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { headers, signal });
    if (response.ok) return await readLimitedBody(response);
    await response.body?.cancel();
    throw new FeedError('unavailable', `The feed answered HTTP ${response.status}.`);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    if (signal.aborted) {
      throw new FeedError('timeout', `The feed did not answer in full within ${timeoutMs} ms.`);
    }
    const { cause } = error as { cause?: { code?: string; message: string } };
    const reason = cause?.code ?? cause?.message ?? 'invalid URL';
    throw new FeedError('unavailable', `The request to the feed failed (${reason}).`);
  }
}

async function readLimitedBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_MESSAGE_BYTES) throw createSizeError();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
