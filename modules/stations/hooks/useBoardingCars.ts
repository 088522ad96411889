import { useStationDetail } from './useStationDetail';
import { type BoardingCars, findBoardingCars } from '../services/boardingCars';

/** Null while the station is loading, and when nothing is published for `platform`. */
export function useBoardingCars(stationId: string, platform: string | null): BoardingCars | null {
  const detail = useStationDetail(stationId).data?.value;
  return detail ? findBoardingCars(detail.platformCars, platform) : null;
}
