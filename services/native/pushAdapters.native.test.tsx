import * as BackgroundTask from 'expo-background-task';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { ExpoBackgroundScheduler } from './ExpoBackgroundScheduler';
import { ExpoLocalNotifier } from './ExpoLocalNotifier';
import { ExpoPhotoLibrary } from './ExpoPhotoLibrary';
import { ExpoRemoteMessaging } from './ExpoRemoteMessaging';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'test.example.ekimae' } },
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    async move() {}
  },
}));

const notifications = jest.mocked(Notifications);
const getDefinedTask = () => jest.mocked(TaskManager.defineTask).mock.lastCall[1];

beforeEach(() => jest.clearAllMocks());

describe('ExpoLocalNotifier', () => {
  const alert = {
    id: 'alert',
    channel: 'alightAlert',
    title: 'Next stop',
    body: 'Kawabe',
    route: '/alert',
  } as const;

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (response, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    await expect(new ExpoLocalNotifier().getPermission('disruption')).resolves.toBe(expected);
  });

  test.each([
    ['alightAlert', 'denied'],
    ['disruption', 'granted'],
  ])('with its sound turned off, the %s channel is %s', async (channel, expected) => {
    const ios = Platform.select({ ios: { allowsSound: false } });
    notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true, ios });
    notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.LOW,
    });

    await expect(new ExpoLocalNotifier().getPermission(channel)).resolves.toBe(expected);
  });

  test('creates the channels before the prompt, on Android only', async () => {
    let channelIds;
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { granted: false };
    });

    await new ExpoLocalNotifier().requestPermission('disruption');

    expect(channelIds).toEqual(Platform.OS === 'android' ? ['disruption', 'alightAlert'] : []);
  });

  test('schedules an alighting alert as time-sensitive on its channel', async () => {
    const triggerAtMs = Date.now() + 60_000;

    await new ExpoLocalNotifier().schedule(alert, triggerAtMs);

    expect(notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'alert',
      content: { sound: true, interruptionLevel: 'timeSensitive', data: { route: '/alert' } },
      trigger: { type: 'date', date: triggerAtMs, channelId: 'alightAlert' },
    });
  });

  test('never cancels the pending notification in order to move it', async () => {
    await new ExpoLocalNotifier().schedule(alert, Date.now() + 60_000);

    expect(notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test('shows a notification at once when its time has passed', async () => {
    await new ExpoLocalNotifier().schedule(alert, Date.now() - 1);

    const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ channelId: 'alightAlert' });
  });

  test('cancels the scheduled notification that a shown one replaces', async () => {
    await new ExpoLocalNotifier().show(alert);

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert');
  });

  test.each([
    [null, true],
    [{ type: 'date' }, true],
    [{ type: 'push' }, false],
  ])('in the foreground, the trigger %j gives banner and sound: %s', async (trigger, expected) => {
    new ExpoLocalNotifier();
    const [handler] = notifications.setNotificationHandler.mock.lastCall;

    const behaviour = await handler.handleNotification({ request: { trigger } });

    expect(behaviour).toMatchObject({ shouldShowBanner: expected, shouldPlaySound: expected });
  });

  test('opens the exact-alarm setting of this app', async () => {
    await new ExpoLocalNotifier().openExactAlarmSetting();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:test.example.ekimae',
      },
    );
  });

  test('reports the tap that launched the app, and clears it', () => {
    const response = { notification: { request: { content: { data: { route: '/status' } } } } };
    notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    const listener = jest.fn();

    new ExpoLocalNotifier().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/status']]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('ExpoRemoteMessaging', () => {
  test('returns the token with its platform, and registers the message task', async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });

    const token = await new ExpoRemoteMessaging().getToken();

    expect(token).toEqual({ platform: Platform.OS, value: 'token' });
    expect(notifications.registerTaskAsync).toHaveBeenCalled();
  });

  test('returns no token for a build without a push service', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp.'));

    await expect(new ExpoRemoteMessaging().getToken()).resolves.toBeNull();
  });

  test.each([
    ['a data-only message', { data: { dataString: '{"type":"status"}' } }, [[{ type: 'status' }]]],
    ['a message without a body', { data: {} }, []],
    ['a notification action', { actionIdentifier: 'open' }, []],
  ])('calls the handler as expected for %s', async (_description, data, expectedCalls) => {
    const handler = jest.fn();
    new ExpoRemoteMessaging().setPayloadHandler(handler);

    await getDefinedTask()({ data });

    expect(handler.mock.calls).toEqual(expectedCalls);
  });
});

describe('ExpoBackgroundScheduler', () => {
  test('requests the shortest interval', async () => {
    await new ExpoBackgroundScheduler().setEnabled(true);

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), {
      minimumInterval: 15,
    });
  });

  test('reports a rejected task to the system as failed', async () => {
    new ExpoBackgroundScheduler().defineTask(() => Promise.reject(new Error('Network Error')));

    await expect(getDefinedTask()({})).resolves.toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});

describe('ExpoPhotoLibrary', () => {
  const uprightPhoto = { uri: 'file:///cache/upright.jpg', width: 2400, height: 3200 };

  function mockManipulator() {
    const context = {
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => ({ saveAsync: async () => uprightPhoto, release() {} }),
      release() {},
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
    return context;
  }

  test('resolves with null when the pick is cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(new ExpoPhotoLibrary().pickPhoto()).resolves.toBeNull();
  });

  test('decodes a rotated 48-megapixel photo scaled down, and uses the decoded size', async () => {
    const asset = { uri: 'file:///cache/rotated.heic', width: 8064, height: 6048 };
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    const decodedImage = { release() {} };
    jest.mocked(Image.loadAsync).mockResolvedValue(decodedImage);
    mockManipulator();

    const photo = await new ExpoPhotoLibrary().pickPhoto();

    expect(Image.loadAsync).toHaveBeenCalledWith(asset.uri, { maxWidth: 3200, maxHeight: 3200 });
    expect(jest.mocked(ImageManipulator.manipulate).mock.calls).toEqual([[decodedImage]]);
    expect(photo).toEqual(uprightPhoto);
  });

  test('rejects when the file cannot be decoded', async () => {
    const assets = [{ uri: 'file:///cache/truncated.jpg' }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    jest.mocked(Image.loadAsync).mockRejectedValue(new Error('Failed to load an image'));

    await expect(new ExpoPhotoLibrary().pickPhoto()).rejects.toThrow('Failed to load');
  });

  test('moves the cropped and scaled image to the document directory', async () => {
    const context = mockManipulator();
    const move = jest.spyOn(File.prototype, 'move');
    const crop = { originX: 460, originY: 0, width: 1480, height: 3200 };
    const outputSize = { width: 740, height: 1600 };

    const fileName = await new ExpoPhotoLibrary().storeWallpaper(uprightPhoto, crop, outputSize);

    expect(context.crop).toHaveBeenCalledWith(crop);
    expect(context.resize).toHaveBeenCalledWith(outputSize);
    expect(move).toHaveBeenCalledWith({ uri: `file:///documents/${fileName}` });
  });
});
