import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { createStatusQuery } from '../services/statusQuery';

export function useStatusQuery() {
  return useScreenQuery(createStatusQuery(useServices()));
}
