import { useStatusQuery } from '@/modules/status/hooks/useStatusQuery';

/** A suspended line shows no countdowns. */
export function useIsLineSuspended(lineId: string): boolean {
  const statuses = useStatusQuery().data?.value.statuses ?? [];
  return statuses.some((status) => status.lineId === lineId && status.state === 'suspended');
}
