import { getCivilDate } from '@ekimae/contract/serviceTime';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useTimeSelector } from '@/hooks/useNow';
import { useRailway } from '@/modules/network/hooks/useRailway';
import { formatDate } from '@/utils/formatTime';

import { hasDeparted, type ScheduledTrain } from '../services/timetableRows';

interface EndOfServiceProps {
  lastTrain: ScheduledTrain;
  /** The train after it, when the next date's timetable is at hand. */
  firstTrain: ScheduledTrain | undefined;
}

export function EndOfService({ lastTrain, firstTrain }: EndOfServiceProps) {
  const { colours } = useAppTheme();
  const { utcOffsets } = useRailway();
  const hasEnded = useTimeSelector((nowMs) => hasDeparted(lastTrain, nowMs));
  return (
    <View accessible style={styles.container}>
      <Icon
        name="moon-outline"
        size={28}
        colour={hasEnded ? colours.accentText : colours.textMuted}
      />
      <AppText variant="heading" isMuted={!hasEnded} isCentred>
        {hasEnded ? 'Service has ended' : 'End of service'}
      </AppText>
      {firstTrain && (
        <AppText isMuted isCentred>
          {`The first train is at ${firstTrain.time} on ${formatDate(getCivilDate(firstTrain.departureMs, utcOffsets))}.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
});
