import { router } from 'expo-router';

export function openStation(stationId: string): void {
  router.push({ pathname: '/stations/[stationId]', params: { stationId } });
}
