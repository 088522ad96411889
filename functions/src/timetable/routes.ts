import { dateSchema } from '@ekimae/contract/primitives';
import { importRequestSchema } from '@ekimae/contract/releases';
import { Router } from 'express';
import { z } from 'zod';

import type { Backend } from '../backend';
import { describeCatalog } from './catalog';
import { CACHE_CONTROL } from '../http/cacheControl';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { parseInput } from '../http/request';
import { importTimetable } from './import/importTimetable';
import { buildCalendarResponse, buildTimetableResponse } from './riderResponses';

const calendarQuerySchema = z.object({
  from: dateSchema.regex(/^2/, 'Expected a year from 2000 to 2999').optional(),
});

export function createTimetableRoutes(backend: Backend): FeatureRoutes {
  return { rider: createRiderRouter(backend), operator: createOperatorRouter(backend) };
}

function createRiderRouter({ releases }: Backend): Router {
  return Router()
    .get('/v1/network', async (_request, response) => {
      const { network } = await releases.getActive();
      response.set('Cache-Control', CACHE_CONTROL.revalidate).json(network);
    })
    .get('/v1/calendar', async (request, response) => {
      const { from } = parseInput(calendarQuerySchema, request.query);
      const calendar = buildCalendarResponse(await releases.getActive(), from);
      response.set('Cache-Control', CACHE_CONTROL.revalidate).json(calendar);
    })
    .get('/v1/stations/:stationId/timetables/:scheduleId', async (request, response) => {
      const { stationId, scheduleId } = request.params;
      const timetable = buildTimetableResponse(await releases.getActive(), stationId, scheduleId);
      response.set('Cache-Control', CACHE_CONTROL.immutable).json(timetable);
    });
}

function createOperatorRouter(backend: Backend): Router {
  const { releases, clock } = backend;
  return Router()
    .get('/v1/releases', async (_request, response) => {
      response.json(describeCatalog(await releases.readCatalog(), clock.getNowMs()));
    })
    .post('/v1/releases', async (request, response) => {
      const { feedBase64, ...options } = parseInput(importRequestSchema, request.body);
      const report = await importTimetable(backend, Buffer.from(feedBase64, 'base64'), options);
      response.status(report.dryRun ? 200 : 201).json(report);
    })
    .post('/v1/releases/:releaseId/activate', async (request, response) => {
      const catalog = await releases.activate(request.params.releaseId);
      response.json(describeCatalog(catalog, clock.getNowMs()));
    })
    .post('/v1/releases/:releaseId/cancel', async (request, response) => {
      const catalog = await releases.cancel(request.params.releaseId);
      response.json(describeCatalog(catalog, clock.getNowMs()));
    });
}
