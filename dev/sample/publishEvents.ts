import { getSampleDate } from './sampleDates';
import type { SampleTarget } from './SampleTarget';
import { SAMPLE_RALLY, SAMPLE_STAMP_POINTS } from './stampPoints';
import { publishContent } from '../backend/publishContent';

/** Publishes or removes a running rally, an upcoming one, and an offer to all members. */
export async function setSampleEventsEnabled(
  { operator, clock }: SampleTarget,
  isEnabled: boolean,
): Promise<void> {
  const getDate = (dayOffset: number) => getSampleDate(clock, dayOffset);
  const events = [
    {
      ...SAMPLE_RALLY,
      title: 'Hot Spring Trail',
      startAt: getDate(-10),
      endAt: getDate(48),
      rewardCouponId: 'yunohara-baths',
    },
    {
      id: 'city-parks-walk',
      title: 'City Parks Walk',
      description: 'Three stations, three parks, one easy afternoon.',
      startAt: getDate(20),
      endAt: getDate(80),
      stampPointIds: ['minato-central', 'sakuragaoka', 'aobadai'],
    },
  ];
  const coupons = [
    {
      id: 'yunohara-baths',
      title: 'Free entry to Yunohara Baths',
      venue: 'Yunohara Baths',
      terms: 'One adult. Towels are not included.',
      icon: 'water',
      validFrom: getDate(-10),
      validTo: getDate(110),
    },
    {
      id: 'members-bakery',
      title: '5% off at the bakery',
      shopId: 'minato-central-bakery',
      icon: 'bag-handle',
      validFrom: getDate(-10),
      validTo: getDate(90),
      singleUse: false,
      forAllMembers: true,
    },
  ];
  const toRemoval = ({ id }: { id: string }) => ({ id, remove: true });

  await publishContent(operator, {
    stampPoints: SAMPLE_STAMP_POINTS,
    coupons: isEnabled ? coupons : coupons.map(toRemoval),
    events: isEnabled ? events : events.map(toRemoval),
  });
}
