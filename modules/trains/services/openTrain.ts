import { router } from 'expo-router';

interface TrainLink {
  tripId: string;
  serviceDate: string;
  /** The rider's station, which the screen highlights. */
  stationId?: string;
}

export function openTrain({ tripId, serviceDate, stationId }: TrainLink): void {
  router.push({ pathname: '/trains/[tripId]', params: { tripId, serviceDate, stationId } });
}
