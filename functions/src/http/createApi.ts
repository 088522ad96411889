import { setImmediate } from 'node:timers/promises';

import type { ErrorResponse } from '@ekimae/contract/errors';
import { SERVER_TIME_HEADER } from '@ekimae/contract/headers';
import compression from 'compression';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';

import type { BackendContext, Logger } from '../context';
import { CACHE_CONTROL } from './cacheControl';
import { HttpError } from './HttpError';

interface ApiOptions {
  maxBodyBytes: number;
  /** Runs before the body is read. */
  authorize?: RequestHandler;
  handlers: RequestHandler[];
}

export function createApi(context: BackendContext, options: ApiOptions): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(createRequestQueue());
  app.use(cors({ exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'], maxAge: 3600 }));
  app.use(compression({ threshold: 256 }));
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, String(context.clock.getNowMs()));
    response.setHeader('Cache-Control', CACHE_CONTROL.private);
    next();
  });
  if (options.authorize) app.use(options.authorize);
  app.use(limitBodySize(options.maxBodyBytes));
  app.use(express.json({ limit: options.maxBodyBytes }));
  app.use(express.raw({ limit: options.maxBodyBytes }));
  app.use(options.handlers);
  app.use((request) => {
    throw new HttpError(404, 'not_found', `No route for ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}

/**
 * Starts one request per turn of the event loop. Node accepts one connection per turn, so turns that
 * handle every waiting request would keep new connections, and Firestore's replies, waiting under load.
 */
function createRequestQueue(): RequestHandler {
  let lastTurn: Promise<void> = Promise.resolve();
  return async (_request, _response, next) => {
    lastTurn = lastTurn.then(() => setImmediate());
    await lastTurn;
    next();
  };
}

/** Cloud Functions parses the body before Express runs, so the parsers' limits do not apply there. */
function limitBodySize(maxBodyBytes: number): RequestHandler {
  return (request, _response, next) => {
    const { rawBody } = request as { rawBody?: Buffer };
    const byteCount = rawBody?.length ?? Number(request.get('content-length') ?? 0);
    if (byteCount > maxBodyBytes) {
      const message = `The request body has ${byteCount} bytes; the limit is ${maxBodyBytes}.`;
      throw new HttpError(413, 'payload_too_large', message);
    }
    next();
  };
}

function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, retryAfterSeconds } = toHttpError(error);
    if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
    if (status >= 500) logger.error(`${request.method} ${request.path} failed`, error);
    const body: ErrorResponse = { error: { code, message } };
    response.status(status).set('Cache-Control', CACHE_CONTROL.private).json(body);
  };
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // Express and its body parsers report malformed requests as errors with a 4xx `status`.
  const { status, message } = error as { status?: number; message: string };
  if (status === 413) return new HttpError(status, 'payload_too_large', message);
  if (status && status < 500) return new HttpError(status, 'invalid_request', message);
  return new HttpError(500, 'internal', 'The server failed to handle the request.');
}
