import { gzipSync } from 'node:zlib';

import type { Response } from 'express';

import { CACHE_CONTROL } from './cacheControl';

/**
 * Sends a small body that every phone polls. For a few kilobytes, one synchronous gzip call costs
 * less than setting up the compression middleware's stream, which then leaves the body as it is.
 */
export function sendLiveJson(response: Response, body: object): void {
  const json = JSON.stringify(body);
  response.set('Cache-Control', CACHE_CONTROL.revalidate).vary('Accept-Encoding').type('json');
  if (response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(json));
  } else {
    response.send(json);
  }
}
