import type { Line } from '@ekimae/contract/network';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';

interface LineBadgeProps {
  line: Pick<Line, 'code' | 'colour'>;
  /** The station's number on the line, below the code. */
  stationNumber?: string;
  isGreyed?: boolean;
}

/** A line's symbol. Decorative: the line's name is given beside it. */
export function LineBadge({ line, stationNumber, isGreyed }: LineBadgeProps) {
  const { colours } = useAppTheme();
  const textProps = {
    variant: 'micro',
    weight: 'bold',
    colour: colours.onPaper,
    allowFontScaling: false,
    style: styles.text,
  } as const;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        stationNumber !== undefined && styles.numbered,
        { backgroundColor: colours.paper, borderColor: isGreyed ? colours.neutral : line.colour },
      ]}
    >
      <AppText {...textProps}>{line.code}</AppText>
      {stationNumber !== undefined && <AppText {...textProps}>{stationNumber}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    height: 30,
    borderRadius: 8,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numbered: { minWidth: 34, height: 34 },
  text: { lineHeight: 12 },
});
