import { formatClockTime } from '@ekimae/contract/serviceTime';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/layout';
import { useNowMs } from '@/hooks/useNow';
import { ScanPulse } from '@/modules/beacons/components/ScanPulse';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { DestinationHeading } from './DestinationHeading';
import { StatusStrip, type StatusStripProps } from './StatusStrip';
import { describeWrongTrain } from '../services/alertWording';
import { getWaitingDeadlineMs, listVehiclesInRange } from '../services/boarding';
import type { AlightAlert } from '../validation/alertSchema';

const SCANNING_STATUS: StatusStripProps = {
  tone: 'neutral',
  icon: 'phone-portrait-outline',
  text: "Keep Ekimae open until you're on board. The screen stays on so that we can find your train.",
};

export function WaitingCard({ alert }: { alert: AlightAlert }) {
  const { utcOffsets } = useRailway();
  const vehicleIds = listVehiclesInRange(alert, useNowMs(1_000));
  const wrongTrain = alert.wrongTrains.findLast(({ vehicleId }) => vehicleIds.includes(vehicleId));
  const notice = wrongTrain && describeWrongTrain(wrongTrain, alert.destinationName);
  const isChecking = vehicleIds.length > 0 && !wrongTrain;
  const deadline = formatClockTime(getWaitingDeadlineMs(alert), utcOffsets);

  return (
    <Card isFlush>
      <View style={styles.content}>
        <DestinationHeading name={alert.destinationName} isCentred />
        <ScanPulse icon="train" />
        <View aria-live="polite" style={styles.status}>
          <AppText variant="heading" isCentred>
            {isChecking ? 'Train nearby' : 'Waiting for your train'}
          </AppText>
          <AppText isMuted isCentred>
            {isChecking
              ? "Checking that you're on board. This takes 20 seconds."
              : `We'll keep looking until ${deadline}.`}
          </AppText>
        </View>
      </View>
      {notice ? (
        <StatusStrip tone="urgent" icon="warning" text={`${notice.title}. ${notice.body}`} />
      ) : (
        <StatusStrip {...SCANNING_STATUS} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingVertical: SPACING.xl, gap: SPACING.md },
  status: { gap: SPACING.xs },
});
