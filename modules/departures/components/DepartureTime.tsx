import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface DepartureTimeProps {
  time: string;
  /** The scheduled time of a late train. */
  replacedTime: string | null;
  isCancelled: boolean;
  colour: string;
  mutedColour: string;
  fontSize?: number;
}

/** A clock time. A late train's old time is struck through above it; a cancelled train's own is. */
export function DepartureTime({
  time,
  replacedTime,
  isCancelled,
  colour,
  mutedColour,
  fontSize = 16,
}: DepartureTimeProps) {
  return (
    <View>
      {replacedTime !== null && (
        <AppText
          variant="caption"
          isTabular
          colour={mutedColour}
          style={[styles.struck, styles.replacedTime]}
        >
          {replacedTime}
        </AppText>
      )}
      <AppText
        variant="heading"
        isTabular
        colour={isCancelled ? mutedColour : colour}
        style={[{ fontSize }, isCancelled && styles.struck]}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  replacedTime: { fontSize: 12, lineHeight: 14 },
});
