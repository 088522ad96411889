import type { Clock } from '@ekimae/contract/clock';
import { createStore } from 'zustand';

import type {
  LocalNotification,
  LocalNotifier,
  NotificationPermission,
} from '@/services/LocalNotifier';

interface NotifierState {
  permission: NotificationPermission;
  /** The notification that `FakeNotificationBanner` displays. */
  banner: LocalNotification | null;
}

export class FakeLocalNotifier implements LocalNotifier {
  readonly state = createStore<NotifierState>(() => ({ permission: 'undetermined', banner: null }));
  /** Every notification that was displayed, oldest first. */
  readonly shown: LocalNotification[] = [];
  readonly scheduled = new Map<string, { notification: LocalNotification; triggerAtMs: number }>();
  /** The rider's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  needsExactAlarmSetting = false;
  openedSettings: ('permission' | 'exactAlarm')[] = [];

  private readonly tapListeners = new Set<(route: string) => void>();
  private launchRoute: string | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.state.getState().permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.state.getState().permission === 'undetermined') this.setPermission(this.promptResult);
    return this.getPermission();
  }

  async openPermissionSettings(): Promise<void> {
    this.openedSettings.push('permission');
  }

  async openExactAlarmSetting(): Promise<void> {
    this.openedSettings.push('exactAlarm');
  }

  async show(notification: LocalNotification): Promise<void> {
    this.display(notification);
  }

  async schedule(notification: LocalNotification, triggerAtMs: number): Promise<void> {
    this.scheduled.set(notification.id, { notification, triggerAtMs });
    this.fireDueNotifications();
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  subscribeToTaps(listener: (route: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchRoute) listener(this.launchRoute);
    this.launchRoute = null;
    return () => this.tapListeners.delete(listener);
  }

  setPermission(permission: NotificationPermission): void {
    this.state.setState({ permission });
  }

  /** Displays the scheduled notifications whose time the clock has reached. */
  fireDueNotifications(): void {
    for (const { notification, triggerAtMs } of this.scheduled.values()) {
      if (triggerAtMs <= this.clock.getNowMs()) this.display(notification);
    }
  }

  /** With no listener, the tap counts as the one that launches the app. */
  tap(id: string): void {
    const notification = this.shown.findLast((candidate) => candidate.id === id);
    if (!notification) throw new Error(`No notification with id ${id} was displayed.`);
    this.dismissBanner();
    if (this.tapListeners.size === 0) this.launchRoute = notification.route;
    this.tapListeners.forEach((listener) => listener(notification.route));
  }

  dismissBanner(): void {
    this.state.setState({ banner: null });
  }

  private display(notification: LocalNotification): void {
    this.scheduled.delete(notification.id);
    if (this.state.getState().permission !== 'granted') return;
    this.shown.push(notification);
    this.state.setState({ banner: notification });
  }
}
