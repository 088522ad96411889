import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Express } from 'express';

import { LOOPBACK_HOST } from './emulatorSettings';

export interface HttpServer {
  origin: string;
  stop(): Promise<void>;
}

/** By default, serves `app` on a free loopback port. */
export async function startHttpServer(
  app: Express,
  { host = LOOPBACK_HOST, port = 0 } = {},
): Promise<HttpServer> {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
