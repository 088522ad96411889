import { randomUUID } from 'node:crypto';

import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInDay } from 'date-fns/constants';

import { createBackend } from '@/functions/src/backend';
import { couponSection } from '@/functions/src/events/contentSections';
import { grantCoupon, redeemCoupon } from '@/functions/src/events/holdings';
import { addStamp } from '@/functions/src/events/stamps';
import { createMemberRecord, deleteMemberData } from '@/functions/src/members/memberRecords';

import { publishContent } from '../backend/publishContent';
import { TEST_MEMBER } from '../testLogins';
import { getSampleDate } from './sampleDates';
import type { SampleTarget } from './SampleTarget';
import { SAMPLE_RALLY } from './stampPoints';

const USED_COUPON_ID = 'paperback';
const COLLECTED_STAMP_COUNT = 3;

const COUPONS: [id: string, title: string, shopId: string, icon: string, dayOffset: number][] = [
  ['small-coffee', 'Free small coffee', 'sakuragaoka-coffee', 'cafe', 3],
  ['soba-lunch', '10% off lunch', 'minato-central-soba', 'restaurant', 79],
  [USED_COUPON_ID, '¥100 off a paperback', 'shiomi-books', 'book', 30],
  ['ice-cream', 'Half-price ice cream', 'yunohara-kiosk', 'ice-cream', -5],
];

/** Gives the test member a coupon in each wallet tab, and part of the sample rally's stamps. */
export async function publishSampleMember(target: SampleTarget): Promise<void> {
  const { firestore, auth } = target;
  const [memberId] = await Promise.all([ensureTestUser(target), publishSampleCoupons(target)]);
  // The member's history is written by a backend whose clock is a day behind.
  const clock = { getNowMs: () => target.clock.getNowMs() - millisecondsInDay };
  const backend = createBackend({ firestore, auth, clock, config: {}, logger: console });

  await deleteMemberData(firestore, memberId);
  const member = await createMemberRecord(backend, {
    userId: memberId,
    email: TEST_MEMBER.email,
    nickname: 'Test member',
    birthYear: 1990,
  });

  const collectedAt = formatInstant(clock.getNowMs());
  for (const stampPointId of SAMPLE_RALLY.stampPointIds.slice(0, COLLECTED_STAMP_COUNT)) {
    await addStamp(firestore, { memberId, eventId: SAMPLE_RALLY.id, stampPointId, collectedAt });
  }
  for (const { coupon } of (await backend.content.getItems(couponSection)).values()) {
    if (COUPONS.some(([id]) => id === coupon.id)) await grantCoupon(firestore, memberId, coupon);
  }
  await redeemCoupon(backend, member, USED_COUPON_ID, randomUUID());
}

/** Backends share one Auth emulator, so another one may have created the user. */
async function ensureTestUser({ auth }: SampleTarget): Promise<string> {
  const user = await auth
    .createUser({ ...TEST_MEMBER, emailVerified: true })
    .catch(() => auth.getUserByEmail(TEST_MEMBER.email));
  return user.uid;
}

function publishSampleCoupons({ operator, clock }: SampleTarget) {
  return publishContent(operator, {
    coupons: COUPONS.map(([id, title, shopId, icon, dayOffset]) => ({
      id,
      title,
      shopId,
      icon,
      terms: 'Show this screen before you pay. Not valid with other offers.',
      validFrom: getSampleDate(clock, -30),
      validTo: getSampleDate(clock, dayOffset),
    })),
  });
}
