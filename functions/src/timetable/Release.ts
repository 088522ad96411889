import { getOrInsert } from '@ekimae/contract/collections';
import type { Line, Network, Station } from '@ekimae/contract/network';

import {
  CALL_FLAGS,
  type ReleaseData,
  type ReleaseSettings,
  type Schedule,
  type Stop,
  type TripRecord,
} from './releaseData';

/** One stop time. Seconds count from the start of the service day. */
export interface Call {
  stopId: string;
  stationId: string;
  platform: string | null;
  stopSequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
  /** False where the feed gives no time. The times are then interpolated. */
  isTimed: boolean;
  /** `canBoard` and `canAlight` are both false where the train passes without stopping. */
  canBoard: boolean;
  canAlight: boolean;
  /** What the train shows at this call. */
  destination: string;
}

export interface Trip extends TripRecord {
  /** Builds a new array on each call. */
  getCalls(): Call[];
}

/** A timed call that allows boarding and is not the trip's last. */
export interface ScheduledDeparture {
  trip: Trip;
  /** The index in `trip.getCalls()`. */
  callIndex: number;
  departureSeconds: number;
  platform: string | null;
  destination: string;
}

const DEPARTURE_FLAGS = CALL_FLAGS.isTimed | CALL_FLAGS.canBoard;

/** One imported timetable, indexed for lookups. Immutable. */
export class Release {
  readonly id: string;
  readonly network: Network;
  readonly settings: ReleaseSettings;
  readonly trips: readonly Trip[];
  private readonly stationsById: Map<string, Station>;
  private readonly linesById: Map<string, Line>;
  private readonly stopsById: Map<string, Stop>;
  private readonly tripsById: Map<string, Trip>;
  private readonly frequencyRunsByFeedTripId = new Map<string, Trip[]>();
  private readonly departureRowsByStationId = new Map<string, number[]>();
  private readonly tripIndexByCallRow: Uint32Array;

  constructor(readonly data: ReleaseData) {
    this.id = data.network.releaseId;
    this.network = data.network;
    this.settings = data.settings;
    this.trips = data.trips.map((trip) => ({ ...trip, getCalls: () => this.readCalls(trip) }));
    this.stationsById = indexById(data.network.stations);
    this.linesById = indexById(data.network.lines);
    this.stopsById = indexById(data.stops);
    this.tripsById = indexById(this.trips);
    this.tripIndexByCallRow = new Uint32Array(data.calls.flags.length);
    this.indexTrips();
  }

  getStation(stationId: string): Station | undefined {
    return this.stationsById.get(stationId);
  }

  getLine(lineId: string): Line | undefined {
    return this.linesById.get(lineId);
  }

  getStop(stopId: string): Stop | undefined {
    return this.stopsById.get(stopId);
  }

  getTrip(tripId: string): Trip | undefined {
    return this.tripsById.get(tripId);
  }

  /** The trip with this GTFS `trip_id`, or all of its runs if it is in frequencies.txt. */
  getTripsByFeedId(feedTripId: string): readonly Trip[] {
    const trip = this.tripsById.get(feedTripId);
    return trip ? [trip] : (this.frequencyRunsByFeedTripId.get(feedTripId) ?? []);
  }

  /** A station's departures on `schedule`, ascending by time. */
  listDepartures(stationId: string, schedule: Schedule): ScheduledDeparture[] {
    const { calls, stops, headsigns } = this.data;
    const departures: ScheduledDeparture[] = [];
    for (const row of this.departureRowsByStationId.get(stationId) ?? []) {
      const trip = this.trips[this.tripIndexByCallRow[row]!]!;
      if (!schedule.serviceMask[trip.serviceIndex]) continue;
      departures.push({
        trip,
        callIndex: row - trip.firstCallRow,
        departureSeconds: calls.departureSeconds[row]!,
        platform: stops[calls.stopIndexes[row]!]!.platform,
        destination: headsigns[calls.headsignIndexes[row]!] ?? trip.destination,
      });
    }
    return departures.sort((left, right) => left.departureSeconds - right.departureSeconds);
  }

  private indexTrips(): void {
    const { calls, stops, network } = this.data;
    for (const { id } of network.stations) this.departureRowsByStationId.set(id, []);
    const rowsByStopIndex = stops.map((stop) => this.departureRowsByStationId.get(stop.stationId));

    this.trips.forEach((trip, tripIndex) => {
      const lastRow = trip.firstCallRow + trip.callCount - 1;
      this.tripIndexByCallRow.fill(tripIndex, trip.firstCallRow, lastRow + 1);
      for (let row = trip.firstCallRow; row < lastRow; row++) {
        if (isDeparture(calls.flags[row]!)) rowsByStopIndex[calls.stopIndexes[row]!]?.push(row);
      }
      if (trip.id === trip.feedTripId) return;
      getOrInsert(this.frequencyRunsByFeedTripId, trip.feedTripId, () => []).push(trip);
    });
  }

  private readCalls(trip: TripRecord): Call[] {
    const { calls, stops, headsigns } = this.data;
    return Array.from({ length: trip.callCount }, (_, callIndex) => {
      const row = trip.firstCallRow + callIndex;
      const stop = stops[calls.stopIndexes[row]!]!;
      const flags = calls.flags[row]!;
      return {
        stopId: stop.id,
        stationId: stop.stationId,
        platform: stop.platform,
        stopSequence: calls.stopSequences[row]!,
        arrivalSeconds: calls.arrivalSeconds[row]!,
        departureSeconds: calls.departureSeconds[row]!,
        isTimed: (flags & CALL_FLAGS.isTimed) !== 0,
        canBoard: (flags & CALL_FLAGS.canBoard) !== 0,
        canAlight: (flags & CALL_FLAGS.canAlight) !== 0,
        destination: headsigns[calls.headsignIndexes[row]!] ?? trip.destination,
      };
    });
  }
}

/** Whether a call with these `CALL_FLAGS` is a departure, unless it is its trip's last. */
export function isDeparture(flags: number): boolean {
  return (flags & DEPARTURE_FLAGS) === DEPARTURE_FLAGS;
}

function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
