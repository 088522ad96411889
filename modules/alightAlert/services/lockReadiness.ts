import { getNotificationId } from './notificationPlan';
import type { StoredAlert } from '../validation/alertSchema';

/** `ready`, or the reason why the rider might not be warned with the phone locked. */
export type LockReadiness =
  | 'ready'
  | 'notificationsOff'
  | 'notBoarded'
  | 'notScheduled'
  | 'estimateDelivered'
  | 'exactAlarmUnconfirmed';

interface PhoneState {
  canNotify: boolean;
  /** The phone has an exact-alarm setting that the rider has not been through. */
  isExactAlarmUnconfirmed: boolean;
  nowMs: number;
}

export function getLockReadiness(
  { alert, dueTimesById }: Pick<StoredAlert, 'alert' | 'dueTimesById'>,
  { canNotify, isExactAlarmUnconfirmed, nowMs }: PhoneState,
): LockReadiness {
  if (!canNotify) return 'notificationsOff';
  if (!alert?.journey) return 'notBoarded';
  if (alert.state === 'onBoard') {
    const estimateDueAtMs = dueTimesById[getNotificationId(alert, 'estimate')];
    if (estimateDueAtMs === undefined) return 'notScheduled';
    if (estimateDueAtMs <= nowMs) return 'estimateDelivered';
  }
  return isExactAlarmUnconfirmed ? 'exactAlarmUnconfirmed' : 'ready';
}
