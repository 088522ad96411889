import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { BlePlxBeaconScanner } from './BlePlxBeaconScanner';

// The library's JavaScript runs unchanged, on a mock of its native module.
jest.mock('react-native-ble-plx', () => {
  jest.requireActual('react-native').NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn(),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
  };
  return jest.requireActual('react-native-ble-plx');
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const SERVICE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';
const isAndroid = Platform.OS === 'android';
const nativeModule = NativeModules.BlePlx;
let scanner: BlePlxBeaconScanner;

function setAndroidState({
  apiLevel = 34,
  hasNearbyDevices = true,
  accuracy = 'fine',
  isLocationOn = true,
}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(hasNearbyDevices);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn());
  (Location.hasServicesEnabledAsync as jest.Mock).mockResolvedValue(isLocationOn);
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: accuracy !== 'none',
    android: { accuracy },
  });
}

function setRadioState(state: string) {
  nativeModule.state.mockResolvedValue(state);
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

function emitDevice(serviceData: Record<string, string> | null) {
  DeviceEventEmitter.emit('ScanEvent', [null, { id: 'device', rssi: -70, serviceData }]);
}

async function startListening(listener = jest.fn()) {
  const unsubscribe = scanner.subscribeToAdvertisements(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setAndroidState({});
  setRadioState('PoweredOn');
  scanner = new BlePlxBeaconScanner();
});

afterEach(async () => {
  jest.clearAllTimers();
  await new BleManager().destroy();
});

describe('access', () => {
  test('reading the status before a request does not create the native client', async () => {
    expect(await scanner.getStatus()).toBe('notRequested');
    expect(nativeModule.createClient).not.toHaveBeenCalled();
  });

  test('remembers the request across launches', async () => {
    await scanner.requestAccess();

    expect(await new BlePlxBeaconScanner().getStatus()).toBe('ready');
  });

  test.each([
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('reports the radio state %s as %s', async (state, expectedStatus) => {
    setRadioState(state);

    expect(await scanner.requestAccess()).toBe(expectedStatus);
  });

  test('waits for the answer to the prompt while the radio state is Unknown', async () => {
    setRadioState('Unknown');
    const status = scanner.requestAccess();
    await jest.advanceTimersByTimeAsync(1_000);

    setRadioState('PoweredOn');

    expect(await status).toBe('ready');
  });

  test('reports Bluetooth turning off, and not the transient state before it', async () => {
    await scanner.requestAccess();
    const listener = jest.fn();
    scanner.subscribeToStatus(listener);

    setRadioState('Resetting');
    setRadioState('PoweredOff');
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['poweredOff']]);
  });

  test('requests location on Android only', async () => {
    await scanner.requestAccess();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test.each([
    [30, []],
    [31, [[['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']]]],
  ])(
    'requests the Bluetooth permissions of API level %d on Android only',
    async (apiLevel, calls) => {
      setAndroidState({ apiLevel, hasNearbyDevices: false });

      await scanner.requestAccess();

      expect(jest.mocked(PermissionsAndroid.requestMultiple).mock.calls).toEqual(
        isAndroid ? calls : [],
      );
    },
  );

  test.each([
    ['permissionDenied', { hasNearbyDevices: false }],
    ['locationDenied', { accuracy: 'none' }],
    ['locationImprecise', { accuracy: 'coarse' }],
    ['locationServicesOff', { isLocationOn: false }],
  ])('reports %s from Android settings on Android only', async (androidStatus, state) => {
    setAndroidState(state);

    expect(await scanner.requestAccess()).toBe(isAndroid ? androidStatus : 'ready');
  });

  test("opens Android's Bluetooth settings, or the app's settings on iOS", async () => {
    await scanner.openSystemSettings('poweredOff');

    const intentCalls = isAndroid ? [['android.settings.BLUETOOTH_SETTINGS']] : [];
    expect(jest.mocked(sendIntent).mock.calls).toEqual(intentCalls);
    expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });
});

describe('scanning', () => {
  beforeEach(() => scanner.requestAccess());

  test('runs one scan for all listeners, filtered by service and with repeats', async () => {
    await startListening();
    await startListening();

    expect(nativeModule.startDeviceScan.mock.calls).toEqual([
      [[SERVICE_UUID], { allowDuplicates: true, scanMode: 2 }],
    ]);
  });

  test('delivers the bytes of Eddystone service data only', async () => {
    const { listener } = await startListening();

    emitDevice(null);
    emitDevice({ [SERVICE_UUID]: 'AOf/' });

    expect(listener.mock.calls).toEqual([[{ frame: Uint8Array.of(0, 0xe7, 0xff), rssi: -70 }]]);
  });

  test('stops for good when the last listener is removed', async () => {
    const { unsubscribe } = await startListening();
    jest.clearAllMocks();

    unsubscribe();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
    expect(nativeModule.startDeviceScan).not.toHaveBeenCalled();
  });

  test('restarts after 5 minutes without delivering an advertisement twice', async () => {
    const { listener } = await startListening();

    await jest.advanceTimersByTimeAsync(300_000);
    emitDevice({ [SERVICE_UUID]: 'AOf/' });

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(2);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('starts at most 5 scans in 30 s', async () => {
    for (let secondIndex = 0; secondIndex < 30; secondIndex++) {
      const { unsubscribe } = await startListening();
      await jest.advanceTimersByTimeAsync(1_000);
      unsubscribe();
    }

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(5);
  });

  test('starts again after a scan error', async () => {
    await startListening();

    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode: 600 }), null]);
    await jest.advanceTimersByTimeAsync(7_000);

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(2);
  });
});
