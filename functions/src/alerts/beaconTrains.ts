import type { BeaconTrain } from '@ekimae/contract/alerts';
import { groupBy } from '@ekimae/contract/collections';

import type { Backend } from '../backend';
import { trainBeaconSection } from './contentSections';
import { HttpError } from '../http/HttpError';
import { loadLiveData } from '../realtime/liveData';
import { findTrip, listVehicleTrips } from '../realtime/trips';

/** The line's trains that carry a beacon and run a trip that supports the alert. */
export async function listBeaconTrains(backend: Backend, lineId: string): Promise<BeaconTrain[]> {
  const [live, beaconsById] = await Promise.all([
    loadLiveData(backend),
    backend.content.getItems(trainBeaconSection),
  ]);
  if (!live.timetable.getLine(lineId)) {
    throw new HttpError(404, 'unknown_line', `No line has the id "${lineId}".`);
  }
  const beaconsByVehicleId = groupBy([...beaconsById], ([, beacon]) => beacon.refId);
  return listVehicleTrips(live).flatMap(({ vehicleId, tripId, serviceDate, ...vehicleTrip }) => {
    const beaconIds = beaconsByVehicleId.get(vehicleId)?.map(([beaconId]) => beaconId);
    if (!beaconIds || vehicleTrip.lineId !== lineId) return [];
    const trip = findTrip(live, tripId, serviceDate);
    return trip && live.timetable.isAlightAlertSupported(trip)
      ? [{ vehicleId, beaconIds, trip }]
      : [];
  });
}
