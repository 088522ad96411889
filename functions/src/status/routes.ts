import { formatInstant } from '@ekimae/contract/serviceTime';
import { statusInputSchema, type StatusResponse } from '@ekimae/contract/status';
import { Router } from 'express';

import type { Backend } from '../backend';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/request';
import { sendLiveJson } from '../http/sendLiveJson';

/** Keeps the body, and so the ETag, the same across reloads and instances for this long. */
const OBSERVED_AT_PRECISION_MS = 10_000;

export function createStatusRoutes({ statuses, releases }: Backend): FeatureRoutes {
  const rider = Router();
  const operator = Router();

  rider.get('/v1/status', async (_request, response) => {
    const { value, loadedAtMs } = await statuses.get();
    const body: StatusResponse = {
      observedAt: formatInstant(loadedAtMs - (loadedAtMs % OBSERVED_AT_PRECISION_MS)),
      statuses: value,
    };
    sendLiveJson(response, body);
  });

  operator.put('/v1/lines/:lineId/status', async (request, response) => {
    const { lineId } = request.params;
    const input = parseInput(statusInputSchema, request.body);
    const timetable = await releases.getActive();
    const line = timetable.getLine(lineId);
    if (!line) {
      const lineIds = timetable.network.lines.map(({ id, name }) => `${id} (${name})`).join(', ');
      throw new HttpError(404, 'unknown_line', `Unknown line "${lineId}". Lines: ${lineIds}.`);
    }
    response.json(await statuses.publish({ ...input, lineId, lineName: line.name }));
  });

  return { rider, operator };
}
