import type { BeaconTrain } from '@ekimae/contract/alerts';
import type { Line } from '@ekimae/contract/network';

export interface DestinationOption {
  stationId: string;
  /** Known only when the rider has chosen a trip. */
  arrivalAt?: string;
}

interface DestinationOptions {
  served: DestinationOption[];
  /** No supported train that runs now stops at these, but a later one might. */
  other: DestinationOption[];
}

/** The stops that the chosen trip has yet to reach, else the stations of the line. */
export function listDestinationOptions(
  line: Pick<Line, 'stationIds'>,
  trains: readonly BeaconTrain[],
  tripId?: string,
): DestinationOptions {
  const trips = trains.map(({ trip }) => trip);
  const chosenTrip = trips.find((trip) => trip.tripId === tripId);
  if (chosenTrip) {
    const served = chosenTrip.stops
      .slice((chosenTrip.position?.fromStopIndex ?? 0) + 1)
      .filter((stop) => stop.state !== 'cancelled')
      .map((stop) => ({ stationId: stop.stationId, arrivalAt: stop.expectedArrivalAt }));
    if (served.length > 0) return { served, other: [] };
  }
  const servedIds = new Set(trips.flatMap(({ stops }) => stops.map((stop) => stop.stationId)));
  const isServed = ({ stationId }: DestinationOption) =>
    trips.length === 0 || servedIds.has(stationId);
  const options = line.stationIds.map((stationId) => ({ stationId }));
  return { served: options.filter(isServed), other: options.filter((option) => !isServed(option)) };
}
