import { millisecondsInMinute } from 'date-fns/constants';

import {
  describeEstimate,
  describeFailure,
  describeReminder,
  describeSuspension,
  describeWarning,
  describeWrongTrain,
  type NoticeText,
} from './alertWording';
import { getWaitingDeadlineMs } from './boarding';
import type { AlightAlert, Journey, NotificationDueTimes } from '../validation/alertSchema';

const MIN_ESTIMATE_LEAD_MS = millisecondsInMinute;
const REMINDER_LEAD_MS = 2 * millisecondsInMinute;
const MIN_FINAL_LEG_FOR_REMINDER_MS = 5 * millisecondsInMinute;
/** A delivered estimate is scheduled again only if a new delay puts it at least this far ahead. */
const MIN_RESCHEDULE_LEAD_MS = 3 * millisecondsInMinute;
const SUSPENSION_NOTICE_DELAY_MS = millisecondsInMinute;
/**
 * Android's inexact alarms can be minutes late, so a running app shows a journey's notification
 * itself once it is due within this time. It spans two `clockTicked` events.
 */
const FOREGROUND_LEAD_MS = 10_000;
const IMMEDIATELY = 0;

interface PlannedNotification extends NoticeText {
  id: string;
  dueAtMs: number;
}

export type NotificationCommand =
  { type: 'show' | 'schedule'; notification: PlannedNotification } | { type: 'cancel'; id: string };

type PlanEntry = [kind: string, dueAtMs: number, text: NoticeText];

export function getNotificationId(alert: AlightAlert, kind: string): string {
  return `${alert.id}/${kind}`;
}

/** Every notification that the alert's state calls for, whether or not it has been delivered. */
function planNotifications(alert: AlightAlert | null): PlannedNotification[] {
  if (!alert) return [];
  return listPlanEntries(alert).map(([kind, dueAtMs, text]) => ({
    id: getNotificationId(alert, kind),
    dueAtMs,
    ...text,
  }));
}

function listPlanEntries(alert: AlightAlert): PlanEntry[] {
  const { state, destinationName, journey, failure, warning } = alert;
  if (state === 'cancelled') return [];
  if (state === 'waiting') return listWaitingEntries(alert);
  // This notice was scheduled while waiting. Keeping its id prevents a second one.
  if (failure === 'timeout') return [getTimeoutEntry(alert)];
  if (failure) return [['failure', IMMEDIATELY, describeFailure(failure, destinationName)]];

  const entries: PlanEntry[] = [];
  if (warning) entries.push(['warning', IMMEDIATELY, describeWarning(warning, destinationName)]);
  if (journey && state !== 'done') entries.push(...listJourneyEntries(alert, journey));
  return entries;
}

function getTimeoutEntry(alert: AlightAlert): PlanEntry {
  return [
    'timeout',
    getWaitingDeadlineMs(alert),
    describeFailure('timeout', alert.destinationName),
  ];
}

function listWaitingEntries(alert: AlightAlert): PlanEntry[] {
  const { destinationName, wrongTrains, suspendedAtMs } = alert;
  const entries = wrongTrains.map((train): PlanEntry => [
    `wrong-train/${train.tripId}`,
    IMMEDIATELY,
    describeWrongTrain(train, destinationName),
  ]);
  if (suspendedAtMs !== null) {
    const dueAtMs = suspendedAtMs + SUSPENSION_NOTICE_DELAY_MS;
    entries.push(['suspension', dueAtMs, describeSuspension(destinationName)]);
  }
  return [...entries, getTimeoutEntry(alert)];
}

/** These are scheduled with the system, so they fire while no code of ours can run. */
function listJourneyEntries({ state, destinationName }: AlightAlert, { progress }: Journey) {
  const departureAtMs = Date.parse(progress.previousDepartureAt);
  const arrivalAtMs = Date.parse(progress.arrivalAt);
  const entries: PlanEntry[] = [];
  if (state === 'onBoard') {
    const dueAtMs = Math.min(departureAtMs, arrivalAtMs - MIN_ESTIMATE_LEAD_MS);
    entries.push(['estimate', dueAtMs, describeEstimate(destinationName)]);
  }
  if (arrivalAtMs - departureAtMs > MIN_FINAL_LEG_FOR_REMINDER_MS) {
    entries.push(['reminder', arrivalAtMs - REMINDER_LEAD_MS, describeReminder(destinationName)]);
  }
  return entries;
}

/**
 * The calls that bring the system's notifications, recorded in `dueTimesById`, in line with `alert`.
 * `isRescheduling` also repeats the calls for notifications that are already scheduled.
 */
export function getNotificationCommands(
  alert: AlightAlert | null,
  dueTimesById: NotificationDueTimes,
  nowMs: number,
  isRescheduling: boolean,
): NotificationCommand[] {
  const showUntilMs = alert?.journey ? nowMs + FOREGROUND_LEAD_MS : nowMs;

  function needsCommand({ id, dueAtMs }: PlannedNotification): boolean {
    const recordedDueAtMs = dueTimesById[id];
    if (recordedDueAtMs === undefined) return true;
    const isDelivered = recordedDueAtMs <= nowMs;
    if (isDelivered) return dueAtMs >= nowMs + MIN_RESCHEDULE_LEAD_MS;
    return isRescheduling || dueAtMs !== recordedDueAtMs || dueAtMs <= showUntilMs;
  }

  const plan = planNotifications(alert);
  const commands: NotificationCommand[] = plan.filter(needsCommand).map((notification) => ({
    type: notification.dueAtMs > showUntilMs ? 'schedule' : 'show',
    notification,
  }));
  // Cancellations come last, so that a failed call never leaves the rider with no notification.
  for (const id of Object.keys(dueTimesById)) {
    if (!plan.some((notification) => notification.id === id)) commands.push({ type: 'cancel', id });
  }
  return commands;
}

/** `dueTimesById` after the system has accepted `command`. */
export function recordCommand(
  dueTimesById: NotificationDueTimes,
  command: NotificationCommand,
): NotificationDueTimes {
  if (command.type !== 'cancel') {
    const { id, dueAtMs } = command.notification;
    return { ...dueTimesById, [id]: command.type === 'show' ? IMMEDIATELY : dueAtMs };
  }
  const { [command.id]: _cancelledDueAtMs, ...remainingDueTimes } = dueTimesById;
  return remainingDueTimes;
}
