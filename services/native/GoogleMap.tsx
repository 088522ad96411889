import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '@/constants/googleMapStyles';

import type { MapProps } from '../MapComponent';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/** Render this only in a build that has a Google Maps key: Android crashes without one. */
export function GoogleMap({ region, markers, isDark }: MapProps) {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      region={{
        latitude: region.lat,
        longitude: region.lon,
        latitudeDelta: region.latSpan,
        longitudeDelta: region.lonSpan,
      }}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      // Without it, the base map follows the system's appearance instead of the app's.
      userInterfaceStyle="light"
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ id, lat, lon, pin }, index) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lon }}
          anchor={CENTRE_ANCHOR}
          zIndex={index}
        >
          {pin}
        </Marker>
      ))}
    </MapView>
  );
}
