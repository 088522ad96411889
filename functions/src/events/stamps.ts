import { type BeaconId, getBeaconId } from '@ekimae/contract/beacon';
import { getEventPhase, type RallyEvent, type StampResponse } from '@ekimae/contract/events';
import { formatInstant } from '@ekimae/contract/serviceTime';
import type { Firestore } from 'firebase-admin/firestore';

import type { Backend } from '../backend';
import {
  couponSection,
  eventSection,
  type PublishedEvent,
  stampPointSection,
} from './contentSections';
import { grantCoupon } from './holdings';
import type { PublishedContent } from '../content/PublishedContent';
import { HttpError } from '../http/HttpError';
import { getMemberReference } from '../members/memberRecords';
import { createIfAbsent } from '../storage/createIfAbsent';

interface StampDocument {
  version: 1;
  memberId: string;
  eventId: string;
  stampPointId: string;
  collectedAt: string;
}

function getStampsReference(firestore: Firestore, memberId: string) {
  return getMemberReference(firestore, memberId).collection('stamps');
}

/** Returns false, and changes nothing, if the member has this stamp. */
export function addStamp(firestore: Firestore, stamp: Omit<StampDocument, 'version'>) {
  const id = `${stamp.eventId}:${stamp.stampPointId}`;
  const reference = getStampsReference(firestore, stamp.memberId).doc(id);
  return createIfAbsent(reference, { version: 1, ...stamp });
}

async function readStamps(firestore: Firestore, memberId: string): Promise<StampDocument[]> {
  const snapshot = await getStampsReference(firestore, memberId).get();
  return snapshot.docs.map((document) => document.data() as StampDocument);
}

function listStampPoints(content: PublishedContent, event: PublishedEvent) {
  return event.stampPointIds.flatMap((id) => content.getItems(stampPointSection).get(id) ?? []);
}

function findReward(content: PublishedContent, { rewardCouponId }: PublishedEvent) {
  return rewardCouponId ? content.getItems(couponSection).get(rewardCouponId)?.coupon : undefined;
}

/** Names each field of a stamp point, so that its beacon values cannot reach a response. */
function toRallyEvent(
  content: PublishedContent,
  event: PublishedEvent,
  stamps: StampDocument[],
): RallyEvent {
  const { stampPointIds, ...details } = event;
  const stampPoints = listStampPoints(content, event).map(({ id, name, hint, icon }) => {
    const stamp = stamps.find((item) => item.eventId === event.id && item.stampPointId === id);
    return { id, name, hint, icon, collectedAt: stamp?.collectedAt ?? null };
  });
  return { ...details, stampPoints, rewardTitle: findReward(content, event)?.title ?? null };
}

/** Returns whether this call put the event's reward in the wallet. */
async function grantRewardIfEarned(
  firestore: Firestore,
  content: PublishedContent,
  event: PublishedEvent,
  memberId: string,
  stamps: StampDocument[],
): Promise<boolean> {
  const reward = findReward(content, event);
  const { stampPoints } = toRallyEvent(content, event, stamps);
  if (!reward || !stampPoints.every((point) => point.collectedAt)) return false;
  return grantCoupon(firestore, memberId, reward);
}

/** Running and upcoming events with the member's progress, the earliest start first. */
export async function listEvents(backend: Backend, memberId: string): Promise<RallyEvent[]> {
  const [content, stamps] = await Promise.all([
    backend.content.getContent(),
    readStamps(backend.firestore, memberId),
  ]);
  return [...content.getItems(eventSection).values()]
    .filter((event) => getEventPhase(event, backend.clock.getNowMs()) !== 'ended')
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .map((event) => toRallyEvent(content, event, stamps));
}

/** Covers a request that died after its last stamp, and a point that staff took out of an event. */
export async function grantEarnedRewards(backend: Backend, memberId: string): Promise<void> {
  const [content, stamps] = await Promise.all([
    backend.content.getContent(),
    readStamps(backend.firestore, memberId),
  ]);
  await Promise.all(
    [...content.getItems(eventSection).values()].map((event) =>
      grantRewardIfEarned(backend.firestore, content, event, memberId, stamps),
    ),
  );
}

/** Stamps the first of `beaconIds` that belongs to the event and that the member still lacks. */
export async function collectStamp(
  { firestore, clock, content: contentStore }: Backend,
  memberId: string,
  eventId: string,
  beaconIds: BeaconId[],
): Promise<StampResponse> {
  const content = await contentStore.getContent();
  const event = getRunningEvent(content, eventId, clock.getNowMs());
  const points = listStampPoints(content, event);
  const heardPoints = beaconIds.flatMap((beaconId) =>
    points.filter(({ beacon }) => getBeaconId(beacon) === beaconId),
  );
  let stampPointId = heardPoints[0]?.id;
  if (!stampPointId) {
    const message = `None of the beacons belongs to a stamp point of event "${eventId}".`;
    throw new HttpError(422, 'beacon_not_recognised', message);
  }

  let isNewStamp = false;
  const collectedAt = formatInstant(clock.getNowMs());
  for (const { id } of heardPoints) {
    isNewStamp = await addStamp(firestore, { memberId, eventId, stampPointId: id, collectedAt });
    if (isNewStamp) {
      stampPointId = id;
      break;
    }
  }

  // Each request reads after its own write, so the last of concurrent ones sees every stamp.
  const stamps = await readStamps(firestore, memberId);
  const isRewardGranted = await grantRewardIfEarned(firestore, content, event, memberId, stamps);
  return { stampPointId, isNewStamp, isRewardGranted, event: toRallyEvent(content, event, stamps) };
}

function getRunningEvent(content: PublishedContent, eventId: string, nowMs: number) {
  const event = content.getItems(eventSection).get(eventId);
  if (!event) throw new HttpError(404, 'unknown_event', `There is no event "${eventId}".`);
  const phase = getEventPhase(event, nowMs);
  if (phase === 'upcoming') {
    throw new HttpError(409, 'event_not_started', `Event "${eventId}" starts at ${event.startAt}.`);
  }
  if (phase === 'ended') {
    throw new HttpError(409, 'event_ended', `Event "${eventId}" ended at ${event.endAt}.`);
  }
  return event;
}
