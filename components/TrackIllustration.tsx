import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon, type IconName } from './Icon';

/** A stretch of line whose middle station holds `icon`. */
export function TrackIllustration({ icon }: { icon: IconName }) {
  const { colours } = useAppTheme();
  const stopStyle = [styles.stop, { borderColor: colours.outline, backgroundColor: colours.card }];
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.track, { backgroundColor: colours.border }]} />
      <View style={stopStyle} />
      <View
        style={[
          styles.station,
          { backgroundColor: colours.accentSoft, borderColor: colours.accent },
        ]}
      >
        <Icon name={icon} size={38} colour={colours.accentText} />
      </View>
      <View style={stopStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
  track: { position: 'absolute', left: 0, right: 0, height: 8, borderRadius: 4 },
  stop: { width: 20, height: 20, borderRadius: 10, borderWidth: 4 },
  station: {
    width: 88,
    height: 88,
    borderRadius: 44,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
