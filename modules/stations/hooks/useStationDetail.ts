import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { createStationDetailQuery } from '../services/stationDetailQuery';

export function useStationDetail(stationId: string) {
  return useScreenQuery(createStationDetailQuery(useServices(), stationId));
}
