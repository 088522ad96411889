import type { DeviceToken } from '@ekimae/contract/push';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import type { RemoteMessaging } from '../RemoteMessaging';

const TASK_NAME = 'remote-message';

export class ExpoRemoteMessaging implements RemoteMessaging {
  async getToken(): Promise<DeviceToken | null> {
    // It rejects on an Android build without a Google services file, which needs no relay.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (!token) return null;
    // Messages arrive only for a token that this method has returned. The registration persists.
    await Notifications.registerTaskAsync(TASK_NAME);
    return toDeviceToken(token);
  }

  subscribeToTokenChanges(listener: (token: DeviceToken) => void): () => void {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    );
    return () => subscription.remove();
  }

  setPayloadHandler(handler: (payload: unknown) => Promise<void>): void {
    TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
      // Android runs the task for a tap on a notification action too.
      const json = 'actionIdentifier' in data ? undefined : data.data.dataString;
      if (!json) return Notifications.BackgroundNotificationTaskResult.NoData;
      await handler(JSON.parse(json));
      return Notifications.BackgroundNotificationTaskResult.NewData;
    });
  }
}

function toDeviceToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { platform: type === 'ios' ? 'ios' : 'android', value: data };
}
