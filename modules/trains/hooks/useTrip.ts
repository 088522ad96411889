import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { createTripQuery } from '../services/tripQuery';

export function useTrip(tripId: string, serviceDate?: string) {
  return useScreenQuery(createTripQuery(useServices(), tripId, serviceDate));
}
