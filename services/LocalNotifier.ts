/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `alightAlert` vibrates and is time-sensitive, so it is delivered during a Focus. */
export type NotificationChannel = 'disruption' | 'alightAlert';

export interface LocalNotification {
  /** A notification replaces the scheduled or displayed one that has the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The app route that a tap opens, such as `/status`. */
  route: string;
}

export interface LocalNotifier {
  /** True on Android 12 and later, where the app cannot read the setting's current value. */
  readonly needsExactAlarmSetting: boolean;

  /**
   * Also `denied` when the rider has turned `channel` off, or has silenced `alightAlert`, which
   * stops its vibration too.
   */
  getPermission(channel: NotificationChannel): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(channel: NotificationChannel): Promise<NotificationPermission>;
  /** Opens the app's page in the system settings. */
  openPermissionSettings(): Promise<void>;
  /** Resolves when the rider returns from the "Alarms & reminders" setting. */
  openExactAlarmSetting(): Promise<void>;

  show(notification: LocalNotification): Promise<void>;
  /** `triggerAtMs` is on the device's clock, without the server offset. A past time shows at once. */
  schedule(notification: LocalNotification, triggerAtMs: number): Promise<void>;
  /** Cancels a scheduled notification. One that is already displayed stays. */
  cancel(id: string): Promise<void>;

  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (route: string) => void): () => void;
}
