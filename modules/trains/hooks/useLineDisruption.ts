import type { ServiceStatus } from '@ekimae/contract/status';

import { useStatusQuery } from '@/modules/status/hooks/useStatusQuery';

/** The line's published status, unless its service is normal. */
export function useLineDisruption(lineId: string): ServiceStatus | undefined {
  const statuses = useStatusQuery().data?.value.statuses;
  return statuses?.find((status) => status.lineId === lineId && status.state !== 'normal');
}
