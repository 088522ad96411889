import { publicationRequestSchema } from '@ekimae/contract/content';
import { Router } from 'express';

import type { Backend } from '../backend';
import { publishContentFile } from './publishContentFile';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { parseInput } from '../http/request';

export function createContentRoutes(backend: Backend): FeatureRoutes {
  const operator = Router().post('/v1/content', async (request, response) => {
    const publication = parseInput(publicationRequestSchema, request.body);
    response.json(await publishContentFile(backend, publication));
  });
  return { operator };
}
