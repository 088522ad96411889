import { existsSync } from 'node:fs';

import express from 'express';

import { type HttpServer, startHttpServer } from '@/dev/backend/httpServer';
import { WEB_EXPORT_DIRECTORY } from '@/dev/scripts/paths';

/** The Metro at E2E_APP_URL if that is set, else the static export on a free loopback port. */
export async function startAppServer(): Promise<HttpServer> {
  const metroUrl = process.env.E2E_APP_URL;
  if (metroUrl) return { origin: metroUrl, stop: () => Promise.resolve() };
  if (!existsSync(WEB_EXPORT_DIRECTORY)) {
    throw new Error(`${WEB_EXPORT_DIRECTORY} does not exist. Use npm test, or set E2E_APP_URL.`);
  }
  return startHttpServer(
    express()
      .use(express.static(WEB_EXPORT_DIRECTORY, { dotfiles: 'allow' }))
      .use((_request, response) => response.sendFile('index.html', { root: WEB_EXPORT_DIRECTORY })),
  );
}
