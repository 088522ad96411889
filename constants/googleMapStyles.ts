import type { MapStyleElement } from 'react-native-maps';

/** Business pins would compete with the app's own markers. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  ...LIGHT_MAP_STYLE,
  { elementType: 'geometry', stylers: [{ color: '#242426' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: '#AEAEB2' }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: '#1C1C1E' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#22362A' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#3E3E42' }] },
  { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: '#636366' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#17293A' }] },
];
