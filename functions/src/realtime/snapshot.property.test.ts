import { boardsResponseSchema, positionsResponseSchema, tripSchema } from '@ekimae/contract/live';
import fc from 'fast-check';

import { createLive, loadTimetable, toSeconds } from '@/dev/testing/liveFixture';

import { buildBoards } from './boards';
import { findTrip, listPositions } from './trips';

const TRIP_IDS = ['down-1', 'up-1', 'extra'];
const now = toSeconds('14:05');
const createPartial = (fields) => fc.record(fields, { requiredKeys: [] });

const delay = fc.oneof(fc.integer({ min: -600, max: 3600 }), fc.integer());
const time = fc.oneof(
  { weight: 9, arbitrary: fc.integer({ min: now - 600, max: now + 3600 }) },
  { weight: 1, arbitrary: fc.maxSafeInteger() },
);
const stopId = fc.constantFrom('A', 'B', 'C', 'unknown', '');
const tripProperties = {
  tripId: fc.constantFrom(...TRIP_IDS),
  startDate: fc.constantFrom('20270111', '20270112', '19700101', 'today'),
  startTime: fc.constantFrom('14:00:00', '25:00:00', ''),
};
const trip = fc.record(
  { ...tripProperties, scheduleRelationship: fc.nat(9) },
  { requiredKeys: ['tripId'] },
);
const stopTimeUpdate = createPartial({
  stopId,
  stopSequence: fc.nat(4),
  arrival: createPartial({ time, delay }),
  departure: createPartial({ time, delay }),
  scheduleRelationship: fc.nat(3),
});
const tripUpdate = fc.record({
  trip,
  stopTimeUpdate: fc.array(stopTimeUpdate, { maxLength: 4 }),
  tripProperties: fc.record(tripProperties),
});
const vehicle = fc.record(
  {
    trip,
    stopId,
    currentStopSequence: fc.nat(4),
    currentStatus: fc.nat(2),
    timestamp: time.map(Math.abs),
  },
  { requiredKeys: ['trip'] },
);

test('any combination of entities gives responses that fit the contract', async () => {
  const timetable = await loadTimetable({});
  const property = fc.property(fc.array(tripUpdate), fc.array(vehicle), (tripUpdates, vehicles) => {
    const live = createLive(timetable, { now: '14:05', tripUpdates, vehicles });

    const results = [
      boardsResponseSchema.safeParse(buildBoards(live, ['A', 'B', 'C'])),
      positionsResponseSchema.safeParse(listPositions(live, 'L1')),
      ...TRIP_IDS.map((tripId) => tripSchema.nullable().safeParse(findTrip(live, tripId))),
    ];

    expect(results.filter(({ success }) => !success)).toEqual([]);
  });

  fc.assert(property, { seed: 20270111, numRuns: 300 });
});
