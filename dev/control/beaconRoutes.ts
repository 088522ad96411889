import type { BeaconTrain } from '@ekimae/contract/alerts';
import { type BeaconId, getBeaconId } from '@ekimae/contract/beacon';
import { Router } from 'express';

import { listBeaconTrains } from '@/functions/src/alerts/beaconTrains';
import type { ActiveRelease } from '@/functions/src/timetable/ActiveRelease';

import type { ControlContext } from './ControlContext';
import { SAMPLE_STAMP_POINTS } from '../sample/stampPoints';

export interface BeaconOption {
  label: string;
  beaconId: BeaconId;
}

export interface BeaconOptions {
  trains: BeaconOption[];
  stampPoints: BeaconOption[];
}

function describeTrain(timetable: ActiveRelease, { vehicleId, trip }: BeaconTrain): string {
  const { position, stops, destination } = trip;
  const stationId = position?.fromStationId ?? stops[0]?.stationId ?? '';
  const verb = position?.toStationId ? 'left' : 'at';
  return `To ${destination}, ${verb} ${timetable.getStation(stationId)?.name} (${vehicleId})`;
}

export function createBeaconRoutes({ backend, isSampleNetwork }: ControlContext): Router {
  return Router().get('/beacons', async (_request, response) => {
    const timetable = await backend.releases.getActive();
    const trainsByLine = await Promise.all(
      timetable.network.lines.map((line) => listBeaconTrains(backend, line.id)),
    );
    const options: BeaconOptions = {
      trains: trainsByLine.flat().map((train) => ({
        label: describeTrain(timetable, train),
        beaconId: train.beaconIds[0]!,
      })),
      stampPoints: (isSampleNetwork ? SAMPLE_STAMP_POINTS : []).map(({ name, beacon }) => ({
        label: name,
        beaconId: getBeaconId(beacon),
      })),
    };
    response.json(options);
  });
}
