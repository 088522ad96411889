import type { BoardingCars } from '@/modules/stations/services/boardingCars';

import type { StationSize } from '../stationTable';

const ACCESS_BY_CAR_COUNT: Record<number, BoardingCars> = {
  4: { lift: [2], escalator: [3], stairs: [4] },
  6: { lift: [3], escalator: [5], stairs: [1] },
  8: { lift: [4], escalator: [6], stairs: [2, 8] },
  10: { lift: [4], escalator: [6], stairs: [2, 9] },
};

/** Small stations have no escalator. */
export function getPlatformAccess(carCount: number, size: StationSize): BoardingCars {
  const access = ACCESS_BY_CAR_COUNT[carCount];
  if (!access) throw new Error(`No sample platform has carCount ${carCount}.`);
  return size === 'small' ? { ...access, escalator: [] } : access;
}
