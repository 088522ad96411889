import type { BeaconTrain, JourneyProgress } from '@ekimae/contract/alerts';
import type { BeaconId } from '@ekimae/contract/beacon';
import type { Trip } from '@ekimae/contract/live';
import { formatInstant } from '@ekimae/contract/serviceTime';

import type { BluetoothStatus } from '@/services/BeaconScanner';

import { applyBeacon, getWaitingDeadlineMs } from './boarding';
import { applyProgress, applyTrip, isJourneyExpired } from './tracking';
import type { AlightAlert } from '../validation/alertSchema';

export type AlertRequest = Pick<
  AlightAlert,
  'id' | 'lineId' | 'destinationStationId' | 'destinationName'
>;

export type AlertEvent =
  | { type: 'started'; request: AlertRequest }
  | { type: 'trainsLoaded'; lineId: string; trains: BeaconTrain[] }
  | { type: 'beaconHeard'; beaconId: BeaconId }
  | { type: 'tripLoaded'; trip: Trip }
  | { type: 'messageReceived'; alertId: string; progress: JourneyProgress }
  | { type: 'bluetoothChanged'; status: BluetoothStatus }
  | { type: 'clockTicked' }
  | { type: 'suspended' }
  // A force stop drops scheduled notifications, and the exact-alarm setting applies only to new
  // ones, so this event schedules them again.
  | { type: 'resumed' }
  | { type: 'cancelled' }
  | { type: 'dismissed' };

export function isAlertActive(alert: AlightAlert | null): boolean {
  return alert !== null && ['waiting', 'onBoard', 'approaching'].includes(alert.state);
}

/**
 * The alert's state machine. Null is `idle`. `nowMs` is the event's time by the server's clock. An
 * event that changes nothing returns `alert` itself.
 */
export function reduceAlert(
  alert: AlightAlert | null,
  event: AlertEvent,
  nowMs: number,
): AlightAlert | null {
  if (!alert || !isAlertActive(alert)) {
    if (event.type === 'started') return createAlert(event.request, nowMs);
    return event.type === 'dismissed' ? null : alert;
  }
  if (event.type === 'cancelled') return { ...alert, state: 'cancelled' };
  if (event.type === 'bluetoothChanged' && event.status === 'poweredOff') {
    return { ...alert, state: 'failed', failure: 'bluetoothOff' };
  }
  return alert.state === 'waiting'
    ? reduceWaitingAlert(alert, event, nowMs)
    : reduceBoardedAlert(alert, event, nowMs);
}

function createAlert(request: AlertRequest, nowMs: number): AlightAlert {
  return {
    ...request,
    state: 'waiting',
    startedAt: formatInstant(nowMs),
    lastBeaconAt: null,
    trains: null,
    contactsByVehicleId: {},
    suspendedAtMs: null,
    wrongTrains: [],
    journey: null,
    warning: null,
    failure: null,
  };
}

function reduceWaitingAlert(alert: AlightAlert, event: AlertEvent, nowMs: number): AlightAlert {
  if (nowMs >= getWaitingDeadlineMs(alert)) {
    return { ...alert, state: 'failed', failure: 'timeout' };
  }
  switch (event.type) {
    case 'trainsLoaded':
      return event.lineId === alert.lineId ? { ...alert, trains: event.trains } : alert;
    case 'beaconHeard':
      return applyBeacon(alert, event.beaconId, nowMs);
    case 'suspended':
      return { ...alert, suspendedAtMs: nowMs };
    case 'resumed':
      return { ...alert, suspendedAtMs: null };
    case 'bluetoothChanged':
      return event.status === 'ready'
        ? alert
        : { ...alert, state: 'failed', failure: 'scanBlocked' };
    default:
      return alert;
  }
}

function reduceBoardedAlert(alert: AlightAlert, event: AlertEvent, nowMs: number): AlightAlert {
  switch (event.type) {
    case 'tripLoaded':
      return applyTrip(alert, event.trip, nowMs);
    case 'messageReceived':
      return event.alertId === alert.id ? applyProgress(alert, event.progress, nowMs) : alert;
    case 'clockTicked':
    case 'resumed':
      return isJourneyExpired(alert, nowMs) ? { ...alert, state: 'done' } : alert;
    default:
      return alert;
  }
}
