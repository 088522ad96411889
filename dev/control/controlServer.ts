import type { PositionsResponse } from '@ekimae/contract/live';
import { SERVICE_STATES } from '@ekimae/contract/status';
import cors from 'cors';
import { millisecondsInMinute } from 'date-fns/constants';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';

import { HttpError } from '@/functions/src/http/HttpError';
import { parseInput } from '@/functions/src/http/request';

import { createBeaconRoutes } from './beaconRoutes';
import type { ControlContext } from './ControlContext';
import type { ControlState } from './controlState';
import { setSampleEventsEnabled } from '../sample/publishEvents';
import { setLineStatus } from '../sample/publishSample';

const CAUSES = {
  normal: '',
  delayed: 'Signal check',
  suspended: 'Strong winds',
  partial: 'Track inspection',
};

const clockSchema = z.object({ advanceMin: z.number().positive().max(1440) });
const lineStatusSchema = z.object({ lineId: z.string(), state: z.enum(SERVICE_STATES) });
const trainDelaySchema = z.object({ lineId: z.string(), delayMin: z.int().min(0).max(180) });
const sampleEventsSchema = z.object({ isEnabled: z.boolean() });

const sendError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  response.status(error instanceof HttpError ? error.status : 500).send(error.message);
};

/** The dev panel's server. It changes the backend through operatorApi, as staff and feeds do. */
export function createControlServer(context: ControlContext): Express {
  const { target, backend, simulator } = context;
  const app = express().use(cors(), express.json(), createBeaconRoutes(context));
  let areSampleEventsEnabled = context.isSampleNetwork ? false : null;

  async function readState(): Promise<ControlState> {
    const { network } = await backend.releases.getActive();
    const { value: statuses } = await backend.statuses.get();
    return {
      nowMs: backend.clock.getNowMs(),
      timeZone: network.timeZone,
      lines: network.lines.map(({ id, name }) => ({
        id,
        name,
        state: statuses.find(({ lineId }) => lineId === id)?.state ?? null,
      })),
      areSampleEventsEnabled,
      lastEmailCode: context.mailSink.getLastCode(),
    };
  }

  function addCommand<Body>(
    path: string,
    schema: z.ZodType<Body>,
    run: (body: Body) => Promise<void>,
  ) {
    app.post(path, async (request, response) => {
      await run(parseInput(schema, request.body));
      await context.waitUntilVisible();
      response.json(await readState());
    });
  }

  app.get('/state', async (_request, response) => {
    response.json(await readState());
  });

  addCommand('/clock', clockSchema, async ({ advanceMin }) => {
    context.advanceClock(advanceMin * millisecondsInMinute);
    await simulator.postSnapshot();
  });

  addCommand('/line-status', lineStatusSchema, async ({ lineId, state }) => {
    await setLineStatus(target, lineId, state, CAUSES[state]);
  });

  addCommand('/train-delay', trainDelaySchema, async ({ lineId, delayMin }) => {
    const positionsPath = `/v1/lines/${encodeURIComponent(lineId)}/positions`;
    const { data } = await target.rider.get<PositionsResponse>(positionsPath);
    for (const { trainId } of data.positions) simulator.setOverride(trainId, { delayMin });
    await simulator.postSnapshot();
  });

  addCommand('/sample-events', sampleEventsSchema, async ({ isEnabled }) => {
    await setSampleEventsEnabled(target, isEnabled);
    areSampleEventsEnabled = isEnabled;
  });

  return app.use(sendError);
}
