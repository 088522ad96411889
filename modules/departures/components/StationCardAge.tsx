import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/layout';
import { useBoardColours } from '@/hooks/useBoardColours';
import type { DataAge } from '@/hooks/useDataAge';
import { getAgeLabel, useLastUpdatedText } from '@/modules/network/components/DataAgeNotice';

export function StationCardAge({ age, isGreyed }: { age: DataAge; isGreyed: boolean }) {
  const board = useBoardColours(isGreyed);
  const lastUpdatedText = useLastUpdatedText(age.updatedAtMs);
  const { icon, title } = getAgeLabel(age);
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} colour={board.text} />
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold" colour={board.text}>
          {title}
        </AppText>
        <AppText variant="caption" colour={board.textMuted}>
          {lastUpdatedText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
