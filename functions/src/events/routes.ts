import {
  type EventsResponse,
  redemptionRequestSchema,
  stampRequestSchema,
  type Wallet,
} from '@ekimae/contract/events';
import { secondsInDay } from 'date-fns/constants';
import { Router } from 'express';
import { z } from 'zod';

import type { Backend } from '../backend';
import { documentIdSchema } from './contentSections';
import { listHoldings, redeemCoupon } from './holdings';
import { collectStamp, grantEarnedRewards, listEvents } from './stamps';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { parseInput } from '../http/request';
import { requireMember } from '../members/memberRecords';
import { RateLimiter } from '../rateLimit/RateLimiter';

/** A point's major and minor are 32 random bits, and these allow 2,000 guesses a day. */
const STAMP_LIMITS = [
  { name: 'stamp requests per member', maxCount: 20, windowSeconds: 600 },
  { name: 'daily stamp requests per member', maxCount: 200, windowSeconds: secondsInDay },
];

export function createEventRoutes(backend: Backend): FeatureRoutes {
  const stampLimiters = STAMP_LIMITS.map((limit) => new RateLimiter(backend, limit));
  const rider = Router();

  rider.get('/v1/events', async (request, response) => {
    const { userId } = await requireMember(backend, request);
    response.json({ events: await listEvents(backend, userId) } satisfies EventsResponse);
  });

  rider.post('/v1/events/:eventId/stamps', async (request, response) => {
    const { userId } = await requireMember(backend, request);
    const { beaconIds } = parseInput(stampRequestSchema, request.body);
    for (const limiter of stampLimiters) await limiter.consume(userId);
    response.json(await collectStamp(backend, userId, request.params.eventId, beaconIds));
  });

  rider.get('/v1/wallet', async (request, response) => {
    const member = await requireMember(backend, request);
    await grantEarnedRewards(backend, member.userId);
    response.json({ holdings: await listHoldings(backend, member) } satisfies Wallet);
  });

  rider.post('/v1/coupons/:couponId/uses', async (request, response) => {
    const member = await requireMember(backend, request);
    const { couponId } = parseInput(z.object({ couponId: documentIdSchema }), request.params);
    const { idempotencyKey } = parseInput(redemptionRequestSchema, request.body);
    response.json(await redeemCoupon(backend, member, couponId, idempotencyKey));
  });

  return { rider };
}
