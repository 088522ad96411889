import type { Line } from '@ekimae/contract/network';
import type { ServiceState, ServiceStatus } from '@ekimae/contract/status';

import { formatDisruption, STATE_LABELS } from './statusWording';

const DISRUPTIONS_BY_SEVERITY: ServiceState[] = ['suspended', 'partial', 'delayed', 'unknown'];

export interface StatusSummary {
  /** Null when the operator has published nothing. */
  state: ServiceState | null;
  text: string;
}

/** One line of text for a station's lines: a disruption on the selected line, else the worst on another. */
export function summariseStatus(
  lines: readonly Line[],
  statuses: readonly ServiceStatus[],
  selectedLineId?: string,
): StatusSummary {
  const published = lines.flatMap((line) => {
    const status = statuses.find(({ lineId }) => lineId === line.id);
    return status ? { line, status } : [];
  });
  const disruptions = DISRUPTIONS_BY_SEVERITY.flatMap((state) =>
    published.filter(({ status }) => status.state === state),
  );
  const shown = disruptions.find(({ line }) => line.id === selectedLineId) ?? disruptions[0];
  if (shown) {
    const others = disruptions.length > 1 ? ` (+${disruptions.length - 1} more)` : '';
    return {
      state: shown.status.state,
      text: formatDisruption(shown.line.name, shown.status) + others,
    };
  }
  if (published.length > 0 && published.length === lines.length)
    return { state: 'normal', text: STATE_LABELS.normal };
  const selected = published.find(({ line }) => line.id === selectedLineId);
  if (selected) return { state: 'normal', text: `${STATE_LABELS.normal} on ${selected.line.name}` };
  return { state: null, text: 'No service status published' };
}

export function isDisrupted(state: ServiceState | null): boolean {
  return state !== null && state !== 'normal';
}
