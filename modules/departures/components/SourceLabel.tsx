import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';

interface SourceLabelProps {
  text: string;
  isLive: boolean;
  colour: string;
}

/** A green dot for live data, and a hollow one for the timetable. */
export function SourceLabel({ text, isLive, colour }: SourceLabelProps) {
  const { colours } = useAppTheme();
  return (
    <View style={styles.label}>
      <View
        style={[
          styles.dot,
          isLive ? { backgroundColor: colours.live } : { borderWidth: 1.5, borderColor: colour },
        ]}
      />
      <AppText variant="caption" colour={colour} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  text: { flexShrink: 1 },
});
