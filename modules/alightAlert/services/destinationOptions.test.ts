import { buildTrip } from '@/dev/testing/alertJourney';

import { listDestinationOptions } from './destinationOptions';

const LINE = { stationIds: ['A', 'B', 'C', 'D'] };
const STOPS = [
  { stationId: 'A', arrival: 0, departure: 60 },
  { stationId: 'C', arrival: 300, departure: 330 },
  { stationId: 'D', arrival: 600, departure: 600 },
];
const TRAINS = [{ vehicleId: 'unit-1', beaconIds: [], trip: buildTrip(STOPS, 400) }];

test('sets apart the stations at which no supported train stops', () => {
  expect(listDestinationOptions(LINE, TRAINS).other).toEqual([{ stationId: 'B' }]);
});

test('offers every station when no train is known', () => {
  expect(listDestinationOptions(LINE, []).served).toHaveLength(4);
});

test('offers only the stops ahead of a chosen trip, with their times', () => {
  expect(listDestinationOptions(LINE, TRAINS, 'trip-1')).toEqual({
    served: [{ stationId: 'D', arrivalAt: '2027-01-11T05:10:00Z' }],
    other: [],
  });
});
