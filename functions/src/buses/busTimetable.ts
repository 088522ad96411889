import type { Coordinates } from '../gtfs/distance';
import type { Service } from '../gtfs/services';

/** The buses of one route, destination and service at one stop. */
export interface BusPattern {
  serviceId: string;
  route: string;
  destination: string;
  /** From the start of the service day, ascending. Can exceed 24 hours. */
  departureSeconds: number[];
}

export interface ImportedStop extends Coordinates {
  id: string;
  name: string;
  bay: string | null;
  patterns: BusPattern[];
}

/** The part of a bus feed that is near the stations. It survives JSON serialization. */
export interface BusTimetable {
  publisher: string;
  timeZone: string;
  /** The first and last service dates. */
  startDate: string;
  endDate: string;
  /** The stations at the time of the import. */
  stationIds: string[];
  services: Record<string, Service>;
  stops: ImportedStop[];
}
