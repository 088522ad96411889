import type { Station } from '@ekimae/contract/network';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import type { MapPoint } from '@/services/MapComponent';

import { getMapRegion } from '../services/getMapRegion';

interface StationMapProps {
  station: Station;
  /** Places around the station. */
  markers?: MapPoint[];
  /** Read by screen readers in place of the map. */
  label: string;
}

/** Renders nothing in a build without a map. */
export function StationMap({ station, markers = [], label }: StationMapProps) {
  const { MapView } = useServices();
  const { colours, scheme } = useAppTheme();
  if (!MapView) return null;
  const pin = (
    <View style={[styles.pin, { backgroundColor: colours.onPaper, borderColor: colours.paper }]}>
      <Icon name="train" size={18} colour={colours.paper} />
    </View>
  );
  const allMarkers = [{ id: 'station', lat: station.lat, lon: station.lon, pin }, ...markers];
  return (
    <Card isFlush accessible role="img" aria-label={label}>
      <View aria-hidden style={styles.map}>
        <MapView
          region={getMapRegion(allMarkers)}
          markers={allMarkers}
          isDark={scheme === 'dark'}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, pointerEvents: 'none' },
  pin: {
    width: 34,
    height: 34,
    borderRadius: 10,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
