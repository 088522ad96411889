import { randomUUID } from 'node:crypto';

import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInDay } from 'date-fns/constants';

import { ContentStore } from '@/functions/src/content/ContentStore';
import { couponSection } from '@/functions/src/events/contentSections';
import { grantCoupon } from '@/functions/src/events/holdings';
import { addStamp } from '@/functions/src/events/stamps';
import { createMemberRecord, deleteMemberData } from '@/functions/src/members/memberRecords';

import { publishContent } from '../backend/publishContent';
import { fetchIdToken } from '../backend/testUsers';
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
  const { firestore, clock } = target;
  const memberId = await ensureTestUser(target);
  await deleteMemberData(firestore, memberId);
  await createMemberRecord(target, {
    userId: memberId,
    email: TEST_MEMBER.email,
    nickname: 'Test member',
    birthYear: 1990,
  });

  const collectedAt = formatInstant(clock.getNowMs() - millisecondsInDay);
  await Promise.all([
    ...SAMPLE_RALLY.stampPointIds
      .slice(0, COLLECTED_STAMP_COUNT)
      .map((stampPointId) =>
        addStamp(firestore, { memberId, eventId: SAMPLE_RALLY.id, stampPointId, collectedAt }),
      ),
    grantSampleCoupons(target, memberId),
  ]);

  const idToken = await fetchIdToken(TEST_MEMBER.email, TEST_MEMBER.password);
  await target.rider.post(
    `/v1/coupons/${USED_COUPON_ID}/uses`,
    { idempotencyKey: randomUUID() },
    { headers: { Authorization: `Bearer ${idToken}` } },
  );
}

async function ensureTestUser({ auth }: SampleTarget): Promise<string> {
  const user = await auth
    .createUser({ ...TEST_MEMBER, emailVerified: true })
    .catch(() => auth.getUserByEmail(TEST_MEMBER.email));
  return user.uid;
}

async function grantSampleCoupons(target: SampleTarget, memberId: string): Promise<void> {
  await publishContent(target.operator, {
    coupons: COUPONS.map(([id, title, shopId, icon, dayOffset]) => ({
      id,
      title,
      shopId,
      icon,
      terms: 'Show this screen before you pay. Not valid with other offers.',
      validFrom: getSampleDate(target.clock, -30),
      validTo: getSampleDate(target.clock, dayOffset),
    })),
  });
  const store = new ContentStore({ ...target, config: {}, logger: console });
  const published = await store.getItems(couponSection);
  await Promise.all(
    [...published.values()]
      .filter(({ coupon }) => COUPONS.some(([id]) => id === coupon.id))
      .map(({ coupon }) => grantCoupon(target.firestore, memberId, coupon)),
  );
}
