import type { Line } from '@ekimae/contract/network';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { ListSkeleton } from '@/components/Skeleton';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { BluetoothGuidanceSheet } from '@/modules/beacons/components/BluetoothGuidanceSheet';
import { IconDisc } from '@/modules/beacons/components/IconDisc';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { DestinationList } from './DestinationList';
import { NotificationGuidanceSheet } from './NotificationGuidanceSheet';
import { TrainsNotice } from './TrainsNotice';
import { useStartAlert } from '../hooks/useStartAlert';
import { createBeaconTrainsQuery } from '../services/createBeaconTrainsQuery';
import { listDestinationOptions } from '../services/destinationOptions';

interface AlertSetupProps {
  line: Line;
  initialStationId?: string;
  tripId?: string;
}

export function AlertSetup({ line, initialStationId, tripId }: AlertSetupProps) {
  const { colours } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { stationsById } = useRailway();
  const query = useScreenQuery(createBeaconTrainsQuery(useServices(), line.id));
  const start = useStartAlert();
  const [stationId, setStationId] = useState(initialStationId);
  const [isExpanded, setIsExpanded] = useState(false);

  const { served, other } = listDestinationOptions(line, query.data?.value.trains ?? [], tripId);
  const isSelected = (option: { stationId: string }) => option.stationId === stationId;
  const selectedOption = [...served, ...other].find(isSelected);
  const destination = selectedOption && stationsById.get(selectedOption.stationId);
  const listProps = { line, selectedStationId: stationId, onSelect: setStationId };

  function startAlert() {
    if (!destination) return;
    const { id: destinationStationId, name: destinationName } = destination;
    start.mutate({ lineId: line.id, destinationStationId, destinationName });
  }

  return (
    <>
      <ScrollContent>
        <Introduction />
        <TrainsNotice lineId={line.id} />
        <SectionTitle>Where are you getting off?</SectionTitle>
        {query.isLoading ? <ListSkeleton /> : <DestinationList {...listProps} options={served} />}
        {other.length > 0 &&
          (isExpanded || other.some(isSelected) ? (
            <>
              <SectionTitle>Other stations</SectionTitle>
              <DestinationList {...listProps} options={other} />
            </>
          ) : (
            <ActionButton
              label="Other stations"
              variant="text"
              onPress={() => setIsExpanded(true)}
            />
          ))}
      </ScrollContent>
      <View
        style={[
          styles.footer,
          { paddingBottom: bottom + SPACING.md },
          { backgroundColor: colours.card, borderColor: colours.border },
        ]}
      >
        {destination && other.some(isSelected) && (
          <AppText variant="caption" colour={colours.danger} isCentred>
            No train with alerts is due to stop at {destination.name} right now.
          </AppText>
        )}
        <ActionButton
          label={destination ? `Start alert for ${destination.name}` : 'Choose your station'}
          isDisabled={!destination}
          isBusy={start.isPending}
          onPress={startAlert}
        />
      </View>
      <BluetoothGuidanceSheet isVisible={start.data === 'needsBluetooth'} onClose={start.reset} />
      <NotificationGuidanceSheet
        isVisible={start.data === 'needsNotifications'}
        onClose={start.reset}
      />
    </>
  );
}

/** Left out with large text, where it would push the stations off the screen. */
function Introduction() {
  if (useIsLargeText()) return null;
  return (
    <Card style={styles.introduction}>
      <IconDisc icon="notifications" size={48} />
      <View style={styles.introductionText}>
        <AppText variant="heading">Rest until your stop</AppText>
        <AppText variant="caption" isMuted>
          Your phone vibrates one stop ahead, on selected limited expresses.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introductionText: { flex: 1, gap: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
