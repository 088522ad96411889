import { MAX_BOARD_STATION_COUNT } from '@ekimae/contract/live';
import { dateSchema } from '@ekimae/contract/primitives';
import { feedKindSchema, feedSourcesSchema } from '@ekimae/contract/realtimeFeed';
import { Router } from 'express';
import { z } from 'zod';

import { buildBoards } from './boards';
import { getHealth } from './health';
import { ingestMessage } from './ingest';
import { loadLiveData } from './liveData';
import { pollSources } from './poll';
import { writeSources } from './sources';
import { findTrip, listPositions } from './trips';
import type { Backend } from '../backend';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { HttpError } from '../http/HttpError';
import { getBinaryBody, parseInput } from '../http/request';
import { sendLiveJson } from '../http/sendLiveJson';
import type { ActiveRelease } from '../timetable/ActiveRelease';

const boardsQuerySchema = z.object({
  stationIds: z.union([z.string().min(1), z.array(z.string())], 'Expected one or more station ids'),
});
const tripQuerySchema = z.object({ serviceDate: dateSchema.optional() });
const messageQuerySchema = z.object({ kind: feedKindSchema.optional() });

export function createRealtimeRoutes(backend: Backend): FeatureRoutes {
  return { rider: createRiderRouter(backend), operator: createOperatorRouter(backend) };
}

function createRiderRouter(backend: Backend): Router {
  const router = Router();

  router.get('/v1/boards', async (request, response) => {
    const { stationIds } = parseInput(boardsQuerySchema, request.query);
    const live = await loadLiveData(backend);
    const boards = buildBoards(live, splitStationIds(live.timetable, [stationIds].flat()));
    sendLiveJson(response, boards);
  });

  router.get('/v1/lines/:lineId/positions', async (request, response) => {
    const { lineId } = request.params;
    const live = await loadLiveData(backend);
    if (!live.timetable.getLine(lineId)) {
      throw new HttpError(404, 'unknown_line', `Unknown line "${lineId}".`);
    }
    sendLiveJson(response, listPositions(live, lineId));
  });

  router.get('/v1/trips/:tripId', async (request, response) => {
    const { tripId } = request.params;
    const { serviceDate } = parseInput(tripQuerySchema, request.query);
    const trip = findTrip(await loadLiveData(backend), tripId, serviceDate);
    if (!trip) {
      const date = serviceDate ?? 'the previous, current or next service date';
      throw new HttpError(404, 'unknown_trip', `Trip "${tripId}" does not run on ${date}.`);
    }
    sendLiveJson(response, trip);
  });

  return router;
}

/** A value is a comma-separated list, unless it is itself the id of a station. */
function splitStationIds(timetable: ActiveRelease, values: string[]): string[] {
  const stationIds = new Set(
    values.flatMap((value) => (timetable.getStation(value) ? value : value.split(','))),
  );
  if (stationIds.size <= MAX_BOARD_STATION_COUNT) return [...stationIds];
  const message = `stationIds has ${stationIds.size} ids; the limit is ${MAX_BOARD_STATION_COUNT}.`;
  throw new HttpError(400, 'invalid_request', message);
}

function createOperatorRouter(backend: Backend): Router {
  const router = Router();

  router.post('/v1/realtime/messages', async (request, response) => {
    const { kind } = parseInput(messageQuerySchema, request.query);
    const results = await ingestMessage(backend, () => getBinaryBody(request), kind && [kind]);
    const [first] = results;
    if (first?.outcome === 'rejected' && results.every(({ outcome }) => outcome === 'rejected')) {
      throw new HttpError(first.code === 'too_large' ? 413 : 400, first.code, first.message);
    }
    response.json({ results });
  });

  router.delete('/v1/realtime/messages', async (_request, response) => {
    await backend.realtime.clear();
    response.status(204).end();
  });

  router.put('/v1/realtime/sources', async (request, response) => {
    await writeSources(backend.firestore, parseInput(feedSourcesSchema, request.body));
    response.status(204).end();
  });

  router.post('/v1/realtime/polls', async (_request, response) => {
    response.json({ results: await pollSources(backend) });
  });

  router.get('/v1/realtime/health', async (_request, response) => {
    response.json({ feeds: await getHealth(backend) });
  });

  return router;
}
