import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  LocalNotifier,
  NotificationChannel,
  NotificationPermission,
} from '../LocalNotifier';

const FIRST_EXACT_ALARM_API_LEVEL = 31;
/** iOS rounds a trigger down to the second, and rejects it if that time has passed. */
const MIN_SCHEDULE_DELAY_MS = 2_000;

const ANDROID_CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
  disruption: {
    name: 'Disruption alerts',
    description: 'Delays and suspensions on your lines',
    importance: Notifications.AndroidImportance.HIGH,
  },
  alightAlert: {
    name: 'Alighting alerts',
    description: 'A warning before your station',
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
    vibrationPattern: [0, 700, 300, 700, 300, 700],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  },
};

export class ExpoLocalNotifier implements LocalNotifier {
  readonly needsExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= FIRST_EXACT_ALARM_API_LEVEL;

  constructor() {
    Notifications.setNotificationHandler({
      async handleNotification({ request: { trigger } }) {
        // Android passes data-only messages here too, and would display them as empty banners.
        const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
        return {
          shouldShowBanner: isLocal,
          shouldShowList: isLocal,
          // Without sound, Android does not vibrate either.
          shouldPlaySound: isLocal,
          shouldSetBadge: false,
        };
      },
    });
  }

  async getPermission(channel: NotificationChannel): Promise<NotificationPermission> {
    const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undetermined' : 'denied';
    const { NONE, DEFAULT } = Notifications.AndroidImportance;
    const androidChannel =
      Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(channel) : null;
    const importance = androidChannel?.importance ?? DEFAULT;
    const isSilent = importance < DEFAULT || ios?.allowsSound === false;
    return importance === NONE || (isSilent && channel === 'alightAlert') ? 'denied' : 'granted';
  }

  async requestPermission(channel: NotificationChannel): Promise<NotificationPermission> {
    // Android shows its prompt only to an app that has a channel.
    await createChannels();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted ? this.getPermission(channel) : 'denied';
  }

  async openPermissionSettings(): Promise<void> {
    await openSettings();
  }

  async openExactAlarmSetting(): Promise<void> {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  }

  async show(notification: LocalNotification): Promise<void> {
    // On Android, showing a notification at once leaves the alarm of the same id pending.
    await this.cancel(notification.id);
    await this.submitRequest(notification, { channelId: notification.channel });
  }

  async schedule(notification: LocalNotification, triggerAtMs: number): Promise<void> {
    if (triggerAtMs < Date.now() + MIN_SCHEDULE_DELAY_MS) return this.show(notification);
    // The system replaces the pending notification in one step, so a failure keeps the old one.
    await this.submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: notification.channel,
    });
  }

  async cancel(id: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(id);
  }

  subscribeToTaps(listener: (route: string) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const route = response?.notification.request.content.data?.route;
      if (typeof route !== 'string') return;
      // Otherwise the next subscriber would receive this tap as the one that launched the app.
      Notifications.clearLastNotificationResponse();
      listener(route);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  }

  private async submitRequest(
    { id, channel, title, body, route }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { route },
        sound: true,
        interruptionLevel: channel === 'alightAlert' ? 'timeSensitive' : 'active',
      },
      trigger,
    });
  }
}

/** Idempotent: Android keeps the rider's changes to an existing channel. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );
}
