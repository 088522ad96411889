import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeMembership } from '@/dev/testing/FakeMembership';
import { createErrorResponse } from '@/dev/testing/FakeRiderApi';
import { createRallyEvent } from '@/dev/testing/memberFixture';
import { TEST_TIME } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';

const STAMPS_PATH = '/v1/events/trail/stamps';
const COLLECTED_BEACON_ID = '1'.repeat(32);
const NEW_BEACON_ID = '2'.repeat(32);
const UNRELATED_BEACON_ID = '3'.repeat(32);

let app: TestApp;
let membership: FakeMembership;

const listReports = () =>
  app.server.requests.filter(({ path }) => path === STAMPS_PATH).map(({ body }) => body);

function answerReport(beaconIds: string[]) {
  const event = createRallyEvent();
  if (beaconIds.includes(COLLECTED_BEACON_ID)) {
    return { stampPointId: 'shiomi', isNewStamp: false, isRewardGranted: false, event };
  }
  if (!beaconIds.includes(NEW_BEACON_ID)) return createErrorResponse(422, 'beacon_not_recognised');
  event.stampPoints[1].collectedAt = TEST_TIME;
  return { stampPointId: 'wakaba', isNewStamp: true, isRewardGranted: true, event };
}

async function openScreen(beaconIds: string[], scanDurationMs = 2_500) {
  app.services.beaconScanner.setBeaconsInRange(beaconIds);
  await app.open('/events/trail/collect');
  await app.advanceTime(100);
  await app.advanceTime(scanDurationMs);
}

beforeEach(async () => {
  app = new TestApp();
  membership = new FakeMembership(app);
  membership.events = [createRallyEvent()];
  app.server.on('POST', STAMPS_PATH, ({ body }) => answerReport(body.beaconIds));
  await membership.signIn();
});

test('shows the stamp and the reward for the last stamp point', async () => {
  await openScreen([NEW_BEACON_ID]);

  expect(screen.getByRole('heading', { name: 'Wakaba collected' })).toBeOnTheScreen();
  expect(screen.getByText('Free entry to Yunohara Baths')).toBeOnTheScreen();
});

test('stops scanning once the server has recognised a beacon', async () => {
  await openScreen([NEW_BEACON_ID]);

  expect(app.services.beaconScanner.isScanning).toBe(false);
});

test('says that a stamp is already collected', async () => {
  await openScreen([COLLECTED_BEACON_ID]);

  expect(screen.getByText('You already have Shiomi')).toBeOnTheScreen();
});

test('reports an unrelated beacon once, and then says that no stamp point is nearby', async () => {
  await openScreen([UNRELATED_BEACON_ID], 15_000);

  expect(listReports()).toEqual([{ beaconIds: [UNRELATED_BEACON_ID] }]);
  expect(screen.getByText('No stamp point nearby')).toBeOnTheScreen();
});

test('collects the stamp on a second try', async () => {
  await openScreen([], 15_000);
  app.services.beaconScanner.setBeaconsInRange([NEW_BEACON_ID]);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await app.advanceTime(2_500);

  expect(screen.getByText('Wakaba collected')).toBeOnTheScreen();
});

test('does not scan outside the event', async () => {
  membership.events = [createRallyEvent({ startAt: '2027-02-01T00:00:00+09:00' })];

  await openScreen([NEW_BEACON_ID]);

  expect(screen.getByText("This rally hasn't started")).toBeOnTheScreen();
  expect(listReports()).toEqual([]);
});

test('shows the end of the event when the server reports it', async () => {
  app.server.on('POST', STAMPS_PATH, () => createErrorResponse(409, 'event_ended'));

  await openScreen([NEW_BEACON_ID]);

  expect(screen.getByText('This rally has ended')).toBeOnTheScreen();
});

test('reports nothing while offline, and says why', async () => {
  await openScreen([NEW_BEACON_ID], 0);

  await app.setOnline(false);
  await app.advanceTime(5_000);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(listReports()).toEqual([]);
});

test('shows the guidance with Bluetooth off', async () => {
  app.services.beaconScanner.setStatus('poweredOff');

  await openScreen([NEW_BEACON_ID]);

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('starts scanning when Bluetooth comes on', async () => {
  app.services.beaconScanner.setStatus('poweredOff');
  await openScreen([NEW_BEACON_ID]);

  await act(async () => app.services.beaconScanner.setStatus('ready'));
  await app.advanceTime(100);
  await app.advanceTime(2_500);

  expect(screen.getByText('Wakaba collected')).toBeOnTheScreen();
});
