import { setTimeout as sleep } from 'node:timers/promises';

import type { Clock } from '@ekimae/contract/clock';
import { FEED_KINDS, type FeedKind } from '@ekimae/contract/realtimeFeed';
import { shiftDate } from '@ekimae/contract/serviceTime';
import type { AxiosInstance } from 'axios';
import { daysInWeek } from 'date-fns/constants';

import type { ReleaseStore } from '@/functions/src/timetable/ReleaseStore';

import type { TripOverride } from './disruptions';
import { encodeFeed } from './encodeFeed';
import { getAssignments, type Vehicle } from './fleet';
import { simulateFeeds } from './simulateFeeds';

const DEFAULT_INTERVAL_MS = 10_000;

export type MessagePoster = (message: Buffer, kind: FeedKind) => Promise<unknown>;

interface SimulatorOptions {
  releases: ReleaseStore;
  clock: Clock;
  postMessage: MessagePoster;
}

interface LoopOptions {
  intervalMs?: number;
  onError(error: unknown): void;
}

/** Posts to operatorApi, and rejects with the server's message unless that answers 200. */
export function createMessagePoster(operator: AxiosInstance): MessagePoster {
  return async (message, kind) => {
    const { status, data } = await operator.post('/v1/realtime/messages', message, {
      params: { kind },
      headers: { 'Content-Type': 'application/octet-stream' },
      validateStatus: null,
    });
    if (status !== 200)
      throw new Error(`Posting ${kind} answered ${status}: ${JSON.stringify(data)}`);
  };
}

/** Runs the trains of the active timetable, and reports them as GTFS Realtime. */
export class TrainSimulator {
  private readonly overridesByTripId = new Map<string, TripOverride>();

  constructor(private readonly options: SimulatorOptions) {}

  /** Posts trip updates and vehicle positions for the clock's time. */
  async postSnapshot(): Promise<void> {
    const { releases, clock, postMessage } = this.options;
    const feeds = simulateFeeds(
      await releases.getActive(),
      clock.getNowMs(),
      this.overridesByTripId,
    );
    for (const kind of FEED_KINDS) {
      // The server refuses an empty message while trains are due, as when all of them are cancelled.
      const isRefusable =
        feeds[kind].entities.length === 0 && feeds.tripUpdates.entities.length > 0;
      if (!isRefusable) await postMessage(encodeFeed(feeds[kind]), kind);
    }
  }

  /** Posts at once and then at intervals, until the returned function is called. */
  start({ intervalMs = DEFAULT_INTERVAL_MS, onError }: LoopOptions): () => void {
    let isRunning = true;
    const runLoop = async () => {
      while (isRunning) {
        await this.postSnapshot().catch((error: unknown) => isRunning && onError(error));
        await sleep(intervalMs, undefined, { ref: false });
      }
    };
    void runLoop();
    return () => {
      isRunning = false;
    };
  }

  /** Takes effect with the next snapshot. */
  setOverride(tripId: string, override: TripOverride): void {
    this.overridesByTripId.set(tripId, override);
  }

  clearOverrides(): void {
    this.overridesByTripId.clear();
  }

  /** The vehicles that run in the coming week. */
  async listVehicles(): Promise<Vehicle[]> {
    const timetable = await this.options.releases.getActive();
    const vehicles = Array.from({ length: daysInWeek }, (_, dayCount) => {
      const day = timetable.getServiceDay(shiftDate(timetable.serviceDate, dayCount));
      return [...getAssignments(day).values()];
    }).flat();
    return [...new Map(vehicles.map((vehicle) => [vehicle.vehicleId, vehicle])).values()];
  }
}
