import { TEST_CALENDAR } from '@/dev/testing/railwayFixture';
import { createBusDeparture } from '@/dev/testing/stationFixture';

import { describeBus, getBusWait } from './busWording';

test.each([
  ['2027-01-11T14:07:30', '2027-01-11', '14:10', 'in 2 minutes'],
  ['2027-01-11T23:50:00', '2027-01-12', '00:20', 'in 30 minutes'],
  ['2027-01-12T01:50:00', '2027-01-12', '02:10', 'in 20 minutes'],
  ['2027-01-11T14:07:00', '2027-01-11', '18:30', 'in 4 hours'],
  ['2027-01-11T23:50:00', '2027-01-12', '06:00', 'Tomorrow'],
  ['2027-01-12T00:50:00', '2027-01-12', '06:00', 'in 5 hours'],
  ['2027-01-15T22:00:00', '2027-01-18', '06:00', 'Mon 18'],
])('at %s, a bus on %s at %s reads "%s"', (now, date, time, expectedWait) => {
  const departure = createBusDeparture(time, date);

  const wait = getBusWait(departure, Date.parse(`${now}+09:00`), TEST_CALENDAR.utcOffsets);

  expect(describeBus(departure, wait)).toBe(`${time} bus 11 to City Hall, ${expectedWait}`);
});
