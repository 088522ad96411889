import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADIUS } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Wallpaper } from './Wallpaper';
import { fitSize } from '../services/wallpaperGeometry';
import { useHasWallpaper } from '../store/useWallpaperStore';

const HEIGHT_FRACTION = 0.5;
const DEPARTURE_WIDTHS = ['52%', '40%', '46%', '36%', '49%'] as const;

/** A miniature of Home with the tray closed, in the current theme and wallpaper. */
export function HomePreview() {
  const { colours, board } = useAppTheme();
  const hasWallpaper = useHasWallpaper();
  const windowSize = useWindowDimensions();
  const size = fitSize(windowSize, {
    width: windowSize.width,
    height: windowSize.height * HEIGHT_FRACTION,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={hasWallpaper ? 'Home with your wallpaper' : 'Home without a wallpaper'}
      style={[
        styles.phone,
        size,
        { borderColor: colours.outline, backgroundColor: colours.background },
      ]}
    >
      <Wallpaper />
      <View style={[styles.header, { backgroundColor: colours.header }]} />
      <View style={[styles.card, { backgroundColor: board.background }]}>
        <View style={[styles.bar, styles.stationName, { backgroundColor: board.text }]} />
        {DEPARTURE_WIDTHS.map((width) => (
          <View key={width} style={styles.departure}>
            <View style={[styles.bar, { width, backgroundColor: board.textMuted }]} />
            <View style={[styles.bar, styles.countdown, { backgroundColor: board.highlight }]} />
          </View>
        ))}
      </View>
      <View style={styles.freeArea}>
        {!hasWallpaper && <Icon name="image-outline" size={40} colour={colours.outline} />}
      </View>
      <View style={[styles.tray, { backgroundColor: colours.card, boxShadow: colours.shadow }]}>
        <View style={[styles.bar, styles.trayHandle, { backgroundColor: colours.outline }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { alignSelf: 'center', overflow: 'hidden', borderWidth: 2, borderRadius: RADIUS.card },
  header: { height: '10%', borderBottomLeftRadius: 10, borderBottomRightRadius: 10 },
  card: {
    height: '44%',
    margin: 8,
    padding: 12,
    borderRadius: 10,
    justifyContent: 'space-between',
  },
  bar: { height: 6, borderRadius: 5 },
  stationName: { width: '60%', height: 10 },
  departure: { flexDirection: 'row', justifyContent: 'space-between' },
  countdown: { width: '16%' },
  freeArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tray: {
    height: '7%',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  trayHandle: { width: '20%', height: 4 },
});
