import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { ActiveAlertLink } from './ActiveAlertBanner';
import { AlertLinkCard } from './AlertLinkCard';
import { UNSUPPORTED_TEXT } from '../services/alertWording';
import { createBeaconTrainsQuery } from '../services/createBeaconTrainsQuery';
import { useActiveAlert } from '../store/useAlertStore';

interface AlertEntryProps {
  /** The alert is offered for the first of these lines that supports it. */
  lineIds: readonly string[];
  /** Preselected as the destination. */
  stationId?: string;
  /** Offers the alert only if this trip's train carries a beacon. */
  tripId?: string;
}

/** The way into the alighting alert, or the reason why there is none. */
export function AlertEntry({ lineIds, stationId, tripId }: AlertEntryProps) {
  const { linesById } = useRailway();
  const activeAlert = useActiveAlert();
  const lineId = lineIds.find((id) => linesById.get(id)?.alightAlertSupported);
  if (lineId === undefined) return <UnsupportedNote />;
  if (activeAlert) return <ActiveAlertLink alert={activeAlert} />;
  if (tripId) return <TripAlertEntry lineId={lineId} tripId={tripId} />;
  return <SetupLink params={{ lineId, stationId }} />;
}

function TripAlertEntry({ lineId, tripId }: { lineId: string; tripId: string }) {
  const { data, isLoading } = useScreenQuery(createBeaconTrainsQuery(useServices(), lineId));
  if (isLoading) return null;
  const hasBeacon = data?.value.trains.some(({ trip }) => trip.tripId === tripId);
  return hasBeacon ? <SetupLink params={{ lineId, tripId }} /> : <UnsupportedNote />;
}

function SetupLink({ params }: { params: Record<string, string | undefined> }) {
  return (
    <AlertLinkCard
      title="Set an alighting alert"
      subtitle="Get a warning before your stop"
      href={{ pathname: '/alert', params }}
    />
  );
}

function UnsupportedNote() {
  const { colours } = useAppTheme();
  return (
    <View style={styles.note}>
      <Icon name="notifications-off-outline" size={16} colour={colours.textMuted} />
      <AppText variant="caption" isMuted style={styles.noteText}>
        {UNSUPPORTED_TEXT}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  noteText: { flex: 1 },
});
