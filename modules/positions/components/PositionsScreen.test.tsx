import type { Trip } from '@ekimae/contract/live';
import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/dev/testing/FakeRiderApi';
import { TestApp } from '@/dev/testing/TestApp';
import { createPosition, createTrip } from '@/dev/testing/trainFixture';

const MARKER_NAME = 'Limited Express to Takamine, Between Shiomi and Sakuragaoka';
const POSITIONS_PATH = '/v1/lines/main/positions';
const TRAIN_URL = '/trains/express?serviceDate=2027-01-11&stationId=sakuragaoka';

function createApp(trip: Trip = createTrip()): TestApp {
  const app = new TestApp();
  const positions = trip.position ? [trip.position] : [];
  app.server.on('GET', POSITIONS_PATH, () => ({ observedAt: trip.observedAt, positions }));
  app.server.on('GET', /^\/v1\/trips\//, () => trip);
  return app;
}

function countRequests(app: TestApp, path: string): number {
  return app.server.requests.filter((request) => request.path === path).length;
}

describe('train positions', () => {
  it('shows each train with its type, destination, location and delay', async () => {
    await createApp(createTrip({}, 4)).open('/positions');

    expect(screen.getByRole('button', { name: `${MARKER_NAME}, 4 min late` })).toBeOnTheScreen();
    expect(screen.getByText('Live · updated 14:07')).toBeOnTheScreen();
  });

  it('opens on the line of the station shown on Home', async () => {
    await createApp().open('/positions', { favourites: ['airport'] });

    expect(screen.getByRole('radio', { name: 'Airport Line' })).toBeChecked();
  });

  it('refreshes every 30 seconds', async () => {
    const app = createApp();
    await app.open('/positions');

    await app.advanceTime(30_000);

    expect(countRequests(app, POSITIONS_PATH)).toBe(2);
  });

  it('keeps the trains and gives their age after 6 minutes offline', async () => {
    const app = createApp();
    await app.open('/positions');

    await app.setOnline(false);
    await app.jumpTime(6 * 60_000);

    expect(screen.getByText('Last updated 14:07 (6 min ago)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MARKER_NAME })).toBeOnTheScreen();
    expect(screen.queryByText(/^Live/)).toBeNull();
  });

  it('says so when the railway has no realtime feed', async () => {
    await createApp(createTrip({ observedAt: null, position: null })).open('/positions');

    expect(screen.getByText('No live positions')).toBeOnTheScreen();
  });

  it("opens a train's stops from its marker, and stops refreshing underneath", async () => {
    const app = createApp();
    await app.open('/positions');

    fireEvent.press(screen.getByRole('button', { name: MARKER_NAME }));
    await app.advanceTime(100);
    await app.advanceTime(31_000);

    expect(screen.getByRole('button', { name: 'Sakuragaoka, 14:14, Next' })).toBeOnTheScreen();
    expect(countRequests(app, POSITIONS_PATH)).toBe(1);
  });
});

describe('train detail', () => {
  it("gives a late train's new time beside the old one", async () => {
    await createApp(createTrip({}, 4)).open(TRAIN_URL);

    expect(screen.getByText('Leaves Sakuragaoka at 14:18')).toBeOnTheScreen();
    expect(screen.getByText('14:14')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it('gives a cancelled train no countdown', async () => {
    await createApp(createTrip({ state: 'cancelled', position: null })).open(TRAIN_URL);

    expect(screen.getByText('This train is cancelled')).toBeOnTheScreen();
    expect(screen.queryByText(/\d min$/)).toBeNull();
  });

  it('does not call a train live when the feed says nothing about it', async () => {
    await createApp(createTrip({ state: 'scheduled', position: null })).open(TRAIN_URL);

    expect(screen.getByText('Scheduled · updated 14:07')).toBeOnTheScreen();
  });

  it('asks for a trip whose id has URL syntax in it', async () => {
    const tripId = '平日/1 #2%';
    const app = createApp(createTrip({ tripId, position: createPosition({ trainId: tripId }) }));
    await app.open('/positions');

    fireEvent.press(screen.getByRole('button', { name: MARKER_NAME }));
    await app.advanceTime(100);

    expect(countRequests(app, `/v1/trips/${encodeURIComponent(tripId)}`)).toBe(1);
  });

  it('says so when the trip is unknown', async () => {
    const app = new TestApp();
    app.server.on('GET', /^\/v1\/trips\//, () => createErrorResponse(404, 'unknown_trip'));

    await app.open(TRAIN_URL);

    expect(screen.getByText('Train not found')).toBeOnTheScreen();
  });
});
