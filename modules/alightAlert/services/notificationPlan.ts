import { millisecondsInMinute } from 'date-fns/constants';

import {
  describeEstimate,
  describeFailure,
  describeReminder,
  describeWarning,
  describeWrongTrain,
  type NoticeText,
} from './alertWording';
import { getWaitingDeadlineMs } from './boarding';
import type { AlightAlert, Journey, NotificationLedger } from '../validation/alertSchema';

const MIN_ESTIMATE_LEAD_MS = millisecondsInMinute;
const REMINDER_LEAD_MS = 2 * millisecondsInMinute;
const MIN_FINAL_LEG_FOR_REMINDER_MS = 5 * millisecondsInMinute;
/** A delivered estimate is scheduled again only if a new delay puts it at least this far ahead. */
const MIN_RESCHEDULE_LEAD_MS = 3 * millisecondsInMinute;
const IMMEDIATELY = 0;

export interface PlannedNotification extends NoticeText {
  id: string;
  dueAtMs: number;
}

export type NotificationCommand =
  { type: 'show' | 'schedule'; notification: PlannedNotification } | { type: 'cancel'; id: string };

export function getEstimateId(alert: AlightAlert): string {
  return `${alert.id}/estimate`;
}

/** Every notification that the alert's state calls for, whether or not it has been delivered. */
export function planNotifications(alert: AlightAlert | null): PlannedNotification[] {
  if (!alert || alert.state === 'cancelled') return [];
  const { id, state, destinationName, journey, failure, warning, wrongTrains } = alert;
  const plan: PlannedNotification[] = [];
  const add = (name: string, dueAtMs: number, notice: NoticeText) =>
    plan.push({ id: `${id}/${name}`, dueAtMs, ...notice });

  if (state === 'waiting' || failure === 'timeout') {
    add('timeout', getWaitingDeadlineMs(alert), describeFailure('timeout', destinationName));
  } else if (failure) {
    add('failure', IMMEDIATELY, describeFailure(failure, destinationName));
  } else if (warning) {
    add('warning', IMMEDIATELY, describeWarning(warning, destinationName));
  }
  for (const wrongTrain of state === 'waiting' ? wrongTrains : []) {
    const notice = describeWrongTrain(wrongTrain, destinationName);
    add(`wrong-train/${wrongTrain.tripId}`, IMMEDIATELY, notice);
  }
  if (journey && (state === 'onBoard' || state === 'approaching')) {
    plan.push(...planJourneyNotifications(alert, journey));
  }
  return plan;
}

/** These are scheduled with the system, so they fire while no code of ours can run. */
function planJourneyNotifications(alert: AlightAlert, { progress }: Journey) {
  const departureAtMs = Date.parse(progress.previousDepartureAt);
  const arrivalAtMs = Date.parse(progress.arrivalAt);
  const plan: PlannedNotification[] = [];
  if (alert.state === 'onBoard') {
    const dueAtMs = Math.min(departureAtMs, arrivalAtMs - MIN_ESTIMATE_LEAD_MS);
    plan.push({ id: getEstimateId(alert), dueAtMs, ...describeEstimate(alert.destinationName) });
  }
  if (arrivalAtMs - departureAtMs > MIN_FINAL_LEG_FOR_REMINDER_MS) {
    const dueAtMs = arrivalAtMs - REMINDER_LEAD_MS;
    plan.push({ id: `${alert.id}/reminder`, dueAtMs, ...describeReminder(alert.destinationName) });
  }
  return plan;
}

/**
 * The calls that bring the system's notifications, as `ledger` records them, in line with `alert`.
 * `isRescheduling` also repeats the calls for notifications that are already scheduled.
 */
export function getNotificationCommands(
  alert: AlightAlert | null,
  ledger: NotificationLedger,
  nowMs: number,
  isRescheduling: boolean,
): NotificationCommand[] {
  function needsCommand({ id, dueAtMs }: PlannedNotification): boolean {
    const recordedDueAtMs = ledger[id];
    if (recordedDueAtMs === undefined) return true;
    const isDelivered = recordedDueAtMs <= nowMs;
    if (isDelivered) return dueAtMs >= nowMs + MIN_RESCHEDULE_LEAD_MS;
    return isRescheduling || dueAtMs !== recordedDueAtMs;
  }

  const plan = planNotifications(alert);
  const commands: NotificationCommand[] = plan.filter(needsCommand).map((notification) => ({
    type: notification.dueAtMs > nowMs ? 'schedule' : 'show',
    notification,
  }));
  // Cancellations come last, so that a failed call never leaves the rider with no notification.
  for (const id of Object.keys(ledger)) {
    if (!plan.some((notification) => notification.id === id)) commands.push({ type: 'cancel', id });
  }
  return commands;
}

/** The ledger after the system has accepted `command`. */
export function recordCommand(
  ledger: NotificationLedger,
  command: NotificationCommand,
): NotificationLedger {
  if (command.type !== 'cancel') {
    return { ...ledger, [command.notification.id]: command.notification.dueAtMs };
  }
  const { [command.id]: _cancelledDueAtMs, ...remainingLedger } = ledger;
  return remainingLedger;
}
