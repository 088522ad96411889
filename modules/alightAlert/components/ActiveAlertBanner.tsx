import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';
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

export function ActiveAlertLink({ alert }: { alert: AlightAlert }) {
  const status = useTimeSelector((nowMs) => describeStatus(alert, nowMs));
  return (
    <AlertLinkCard title={`Alert for ${alert.destinationName}`} subtitle={status} href="/alert" />
  );
}

/** For the top of Home. Renders nothing while no alert is active. */
export function ActiveAlertBanner() {
  const alert = useActiveAlert();
  if (!alert) return null;
  return (
    <View style={styles.banner}>
      <ActiveAlertLink alert={alert} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.md },
});
