import { type Coupon, type CouponHolding, getHoldingState } from '@ekimae/contract/events';
import type { Member } from '@ekimae/contract/member';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';

import type { Backend } from '../backend';
import { couponSection, type PublishedCoupon } from './contentSections';
import { HttpError } from '../http/HttpError';
import { getMemberReference } from '../members/memberRecords';
import { createIfAbsent } from '../storage/createIfAbsent';
import { updateOptimistically } from '../storage/updateOptimistically';

const MAX_USE_COUNT = 1000;
const HISTORY_MS = 90 * millisecondsInDay;

interface HoldingDocument {
  version: 1;
  memberId: string;
  couponId: string;
  /** Expiry is not stored: it follows from the coupon's `validTo`. */
  state: 'active' | 'used';
  uses: { idempotencyKey: string; usedAt: string }[];
  /** A copy, so that the holding outlives the coupon's removal from the published content. */
  coupon: Coupon;
}

function getHoldingsReference(firestore: Firestore, memberId: string) {
  return getMemberReference(firestore, memberId).collection('holdings');
}

function createHoldingDocument(memberId: string, coupon: Coupon): HoldingDocument {
  return { version: 1, memberId, couponId: coupon.id, state: 'active', uses: [], coupon };
}

function toHolding(document: HoldingDocument, nowMs: number): CouponHolding {
  const { couponId, coupon, uses } = document;
  const state = getHoldingState(document, nowMs);
  return { couponId, coupon, state, usedAt: uses.at(-1)?.usedAt ?? null, useCount: uses.length };
}

/** An offer has no document until it is used, so publishing one costs no write per member. */
function isOffered({ coupon, isForAllMembers }: PublishedCoupon, member: Member, nowMs: number) {
  const hasStarted = Date.parse(coupon.validFrom) <= nowMs;
  return (
    isForAllMembers && hasStarted && Date.parse(coupon.validTo) >= Date.parse(member.createdAt)
  );
}

/** Returns false, and changes nothing, if the member holds or has used the coupon. */
export function grantCoupon(firestore: Firestore, memberId: string, coupon: Coupon) {
  const reference = getHoldingsReference(firestore, memberId).doc(coupon.id);
  return createIfAbsent(reference, createHoldingDocument(memberId, coupon));
}

/** The member's holdings and offers, the soonest to expire first. */
export async function listHoldings(backend: Backend, member: Member): Promise<CouponHolding[]> {
  const nowMs = backend.clock.getNowMs();
  const [published, snapshot] = await Promise.all([
    backend.content.getItems(couponSection),
    getHoldingsReference(backend.firestore, member.userId).get(),
  ]);
  const documents = new Map(snapshot.docs.map((doc) => [doc.id, doc.data() as HoldingDocument]));
  for (const [couponId, item] of published) {
    const stored = documents.get(couponId);
    if (stored) documents.set(couponId, { ...stored, coupon: item.coupon });
    else if (isOffered(item, member, nowMs)) {
      documents.set(couponId, createHoldingDocument(member.userId, item.coupon));
    }
  }
  return [...documents.values()]
    .filter(({ coupon }) => Date.parse(coupon.validTo) > nowMs - HISTORY_MS)
    .sort((a, b) => Date.parse(a.coupon.validTo) - Date.parse(b.coupon.validTo))
    .map((document) => toHolding(document, nowMs));
}

/** Records one use. A repeated `idempotencyKey` records nothing and returns its first `usedAt`. */
export async function redeemCoupon(
  backend: Backend,
  member: Member,
  couponId: string,
  idempotencyKey: string,
): Promise<CouponHolding> {
  const nowMs = backend.clock.getNowMs();
  const item = (await backend.content.getItems(couponSection)).get(couponId);
  const offer =
    item && isOffered(item, member, nowMs)
      ? createHoldingDocument(member.userId, item.coupon)
      : undefined;
  const reference = getHoldingsReference(backend.firestore, member.userId).doc(couponId);

  return updateOptimistically<HoldingDocument, CouponHolding>(reference, (stored = offer) => {
    if (!stored) {
      throw new HttpError(404, 'unknown_coupon', `The member holds no coupon "${couponId}".`);
    }
    const current = { ...stored, coupon: item?.coupon ?? stored.coupon };
    const earlierUse = current.uses.find((use) => use.idempotencyKey === idempotencyKey);
    if (earlierUse) return { result: { ...toHolding(current, nowMs), usedAt: earlierUse.usedAt } };

    assertRedeemable(current, nowMs);
    const uses = [...current.uses, { idempotencyKey, usedAt: formatInstant(nowMs) }];
    const isLastUse = current.coupon.singleUse || uses.length >= MAX_USE_COUNT;
    const data: HoldingDocument = { ...current, uses, state: isLastUse ? 'used' : 'active' };
    return { data, result: toHolding(data, nowMs) };
  });
}

function assertRedeemable(document: HoldingDocument, nowMs: number): void {
  const { id, validFrom, validTo } = document.coupon;
  const { state, usedAt } = toHolding(document, nowMs);
  if (state === 'used') {
    throw new HttpError(409, 'coupon_used', `Coupon "${id}" was used at ${usedAt}.`);
  }
  if (state === 'expired') {
    throw new HttpError(409, 'coupon_expired', `Coupon "${id}" expired at ${validTo}.`);
  }
  if (nowMs < Date.parse(validFrom)) {
    throw new HttpError(409, 'coupon_not_started', `Coupon "${id}" is valid from ${validFrom}.`);
  }
}
