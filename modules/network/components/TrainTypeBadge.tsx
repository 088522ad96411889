import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { getTextColourOn } from '@/utils/contrast';

import { useRailway } from '../hooks/useRailway';

/** Renders nothing for a railway without train types. */
export function TrainTypeBadge({
  trainType,
  isGreyed,
}: {
  trainType: string | null;
  isGreyed?: boolean;
}) {
  const { colours } = useAppTheme();
  const { trainTypesByName } = useRailway();
  if (trainType === null) return null;
  const type = trainTypesByName.get(trainType);
  const backgroundColor = type && !isGreyed ? type.colour : colours.neutral;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="micro"
        colour={getTextColourOn(backgroundColor)}
        isCentred
        style={styles.label}
      >
        {type?.shortName ?? trainType}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 60,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { fontSize: 12, lineHeight: 15 },
});
