import { useTimeSelector } from '@/hooks/useNow';
import { getMinutesUntil } from '@/utils/formatTime';

import { AlertLinkCard } from './AlertLinkCard';
import { useActiveAlert } from '../store/useAlertStore';
import type { AlightAlert } from '../validation/alertSchema';

function describeStatus({ state, journey }: AlightAlert, nowMs: number): string {
  if (!journey) return 'Waiting for your train';
  const label = state === 'approaching' ? 'Next stop' : 'On board';
  const minuteCount = getMinutesUntil(Date.parse(journey.progress.arrivalAt), nowMs);
  return `${label} · ${minuteCount > 0 ? `arrives in ${minuteCount} min` : 'due now'}`;
}

/** Renders nothing while no alert is active. */
export function ActiveAlertBanner() {
  const alert = useActiveAlert();
  const status = useTimeSelector((nowMs) => alert && describeStatus(alert, nowMs));
  if (!alert || !status) return null;
  return (
    <AlertLinkCard title={`Alert for ${alert.destinationName}`} subtitle={status} href="/alert" />
  );
}
