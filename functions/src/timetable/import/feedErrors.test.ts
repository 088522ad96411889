import { buildFeedFiles, zipFiles } from '@/dev/testing/buildFeed';
import { buildTestRelease } from '@/dev/testing/buildTestRelease';

import { MAX_CALL_COUNT } from './railTrips';

function importEdited(fileName, searchText, replacement) {
  const files = buildFeedFiles();
  files[fileName] = files[fileName].replace(searchText, replacement);
  return buildTestRelease(zipFiles(files));
}

test.each(['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt', 'calendar.txt'])(
  'a feed without %s is refused by that name',
  async (fileName) => {
    await expect(buildTestRelease({ tables: { [fileName]: null } })).rejects.toThrow(fileName);
  },
);

test.each([
  ['agency.txt', 'Asia/Tokyo', 'Tokyo', 'row 2: agency_timezone "Tokyo" is not an IANA time zone'],
  ['stops.txt', 'B,Station B', 'A,Station B', 'row 3: stop_id "A" is already used'],
  [
    'stops.txt',
    '35,139.01',
    '139.01,35',
    'row 3: stop_lat "139.01" is not a number from -90 to 90',
  ],
  ['routes.txt', 'L1,2', 'L1,rail', 'row 2: route_type "rail" is not a non-negative integer'],
  ['calendar.txt', '20230101', '20230230', 'row 2: start_date "20230230" is not a date'],
  ['calendar.txt', '20301231', '20221231', 'row 2: end_date "20221231" is before start_date'],
  ['calendar.txt', 'daily,1', 'daily,yes', 'row 2: monday "yes" is not one of 0, 1'],
  ['trips.txt', 'L1,daily,up', 'L9,daily,up', 'row 3: route_id "L9" is not in routes.txt'],
  ['trips.txt', 'daily,up', 'never,up', 'row 3: service_id "never" is not in calendar.txt'],
  ['trips.txt', 'up-1,1', 'up-1,2', 'row 3: direction_id "2" is not one of 0, 1'],
  ['stop_times.txt', 'up-1,1', 'up-9,1', 'row 5: trip_id "up-9" is not in trips.txt'],
  ['stop_times.txt', '2,B', '2,Q', 'row 3: stop_id "Q" is not in stops.txt'],
  ['stop_times.txt', '14:10:00', '14:70:00', 'row 3: arrival_time "14:70:00" is not a time'],
  ['stop_times.txt', '3,C', '2,C', 'row 4: stop_sequence "2" appears twice in trip "down-1"'],
  ['stop_times.txt', /14:20/g, '00:20', 'row 4: departure_time "00:20:00" is before the previous'],
])('%s with %s changed to %s is refused with the row and value', async (...row) => {
  const [fileName, searchText, replacement, expected] = row;

  await expect(importEdited(fileName, searchText, replacement)).rejects.toThrow(
    `${fileName} ${expected}`,
  );
});

test.each([
  [
    'stops.txt',
    'stop_id,stop_name,stop_lat,stop_lon,parent_station\nA,a,0,0,gone\n',
    'stops.txt row 2: parent_station "gone" is not a station',
  ],
  [
    'frequencies.txt',
    'trip_id,start_time,end_time,headway_secs\nup-1,6:00:00,7:00:00,0\n',
    'frequencies.txt row 2: headway_secs "0" must be positive',
  ],
  [
    'frequencies.txt',
    'trip_id,start_time,end_time,headway_secs\nup-9,6:00:00,7:00:00,600\n',
    'frequencies.txt: trip_id "up-9" is not in trips.txt',
  ],
  [
    'calendar_dates.txt',
    'service_id,date,exception_type\ndaily,20270111,1\ndaily,20270111,2\n',
    'calendar_dates.txt row 3: date "20270111" is both added to and removed from service "daily"',
  ],
  ['routes.txt', 'route_id,route_type\nL1,3\n', 'no rail route. Its route_type values are: 3.'],
])('%s as %j is refused with the cause', async (fileName, text, expected) => {
  await expect(buildTestRelease({ tables: { [fileName]: text } })).rejects.toThrow(expected);
});

test('frequencies that expand past the limit of stop times are refused', async () => {
  const calls = Array.from({ length: 30 }, (_, index) => `S${index} 00:${10 + index}`);
  const frequencies = 'trip_id,start_time,end_time,headway_secs\nt,0:00:00,24:00:00,1\n';

  const result = buildTestRelease({
    trips: [{ id: 't', calls }],
    tables: { 'frequencies.txt': frequencies },
  });

  await expect(result).rejects.toThrow(`the limit is ${MAX_CALL_COUNT}`);
});

test('a time that is slightly out of order is a warning', async () => {
  const { warnings } = await importEdited('stop_times.txt', /14:20/g, '14:09');

  expect(warnings).toEqual(['Trips whose times go backwards: 1, such as "down-1".']);
});

test('a trip whose dates are all outside the calendar is a warning', async () => {
  const trips = [
    { id: 'regular', calls: ['A 08:00', 'B 08:10'] },
    { id: 'summer', serviceId: 'extra', calls: ['A 09:00', 'B 09:10'] },
  ];
  const tables = { 'calendar_dates.txt': 'service_id,date,exception_type\nextra,20270801,1\n' };

  const { warnings } = await buildTestRelease({ trips, endDate: '20270331', tables });

  expect(warnings).toEqual([
    'Trips left out for running on no date from 2023-01-01 to 2027-03-31: 1, such as "summer".',
  ]);
});
