import { z } from 'zod';

import { beaconIdSchema } from './beacon';
import { instantSchema } from './primitives';

/** The pictures that staff can choose for a stamp or a coupon. Each is an Ionicons name. */
export const ICON_NAMES = [
  'bag-handle',
  'beer',
  'bicycle',
  'boat',
  'book',
  'business',
  'cafe',
  'camera',
  'fish',
  'flame',
  'flower',
  'gift',
  'ice-cream',
  'leaf',
  'moon',
  'musical-notes',
  'paw',
  'restaurant',
  'snow',
  'star',
  'sunny',
  'ticket',
  'train',
  'water',
] as const;
export type IconName = (typeof ICON_NAMES)[number];

const stampPointSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Where to stand, such as `By the east ticket gates`. */
  hint: z.string().nullable(),
  icon: z.enum(ICON_NAMES).catch('star'),
  /** When the signed-in member collected this stamp in this event. */
  collectedAt: instantSchema.nullable(),
});
export type StampPoint = z.infer<typeof stampPointSchema>;

/** A stamp rally, with the signed-in member's progress. It runs from `startAt` until `endAt`. */
const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string().nullable(),
  startAt: instantSchema,
  endAt: instantSchema,
  stampPoints: z.array(stampPointSchema),
  rewardCouponId: z.string().nullable(),
  rewardTitle: z.string().nullable(),
});
export type RallyEvent = z.infer<typeof eventSchema>;

export const eventsResponseSchema = z.object({ events: z.array(eventSchema) });
export type EventsResponse = z.infer<typeof eventsResponseSchema>;

export const MAX_REPORTED_BEACON_COUNT = 10;

/** The beacons that the phone hears, strongest first. */
export const stampRequestSchema = z.object({
  beaconIds: z.array(beaconIdSchema).min(1).max(MAX_REPORTED_BEACON_COUNT),
});

export const stampResponseSchema = z.object({
  stampPointId: z.string(),
  /** False when the member already had this stamp. */
  isNewStamp: z.boolean(),
  /** True only in the response that put the reward coupon in the wallet. */
  isRewardGranted: z.boolean(),
  event: eventSchema,
});
export type StampResponse = z.infer<typeof stampResponseSchema>;

const couponSchema = z.object({
  id: z.string(),
  title: z.string(),
  terms: z.string().nullable(),
  icon: z.enum(ICON_NAMES).catch('ticket'),
  shopId: z.string().nullable(),
  /** Where it is accepted, such as `Platform Coffee, Sakuragaoka`. */
  venue: z.string().nullable(),
  validFrom: instantSchema,
  validTo: instantSchema,
  singleUse: z.boolean(),
});
export type Coupon = z.infer<typeof couponSchema>;

export const HOLDING_STATES = ['active', 'used', 'expired'] as const;
export type HoldingState = (typeof HOLDING_STATES)[number];

export const couponHoldingSchema = z.object({
  couponId: z.string(),
  coupon: couponSchema,
  state: z.enum(HOLDING_STATES).catch('expired'),
  /** The latest use. */
  usedAt: instantSchema.nullable(),
  useCount: z.number(),
});
export type CouponHolding = z.infer<typeof couponHoldingSchema>;

export const walletSchema = z.object({ holdings: z.array(couponHoldingSchema) });
export type Wallet = z.infer<typeof walletSchema>;

export const redemptionRequestSchema = z.object({ idempotencyKey: z.uuid() });

/** The phone applies this to its cached wallet too, so a coupon expires on time while offline. */
export function getHoldingState(
  { coupon, state }: Pick<CouponHolding, 'coupon' | 'state'>,
  nowMs: number,
): HoldingState {
  if (state !== 'active') return state;
  return nowMs > Date.parse(coupon.validTo) ? 'expired' : 'active';
}

export function getEventPhase(
  event: Pick<RallyEvent, 'startAt' | 'endAt'>,
  nowMs: number,
): 'upcoming' | 'running' | 'ended' {
  if (nowMs < Date.parse(event.startAt)) return 'upcoming';
  return nowMs > Date.parse(event.endAt) ? 'ended' : 'running';
}
