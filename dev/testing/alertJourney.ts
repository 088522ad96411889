import type { BeaconTrain } from '@ekimae/contract/alerts';
import type { Trip } from '@ekimae/contract/live';
import type { Direction } from '@ekimae/contract/primitives';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { createStore } from 'zustand/vanilla';

import type { AlertEvent } from '@/modules/alightAlert/services/alertReducer';
import { applyAlertEvent } from '@/modules/alightAlert/services/applyAlertEvent';
import { type StoredAlert, storedAlertSchema } from '@/modules/alightAlert/validation/alertSchema';

import { AdjustableClock } from '../AdjustableClock';
import { FakeLocalNotifier } from '../fakes/FakeLocalNotifier';

const ORIGIN_MS = Date.parse('2027-01-11T05:00:00Z');
const SERVICE_DATE = '2027-01-11';
const LINE_ID = 'main';
export const ALERT_ID = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59';
export const BEACON_ID = 'a'.repeat(32);

/** Times are in seconds from the start of the replay. */
export interface StopSpec {
  stationId: string;
  arrival: number;
  departure: number;
  isCancelled?: boolean;
}

interface TripOptions {
  tripId?: string;
  direction?: Direction;
  state?: Trip['state'];
  hasPosition?: boolean;
}

export const toInstantMs = (seconds: number) => ORIGIN_MS + seconds * 1000;
const toInstant = (seconds: number) => formatInstant(toInstantMs(seconds));

/** The API's response for a train that keeps to `stops`, as observed at `observedSeconds`. */
export function buildTrip(stops: StopSpec[], observedSeconds: number, options: TripOptions = {}) {
  const { tripId = 'trip-1', direction = 'down', state = 'live', hasPosition = true } = options;
  const fromStopIndex = Math.max(
    stops.findLastIndex(({ arrival }) => arrival <= observedSeconds),
    0,
  );
  const fromStop = stops[fromStopIndex]!;
  const nextStop = observedSeconds >= fromStop.departure ? stops[fromStopIndex + 1] : undefined;
  const common = {
    observedAt: toInstant(observedSeconds),
    serviceDate: SERVICE_DATE,
    lineId: LINE_ID,
    direction,
    trainType: 'Limited Express',
    destination: stops.at(-1)!.stationId,
  };
  const position = {
    ...common,
    trainId: tripId,
    vehicleId: null,
    fromStationId: fromStop.stationId,
    toStationId: nextStop?.stationId ?? null,
    fromStopIndex,
    progress: 0,
    delayMin: 0,
  };
  return {
    ...common,
    tripId,
    cars: 7,
    state,
    position: hasPosition ? position : null,
    stops: stops.map(({ stationId, arrival, departure, isCancelled }) => ({
      stationId,
      platform: '1',
      scheduledArrivalAt: toInstant(arrival),
      expectedArrivalAt: toInstant(arrival),
      scheduledDepartureAt: toInstant(departure),
      expectedDepartureAt: toInstant(departure),
      state: isCancelled ? 'cancelled' : state,
    })),
  } satisfies Trip;
}

/** Delays every time from `fromSeconds` onwards. */
export function delayStops(stops: StopSpec[], delaySeconds: number, fromSeconds = 0): StopSpec[] {
  const shift = (seconds: number) => (seconds >= fromSeconds ? seconds + delaySeconds : seconds);
  return stops.map((stop) => ({
    ...stop,
    arrival: shift(stop.arrival),
    departure: shift(stop.departure),
  }));
}

/** Replays events through the app's reducer and notification logic, with a fake notifier. */
export class AlertReplay {
  readonly deviceClock = new AdjustableClock();
  readonly notifier = new FakeLocalNotifier(this.deviceClock);
  private store = createStore<StoredAlert>(() => storedAlertSchema.parse({}));
  private seconds = 0;

  /** `clockOffsetMs` is the server's time minus the phone's. */
  constructor(private readonly clockOffsetMs = 0) {
    this.notifier.setPermission('granted');
    this.advanceTo(0);
  }

  get alert() {
    return this.store.getState().alert;
  }

  /** The kind of each notification displayed so far, such as `warning`. */
  get shownKinds() {
    return this.notifier.shown.map(({ id }) => id.split('/')[1]);
  }

  /** When each scheduled notification is due by the server's clock, by kind. */
  get scheduledSeconds() {
    const entries = Array.from(this.notifier.scheduled, ([id, { triggerAtMs }]) => [
      id.split('/')[1],
      (triggerAtMs + this.clockOffsetMs - ORIGIN_MS) / 1000,
    ]);
    return Object.fromEntries(entries) as Record<string, number>;
  }

  /** Runs no app code, as on a locked phone. */
  advanceTo(seconds: number): void {
    this.seconds = seconds;
    this.deviceClock.freezeAt(toInstantMs(seconds) - this.clockOffsetMs);
    this.notifier.fireDueNotifications();
  }

  async send(event: AlertEvent, atSeconds = this.seconds): Promise<void> {
    this.advanceTo(atSeconds);
    const { store, notifier, clockOffsetMs } = this;
    const clock = { getNowMs: () => toInstantMs(this.seconds) };
    await applyAlertEvent({ store, notifier, clock, clockOffsetMs }, event);
  }

  async start(destination: string, trains: BeaconTrain[]): Promise<void> {
    const request = {
      id: ALERT_ID,
      lineId: LINE_ID,
      destinationStationId: destination,
      destinationName: destination,
    };
    await this.send({ type: 'started', request });
    await this.send({ type: 'trainsLoaded', lineId: LINE_ID, trains });
  }

  /** Hears the beacons in turn, one every 2 s. */
  async hear(durationSeconds: number, beaconIds = [BEACON_ID]): Promise<void> {
    const startSeconds = this.seconds;
    for (let index = 0; index * 2 <= durationSeconds; index++) {
      const beaconId = beaconIds[index % beaconIds.length]!;
      await this.send({ type: 'beaconHeard', beaconId }, startSeconds + index * 2);
    }
  }

  /** Starts an alert, and hears the beacon of `trip` for 20 s. */
  async board(destination: string, trip: Trip): Promise<void> {
    await this.start(destination, [{ vehicleId: 'unit-1', beaconIds: [BEACON_ID], trip }]);
    await this.hear(20);
  }

  /** Keeps only what was stored, as when the app is killed and reopened. */
  async restart(): Promise<void> {
    const storedJson = JSON.stringify(this.store.getState());
    this.store = createStore(() => storedAlertSchema.parse(JSON.parse(storedJson)));
    await this.send({ type: 'resumed' });
  }
}
