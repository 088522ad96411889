import type { StationBuses } from '@ekimae/contract/bus';
import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, neverRespond } from '@/dev/testing/FakeRiderApi';
import {
  createBusDeparture,
  createBusStop,
  createStationBuses,
} from '@/dev/testing/stationFixture';
import { TestApp } from '@/dev/testing/TestApp';

const BUS_URL = '/bus?stationId=wakaba';
const BUS_PATH = '/v1/stations/wakaba/buses';
const BAY = createBusStop('Wakaba Station', {
  bay: '2',
  departures: ['14:08', '14:20', '14:30', '14:40'].map((time) => createBusDeparture(time)),
});

function createApp(buses: Partial<StationBuses>): TestApp {
  const app = new TestApp();
  app.server.on('GET', BUS_PATH, () => createStationBuses(buses));
  return app;
}

const getLabels = (pattern: RegExp) =>
  screen.getAllByLabelText(pattern).map(({ props }) => props['aria-label']);

test('acceptance check 7: a station without a forecourt lists its nearby stops by distance', async () => {
  const app = createApp({
    stops: [
      createBusStop('Crossing', { walkMetres: 140 }),
      createBusStop('Post Office', { walkMetres: 320, isWalkEstimated: true }),
      createBusStop('School', { walkMetres: 600, bay: '1' }),
    ],
  });
  await app.open('/', { favourites: ['wakaba'] });

  fireEvent.press(screen.getByRole('button', { name: 'Bus' }));
  await app.advanceTime(100);

  expect(getLabels(/min walk$/)).toEqual([
    'Crossing, 140 m · 2 min walk',
    'Post Office, About 320 m · 4 min walk',
    'School · Bay 1, 600 m · 8 min walk',
  ]);
  expect(screen.getByLabelText('Map of the bus stops around Wakaba')).toBeTruthy();
});

test('a forecourt shows the next three buses of each bay', async () => {
  await createApp({ hasForecourt: true, stops: [BAY] }).open(BUS_URL);

  expect(screen.getByText('Bay 2')).toBeTruthy();
  expect(getLabels(/bus 11/)).toEqual([
    '14:08 bus 11 to City Hall, due now',
    '14:20 bus 11 to City Hall, in 12 minutes',
    '14:30 bus 11 to City Hall, in 22 minutes',
  ]);
});

test('offline after a restart, the stored buses that have not left are shown with their age', async () => {
  const app = createApp({ hasForecourt: true, stops: [BAY] });
  await app.open(BUS_URL);
  await app.setOnline(false);
  await app.jumpTime(20 * 60_000);

  await app.restart(BUS_URL);

  expect(screen.getByText('Last updated 14:07 (20 min ago)')).toBeTruthy();
  expect(getLabels(/bus 11/).map((label) => label.slice(0, 5))).toEqual(['14:30', '14:40']);
});

test.each<[string, Partial<StationBuses>]>([
  ['No bus stops nearby', { stops: [] }],
  ['Bus times not available', { timetable: null }],
  [
    'Bus times not available for today',
    {
      timetable: { publisher: 'Minato Bus', coversToday: false },
      stops: [createBusStop('School')],
    },
  ],
])('says "%s"', async (expectedText, buses) => {
  await createApp(buses).open(BUS_URL);

  expect(screen.getByText(expectedText)).toBeTruthy();
});

test('a build without a Maps key lists the stops with no map', async () => {
  const app = createApp({ stops: [createBusStop('School')] });
  Object.assign(app.services, { MapView: null });

  await app.open(BUS_URL);

  expect(screen.getByText('School')).toBeTruthy();
  expect(screen.queryByLabelText(/^Map of/)).toBeNull();
});

test('shows a skeleton while the buses load', async () => {
  const app = new TestApp();
  app.server.on('GET', BUS_PATH, neverRespond);

  await app.open(BUS_URL);

  expect(screen.getByLabelText('Loading')).toBeTruthy();
});

test('a failed load can be tried again', async () => {
  const app = new TestApp();
  app.server.on('GET', BUS_PATH, () => createErrorResponse(503, 'unavailable'));
  await app.open(BUS_URL);
  await app.advanceTime(2_000);
  app.server.on('GET', BUS_PATH, () => createStationBuses({ stops: [createBusStop('School')] }));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await app.advanceTime(100);

  expect(screen.getByText('School')).toBeTruthy();
});
