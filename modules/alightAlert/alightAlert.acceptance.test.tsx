import { getJourneyProgress } from '@ekimae/contract/alerts';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { BEACON_ID, buildTrip, toInstantMs } from '@/dev/testing/alertJourney';
import { FakeResponse } from '@/dev/testing/FakeRiderApi';
import { TestApp } from '@/dev/testing/TestApp';

import { handleAlertMessage } from './services/handleAlertMessage';
import { useAlertStore } from './store/useAlertStore';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => void (mockWakeLockCount -= 1);
    }, []),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const STOPS = [
  { stationId: 'shiomi', arrival: 0, departure: 60 },
  { stationId: 'kawabe', arrival: 600, departure: 630 },
  { stationId: 'yunohara', arrival: 870, departure: 900 },
  { stationId: 'takamine', arrival: 1200, departure: 1200 },
];
const ALERT_URL = '/alert?lineId=main&stationId=yunohara';
const WATCH_PATH = '/v1/device/alert-watch';

let app: TestApp;

const getTrip = () => buildTrip(STOPS, (app.serverClock.getNowMs() - toInstantMs(0)) / 1000);
const getState = () => useAlertStore.getState().alert?.state ?? 'idle';
const listWarnings = () =>
  app.services.notifier.shown.filter(({ title }) => title === 'Approaching Yunohara');
const listWatchMethods = () =>
  app.server.requests.filter(({ path }) => path === WATCH_PATH).map(({ method }) => method);

async function pressControl(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await app.advanceTime(100);
}

async function startAlert() {
  await app.open(ALERT_URL);
  await app.advanceTime(100);
  await pressControl('Start alert for Yunohara');
  await app.advanceTime(100);
}

async function boardTrain() {
  app.services.beaconScanner.setBeaconsInRange([BEACON_ID]);
  await app.advanceTime(22_000);
  await app.advanceTime(100);
}

async function passKawabe() {
  await app.jumpTime(620_000);
  await app.advanceTime(15_000);
}

beforeEach(() => {
  app = new TestApp({ time: new Date(toInstantMs(0)).toISOString() });
  app.server.on('GET', '/v1/lines/main/beacon-trains', () => ({
    trains: [{ vehicleId: 'unit-1', beaconIds: [BEACON_ID], trip: getTrip() }],
  }));
  app.server.on('GET', '/v1/trips/trip-1', getTrip);
  app.server.on('PUT', WATCH_PATH, () => new FakeResponse(204, ''));
  app.server.on('DELETE', WATCH_PATH, () => new FakeResponse(204, ''));
});

test('acceptance check 9: with Bluetooth off, starting an alert shows the guidance and stays idle', async () => {
  app.services.beaconScanner.setStatus('poweredOff');

  await startAlert();

  expect(screen.getByRole('heading', { name: 'Turn on Bluetooth' })).toBeOnTheScreen();
  expect(getState()).toBe('idle');
});

test('acceptance check 10: the approaching notification fires when the feed moves the train past the previous stop', async () => {
  await startAlert();
  await boardTrain();

  await passKawabe();

  expect(listWarnings()).toMatchObject([{ channel: 'alightAlert' }]);
  expect(screen.getByLabelText('Step 3 of 4: Approaching')).toBeOnTheScreen();
});

test('the guidance sheet opens the system settings', async () => {
  app.services.beaconScanner.setStatus('locationServicesOff');
  await startAlert();

  await pressControl('Open settings');

  expect(app.services.beaconScanner.openedSettings).toEqual(['locationServicesOff']);
});

test('with notifications refused, the state stays idle', async () => {
  app.services.notifier.promptResult = 'denied';

  await startAlert();

  expect(screen.getByRole('heading', { name: 'Allow notifications' })).toBeOnTheScreen();
  expect(getState()).toBe('idle');
});

test('a line without the alert gives the explanation in place of the button', async () => {
  await app.open('/alert?lineId=airport');

  expect(screen.getByText(/available on selected limited expresses/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start alert/ })).toBeNull();
});

test('scans and keeps the screen awake while waiting', async () => {
  await startAlert();

  expect([app.services.beaconScanner.isScanning, mockWakeLockCount]).toEqual([true, 1]);
});

test('boards with no connection, and then lets the phone lock', async () => {
  await startAlert();
  await app.setOnline(false);

  await boardTrain();

  expect(screen.getByText(/leaves Kawabe. You can lock your phone/)).toBeOnTheScreen();
  expect([app.services.beaconScanner.isScanning, mockWakeLockCount]).toEqual([false, 0]);
});

test('stays awake until the rider has been through the exact-alarm setting', async () => {
  app.services.notifier.needsExactAlarmSetting = true;
  await startAlert();
  await boardTrain();
  const wakeLockCountBefore = mockWakeLockCount;

  await pressControl('Allow');

  expect([wakeLockCountBefore, mockWakeLockCount]).toEqual([1, 0]);
  expect(screen.getByText(/You can lock your phone/)).toBeOnTheScreen();
});

test('after a restart, Home shows the alert and the warning does not repeat', async () => {
  await startAlert();
  await boardTrain();
  await passKawabe();

  await app.restart('/');
  await app.advanceTime(15_000);

  expect(screen.getByText('Alert for Yunohara')).toBeOnTheScreen();
  expect(listWarnings()).toHaveLength(1);
});

test("the server's message warns the rider while no screen is running", async () => {
  await startAlert();
  await boardTrain();
  const alertId = useAlertStore.getState().alert?.id;
  app.kill();
  await app.jumpTime(620_000);

  await handleAlertMessage(app.services, { alertId, progress: getJourneyProgress(getTrip(), 2) });

  expect(listWarnings()).toHaveLength(1);
});

test("cancelling removes the scheduled notifications and the server's watch", async () => {
  await startAlert();
  await boardTrain();

  await pressControl('Cancel alert');
  await app.advanceTime(100);

  expect(app.services.notifier.scheduled.size).toBe(0);
  expect(listWatchMethods()).toEqual(['PUT', 'DELETE']);
});

test('turning Bluetooth off fails the alert with a notice', async () => {
  await startAlert();

  await act(async () => app.services.beaconScanner.setStatus('poweredOff'));
  await app.advanceTime(100);

  expect(screen.getByText('Bluetooth was turned off')).toBeOnTheScreen();
  expect(app.services.notifier.shown).toMatchObject([{ title: 'Bluetooth was turned off' }]);
});
