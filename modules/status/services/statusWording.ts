import type { ServiceState, ServiceStatus } from '@ekimae/contract/status';

export const STATE_LABELS: Record<ServiceState, string> = {
  normal: 'Normal service',
  delayed: 'Delayed',
  suspended: 'Suspended',
  partial: 'Partly suspended',
  unknown: 'Service notice',
};

/** `Main Line delayed · Signal check`. */
export function formatDisruption(lineName: string, { state, cause }: ServiceStatus): string {
  return [`${lineName} ${STATE_LABELS[state].toLowerCase()}`, cause].filter(Boolean).join(' · ');
}
