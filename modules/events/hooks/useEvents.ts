import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { createEventsQuery } from '../services/eventQueries';

/** For components under a `MemberGate`. */
export function useEvents() {
  return useScreenQuery(createEventsQuery(useServices()));
}
