import type { Clock } from '@ekimae/contract/clock';

import type { LocalNotifier } from '@/services/LocalNotifier';

import { type AlertEvent, reduceAlert } from './alertReducer';
import {
  getNotificationCommands,
  type NotificationCommand,
  recordCommand,
} from './notificationPlan';
import type { StoredAlert } from '../validation/alertSchema';

interface AlertEnvironment {
  /** `setState` may return a promise that resolves once the state is on disk. */
  store: { getState(): StoredAlert; setState(change: Partial<StoredAlert>): unknown };
  notifier: LocalNotifier;
  /** The server's time. */
  clock: Clock;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

/** Events come from the scanner, the poll and remote messages, and their calls must not interleave. */
let pendingSync: Promise<unknown> = Promise.resolve();

/**
 * Reduces and stores the alert at once, then updates the system's notifications. Rejects if the
 * system refuses one; the next event tries it again.
 */
export async function applyAlertEvent(
  environment: AlertEnvironment,
  event: AlertEvent,
): Promise<void> {
  const { store, clock } = environment;
  const previousAlert = store.getState().alert;
  const alert = reduceAlert(previousAlert, event, clock.getNowMs());
  if (alert !== previousAlert) await store.setState({ alert });
  const sync = pendingSync.then(() => syncNotifications(environment, event.type === 'resumed'));
  pendingSync = Promise.allSettled([sync]);
  await sync;
}

async function syncNotifications(environment: AlertEnvironment, isRescheduling: boolean) {
  const { store, clock } = environment;
  const { alert, dueTimesById } = store.getState();
  for (const command of getNotificationCommands(
    alert,
    dueTimesById,
    clock.getNowMs(),
    isRescheduling,
  )) {
    await runCommand(environment, command);
    await store.setState({ dueTimesById: recordCommand(store.getState().dueTimesById, command) });
  }
}

function runCommand({ notifier, clockOffsetMs }: AlertEnvironment, command: NotificationCommand) {
  if (command.type === 'cancel') return notifier.cancel(command.id);
  const { dueAtMs, ...content } = command.notification;
  const notification = { ...content, channel: 'alightAlert', route: '/alert' } as const;
  return command.type === 'show'
    ? notifier.show(notification)
    : notifier.schedule(notification, dueAtMs - clockOffsetMs);
}
