import {
  type BeaconIdentity,
  getBeaconId,
  getEddystoneInstance,
  getEddystoneNamespace,
} from '@ekimae/contract/beacon';
import { type Coupon, ICON_NAMES, type RallyEvent, type StampPoint } from '@ekimae/contract/events';
import { z } from 'zod';

import { periodEndSchema, periodStartSchema, resolvePeriod } from './period';
import { beaconInputSchema, resolveBeacon } from './stampPointBeacon';
import type { ContentSection, ItemContext } from '../content/ContentSection';
import { shopSection } from '../stations/contentSections';
import { createYamlListSchema, yamlBooleanSchema, yamlTextSchema } from '../yaml/scalars';

const MAX_STAMP_POINT_COUNT = 50;

export interface PublishedStampPoint extends Omit<StampPoint, 'collectedAt'> {
  beacon: BeaconIdentity;
}

export interface PublishedCoupon {
  coupon: Coupon;
  isForAllMembers: boolean;
}

export interface PublishedEvent extends Omit<RallyEvent, 'stampPoints' | 'rewardTitle'> {
  stampPointIds: string[];
}

/** These ids become Firestore document ids and URL segments. */
export const documentIdSchema = z
  .string()
  .trim()
  .regex(/^[\p{L}\p{N}][\p{L}\p{N}_-]{0,63}$/u, 'Expected up to 64 letters, digits, - and _');

const paragraphSchema = z.string().trim().max(1000);

const stampPointInputSchema = z.strictObject({
  id: documentIdSchema,
  name: yamlTextSchema,
  hint: yamlTextSchema.optional(),
  icon: z.enum(ICON_NAMES).default('star'),
  beacon: beaconInputSchema,
});

export const stampPointSection: ContentSection<
  z.output<typeof stampPointInputSchema>,
  PublishedStampPoint
> = {
  key: 'stampPoints',
  itemSchema: stampPointInputSchema,
  buildItem({ id, name, hint, icon, ...input }, context, previous) {
    const beacon = resolveBeacon(input.beacon, previous?.beacon);
    for (const other of context.getItems(stampPointSection).values()) {
      if (other.id !== id && getBeaconId(other.beacon) === getBeaconId(beacon)) {
        context.reportProblem(['beacon'], `Stamp point "${other.id}" has the same beacon`);
      }
    }
    // A dry run's generated values are discarded, so nobody should program a beacon with them.
    if (!context.isDryRun) context.addNote(`Beacon of "${id}": ${describeBeacon(beacon)}`);
    return { id, name, hint: hint ?? null, icon, beacon };
  },
  checkRemoval(id, context) {
    reportEventsUsing(context, `Stamp point "${id}"`, (event) => event.stampPointIds.includes(id));
  },
};

const couponInputSchema = z.strictObject({
  id: documentIdSchema,
  title: yamlTextSchema,
  terms: paragraphSchema.optional(),
  icon: z.enum(ICON_NAMES).default('ticket'),
  shopId: yamlTextSchema.optional(),
  venue: yamlTextSchema.optional(),
  validFrom: periodStartSchema,
  validTo: periodEndSchema,
  singleUse: yamlBooleanSchema.default(true),
  forAllMembers: yamlBooleanSchema.default(false),
});

export const couponSection: ContentSection<z.output<typeof couponInputSchema>, PublishedCoupon> = {
  key: 'coupons',
  itemSchema: couponInputSchema,
  buildItem(input, context) {
    const { id, title, terms, icon, shopId, singleUse } = input;
    const [validFrom, validTo] = resolvePeriod(input, 'validFrom', 'validTo', context);
    const shopVenue = shopId ? describeShop(shopId, context) : null;
    const coupon: Coupon = {
      id,
      title,
      terms: terms ?? null,
      icon,
      shopId: shopId ?? null,
      venue: input.venue ?? shopVenue,
      validFrom,
      validTo,
      singleUse,
    };
    return { coupon, isForAllMembers: input.forAllMembers };
  },
  checkRemoval(id, context) {
    reportEventsUsing(context, `Coupon "${id}"`, (event) => event.rewardCouponId === id);
  },
};

const eventInputSchema = z.strictObject({
  id: documentIdSchema,
  title: yamlTextSchema,
  description: paragraphSchema.optional(),
  startAt: periodStartSchema,
  endAt: periodEndSchema,
  stampPointIds: createYamlListSchema(documentIdSchema).pipe(
    z.array(z.string()).min(1).max(MAX_STAMP_POINT_COUNT),
  ),
  rewardCouponId: documentIdSchema.optional(),
});

export const eventSection: ContentSection<z.output<typeof eventInputSchema>, PublishedEvent> = {
  key: 'events',
  itemSchema: eventInputSchema,
  buildItem(input, context) {
    const { id, title, description = null, stampPointIds, rewardCouponId = null } = input;
    const [startAt, endAt] = resolvePeriod(input, 'startAt', 'endAt', context);
    stampPointIds.forEach((pointId, index) => {
      const path = ['stampPointIds', index];
      if (!context.hasItem(stampPointSection, pointId)) {
        context.reportProblem(path, `There is no stamp point "${pointId}"`);
      } else if (stampPointIds.indexOf(pointId) < index) {
        context.reportProblem(path, `Stamp point "${pointId}" is listed twice`);
      }
    });
    if (rewardCouponId) checkReward(rewardCouponId, endAt, context);
    return { id, title, description, startAt, endAt, stampPointIds, rewardCouponId };
  },
};

function checkReward(couponId: string, endAt: string, context: ItemContext): void {
  if (!context.hasItem(couponSection, couponId)) {
    context.reportProblem(['rewardCouponId'], `There is no coupon "${couponId}"`);
  }
  const validTo = context.getItems(couponSection).get(couponId)?.coupon.validTo;
  if (validTo && Date.parse(validTo) < Date.parse(endAt)) {
    const message = `Coupon "${couponId}" expires at ${validTo}, before the event ends`;
    context.reportProblem(['rewardCouponId'], message);
  }
}

function describeBeacon(beacon: BeaconIdentity): string {
  const eddystone = `namespace ${getEddystoneNamespace(beacon.uuid)}, instance ${getEddystoneInstance(beacon)}`;
  return `major ${beacon.major}, minor ${beacon.minor} (Eddystone ${eddystone})`;
}

function describeShop(shopId: string, context: ItemContext): string | null {
  if (!context.hasItem(shopSection, shopId)) {
    context.reportProblem(['shopId'], `There is no shop "${shopId}"`);
  }
  const shop = context.getItems(shopSection).get(shopId);
  if (!shop) return null;
  const station = context.network.stations.find(({ id }) => id === shop.stationId);
  return station ? `${shop.name}, ${station.name}` : shop.name;
}

function reportEventsUsing(
  context: ItemContext,
  subject: string,
  isUsing: (event: PublishedEvent) => boolean,
): void {
  for (const event of [...context.getItems(eventSection).values()].filter(isUsing)) {
    context.reportProblem([], `${subject} is still used by event "${event.id}"`);
  }
}
